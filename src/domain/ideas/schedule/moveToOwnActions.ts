import { SEASON, SEASON_RAW_PROTEIN } from '../dishes/actions/hob';
import {
  FLAKE_FILLETS_ON_TOP,
  LAY_FILLETS_ON_TOP,
  PUSH_ASIDE,
  RETURN_PIECES,
  SEAR_FILLETS,
  SEAR_PIECES,
  SEARABLE_FOODS,
  SEASON_LIGHTLY,
  SOFTEN_TOMATOES,
  WARM_SEAFOOD,
} from '../dishes/actions/separately';
import type { Action } from '../dishes/types';
import type { Candidate } from '../fitDish';
import type { Ingredient } from '../ingredients';
import { includesFood, isSelected, selectRaw } from '../selectors';
import type { DishPresentation } from '../types';
import type { Task } from './createTasks';

const SLOW_VEGETABLES = selectRaw('potato', 'squash');
const WHOLE_FILLET_PRESENTATIONS: DishPresentation[] = [
  'plate',
  'frying_pan',
  'stew',
];

/** Returns the dish's actions with those that cook `ingredients` separately. One without foods is skipped later. */
function insertOwnActions(
  { dish }: Candidate,
  ingredients: Ingredient[],
  stirredAction: Action,
  panTasks: Task[],
): Action[] {
  const searingActions = [
    { ...SEAR_PIECES, cuts: stirredAction.cuts },
    SEAR_FILLETS,
  ];
  // Seared food would go cold while raw potatoes fry.
  const searsLast =
    !stirredAction.heat?.phase &&
    includesFood(ingredients, SEARABLE_FOODS) &&
    panTasks.some(
      task =>
        task.action === stirredAction &&
        includesFood(task.ingredients, SLOW_VEGETABLES),
    );

  const { actions } = dish;
  const seasoningIndex = actions.indexOf(SEASON_RAW_PROTEIN) + 1;
  const stirredIndex = actions.indexOf(stirredAction);
  const endIndex = actions.indexOf(panTasks[panTasks.length - 1].action) + 1;
  return [
    ...actions.slice(0, seasoningIndex),
    ...(actions.indexOf(SEASON) > stirredIndex ? [SEASON_LIGHTLY] : []),
    ...actions.slice(seasoningIndex, stirredIndex),
    ...(searsLast
      ? [stirredAction, PUSH_ASIDE, ...searingActions]
      : [...searingActions, stirredAction]),
    SOFTEN_TOMATOES,
    ...actions.slice(stirredIndex + 1, endIndex),
    WARM_SEAFOOD,
    RETURN_PIECES,
    WHOLE_FILLET_PRESENTATIONS.includes(dish.presentation)
      ? LAY_FILLETS_ON_TOP
      : FLAKE_FILLETS_ON_TOP,
    ...actions.slice(endIndex),
  ];
}

/** Moves `ingredients` out of `panTasks` into actions of their own, before and after those tasks. */
export function moveToOwnActions(
  candidate: Candidate,
  ingredients: Ingredient[],
  stirredAction: Action,
  panTasks: Task[],
): Candidate {
  if (ingredients.length === 0) {
    return candidate;
  }
  const { dish } = candidate;
  const actions = insertOwnActions(
    candidate,
    ingredients,
    stirredAction,
    panTasks,
  );
  const routes = new Map(candidate.routes);
  for (const ingredient of ingredients) {
    routes.set(
      ingredient,
      actions.filter(action =>
        dish.actions.includes(action)
          ? candidate.routes.get(ingredient)?.includes(action) &&
            !panTasks.some(task => task.action === action)
          : isSelected(ingredient, action.foods ?? action.mentions),
      ),
    );
  }
  return { ...candidate, dish: { ...dish, actions }, routes };
}
