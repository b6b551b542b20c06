import {
  generateFromBasket,
  listDishKeys,
} from '../../../../test/ideas/generateFromBasket';

describe('severe flaws', () => {
  it.each([
    ['a garnish', '1 cherry tomatoes, 2 spring onions'],
    ['fried bacon and Parmesan alone', '5 bacon, 1 parmesan'],
  ])('returns no ideas for %s', (_, basket) => {
    expect(listDishKeys(basket)).toEqual([]);
  });

  it('cooks sausages and salmon in separate ideas', () => {
    const itemCounts = generateFromBasket('6 sausages, 1 salmon').map(
      ({ items }) => items.length,
    );

    expect(new Set(itemCounts)).toEqual(new Set([1]));
  });
});

describe('moderate flaws', () => {
  it.each([
    ['too small', '2 green beans, 1 celery, 1 cabbage', ['boiled_salad']],
    ['only cheese', '1 halloumi, 1 pesto', ['grill']],
    [
      'mostly onions',
      '2 onions, 4 bread, 2 broccoli',
      ['loaded_toast', 'migas'],
    ],
  ])('offers no later idea that is %s', (_, basket, expectedDishKeys) => {
    expect(listDishKeys(basket)).toEqual(expectedDishKeys);
  });
});

describe('minor flaws', () => {
  it.each([
    ['salad', '5 cooked sausages, 2 carrots'],
    ['warm_salad', '2 lettuce, 2 cooked sweet potatoes'],
    ['migas', '4 bread, 1 onion'],
    ['smooth_soup', '1 tinned tomatoes, 3 mushrooms'],
    ['traybake', '2 potatoes, 3 pittas'],
    ['saute', '1 chickpeas, 1 sweetcorn, 3 rice'],
  ])('offers no %s as a later idea for %s', (dishKey, basket) => {
    expect(listDishKeys(basket).slice(1)).not.toContain(dishKey);
  });

  it('offers a flawed first idea if only that uses every food', () => {
    expect(
      generateFromBasket('1 lettuce, 1 cucumber, 1 radishes'),
    ).toMatchObject([{ dishKey: 'salad', omittedItems: [] }]);
  });

  it('offers a flawed idea to reach three ideas for three foods', () => {
    expect(
      listDishKeys('4 ham, 2 carrots, 3 kale').length,
    ).toBeGreaterThanOrEqual(3);
  });

  it('cooks at most four vegetables together from a long list', () => {
    const ideas = generateFromBasket(
      '2 chicken, 1 onion, 1 leek, 2 carrots, 1 broccoli, 1 cabbage, 1 pepper, 1 peas, 1 green beans, 1 mushrooms',
    );

    const vegetableCounts = ideas.map(
      ({ items }) =>
        items.filter(({ foodKey }) => foodKey !== 'chicken').length,
    );
    expect(Math.max(...vegetableCounts)).toBe(4);
  });
});
