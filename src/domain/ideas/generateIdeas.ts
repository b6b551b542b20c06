import type { ConfirmedItem } from '../foods/types';
import { calculateMinutes } from './amounts';
import { composeIdea, type IdeaContext } from './composeIdea';
import { CLASSIC_DISHES, SHARED_DISHES } from './dishes';
import type { Dish } from './dishes/types';
import { fitDish, type Candidate, type FitOptions } from './fitDish';
import {
  createIngredients,
  needsSoaking,
  type Ingredient,
} from './ingredients';
import { isDinner, isSubstantial } from './isDinner';
import { createPairingTable } from './pairings';
import { rankCandidates, SUFFICIENT_IDEA_COUNT } from './rankCandidates';
import { createRouter } from './routes';
import { getStyleProfile, type StyleProfile } from './styles';
import { suitsStyle } from './suitsStyle';
import type { Idea, IdeaFilters, OmissionReason } from './types';

const MAX_IDEA_COUNT = 5;
const MIN_REDUCIBLE_MAIN_COUNT = 3;
const MAX_REDUCIBLE_MAIN_COUNT = 10;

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

/** Copies each candidate that has the most main foods, so that a lack of preheating time never omits a food. */
function addCandidatesIgnoringPreheatTime(
  candidates: Candidate[],
): Candidate[] {
  const maxMainCount = Math.max(
    ...candidates.map(({ mainCount }) => mainCount),
  );
  return candidates.concat(
    candidates
      .filter(
        ({ mainCount, dish }) => mainCount === maxMainCount && dish.preheatText,
      )
      .map(candidate => ({ ...candidate, ignoresPreheatTime: true })),
  );
}

/** Fits each dish to a short list less one main food, which may be what exceeded its shares or minutes. */
function fitWithoutOneFood(
  dishes: Dish[],
  available: Ingredient[],
  options: FitOptions,
): Candidate[] {
  const mains = available.filter(({ isMain }) => isMain);
  if (
    mains.length < MIN_REDUCIBLE_MAIN_COUNT ||
    mains.length > MAX_REDUCIBLE_MAIN_COUNT
  ) {
    return [];
  }
  return mains.flatMap(omitted => {
    const remaining = available.filter(ingredient => ingredient !== omitted);
    return dishes
      .flatMap(dish => fitDish(dish, remaining, options) ?? [])
      .filter(({ dish }) => options.getRoutes(dish).has(omitted));
  });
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
  const dishes = [
    ...new Set([...style.dishes, ...CLASSIC_DISHES, ...SHARED_DISHES]),
  ];

  function composeIdeas(candidates: Candidate[]): Idea[] {
    const dinners = candidates.filter(
      ({ ingredients, mainCount }) =>
        isDinner(ingredients) && (mainCount > 1 || !isFiltered),
    );
    return composeBestIdeas(
      addCandidatesIgnoringPreheatTime(dinners),
      available,
      options,
      {
        style,
        allIngredients,
        exclusions,
      },
    ).sort((a, b) => countMainItems(b) - countMainItems(a));
  }

  const candidates = dishes.flatMap(
    dish => fitDish(dish, available, options) ?? [],
  );
  const ideas = composeIdeas(candidates);
  const partialCandidates =
    ideas.length < SUFFICIENT_IDEA_COUNT
      ? fitWithoutOneFood(dishes, available, options)
      : [];
  return partialCandidates.length > 0
    ? composeIdeas([...candidates, ...partialCandidates])
    : ideas;
}
