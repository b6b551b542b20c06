import {
  ALL_BREADS,
  EGGS,
  MEAT_ALTERNATIVES,
  SAUCES,
  STARCHES,
} from '../dishes/foodSets';
import type { Candidate } from '../fitDish';
import { isSubstantial } from '../isDinner';
import {
  combineSelectors,
  includesFood,
  isSelected,
  selectFoods,
  selectGroups,
} from '../selectors';

const MIN_VEGETABLE_DISH_KCAL = 100;
const MIN_DINNER_KCAL = 280;
const MIN_VEGETABLE_DINNER_KCAL = 350;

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
  return kcal < MIN_VEGETABLE_DISH_KCAL && !isSubstantial(ingredients);
}

export function isSnack({ ingredients, kcal }: Candidate): boolean {
  return (
    kcal <
      (isSubstantial(ingredients)
        ? MIN_DINNER_KCAL
        : MIN_VEGETABLE_DINNER_KCAL) && !includesFood(ingredients, EGGS)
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
