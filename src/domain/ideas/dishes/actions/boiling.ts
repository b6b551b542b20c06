import {
  combineSelectors,
  filterByState,
  selectGroups,
  selectRaw,
  type Selector,
} from '../../selectors';
import {
  DRY_LENTILS,
  DRY_STARCHES,
  NOODLES,
  PASTA,
  RAW_POTATOES,
} from '../foodSets';
import type { Action } from '../types';

export const BOIL: Action = {
  text: 'Boil {foods} in {water} for {minutes}[, until {done}, then drain].',
  laterText: 'Add {foods} and boil for {minutes}[, until {done}, then drain].',
  heat: { method: 'simmer', isSeparate: true },
  cuts: [[RAW_POTATOES, { verb: 'cut', suffix: 'into chunks' }]],
  startsStep: true,
};

export const OVERLAPPED_BOILING = {
  startText:
    'While you cook the rest, boil {foods} in {water}[ until {done}, then drain].',
  finishText:
    'Leave {foods} boiling until tender, about {minutes} from now, then drain.',
};

/** Boils the raw `foods` that a later action uses. */
export function boilFirst(foods: Selector): Action {
  return {
    ...BOIL,
    mentions: foods,
    overlap: OVERLAPPED_BOILING,
  };
}

const BOIL_STARCHES: Action = {
  ...boilFirst(combineSelectors(DRY_STARCHES, DRY_LENTILS)),
  overlap: {
    ...OVERLAPPED_BOILING,
    startText:
      'While you cook the rest, boil {foods} in {water} for the time on the packet[, until {done}, then drain].',
  },
};

const STEEP_COUSCOUS: Action = {
  mentions: selectRaw('couscous'),
  text: 'Boil {water} and pour on enough to just cover {foods}, then leave under a plate for {minutes}, until tender.',
  heat: { method: 'simmer', isSeparate: true },
  startsStep: true,
};

export const BOIL_DRY_FOODS: Action[] = [BOIL_STARCHES, STEEP_COUSCOUS];

/** As `BOIL_DRY_FOODS`, for a side that cooks while the dish is in the oven. */
export const BOIL_DRY_SIDE: Action[] = [
  {
    ...BOIL_STARCHES,
    text: 'Meanwhile, boil {foods} in {water} for {minutes}[, until {done}, then drain].',
  },
  STEEP_COUSCOUS,
];

/** As `BOIL_DRY_FOODS`, but saves some water for `TOSS_PASTA_IN_WATER`. */
export const BOIL_PASTA: Action = {
  ...BOIL_STARCHES,
  text: 'Boil {foods} in {water} for {minutes}[, until {done}. Drain, saving a mugful].',
  laterText:
    'Add {foods} and boil for {minutes}[, until {done}. Drain, saving a mugful].',
  overlap: {
    startText:
      'While you cook the rest, boil {foods} in {water}[ until {done}. Drain, saving a mugful].',
    finishText:
      'Leave {foods} boiling until tender, about {minutes} from now. Drain, saving a mugful.',
  },
};

/** Water, oil and whatever can be crushed or melted make the pasta's sauce. */
export const TOSS_PASTA_IN_WATER: Action[] = [
  {
    mentions: selectGroups('bean', 'squash', 'potato'),
    text: 'Crush half of {foods}.',
    isStirred: true,
  },
  {
    foods: filterByState(combineSelectors(PASTA, NOODLES), 'cooked'),
    text: 'Add {foods}[ with a good splash of the {water}] and toss for {minutes}, until saucy and piping hot.',
    heat: { method: 'pan_fry', minMinutes: 2 },
  },
  {
    foods: filterByState(combineSelectors(PASTA, NOODLES, DRY_LENTILS), 'raw'),
    text: 'Add {foods} and toss for {minutes} with enough saved water to make a sauce.',
    heat: { method: 'pan_fry' },
  },
];
