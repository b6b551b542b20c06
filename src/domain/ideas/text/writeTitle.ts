import { capitalizeText, formatList } from '../../formatText';
import { memoize } from '../../memoize';
import { sumMainGrams } from '../amounts';
import {
  BREAD,
  CHEESES,
  CURED_MEATS,
  EGGS,
  POTATOES,
  PROTEINS,
  PULSES,
  READY_MEALS,
  SALAD,
  STAPLES,
  STARCHES,
  VEGETABLES,
} from '../dishes/foodSets';
import type { Candidate } from '../fitDish';
import type { Ingredient } from '../ingredients';
import { isSideDish } from '../routes';
import {
  combineSelectors,
  filterByState,
  isSelected,
  selectGroups,
  type Selector,
} from '../selectors';
import { fillPattern } from './fillPattern';
import { formatAttributiveName, formatMenuName } from './menuNames';

const MAX_TITLE_LENGTH = 80;
/** Two lines of an idea card. */
const PREFERRED_TITLE_LENGTH = 44;
const MAX_NAMED_FOOD_COUNT = 3;
const MAX_LIST_LENGTH = 2;
/** Matches the two methods of `pan-fried roast chicken`. */
const SECOND_METHOD = /(fried|sautéed|roasted|grilled) roast\b/i;

/** What a diner most wants to know about a dish beyond its name, in that order. */
const EXTRA_PRIORITIES = [
  PROTEINS,
  STAPLES,
  selectGroups('egg', 'bean', 'lentil'),
];

/** With this share of the weight, eggs, onions or potatoes are named before lighter foods. */
const MIN_BULK_SHARE = 0.25;
const BULKY_FILLINGS = combineSelectors(
  VEGETABLES,
  POTATOES,
  PULSES,
  selectGroups('egg'),
);

const NAMEABLE_SAUCES = selectGroups(
  'cooking_sauce',
  'stir_in_sauce',
  'stir_fry_sauce',
);
const UNREMARKABLE_SIDES = selectGroups(
  'salad_leaf',
  'sour_citrus',
  'sliced_bread',
);

const ROLE_FOODS: Record<string, Selector> = {
  protein: PROTEINS,
  rawProtein: filterByState(PROTEINS, 'raw'),
  vegetable: combineSelectors(VEGETABLES, POTATOES),
  starch: STARCHES,
  cheese: CHEESES,
  egg: EGGS,
  bread: BREAD,
};

function getExtraRank(ingredient: Ingredient): number {
  const index = EXTRA_PRIORITIES.findIndex(foods =>
    isSelected(ingredient, foods),
  );
  return index === -1 ? EXTRA_PRIORITIES.length : index;
}

/** Returns the ingredients that can fill `role`, best first. */
function listRoleIngredients(
  role: string,
  { dish, ingredients, routes }: Candidate,
): Ingredient[] {
  if (role === 'base') {
    return ingredients.filter(ingredient =>
      isSelected(ingredient, dish.requires[0].foods),
    );
  }
  if (role === 'sauce') {
    return ingredients.filter(ingredient =>
      isSelected(ingredient, NAMEABLE_SAUCES),
    );
  }
  const nameable = ingredients.filter(
    ingredient =>
      ingredient.isMain &&
      !dish.requires.some(
        ({ foods, isImplied }) => isImplied && isSelected(ingredient, foods),
      ),
  );
  const isSide = (ingredient: Ingredient): boolean =>
    isSideDish(ingredient, routes);
  // Bacon beside another meat is a seasoning and salad in a hot dish a garnish, so both are named last.
  const isSecondary = (ingredient: Ingredient): boolean =>
    (ingredient !== ingredients[0] && isSelected(ingredient, CURED_MEATS)) ||
    (dish.method !== 'assemble' &&
      dish.presentation !== 'plate' &&
      isSelected(ingredient, SALAD));
  const mainGrams = sumMainGrams(ingredients);
  const isPrimary = (ingredient: Ingredient): boolean =>
    isSelected(ingredient, PROTEINS) ||
    isSelected(ingredient, READY_MEALS) ||
    (isSelected(ingredient, BULKY_FILLINGS) &&
      ingredient.grams > MIN_BULK_SHARE * mainGrams);
  const inDish = nameable
    .filter(ingredient => !isSide(ingredient))
    .sort(
      (a, b) =>
        Number(isSecondary(a)) - Number(isSecondary(b)) ||
        Number(isPrimary(b)) - Number(isPrimary(a)),
    );
  if (role === 'extra') {
    const sides = nameable.filter(
      ingredient =>
        isSide(ingredient) && !isSelected(ingredient, UNREMARKABLE_SIDES),
    );
    return [...inDish, ...sides].sort(
      (a, b) => getExtraRank(a) - getExtraRank(b),
    );
  }
  if (role === 'hotFood') {
    return inDish.filter(ingredient =>
      routes.get(ingredient)?.some(action => action.heat),
    );
  }
  return role === 'food'
    ? inDish
    : inDish.filter(ingredient => isSelected(ingredient, ROLE_FOODS[role]));
}

