import { screen, within } from '@testing-library/react-native';
import { getIdeaCards, openIdea } from '../ideaActions';
import { renderApp } from '../renderApp';
import { getRowLabels, renderScan } from '../scanActions';
import { openTab, pressButton, pressElement } from '../userActions';

describe('Acceptance check 2: Camera permission denied', () => {
  it('explains the denied permission and offers manual entry', async () => {
    const { camera } = await renderApp();
    camera.permission = 'denied';
    await openTab('Scan');

    await pressButton('Take photo');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    await pressButton('Add ingredients manually');
    expect(screen.getByLabelText('Add a food')).toBeOnTheScreen();
  });
});

describe('Acceptance check 3: Correction before ideas', () => {
  it('lists only the two remaining items, with their corrected values, in every idea', async () => {
    await renderScan();
    await pressButton('Take photo');
    expect(getRowLabels()).toEqual(['Carrots', 'Broccoli', 'Eggs']);

    await pressButton('Delete Eggs');
    await pressButton('More Carrots');
    await pressElement(
      within(screen.getByLabelText('Carrots: raw or cooked')).getByRole(
        'radio',
        { name: 'Cooked' },
      ),
    );
    await pressButton('Get ideas');

    const ideaCount = getIdeaCards().length;
    expect(ideaCount).toBeGreaterThan(0);
    for (let index = 0; index < ideaCount; index++) {
      await openIdea(index);

      expect(screen.getAllByText(/ · (raw|cooked)$/)).toHaveLength(2);
      expect(screen.root).toHaveTextContent(/Carrots2[a-z ]* · cooked/);
      expect(screen.root).toHaveTextContent(/Broccoli1[a-z ]* · raw/);
      expect(screen.queryAllByText(/egg/i)).toEqual([]);
      await pressButton('Back');
    }
  });
});
