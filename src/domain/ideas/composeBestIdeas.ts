import { memoize } from '../memoize';
import { composeIdea, type IdeaContext } from './composeIdea';
import { fitDish, type Candidate, type FitOptions } from './fitDish';
import { hasMinorFlaw, hasSevereFlaw } from './flaws';
import { type Ingredient } from './ingredients';
import { isDinner, isSubstantial } from './isDinner';
import { rankCandidates } from './rankCandidates';
import { hasSeparableFoods } from './schedule/separateFoods';
import type { Idea } from './types';

const MAX_IDEA_COUNT = 5;

/** Copies each candidate that a shortcut could fit into its minutes or steps. */
function addShortcutCandidates(candidates: Candidate[]): Candidate[] {
  return candidates.concat(
    candidates
      .filter(
        candidate =>
          candidate.dish.preheatText ||
          candidate.method === 'simmer' ||
          hasSeparableFoods(candidate),
      )
      .map(candidate => ({ ...candidate, allowsShortcuts: true })),
  );
}

/** Refits `candidate` so that, where it must omit foods, it keeps `unusedFoods`. */
function preferUnusedFoods(
  candidate: Candidate,
  unusedFoods: Ingredient[],
  available: Ingredient[],
  options: FitOptions,
): Candidate | undefined {
  const omitsUsableFood = unusedFoods.some(
    ingredient =>
      options.getRoutes(candidate.dish).has(ingredient) &&
      !candidate.ingredients.includes(ingredient),
  );
  if (!omitsUsableFood) {
    return undefined;
  }
  const variant = fitDish(
    candidate.dish,
    [...new Set([...unusedFoods, ...available])],
    options,
  );
  const isEquivalent =
    variant?.mainCount === candidate.mainCount &&
    !variant.hasUnusualPair &&
    isDinner(variant.ingredients) &&
    isSubstantial(variant.ingredients) &&
    !hasSevereFlaw(variant) &&
    !hasMinorFlaw(variant);
  return isEquivalent ? variant : undefined;
}

/** Composes the best candidates. Text is written only for these, which keeps generation fast. */
export function composeBestIdeas(
  candidates: Candidate[],
  available: Ingredient[],
  options: FitOptions,
  context: IdeaContext,
  allowsFlawedIdeas: boolean,
): Idea[] {
  const untried = new Set(addShortcutCandidates(candidates));
  const memoizedHasMinorFlaw = memoize(hasMinorFlaw);
  const chosen: Candidate[] = [];
  const ideas: Idea[] = [];

  function composeNextIdea(): [Candidate, Idea] | undefined {
    const titles = ideas.map(({ title }) => title);
    const unusedFoods = available.filter(
      ingredient =>
        ingredient.isMain &&
        !chosen.some(({ ingredients }) => ingredients.includes(ingredient)),
    );
    for (const candidate of rankCandidates([...untried], {
      chosen,
      unusedFoods,
      style: context.style,
      hasMinorFlaw: memoizedHasMinorFlaw,
      allowsFlawedIdeas,
    })) {
      untried.delete(candidate);
      const refitted =
        chosen.length > 0 &&
        preferUnusedFoods(candidate, unusedFoods, available, options);
      for (const variant of refitted ? [refitted, candidate] : [candidate]) {
        const idea = composeIdea(variant, context, titles);
        if (
          idea &&
          !ideas.some(({ steps }) => steps.join() === idea.steps.join())
        ) {
          return [variant, idea];
        }
      }
    }
    return undefined;
  }

  while (ideas.length < MAX_IDEA_COUNT) {
    const next = composeNextIdea();
    if (!next) {
      break;
    }
    chosen.push(next[0]);
    ideas.push(next[1]);
  }
  return ideas;
}