/** `Chicken` already covers `roast chicken`, and `red onion` covers `onion`. */
function isAlreadyNamed(name: string, usedNames: string[]): boolean {
  return usedNames.some(
    usedName =>
      ` ${usedName}`.endsWith(` ${name}`) || name.endsWith(` ${usedName}`),
  );
}

/** Titles that differ only in word order name the same dish. */
function sortWords(title: string): string {
  return title.toLowerCase().split(' ').sort().join(' ');
}

function fillTitle(
  pattern: string,
  candidate: Candidate,
  styleAdjective: string,
  maxFoodCount: number,
  getRoleIngredients: (role: string) => Ingredient[],
): string | undefined {
  const impliedCount = candidate.dish.requires.filter(
    ({ isImplied }, index) =>
      isImplied && !(index === 0 && pattern.includes('base')),
  ).length;
  const usedNames: string[] = [];

  return fillPattern(pattern, placeholder => {
    if (placeholder === '{style}') {
      return styleAdjective;
    }
    const isList = placeholder[placeholder.length - 2] === 's';
    const role = placeholder.slice(1, isList ? -2 : -1);
    const names: string[] = [];
    for (const ingredient of getRoleIngredients(role)) {
      const isBelowNameLimit =
        names.length < (isList ? MAX_LIST_LENGTH : 1) &&
        usedNames.length + impliedCount < maxFoodCount;
      if (!isBelowNameLimit) {
        break;
      }
      const attributiveName = formatAttributiveName(ingredient);
      if (!isAlreadyNamed(attributiveName, usedNames)) {
        usedNames.push(attributiveName);
        names.push(
          placeholder.startsWith('<')
            ? attributiveName
            : formatMenuName(ingredient),
        );
      }
    }
    return formatList(names);
  });
}

/**
 * Returns the first of the dish's title patterns that its ingredients can fill. A long title loses
 * its adjective and then its third food. Only one title of a list has the adjective.
 *
 * `{role}` gives a noun (`peas`) and `<role>` its attributive form (`pea soup`). A role ending in
 * `s` takes up to two foods. The roles are `base` (the first requirement), `food` (anything in the
 * dish), `hotFood` (anything heated in it), `extra` (anything, including sides), `sauce` and the
 * keys of ROLE_FOODS. No food is named twice. `{style}` gives `styleAdjective`.
 */
export function writeTitle(
  candidate: Candidate,
  styleAdjective: string,
  earlierTitles: string[],
): string | undefined {
  const getRoleIngredients = memoize((role: string) =>
    listRoleIngredients(role, candidate),
  );
  const isAdjectiveUsed = earlierTitles.some(title =>
    title.toLowerCase().includes(styleAdjective),
  );
  const leadName = formatAttributiveName(candidate.ingredients[0]);

  for (const pattern of candidate.dish.titles) {
    let title = fillTitle(
      pattern,
      candidate,
      isAdjectiveUsed ? '' : styleAdjective,
      MAX_NAMED_FOOD_COUNT,
      getRoleIngredients,
    );
    if (!title) {
      continue;
    }
    for (const foodCount of [MAX_NAMED_FOOD_COUNT, MAX_NAMED_FOOD_COUNT - 1]) {
      const shorterTitle: string | false | undefined =
        title.length > PREFERRED_TITLE_LENGTH &&
        fillTitle(pattern, candidate, '', foodCount, getRoleIngredients);
      if (
        shorterTitle &&
        shorterTitle.includes(leadName) === title.includes(leadName)
      ) {
        title = shorterTitle;
      }
    }
    title = capitalizeText(title.replace(SECOND_METHOD, '$1'));
    if (
      title.length <= MAX_TITLE_LENGTH &&
      !earlierTitles.map(sortWords).includes(sortWords(title))
    ) {
      return title;
    }
  }
  return undefined;
}
