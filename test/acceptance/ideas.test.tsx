import { screen, within } from '@testing-library/react-native';
import { buildNight } from '../builders/planning';
import {
  addFoods,
  getIdeaCards,
  openIdea,
  renderConfirm,
} from '../ideaActions';
import { readWidget } from '../readWidget';
import { pressButton, pressControl } from '../userActions';

async function renderIdeasForText(typedText, options) {
  const services = await renderConfirm(options);
  await addFoods(typedText);
  await pressButton('Get ideas');
  return services;
}

describe('Acceptance check 4: Nothing to suggest', () => {
  it('disables Get ideas after all items are deleted', async () => {
    await renderConfirm();
    await addFoods('eggs, rice');

    await pressButton('Delete Eggs');
    await pressButton('Delete Rice');

    expect(screen.getByRole('button', { name: 'Get ideas' })).toBeDisabled();
  });
});

describe('Acceptance check 5: Idea shape', () => {
  it('gives every Italian idea 3 to 5 steps, exact basics and approximate kcal', async () => {
    await renderIdeasForText('2 raw chicken, 1 cooked rice');
    await pressControl('radio', 'Italian');
    const ideaCount = getIdeaCards().length;
    expect(ideaCount).toBeGreaterThan(0);

    for (let index = 0; index < ideaCount; index++) {
      await openIdea(index);

      expect([3, 4, 5]).toContain(screen.getAllByRole('checkbox').length);
      expect(screen.root).toHaveTextContent(
        /\d+ mlOil[\d.]+ gSalt.*[\d¼½¾]+ tspItalian/,
      );
      expect(screen.getByText(/^≈ [\d,]+ kcal/)).toBeOnTheScreen();
      await pressButton('Back');
    }
  });
});

describe('Acceptance check 6: Vegetarian filter', () => {
  it('omits chicken from every idea', async () => {
    await renderIdeasForText('2 chicken, rice, 2 eggs, peas');

    await pressControl('switch', 'Vegetarian');

    expect(screen.getAllByText(/^Without.* chicken/)).toHaveLength(
      getIdeaCards().length,
    );
  });

  it('displays the empty message when chicken is the only food', async () => {
    await renderIdeasForText('2 chicken');

    await pressControl('switch', 'Vegetarian');

    expect(
      screen.getByText('No ideas match. Loosen filters.'),
    ).toBeOnTheScreen();
  });
});

describe('Acceptance check 7: Time filter', () => {
  it('displays at most 15 min on every card', async () => {
    await renderIdeasForText('2 chicken, rice, 2 eggs, peas');

    await pressControl('radio', '15 min');

    const cardMinutes = getIdeaCards().map(card =>
      parseInt(within(card).getByText(/\d+ min/).props.children, 10),
    );
    expect(cardMinutes).not.toHaveLength(0);
    expect(Math.max(...cardMinutes)).toBeLessThanOrEqual(15);
  });
});

describe('Acceptance check 8: One-tap add', () => {
  it('displays the title on Tonight', async () => {
    await renderIdeasForText('2 chicken, rice');
    const title = await openIdea();

    await pressButton('Add to tonight');

    expect(screen.getByRole('tab', { name: 'Tonight' })).toBeSelected();
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('writes the title to the widget snapshot', async () => {
    const services = await renderIdeasForText('2 chicken, rice');
    const title = await openIdea();

    await pressButton('Add to tonight');

    expect(readWidget(services).tonight.title).toBe(title);
  });
});

describe('Acceptance check 9: Replace or backup', () => {
  it('displays both names on Tonight after choosing backup', async () => {
    await renderIdeasForText('2 chicken, rice', {
      nights: [buildNight({ mealName: 'Fish pie' })],
    });
    const title = await openIdea();

    await pressButton('Add to tonight');
    await pressButton('Set as backup');

    expect(screen.getByText('Fish pie')).toBeOnTheScreen();
    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});
