import { buildIdea } from '../../../test/builders/ideas';
import { EMPTY_PLATE, renderDishSvg } from './drawDish';
import { renderEmojiSvg } from './emoji';
import { getMealArtwork, getMealTint, renderMealSvg } from './mealArtwork';

const PIZZA = { status: 'meal', mealName: 'Pizza', idea: null };

describe('getMealArtwork', () => {
  it('prefers the dish of an idea to the icon of its name', () => {
    const idea = buildIdea();

    expect(getMealArtwork({ ...PIZZA, idea }, 48)).toEqual({ dish: idea });
  });

  it('shows a plate for a name that suggests no icon', () => {
    expect(getMealArtwork({ ...PIZZA, mealName: 'The usual' }, 48)).toEqual({
      dish: EMPTY_PLATE,
    });
  });

  it('adds a table setting to a large icon', () => {
    expect(getMealArtwork(PIZZA, 190)).toMatchObject({
      hasTableSetting: true,
      icon: { name: 'pizza' },
    });
  });

  it.each([
    ['leftovers', 'takeout-box'],
    ['eating_out', 'clinking-glasses'],
    ['no_plan', 'crescent-moon'],
  ])('shows the status %s as %s', (status, expectedIcon) => {
    const { icon } = getMealArtwork({ status, mealName: null, idea: null }, 48);

    expect(icon.name).toBe(expectedIcon);
  });
});

describe('getMealTint', () => {
  it('follows the method of an idea', () => {
    const idea = buildIdea({ method: 'simmer' });

    expect(getMealTint({ ...PIZZA, idea })).toBe('infoSurface');
  });
});

describe('renderMealSvg', () => {
  it('draws the dish of an idea', () => {
    const idea = buildIdea();

    expect(renderMealSvg({ ...PIZZA, idea }, 50)).toContain(
      renderDishSvg(idea, 50),
    );
  });

  it('centres the icon of a named meal', () => {
    expect(renderMealSvg(PIZZA, 50)).toContain(
      `<g transform="translate(7 7)">${renderEmojiSvg('pizza', 36)}</g>`,
    );
  });
});
