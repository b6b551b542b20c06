import { combineSelectors, selectCooked, selectRaw } from '../../selectors';
import { COOKED_FISH, RAW_FISH, RAW_MEAT, TOMATOES } from '../foodSets';
import type { Action } from '../types';

const SEARED_PIECES = combineSelectors(
  RAW_MEAT,
  selectRaw('shellfish', 'tofu', 'frying_cheese'),
);

/** Seasons food that will be out of the pan when `SEASON` is reached. */
export const SEASON_LIGHTLY: Action = {
  mentions: combineSelectors(RAW_MEAT, RAW_FISH, selectRaw('tofu')),
  text: 'Rub {foods} with a little of the {seasoning}.',
  sharesSeasoning: true,
};

export const SEAR_PIECES: Action = {
  foods: SEARED_PIECES,
  text: 'Fry {foods} for {minutes}[, until {done}. Lift out].',
  laterText:
    'Add {foods} and fry for {minutes}[, until {done}. Lift everything out].',
  heat: { method: 'pan_fry', isSeparate: true },
};

export const SEAR_FILLETS: Action = {
  foods: RAW_FISH,
  text: 'Fry {foods} for {minutes}, turning once, until {done}. Keep warm.',
  heat: { method: 'pan_fry', isSeparate: true },
  cuts: [[RAW_FISH, null]],
};

export const SOFTEN_TOMATOES: Action = {
  foods: TOMATOES,
  text: 'Add {foods} and cook for {minutes}, until juicy.',
  heat: { method: 'pan_fry' },
};

export const WARM_SEAFOOD: Action = {
  foods: combineSelectors(COOKED_FISH, selectCooked('shellfish')),
  text: 'Add {foods} and warm gently for {minutes}, until piping hot.',
  heat: { method: 'pan_fry' },
};

export const RETURN_PIECES: Action = {
  foods: SEARED_PIECES,
  text: 'Return {foods} to the pan to warm through.',
};

export const LAY_FILLETS_ON_TOP: Action = {
  foods: RAW_FISH,
  text: 'Lay {foods} on top.',
};

export const FLAKE_FILLETS_ON_TOP: Action = {
  foods: RAW_FISH,
  text: 'Flake {foods} over the top.',
};

export const PUSH_ASIDE: Action = { text: 'Push everything to one side.' };

export const SEARABLE_FOODS = combineSelectors(SEARED_PIECES, RAW_FISH);
