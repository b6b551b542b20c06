import {
  combineSelectors,
  filterByState,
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
  finishText: 'Give {foods} {minutes} more, until tender, then drain.',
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
      'While you cook the rest, boil {foods} in {water}[ for the time on the packet, until {done}, then drain].',
  },
};

const STEEP_COUSCOUS: Action = {
  mentions: selectRaw('couscous'),
  text: 'Boil {water}, pour just enough over {foods} to cover and leave under a plate for {minutes}, until tender.',
  heat: { method: 'simmer', isSeparate: true },
  startsStep: true,
};

export const BOIL_DRY_FOODS: Action[] = [BOIL_STARCHES, STEEP_COUSCOUS];

/** As `BOIL_DRY_FOODS`, for a side that cooks while the dish is in the oven. */
export const BOIL_DRY_SIDE: Action[] = [
  {
    ...BOIL_STARCHES,
    text: 'Meanwhile, boil {foods} in {water} for {minutes}[, until {done}, then drain].',
    overlap: {
      ...OVERLAPPED_BOILING,
      startText:
        'While that cooks, boil {foods} in {water}[ for the time on the packet, until {done}, then drain].',
    },
  },
  STEEP_COUSCOUS,
];

/** As `BOIL_DRY_FOODS`, but leaves the foods wet for `TOSS_WET_PASTA`. */
export const BOIL_PASTA: Action = {
  ...BOIL_STARCHES,
  text: 'Boil {foods} in {water} for {minutes}[, until {done}, then drain lightly].',
  laterText:
    'Add {foods} and boil for {minutes}[, until {done}, then drain lightly].',
  overlap: {
    startText:
      'While you cook the rest, boil {foods} in {water}[ until {done}, then drain lightly].',
    finishText:
      'Give {foods} {minutes} more, until tender, then drain lightly.',
  },
};

/** The water that clings to the pasta makes its sauce. */
export const TOSS_WET_PASTA: Action = {
  foods: filterByState(combineSelectors(PASTA, NOODLES, DRY_LENTILS), 'raw'),
  text: 'Add {foods}, still wet, and toss for {minutes}, until glossy and piping hot.',
  heat: { method: 'pan_fry', minMinutes: 2 },
};
