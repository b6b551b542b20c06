import {
  combineSelectors,
  selectCooked,
  selectGroups,
  selectRaw,
} from '../../selectors';
import { PAN_CUTS } from '../cuts';
import {
  COOKED_FISH,
  COOKED_MEAT,
  COOKED_VEGETABLES,
  COOKING_SAUCES,
  GREENS,
  PULSES,
  RAW_FISH,
  RAW_MEAT,
  RAW_MINCE,
  RAW_PORK_PRODUCTS,
  RAW_POTATOES,
  ROOTS,
  SHELLFISH,
  TOMATO_BASES,
  TOMATOES,
} from '../foodSets';
import type { Action } from '../types';
import { COOK_EGGS_IN_HOLLOWS } from './hob';

const STURDY_FOODS = combineSelectors(
  RAW_MEAT,
  RAW_MINCE,
  RAW_PORK_PRODUCTS,
  RAW_POTATOES,
  ROOTS,
  selectRaw(
    'patty',
    'tofu',
    'meat_substitute',
    'frying_cheese',
    'onion',
    'stalk',
    'floret',
    'cabbage',
    'pod',
    'pepper',
    'soft_vegetable',
    'mushroom',
  ),
);

const LATE_FOODS = combineSelectors(
  COOKED_MEAT,
  COOKED_VEGETABLES,
  COOKED_FISH,
  SHELLFISH,
  PULSES,
  GREENS,
  selectCooked('potato', 'tofu', 'meat_substitute', 'frying_cheese'),
  selectRaw('pea', 'sweetcorn', 'shoot'),
);

export const BROWN_FOR_STEWING: Action = {
  otherFoods: STURDY_FOODS,
  text: 'Brown {foods} for {minutes}.',
  isStirred: true,
  heat: {
    method: 'pan_fry',
    phase: 'start',
    minMinutes: 5,
    maxCarriedMinutes: 5,
  },
  cuts: PAN_CUTS,
};

export const ADD_SAUCE_BASE: Action = {
  foods: combineSelectors(
    TOMATO_BASES,
    COOKING_SAUCES,
    selectGroups('wine', 'stir_fry_sauce'),
  ),
  text: 'Tip in {foods} and bring to a bubble.',
  heat: { method: 'simmer', phase: 'start', minMinutes: 0, optionalMinutes: 5 },
  cuts: [[TOMATOES, { verb: 'chop' }]],
};

export const STEW: Action = {
  otherFoods: combineSelectors(LATE_FOODS, RAW_FISH),
  text: '[Add {foods}, ]half cover and simmer for {minutes}[, until {done}].',
  laterText: 'Add {foods} and cook for {minutes} more[, until {done}].',
  heat: {
    method: 'simmer',
    phase: 'finish',
    minMinutes: 5,
    appearance: 'thick',
  },
  isRequired: true,
  startsStep: true,
};

/** Follows `BROWN_FOR_STEWING`. Tomatoes or a ready sauce are the only liquid, so the dish needs no water. */
export const STEW_IN_SAUCE: Action[] = [ADD_SAUCE_BASE, STEW];

export const ADD_READY_SAUCE: Action = {
  otherFoods: selectGroups('cooking_sauce', 'wine'),
  text: 'Pour in {foods} and let it bubble for {minutes}.',
  heat: { method: 'simmer', minMinutes: 2 },
};

/** Moistens a filling if there is a sauce, and keeps the foods that it would overcook until after it. */
export const FINISH_FILLING: Action[] = [
  {
    ...ADD_READY_SAUCE,
    otherFoods: combineSelectors(COOKING_SAUCES, selectGroups('wine')),
    text: 'Pour in {foods} and bubble for {minutes}, until reduced.',
  },
  {
    foods: LATE_FOODS,
    text: 'Add {foods} and cook for {minutes}, until {done}.',
    heat: { method: 'pan_fry' },
  },
];

export const POACH_EGGS_IN_SAUCE: Action = {
  ...COOK_EGGS_IN_HOLLOWS,
  heat: { method: 'pan_fry', addedMinutes: 2 },
};

/** As `STEW_IN_SAUCE`, for a dish whose sauce finishes cooking while its eggs poach. */
export const STEW_WITH_EGGS: Action[] = [
  {
    ...ADD_SAUCE_BASE,
    otherFoods: LATE_FOODS,
    text: 'Tip in {foods} and bubble for {minutes}.',
    heat: {
      method: 'simmer',
      phase: 'start',
      minMinutes: 4,
      maxCarriedMinutes: 5,
    },
    startsStep: true,
  },
  {
    ...POACH_EGGS_IN_SAUCE,
    text: 'Make hollows, crack in {foods} and cover for {minutes}, until set, with everything cooked through and piping hot.',
    heat: { method: 'pan_fry', phase: 'finish', minMinutes: 6 },
  },
];
