import {
  combineSelectors,
  selectGroups,
  selectRaw,
  type Selector,
} from '../../selectors';
import { FINE_CUTS, PAN_CUTS, WOK_CUTS } from '../cuts';
import {
  BEANS,
  BOILED_EGGS,
  CHIPS,
  COOKED_FISH,
  COOKING_CREAMS,
  EGGS,
  FATS,
  FLAVOURINGS,
  FRIED_FOODS,
  GREENS,
  MELTING_CHEESES,
  POTATOES,
  RAW_FISH,
  RAW_MEAT,
  SPOONED_FILLINGS,
  TOMATOES,
  WOK_FOODS,
} from '../foodSets';
import type { Action, Requirement } from '../types';
import { TOP_WITH_CHEESE } from './serving';

export const HEAT_PAN: Action = {
  otherFoods: FATS,
  text: 'Heat {oil+foods} in {pan} on medium-high.',
  isRequired: true,
  startsStep: true,
};

export const HEAT_WOK: Action = {
  text: 'Heat {oil} in a wok until shimmering.',
  startsStep: true,
};

/** Replaces both `HEAT_PAN` and `SEASON` where the spices go into the oil first. */
export const TEMPER_SPICES: Action[] = [
  { ...HEAT_PAN, text: 'Warm {oil+foods} in a wide pan on medium.' },
  {
    otherFoods: FLAVOURINGS,
    text: 'Stir {foods+seasoning+salt} into the oil for {minutes}.',
    heat: { method: 'pan_fry' },
    isRequired: true,
  },
];

export const FRY: Action = {
  otherFoods: FRIED_FOODS,
  text: 'Add {foods} and fry for {minutes}[, until {done}].',
  emptyPanText: 'Fry {foods} for {minutes}[, until {done}].',
  laterText: 'Add {foods} and cook for {minutes}[, until {done}].',
  heat: { method: 'pan_fry', appearance: 'browned' },
  isStirred: true,
  cuts: PAN_CUTS,
};

export const FRY_FINELY_CUT: Action = { ...FRY, cuts: FINE_CUTS };

/** Follows an action that has lifted its foods out of the pan. */
export const FRY_IN_SAME_PAN: Action = {
  ...FRY,
  emptyPanText: 'In the same pan, fry {foods} for {minutes}[, until {done}].',
  startsStep: true,
};

export const FRY_WITH_POTATOES: Action = {
  ...FRY,
  otherFoods: combineSelectors(FRIED_FOODS, POTATOES),
};

export const STIR_FRY: Action = {
  otherFoods: WOK_FOODS,
  text: 'Add {foods} and stir-fry for {minutes}[, until {done}].',
  emptyPanText: 'Stir-fry {foods} for {minutes}[, until {done}].',
  laterText: 'Add {foods} and toss for {minutes}[, until {done}].',
  heat: { method: 'stir_fry' },
  isStirred: true,
  cuts: WOK_CUTS,
};

export const SEASON: Action = {
  otherFoods: FLAVOURINGS,
  text: 'Stir in {foods+seasoning+salt} and fry for {minutes}.',
  finalText:
    'Add {foods+seasoning+salt} and toss over the heat for {minutes} more.',
  emptyPanText: 'Stir {foods+seasoning+salt} into the oil for {minutes}.',
  heat: { method: 'pan_fry' },
  isRequired: true,
  startsStep: true,
};

export const FOLD_IN_DELICATES: Action = {
  otherFoods: combineSelectors(GREENS, COOKED_FISH, BOILED_EGGS),
  cuts: [[BOILED_EGGS, { verb: 'halve' }]],
  text: 'Fold in {foods} and cook for {minutes}, until {done}.',
  emptyPanText: 'Add {foods} and turn in the oil for {minutes}, until {done}.',
  heat: { method: 'pan_fry' },
};

