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
  CRUSH_BEANS,
  ENRICH,
  FOLD_IN_DELICATES,
  FRY_FINELY_CUT,
  FRY_WITH_POTATOES,
  HEAT_PAN,
  SEASON,
  tossThrough,
} from '../actions/hob';
import {
  DRIZZLE_SAUCE,
  FINISH_IN_OVEN,
  GRILL_WITH_CHEESE,
  grillOnSkewers,
  grillWhileCooking,
  HEAT_GRILL,
  HEAT_OVEN,
  MIX_SEASONED_OIL,
  ROAST,
  ROASTING_BEANS,
  TRAYBAKE_BODY,
  WARM_TINNED_FISH,
} from '../actions/oven';
import { FINISH_FILLING } from '../actions/sauces';
import {
  FINISH_WITH_CHEESE,
  GARNISH,
  MELT_CHEESE,
  SERVE_BREAD,
  SERVE_COLD_SIDES,
  SERVE_WITH_BREAD,
  serveHotSide,
  serveWithSides,
} from '../actions/serving';
import { OVEN_CUTS, THIN_FILLETS, WHOLE_CHOPS } from '../cuts';
import {
  BOILED_EGGS,
  CHEESES,
  COLD_CUTS,
  CURED_MEATS,
  DRY_LENTILS,
  GRAINS,
  GREENS,
  HOT_SIDES,
  MASH,
  MAYONNAISE,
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
  TOMATOES,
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
const SLICED_VEGETABLES = selectFoods('courgette', 'aubergine');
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

      ...FINISH_WITH_CHEESE,
      ...serveWithSides(HOT_SIDES),
    ],
  },
  {
    key: 'skewers',
    family: 'grilled',
    method: 'bake',
    presentation: 'plate',
    titles: ['[{style} ]<foods> skewers[ with {extra}]'],
    requires: [
      { foods: SKEWERED_PROTEINS, minShare: 0.25 },
      { foods: ONIONS, minCount: 0, maxShare: 0.35 },
    ],
    maxGrams: 1800,
    preheatText: HEAT_GRILL,
    excludes: combineSelectors(selectFoods('leek', 'aubergine'), BOILED_EGGS),
    allowsUnusualPairs: true,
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

      DRIZZLE_SAUCE,
      ...GARNISH,
      ...serveHotSide(combineSelectors(GRAINS, MASH)),
      ...SERVE_BREAD,
      { ...SERVE_COLD_SIDES, foods: selectRaw('tomato', 'crumbly_cheese') },
    ],
  },
  {
    key: 'grill',
    family: 'grilled',
    method: 'bake',
    presentation: 'traybake',
    titles: [
      'Mixed grill of {rawProtein} and {rawProtein}[ with {extra}]',
      '[{style} ]grilled {bases}[ with {extras}]',
    ],
    requires: [
      { foods: subtractSelector(GRILLED_FOODS, CURED_MEATS), minShare: 0.35 },
      { foods: combineSelectors(PROTEINS, CHEESES) },
    ],
    maxGrams: 1200,
    preheatText: HEAT_GRILL,
    excludes: selectFoods('leek', 'aubergine', 'egg'),
    allowsUnusualPairs: true,
    actions: [
      ...BOIL_DRY_FOODS,
      MIX_SEASONED_OIL,
      {
        foods: combineSelectors(GRILLED_FOODS, ONIONS),
        text: 'Brush {foods} with the oil and grill on a tray for {minutes}[, turning once, until {done}].',
        laterText:
          'Turn, add {foods}, brush with more oil and grill for {minutes}[, until {done}].',
        heat: {
          method: 'bake',
          minMinutes: 6,
          addedMinutes: 2,
        },
        cuts: [
          WHOLE_CHOPS,
          THIN_FILLETS,
          [ONIONS, { verb: 'slice' }],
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
      DRIZZLE_SAUCE,
      ...FINISH_WITH_CHEESE,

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
          ROASTING_BEANS,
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
          [ONIONS, { verb: 'slice' }],
        ],
        startsStep: true,
      },
      {
        otherFoods: combineSelectors(
          COLD_CUTS,
          selectCooked('pod', 'mushroom'),
          selectFoods('spinach'),
          selectCooked('shellfish', 'oily_fish', 'white_fish'),
        ),
        text: 'Toss {foods} in the juices and grill for {minutes}, until {done}.',
        heat: { method: 'bake' },
      },
      WARM_TINNED_FISH,
      DRIZZLE_SAUCE,
      ...FINISH_WITH_CHEESE,
      ...serveHotSide(GRAINS),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'loaded_vegetable_slices',
    family: 'stuffed_peppers',
    method: 'bake',
    presentation: 'stuffed',
    titles: ['Grilled {base} topped with {hotFoods}'],
    requires: [
      {
        foods: SLICED_VEGETABLES,
        minShare: 0.3,
        maxGrams: 600,
        isImplied: true,
      },
      { foods: selectCooked('soft_vegetable'), minCount: 0, maxCount: 0 },
      {
        foods: combineSelectors(
          PULSES,
          CURED_MEATS,
          TOMATOES,
          selectGroups('mince', 'sausage', 'mushroom'),
        ),
      },
    ],
    maxGrams: 1400,
    preheatText: HEAT_GRILL,
    excludes: RAW_FISH,
    actions: [
      {
        mentions: SLICED_VEGETABLES,
        text: 'Brush {foods} with half of the {oil}.',
      },
      {
        ...grillWhileCooking(SLICED_VEGETABLES),
        cuts: [
          [
            SLICED_VEGETABLES,
            { verb: 'cut', suffix: 'lengthways into 1 cm slices' },
          ],
        ],
      },
      {
        text: 'Heat the remaining oil in {pan} on medium-high.',
        startsStep: true,
      },
      FRY_FINELY_CUT,
      SEASON,
      FOLD_IN_DELICATES,
      CRUSH_BEANS,
      ...MELT_CHEESE,
      { mentions: SLICED_VEGETABLES, text: 'Spoon on to {foods}.' },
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
    excludes: MAYONNAISE,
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
