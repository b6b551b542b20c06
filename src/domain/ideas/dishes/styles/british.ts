import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
  subtractSelector,
} from '../../selectors';
import { BOIL_DRY_FOODS, boilFirst } from '../actions/boiling';
import { BEAT_EGGS } from '../actions/eggs';
import {
  COOK_EGGS_IN_HOLLOWS,
  ENRICH,
  FOLD_IN_DELICATES,
  FRY,
  FRY_FINELY_CUT,
  FRY_WITH_POTATOES,
  GLAZE,
  HEAT_HALF_OF_OIL,
  HEAT_PAN,
  rubWithSeasoning,
  SEASON,
  SEASON_WITH_HALF_SALT,
  TOMATO_LIMIT,
  tossThrough,
} from '../actions/hob';
import {
  FINISH_IN_OVEN,
  GRILL_WITH_CHEESE,
  HEAT_GRILL,
  HEAT_OVEN,
  ROAST,
} from '../actions/oven';
import {
  ADD_HALF_OF_WATER,
  FRY_BASE,
  HEAT_POT,
  REMOVE_BONES,
  SIMMER,
  SOUP_REQUIREMENTS,
  THICKEN_SOUP,
} from '../actions/pot';
import {
  SALAD_BASES,
  TOP_SALAD,
  TOSS_SALAD,
  WHISK_DRESSING,
} from '../actions/salad';
import { ADD_READY_SAUCE, POACH_EGGS_IN_SAUCE } from '../actions/sauces';
import {
  FINISH_WITH_CHEESE,
  GARNISH,
  MELT_CHEESE,
  SERVE,
  SERVE_BREAD,
  SERVE_COLD_SIDES,
  SERVE_WITH_BREAD,
  serveHotSide,
  TOP_WITH_CHEESE,
} from '../actions/serving';
import { BREAD_CUTS, PAN_CUTS } from '../cuts';
import {
  BREAD,
  CHEESES,
  CHIPS,
  COOKED_FISH,
  COOKED_VEGETABLES,
  CRUSHABLE_POTATOES,
  EGGS,
  FATS,
  FILLINGS,
  FISH,
  FLAVOURINGS,
  FRIED_FOODS,
  GRAVIES,
  GREENS,
  MASH,
  MASHABLES,
  MELTING_CHEESES,
  POTATOES,
  PULSES,
  RAW_FISH,
  RAW_POTATOES,
  RICE,
  ROOTS,
  SEAFOOD,
  SHELLFISH,
  TOMATOES,
  VEGETABLES,
} from '../foodSets';
import type { Action, Cut, Dish } from '../types';

const SAUSAGES = selectGroups('sausage');
const BAKED_BEANS = selectGroups('sauced_bean');
const SLICED_BREAD = selectGroups('sliced_bread');
const CRUSHED_POTATOES = combineSelectors(MASH, CRUSHABLE_POTATOES);
const SQUEAK_GREENS = selectGroups(
  'cabbage',
  'leafy_green',
  'floret',
  'cooked_vegetable',
);
const FISHCAKE_FOODS = combineSelectors(
  MASHABLES,
  COOKED_FISH,
  COOKED_VEGETABLES,
  selectGroups('pea', 'spring_onion'),
);
const ROAST_MEATS = selectRaw('poultry', 'bone_in_meat', 'sausage');
const APPLE_PARTNERS = combineSelectors(
  SAUSAGES,
  selectGroups('poultry', 'bacon'),
  selectFoods('mackerel', 'pork', 'pork_chop', 'gammon', 'halloumi', 'chorizo'),
);
const ORCHARD_FRUIT = selectFoods('apple', 'pear');
const FRY_UP_FOODS = combineSelectors(
  CHIPS,
  POTATOES,
  selectGroups('sausage', 'bacon', 'cured_meat', 'mushroom', 'tomato', 'onion'),
);

const SAUSAGE_CUTS: Cut[] = [
  [selectRaw('sausage', 'bacon'), null],
  [selectCooked('sausage'), { verb: 'halve', suffix: 'lengthways' }],
];

