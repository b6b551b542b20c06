import {
  ABBREVIATED_UNITS,
  formatFoodName,
  pluralizeUnit,
} from '../../foods/formatPieces';
import type { FoodCategory } from '../../foods/types';
import type { Ingredient } from '../ingredients';
import { formatAttributiveName } from './menuNames';

/** Units that follow the food's name: `2 chicken breasts`. */
const TRAILING_UNITS = [
  'breast',
  'fillet',
  'steak',
  'clove',
  'stick',
  'tail',
  'pod',
];

const LEADING_COUNT = /^\d/;
const COOKABLE_CATEGORIES: FoodCategory[] = [
  'meat',
  'fish',
  'egg',
  'vegetable',
  'grain',
  'pasta',
];

export interface Mentions {
  /** Returns the phrases of a list: `the 2 chicken breasts` at first mention, then `the chicken`. */
  mentionFoods(ingredients: Ingredient[]): string[];
  /** The first mention of each ingredient so far, without its article. */
  introductions: Map<Ingredient, string>;
  /** Meat that has left its bone, and so is no longer named after its cut. */
  bonedIngredients: Set<Ingredient>;
}

/** Whether `ingredients` take a plural verb. `Couscous` and `watercress` are singular. */
export function isPluralSubject(ingredients: Ingredient[]): boolean {
  return (
    ingredients.length > 1 ||
    ingredients.some(({ food, item }) =>
      /[^su]s$/.test(formatFoodName(food, item.pieces)),
    )
  );
}

/** Whether the name alone could be taken for the raw food, unlike `roast chicken` or `tuna`. */
function needsCookedAdjective({ food, item }: Ingredient): boolean {
  return (
    item.state === 'cooked' &&
    COOKABLE_CATEGORIES.includes(food.category) &&
    (food.usualState === 'raw' || food.needsWater)
  );
}

function addCount(
  name: string,
  { food: { unit }, item: { pieces } }: Ingredient,
): string {
  if (pieces === 1) {
    return name;
  }
  if (unit === null) {
    return `${pieces} ${name}`;
  }
  if (ABBREVIATED_UNITS.includes(unit)) {
    return `${pieces} ${unit} ${name}`;
  }
  return TRAILING_UNITS.includes(unit)
    ? `${pieces} ${name} ${pluralizeUnit(unit)}`
    : `${pieces} ${pluralizeUnit(unit)} of ${name}`;
}

/** `allIngredients` includes omitted ones, so that a food confirmed in both states is never ambiguous. */
export function createMentions(allIngredients: Ingredient[]): Mentions {
  const introductions = new Map<Ingredient, string>();
  const bonedIngredients = new Set<Ingredient>();

  function formatMention(ingredient: Ingredient): string {
    const { food, item } = ingredient;
    const isIntroduced = introductions.has(ingredient);
    const hasBothStates = allIngredients.some(
      other =>
        other.food.foodKey === food.foodKey && other.item.state !== item.state,
    );
    const needsState =
      hasBothStates || (!isIntroduced && needsCookedAdjective(ingredient));
    const foodName = bonedIngredients.has(ingredient)
      ? `shredded ${formatAttributiveName(ingredient)}`
      : formatFoodName(food, item.pieces);
    const name = `${needsState ? `${item.state} ` : ''}${foodName}`;
    if (isIntroduced) {
      // The minutes would not cook a bird that is left whole.
      return ingredient.isRaw && food.rawPreparation?.verb === 'joint'
        ? `jointed ${name}`
        : name;
    }
    const introduction = addCount(name, ingredient);
    introductions.set(ingredient, introduction);
    return introduction;
  }

  function mentionFoods(ingredients: Ingredient[]): string[] {
    // Counted phrases go last, or "3 handfuls of peas and kale" would count the kale too.
    return ingredients
      .map(formatMention)
      .sort(
        (a, b) => Number(LEADING_COUNT.test(a)) - Number(LEADING_COUNT.test(b)),
      )
      .map((phrase, index) => (index === 0 ? `the ${phrase}` : phrase));
  }

  return {
    mentionFoods,
    introductions,
    bonedIngredients,
  };
}
