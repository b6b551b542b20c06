import { z } from 'zod/v3';
import { findFavourite } from './favourites';
import { mealNameSchema } from './nightSchema';
import type { Favourite } from './types';

/** Returns the schema of the form that adds a name to `favourites`. */
export function createFavouriteFormSchema(
  favourites: Favourite[],
): z.ZodType<{ name: string }> {
  return z.object({
    name: mealNameSchema.refine(
      name => findFavourite(favourites, name) === undefined,
      'That’s already one of your favourites.',
    ),
  });
}
