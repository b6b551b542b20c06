import { calculateShare } from '../amounts';
import { COLD_DISH_MOISTURE } from '../dishes/actions/salad';
import {
  CHEESES,
  FATTY_FOODS,
  ONIONS,
  POTATOES,
  SALAD,
  SALAD_FRUIT,
  STARCHES,
  TOMATOES,
} from '../dishes/foodSets';
import type { Candidate } from '../fitDish';
import type { Ingredient } from '../ingredients';
import { isFilling } from '../isDinner';
import {
  combineSelectors,
  includesFood,
  selectCooked,
  selectFoods,
  selectGroups,
} from '../selectors';

/** Foods that are unappetising cold or boiled in an oil dressing. */
const POOR_SALAD_FOODS = combineSelectors(
  selectGroups('sausage', 'floret', 'noodle'),
  selectFoods('kale'),
  selectCooked('root', 'cabbage', 'pea'),
);
const FATTY_MEATS = combineSelectors(
  selectGroups('sausage', 'bacon'),
  selectFoods('chorizo'),
);
const SALAD_LEAVES = selectGroups('salad_leaf');
const SPRING_ONIONS = selectGroups('spring_onion');
const RAW_SALAD_FOODS = combineSelectors(SALAD, SALAD_FRUIT, TOMATOES);

/** Oil alone dresses only juicy, sharp or creamy foods, leaves with a protein, or potatoes with spring onions. */
function hasDressingPartner(ingredients: Ingredient[]): boolean {
  return (
    includesFood(ingredients, COLD_DISH_MOISTURE.foods) ||
    (includesFood(ingredients, SALAD_LEAVES) && isFilling(ingredients)) ||
    (includesFood(ingredients, POTATOES) &&
      includesFood(ingredients, SPRING_ONIONS))
  );
}

export function isPoorSalad({ dish, ingredients }: Candidate): boolean {
  return (
    dish.actions.some(({ isColdDressing }) => isColdDressing) &&
    (!hasDressingPartner(ingredients) ||
      calculateShare(ingredients, POOR_SALAD_FOODS) > 0.2 ||
      calculateShare(ingredients, ONIONS) > 0.18 ||
      calculateShare(ingredients, SALAD_FRUIT) >
        (includesFood(ingredients, CHEESES) ? 0.5 : 0.35) ||
      calculateShare(ingredients, STARCHES) > 0.65 ||
      calculateShare(ingredients, FATTY_FOODS) > 0.75)
  );
}

/** A panful of fried food that wilts its salad or coats it in fat. */
export function isHeavyWarmSalad({ dish, ingredients }: Candidate): boolean {
  return (
    dish.hasWarmDressing === true &&
    (calculateShare(ingredients, RAW_SALAD_FOODS) < 0.22 ||
      (includesFood(ingredients, FATTY_MEATS) &&
        !includesFood(ingredients, SALAD_LEAVES)))
  );
}
