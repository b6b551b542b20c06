import { memoize } from '../memoize';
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

/** Returns a function that routes `ingredients` through a dish. Dishes share most actions, so matches are memoized. */
export function createRouter(
  ingredients: Ingredient[],
): (dish: Dish) => Routes {
  const findMatches = memoize(({ foods, otherFoods, mentions }: Action) =>
    ingredients.filter(
      ingredient =>
        (foods && isSelected(ingredient, foods)) ||
        (otherFoods && isSelected(ingredient, otherFoods)) ||
        (mentions && isSelected(ingredient, mentions)),
    ),
  );

  return memoize(dish => {
    const matchingActions: Routes = new Map();
    for (const action of dish.actions) {
      findMatches(action).forEach(ingredient =>
        matchingActions.set(
          ingredient,
          matchingActions.get(ingredient)?.concat(action) ?? [action],
        ),
      );
    }
    const routes: Routes = new Map();
    matchingActions.forEach((actions, ingredient) => {
      const route = chooseRoute(ingredient, actions);
      if (route && !(dish.excludes && isSelected(ingredient, dish.excludes))) {
        routes.set(ingredient, route);
      }
    });
    return routes;
  });
}

export function isSideDish(ingredient: Ingredient, routes: Routes): boolean {
  return routes.get(ingredient)?.some(action => action.isSide) ?? false;
}
