import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
  subtractSelector,
} from '../../selectors';
import { BOIL_DRY_FOODS, BOIL_DRY_SIDE } from '../actions/boiling';
import {
  ENRICH,
  FOLD_IN_DELICATES,
  FRY_WITH_POTATOES,
  HEAT_PAN,
  SEASON,
  tossThrough,
} from '../actions/hob';
import {
  FINISH_IN_OVEN,
  GRILL_WITH_CHEESE,
  grillOnSkewers,
  HEAT_GRILL,
  HEAT_OVEN,
  MIX_SEASONED_OIL,
  ROAST,
  TRAYBAKE_BODY,
  WARM_TINNED_FISH,
} from '../actions/oven';
import { FINISH_FILLING } from '../actions/sauces';
import {
  GARNISH,
  SERVE_BREAD,
  SERVE_COLD_SIDES,
  SERVE_WITH_BREAD,
  serveHotSide,
  serveWithSides,
  TOP_WITH_CHEESE,
} from '../actions/serving';
import { OVEN_CUTS, WHOLE_CHOPS } from '../cuts';
import {
  BOILED_EGGS,
  CHEESES,
  COLD_CUTS,
  COOKED_VEGETABLES,
  CURED_MEATS,
  DRY_LENTILS,
  GRAINS,
  GREENS,
  HOT_SIDES,
  MASH,
  MELTING_CHEESES,
  ONIONS,
  PASTA,
  POTATOES,
  PROTEINS,
  PULSES,
  RAW_FISH,
  RAW_MEAT,
  RICE,
  ROOTS,
  VEGETABLES,
} from '../foodSets';
import type { Dish } from '../types';

const GRILLED_FOODS = combineSelectors(
  RAW_FISH,
  selectRaw(
    'poultry',
    'sausage',
    'patty',
    'red_meat',
    'shellfish',
    'bacon',
    'frying_cheese',
    'pepper',
    'soft_vegetable',
    'mushroom',
    'tomato',
  ),
);
const PARCEL_FOODS = combineSelectors(
  RAW_FISH,
  GREENS,
  selectRaw('pea', 'sweetcorn', 'pepper', 'mushroom', 'tomato'),
);
const CHARRED_VEGETABLES = combineSelectors(
  selectFoods('onion', 'red_onion'),
  selectRaw('soft_vegetable', 'floret', 'pepper', 'mushroom', 'tomato'),
  selectCooked('floret', 'root', 'squash', 'potato'),
);
const SKEWERED_PROTEINS = combineSelectors(
  RAW_MEAT,
  selectRaw('frying_cheese', 'tofu'),
);