/** Raw fish would disintegrate, and prawns and steak toughen, in a dish that is pressed flat. */
const PRESSED_FOODS = subtractSelector(
  FRIED_FOODS,
  combineSelectors(RAW_FISH, SHELLFISH, selectRaw('red_meat')),
);

const MAKE_MASH: Action[] = [
  {
    mentions: selectCooked('mash', 'potato'),
    text: 'Microwave {foods}, covered, for {minutes}, until piping hot.',
    heat: { method: 'reheat', isSeparate: true },
    startsStep: true,
  },
  {
    foods: selectGroups('potato'),
    text: 'Mash {foods} with the remaining oil and salt.',
  },
  { foods: MASH, text: 'Beat the remaining oil and salt into {foods}.' },
  { foods: selectGroups('fat', 'cream'), text: 'Stir in {foods}.' },
];

const GRILL_POTATO_TOPPING: Action = {
  foods: CHEESES,
  text: 'Spread over the filling in an ovenproof dish[, add {foods}] and grill for {minutes}, until golden.',
  heat: { method: 'bake', minMinutes: 4 },
  isRequired: true,
  startsStep: true,
};

export const BRITISH_DISHES: Dish[] = [
  {
    key: 'bangers_and_mash',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['[{style} ]bangers and mash[ with {extra}]'],
    requires: [
      { foods: SAUSAGES, isImplied: true },
      { foods: MASHABLES, minShare: 0.2, isImplied: true },
      { foods: VEGETABLES, minCount: 0, maxCount: 2, maxShare: 0.35 },
    ],
    maxGrams: 2200,
    isClassic: true,
    excludes: selectGroups('avocado', 'soft_vegetable'),
    actions: [
      boilFirst(RAW_POTATOES),
      {
        text: 'Heat half of the {oil} in a large frying pan on medium.',
        startsStep: true,
      },
      {
        ...FRY,
        otherFoods: combineSelectors(
          SAUSAGES,
          VEGETABLES,
          selectGroups('bacon'),
        ),
        emptyPanText: 'Fry {foods} for {minutes}, turning[, until {done}].',
        cuts: SAUSAGE_CUTS,
      },
      SEASON_WITH_HALF_SALT,
      ...MAKE_MASH,
      { foods: CHEESES, text: 'Fold in {foods}.' },
      { text: 'Pile everything from the pan on top.' },
      {
        foods: GRAVIES,
        text: 'Bubble {foods} in the pan for {minutes}, until piping hot, and pour over.',
        heat: { method: 'reheat', minMinutes: 2 },
      },
      ...serveHotSide(BAKED_BEANS),
      ...SERVE,
    ],
  },
  {
    key: 'cottage_pie',
    family: 'gratin',
    method: 'bake',
    presentation: 'gratin',
    titles: ['Potato-topped <foods> pie'],
    requires: [
      { foods: selectGroups('mince'), minShare: 0.15 },
      { foods: MASHABLES, minShare: 0.25, isImplied: true },
      {
        foods: selectGroups(
          'onion',
          'root',
          'mushroom',
          'tomato',
          'cooking_sauce',
          'sauced_bean',
        ),
      },
    ],
    maxGrams: 2200,
    preheatText: HEAT_GRILL,
    isClassic: true,
    actions: [
      boilFirst(RAW_POTATOES),
      HEAT_HALF_OF_OIL,
      FRY_FINELY_CUT,
      SEASON_WITH_HALF_SALT,
      ADD_READY_SAUCE,
      tossThrough(BAKED_BEANS),
      FOLD_IN_DELICATES,
      ...MAKE_MASH,
      GRILL_POTATO_TOPPING,
      ...SERVE,
    ],
  },
  {
    key: 'fishcakes',
    family: 'patties',
    method: 'pan_fry',
    presentation: 'patties',
    titles: ['<base> fishcakes[ with {extra}]'],
    requires: [
      { foods: COOKED_FISH },
      { foods: MASHABLES, minShare: 0.35, isImplied: true },
    ],
    maxGrams: 1300,
    isClassic: true,
    actions: [
      boilFirst(RAW_POTATOES),
      {
        foods: FISHCAKE_FOODS,
        text: 'Crush {foods} together with {seasoning+salt}.',
        startsStep: true,
      },
      {
        foods: selectGroups('flour'),
        text: 'Press firmly into small cakes[ and dust with {foods}].',
        isRequired: true,
      },
      HEAT_PAN,
      {
        mentions: FISHCAKE_FOODS,
        text: 'Fry the cakes for {minutes}, turning once, until golden, cooked through and piping hot.',
        heat: { method: 'pan_fry', minMinutes: 7 },
      },
      ...GARNISH,
      { ...SERVE_COLD_SIDES, foods: selectRaw('tomato', 'leafy_green') },
    ],
  },
  {
    key: 'bubble_and_squeak',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'frittata',
    titles: ['[{style} ]bubble and squeak[ with {extra}]'],
    requires: [
      { foods: CRUSHED_POTATOES, minShare: 0.38, isImplied: true },
      { foods: SQUEAK_GREENS, isImplied: true },
      { foods: selectFoods('sweet_potato'), minCount: 0, maxShare: 0.25 },
    ],
    maxGrams: 1500,
    excludes: combineSelectors(TOMATOES, PULSES),
    isClassic: true,
    actions: [
      boilFirst(RAW_POTATOES),
      HEAT_PAN,
      { ...FRY_FINELY_CUT, otherFoods: PRESSED_FOODS },
      SEASON,
      FOLD_IN_DELICATES,
      {
        foods: CRUSHED_POTATOES,
        text: 'Add {foods}, squash into a cake and fry for {minutes}, turning once, until golden, crisp and {done}.',
        endsStirring: true,
        heat: { method: 'pan_fry', minMinutes: 6 },
        startsStep: true,
      },
      COOK_EGGS_IN_HOLLOWS,
      ...MELT_CHEESE,
      ...serveHotSide(BAKED_BEANS),
      ...SERVE,
    ],
  },
  {
    key: 'fry_up',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'fried_eggs',
    titles: ['<base>[, <vegetable>] and <egg> fry-up'],
    requires: [{ foods: selectGroups('sausage', 'bacon') }, { foods: EGGS }],
    maxGrams: 1500,
    actions: [
      HEAT_PAN,
      {
        ...FRY,
        otherFoods: FRY_UP_FOODS,
        cuts: [
          ...SAUSAGE_CUTS,
          [selectRaw('tomato', 'mushroom'), { verb: 'halve' }],
          ...PAN_CUTS,
        ],
      },
      SEASON,
      FOLD_IN_DELICATES,
      COOK_EGGS_IN_HOLLOWS,
      ...serveHotSide(BAKED_BEANS),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'hash',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: [
      '<protein> and <base> hash[ with {extra}]',
      '<base>[ and <vegetable>] hash[ with {extra}]',
    ],
    requires: [
      { foods: POTATOES, minShare: 0.2 },
      { foods: FILLINGS },
      TOMATO_LIMIT,
    ],
    maxGrams: 1300,
    isClassic: true,
    actions: [
      HEAT_PAN,
      {
        ...FRY_FINELY_CUT,
        otherFoods: combineSelectors(PRESSED_FOODS, POTATOES),
      },
      SEASON,
      FOLD_IN_DELICATES,
      {
        text: 'Press everything flat and leave for {minutes}, until a crust forms.',
        heat: { method: 'pan_fry', minMinutes: 3 },
      },
      COOK_EGGS_IN_HOLLOWS,
      ...MELT_CHEESE,
      ...serveHotSide(BAKED_BEANS),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'kedgeree',
    family: 'fried_rice',
    method: 'pan_fry',
    presentation: 'bowl',
    titles: ['Kedgeree-style <base> rice[ with {food}]'],
    requires: [
      { foods: FISH },
      { foods: RICE, minShare: 0.2, isImplied: true },
    ],
    maxGrams: 1600,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      { ...FRY_FINELY_CUT, otherFoods: combineSelectors(SEAFOOD, VEGETABLES) },
      SEASON,
      {
        ...tossThrough(RICE),
        text: 'Gently fold in {foods} for {minutes}, keeping the flakes large, until piping hot.',
      },
      ENRICH,
      COOK_EGGS_IN_HOLLOWS,
      ...SERVE,
    ],
  },
  {
    key: 'pork_and_apple',
    family: 'seared',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: ['{protein} with fried {base}[ and {extra}]'],
    requires: [{ foods: ORCHARD_FRUIT }, { foods: APPLE_PARTNERS }],
    maxGrams: 1600,
    isClassic: true,
    actions: [
      HEAT_PAN,
      {
        ...FRY,
        otherFoods: combineSelectors(
          APPLE_PARTNERS,
          POTATOES,
          selectGroups(
            'bacon',
            'onion',
            'cabbage',
            'root',
            'stalk',
            'mushroom',
            'floret',
            'pod',
          ),
        ),
      },
      {
        foods: ORCHARD_FRUIT,
        text: 'Clear a space and fry {foods} for {minutes}, turning once, until golden and tender.',
        heat: { method: 'pan_fry', minMinutes: 4 },
        cuts: [[ORCHARD_FRUIT, { verb: 'cut', suffix: 'into thin wedges' }]],
        startsStep: true,
      },
      SEASON,
      FOLD_IN_DELICATES,
      GLAZE,
      ...serveHotSide(MASH),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'roast_dinner_traybake',
    family: 'traybake',
    method: 'bake',
    presentation: 'traybake',
    titles: ['One-tray <base> roast with {extras}'],
    requires: [
      { foods: ROAST_MEATS },
      { foods: combineSelectors(POTATOES, ROOTS) },
    ],
    maxGrams: 6000,
    preheatText: HEAT_OVEN,
    actions: [
      {
        text: 'Pour {oil} on to {trays} and put in the oven to heat.',
        startsStep: true,
      },
      rubWithSeasoning(combineSelectors(ROAST_MEATS, RAW_POTATOES, ROOTS)),
      {
        ...ROAST,
        foods: ORCHARD_FRUIT,
        text: 'Carefully turn {foods} in the hot oil and roast for {minutes}[, until {done}].',
      },
      {
        otherFoods: combineSelectors(
          FLAVOURINGS,
          FATS,
          selectGroups('sweetener'),
        ),
        text: 'Toss with {foods} and roast for {minutes} more.',
        heat: { method: 'bake', minMinutes: 2 },
      },
      ...FINISH_IN_OVEN,
      ...SERVE,
    ],
  },
  {
    key: 'vegetable_cheese_bake',
    family: 'gratin',
    method: 'bake',
    presentation: 'gratin',
    titles: ['<base> and <cheese> bake[ with {extra}]'],
    requires: [
      {
        foods: combineSelectors(
          selectGroups(
            'floret',
            'potato',
            'short_pasta',
            'cabbage',
            'mushroom',
          ),
          selectFoods('leek'),
        ),
        minShare: 0.25,
      },
      { foods: MELTING_CHEESES },
    ],
    maxGrams: 1800,
    preheatText: HEAT_GRILL,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      FRY_WITH_POTATOES,
      SEASON,
      FOLD_IN_DELICATES,
      tossThrough(selectGroups('short_pasta')),
      ENRICH,
      GRILL_WITH_CHEESE,
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'toastie',
    family: 'cheese_melt',
    method: 'pan_fry',
    presentation: 'sandwich',
    titles: ['<cheese>[ and <food>] toastie[ with {extra}]'],
    requires: [
      { foods: SLICED_BREAD, minShare: 0.2, isImplied: true },
      { foods: MELTING_CHEESES },
    ],
    maxGrams: 900,
    isClassic: true,
    actions: [
      { ...HEAT_PAN, text: 'Heat {oil+foods} in a frying pan on medium.' },
      FRY_FINELY_CUT,
      SEASON,
      FOLD_IN_DELICATES,
      {
        foods: SLICED_BREAD,
        text: 'Lay out {foods} and spoon the filling over half.',
        emptyPanText: 'Dip one side of {foods} in the oil.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      {
        foods: CHEESES,
        text: 'Sandwich with {foods} and fry for {minutes}, pressing down and turning once, until molten.',
        heat: { method: 'pan_fry', minMinutes: 4 },
      },
      ...SERVE,
    ],
  },
  {
    key: 'beans_on_toast',
    family: 'toast',
    method: 'pan_fry',
    presentation: 'toast',
    titles: ['[{style} ]{base} on toast[ with {food}]'],
    requires: [{ foods: BAKED_BEANS }, { foods: BREAD, isImplied: true }],
    maxGrams: 1600,
    isClassic: true,
    actions: [
      HEAT_POT,
      FRY_FINELY_CUT,
      SEASON,
      {
        foods: BAKED_BEANS,
        text: 'Add {foods} and bubble gently for {minutes}, until thick and piping hot.',
        heat: { method: 'pan_fry', minMinutes: 4 },
      },
      FOLD_IN_DELICATES,
      POACH_EGGS_IN_SAUCE,
      {
        foods: BREAD,
        text: 'Toast {foods} and spoon everything on top.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      ...FINISH_WITH_CHEESE,
      ...SERVE,
    ],
  },
  {
    key: 'eggy_bread',
    method: 'pan_fry',
    presentation: 'toast',
    titles: ['Savoury eggy bread[ with {extra}]'],
    requires: [
      { foods: SLICED_BREAD, minShare: 0.12, isImplied: true },
      { foods: EGGS, minShare: 0.15, isImplied: true },
    ],
    maxGrams: 800,
    actions: [
      BEAT_EGGS,
      {
        foods: SLICED_BREAD,
        text: 'Soak {foods} in the mixture.',
        cuts: BREAD_CUTS,
      },
      HEAT_PAN,
      {
        ...FRY,
        otherFoods: combineSelectors(
          GREENS,
          selectGroups(
            'sausage',
            'bacon',
            'cured_meat',
            'mushroom',
            'tomato',
            'onion',
            'pepper',
          ),
        ),
      },
      {
        foods: EGGS,
        text: 'Push everything aside and fry the soaked bread for {minutes}, turning once, until golden, with {foods} fully set.',
        endsStirring: true,
        emptyPanText:
          'Fry the soaked bread for {minutes}, turning once, until golden, with {foods} fully set.',
        heat: { method: 'pan_fry', minMinutes: 5 },
        startsStep: true,
      },
      ...FINISH_WITH_CHEESE,
      ...SERVE,
    ],
  },
  {
    key: 'broth',
    family: 'soup',
    method: 'simmer',
    presentation: 'soup',
    titles: ['Farmhouse <foods> broth[ with {extra}]'],
    requires: [
      {
        foods: selectGroups(
          'root',
          'potato',
          'onion',
          'cabbage',
          'stalk',
          'squash',
        ),
        minShare: 0.25,
      },

      ...SOUP_REQUIREMENTS,
    ],
    maxGrams: 2600,
    excludes: combineSelectors(SEAFOOD, selectGroups('tofu')),
    actions: [
      HEAT_POT,
      FRY_BASE,
      SEASON,
      ADD_HALF_OF_WATER,
      {
        ...SIMMER,
        foods: selectGroups('whole_grain', 'rice', 'mash'),
      },
      THICKEN_SOUP,
      REMOVE_BONES,
      ENRICH,
      { ...TOP_WITH_CHEESE, isSide: true },
      ...GARNISH,
      ...SERVE_BREAD,
    ],
  },
  {
    key: 'ploughmans',
    family: 'salad',
    method: 'assemble',
    presentation: 'plate',
    titles: ['<base> ploughman’s[ with {protein}]'],
    requires: [
      { foods: selectGroups('melting_cheese', 'crumbly_cheese') },
      { foods: BREAD, isImplied: true },
      { foods: SALAD_BASES },
    ],
    maxGrams: 1800,
    actions: [
      WHISK_DRESSING,
      {
        ...TOSS_SALAD,
        otherFoods: combineSelectors(SALAD_BASES, selectRaw('stalk', 'onion')),
        startsStep: false,
      },
      {
        ...TOP_SALAD,
        foods: BREAD,
        text: 'Heap on a board with {foods}.',
        cuts: [
          [
            selectGroups('melting_cheese', 'hard_cheese', 'crumbly_cheese'),
            null,
          ],
          ...BREAD_CUTS,
        ],
      },
      SERVE_COLD_SIDES,
    ],
  },
];
