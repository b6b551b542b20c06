import type { ConfirmedItem } from '../foods/types';
import { calculateMinutes } from './amounts';
import { composeIdea, type IdeaContext } from './composeIdea';
import { CLASSIC_DISHES, SHARED_DISHES } from './dishes';
import { fitDish, type Candidate, type FitOptions } from './fitDish';
import {
  createIngredients,
  needsSoaking,
  type Ingredient,
} from './ingredients';
import { isDinner, isSubstantial } from './isDinner';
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
    isSubstantial(variant.ingredients);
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

  function composeNextIdea(): [Candidate, Idea] | undefined {
    const titles = ideas.map(({ title }) => title);
    const unusedFoods = available.filter(
      ingredient =>
        ingredient.isMain &&
        !chosen.some(({ ingredients }) => ingredients.includes(ingredient)),
    );
    for (const candidate of rankCandidates(
      [...untried],
      chosen,
      unusedFoods,
      context.style,
    )) {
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

/** Adds a rushed copy of each fullest candidate, so that a lack of preheating time never omits a food. */
function addRushedCandidates(candidates: Candidate[]): Candidate[] {
  const maxMainCount = Math.max(
    ...candidates.map(({ mainCount }) => mainCount),
  );
  return candidates.concat(
    candidates
      .filter(
        ({ mainCount, dish }) => mainCount === maxMainCount && dish.preheatText,
      )
      .map(candidate => ({ ...candidate, isRushed: true })),
  );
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
  const candidates = [
    ...new Set([...style.dishes, ...CLASSIC_DISHES, ...SHARED_DISHES]),
  ]
    .flatMap(dish => fitDish(dish, available, options) ?? [])
    .filter(
      ({ ingredients, mainCount }) =>
        isDinner(ingredients) && (mainCount > 1 || !isFiltered),
    );

  return composeBestIdeas(addRushedCandidates(candidates), available, options, {
    style,
    allIngredients,
    exclusions,
  }).sort((a, b) => countMainItems(b) - countMainItems(a));
}
