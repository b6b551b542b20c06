import { combineSelectors, selectCooked, selectGroups } from '../../selectors';
import { MASH, RAW_POTATOES } from '../foodSets';
import type { Action } from '../types';

export const LEFTOVER_MASHABLES = combineSelectors(
  MASH,
  selectCooked('potato'),
);
export const MASHABLES = combineSelectors(MASH, selectGroups('potato'));

/** Cooks any raw potatoes that a later action uses. */
export const BOIL_POTATOES: Action = {
  mentions: RAW_POTATOES,
  text: 'Boil {foods} in {water} for {minutes}, until tender, then drain.',
  parallelText:
    'Put {foods} on to boil in {water} while you cook the rest. Boil until tender, then drain.',
  heat: { method: 'simmer', isSeparate: true },
  cuts: [[RAW_POTATOES, { verb: 'cut', suffix: 'into chunks' }]],
  startsStep: true,
};
