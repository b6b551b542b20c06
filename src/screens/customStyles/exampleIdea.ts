import { createItems } from '../../domain/foods/items';
import type { CookingMethod } from '../../domain/foods/types';
import { generateIdeas } from '../../domain/ideas/generateIdeas';
import type { CustomStyle, Idea } from '../../domain/ideas/types';

/** Vegetarian foods that suit each cooking method. */
const EXAMPLE_FOOD_KEYS: Record<CookingMethod, string[]> = {
  stir_fry: ['rice', 'bell_pepper', 'carrot', 'spinach'],
  bake: ['potato', 'bell_pepper', 'red_onion'],
  simmer: ['potato', 'leek', 'carrot'],
  pan_fry: ['egg', 'mushroom', 'spinach'],
  assemble: ['tomato', 'cucumber', 'feta'],
};

/** Returns the best idea that a style gives for the example foods with its own method. */
export function generateExampleIdea({
  seasonings,
  method,
}: Pick<CustomStyle, 'seasonings' | 'method'>): Idea | undefined {
  const ideas = generateIdeas(createItems(EXAMPLE_FOOD_KEYS[method]), {
    style: { id: '', name: '', seasonings, method },
    maxMinutes: 60,
    vegetarian: false,
  });
  return ideas.find(idea => idea.method === method);
}
