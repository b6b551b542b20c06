import { findMealIcon } from './findMealIcon';

describe('findMealIcon', () => {
  it.each([
    ['Spaghetti bolognese', 'spaghetti'],
    ['Sunday roast', 'meat-on-bone'],
    ['Fish and chips', 'french-fries'],
    ['Beans on toast', 'bread'],
  ])('matches "%s" to %s', (mealName, expectedIcon) => {
    expect(findMealIcon(mealName)).toBe(expectedIcon);
  });

  it.each([
    ['case', 'PIZZA night', 'pizza'],
    ['accents', 'Crêpe', 'pancakes'],
    ['regular plurals', 'Sandwiches', 'sandwich'],
    ['irregular plurals', 'Two curries', 'curry-rice'],
    ['separators', ' Veg  stir-fry! ', 'shallow-pan-of-food'],
    ['the spelling of "and"', 'Fish&chips', 'french-fries'],
  ])('ignores %s', (_, mealName, expectedIcon) => {
    expect(findMealIcon(mealName)).toBe(expectedIcon);
  });

  it('prefers a dish to its ingredient', () => {
    expect(findMealIcon('Chicken curry')).toBe('curry-rice');
  });

  it('matches only whole words', () => {
    expect(findMealIcon('Bits and pieces')).toBeUndefined();
  });
});