/** Dishes from the oven or grill. */
export const OVEN_DISHES: Dish[] = [
  {
    key: 'traybake',
    method: 'bake',
    presentation: 'traybake',
    titles: [
      '[{style} ]<hotFood> and <hotFood> traybake[ with {extra}]',
      '[{style} ]oven-roasted {hotFood}[ with {extras}]',
    ],
    requires: [
      {
        foods: combineSelectors(
          RAW_MEAT,
          RAW_FISH,
          POTATOES,
          ROOTS,

          selectRaw(
            'bone_in_meat',
            'sausage',
            'patty',
            'cooked_potato',
            'floret',
            'pepper',
            'soft_vegetable',
            'mushroom',
            'frying_cheese',
          ),
        ),
      },
      TRAYBAKE_BODY,
    ],
    maxGrams: 6000,
    allowsUnusualPairs: true,
    preheatText: HEAT_OVEN,
    actions: [
      MIX_SEASONED_OIL,
      ROAST,
      ...FINISH_IN_OVEN,
      ...BOIL_DRY_SIDE,
      ...serveHotSide(HOT_SIDES),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'foil_parcels',
    method: 'bake',
    presentation: 'plate',
    titles: ['<base> and <vegetable> parcels[ with {extra}]'],
    requires: [{ foods: RAW_FISH, minShare: 0.2 }],
    maxGrams: 2500,
    preheatText: HEAT_OVEN,
    actions: [
      ...BOIL_DRY_FOODS,
      MIX_SEASONED_OIL,
      {
        mentions: PARCEL_FOODS,
        text: 'Divide {foods} between squares of foil, spoon the oil over and seal.',
      },
      {
        foods: PARCEL_FOODS,
        text: 'Bake on {trays} for {minutes}, until the fish is cooked through and the vegetables are tender.',
        heat: { method: 'bake', addedMinutes: 7 },
        cuts: [
          [RAW_FISH, null],
          [
            selectRaw(
              'pepper',
              'soft_vegetable',
              'mushroom',
              'tomato',
              'onion',
            ),
            { verb: 'thinly slice' },
          ],
        ],
        startsStep: true,
      },

      TOP_WITH_CHEESE,
      ...serveWithSides(HOT_SIDES),
    ],
  },
  {
    key: 'skewers',
    family: 'grilled',
    method: 'bake',
    presentation: 'plate',
    titles: ['[{style} ]<foods> skewers[ with {extra}]'],
    requires: [{ foods: SKEWERED_PROTEINS, minShare: 0.25 }],
    maxGrams: 1800,
    preheatText: HEAT_GRILL,
    excludes: combineSelectors(selectFoods('leek', 'aubergine'), BOILED_EGGS),
    actions: [
      ...BOIL_DRY_FOODS,
      MIX_SEASONED_OIL,
      ...grillOnSkewers(
        combineSelectors(
          SKEWERED_PROTEINS,
          selectRaw('pepper', 'onion', 'mushroom', 'soft_vegetable'),
          selectFoods('pineapple'),
        ),
      ),

      ...GARNISH,
      ...serveHotSide(combineSelectors(GRAINS, MASH, COOKED_VEGETABLES)),
      ...SERVE_BREAD,
      { ...SERVE_COLD_SIDES, foods: selectRaw('tomato', 'crumbly_cheese') },
    ],
  },
  {
    key: 'grill',
    family: 'grilled',
    method: 'bake',
    presentation: 'traybake',
    titles: ['[{style} ]grilled {bases}[ with {extras}]'],
    requires: [
      { foods: subtractSelector(GRILLED_FOODS, CURED_MEATS), minShare: 0.35 },
      { foods: combineSelectors(PROTEINS, CHEESES) },
    ],
    maxGrams: 1200,
    preheatText: HEAT_GRILL,
    excludes: selectFoods('leek', 'aubergine', 'egg'),
    actions: [
      ...BOIL_DRY_FOODS,
      MIX_SEASONED_OIL,
      {
        foods: combineSelectors(GRILLED_FOODS, ONIONS),
        text: 'Brush {foods} with the oil and grill on a tray for {minutes}[, turning once, until {done}].',
        laterText:
          'Turn everything, add {foods} and grill for {minutes}[, until {done}].',
        heat: {
          method: 'bake',
          minMinutes: 6,
          addedMinutes: 2,
        },
        cuts: [
          WHOLE_CHOPS,
          [selectRaw('bacon'), null],
          [RAW_MEAT, { verb: 'cut', suffix: 'into thick slices' }],
          ...OVEN_CUTS,
        ],
        startsStep: true,
      },
      {
        foods: MELTING_CHEESES,
        text: 'Top with {foods} and grill for {minutes} more, until melted.',
        heat: { method: 'bake' },
      },
      TOP_WITH_CHEESE,

      ...serveHotSide(HOT_SIDES),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'charred_vegetables',
    family: 'grilled',
    method: 'bake',
    presentation: 'traybake',
    titles: ['Charred {bases}[ with {extra}]'],
    requires: [
      { foods: CHARRED_VEGETABLES, minShare: 0.4 },
      { foods: ONIONS, minCount: 0, maxShare: 0.35 },
    ],
    maxGrams: 1100,
    fallbackFor: ['traybake'],
    preheatText: HEAT_GRILL,
    excludes: selectFoods('aubergine'),
    actions: [
      ...BOIL_DRY_FOODS,
      MIX_SEASONED_OIL,
      {
        foods: combineSelectors(
          CHARRED_VEGETABLES,
          selectCooked('bean'),
          selectGroups('sweetcorn', 'bacon', 'sausage', 'frying_cheese'),
        ),
        text: 'Coat {foods} in the oil and grill on a tray for {minutes}[, turning, until {done}].',
        laterText:
          'Stir in {foods} and grill for {minutes} more[, until {done}].',
        heat: {
          method: 'bake',
          minMinutes: 8,
          addedMinutes: 2,
          optionalMinutes: 3,
          appearance: 'charred',
        },
        cuts: [
          [selectRaw('tomato', 'mushroom'), { verb: 'halve' }],
          [ONIONS, { verb: 'cut', suffix: 'into wedges' }],
        ],
        startsStep: true,
      },
      {
        otherFoods: combineSelectors(
          COLD_CUTS,
          selectCooked('pod', 'pea', 'mushroom'),
          selectFoods('spinach'),
          selectCooked('shellfish', 'oily_fish', 'white_fish'),
        ),
        text: 'Toss {foods} in the juices and grill for {minutes}, until {done}.',
        heat: { method: 'bake' },
      },
      WARM_TINNED_FISH,
      TOP_WITH_CHEESE,
      ...serveHotSide(GRAINS),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'gratin',
    method: 'bake',
    presentation: 'gratin',
    titles: ['Cheesy <food> and <starch> bake', 'Cheesy <foods> bake'],
    requires: [
      { foods: MELTING_CHEESES, minShare: 0.05, isImplied: true },
      {
        foods: combineSelectors(
          VEGETABLES,
          POTATOES,
          PASTA,
          PULSES,
          selectGroups('poultry'),
        ),
        minShare: 0.25,
      },
    ],
    maxGrams: 1800,
    preheatText: HEAT_GRILL,
    excludes: selectFoods('mayonnaise'),
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      FRY_WITH_POTATOES,
      SEASON,
      ...FINISH_FILLING,
      tossThrough(combineSelectors(PASTA, RICE, DRY_LENTILS)),
      ENRICH,
      GRILL_WITH_CHEESE,
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'baked_cheese',
    family: 'gratin',
    method: 'bake',
    presentation: 'gratin',
    titles: ['Grilled {base} over [{style} ]{food}[ and {vegetable}]'],
    requires: [
      { foods: selectFoods('feta', 'goats_cheese'), minShare: 0.08 },
      { foods: combineSelectors(VEGETABLES, POTATOES, PULSES), minShare: 0.25 },
    ],
    maxGrams: 1400,
    preheatText: HEAT_GRILL,
    excludes: selectGroups('frying_cheese'),
    actions: [
      HEAT_PAN,
      FRY_WITH_POTATOES,
      SEASON,
      FOLD_IN_DELICATES,
      {
        ...GRILL_WITH_CHEESE,
        text: 'Tip into an ovenproof dish, top with {foods} and grill for {minutes}, until soft and browned at the edges.',
      },
      ...SERVE_WITH_BREAD,
    ],
  },
];
