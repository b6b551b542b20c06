import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
} from '../../selectors';
import { BOIL_DRY_FOODS, BOIL_DRY_SIDE } from '../actions/boiling';
import { BEAT_EGGS } from '../actions/eggs';
import {
  ADD_FLAVOURINGS,
  ENRICH,
  FOLD_IN_DELICATES,
  FRY,
  FRY_FINELY_CUT,
  FRY_IN_SAME_PAN,
  FRY_WITH_POTATOES,
  HEAT_PAN,
  SEASON,
} from '../actions/hob';
import {
  FINISH_IN_OVEN,
  grillOnSkewers,
  HEAT_GRILL,
  HEAT_OVEN,
  MIX_SEASONED_OIL,
  ROAST,
} from '../actions/oven';
import {
  ADD_HALF_OF_WATER,
  FRY_BASE,
  HEAT_POT,
  SIMMER,
  SOUP_REQUIREMENTS,
} from '../actions/pot';
import { TOP_SALAD, TOSS_SALAD, WHISK_DRESSING } from '../actions/salad';
import {
  ADD_READY_SAUCE,
  BROWN_FOR_STEWING,
  FINISH_FILLING,
  STEW_IN_SAUCE,
  STEW_WITH_EGGS,
} from '../actions/sauces';
import {
  FINISH_WITH_CHEESE,
  GARNISH,
  SERVE,
  SERVE_BREAD,
  SERVE_COLD_SIDES,
  SERVE_WITH_BREAD,
  serveHotSide,
  serveWithSides,
  SQUEEZE_CITRUS,
  TOP_WITH_CHEESE,
} from '../actions/serving';
import {
  BREAD_CUTS,
  FINE_CUTS,
  OVEN_CUTS,
  POT_CUTS,
  SALAD_CUTS,
} from '../cuts';
import {
  CHEESES,
  COOKED_POTATOES,
  DRY_LENTILS,
  EGGS,
  FLATBREADS,
  FLAVOURINGS,
  GRAINS,
  GREENS,
  ONIONS,
  PAN_FOODS,
  POTATOES,
  PULSES,
  RAW_FISH,
  RAW_MEAT,
  RAW_MINCE,
  RICE,
  SEAFOOD,
  SHELLFISH,
  TOMATO_BASES,
  TOMATOES,
  VEGETABLES,
} from '../foodSets';
import type { Action, Dish } from '../types';

const WHOLE_POTATOES = selectGroups('potato');
const RATATOUILLE_VEGETABLES = selectRaw('soft_vegetable', 'pepper', 'onion');
const ROASTING_VEGETABLES = selectRaw(
  'soft_vegetable',
  'pepper',
  'onion',
  'tomato',
  'root',
  'squash',
  'floret',
  'potato',
);
const SKEWERED_FOODS = combineSelectors(RAW_MEAT, selectRaw('frying_cheese'));
const CHOPPED_VEGETABLES = selectRaw('tomato', 'salad_vegetable', 'pepper');
const SERVE_WITH_GRAINS = [...serveWithSides(GRAINS)];

const TOSS_CHOPPED_SALAD: Action = {
  ...TOSS_SALAD,
  cuts: [
    [
      combineSelectors(CHOPPED_VEGETABLES, selectRaw('avocado')),
      { verb: 'dice' },
    ],
    ...SALAD_CUTS,
  ],
};

