import type { Action, Dish, Heat } from './dishes/types';
import type { Ingredient } from './ingredients';
import { isSelected } from './selectors';

/** For each ingredient, the actions of one dish that handle it, in order. */
export type Routes = Map<Ingredient, Action[]>;

function isHeatSuitable(ingredient: Ingredient, heat?: Heat): boolean {
  const { food, isRaw, mustCook } = ingredient;
  if (!heat) {
    return !mustCook;
  }
  if (food.heat === 'never') {
    return false;
  }
  if (heat.method === 'reheat') {
    return !mustCook;
  }
  if (isRaw && food.needsWater) {
    return heat.method === 'simmer';
  }
  return !mustCook || food.methods.includes(heat.method);
}

/** Returns the actions of `dish` that handle `ingredient`, or undefined if it does not belong. */
export function routeIngredient(
  dish: Dish,
  ingredient: Ingredient,
): Action[] | undefined {
  const ownActions: Action[] = [];
  const fallbackRoutes: Action[][] = [];
  const mentioningActions: Action[] = [];
  for (const action of dish.actions) {
    if (isSelected(ingredient, action.foods)) {
      ownActions.push(action);
    } else if (isSelected(ingredient, action.otherFoods)) {
      fallbackRoutes.push([action]);
    } else if (isSelected(ingredient, action.mentions)) {
      mentioningActions.push(action);
    }
  }

  return (ownActions.length > 0 ? [ownActions] : fallbackRoutes)
    .map(route =>
      route
        .concat(mentioningActions)
        .sort((a, b) => dish.actions.indexOf(a) - dish.actions.indexOf(b)),
    )
    .find(route =>
      isHeatSuitable(ingredient, route.find(action => action.heat)?.heat),
    );
}