export const HEAT_SPOONED_FILLINGS: Action = {
  ...FOLD_IN_DELICATES,
  foods: SPOONED_FILLINGS,
  emptyPanText: 'Add {foods} and stir for {minutes}, until {done}.',
};

export const GLAZE: Action = {
  otherFoods: selectGroups('stir_fry_sauce', 'sweetener', 'vinegar'),
  text: 'Add {foods}, to taste.',
};

export const ENRICH: Action = {
  otherFoods: combineSelectors(
    selectGroups('stir_in_sauce', 'soft_cheese'),
    COOKING_CREAMS,
  ),
  text: 'Lower the heat and stir in {foods}.',
};

export const SCRAMBLE_ASIDE: Action = {
  otherFoods: EGGS,
  text: 'Push everything aside, crack in {foods} and scramble for {minutes}, until set.',
  emptyPanText: 'Crack in {foods} and scramble for {minutes}, until set.',
  heat: { method: 'pan_fry' },
  cuts: [[EGGS, null]],
};

export const COOK_EGGS_IN_HOLLOWS: Action = {
  otherFoods: EGGS,
  text: 'Make room for {foods}, crack {it} in and cover for {minutes}, until set.',
  emptyPanText: 'Crack in {foods}, cover and fry for {minutes}, until set.',
  heat: { method: 'pan_fry', minMinutes: 4 },
  cuts: [[EGGS, null]],
  endsStirring: true,
  startsStep: true,
};

export function tossThrough(foods: Selector): Action {
  return {
    foods,
    text: 'Add {foods} and toss for {minutes}, until piping hot.',
    heat: { method: 'pan_fry', minMinutes: 2 },
  };
}

/** Coats `foods` in the seasoning and salt, in place of `SEASON`. */
export function rubWithSeasoning(foods: Selector): Action {
  return { mentions: foods, text: 'Rub {foods} with {seasoning+salt}.' };
}

/** Gives the seasoning to raw meat, fish or tofu if there is enough to carry it. `SEASON` covers the other case. */
export const SEASON_RAW_PROTEIN: Action = {
  mentions: combineSelectors(
    RAW_MEAT,
    RAW_FISH,
    selectRaw('shellfish', 'tofu'),
  ),
  minShare: 0.45,
  text: 'Toss {foods} with {seasoning+salt}.',
};

export const ADD_FLAVOURINGS: Action = {
  otherFoods: FLAVOURINGS,
  text: 'Stir in {foods} for {minutes}.',
  emptyPanText: 'Sizzle {foods} in the same pan for {minutes}.',
  heat: { method: 'pan_fry' },
};

/** Returns `SEASON` with `text` in place of all of its wordings. */
export function rewordSeasoning(text: string): Action {
  return {
    ...SEASON,
    text,
    emptyPanText: text,
    finalText: text,
    startsStep: false,
  };
}

export const SEASON_WITH_HALF_SALT = rewordSeasoning(
  'Stir in {foods+seasoning} with half of the {salt} and fry for {minutes}.',
);

export const CRUSH_BEANS: Action = {
  mentions: BEANS,
  text: 'Roughly crush {foods} with a fork.',
};

/** More tomatoes would release too much juice for the other foods to brown. */
export const TOMATO_LIMIT: Requirement = {
  foods: TOMATOES,
  minCount: 0,
  maxShare: 0.25,
};

export const STIR_IN_CHEESE: Action[] = [
  { otherFoods: MELTING_CHEESES, text: 'Stir in {foods} until melted.' },
  TOP_WITH_CHEESE,
];

export const CRISP_CHIPS: Action = {
  foods: CHIPS,
  text: 'Fry {foods} for {minutes}, until crisp and piping hot. Keep warm, to serve alongside.',
  heat: { method: 'reheat', minMinutes: 4, isSeparate: true },
  isSide: true,
};

export const HEAT_HALF_OF_OIL: Action = {
  text: 'Heat half of the {oil} in {pan} on medium-high.',
  startsStep: true,
};
