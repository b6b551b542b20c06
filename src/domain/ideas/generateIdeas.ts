import type { ConfirmedItem } from '../foods/types';
import { calculateMinutes } from './amounts';
import { composeIdea, type IdeaContext } from './composeIdea';
import { SHARED_DISHES } from './dishes';
import { fitDish, type Candidate, type FitOptions } from './fitDish';
import {
  createIngredients,
  needsSoaking,
  type Ingredient,
} from './ingredients';
import { isDinner } from './isDinner';
import { createPairingTable } from './pairings';
import { rankCandidates } from './rankCandidates';
import { createRouter } from './routes';
import { getStyleProfile, type StyleProfile } from './styles';
import { suitsStyle } from './suitsStyle';
import type { Idea, IdeaFilters, OmissionReason } from './types';

const MAX_IDEA_COUNT = 5;

function findExclusions(
  ingredients: Ingredient[],
  isVegetarian: boolean,
  { builtInStyle }: StyleProfile,
): Map<Ingredient, OmissionReason> {
  const exclusions = new Map<Ingredient, OmissionReason>();
  for (const ingredient of ingredients) {
    if (isVegetarian && !ingredient.food.vegetarian) {
      exclusions.set(ingredient, 'not_vegetarian');
    } else if (needsSoaking(ingredient)) {
      exclusions.set(ingredient, 'needs_soaking');
    } else if (builtInStyle && !suitsStyle(ingredient, builtInStyle)) {
      exclusions.set(ingredient, 'incompatible');
    }
  }
  return exclusions;
}

/** Refits `candidate` so that, where it must omit foods, it keeps those that `chosen` do not use. */
function preferUnusedFoods(
  candidate: Candidate,
  chosen: Candidate[],
  available: Ingredient[],
  options: FitOptions,
): Candidate | undefined {
  const unused = available.filter(
    ingredient =>
      ingredient.isMain &&
      !chosen.some(({ ingredients }) => ingredients.includes(ingredient)),
  );
  if (
    chosen.length === 0 ||
    unused.every(ingredient => candidate.ingredients.includes(ingredient))
  ) {
    return undefined;
  }
  const variant = fitDish(
    candidate.dish,
    [...new Set([...unused, ...available])],
    options,
  );
  const isEquivalent =
    variant?.mainCount === candidate.mainCount &&
    variant.hasUnusualPair === candidate.hasUnusualPair &&
    isDinner(variant.ingredients);
  return isEquivalent ? variant : undefined;
}

/** Composes the best candidates. Text is written only for these, which keeps generation fast. */
function composeBestIdeas(
  candidates: Candidate[],
  available: Ingredient[],
  options: FitOptions,
  context: IdeaContext,
): Idea[] {
  const untried = new Set(candidates);
  const chosen: Candidate[] = [];
  const ideas: Idea[] = [];
  let queue = rankCandidates(candidates, chosen, context.style);
  while (queue.length > 0 && ideas.length < MAX_IDEA_COUNT) {
    const [candidate, ...runnersUp] = queue;
    untried.delete(candidate);
    queue = runnersUp;
    for (const variant of [
      preferUnusedFoods(candidate, chosen, available, options),
      candidate,
    ]) {
      const idea = variant && composeIdea(variant, context);
      if (idea && !ideas.some(({ title }) => title === idea.title)) {
        chosen.push(variant);
        ideas.push(idea);
        queue = rankCandidates([...untried], chosen, context.style);
        break;
      }
    }
  }
  return ideas;
}

function countMainItems({ items }: Idea): number {
  return items.filter(({ isMain }) => isMain).length;
}

/**
 * Returns up to five dinners made only from `items` and the four basics, best first.
 * Throws a RangeError if `items` is too long or an item's `pieces` is out of range.
 */
export function generateIdeas(
  items: ConfirmedItem[],
  { style: filterStyle, maxMinutes, vegetarian }: IdeaFilters,
): Idea[] {
  const allIngredients = createIngredients(items);
  const style = getStyleProfile(filterStyle);
  if (vegetarian && !style.isVegetarian) {
    return [];
  }

  const exclusions = findExclusions(allIngredients, vegetarian, style);
  const available = allIngredients.filter(
    ingredient => !exclusions.has(ingredient),
  );
  const isFiltered =
    calculateMinutes(available) > maxMinutes ||
    allIngredients.some(
      ingredient =>
        ingredient.isMain && exclusions.get(ingredient) === 'not_vegetarian',
    );

  const options = {
    maxMinutes,
    pairingTable: createPairingTable(available),
    getRoutes: createRouter(available),
  };
  const candidates = [...style.dishes, ...SHARED_DISHES]
    .flatMap(dish => fitDish(dish, available, options) ?? [])
    .filter(
      ({ ingredients, mainCount }) =>
        isDinner(ingredients) && (mainCount > 1 || !isFiltered),
    );

  return composeBestIdeas(candidates, available, options, {
    style,
    allIngredients,
    exclusions,
  }).sort((a, b) => countMainItems(b) - countMainItems(a));
}
