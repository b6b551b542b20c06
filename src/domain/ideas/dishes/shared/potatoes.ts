import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
  subtractSelector,
} from '../../selectors';
import { boilFirst } from '../actions/boiling';
import {
  COOK_EGGS_IN_HOLLOWS,
  ENRICH,
  FOLD_IN_DELICATES,
  FRY,
  FRY_FINELY_CUT,
  HEAT_HALF_OF_OIL,
  HEAT_PAN,
  HEAT_SPOONED_FILLINGS,
  SEASON,
  SEASON_RAW_PROTEIN,
  SEASON_WITH_HALF_SALT,
} from '../actions/hob';
import { FINISH_UNDER_GRILL, HEAT_GRILL, HEAT_OVEN } from '../actions/oven';
import {
  FINISH_WITH_CHEESE,
  MELT_CHEESE,
  SERVE,
  serveHotSide,
  TOP_WITH_CHEESE,
} from '../actions/serving';
import { PAN_CUTS, WHOLE_CHOPS } from '../cuts';
import {
  CHEESES,
  CHIPS,
  COLD_CUTS,
  COOKED_FISH,
  COOKED_POTATOES,
  COOKED_VEGETABLES,
  EGGS,
  FATS,
  FILLINGS,
  FISH,
  FRIED_FOODS,
  GREENS,
  MASH,
  MELTING_CHEESES,
  PROTEINS,
  PULSES,
  RAW_FISH,
  RAW_POTATOES,
  ROOTS,
  SPOONED_FILLINGS,
} from '../foodSets';
import type { Dish } from '../types';

const CRUSHED_VEGETABLES = selectRaw('potato', 'squash', 'pea');
const MASH_TOPPINGS = selectGroups(
  'poultry',
  'red_meat',
  'mince',
  'bacon',
  'frying_cheese',
  'mushroom',
);
const PATTY_FILLINGS = combineSelectors(
  COLD_CUTS,
  COOKED_FISH,
  COOKED_VEGETABLES,
  CHEESES,
  selectGroups('spring_onion', 'aromatic', 'flour'),
);
const BAKING_POTATOES = selectFoods('potato', 'sweet_potato');
const PILED_FOODS = combineSelectors(FRIED_FOODS, GREENS);

