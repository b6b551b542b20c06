import fc from 'fast-check';
import { COMMON_FOOD_KEYS, FOODS } from '../../src/domain/foods/catalog';
import { createCustomItem } from '../../src/domain/foods/customFood';
import { createItem } from '../../src/domain/foods/items';
import {
  COOKING_METHODS,
  FOOD_CATEGORY_KEYS,
  FOOD_GROUPS,
  FOOD_STATES,
  MAX_ITEM_COUNT,
  MAX_PIECES,
} from '../../src/domain/foods/types';
import {
  BUILT_IN_STYLES,
  MAX_MINUTES_OPTIONS,
} from '../../src/domain/ideas/types';

const piecesArbitrary = fc.oneof(
  { arbitrary: fc.integer({ min: 1, max: 3 }), weight: 12 },
  fc.integer({ min: 1, max: MAX_PIECES }),
);

// Small groups and common foods are sampled as often as the whole catalog, or few baskets would make a named dish.
const foodArbitrary = fc.oneof(
  fc.constantFrom(...FOODS),
  fc
    .constantFrom(...FOOD_GROUPS)
    .chain(group =>
      fc.constantFrom(...FOODS.filter(candidate => candidate.group === group)),
    ),
  fc.constantFrom(
    ...FOODS.filter(({ foodKey }) =>
      [...COMMON_FOOD_KEYS, 'tortilla'].includes(foodKey),
    ),
  ),
);

const catalogItemArbitrary = fc
  .record({
    food: foodArbitrary,
    pieces: piecesArbitrary,
    state: fc.constantFrom(undefined, undefined, ...FOOD_STATES),
  })
  .map(values => createItem(values.food, values));

const customItemArbitrary = fc
  .record({
    category: fc.constantFrom(...FOOD_CATEGORY_KEYS),
    pieces: piecesArbitrary,
    state: fc.constantFrom(...FOOD_STATES),
    vegetarian: fc.boolean(),
  })
  .map(values =>
    createCustomItem({
      ...values,
      name: `Zed${FOOD_CATEGORY_KEYS.indexOf(values.category)}x`,
    }),
  );

function buildBasketArbitrary(maxLength: number) {
  return fc.uniqueArray(
    fc.oneof(
      { arbitrary: catalogItemArbitrary, weight: 30 },
      customItemArbitrary,
    ),
    {
      minLength: 1,
      maxLength,
      size: 'max',
      selector: ({ foodKey, state }) => `${state} ${foodKey}`,
    },
  );
}

export const basketArbitrary = fc.oneof(
  { arbitrary: buildBasketArbitrary(5), weight: 2 },
  buildBasketArbitrary(MAX_ITEM_COUNT),
);

const customStyleArbitrary = fc.record({
  id: fc.constant('style-1'),
  name: fc.constant('House style'),
  seasonings: fc.subarray(['sumac', 'fish sauce', 'secret blend'], {
    minLength: 1,
  }),
  method: fc.constantFrom(...COOKING_METHODS),
});

export const filtersArbitrary = fc.record({
  style: fc.oneof(
    { arbitrary: fc.constantFrom(...BUILT_IN_STYLES), weight: 6 },
    customStyleArbitrary,
  ),
  maxMinutes: fc.constantFrom(60, ...MAX_MINUTES_OPTIONS),
  vegetarian: fc.constantFrom(false, false, false, true),
});
