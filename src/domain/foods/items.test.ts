import { getFood } from './catalog';
import { createItem, getItemFood } from './items';

describe('createItem', () => {
  it('defaults to one piece in the usual state', () => {
    expect(createItem(getFood('rice'))).toStrictEqual({
      foodKey: 'rice',
      label: 'Rice',
      pieces: 1,
      state: 'cooked',
      isMain: true,
    });
  });

  it('keeps the given pieces, state and confidence', () => {
    const options = { pieces: 3, state: 'cooked', confidence: 0 };

    expect(createItem(getFood('egg'), options)).toMatchObject(options);
  });

  it.each(['soy_sauce', 'garlic'])('does not make %s a main food', foodKey => {
    expect(createItem(getFood(foodKey)).isMain).toBe(false);
  });
});

describe('getItemFood', () => {
  it('returns the catalog record', () => {
    expect(getItemFood(createItem(getFood('pea')))).toBe(getFood('pea'));
  });

  it('returns a non-vegetarian food for an unknown foodKey', () => {
    const item = {
      foodKey: 'removed_food',
      label: 'Removed food',
      pieces: 1,
      state: 'raw',
      isMain: true,
    };

    expect(getItemFood(item)).toMatchObject({
      label: 'Removed food',
      vegetarian: false,
    });
  });
});