export const MEDITERRANEAN_DISHES: Dish[] = [
  {
    key: 'shakshuka',
    family: 'stew',
    method: 'pan_fry',
    presentation: 'eggs_in_sauce',
    titles: ['Shakshuka[ with {food}]'],
    requires: [
      { foods: EGGS, maxShare: 0.5, isImplied: true },
      { foods: TOMATO_BASES, minShare: 0.33, isImplied: true },
    ],
    maxGrams: 1800,
    isClassic: true,

    actions: [
      HEAT_PAN,
      BROWN_FOR_STEWING,
      SEASON,
      ...STEW_WITH_EGGS,
      ...FINISH_WITH_CHEESE,
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'spanish_omelette',
    family: 'omelette',
    method: 'pan_fry',
    presentation: 'frittata',
    titles: ['Spanish omelette[ with {extra}]'],
    requires: [
      { foods: EGGS, minShare: 0.22, isImplied: true },
      { foods: POTATOES, isImplied: true },
    ],
    maxGrams: 1500,
    isClassic: true,
    actions: [
      BEAT_EGGS,
      {
        ...HEAT_PAN,
        text: 'Heat {oil+foods} in a non-stick frying pan on medium.',
      },
      {
        ...FRY_WITH_POTATOES,
        cuts: [
          [combineSelectors(WHOLE_POTATOES, ONIONS), { verb: 'thinly slice' }],
          ...FINE_CUTS,
        ],
      },
      ADD_FLAVOURINGS,
      FOLD_IN_DELICATES,
      {
        foods: combineSelectors(EGGS, CHEESES),
        text: 'Add {foods}, cover and cook on low for {minutes}.',
        endsStirring: true,
        heat: { method: 'pan_fry', minMinutes: 5 },
        startsStep: true,
      },
      {
        text: 'Flip with a plate and cook for {minutes} more, until set in the middle.',
        heat: { method: 'pan_fry', minMinutes: 3 },
      },
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'paella_rice',
    family: 'fried_rice',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: ['Spanish-style {base} with {foods}'],
    requires: [
      { foods: RICE, minShare: 0.2 },
      {
        foods: combineSelectors(
          SHELLFISH,
          selectGroups('poultry', 'white_fish'),
          selectFoods('chorizo'),
        ),
      },
      {
        foods: selectGroups('pepper', 'pea', 'pod', 'tomato', 'tinned_tomato'),
      },
    ],
    maxGrams: 1700,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      FRY,
      SEASON,
      ...FINISH_FILLING,
      {
        foods: RICE,
        text: 'Stir in {foods}, spread flat and leave for {minutes}, until crackling underneath and piping hot.',
        heat: { method: 'pan_fry', minMinutes: 5 },
        startsStep: true,
      },
      ...SERVE,
    ],
  },
  {
    key: 'pilaf',
    family: 'fried_rice',
    method: 'pan_fry',
    presentation: 'bowl',
    titles: ['Pilaf-style {base} with {foods}'],
    requires: [
      { foods: GRAINS, minShare: 0.15 },
      { foods: combineSelectors(PAN_FOODS, GREENS, DRY_LENTILS) },
    ],
    maxGrams: 1900,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      FRY_FINELY_CUT,
      SEASON,
      ADD_READY_SAUCE,
      FOLD_IN_DELICATES,
      {
        foods: combineSelectors(
          GRAINS,
          DRY_LENTILS,
          selectGroups('dried_fruit'),
        ),
        text: 'Stir in {foods} until piping hot, then cover and leave on low for {minutes}. Fluff with a fork.',
        heat: { method: 'pan_fry', minMinutes: 4 },
        startsStep: true,
      },
      ...FINISH_WITH_CHEESE,
      ...SERVE,
    ],
  },
  {
    key: 'kofte',
    family: 'seared',
    method: 'pan_fry',
    presentation: 'patties',
    titles: ['<base> köfte[ with {extras}]'],
    requires: [{ foods: RAW_MINCE, minShare: 0.33, maxCount: 1 }],
    maxGrams: 1500,
    actions: [
      {
        foods: combineSelectors(RAW_MINCE, FLAVOURINGS),
        text: 'Knead {foods} with {seasoning+salt}, then shape into small, flat ovals.',
        cuts: [[RAW_MINCE, null]],
        resultName: 'köfte',
      },
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      {
        foods: RAW_MINCE,
        text: 'Fry {foods} for {minutes}, turning, until browned and cooked through. Lift out.',
        heat: { method: 'pan_fry', minMinutes: 10, isSeparate: true },
      },
      {
        ...FRY_IN_SAME_PAN,
        otherFoods: combineSelectors(VEGETABLES, PULSES, COOKED_POTATOES),
      },
      {
        text: 'Put the köfte back on top.',
        emptyPanText: 'Spoon the pan juices over.',
      },
      ...FINISH_WITH_CHEESE,
      ...SERVE_WITH_GRAINS,
    ],
  },
  {
    key: 'souvlaki',
    family: 'grilled',
    method: 'bake',
    presentation: 'plate',
    titles: ['<base> souvlaki[ with {extras}]'],
    requires: [{ foods: SKEWERED_FOODS, minShare: 0.3, maxCount: 1 }],
    maxGrams: 1800,
    preheatText: HEAT_GRILL,
    excludes: selectFoods('leek', 'aubergine'),
    actions: [
      ...BOIL_DRY_FOODS,
      MIX_SEASONED_OIL,
      ...grillOnSkewers(
        combineSelectors(
          SKEWERED_FOODS,
          RATATOUILLE_VEGETABLES,
          selectRaw('mushroom'),
        ),
      ),
      { ...TOP_WITH_CHEESE, otherFoods: selectGroups('crumbly_cheese') },

      ...GARNISH,
      ...serveHotSide(GRAINS),
      ...SERVE_BREAD,
      { ...SERVE_COLD_SIDES, foods: selectRaw('tomato', 'leafy_green') },
    ],
  },
  {
    key: 'fish_plaki',
    family: 'traybake',
    method: 'bake',
    presentation: 'traybake',
    titles: ['Greek baked {base} with {extras}'],
    requires: [{ foods: RAW_FISH }, { foods: TOMATOES }],
    maxGrams: 2000,
    preheatText: HEAT_OVEN,
    actions: [
      ...BOIL_DRY_FOODS,
      MIX_SEASONED_OIL,
      {
        ...ROAST,
        otherFoods: combineSelectors(
          SEAFOOD,
          ROASTING_VEGETABLES,
          selectCooked('potato'),
          PULSES,
        ),
        text: 'Layer {foods} snugly in a baking dish with the oil and bake for {minutes}[, until {done}].',
        laterText:
          'Lay {foods} on top, baste and bake for {minutes}[, until {done}].',
        cuts: [
          [
            selectRaw(
              'tomato',
              'onion',
              'potato',
              'pepper',
              'soft_vegetable',
              'root',
            ),
            { verb: 'thinly slice' },
          ],
          ...OVEN_CUTS,
        ],
      },
      ...FINISH_IN_OVEN,

      ...SERVE_WITH_GRAINS,
    ],
  },
  {
    key: 'ratatouille',
    family: 'stew',
    method: 'pan_fry',
    presentation: 'stew',
    titles: ['Quick <base> ratatouille[ with {extra}]'],
    requires: [
      { foods: selectRaw('soft_vegetable'), minShare: 0.2 },
      { foods: TOMATO_BASES, minShare: 0.15, isImplied: true },
    ],
    maxGrams: 2200,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      { ...BROWN_FOR_STEWING, cuts: POT_CUTS },
      SEASON,
      ...STEW_IN_SAUCE,
      ...FINISH_WITH_CHEESE,
      ...SERVE_WITH_GRAINS,
    ],
  },
  {
    key: 'patatas_bravas',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['Patatas bravas[ with {food}]'],
    requires: [
      { foods: POTATOES, minShare: 0.3, isImplied: true },
      { foods: TOMATO_BASES, minShare: 0.25, isImplied: true },
    ],
    maxGrams: 1500,
    actions: [
      HEAT_PAN,
      {
        ...FRY_WITH_POTATOES,
        heat: { method: 'pan_fry', isSeparate: true, appearance: 'crisp' },
      },
      { text: 'Lift on to a warm plate.' },
      SEASON,
      ...STEW_IN_SAUCE,
      { mentions: POTATOES, text: 'Spoon over {foods}.' },
      ...FINISH_WITH_CHEESE,
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'bean_stew',
    family: 'soup',
    method: 'simmer',
    presentation: 'stew',
    titles: ['Brothy <base> stew with {extras}'],
    requires: [
      { foods: combineSelectors(PULSES, DRY_LENTILS), minShare: 0.2 },
      { foods: combineSelectors(VEGETABLES, TOMATO_BASES) },
      ...SOUP_REQUIREMENTS,
    ],
    maxGrams: 2400,
    excludes: selectGroups('oily_fish'),
    actions: [
      HEAT_POT,
      FRY_BASE,
      SEASON,
      ADD_HALF_OF_WATER,
      {
        ...SIMMER,
        foods: selectGroups('rice', 'whole_grain', 'short_pasta'),
      },
      {
        mentions: combineSelectors(PULSES, DRY_LENTILS),
        text: 'Crush a third of {foods} to thicken it.',
        startsStep: true,
      },
      ENRICH,
      ...FINISH_WITH_CHEESE,
      ...GARNISH,
      ...SERVE_BREAD,
    ],
  },
  {
    key: 'roast_vegetables',
    family: 'traybake',
    method: 'bake',
    presentation: 'traybake',
    titles: ['Roast {bases}[ with {extra}]'],
    requires: [{ foods: ROASTING_VEGETABLES, minCount: 2, minShare: 0.4 }],
    maxGrams: 6000,
    preheatText: HEAT_OVEN,
    actions: [
      MIX_SEASONED_OIL,
      {
        ...ROAST,
        heat: {
          method: 'bake',
          minMinutes: 16,
          minFirmVegetableMinutes: 20,
          addedMinutes: 5,
          optionalMinutes: 8,
          appearance: 'caramelised',
        },
      },
      FINISH_IN_OVEN[0],
      ...BOIL_DRY_SIDE,
      {
        foods: combineSelectors(GRAINS, selectGroups('short_pasta')),
        text: 'Stir {foods} through the roasting juices and bake for {minutes}, until piping hot.',
        heat: { method: 'bake', minMinutes: 2, addedMinutes: 2 },
        startsStep: true,
      },
      ...FINISH_WITH_CHEESE,
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'sizzled_shellfish',
    family: 'seared',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: ['Tapas-style sizzling {base}[ with {extras}]'],
    requires: [{ foods: selectRaw('shellfish'), minShare: 0.2 }],
    maxGrams: 1200,
    isClassic: true,
    homeStyles: ['mediterranean'],
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      FRY_WITH_POTATOES,
      {
        foods: SHELLFISH,
        text: 'Turn the heat to high, add {foods} and sizzle for {minutes}, until {done}.',
        heat: { method: 'pan_fry' },
      },
      SEASON,
      FOLD_IN_DELICATES,
      ...SERVE_WITH_GRAINS,
    ],
  },
  {
    key: 'fattoush',
    family: 'salad',
    method: 'assemble',
    presentation: 'salad',
    titles: ['Fattoush with {foods}'],
    requires: [
      { foods: FLATBREADS, isImplied: true },
      { foods: CHOPPED_VEGETABLES, minShare: 0.25 },
    ],
    maxGrams: 2000,
    actions: [
      WHISK_DRESSING,
      TOSS_CHOPPED_SALAD,
      {
        foods: FLATBREADS,
        text: 'Toast {foods} until brittle, snap into shards and toss through just before eating.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      TOP_SALAD,
      SQUEEZE_CITRUS,
    ],
  },
  {
    key: 'chopped_salad',
    family: 'salad',
    method: 'assemble',
    presentation: 'salad',
    titles: ['Chopped <bases> salad[ with {extras}]'],
    requires: [{ foods: CHOPPED_VEGETABLES, minShare: 0.25 }],
    maxGrams: 2200,
    actions: [
      WHISK_DRESSING,
      {
        ...TOSS_CHOPPED_SALAD,
        foods: selectCooked('whole_grain', 'couscous', 'short_pasta', 'potato'),
        text: 'Add {foods} and toss until the juices run into the dressing.',
      },
      TOP_SALAD,
      SQUEEZE_CITRUS,
      ...SERVE_BREAD,
      SERVE_COLD_SIDES,
    ],
  },
];
