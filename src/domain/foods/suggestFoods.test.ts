import { suggestFoods } from './suggestFoods';

function suggestFoodKeys(query, limit = 6) {
  return suggestFoods(query, limit).map(food => food.foodKey);
}

it('suggests common foods first from the first letters', () => {
  expect(suggestFoodKeys('ch', 3)).toEqual(['chicken', 'cheese', 'chickpea']);
});

it('ranks an exact match before a more common food', () => {
  expect(suggestFoodKeys('beef', 2)).toEqual(['beef', 'beef_mince']);
});

it.each([
  ['brocoli', 'broccoli'],
  ['tomatoe', 'tomato'],
  ['chiken', 'chicken'],
  ['onoin', 'onion'],
  ['zuchini', 'courgette'],
  ['cooked spagetti', 'spaghetti'],
  ['brocoli florets', 'broccoli'],
])('corrects "%s"', (query, expectedKey) => {
  expect(suggestFoodKeys(query)[0]).toBe(expectedKey);
});

it('matches the start of an alias', () => {
  expect(suggestFoodKeys('zuc')).toEqual(['courgette']);
});

it('matches a later word of a name', () => {
  expect(suggestFoodKeys('oni')).toContain('spring_onion');
});

it('completes a name that follows a descriptor', () => {
  expect(suggestFoodKeys('leftover chi')).toContain('chicken');
});

it('suggests a known food inside an unknown name', () => {
  expect(suggestFoodKeys('chicken chasseur')).toContain('chicken');
});

it('suggests only meat substitutes for an unknown vegan food', () => {
  const groups = suggestFoods('vegan pastrami', 6).map(food => food.group);

  expect(new Set(groups)).toEqual(new Set(['meat_substitute']));
});

it('lists a food once when several of its names match', () => {
  expect(
    suggestFoodKeys('chicken', 50).filter(foodKey => foodKey === 'chicken'),
  ).toHaveLength(1);
});

it.each(['', '  ', '!?', 'xyzzy'])('suggests nothing for "%s"', query => {
  expect(suggestFoodKeys(query)).toEqual([]);
});
