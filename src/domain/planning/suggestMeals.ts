import { collapseWhitespace } from '../normalizeText';
import { getNormalizedName, searchMeals } from './favourites';
import type { Meal } from './types';

const MAX_SUGGESTION_COUNT = 3;

/** Returns the first `meals` that match `query`, one for each name, except any that would add nothing to `query`. */
export function suggestMeals(meals: Meal[], query: string): Meal[] {
  const mealsByName = new Map<string, Meal>();
  for (const meal of searchMeals(meals, query)) {
    const normalizedName = getNormalizedName(meal);
    if (!mealsByName.has(normalizedName)) {
      mealsByName.set(normalizedName, meal);
    }
    if (mealsByName.size === MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return [...mealsByName.values()].filter(
    ({ name, idea }) => idea !== null || name !== collapseWhitespace(query),
  );
}
