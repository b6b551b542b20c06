import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
  subtractSelector,
  type Selector,
} from '../../selectors';
import {
  CROWDED_OVEN_CUTS,
  OVEN_CUTS,
  THIN_FILLETS,
  WHOLE_CHOPS,
} from '../cuts';
import {
  CHEESES,
  CHIPS,
  COLD_CUTS,
  COOKED_VEGETABLES,
  EGGS,
  FLAVOURINGS,
  GREENS,
  MEAT_ALTERNATIVES,
  MELTING_CHEESES,
  ONIONS,
  POTATOES,
  QUICK_VEGETABLES,
  RAW_FISH,
  RAW_PORK_PRODUCTS,
  ROOTS,
  SHELLFISH,
  TINNED_FISH,
  VEGETABLES,
} from '../foodSets';
import type { Action, Requirement } from '../types';
import { TOP_WITH_CHEESE } from './serving';

const SMALL_VEGETABLES = selectGroups('pea', 'shoot');
/** Other beans split in dry heat. */
export const ROASTING_BEANS = selectFoods('chickpea', 'butter_bean');
const OVEN_FOODS = combineSelectors(
  selectRaw('poultry'),
  selectFoods('pork', 'pork_chop', 'pork_belly', 'lamb', 'lamb_chop'),
  RAW_PORK_PRODUCTS,
  selectCooked('sausage', 'cured_meat', 'bacon'),
  RAW_FISH,
  MEAT_ALTERNATIVES,
  POTATOES,
  ROOTS,
  subtractSelector(
    combineSelectors(QUICK_VEGETABLES, COOKED_VEGETABLES),
    SMALL_VEGETABLES,
  ),
  selectRaw('bone_in_meat', 'patty', 'cooked_potato'),
  ROASTING_BEANS,
  CHIPS,
);

export const HEAT_OVEN = 'Heat the oven to 220°C (200°C fan).';
export const HEAT_GRILL = 'Heat the grill to high.';

export const MIX_SEASONED_OIL: Action = {
  otherFoods: combineSelectors(FLAVOURINGS, selectGroups('sweetener')),
  text: 'Mix {oil} with {foods+seasoning+salt}.',
  // Chopped garlic burns in dry heat.
  cuts: [[selectFoods('garlic'), { verb: 'lightly crush' }]],
  isRequired: true,
  startsStep: true,
};

export const ROAST: Action = {
  otherFoods: OVEN_FOODS,
  text: 'Coat {foods} in the oil and roast on {trays} for {minutes}[, {swap}][, until {done}].',
  laterText:
    'Add {foods}, turn in the oil and roast for {minutes} more[, {swap}][, until {done}].',
  heat: {
    method: 'bake',
    minMinutes: 12,
    addedMinutes: 5,
    minFirmVegetableMinutes: 18,
    optionalMinutes: 6,
  },
  cuts: [...CROWDED_OVEN_CUTS, WHOLE_CHOPS, THIN_FILLETS, ...OVEN_CUTS],
  startsStep: true,
};

/** These sauces scorch in dry heat. */
export const DRIZZLE_SAUCE: Action = {
  otherFoods: selectGroups('stir_fry_sauce'),
  text: 'Drizzle with {foods}, to taste.',
};

export const WARM_TINNED_FISH: Action = {
  foods: TINNED_FISH,
  text: 'Turn {foods} through the hot juices.',
};

export const FINISH_IN_OVEN: Action[] = [
  // Open roasting would dry these out.
  {
    otherFoods: combineSelectors(
      GREENS,
      SMALL_VEGETABLES,
      COLD_CUTS,
      SHELLFISH,
      selectCooked('white_fish', 'oily_fish', 'smoked_fish'),
    ),
    text: 'Stir {foods} into the juices, then cover with foil and bake for {minutes}, until {done}.',
    heat: { method: 'bake', minMinutes: 5, addedMinutes: 3 },
  },
  {
    otherFoods: EGGS,
    text: 'Make room for {foods}, crack {it} in and bake for {minutes}, until set.',
    heat: { method: 'bake', minMinutes: 6 },
    cuts: [[EGGS, null]],
  },
  {
    otherFoods: MELTING_CHEESES,
    text: 'Scatter on {foods} and leave in the switched-off oven to melt.',
  },
  WARM_TINNED_FISH,
  DRIZZLE_SAUCE,
  TOP_WITH_CHEESE,
];

export const GRILL_WITH_CHEESE: Action = {
  foods: CHEESES,
  text: 'Tip into an ovenproof dish, cover with {foods} and grill for {minutes}, until bubbling.',
  heat: { method: 'bake', minMinutes: 4 },
  startsStep: true,
};

export function grillOnSkewers(foods: Selector): Action[] {
  return [
    {
      mentions: foods,
      text: 'Coat {foods} in the oil and thread on to skewers.',
    },
    {
      foods,
      text: 'Grill for {minutes}, turning, until lightly charred and cooked through.',
      heat: { method: 'bake', minMinutes: 10 },
      cuts: [[ONIONS, { verb: 'cut', suffix: 'into chunks' }], ...OVEN_CUTS],
      startsStep: true,
    },
  ];
}

export const FINISH_UNDER_GRILL: Action = {
  ...GRILL_WITH_CHEESE,
  text: 'Cover with {foods} and grill for {minutes}, until bubbling.',
  startsStep: false,
};

export function grillWhileCooking(foods: Selector): Action {
  return {
    foods,
    text: 'Grill {foods} for {minutes}, turning once, until tender.',
    overlap: {
      startText:
        'While you cook the rest, grill {foods}, turning once[, until {done}].',
      finishText:
        'Leave {foods} grilling until tender, about {minutes} from now.',
    },
    heat: { method: 'bake', minMinutes: 8, isSeparate: true },
    startsStep: true,
  };
}

/** Boneless meat dries out on a tray of its own. */
export const TRAYBAKE_BODY: Requirement = {
  foods: combineSelectors(
    VEGETABLES,
    POTATOES,
    RAW_FISH,
    selectRaw('bone_in_meat', 'sausage', 'poultry', 'cooked_potato'),
  ),
  minShare: 0.2,
};
