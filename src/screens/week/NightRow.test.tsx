import { screen } from '@testing-library/react-native';
import { buildIdea } from '../../../test/builders/ideas';
import { buildNight } from '../../../test/builders/planning';
import { renderApp, renderTab } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

const IDEA = buildIdea();

it.each([{ backupName: 'Toast' }, { ideaId: IDEA.id }])(
  'shows the notes of a night with %j',
  async plan => {
    await renderApp({
      ideas: [IDEA],
      nights: [
        buildNight({ ...plan, mealName: 'Cod', notes: 'Defrost the cod' }),
      ],
    });

    await openTab('Week');

    expect(screen.getByRole('button', { name: /^Today/ })).toHaveTextContent(
      /Defrost the cod/,
    );
  },
);

it('opens the editor for a past empty night', async () => {
  await renderTab('Week');

  await pressButton('Monday 11 January, Nothing planned');

  expect(screen.getByLabelText('Meal')).toBeOnTheScreen();
});
