import { buildItem } from '../../../test/builders/items';
import { getFood } from './catalog';
import { createCustomItem } from './customFood';
import { formatFoodName, formatPieces } from './formatPieces';

describe('formatPieces', () => {
  it.each([
    ['chicken', 2, 'raw', '2 breasts'],
    ['carrot', 1, 'raw', '1 carrot'],
    ['carrot', 3, 'raw', '3 carrots'],
    ['soy sauce', 2, 'raw', '2 tbsp'],
    ['rice', 1, 'cooked', '1 portion'],
    ['rice', 1, 'raw', '1 portion (60 g dry)'],
    ['chickpeas', 2, 'cooked', '2 tins'],
    ['chickpeas', 2, 'raw', '2 portions (200 g dry)'],
  ])('formats %s (%d, %s) as "%s"', (name, pieces, state, expected) => {
    expect(formatPieces(buildItem(name, pieces, state))).toBe(expected);
  });

  it.each(['vegetable', 'meat'])('counts a custom %s in pieces', category => {
    expect(
      formatPieces(
        createCustomItem({ name: 'Custom food', category, pieces: 2 }),
      ),
    ).toBe('2 pieces');
  });
});

describe('formatFoodName', () => {
  it.each([
    ['carrot', 1, 'carrot'],
    ['carrot', 2, 'carrots'],
    ['rice', 2, 'rice'],
    ['pea', 1, 'peas'],
    ['parmesan', 1, 'Parmesan'],
  ])('formats %s (%d) as "%s"', (foodKey, pieces, expected) => {
    expect(formatFoodName(getFood(foodKey), pieces)).toBe(expected);
  });
});
