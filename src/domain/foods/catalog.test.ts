import fluentEmoji from '@iconify-json/fluent-emoji-flat/icons.json';
import { z } from 'zod/v3';
import { COMMON_FOOD_KEYS, FOODS, getFood } from './catalog';
import { isMainCategory } from './categoryDefaults';
import { findFoodByTokens, getFoodPhrases } from './phraseIndex';
import {
  COOKING_METHODS,
  CUT_SHAPES,
  FOOD_CATEGORY_KEYS,
  FOOD_GROUPS,
  FOOD_STATES,
} from './types';

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);
const labelSchema = z
  .string()
  .regex(/^[A-Z]/)
  .max(24);
const preparationSchema = z
  .object({ verb: z.string().min(1), suffix: z.string().min(1).optional() })
  .strict()
  .nullable();
const foodSchema = z
  .object({
    foodKey: z.string().regex(/^[a-z]+(_[a-z]+)*$/),
    label: labelSchema,
    pluralLabel: labelSchema,
    isProperNoun: z.boolean(),
    aliases: z.array(z.string().regex(/^[a-z0-9]+( [a-z0-9]+)*$/)),
    category: z.enum(FOOD_CATEGORY_KEYS),
    group: z.enum(FOOD_GROUPS),
    unit: z
      .string()
      .regex(/^[a-z]+$/)
      .nullable(),
    usualState: z.enum(FOOD_STATES),
    gramsPerPiece: z.number().positive(),
    dryGramsPerPiece: z.number().int().positive().optional(),
    gramsPerWhole: z.number().positive().optional(),
    kcalPer100g: z.number().min(0).max(902),
    vegetarian: z.boolean(),
    cookMinutesRaw: z.number().int().min(0),
    heat: z.enum(['required', 'optional', 'never']),
    doneness: z.string().min(1),
    methods: z.array(z.enum(COOKING_METHODS)).nonempty(),
    needsWater: z.boolean(),
    needsSoaking: z.boolean(),
    rawPreparation: preparationSchema,
    cookedPreparation: preparationSchema,
    appearance: z
      .object({
        shape: z.enum(CUT_SHAPES),
        fillColor: colorSchema,
        accentColor: colorSchema,
        icon: z.string().optional(),
      })
      .strict(),
    usdaNumber: z
      .string()
      .regex(/^\d{5}$/)
      .nullable(),
  })
  .strict();

function findFoodKeys(predicate) {
  return FOODS.filter(predicate).map(food => food.foodKey);
}

describe('catalog records', () => {
  it('number at least 450', () => {
    expect(FOODS.length).toBeGreaterThanOrEqual(450);
  });

  it('match the FoodRef schema', () => {
    const errors = FOODS.flatMap(
      food =>
        foodSchema
          .safeParse(food)
          .error?.issues.map(
            issue =>
              `${food.foodKey}.${issue.path.join('.')}: ${issue.message}`,
          ) ?? [],
    );

    expect(errors).toEqual([]);
  });

  it.each(FOOD_CATEGORY_KEYS)(
    'in %s.json belong to that category',
    category => {
      const fileKeys = require(`./catalog/${category}.json`).map(
        record => record.foodKey,
      );

      expect(fileKeys).toEqual(
        findFoodKeys(food => food.category === category),
      );
    },
  );

  it('have unique keys', () => {
    expect(findFoodKeys(food => getFood(food.foodKey) !== food)).toEqual([]);
  });

  it('share no label or alias', () => {
    const sharedNames = getFoodPhrases()
      .filter(({ tokens, food }) => findFoodByTokens(tokens) !== food)
      .map(({ tokens }) => tokens.join(' '));

    expect(sharedNames).toEqual([]);
  });

  it('name only icons that exist', () => {
    expect(
      findFoodKeys(
        ({ appearance: { icon } }) => icon && !(icon in fluentEmoji.icons),
      ),
    ).toEqual([]);
  });

  it('include every common food', () => {
    expect(COMMON_FOOD_KEYS.filter(foodKey => !getFood(foodKey))).toEqual([]);
  });
});

describe('cooking behaviour', () => {
  it('gives cooking time to every main food that must be cooked', () => {
    expect(
      findFoodKeys(
        food =>
          isMainCategory(food.category) &&
          food.heat === 'required' &&
          food.cookMinutesRaw === 0,
      ),
    ).toEqual([]);
  });

  it('gives no cooking time to sauces and spices', () => {
    expect(
      findFoodKeys(
        food => !isMainCategory(food.category) && food.cookMinutesRaw > 0,
      ),
    ).toEqual([]);
  });

  it('never assembles a raw food that must be cooked', () => {
    expect(
      findFoodKeys(
        food => food.heat === 'required' && food.methods.includes('assemble'),
      ),
    ).toEqual([]);
  });

  it('only assembles a food that is never heated', () => {
    expect(
      findFoodKeys(
        food => food.heat === 'never' && food.methods.join() !== 'assemble',
      ),
    ).toEqual([]);
  });

  it('only simmers a food that needs water', () => {
    expect(
      findFoodKeys(food => food.needsWater && food.methods.join() !== 'simmer'),
    ).toEqual([]);
  });

  it('requires heat for all uncured meat', () => {
    expect(
      findFoodKeys(
        food =>
          food.category === 'meat' &&
          food.group !== 'cured_meat' &&
          food.heat !== 'required',
      ),
    ).toEqual([]);
  });
});

describe('vegetarian flag', () => {
  it('is false for all meat and fish', () => {
    expect(
      findFoodKeys(
        food => ['meat', 'fish'].includes(food.category) && food.vegetarian,
      ),
    ).toEqual([]);
  });

  it.each([
    'fish_sauce',
    'oyster_sauce',
    'worcestershire_sauce',
    'chicken_stock',
    'parmesan',
    'pesto',
    'gravy',
    'curry',
  ])('is false for %s', foodKey => {
    expect(getFood(foodKey).vegetarian).toBe(false);
  });
});
