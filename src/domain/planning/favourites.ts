import pluralize from 'pluralize';
import { normalizeText } from '../normalizeText';
import type { Favourite } from './types';

/** Names are compared on every keystroke, so each is normalized once. */
const normalizedNameCache = new WeakMap<Favourite, string>();

function getNormalizedName(favourite: Favourite): string {
  let normalizedName = normalizedNameCache.get(favourite);
  if (normalizedName === undefined) {
    normalizedName = normalizeText(favourite.name);
    normalizedNameCache.set(favourite, normalizedName);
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

/** Returns the favourites whose name contains every word of `query` or its singular, ignoring case and accents. */
export function searchFavourites<Item extends Favourite>(
  favourites: Item[],
  query: string,
): Item[] {
  const searchTerms = normalizeText(query)
    .split(/[ ,]+/)
    .map(word => ({ word, singular: pluralize.singular(word) || word }));
  return favourites.filter(favourite => {
    const name = getNormalizedName(favourite);
    return searchTerms.every(
      ({ word, singular }) => name.includes(word) || name.includes(singular),
    );
  });
}
