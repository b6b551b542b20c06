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

/** `Couscous` and `watercress` are singular. */
const PLURAL_ENDING = /[^su]s$/;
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
  /** The names of foods whose form has changed: `meatballs`, `shredded chicken`. */
  resultNames: Map<Ingredient, string>;
  /** Whether `ingredients` take a plural verb. */
  isPluralSubject(ingredients: Ingredient[]): boolean;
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
  const resultNames = new Map<Ingredient, string>();

  function formatCurrentName(ingredient: Ingredient): string {
    return (
      resultNames.get(ingredient) ??
      formatFoodName(ingredient.food, ingredient.item.pieces)
    );
  }

  function isPluralSubject(ingredients: Ingredient[]): boolean {
    return (
      ingredients.length > 1 ||
      ingredients.some(ingredient =>
        PLURAL_ENDING.test(formatCurrentName(ingredient)),
      )
    );
  }

  function formatMention(ingredient: Ingredient): string {
    const { food, item } = ingredient;
    const isIntroduced = introductions.has(ingredient);
    const hasBothStates = allIngredients.some(
      other =>
        other.food.foodKey === food.foodKey && other.item.state !== item.state,
    );
    const needsState =
      hasBothStates || (!isIntroduced && needsCookedAdjective(ingredient));
    const foodName = formatCurrentName(ingredient);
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

  /** Whether `ingredients` has another form of the same meat, as roast chicken is of cooked chicken. */
  function repeatsMeat(
    ingredient: Ingredient,
    ingredients: Ingredient[],
  ): boolean {
    const sameMeats = ingredients.filter(
      other =>
        other.food.category === 'meat' &&
        !other.isRaw &&
        introductions.has(other) &&
        formatAttributiveName(other) === formatAttributiveName(ingredient),
    );
    return sameMeats.length > 1 && sameMeats.includes(ingredient);
  }

  function mentionFoods(ingredients: Ingredient[]): string[] {
    const repeatedMeats = ingredients.filter(ingredient =>
      repeatsMeat(ingredient, ingredients),
    );
    const phrases = ingredients.map(ingredient =>
      repeatedMeats.includes(ingredient)
        ? 'cooked meat'
        : formatMention(ingredient),
    );
    // Counted phrases go last, or "3 handfuls of peas and kale" would count the kale too.
    return [...new Set(phrases)]
      .sort(
        (a, b) => Number(LEADING_COUNT.test(a)) - Number(LEADING_COUNT.test(b)),
      )
      .map((phrase, index) => (index === 0 ? `the ${phrase}` : phrase));
  }

  return {
    mentionFoods,
    introductions,
    resultNames,
    isPluralSubject,
  };
}
