import {
  combineSelectors,
  selectFoods,
  selectGroups,
  selectRaw,
  type Selector,
} from '../../selectors';
import { FINE_CUTS, PAN_CUTS, WOK_CUTS } from '../cuts';
import {
  CHEESES,
  COOKING_SAUCES,
  DRY_LENTILS,
  DRY_STARCHES,
  EGGS,
  FATS,
  FLAVOURINGS,
  GREENS,
  PAN_FOODS,
  PAN_FOODS_AND_POTATOES,
  TOMATO_BASES,
  TOMATOES,
} from '../foodSets';
import type { Action } from '../types';

/** Cooks any dry starch or lentils that a later action uses. */
export const BOIL_DRY_FOODS: Action[] = [
  {
    mentions: combineSelectors(DRY_STARCHES, DRY_LENTILS),
    text: 'Boil {foods} in {water} for {minutes}[, until {done}, then drain].',
    laterText:
      'Add {foods} and boil for {minutes}[, until {done}, then drain].',
    parallelText:
      'Put {foods} on to boil in {water} while you cook the rest. Boil until tender, then drain.',
    heat: { method: 'simmer', isSeparate: true },
    startsStep: true,
  },
  {
    mentions: selectRaw('couscous'),
    text: 'Bring {water} to the boil and steep {foods} in it off the heat for {minutes}, until tender. Drain in a fine sieve.',
    heat: { method: 'simmer', isSeparate: true },
    startsStep: true,
  },
];

/** As `BOIL_DRY_FOODS`, for a side that cooks while the dish is in the oven. */
export const BOIL_DRY_SIDE: Action[] = [
  {
    ...BOIL_DRY_FOODS[0],
    text: 'Meanwhile, boil {foods} in {water} for {minutes}[, until {done}, then drain].',
    parallelText:
      'Meanwhile, boil {foods} in {water} until tender, then drain.',
  },
  {
    ...BOIL_DRY_FOODS[1],
    text: 'Meanwhile, boil {water} and steep {foods} in it for {minutes}, until tender. Drain in a fine sieve.',
  },
];

export const HEAT_PAN: Action = {
  otherFoods: FATS,
  text: 'Heat {oil+foods} in a large frying pan on medium-high.',
  isRequired: true,
  startsStep: true,
};

export const HEAT_WOK: Action = {
  text: 'Heat {oil} in a wok on high.',
  startsStep: true,
};

/** Replaces both `HEAT_PAN` and `SEASON` where the spices go into the oil first. */
export const TEMPER_SPICES: Action[] = [
  { ...HEAT_PAN, text: 'Warm {oil+foods} in a wide pan on medium.' },
  {
    otherFoods: FLAVOURINGS,
    text: 'Sizzle {foods+seasoning+salt} for {minutes}.',
    heat: { method: 'pan_fry' },
    isRequired: true,
  },
];

export const FRY: Action = {
  otherFoods: PAN_FOODS,
  text: 'Add {foods} and fry for {minutes}[, until {done}].',
  emptyPanText: 'Fry {foods} for {minutes}[, until {done}].',
  laterText: 'Add {foods} and cook for {minutes}[, until {done}].',
  heat: { method: 'pan_fry' },
  cuts: PAN_CUTS,
};

export const FRY_FINELY_CUT: Action = { ...FRY, cuts: FINE_CUTS };

export const FRY_WITH_POTATOES: Action = {
  ...FRY,
  otherFoods: PAN_FOODS_AND_POTATOES,
};

export const STIR_FRY: Action = {
  otherFoods: PAN_FOODS,
  text: 'Add {foods} and stir-fry for {minutes}[, until {done}].',
  emptyPanText: 'Stir-fry {foods} for {minutes}[, until {done}].',
  laterText: 'Add {foods} and toss for {minutes}[, until {done}].',
  heat: { method: 'stir_fry' },
  cuts: WOK_CUTS,
};

export const SEASON: Action = {
  otherFoods: FLAVOURINGS,
  text: 'Stir in {foods+seasoning+salt} for {minutes}.',
  emptyPanText: 'Sizzle {foods+seasoning+salt} for {minutes}.',
  heat: { method: 'pan_fry' },
  isRequired: true,
  startsStep: true,
};

export const WILT_GREENS: Action = {
  otherFoods: GREENS,
  text: 'Fold in {foods} for {minutes}, until {done}.',
  emptyPanText: 'Add {foods} and turn in the oil for {minutes}, until {done}.',
  heat: { method: 'pan_fry' },
};

export const REDUCE_SAUCE: Action = {
  otherFoods: combineSelectors(COOKING_SAUCES, selectGroups('wine')),
  text: 'Pour in {foods} and let it all bubble for {minutes}, until reduced.',
  heat: { method: 'simmer', minMinutes: 3, optionalMinutes: 3 },
};

export const GLAZE: Action = {
  otherFoods: selectGroups('stir_fry_sauce', 'sweetener', 'vinegar'),
  text: 'Add {foods} and toss to coat.',
};

export const ENRICH: Action = {
  otherFoods: combineSelectors(
    selectGroups('stir_in_sauce', 'soft_cheese'),
    selectFoods('cream', 'single_cream', 'creme_fraiche', 'coconut_cream'),
  ),
  text: 'Off the heat, stir in {foods}.',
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
  startsStep: true,
};

export const MELT_CHEESE: Action = {
  otherFoods: CHEESES,
  text: 'Top with {foods} and leave covered, off the heat, to soften.',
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

export const ADD_FLAVOURINGS: Action = {
  otherFoods: FLAVOURINGS,
  text: 'Stir in {foods} for {minutes}.',
  emptyPanText: 'Sizzle {foods} in the same pan for {minutes}.',
  heat: { method: 'pan_fry' },
};

export const COOK_DOWN_TOMATOES: Action = {
  foods: combineSelectors(TOMATO_BASES, COOKING_SAUCES, selectGroups('wine')),
  text: 'Add {foods} and bubble for {minutes}, crushing with a spoon, until thick and piping hot.',
  heat: { method: 'simmer', minMinutes: 5, optionalMinutes: 4 },
  cuts: [[TOMATOES, { verb: 'chop' }]],
};
