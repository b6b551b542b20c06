import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
  subtractSelector,
} from '../../selectors';
import { BOIL_DRY_FOODS } from '../actions/boiling';
import { BEAT_EGGS, SET_OMELETTE, SOFTLY_SCRAMBLE } from '../actions/eggs';
import {
  ADD_FLAVOURINGS,
  COOK_EGGS_IN_HOLLOWS,
  FOLD_IN_DELICATES,
  FRY_FINELY_CUT,
  FRY_WITH_POTATOES,
  HEAT_PAN,
  SEASON,
  tossThrough,
} from '../actions/hob';
import {
  COLD_VEGETABLES,
  SALAD_BASES,
  TOP_SALAD,
  TOSS_SALAD,
  WHISK_DRESSING,
} from '../actions/salad';
import {
  FINISH_WITH_CHEESE,
  MELT_CHEESE,
  SERVE_BREAD,
  SERVE_WITH_BREAD,
  serveHotSide,
  serveWithSides,
  SQUEEZE_CITRUS,
} from '../actions/serving';
import { FINE_CUTS } from '../cuts';
import { DRY_LENTILS, EGGS, GRAINS, RAW_FISH, SALAD_FRUIT } from '../foodSets';
import type { Dish } from '../types';

/** Dishes built on raw eggs. */
export const EGG_DISHES: Dish[] = [
  {
    key: 'omelette',
    method: 'pan_fry',
    presentation: 'frittata',
    titles: [
      '<foods> omelette[ with {extra}]',
      '[{style} ]folded omelette[ with {extras}]',
    ],
    requires: [{ foods: EGGS, minShare: 0.35, isImplied: true }],
    maxGrams: 700,
    actions: [
      BEAT_EGGS,
      HEAT_PAN,
      { ...FRY_WITH_POTATOES, cuts: FINE_CUTS },
      ADD_FLAVOURINGS,
      FOLD_IN_DELICATES,
      ...SET_OMELETTE,
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'thick_omelette',
    family: 'omelette',
    method: 'pan_fry',
    presentation: 'frittata',
    titles: ['Thick <foods> omelette[ with {extra}]'],
    requires: [{ foods: EGGS, minShare: 0.25, isImplied: true }],
    maxGrams: 1400,
    actions: [
      BEAT_EGGS,
      HEAT_PAN,
      { ...FRY_WITH_POTATOES, cuts: FINE_CUTS },
      ADD_FLAVOURINGS,
      FOLD_IN_DELICATES,
      {
        foods: EGGS,
        text: 'Pour in {foods}, cover and cook on low for {minutes}, until set in the middle.',
        endsStirring: true,
        heat: { method: 'pan_fry', minMinutes: 7 },
        startsStep: true,
      },
      ...MELT_CHEESE,
      { text: 'Cut into wedges.' },
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'scramble',
    method: 'pan_fry',
    presentation: 'scramble',
    titles: ['[{style} ]scrambled {base}[ with {extras}]'],
    requires: [{ foods: EGGS, minShare: 0.25 }],
    maxGrams: 1200,
    actions: [
      BEAT_EGGS,
      HEAT_PAN,
      FRY_FINELY_CUT,
      ADD_FLAVOURINGS,
      FOLD_IN_DELICATES,
      SOFTLY_SCRAMBLE,
      ...FINISH_WITH_CHEESE,
      ...serveHotSide(selectGroups('sauced_bean')),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'boiled_egg_salad',
    method: 'simmer',
    presentation: 'salad',
    titles: ['Boiled <base> salad with {foods}'],
    requires: [
      { foods: EGGS, isImplied: true },
      { foods: subtractSelector(SALAD_BASES, SALAD_FRUIT) },
    ],
    maxGrams: 2000,
    actions: [
      {
        foods: EGGS,
        text: 'Boil {foods} in {water}, covered, for {minutes}, until set. Cool under the tap, peel and halve.',
        heat: { method: 'simmer', minMinutes: 8, isSeparate: true },
        cuts: [[EGGS, null]],
        startsStep: true,
      },
      WHISK_DRESSING,
      {
        ...TOSS_SALAD,
        otherFoods: combineSelectors(
          COLD_VEGETABLES,
          selectCooked('potato', 'short_pasta', 'whole_grain', 'couscous'),
        ),
      },
      { ...TOP_SALAD, mentions: EGGS },
      SQUEEZE_CITRUS,
      ...SERVE_BREAD,
    ],
  },
  {
    key: 'fried_eggs',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'fried_eggs',
    titles: [
      'Fried {base} with [{style} ]{hotFood}[ and {extra}]',
      'Fried {base}[ with {extras}]',
    ],
    requires: [
      { foods: selectFoods('egg', 'duck_egg') },
      { foods: EGGS },
      { foods: GRAINS, minCount: 0, maxShare: 0.45 },
    ],
    maxGrams: 1400,
    excludes: combineSelectors(RAW_FISH, selectRaw('red_meat', 'shellfish')),
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      FRY_WITH_POTATOES,
      SEASON,
      FOLD_IN_DELICATES,
      tossThrough(DRY_LENTILS),
      COOK_EGGS_IN_HOLLOWS,
      ...FINISH_WITH_CHEESE,
      ...serveWithSides(combineSelectors(GRAINS, selectGroups('sauced_bean'))),
    ],
  },
];
