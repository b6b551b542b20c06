import { calculateBasics, calculateMinutes, sumMainGrams } from './amounts';
import type { Candidate } from './fitDish';
import type { Ingredient } from './ingredients';
import { formatBasicAmount } from './labels';
import { scheduleTasks } from './schedule/scheduleTasks';
import { separateFoods } from './schedule/separateFoods';
import type { Seasoning } from './seasonings';
import type { StyleProfile } from './styles';
import { writeSteps } from './text/writeSteps';
import type { Basic, Idea } from './types';

/** The part of an idea that does not depend on the other ideas. */
export interface Recipe {
  variant: Candidate;
  minutes: number;
  seasoning: Seasoning;
  basics: Basic[];
  text: Pick<Idea, 'steps' | 'emphasizedPhrases'>;
}

/** Returns false if no technique fits the idea's minutes with a text that fits its steps. */
export function writeRecipe(
  candidate: Candidate,
  style: StyleProfile,
  allIngredients: Ingredient[],
): Recipe | false {
  const { ingredients, method, allowsShortcuts } = candidate;
  const minutes = calculateMinutes(ingredients);
  const { preferred, shortcuts } = separateFoods(candidate);
  // `allowsShortcuts` also relaxes the schedule, so a preferred variant that failed without it may now fit.
  const variants = allowsShortcuts ? [...preferred, ...shortcuts] : preferred;

  for (const variant of variants) {
    const tasks = scheduleTasks(variant, minutes);
    if (!tasks) {
      continue;
    }
    const seasoning = style.getSeasoning(variant);
    const basics = calculateBasics(
      sumMainGrams(ingredients),
      method === 'simmer',
    );
    const basicPhrases = Object.fromEntries(
      basics.map(basic => [
        basic.name,
        `${formatBasicAmount(basic)} ${basic.name === 'seasoning' ? seasoning.phrase : basic.name}`,
      ]),
    );
    const text = writeSteps({
      candidate: variant,
      tasks,
      basicPhrases,
      allIngredients,
      isGroundSpice: seasoning.isGroundSpice,
    });
    if (text) {
      return { variant, minutes, seasoning, basics, text };
    }
  }
  return false;
}
