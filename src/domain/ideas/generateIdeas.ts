import type { ConfirmedItem } from '../foods/types';
import { memoize } from '../memoize';
import { calculateMinutes } from './amounts';
import { composeBestIdeas } from './composeBestIdeas';
import { CLASSIC_DISHES, SHARED_DISHES } from './dishes';
import type { Dish } from './dishes/types';
import { fitDish, type Candidate, type FitOptions } from './fitDish';
import { hasSevereFlaw } from './flaws';
import {
  countMainFoods,
  createIngredients,
  needsSoaking,
  type Ingredient,
} from './ingredients';
import { isDinner } from './isDinner';
import { createPairingTable } from './pairings';
import { SUFFICIENT_IDEA_COUNT } from './rankCandidates';
import { createRouter } from './routes';
import { createSelectorSearch } from './selectors';
import { getStyleProfile, type StyleProfile } from './styles';
import { suitsStyle } from './suitsStyle';
import type { Idea, IdeaFilters, OmissionReason } from './types';
import { writeRecipe } from './writeRecipe';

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

/** Fits each dish to a short list less one main food, which may be what exceeded its shares or minutes. */
function fitWithoutOneFood(
  dishes: Dish[],
  available: Ingredient[],
  options: FitOptions,
): Candidate[] {
  const mains = available.filter(({ isMain }) => isMain);

  return mains.flatMap(omitted => {
    const remaining = available.filter(ingredient => ingredient !== omitted);
    return dishes
      .filter(dish => options.getRoutes(dish).has(omitted))
      .flatMap(dish => fitDish(dish, remaining, options) ?? []);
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

  const findSelected = createSelectorSearch(available);
  const options = {
    maxMinutes,
    pairingTable: createPairingTable(available, findSelected),
    getRoutes: createRouter(findSelected),
  };
  const dishes = [
    ...new Set([...style.dishes, ...CLASSIC_DISHES, ...SHARED_DISHES]),
  ].filter(({ requires }) =>
    requires.every(
      ({ foods, minCount }) => minCount === 0 || findSelected(foods).length > 0,
    ),
  );

  const context = {
    style,
    allIngredients,
    exclusions,
    // A second ranking tries most of the first one's candidates again.
    getRecipe: memoize((candidate: Candidate) =>
      writeRecipe(candidate, style, allIngredients),
    ),
  };

  function composeIdeas(
    candidates: Candidate[],
    allowsFlawedIdeas: boolean,
  ): Idea[] {
    const dinners = candidates.filter(
      candidate =>
        isDinner(candidate.ingredients) &&
        (candidate.mainCount > 1 || !isFiltered) &&
        !hasSevereFlaw(candidate),
    );
    return composeBestIdeas(
      dinners,
      available,
      options,
      context,
      allowsFlawedIdeas,
    ).sort((a, b) => countMainItems(b) - countMainItems(a));
  }

  const candidates = dishes.flatMap(
    dish => fitDish(dish, available, options) ?? [],
  );
  const mainCount = countMainFoods(available);
  if (mainCount > MAX_REDUCIBLE_MAIN_COUNT) {
    return composeIdeas(candidates, true);
  }
  const ideas = composeIdeas(candidates, false);
  return ideas.length < SUFFICIENT_IDEA_COUNT &&
    mainCount >= MIN_REDUCIBLE_MAIN_COUNT
    ? composeIdeas(
        [...candidates, ...fitWithoutOneFood(dishes, available, options)],
        true,
      )
    : ideas;
}
