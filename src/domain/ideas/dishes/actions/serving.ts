import {
  combineSelectors,
  filterByState,
  selectFoods,
  selectGroups,
  type Selector,
} from '../../selectors';
import { SALAD_CUTS } from '../cuts';
import {
  BOILED_EGGS,
  BREAD,
  CHEESES,
  CRUNCHY_TOPPINGS,
  FLATBREADS,
  MELTING_CHEESES,
  SALAD,
} from '../foodSets';
import type { Action } from '../types';

/** Serves `foods` as a hot side. Dry ones must have passed through `BOIL_DRY_FOODS`. */
export function serveHotSide(foods: Selector): Action[] {
  return [
    {
      otherFoods: filterByState(foods, 'cooked'),
      text: 'For the side, microwave {foods} for {minutes}, stirring once, until piping hot.',
      heat: { method: 'reheat', isSeparate: true },
      cuts: [[foods, null]],
      isSide: true,
      startsStep: true,
    },
    { otherFoods: foods, text: 'Serve with {foods}.', isSide: true },
  ];
}

const TOP: Action = {
  otherFoods: combineSelectors(
    BOILED_EGGS,
    selectGroups(
      'avocado',
      'spring_onion',
      'soft_herb',
      'nut',
      'preserved_vegetable',
    ),
    selectFoods('pesto', 'red_pesto', 'veggie_pesto'),
    CRUNCHY_TOPPINGS,
  ),
  text: 'Finish with {foods}.',
  isSide: true,
};

export const TOP_WITH_CHEESE: Action = {
  otherFoods: CHEESES,
  text: 'Finish with {foods}.',
};

/** For a hot dish that is already out of its pan. */
export const FINISH_WITH_CHEESE: Action[] = [
  { otherFoods: MELTING_CHEESES, text: 'Scatter on {foods} at once, to melt.' },
  TOP_WITH_CHEESE,
];

export const SQUEEZE_CITRUS: Action = {
  otherFoods: selectGroups('sour_citrus'),
  text: 'Squeeze over {foods}, to taste.',
  isSide: true,
};

export const SERVE_COLD_SIDES: Action = {
  otherFoods: combineSelectors(
    SALAD,
    selectGroups('cold_side', 'cold_sauce', 'table_sauce'),
    selectFoods(
      'cracker',
      'crisp',
      'poppadom',
      'tortilla_chip',
      'sweet_chilli_sauce',
    ),
  ),
  text: 'Serve with {foods}.',
  cuts: SALAD_CUTS,
  isSide: true,
};

export const SERVE_BREAD: Action[] = [
  {
    otherFoods: BREAD,
    text: 'Toast {foods} to go with it.',
    cuts: [[BREAD, null]],
    isSide: true,
  },
  {
    otherFoods: FLATBREADS,
    text: 'Warm {foods} in a dry pan and serve alongside.',
    cuts: [[FLATBREADS, null]],
    isSide: true,
  },
];

export const DISCARD_CLOSED_SHELLS: Action = {
  mentions: selectFoods('mussel', 'clam'),
  text: 'Discard any of {foods} that stay shut.',
};

export const GARNISH: Action[] = [DISCARD_CLOSED_SHELLS, TOP, SQUEEZE_CITRUS];

/** The ending of a dish that already has its bread or starch. */
export const SERVE: Action[] = [...GARNISH, SERVE_COLD_SIDES];

export const SERVE_WITH_BREAD: Action[] = [
  ...GARNISH,
  ...SERVE_BREAD,
  SERVE_COLD_SIDES,
];

/** As `SERVE_WITH_BREAD`, and heats `hotSideFoods` as a side. */
export function serveWithSides(hotSideFoods: Selector): Action[] {
  return [
    ...GARNISH,
    ...serveHotSide(hotSideFoods),
    ...SERVE_BREAD,
    SERVE_COLD_SIDES,
  ];
}

export const MELT_CHEESE: Action[] = [
  {
    otherFoods: MELTING_CHEESES,
    text: 'Scatter on {foods}, cover and leave to melt.',
  },
  TOP_WITH_CHEESE,
];
