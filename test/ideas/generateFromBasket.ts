import { generateIdeas } from '../../src/domain/ideas/generateIdeas';
import type { Idea, IdeaFilters } from '../../src/domain/ideas/types';
import { parseBasket } from './parseBasket';

type Style = IdeaFilters['style'];

export function generateFromBasket(
  basket: string,
  style: Style = 'british',
): Idea[] {
  return generateIdeas(parseBasket(basket), {
    style,
    maxMinutes: 60,
    vegetarian: false,
  });
}

export function listDishKeys(basket: string, style?: Style): string[] {
  return generateFromBasket(basket, style).map(({ dishKey }) => dishKey);
}

/** Returns the joined steps of `dishKey`, or undefined if the basket does not offer it. */
export function getDishSteps(
  basket: string,
  dishKey: string,
  style?: Style,
): string | undefined {
  return generateFromBasket(basket, style)
    .find(idea => idea.dishKey === dishKey)
    ?.steps.join(' ');
}
