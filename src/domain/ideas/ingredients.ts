import { isMainCategory, isMeatOrFish } from '../foods/categoryDefaults';
import { getItemFood } from '../foods/items';
import {
  MAX_ITEM_COUNT,
  MAX_PIECES,
  MIN_PIECES,
  type ConfirmedItem,
  type FoodCategory,
  type FoodGroup,
  type FoodRef,
} from '../foods/types';

/** A confirmed item joined with its food. */
export interface Ingredient {
  item: ConfirmedItem;
  food: FoodRef;
  grams: number;
  isMain: boolean;
  /** False for cooked food, and for ready-to-eat meat and fish such as ham. */
  isRaw: boolean;
  mustCook: boolean;
  /** `<state> <group>`, which selectors match. */
  tag: string;
}

/** The order in which a cook would name a dish's foods. */
const CATEGORY_PROMINENCE: FoodCategory[] = [
  'prepared',
  'meat',
  'fish',
  'plant_protein',
  'pulse',
  'vegetable',
  'egg',
  'cheese',
  'fruit',
  'pasta',
  'grain',
  'bread',
  'nut',
  'spice',
  'sauce',
];

/** Groups that rank with another category: halloumi leads a dish, and onions only season it. */
const PROMINENCE_OVERRIDES: Partial<Record<FoodGroup, FoodCategory>> = {
  frying_cheese: 'plant_protein',
  bacon: 'plant_protein',
  cured_meat: 'plant_protein',
  cooked_potato: 'vegetable',
  cooked_vegetable: 'vegetable',
  mash: 'vegetable',
  onion: 'egg',
  spring_onion: 'fruit',
};

function getProminenceRank({ food }: Ingredient): number {
  return CATEGORY_PROMINENCE.indexOf(
    PROMINENCE_OVERRIDES[food.group] ?? food.category,
  );
}

/** A total order, so that the order of the items never affects an idea. */
export function compareIngredients(a: Ingredient, b: Ingredient): number {
  return (
    getProminenceRank(a) - getProminenceRank(b) ||
    b.grams - a.grams ||
    (a.food.foodKey + a.item.state < b.food.foodKey + b.item.state ? -1 : 1)
  );
}

function createIngredient(item: ConfirmedItem): Ingredient {
  const { pieces } = item;
  if (!Number.isInteger(pieces) || pieces < MIN_PIECES || pieces > MAX_PIECES) {
    throw new RangeError(
      `pieces must be an integer from ${MIN_PIECES} to ${MAX_PIECES}, received ${pieces}`,
    );
  }
  const food = getItemFood(item);
  const isMain = isMainCategory(food.category);
  const isReadyToEat = isMeatOrFish(food) && food.heat !== 'required';
  const isRaw = item.state === 'raw' && !isReadyToEat;
  return {
    item,
    food,
    grams: pieces * food.gramsPerPiece,
    isMain,
    isRaw,
    mustCook: isMain && isRaw && food.heat === 'required',
    tag: `${isRaw ? 'raw' : 'cooked'} ${food.group}`,
  };
}

/** Validates `items` and returns their ingredients, most prominent first. */
export function createIngredients(items: ConfirmedItem[]): Ingredient[] {
  if (items.length > MAX_ITEM_COUNT) {
    throw new RangeError(
      `items must have at most ${MAX_ITEM_COUNT} entries, received ${items.length}`,
    );
  }
  return items.map(createIngredient).sort(compareIngredients);
}

export function needsSoaking({ isRaw, food }: Ingredient): boolean {
  return isRaw && food.needsSoaking;
}

export function countMainFoods(ingredients: Ingredient[]): number {
  return ingredients.filter(({ isMain }) => isMain).length;
}
