import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
} from '../selectors';
import {
  BOIL_DRY_FOODS,
  BOIL_DRY_SIDE,
  COOK_DOWN_TOMATOES,
  ENRICH,
  FRY_WITH_POTATOES,
  HEAT_PAN,
  HEAT_WOK,
  REDUCE_SAUCE,
  SCRAMBLE_ASIDE,
  SEASON,
  STIR_FRY,
  TEMPER_SPICES,
  tossThrough,
  WILT_GREENS,
} from './actions/hob';
import { FINISH_IN_OVEN, MIX_SEASONED_OIL, ROAST } from './actions/oven';
import { SIMMER } from './actions/pot';
import { BOIL_POTATOES, MASHABLES } from './actions/potatoes';
import { SALAD_BASES, TOP_SALAD, TOSS_SALAD } from './actions/salad';
import {
  GARNISH,
  SERVE,
  SERVE_BREAD,
  SERVE_COLD_SIDES,
  SERVE_WITH_BREAD,
  serveHotSide,
  SQUEEZE_CITRUS,
  TOP_WITH_CHEESE,
} from './actions/serving';
import { BREAD_CUTS, FINE_CUTS } from './cuts';
import {
  COOKED_MEAT,
  COOKED_VEGETABLES,
  COOKING_SAUCES,
  DRY_LENTILS,
  EGGS,
  FATS,
  FILLINGS,
  FLATBREADS,
  FLAVOURINGS,
  GRAINS,
  MEAT_ALTERNATIVES,
  ONIONS,
  POTATOES,
  PULSES,
  RAW_FISH,
  RAW_MEAT,
  RICE,
  SEAFOOD,
  SHELLFISH,
  TOMATO_BASES,
  TOMATOES,
  VEGETABLES,
  WRAP_TOPPINGS,
} from './foodSets';
import type { Action, Dish } from './types';

const TIKKA_FOODS = combineSelectors(
  RAW_MEAT,
  RAW_FISH,
  selectRaw('bone_in_meat', 'frying_cheese', 'tofu'),
);
const BEANS = selectGroups('bean');
const MINCE = selectGroups('mince');
const CHAAT_BASES = combineSelectors(selectCooked('bean', 'potato'));
const DAL_FOODS = combineSelectors(
  VEGETABLES,
  selectGroups('potato'),
  PULSES,
  COOKED_MEAT,
  COOKING_SAUCES,
  selectGroups('stock'),
);
const TIKKI_FOODS = combineSelectors(
  MASHABLES,
  COOKED_VEGETABLES,
  PULSES,
  selectGroups('pea', 'spring_onion', 'aromatic', 'dry_spice', 'flour'),
);
const SERVE_WITH_RICE_OR_BREAD = [
  ...GARNISH,
  ...serveHotSide(GRAINS),
  ...SERVE_BREAD,
  SERVE_COLD_SIDES,
];
const FRY_IN_SPICES: Action = { ...FRY_WITH_POTATOES, emptyPanText: undefined };

const POUR_TARKA: Action = {
  otherFoods: combineSelectors(FLAVOURINGS, FATS),
  text: 'Heat {oil} in a small pan, sizzle {foods+seasoning} for {minutes} and pour over the top.',
  heat: { method: 'pan_fry' },
  isRequired: true,
  startsStep: true,
};

const SIMMER_DAL: Action[] = [
  {
    text: 'Bring {water} to the boil in a large saucepan with {salt}.',
    startsStep: true,
  },
  {
    ...SIMMER,
    foods: DRY_LENTILS,
    otherFoods: DAL_FOODS,
    text: '[Add {foods} and ]simmer uncovered for {minutes}[, until {done}].',
    startsStep: false,
  },
];

