import {
  combineSelectors,
  selectFoods,
  selectGroups,
  selectRaw,
} from '../../selectors';
import { POT_CUTS } from '../cuts';
import {
  BROTH_FOODS,
  COOKING_SAUCES,
  DRY_LENTILS,
  EGGS,
  FATS,
  MEAT,
  RAW_MINCE,
  RAW_PORK_PRODUCTS,
  ROOTS,
  SOUP_BASES,
  SOUP_FLAVOURS,
  STARCHES,
  TOMATO_BASES,
  TOMATOES,
} from '../foodSets';
import type { Action, Requirement } from '../types';

export const POT_FOODS = combineSelectors(
  BROTH_FOODS,
  DRY_LENTILS,
  selectGroups('potato'),
);

/** The water is scaled to all of the food, so a soup is thin unless most of that goes into the pot. */
export const SOUP_REQUIREMENTS: Requirement[] = [
  {
    foods: combineSelectors(POT_FOODS, MEAT, TOMATO_BASES, STARCHES, EGGS),
    minCount: 2,
    minShare: 0.85,
  },
  { foods: SOUP_FLAVOURS },
  { foods: SOUP_BASES, minShare: 0.28 },
  // More lentils would absorb a half measure of water.
  { foods: DRY_LENTILS, minCount: 0, maxShare: 0.5 },
];

export const HEAT_POT: Action = {
  otherFoods: FATS,
  text: 'Heat {oil+foods} in {saucepan} on medium-high.',
  isRequired: true,
  startsStep: true,
};

export const FRY_BASE: Action = {
  otherFoods: combineSelectors(
    RAW_MINCE,
    RAW_PORK_PRODUCTS,
    ROOTS,

    selectRaw(
      'poultry',
      'bone_in_meat',
      'patty',
      'onion',
      'stalk',
      'pepper',
      'mushroom',
    ),
  ),
  text: 'Brown {foods} for {minutes}.',
  heat: { method: 'simmer', phase: 'start', minMinutes: 5 },
  cuts: POT_CUTS,
};

export const ADD_WATER: Action = {
  foods: selectFoods('dried_mushroom'),
  otherFoods: combineSelectors(
    TOMATOES,
    COOKING_SAUCES,
    selectGroups('stock', 'wine', 'stir_fry_sauce'),
  ),
  text: 'Add {foods+water} and bring to the boil.',
  heat: { method: 'simmer', phase: 'start', minMinutes: 0 },
  isRequired: true,
};

/** For a soup without a dry starch, which all of the water would make thin. */
export const ADD_HALF_OF_WATER: Action = {
  ...ADD_WATER,
  text: 'Add half of the {water}[ with {foods}] and bring to the boil. Keep the rest to top up.',
};

export const SIMMER: Action = {
  otherFoods: POT_FOODS,
  text: '[Add {foods} and ]simmer, covered, for {minutes}[, until {done}].',
  laterText: 'Add {foods} and cook for {minutes} more[, until {done}].',
  heat: {
    method: 'simmer',
    phase: 'finish',
    minMinutes: 8,
    optionalMinutes: 5,
  },
  cuts: POT_CUTS,
  isRequired: true,
  startsStep: true,
};

export const REMOVE_BONES: Action = {
  mentions: selectRaw('bone_in_meat'),
  text: 'Lift out {foods}, pull the meat off the bones and return it.',
};

export const THICKEN_SOUP: Action = {
  mentions: selectGroups('potato', 'root', 'squash', 'bean', 'lentil'),
  text: 'Crush some of {foods} against the pan to thicken the broth.',
};
