import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
} from '../../selectors';
import { BOIL_DRY_FOODS } from '../actions/boiling';
import { ENRICH, FRY, HEAT_PAN, SEASON } from '../actions/hob';
import { HEAT_POT } from '../actions/pot';
import { BROWN_FOR_STEWING } from '../actions/sauces';
import {
  SERVE_WITH_BREAD,
  serveWithSides,
  TOP_WITH_CHEESE,
} from '../actions/serving';
import { WHOLE_CHOPS } from '../cuts';
import {
  COOKED_POTATOES,
  CURED_MEATS,
  GRAINS,
  GREENS,
  MASH,
  MEAT_ALTERNATIVES,
  PULSES,
  RAW_FISH,
  RAW_MEAT,
  TOMATOES,
  VEGETABLES,
} from '../foodSets';
import type { Dish } from '../types';

const JUICY_VEGETABLES = combineSelectors(
  GREENS,
  selectRaw(
    'onion',
    'tomato',
    'pepper',
    'soft_vegetable',
    'mushroom',
    'cabbage',
  ),
);
const SALSA_FOODS = combineSelectors(
  selectGroups('salad_fruit', 'avocado'),
  TOMATOES,
);
const SALSA_PROTEINS = combineSelectors(
  RAW_FISH,
  RAW_MEAT,
  selectRaw('shellfish', 'frying_cheese'),
);

/** Hob dishes that are made for seafood. */
export const FISH_DISHES: Dish[] = [
  {
    key: 'with_salsa',
    family: 'warm_salad',
    method: 'pan_fry',
    presentation: 'plate',
    titles: [
      'Seared {protein} with <base> and <base> salsa',
      'Seared {protein} with {base}',
    ],
    requires: [
      { foods: SALSA_FOODS, minShare: 0.15 },
      { foods: selectGroups('salad_fruit', 'avocado') },
      { foods: SALSA_PROTEINS, minShare: 0.15, maxCount: 1 },
    ],
    maxGrams: 1800,
    actions: [
      {
        foods: combineSelectors(
          SALSA_FOODS,
          selectRaw('salad_vegetable', 'spring_onion', 'pepper'),
          selectCooked('sweetcorn'),
          selectGroups('soft_herb', 'crumbly_cheese'),
          selectFoods('chilli'),
        ),
        text: 'Mix {foods} with half of the {salt}.',
        cuts: [
          [
            selectRaw('tomato', 'avocado', 'salad_vegetable', 'pepper'),
            { verb: 'finely dice' },
          ],
        ],
        startsStep: true,
      },
      ...BOIL_DRY_FOODS,
      {
        mentions: SALSA_PROTEINS,
        text: 'Rub {foods} with {seasoning} and the remaining salt.',
        startsStep: true,
      },
      HEAT_PAN,
      {
        foods: SALSA_PROTEINS,
        text: 'Fry {foods} for {minutes}, turning once, until {done}.',
        heat: { method: 'pan_fry', appearance: 'golden' },
        cuts: [[RAW_FISH, null], WHOLE_CHOPS],
      },
      {
        mentions: SALSA_FOODS,
        text: 'Dish up and heap {foods} alongside.',
        startsStep: true,
      },
      ...serveWithSides(GRAINS),
    ],
  },
  {
    key: 'fish_on_vegetables',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: ['{base} steamed over [{style} ]{vegetables}'],
    requires: [
      { foods: RAW_FISH, minShare: 0.15 },
      { foods: JUICY_VEGETABLES, minShare: 0.33 },
    ],
    maxGrams: 1100,
    excludes: combineSelectors(RAW_MEAT, MEAT_ALTERNATIVES),
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      {
        ...BROWN_FOR_STEWING,
        text: 'Fry {foods} for {minutes}.',
        heat: {
          method: 'pan_fry',
          phase: 'start',
          minMinutes: 4,
          maxCarriedMinutes: 6,
        },
      },
      SEASON,
      {
        otherFoods: combineSelectors(VEGETABLES, PULSES, COOKED_POTATOES),
        text: 'Stir in {foods}.',
        heat: { method: 'pan_fry', phase: 'start', minMinutes: 0 },
      },
      {
        foods: RAW_FISH,
        text: 'Lay {foods} on top, baste, cover and cook on medium for {minutes}, until cooked through and piping hot.',
        heat: { method: 'pan_fry', phase: 'finish', addedMinutes: 2 },
        cuts: [[RAW_FISH, null]],
        startsStep: true,
      },
      { ...TOP_WITH_CHEESE, otherFoods: selectGroups('crumbly_cheese') },
      ...serveWithSides(combineSelectors(GRAINS, MASH)),
    ],
  },
  {
    key: 'steamed_shellfish',
    family: 'stew',
    method: 'pan_fry',
    presentation: 'stew',
    titles: ['Pot-steamed {base}[ with {extras}]'],
    requires: [{ foods: selectFoods('mussel', 'clam'), minShare: 0.45 }],
    maxGrams: 2000,
    actions: [
      HEAT_POT,
      {
        ...FRY,
        otherFoods: combineSelectors(
          CURED_MEATS,
          selectGroups('onion', 'stalk', 'tomato'),
        ),
      },
      SEASON,
      {
        foods: combineSelectors(
          selectFoods('mussel', 'clam'),
          selectGroups('wine'),
        ),
        text: 'Add {foods}, cover tightly and steam on high for {minutes}, until {done}.',
        heat: { method: 'simmer' },
      },
      ENRICH,
      ...SERVE_WITH_BREAD,
    ],
  },
];