/** Dishes built on potatoes, chips or mash. */
export const POTATO_DISHES: Dish[] = [
  {
    key: 'baked_potatoes',
    method: 'bake',
    presentation: 'stuffed',
    titles: ['Jacket {base} with {extras}'],
    // A microwave cooks no more than this in its minutes.
    requires: [
      { foods: BAKING_POTATOES, minShare: 0.3, maxGrams: 700 },
      { foods: COOKED_POTATOES, minCount: 0, maxCount: 0 },
      {
        foods: combineSelectors(
          SPOONED_FILLINGS,
          CHEESES,
          COOKED_FISH,
          selectGroups(
            'mince',
            'bacon',
            'mushroom',
            'tomato',
            'pepper',
            'avocado',
          ),
          selectFoods('leek', 'chorizo'),
        ),
      },
    ],
    maxGrams: 1800,
    preheatText: HEAT_OVEN,
    excludes: combineSelectors(RAW_FISH, ROOTS, selectGroups('tofu')),
    actions: [
      {
        foods: BAKING_POTATOES,
        text: 'Microwave {foods} for about {minutes}, turning once, until a knife slides in.',
        heat: {
          method: 'bake',
          phase: 'start',
          minMinutes: 8,
          gramsPerMinute: 43,
          isSeparate: true,
        },
        cuts: [[BAKING_POTATOES, { verb: 'prick' }]],
        startsStep: true,
      },
      {
        text: 'Rub with half of the {oil} and bake for {minutes}, until crisp and tender.',
        heat: {
          method: 'bake',
          phase: 'finish',
          minMinutes: 8,
          isSeparate: true,
        },
      },
      {
        text: 'Meanwhile, heat the remaining oil in {pan} on medium-high.',
        startsStep: true,
      },
      FRY_FINELY_CUT,
      SEASON,
      HEAT_SPOONED_FILLINGS,
      {
        foods: BAKING_POTATOES,
        text: 'Split and fluff {foods}, then spoon everything over.',
        startsStep: true,
      },
      { ...TOP_WITH_CHEESE, otherFoods: FATS },
      ...FINISH_WITH_CHEESE,
      ...SERVE,
    ],
  },
  {
    key: 'loaded_chips',
    method: 'pan_fry',
    presentation: 'plate',
    titles: [
      '{rawProtein} and {base}[ with {extra}]',
      'Fried {egg} and {base}[ with {extra}]',
      'Loaded {base} with {extras}',
    ],
    requires: [
      { foods: CHIPS },
      { foods: selectCooked('cooked_potato') },
      {
        foods: combineSelectors(
          PROTEINS,
          EGGS,
          CHEESES,
          selectGroups('onion', 'pepper'),
        ),
      },
    ],
    maxGrams: 1500,
    excludes: combineSelectors(
      FISH,
      PULSES,
      selectGroups('root', 'squash', 'stalk'),
    ),
    actions: [
      SEASON_RAW_PROTEIN,
      HEAT_PAN,
      {
        foods: CHIPS,
        text: 'Fry {foods} for {minutes}, until crisp and {done}. Keep warm.',
        heat: { method: 'pan_fry', minMinutes: 4, isSeparate: true },
      },
      {
        ...FRY,
        cuts: [WHOLE_CHOPS, ...PAN_CUTS],
        startsStep: true,
      },
      SEASON,
      FOLD_IN_DELICATES,
      COOK_EGGS_IN_HOLLOWS,
      {
        mentions: CHIPS,
        text: 'Return {foods} to the pan and spoon the topping over them.',
        emptyPanText: 'Toss {foods} in the seasoned oil.',
      },
      ...MELT_CHEESE,
      ...serveHotSide(selectGroups('sauced_bean')),
      ...SERVE,
    ],
  },
  {
    key: 'crushed_potatoes',
    family: 'patties',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['Smashed {base} with {extras}', 'Crispy smashed {base}'],
    requires: [{ foods: selectGroups('potato'), minShare: 0.35 }],
    maxGrams: 1400,
    actions: [
      boilFirst(RAW_POTATOES),
      HEAT_PAN,
      {
        ...FRY,
        otherFoods: combineSelectors(
          subtractSelector(FRIED_FOODS, RAW_FISH),
          GREENS,
        ),
        heat: { method: 'pan_fry', isSeparate: true },
      },
      {
        mentions: combineSelectors(FRIED_FOODS, GREENS),
        text: 'Lift out and keep warm.',
      },
      {
        foods: selectGroups('potato'),
        text: 'Squash {foods} flat in the oil and fry for {minutes}, turning once, until crisp and piping hot.',
        heat: { method: 'pan_fry', minMinutes: 7 },
        cuts: [[selectCooked('potato'), { verb: 'halve' }]],
        startsStep: true,
      },
      {
        text: 'Sprinkle with {seasoning+salt} and turn once more in the hot oil.',
      },
      {
        mentions: combineSelectors(FRIED_FOODS, GREENS),
        text: 'Pile {foods} back on top.',
      },
      { ...TOP_WITH_CHEESE, foods: COOKED_FISH },
      ...SERVE,
    ],
  },
  {
    key: 'rosti',
    method: 'pan_fry',
    presentation: 'patties',
    titles: ['<base> rösti with {extras}', 'Crisp <base> rösti'],
    requires: [
      { foods: RAW_POTATOES, minShare: 0.35 },
      // Sweet potato has too little starch to hold together alone.
      { foods: selectFoods('sweet_potato'), minCount: 0, maxShare: 0.3 },
    ],
    maxGrams: 1300,
    fallbackFor: ['patties'],
    actions: [
      {
        foods: combineSelectors(RAW_POTATOES, selectRaw('root')),
        text: 'Squeeze {foods} dry and toss with {seasoning+salt}.',
        cuts: [
          [
            combineSelectors(RAW_POTATOES, selectRaw('root')),
            { verb: 'coarsely grate' },
          ],
        ],
      },
      HEAT_PAN,
      {
        mentions: combineSelectors(RAW_POTATOES, selectRaw('root')),
        text: 'Press {foods} into thin cakes in the pan and fry on medium for {minutes}, turning once, until crisp and tender. Keep warm.',
        heat: { method: 'pan_fry', isSeparate: true },
      },
      { ...FRY, startsStep: true },
      FOLD_IN_DELICATES,
      COOK_EGGS_IN_HOLLOWS,
      { mentions: FILLINGS, text: 'Pile on to the rösti.' },
      ...FINISH_WITH_CHEESE,
      ...SERVE,
    ],
  },
  {
    key: 'vegetable_mash',
    family: 'patties',
    method: 'simmer',
    presentation: 'plate',
    titles: ['[{style} ]{hotFoods} on crushed {base}'],
    requires: [
      { foods: CRUSHED_VEGETABLES, minShare: 0.3, isImplied: true },
      { foods: MASH_TOPPINGS },
    ],
    maxGrams: 1800,
    excludes: RAW_FISH,
    actions: [
      boilFirst(CRUSHED_VEGETABLES),
      HEAT_HALF_OF_OIL,
      FRY,
      SEASON_WITH_HALF_SALT,
      FOLD_IN_DELICATES,
      {
        foods: combineSelectors(
          CRUSHED_VEGETABLES,
          MELTING_CHEESES,
          selectGroups('fat', 'cream'),
        ),
        text: 'Roughly mash {foods} with the remaining salt and oil. Spoon everything from the pan over it.',
        startsStep: true,
      },
      ...FINISH_WITH_CHEESE,
      ...SERVE,
    ],
  },
  {
    key: 'potato_cakes',
    family: 'patties',
    method: 'pan_fry',
    presentation: 'patties',
    titles: [
      '<food> and potato cakes[ with {extra}]',
      'Crisp potato cakes[ with {extras}]',
    ],
    requires: [
      { foods: MASH, minShare: 0.5, isImplied: true },
      { foods: CHEESES, minCount: 0, maxShare: 0.22 },
    ],
    maxGrams: 1200,
    actions: [
      {
        foods: combineSelectors(MASH, PATTY_FILLINGS),
        text: 'Mix {foods} with {seasoning+salt}.',
        startsStep: true,
      },
      { text: 'Press into small, flat cakes.' },
      HEAT_PAN,
      {
        mentions: combineSelectors(MASH, PATTY_FILLINGS),
        text: 'Fry the cakes for {minutes}, turning once, until crisp and piping hot.',
        heat: { method: 'reheat', minMinutes: 7 },
      },
      { ...COOK_EGGS_IN_HOLLOWS, isSide: true },
      ...SERVE,
    ],
  },

  {
    key: 'topped_potato_cakes',
    family: 'patties',
    method: 'pan_fry',
    presentation: 'patties',
    titles: ['[{style} ]{hotFoods} on potato cakes'],
    requires: [
      { foods: MASH, minShare: 0.25, isImplied: true },
      { foods: PILED_FOODS },
    ],
    maxGrams: 1600,
    excludes: RAW_FISH,
    actions: [
      HEAT_HALF_OF_OIL,
      FRY,
      SEASON,
      FOLD_IN_DELICATES,
      ENRICH,

      { text: 'Tip out and keep warm.' },
      {
        foods: MASH,
        text: 'Pat {foods} into flat cakes and fry in the remaining oil for {minutes}, turning once, until crisp and piping hot.',
        heat: { method: 'pan_fry', minMinutes: 6 },
        startsStep: true,
      },
      { text: 'Spoon everything back over and around the cakes.' },
      ...MELT_CHEESE,
      ...serveHotSide(selectGroups('sauced_bean')),
      ...SERVE,
    ],
  },
  {
    key: 'cheesy_mash_bake',
    family: 'gratin',
    method: 'bake',
    presentation: 'gratin',
    titles: ['<cheese> and potato pie[ with {extra}]'],
    requires: [
      { foods: MASH, minShare: 0.3, isImplied: true },
      { foods: MELTING_CHEESES },
    ],
    maxGrams: 1800,
    preheatText: HEAT_GRILL,
    actions: [
      HEAT_PAN,
      FRY_FINELY_CUT,
      SEASON,
      HEAT_SPOONED_FILLINGS,
      ENRICH,
      {
        foods: MASH,
        text: 'Microwave {foods}, covered, for {minutes}, until piping hot.',
        heat: { method: 'reheat', isSeparate: true },
        startsStep: true,
      },
      {
        text: 'Spoon the filling into an ovenproof dish and spread the potato on top.',
        emptyPanText:
          'Beat in the seasoned oil and spread in an ovenproof dish.',
      },
      FINISH_UNDER_GRILL,
      ...SERVE,
    ],
  },
];
