import { createItems } from '../../domain/foods/items';
import { generateIdeas } from '../../domain/ideas/generateIdeas';
import type { CustomStyle, Idea } from '../../domain/ideas/types';

/** Vegetarian foods that give a dinner with every cooking method. */
const EXAMPLE_ITEMS = createItems(['rice', 'bell_pepper', 'carrot', 'spinach']);

/** Returns the best idea that a style gives for EXAMPLE_ITEMS with its own method. */
export function generateExampleIdea({
  seasonings,
  method,
}: Pick<CustomStyle, 'seasonings' | 'method'>): Idea | undefined {
  const ideas = generateIdeas(EXAMPLE_ITEMS, {
    style: { id: '', name: '', seasonings, method },
    maxMinutes: 60,
    vegetarian: false,
  });
  return ideas.find(idea => idea.method === method);
}
