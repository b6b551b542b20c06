import { combineSelectors, selectGroups, selectRaw } from '../../selectors';
import { POT_CUTS } from '../cuts';
import {
  COOKING_SAUCES,
  DRY_LENTILS,
  FATS,
  GREENS,
  PAN_FOODS,
  RAW_MEAT,
  RAW_MINCE,
  RAW_PORK_PRODUCTS,
  ROOTS,
} from '../foodSets';
import type { Action } from '../types';

export const POT_FOODS = combineSelectors(
  PAN_FOODS,
  GREENS,
  DRY_LENTILS,
  selectGroups('potato', 'sauced_bean'),
);

export const HEAT_POT: Action = {
  otherFoods: FATS,
  text: 'Heat {oil+foods} in a large saucepan on medium.',
  isRequired: true,
  startsStep: true,
};

export const FRY_BASE: Action = {
  otherFoods: combineSelectors(
    RAW_MEAT,
    RAW_MINCE,
    RAW_PORK_PRODUCTS,
    ROOTS,
    selectRaw(
      'bone_in_meat',
      'stewing_meat',
      'patty',
      'onion',
      'stalk',
      'pepper',
      'mushroom',
      'tomato',
    ),
  ),
  text: 'Fry {foods} for {minutes}, stirring.',
  heat: { method: 'simmer', phase: 'start', minMinutes: 4 },
  cuts: POT_CUTS,
};

export const ADD_WATER: Action = {
  otherFoods: combineSelectors(
    COOKING_SAUCES,
    selectGroups('stock', 'wine', 'stir_fry_sauce'),
  ),
  text: 'Add {foods+water} and bring to the boil.',
  heat: { method: 'simmer', phase: 'start', minMinutes: 0 },
  isRequired: true,
};

export const SIMMER: Action = {
  otherFoods: POT_FOODS,
  text: '[Add {foods} and ]simmer for {minutes}[, until {done}].',
  laterText: 'Add {foods} for {minutes} more[, until {done}].',
  heat: {
    method: 'simmer',
    phase: 'finish',
    minMinutes: 5,
    optionalMinutes: 5,
  },
  cuts: POT_CUTS,
  isRequired: true,
  startsStep: true,
};
