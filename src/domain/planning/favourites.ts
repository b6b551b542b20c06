import { normalizeText } from '../normalizeText';
import type { Favourite } from './types';

/** Returns the favourite named `name`, ignoring case, accents and spacing. Names are unique in that form. */
export function findFavourite(
  favourites: Favourite[],
  name: string,
): Favourite | undefined {
  const normalizedName = normalizeText(name);
  return favourites.find(
    favourite => normalizeText(favourite.name) === normalizedName,
  );
}
