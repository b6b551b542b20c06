import { formatFoodName } from '../../foods/formatPieces';
import { capitalizeText, formatList } from '../../formatText';
import {
  CHEESES,
  EGGS,
  MASH,
  POTATOES,
  PROTEINS,
  STARCHES,
  VEGETABLES,
} from '../dishes/foodSets';
import type { Candidate } from '../fitDish';
import type { Ingredient } from '../ingredients';
import {
  combineSelectors,
  isSelected,
  selectGroups,
  type Selector,
} from '../selectors';
import { fillPattern } from './fillPattern';

const MAX_TITLE_LENGTH = 80;
const MAX_NAMED_FOOD_COUNT = 3;
const MAX_LIST_LENGTH = 2;

/** What a diner most wants to know about a dish beyond its name, in that order. */
const EXTRA_PRIORITIES = [
  PROTEINS,
  combineSelectors(STARCHES, MASH, POTATOES),
  selectGroups('egg'),
];

const ROLE_FOODS: Record<string, Selector> = {
  protein: PROTEINS,
  rawProtein: new Set([...PROTEINS].filter(tag => tag.startsWith('raw '))),
  vegetable: combineSelectors(VEGETABLES, POTATOES),
  starch: STARCHES,
  cheese: CHEESES,
  egg: EGGS,
};

/** A menu says `beef keema` and `tomato soup`, whatever the packet says. */
const PACKAGING_WORDS = /^(tinned|stir-fry) /;
const FORM_WORDS = /^((?!veggie).+) (mince|piece)$/;

function formatTitleName(
  { food, item }: Ingredient,
  isAttributive: boolean,
): string {
  const name = isAttributive
    ? formatFoodName({ ...food, unit: null }, 1).replace(FORM_WORDS, '$1')
    : formatFoodName(food, item.pieces);
  return name.replace(PACKAGING_WORDS, '');
}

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
  const nameable = ingredients.filter(
    ingredient =>
      ingredient.isMain &&
      !dish.requires.some(
        ({ foods, isImplied }) => isImplied && isSelected(ingredient, foods),
      ),
  );
  if (role === 'extra') {
    return nameable.sort((a, b) => getExtraRank(a) - getExtraRank(b));
  }
  return nameable.filter(
    ingredient =>
      !routes.get(ingredient)?.some(action => action.isSide) &&
      (role === 'food' || isSelected(ingredient, ROLE_FOODS[role])),
  );
}

function fillTitle(pattern: string, candidate: Candidate): string | undefined {
  const impliedCount = candidate.dish.requires.filter(
    ({ isImplied }, index) =>
      isImplied && !(index === 0 && pattern.includes('base')),
  ).length;
  const usedNames = new Set<string>();

  return fillPattern(pattern, placeholder => {
    const isList = placeholder[placeholder.length - 2] === 's';
    const role = placeholder.slice(1, isList ? -2 : -1);
    const names: string[] = [];
    for (const ingredient of listRoleIngredients(role, candidate)) {
      const singularName = formatTitleName(ingredient, true);
      const hasRoom =
        names.length < (isList ? MAX_LIST_LENGTH : 1) &&
        usedNames.size + impliedCount < MAX_NAMED_FOOD_COUNT;
      if (hasRoom && !usedNames.has(singularName)) {
        usedNames.add(singularName);
        names.push(formatTitleName(ingredient, placeholder.startsWith('<')));
      }
    }
    return formatList(names);
  });
}

/**
 * Returns the first of the dish's title patterns that its ingredients can fill.
 *
 * `{role}` gives a noun (`peas`) and `<role>` its attributive form (`pea soup`). A role ending in
 * `s` takes up to two foods. The roles are `base` (the first requirement), `food` (anything in the
 * dish), `extra` (anything, including sides) and the keys of ROLE_FOODS. No food is named twice.
 */
export function writeTitle(candidate: Candidate): string | undefined {
  for (const pattern of candidate.dish.titles) {
    const title = fillTitle(pattern, candidate);
    if (title && title.length <= MAX_TITLE_LENGTH) {
      return capitalizeText(title);
    }
  }
  return undefined;
}
