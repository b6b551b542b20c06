import { capitalizeText } from '../formatText';
import { collapseWhitespace, normalizeText } from '../normalizeText';
import { applyFoodDefaults, FOODS } from './catalog';
import {
  CATEGORY_DEFAULTS,
  isMainCategory,
  isMeatOrFish,
} from './categoryDefaults';
import { findFoodByTokens } from './phraseIndex';
import { tokenize } from './tokenize';
import {
  MIN_PIECES,
  type ConfirmedItem,
  type CutShape,
  type FoodCategory,
  type FoodGroup,
  type FoodRef,
  type FoodState,
} from './types';

export const MAX_CUSTOM_NAME_LENGTH = 24;

export const FOOD_CATEGORY_LABELS: Record<FoodCategory, string> = {
  vegetable: 'Vegetable',
  meat: 'Meat',
  fish: 'Fish or seafood',
  egg: 'Egg',
  cheese: 'Cheese',
  plant_protein: 'Tofu or meat-free',
  pulse: 'Beans or lentils',
  grain: 'Rice or grain',
  pasta: 'Pasta or noodles',
  bread: 'Bread',
  fruit: 'Fruit',
  nut: 'Nuts or seeds',
  prepared: 'Cooked dish',
  sauce: 'Sauce',
  spice: 'Herb or spice',
};

const CUSTOM_FOOD_PROFILES: Record<
  FoodCategory,
  [group: FoodGroup, shape: CutShape, fillColor: string, accentColor: string]
> = {
  vegetable: ['root', 'cube', '#9DBB5A', '#6F9440'],
  meat: ['red_meat', 'chunk', '#A5683F', '#7A4629'],
  fish: ['white_fish', 'chunk', '#F3E6D0', '#D9BC8C'],
  egg: ['egg', 'egg', '#FFF8E8', '#F6B92E'],
  cheese: ['melting_cheese', 'shred', '#F6D474', '#E0AE45'],
  plant_protein: ['meat_substitute', 'cube', '#DDB276', '#B5834A'],
  pulse: ['bean', 'bean', '#B98558', '#8C5C38'],
  grain: ['whole_grain', 'grain', '#E6D2A3', '#C5A970'],
  pasta: ['short_pasta', 'tube', '#F2D58A', '#D9B25C'],
  bread: ['sliced_bread', 'slice', '#EFD6A2', '#B98545'],
  fruit: ['cooking_fruit', 'chunk', '#F4B35B', '#DC8638'],
  nut: ['nut', 'crumb', '#CFA068', '#9C6C3C'],
  prepared: ['saucy_dish', 'dollop', '#C9823F', '#9C5A28'],
  sauce: ['table_sauce', 'drizzle', '#B5602F', '#8A4420'],
  spice: ['dry_spice', 'fleck', '#A9742F', '#7C5220'],
};

const VEGETARIAN_AMBIGUOUS_CATEGORIES: FoodCategory[] = [
  'cheese',
  'pasta',
  'prepared',
  'sauce',
];
const CUT_SMALL_CATEGORIES: FoodCategory[] = [
  'vegetable',
  'meat',
  'fish',
  'plant_protein',
  'fruit',
];

interface CustomItemInput {
  name: string;
  category: FoodCategory;
  vegetarian?: boolean;
  pieces?: number;
  state?: FoodState;
}

function hasMeatToken(name: string): boolean {
  return tokenize(name).some(token => isMeatOrFish(findFoodByTokens([token])));
}

/** Returns whether `category` leaves it open, or is vegetarian while `name` mentions meat or fish. */
export function isVegetarianAmbiguous(
  category: FoodCategory,
  name: string,
): boolean {
  return (
    VEGETARIAN_AMBIGUOUS_CATEGORIES.includes(category) ||
    (CATEGORY_DEFAULTS[category].vegetarian && hasMeatToken(name))
  );
}

/** Returns an item of a food that the catalog lacks. `vegetarian` applies only if it is ambiguous. */
export function createCustomItem({
  name,
  category,
  vegetarian = false,
  pieces = MIN_PIECES,
  state = CATEGORY_DEFAULTS[category].usualState,
}: CustomItemInput): ConfirmedItem {
  const label = collapseWhitespace(name);
  if (label.length === 0 || label.length > MAX_CUSTOM_NAME_LENGTH) {
    throw new RangeError(
      `name must have 1 to ${MAX_CUSTOM_NAME_LENGTH} characters, received ${label.length}`,
    );
  }
  return {
    foodKey: `custom:${category}:${normalizeText(label)}`,
    label: capitalizeText(label.toLowerCase()),
    pieces,
    state,
    isMain: isMainCategory(category),
    category,
    ...(isVegetarianAmbiguous(category, label) && { vegetarian }),
  };
}

/**
 * Returns the longest cookMinutesRaw in `category`, among the foods that cook the way a custom
 * food does. Times for meat on the bone or a whole pie do not apply to food that is cut small.
 */
function getLongestCookMinutes(category: FoodCategory): number {
  const method = CATEGORY_DEFAULTS[category].needsWater ? 'simmer' : 'pan_fry';
  return Math.max(
    ...FOODS.filter(
      food => food.category === category && food.methods.includes(method),
    ).map(food => food.cookMinutesRaw),
  );
}

/** Returns the food of a custom item. An item without a category counts as a non-vegetarian dish. */
export function buildCustomFood({
  foodKey,
  label,
  category = 'prepared',
  vegetarian = false,
}: ConfirmedItem): FoodRef {
  const [group, shape, fillColor, accentColor] = CUSTOM_FOOD_PROFILES[category];
  const defaults = CATEGORY_DEFAULTS[category];
  const isCutSmall = CUT_SMALL_CATEGORIES.includes(category);
  return applyFoodDefaults({
    foodKey,
    label,
    group,
    appearance: { shape, fillColor, accentColor },
    unit: isCutSmall ? 'piece' : (defaults.unit ?? 'piece'),
    usualState: defaults.usualState,
    gramsPerPiece: defaults.gramsPerPiece,
    dryGramsPerPiece: defaults.dryGramsPerPiece,
    cookMinutesRaw: getLongestCookMinutes(category),
    ...(isVegetarianAmbiguous(category, label) && { vegetarian }),
    ...(isCutSmall && {
      rawPreparation: { verb: 'cut', suffix: 'into small pieces' },
    }),
  });
}
