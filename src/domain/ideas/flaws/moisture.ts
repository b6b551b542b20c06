import { calculateShare } from '../amounts';
import { FINISH_IN_OVEN } from '../dishes/actions/oven';
import {
  ALL_BREADS,
  BEANS,
  DRY_LENTILS,
  EGGS,
  GRAINS,
  GREENS,
  MELTING_CHEESES,
  NOODLES,
  PASTA,
  PULSES,
  RAW_FISH,
  SALAD_FRUIT,
  SAUCES,
  STAPLES,
  TINNED_FISH,
  TOMATOES,
} from '../dishes/foodSets';
import type { Candidate } from '../fitDish';
import type { Ingredient } from '../ingredients';
import { isSideDish } from '../routes';
import {
  combineSelectors,
  includesFood,
  selectCooked,
  selectFoods,
  selectGroups,
} from '../selectors';
import type { DishPresentation } from '../types';

const JUICY_FOODS = combineSelectors(
  EGGS,
  GREENS,
  MELTING_CHEESES,
  SALAD_FRUIT,
  selectGroups(
    'tomato',
    'onion',
    'pepper',
    'soft_vegetable',
    'mushroom',
    'cabbage',
    'squash',
    'avocado',
    'salad_vegetable',
  ),
);
const DRY_FOODS = combineSelectors(
  PULSES,
  DRY_LENTILS,
  TINNED_FISH,
  selectFoods('paneer'),
  selectGroups('tofu', 'mince', 'red_meat'),
  selectCooked('poultry', 'bone_in_meat'),
);
const HANDHELD_PRESENTATIONS: DishPresentation[] = ['toast', 'flatbread'];

function listSides({ ingredients, routes }: Candidate): Ingredient[] {
  return ingredients.filter(ingredient => isSideDish(ingredient, routes));
}

function hasSauce({ dish, ingredients }: Candidate): boolean {
  return (
    ['soup', 'stew', 'eggs_in_sauce'].includes(dish.presentation) ||
    includesFood(ingredients, SAUCES) ||
    calculateShare(ingredients, TOMATOES) > 0.2
  );
}

/** Bread beside a dish needs a sauce to take up, and no other starch. */
export function hasSuperfluousBread(candidate: Candidate): boolean {
  return (
    includesFood(listSides(candidate), ALL_BREADS) &&
    calculateShare(candidate.ingredients, STAPLES) > 0.25 &&
    !hasSauce(candidate)
  );
}

/** Plain rice or mash beside fried pieces, other than a stir-fry. */
export function hasDrySide(candidate: Candidate): boolean {
  return (
    candidate.dish.isPlain === true &&
    candidate.dish.method !== 'stir_fry' &&
    includesFood(listSides(candidate), STAPLES) &&
    !hasSauce(candidate)
  );
}

export function isDry(candidate: Candidate): boolean {
  const { dish, ingredients } = candidate;
  const needsMoisture =
    (HANDHELD_PRESENTATIONS.includes(dish.presentation) &&
      !includesFood(ingredients, BEANS)) ||
    (dish.presentation === 'traybake' && includesFood(ingredients, PULSES)) ||
    ((dish.isPlain ||
      includesFood(ingredients, PASTA) ||
      includesFood(ingredients, NOODLES)) &&
      includesFood(ingredients, DRY_FOODS));
  return (
    needsMoisture &&
    calculateShare(ingredients, JUICY_FOODS) < 0.15 &&
    !hasSauce(candidate)
  );
}

/** More tomatoes than grain turn a fried grain to mush. */
export function hasSoggyGrains({ dish, ingredients }: Candidate): boolean {
  return (
    dish.method === 'stir_fry' &&
    dish.family !== 'scramble' &&
    includesFood(ingredients, GRAINS) &&
    calculateShare(ingredients, TOMATOES) > calculateShare(ingredients, GRAINS)
  );
}

export function hasOverbakedFish({ ingredients, routes }: Candidate): boolean {
  return (
    includesFood(ingredients, RAW_FISH) &&
    ingredients.some(ingredient =>
      routes
        .get(ingredient)
        ?.some(action => action.heat && FINISH_IN_OVEN.includes(action)),
    )
  );
}
