import {
  ALL_BREADS,
  EGGS,
  FILLINGS,
  MEAT_ALTERNATIVES,
  READY_MEALS,
  SAUCES,
  STARCHES,
} from '../dishes/foodSets';
import type { Candidate } from '../fitDish';
import { isBalanced, isFilling, isSubstantial } from '../isDinner';
import {
  combineSelectors,
  includesFood,
  isSelected,
  selectFoods,
  selectGroups,
} from '../selectors';

// Each limit is exclusive: a dish is a garnish, side dish or snack only below it.
const GARNISH_KCAL_LIMIT = 100;
const SIDE_DISH_KCAL_LIMIT = 250;
const SNACK_KCAL_LIMIT = 280;
const VEGETABLE_SNACK_KCAL_LIMIT = 350;
/** From this on, a dish is large enough even with less than half of the best idea's kcal. */
const FULL_DINNER_KCAL = 420;

const AROMATIC_VEGETABLES = combineSelectors(
  selectFoods('onion', 'red_onion', 'shallot', 'celery'),
  selectGroups(
    'spring_onion',
    'salad_leaf',
    'preserved_vegetable',
    'sour_citrus',
  ),
);

export function isGarnishSized({ ingredients, kcal }: Candidate): boolean {
  return kcal < GARNISH_KCAL_LIMIT && !isSubstantial(ingredients);
}

export function isSideDishSized({ ingredients, kcal }: Candidate): boolean {
  return kcal < SIDE_DISH_KCAL_LIMIT && !isSubstantial(ingredients);
}

/** Whether `candidate`, which uses less than `best`, is merely what would be served beside it. */
export function isSideDishOf(
  best: Candidate,
  { ingredients, kcal }: Candidate,
): boolean {
  const [leadFood] = best.ingredients;
  const omitsReadyMeal =
    isSelected(leadFood, READY_MEALS) && !ingredients.includes(leadFood);
  return (
    kcal < SIDE_DISH_KCAL_LIMIT ||
    kcal < Math.min(FULL_DINNER_KCAL, best.kcal / 2) ||
    !isFilling(ingredients) ||
    !isBalanced(ingredients) ||
    (omitsReadyMeal &&
      !ingredients.some(
        ingredient =>
          isSelected(ingredient, FILLINGS) ||
          isSelected(ingredient, READY_MEALS),
      ))
  );
}

export function isSnack({ ingredients, kcal }: Candidate): boolean {
  return (
    kcal <
      (isSubstantial(ingredients)
        ? SNACK_KCAL_LIMIT
        : VEGETABLE_SNACK_KCAL_LIMIT) && !includesFood(ingredients, EGGS)
  );
}

/** Tofu, frying cheese or reheated food with nothing beside it. */
export function isBare({ ingredients, mainCount }: Candidate): boolean {
  const [lead] = ingredients;
  return (
    mainCount === 1 &&
    (!lead.isRaw || isSelected(lead, MEAT_ALTERNATIVES)) &&
    !includesFood(ingredients, SAUCES)
  );
}

/** A staple with only onion, celery or leaves on it. */
export function lacksFilling({ dish, ingredients }: Candidate): boolean {
  return (
    dish.family !== 'patties' &&
    ingredients.every(
      ingredient =>
        !ingredient.isMain ||
        isSelected(ingredient, AROMATIC_VEGETABLES) ||
        isSelected(ingredient, STARCHES) ||
        isSelected(ingredient, ALL_BREADS),
    )
  );
}
