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
  const matchingActions = dish.actions.filter(
    ({ foods, otherFoods, mentions }) =>
      (foods && isSelected(ingredient, foods)) ||
      (otherFoods && isSelected(ingredient, otherFoods)) ||
      (mentions && isSelected(ingredient, mentions)),
  );
  const ownActions = matchingActions.filter(({ foods }) =>
    isSelected(ingredient, foods),
  );
  const acceptingOptions =
    ownActions.length > 0
      ? [ownActions]
      : matchingActions
          .filter(({ otherFoods }) => isSelected(ingredient, otherFoods))
          .map(action => [action]);

  for (const acceptingActions of acceptingOptions) {
    const route = matchingActions.filter(
      action =>
        acceptingActions.includes(action) ||
        isSelected(ingredient, action.mentions),
    );
    if (isHeatSuitable(ingredient, route.find(action => action.heat)?.heat)) {
      return route;
    }
  }
  return undefined;
}

export function isSideDish(ingredient: Ingredient, routes: Routes): boolean {
  return routes.get(ingredient)?.some(action => action.isSide) ?? false;
}
