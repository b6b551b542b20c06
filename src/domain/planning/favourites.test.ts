import { buildFavourite } from '../../../test/builders/planning';
import { findFavourite, searchMeals } from './favourites';

const FAVOURITES = [
  'Crème fraîche pasta',
  'Shepherd’s pie',
  'Tomato soup',
  '100% rye (toasted)',
  'شكشوكة 🍳',
].map(name => buildFavourite(name));

describe('searchMeals', () => {
  it.each([
    ['creme', 'Crème fraîche pasta'],
    ['  CRE\u0300ME ', 'Crème fraîche pasta'],
    ['pasta, fraiche', 'Crème fraîche pasta'],
    ["shepherd's", 'Shepherd’s pie'],
    ['shepherds pie', 'Shepherd’s pie'],
    ['tomatoes', 'Tomato soup'],
    ['%', '100% rye (toasted)'],
    ['(', '100% rye (toasted)'],
    ['شكش', 'شكشوكة 🍳'],
    ['🍳', 'شكشوكة 🍳'],
  ])('matches "%s" to only "%s"', (query, expectedName) => {
    expect(searchMeals(FAVOURITES, query)).toEqual([
      buildFavourite(expectedName),
    ]);
  });

  it('requires every word to match', () => {
    expect(searchMeals(FAVOURITES, 'tomato pie')).toEqual([]);
  });

  it('returns every favourite for a blank query', () => {
    expect(searchMeals(FAVOURITES, ' ')).toEqual(FAVOURITES);
  });
});

describe('findFavourite', () => {
  it('ignores case, accents and spacing', () => {
    expect(findFavourite(FAVOURITES, ' creme  FRAICHE pasta')).toBe(
      FAVOURITES[0],
    );
  });

  it('ignores direction marks in a pasted name', () => {
    const favourite = buildFavourite('كبسة');

    expect(findFavourite([favourite], '\u202Bكبسة\u202C')).toBe(favourite);
  });

  it('does not match part of a name', () => {
    expect(findFavourite(FAVOURITES, 'Tomato')).toBeUndefined();
  });
});
