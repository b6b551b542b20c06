import { combineSelectors, selectGroups } from '../../selectors';
import { CHEESES, EGGS } from '../foodSets';
import type { Action } from '../types';

export const BEAT_EGGS: Action = {
  foods: combineSelectors(EGGS, selectGroups('cream')),
  text: 'Beat {foods} with {seasoning+salt}.',
  cuts: [[EGGS, null]],
};

export const SET_OMELETTE: Action[] = [
  {
    foods: EGGS,
    text: 'Pour in {foods} and cook on medium for {minutes}, drawing in the edges, until set.',
    endsStirring: true,
    heat: { method: 'pan_fry' },
    startsStep: true,
  },
  {
    otherFoods: CHEESES,
    text: '[Add {foods}, ]fold in half and slide out of the pan.',
    isRequired: true,
    startsStep: true,
  },
];

export const SOFTLY_SCRAMBLE: Action = {
  foods: EGGS,
  text: 'Lower the heat, pour in {foods} and stir gently for {minutes}, until set in soft curds.',
  endsStirring: true,
  heat: { method: 'pan_fry' },
  startsStep: true,
};
