import { buildItem } from '../../../test/builders/items';
import {
  calculateBasics,
  calculateKcal,
  calculateMinutes,
  estimateServingCount,
  sumMainGrams,
} from './amounts';
import { createIngredients } from './ingredients';
import { formatKcal } from './labels';

function buildIngredient({
  state = 'raw',
  cookMinutesRaw = 0,
  grams = 100,
  kcalPer100g = 120,
  isMain = true,
}) {
  return {
    item: { state },
    food: { cookMinutesRaw, kcalPer100g },
    grams,
    isMain,
  };
}

describe('calculateMinutes', () => {
  it.each([
    ['one raw food', [15], 0, 20],
    ['a sum below the cap', [15, 2], 0, 22],
    ['a sum capped at 1.5 times the slowest, rounded up', [15, 8, 6], 0, 28],
    ['cooked foods only', [], 2, 11],
    ['raw and cooked foods', [15, 2], 1, 25],
  ])(
    'calculates the minutes for %s',
    (_, rawMinutes, cookedCount, expectedMinutes) => {
      const ingredients = [
        ...rawMinutes.map(cookMinutesRaw =>
          buildIngredient({ cookMinutesRaw }),
        ),
        ...Array(cookedCount).fill(
          buildIngredient({ state: 'cooked', cookMinutesRaw: 40 }),
        ),
      ];

      expect(calculateMinutes(ingredients)).toBe(expectedMinutes);
    },
  );
});

describe('calculateBasics', () => {
  it.each([
    ['oil', 660, 35],
    ['oil', 149, 5],
    ['oil', 150, 10],
    ['oil', 20, 5],
    ['salt', 660, 3.5],
    ['salt', 250, 1.5],
    ['salt', 20, 0.5],
    ['seasoning', 440, 1.75],
    ['seasoning', 156.25, 0.75],
    ['seasoning', 20, 0.5],
    ['water', 660, 990],
    ['water', 105, 160],
  ])('calculates %s for %d g as %d', (basicName, mainGrams, expectedAmount) => {
    const basics = calculateBasics(mainGrams, true);

    expect(basics.find(basic => basic.name === basicName).amount).toBe(
      expectedAmount,
    );
  });

  it('omits water when hasWater is false', () => {
    expect(calculateBasics(500, false).map(({ name }) => name)).toEqual([
      'oil',
      'salt',
      'seasoning',
    ]);
  });
});

describe('calculateKcal', () => {
  it.each([
    [2, '≈ 320 kcal'],
    [4, '≈ 640 kcal'],
  ])(
    'totals the whole dish for %d pieces of 100 g and 120 kcal',
    (pieces, expectedLabel) => {
      const kcal = calculateKcal([buildIngredient({ grams: pieces * 100 })]);

      expect(formatKcal(kcal)).toBe(expectedLabel);
    },
  );

  it('includes the energy of a sauce', () => {
    const ingredients = [
      buildIngredient({ grams: 200 }),
      buildIngredient({ grams: 100, kcalPer100g: 55, isMain: false }),
    ];

    expect(calculateKcal(ingredients)).toBe(380);
  });

  it('adds no oil for a sauce', () => {
    const ingredients = [
      buildIngredient({ grams: 200 }),
      buildIngredient({ grams: 100, kcalPer100g: 0, isMain: false }),
    ];

    expect(calculateKcal(ingredients)).toBe(320);
  });
});

it('excludes sauces from the main weight', () => {
  const ingredients = createIngredients([
    buildItem('egg', 3),
    buildItem('soy sauce', 2),
  ]);

  expect(sumMainGrams(ingredients)).toBe(150);
});

it.each([
  [120, 100, 1],
  [1040, 660, 2],
  [5600, 3600, 10],
])(
  'estimates the servings in %d kcal and %d g as %d',
  (kcal, mainGrams, expectedCount) => {
    expect(estimateServingCount(kcal, mainGrams)).toBe(expectedCount);
  },
);
