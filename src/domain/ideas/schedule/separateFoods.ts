import { SEARABLE_FOODS, WARM_SEAFOOD } from '../dishes/actions/separately';
import { RAW_FISH, SEAFOOD, TOMATOES } from '../dishes/foodSets';
import type { Action } from '../dishes/types';
import type { Candidate } from '../fitDish';
import type { Ingredient } from '../ingredients';
import {
  combineSelectors,
  includesFood,
  isSelected,
  selectRaw,
} from '../selectors';
import { createTasks, sumMinutes, type Task } from './createTasks';
import { moveToOwnActions } from './moveToOwnActions';

/** Foods that break up or cannot brown when they are stirred with others. */
const UNMIXABLE_FOODS = combineSelectors(
  RAW_FISH,
  selectRaw('tofu', 'frying_cheese'),
);
const SEPARABLE_FOODS = combineSelectors(SEARABLE_FOODS, SEAFOOD, TOMATOES);
const QUICK_PROTEINS = selectRaw('shellfish', 'red_meat');

const MAX_EXCESS_MINUTES = 2;
const MAX_EXCESS_POULTRY_MINUTES = 7;

export interface Techniques {
  /** Variants that overcook nothing, best first. */
  preferred: Candidate[];
  /** Variants with fewer steps and minutes, best first. */
  shortcuts: Candidate[];
}

function isOnMainPan({ heat }: Action): boolean {
  return (
    heat !== undefined &&
    !heat.isSeparate &&
    heat.method !== 'bake' &&
    heat.method !== 'reheat'
  );
}

function isStirredOnMainPan(action: Action): boolean {
  return action.isStirred === true && isOnMainPan(action);
}

/** Returns the consecutive tasks from `stirredAction` on, during which the pan can take or give up a food. */
function listPanTasks(candidate: Candidate, stirredAction: Action): Task[] {
  const { actions } = candidate.dish;
  const tasks = createTasks(candidate, false).filter(
    ({ action }) => actions.indexOf(action) >= actions.indexOf(stirredAction),
  );
  const endIndex = tasks.findIndex(
    ({ action }) =>
      !(isOnMainPan(action) || action.isStirred) || action.endsStirring,
  );
  return endIndex === -1 ? tasks : tasks.slice(0, endIndex);
}

function needsSearing(ingredient: Ingredient, panTasks: Task[]): boolean {
  const entryIndex = panTasks.findIndex(({ ingredients }) =>
    ingredients.includes(ingredient),
  );
  const excessMinutes =
    sumMinutes(panTasks.slice(entryIndex)) - ingredient.food.cookMinutesRaw;
  const sharesPan = panTasks.some(({ ingredients }) =>
    ingredients.some(other => other.isMain && other !== ingredient),
  );
  const isOvercooked =
    excessMinutes >
    (ingredient.food.group === 'poultry'
      ? MAX_EXCESS_POULTRY_MINUTES
      : MAX_EXCESS_MINUTES);
  return sharesPan && (isOvercooked || isSelected(ingredient, UNMIXABLE_FOODS));
}

export function hasSeparableFoods({ dish, ingredients }: Candidate): boolean {
  return (
    includesFood(ingredients, SEPARABLE_FOODS) &&
    dish.actions.some(isStirredOnMainPan)
  );
}

/**
 * Returns the ways to cook `candidate`. Where its dish stirs everything in one pan, the preferred
 * ones sear fish, tofu and quick meat first and return them last, add tomatoes after the other foods
 * have browned, and warm cooked seafood at the end.
 */
export function separateFoods(candidate: Candidate): Techniques {
  const stirredAction = candidate.dish.actions.find(isStirredOnMainPan);
  if (!stirredAction || !hasSeparableFoods(candidate)) {
    return { preferred: [candidate], shortcuts: [] };
  }
  const panTasks = listPanTasks(candidate, stirredAction);
  const stirredFoods = panTasks.flatMap(({ action, ingredients }) =>
    action === stirredAction ? ingredients : [],
  );
  const seared = stirredFoods.filter(
    ingredient =>
      isSelected(ingredient, SEARABLE_FOODS) &&
      needsSearing(ingredient, panTasks),
  );
  const tomatoes = stirredFoods.filter(ingredient =>
    isSelected(ingredient, TOMATOES),
  );
  // The tomatoes' minutes would overcook a quick food that stays in the pan.
  const remainingFoods = stirredFoods.filter(
    ingredient =>
      !seared.includes(ingredient) && !tomatoes.includes(ingredient),
  );
  const hasFoodToBrown =
    remainingFoods.length > 0 && !includesFood(remainingFoods, QUICK_PROTEINS);
  const warmed = panTasks
    .flatMap(({ ingredients }) => ingredients)
    .filter(ingredient => isSelected(ingredient, WARM_SEAFOOD.foods));

  const createVariant = (...groups: Ingredient[][]): Candidate =>
    moveToOwnActions(candidate, groups.flat(), stirredAction, panTasks);
  return {
    preferred: [
      ...(tomatoes.length > 0 && hasFoodToBrown
        ? [createVariant(seared, warmed, tomatoes)]
        : []),
      createVariant(seared, warmed),
    ],
    shortcuts: [
      ...(seared.length > 0 && warmed.length > 0
        ? [createVariant(warmed)]
        : []),
      ...(seared.length + warmed.length > 0 ? [candidate] : []),
    ],
  };
}
