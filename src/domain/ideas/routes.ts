import { memoize } from '../memoize';
import { appendToGroup } from './appendToGroup';
import { HOT_SIDES } from './dishes/foodSets';
import type { Action, Dish, Heat } from './dishes/types';
import type { Ingredient } from './ingredients';
import { combineSelectors, isSelected, type SelectorSearch } from './selectors';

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

/** Chooses among the actions whose selectors match `ingredient`. Undefined means it does not belong. */
function chooseRoute(
  ingredient: Ingredient,
  matchingActions: Action[],
): Action[] | undefined {
  if (matchingActions.length === 1) {
    const [{ mentions, heat }] = matchingActions;
    if (!mentions) {
      return isHeatSuitable(ingredient, heat) ? matchingActions : undefined;
    }
  }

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

const combineActionSelectors = memoize(
  ({ foods, otherFoods, mentions }: Action) => {
    const selectors = [foods, otherFoods, mentions].filter(
      selector => selector !== undefined,
    );
    return selectors.length === 1
      ? selectors[0]
      : combineSelectors(...selectors);
  },
);

/** Returns the actions of a dish that accept or mention foods. Dishes are constants, so the result is kept. */
const listSelectingActions = memoize(({ actions }: Dish) =>
  actions
    .map(action => ({ action, foods: combineActionSelectors(action) }))
    .filter(({ foods }) => foods.size > 0),
);

/** Returns a function that routes the ingredients of `findSelected` through a dish. */
export function createRouter(
  findSelected: SelectorSearch,
): (dish: Dish) => Routes {
  return memoize(dish => {
    const routes: Routes = new Map();
    listSelectingActions(dish).forEach(({ action, foods }) =>
      findSelected(foods).forEach(ingredient =>
        appendToGroup(routes, ingredient, action),
      ),
    );
    if (dish.excludes) {
      findSelected(dish.excludes).forEach(ingredient =>
        routes.delete(ingredient),
      );
    }
    routes.forEach((matchingActions, ingredient) => {
      const route = chooseRoute(ingredient, matchingActions);
      if (route) {
        routes.set(ingredient, route);
      } else {
        routes.delete(ingredient);
      }
    });
    return routes;
  });
}

export function isSideDish(ingredient: Ingredient, routes: Routes): boolean {
  return routes.get(ingredient)?.some(action => action.isSide) ?? false;
}

/** Whether the dish merely puts `ingredient` beside itself, unlike rice or mash, which belongs there. */
export function isIncidentalSide(
  ingredient: Ingredient,
  routes: Routes,
): boolean {
  return isSideDish(ingredient, routes) && !isSelected(ingredient, HOT_SIDES);
}