export const INDIAN_DISHES: Dish[] = [
  {
    key: 'khichdi',
    family: 'soup',
    method: 'simmer',
    presentation: 'stew',
    titles: ['Khichdi with {food}', 'Rice and lentil khichdi'],
    requires: [
      { foods: DRY_LENTILS, isImplied: true },
      { foods: selectRaw('rice'), isImplied: true },
      { foods: selectRaw('rice', 'lentil'), minShare: 0.55 },
    ],
    maxGrams: 2000,
    actions: [
      SIMMER_DAL[0],
      { ...SIMMER_DAL[1], foods: selectRaw('rice', 'lentil') },
      { text: 'Beat with a spoon until soft and creamy.' },
      POUR_TARKA,
      ...SERVE,
    ],
  },
  {
    key: 'dal',
    family: 'soup',
    method: 'simmer',
    presentation: 'stew',
    titles: ['Tarka dal[ with {extras}]'],
    requires: [{ foods: DRY_LENTILS, minShare: 0.4, isImplied: true }],
    maxGrams: 2200,
    actions: [
      ...SIMMER_DAL,
      { text: 'Stir hard to thicken.' },
      ENRICH,
      POUR_TARKA,
      ...SERVE_WITH_RICE_OR_BREAD,
    ],
  },
  {
    key: 'dal_fry',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'stew',
    titles: ['Dry dal fry[ with {extras}]'],
    requires: [
      { foods: selectGroups('lentil'), minShare: 0.2, isImplied: true },
    ],
    maxGrams: 1800,
    actions: [
      { ...BOIL_DRY_FOODS[0], mentions: DRY_LENTILS },
      ...TEMPER_SPICES,
      { ...FRY_IN_SPICES, cuts: FINE_CUTS },
      COOK_DOWN_TOMATOES,
      {
        ...tossThrough(selectGroups('lentil')),
        text: 'Add {foods} and fry for {minutes}, mashing lightly, until piping hot.',
        startsStep: true,
      },
      WILT_GREENS,
      ENRICH,
      ...SERVE_WITH_RICE_OR_BREAD,
    ],
  },
  {
    key: 'keema',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: ['<base> keema[ with {extras}]'],
    requires: [{ foods: MINCE, minShare: 0.15 }],
    maxGrams: 1800,
    actions: [
      ...BOIL_DRY_FOODS,
      ...TEMPER_SPICES,
      { ...FRY_IN_SPICES, cuts: FINE_CUTS },
      COOK_DOWN_TOMATOES,
      WILT_GREENS,
      {
        text: 'Turn up the heat for {minutes}, until dry and catching at the edges.',
        heat: { method: 'pan_fry', minMinutes: 2 },
      },
      ...SERVE_WITH_RICE_OR_BREAD,
    ],
  },
  {
    key: 'bean_masala',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'stew',
    titles: ['<base> masala[ with {extras}]'],
    requires: [
      { foods: BEANS, minShare: 0.2 },
      { foods: combineSelectors(TOMATO_BASES, COOKING_SAUCES) },
    ],
    maxGrams: 2200,
    actions: [
      ...BOIL_DRY_FOODS,
      ...TEMPER_SPICES,
      { ...FRY_IN_SPICES, cuts: FINE_CUTS },
      COOK_DOWN_TOMATOES,
      {
        ...tossThrough(BEANS),
        text: 'Stir in {foods} for {minutes}, crushing a few, until piping hot.',
        startsStep: true,
      },
      WILT_GREENS,
      ENRICH,
      ...SERVE_WITH_RICE_OR_BREAD,
    ],
  },
  {
    key: 'jalfrezi',
    family: 'stir_fry',
    method: 'stir_fry',
    presentation: 'wok',
    titles: ['<protein> jalfrezi[ with {extras}]'],
    requires: [
      { foods: selectRaw('pepper') },
      {
        foods: combineSelectors(
          selectGroups('poultry', 'red_meat'),
          SHELLFISH,
          MEAT_ALTERNATIVES,
        ),
      },
    ],
    maxGrams: 1600,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_WOK,
      STIR_FRY,
      SEASON,
      {
        foods: TOMATOES,
        text: 'Toss in {foods} for {minutes}, until soft at the edges.',
        heat: { method: 'stir_fry' },
      },
      REDUCE_SAUCE,
      WILT_GREENS,
      ...SERVE_WITH_RICE_OR_BREAD,
    ],
  },
  {
    key: 'bhuna',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'stew',
    titles: ['<food> bhuna[ with {extra}]'],
    requires: [
      { foods: TOMATO_BASES, minShare: 0.15, isImplied: true },
      {
        foods: combineSelectors(
          selectGroups(
            'poultry',
            'red_meat',
            'mushroom',
            'soft_vegetable',
            'floret',
            'potato',
          ),
          SEAFOOD,
          MEAT_ALTERNATIVES,
        ),
      },
    ],
    maxGrams: 2000,
    actions: [
      ...BOIL_DRY_FOODS,
      ...TEMPER_SPICES,
      FRY_IN_SPICES,
      {
        ...COOK_DOWN_TOMATOES,
        text: 'Add {foods} and fry hard for {minutes}, until thick, clinging and piping hot.',
        startsStep: true,
      },
      WILT_GREENS,
      ENRICH,
      ...SERVE_WITH_RICE_OR_BREAD,
    ],
  },
  {
    key: 'pulao',
    family: 'fried_rice',
    method: 'pan_fry',
    presentation: 'bowl',
    titles: ['<foods> pulao'],
    requires: [
      { foods: RICE, minShare: 0.15, isImplied: true },
      { foods: combineSelectors(FILLINGS, POTATOES) },
    ],
    maxGrams: 1800,
    actions: [
      ...BOIL_DRY_FOODS,
      ...TEMPER_SPICES,
      { ...FRY_IN_SPICES, cuts: FINE_CUTS },
      WILT_GREENS,
      SCRAMBLE_ASIDE,
      {
        foods: combineSelectors(RICE, selectGroups('dried_fruit')),
        text: 'Fold in {foods}, cover tightly and steam on low for {minutes}, until piping hot.',
        heat: { method: 'pan_fry', minMinutes: 4 },
        startsStep: true,
      },
      ...SERVE,
    ],
  },
  {
    key: 'tikka_traybake',
    family: 'traybake',
    method: 'bake',
    presentation: 'traybake',
    titles: ['<base> tikka traybake[ with {extras}]'],
    requires: [{ foods: TIKKA_FOODS }],
    maxGrams: 6000,
    actions: [
      { text: 'Heat the oven to 240°C (220°C fan).' },
      {
        ...MIX_SEASONED_OIL,
        foods: selectFoods('yoghurt', 'greek_yoghurt'),
        text: 'Mix {oil} with {foods+seasoning+salt} for a marinade.',
      },
      {
        ...ROAST,
        text: 'Coat {foods} in it and roast, well spaced on {trays}, for {minutes}[, until {done}].',
        heat: {
          method: 'bake',
          minMinutes: 12,
          addedMinutes: 3,
          optionalMinutes: 5,
          appearance: 'charred',
        },
      },
      FINISH_IN_OVEN[0],
      ...BOIL_DRY_SIDE,
      ...SERVE_WITH_RICE_OR_BREAD,
    ],
  },
  {
    key: 'bhurji',
    family: 'scramble',
    method: 'pan_fry',
    presentation: 'scramble',
    titles: ['<base> bhurji with {extras}'],
    requires: [{ foods: EGGS, minShare: 0.2 }, { foods: VEGETABLES }],
    maxGrams: 1300,
    actions: [
      ...BOIL_DRY_FOODS,
      ...TEMPER_SPICES,
      { ...FRY_IN_SPICES, cuts: FINE_CUTS },
      WILT_GREENS,
      {
        foods: EGGS,
        text: 'Crack in {foods} and stir briskly for {minutes}, until set in small, dry curds.',
        heat: { method: 'pan_fry' },
        cuts: [[EGGS, null]],
        startsStep: true,
      },
      TOP_WITH_CHEESE,
      ...SERVE_WITH_RICE_OR_BREAD,
    ],
  },
  {
    key: 'kathi_rolls',
    family: 'wrap',
    method: 'pan_fry',
    presentation: 'wrap',
    titles: ['<foods> kathi rolls'],
    requires: [
      { foods: FLATBREADS, minShare: 0.12, isImplied: true },
      { foods: combineSelectors(FILLINGS, POTATOES) },
    ],
    maxGrams: 1500,
    actions: [
      ...TEMPER_SPICES,
      FRY_IN_SPICES,
      WILT_GREENS,
      SCRAMBLE_ASIDE,
      {
        foods: FLATBREADS,
        text: 'Lift out the filling and turn {foods} in the spiced oil until blistered.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      {
        otherFoods: WRAP_TOPPINGS,
        text: 'Fill[, add {foods}] and roll up tightly.',
        isRequired: true,
      },
      ...SERVE,
    ],
  },
  {
    key: 'aloo_tikki',
    family: 'patties',
    method: 'pan_fry',
    presentation: 'patties',
    titles: ['Aloo tikki[ with {extras}]'],
    requires: [{ foods: MASHABLES, minShare: 0.55, isImplied: true }],
    maxGrams: 1200,
    actions: [
      BOIL_POTATOES,
      {
        foods: TIKKI_FOODS,
        text: 'Crush {foods} with {seasoning+salt}.',
        startsStep: true,
      },
      { text: 'Shape into small, flat patties.' },
      HEAT_PAN,
      {
        mentions: TIKKI_FOODS,
        text: 'Fry the patties for {minutes}, turning once, until crusty, cooked through and piping hot.',
        heat: { method: 'pan_fry', minMinutes: 6 },
      },
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'sabzi',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: ['<vegetables> sabzi[ with {extra}]'],
    requires: [
      {
        foods: selectRaw(
          'potato',
          'root',
          'squash',
          'floret',
          'cabbage',
          'pod',
          'pepper',
          'soft_vegetable',
          'mushroom',
        ),
        minShare: 0.35,
      },
    ],
    maxGrams: 1800,
    actions: [
      ...BOIL_DRY_FOODS,
      ...TEMPER_SPICES,
      {
        ...FRY_IN_SPICES,
        text: 'Stir in {foods}, cover and cook for {minutes}, shaking now and then[, until {done}].',
      },
      WILT_GREENS,
      {
        text: 'Fry uncovered for {minutes}, until dry and lightly browned.',
        heat: { method: 'pan_fry', minMinutes: 2 },
        startsStep: true,
      },
      ...SERVE_WITH_RICE_OR_BREAD,
    ],
  },
  {
    key: 'chaat',
    family: 'salad',
    method: 'assemble',
    presentation: 'salad',
    titles: ['<bases> chaat[ with {extras}]'],
    requires: [
      { foods: CHAAT_BASES, minShare: 0.25 },
      { foods: combineSelectors(SALAD_BASES, ONIONS) },
    ],
    maxGrams: 1800,
    actions: [
      {
        text: 'Warm {oil} with {seasoning} for {minutes}, until fragrant.',
        heat: { method: 'pan_fry' },
        startsStep: true,
      },
      {
        foods: CHAAT_BASES,
        text: 'Pour over {foods} in a bowl, add {salt} and crush lightly.',
      },
      TOSS_SALAD,
      { otherFoods: selectGroups('cold_sauce'), text: 'Spoon over {foods}.' },
      TOP_SALAD,
      SQUEEZE_CITRUS,
      ...SERVE_BREAD,
      SERVE_COLD_SIDES,
    ],
  },
];
