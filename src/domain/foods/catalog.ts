import breadRecords from './catalog/bread.json';
import cheeseRecords from './catalog/cheese.json';
import eggRecords from './catalog/egg.json';
import fishRecords from './catalog/fish.json';
import fruitRecords from './catalog/fruit.json';
import grainRecords from './catalog/grain.json';
import meatRecords from './catalog/meat.json';
import nutRecords from './catalog/nut.json';
import pastaRecords from './catalog/pasta.json';
import plantProteinRecords from './catalog/plant_protein.json';
import preparedRecords from './catalog/prepared.json';
import pulseRecords from './catalog/pulse.json';
import sauceRecords from './catalog/sauce.json';
import spiceRecords from './catalog/spice.json';
import vegetableRecords from './catalog/vegetable.json';
import { CATEGORY_DEFAULTS } from './categoryDefaults';
import { GROUP_DEFAULTS } from './groupDefaults';
import type { FoodRef } from './types';

/** A food as stored: only the values that differ from its group's defaults. */
type FoodRecord = Pick<FoodRef, 'foodKey' | 'label' | 'group' | 'appearance'> &
  Partial<Omit<FoodRef, 'category'>>;

/** Returns `record` completed with the defaults of its group and category. */
export function applyFoodDefaults(record: FoodRecord): FoodRef {
  const groupDefaults = GROUP_DEFAULTS[record.group];
  return {
    pluralLabel: record.label,
    isProperNoun: false,
    aliases: [],
    usdaNumber: null,
    ...CATEGORY_DEFAULTS[groupDefaults.category],
    ...groupDefaults,
    ...record,
  };
}

// TypeScript widens JSON strings, so catalog.test.ts validates the records against the type.
const FOOD_RECORDS = [
  ...vegetableRecords,
  ...meatRecords,
  ...fishRecords,
  ...eggRecords,
  ...cheeseRecords,
  ...grainRecords,
  ...pastaRecords,
  ...breadRecords,
  ...pulseRecords,
  ...plantProteinRecords,
  ...preparedRecords,
  ...fruitRecords,
  ...nutRecords,
  ...sauceRecords,
  ...spiceRecords,
] as FoodRecord[];

export const FOODS: FoodRef[] = FOOD_RECORDS.map(applyFoodDefaults);

/** Everyday leftovers and staples, commonest first. */
export const COMMON_FOOD_KEYS = [
  'chicken',
  'rice',
  'egg',
  'onion',
  'pasta',
  'potato',
  'tomato',
  'carrot',
  'cheese',
  'bell_pepper',
  'broccoli',
  'mushroom',
  'spinach',
  'bread',
  'pea',
  'garlic',
  'bacon',
  'sausage',
  'beef_mince',
  'ham',
  'courgette',
  'spring_onion',
  'chickpea',
  'soy_sauce',
];

const FOODS_BY_KEY = new Map(FOODS.map(food => [food.foodKey, food]));

export function getFood(foodKey: string): FoodRef | undefined {
  return FOODS_BY_KEY.get(foodKey);
}
