import pluralize from 'pluralize';
import { normalizeText } from '../normalizeText';
import type { Favourite, Meal } from './types';

type NamedMeal = Pick<Meal, 'name'>;

/** Names are compared on every keystroke, so each is normalized once. */
const normalizedNameCache = new WeakMap<NamedMeal, string>();

export function getNormalizedName(meal: NamedMeal): string {
  let normalizedName = normalizedNameCache.get(meal);
  if (normalizedName === undefined) {
    normalizedName = normalizeText(meal.name);
    normalizedNameCache.set(meal, normalizedName);
  }
  return normalizedName;
}

/** Returns the favourite named `name`, ignoring case, accents and spacing. Names are unique in that form. */
export function findFavourite(
  favourites: Favourite[],
  name: string,
): Favourite | undefined {
  const normalizedName = normalizeText(name);
  return favourites.find(
    favourite => getNormalizedName(favourite) === normalizedName,
  );
}

/** Returns the meals whose name contains every word of `query` or its singular, ignoring case and accents. */
export function searchMeals<Item extends NamedMeal>(
  meals: Item[],
  query: string,
): Item[] {
  const searchTerms = normalizeText(query)
    .split(/[ ,]+/)
    .map(word => ({ word, singular: pluralize.singular(word) || word }));
  return meals.filter(meal => {
    const name = getNormalizedName(meal);
    return searchTerms.every(
      ({ word, singular }) => name.includes(word) || name.includes(singular),
    );
  });
}
