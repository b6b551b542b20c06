import {
  combineSelectors,
  selectFoods,
  selectGroups,
  selectRaw,
  subtractSelector,
} from '../../selectors';
import { ENRICH, SEASON } from '../actions/hob';
import {
  ADD_HALF_OF_WATER,
  ADD_WATER,
  FRY_BASE,
  HEAT_POT,
  POT_FOODS,
  REMOVE_BONES,
  SIMMER,
  SOUP_REQUIREMENTS,
  THICKEN_SOUP,
} from '../actions/pot';
import {
  GARNISH,
  SERVE_BREAD,
  serveHotSide,
  TOP_WITH_CHEESE,
} from '../actions/serving';
import { PAN_CUTS } from '../cuts';
import {
  BROTH_VEGETABLES,
  DRY_LENTILS,
  EGGS,
  MASH,
  MELTING_CHEESES,
  NOODLES,
  PULSES,
  SEAFOOD,
  SOUP_FLAVOURS,
  STARCHES,
  TOMATO_BASES,
  TOUGH_GREENS,
  VEGETABLES,
} from '../foodSets';
import type { Dish } from '../types';

const PUREED_FOODS = combineSelectors(
  MASH,
  selectFoods('leek'),
  selectGroups(
    'potato',
    'root',
    'squash',
    'floret',
    'pea',
    'sweetcorn',
    'lentil',
    'tinned_tomato',
    'mushroom',
    'bean',
  ),
);
const SOUP_TOPPINGS = selectGroups(
  'bacon',
  'cured_meat',
  'sausage',
  'frying_cheese',
);
const SOUP_STARCHES = selectGroups(
  'rice',
  'whole_grain',
  'short_pasta',
  'long_pasta',
  'noodle',
);

/** Dishes that keep all of their water. */
export const SOUP_DISHES: Dish[] = [
  {
    key: 'meat_stew',
    family: 'soup',
    method: 'simmer',
    presentation: 'stew',
    titles: ['[{style} ]<base> and <vegetable> stew[ with {extra}]'],
    requires: [{ foods: selectRaw('stewing_meat') }],
    maxGrams: 2600,
    actions: [
      HEAT_POT,
      {
        ...FRY_BASE,
        foods: selectRaw('stewing_meat'),
        otherFoods: selectRaw('bacon', 'onion', 'stalk', 'mushroom'),
        text: 'Brown {foods} well for {minutes}.',
        // Tough cuts are cooked through well before they are tender.
        heat: {
          method: 'simmer',
          phase: 'start',
          minMinutes: 6,
          addedMinutes: 12,
          optionalMinutes: 4,
        },
      },
      SEASON,
      ADD_HALF_OF_WATER,
      {
        ...SIMMER,
        text: '[Add {foods} and ]simmer uncovered for {minutes}[, until {done}].',
      },
      THICKEN_SOUP,
      ...GARNISH,
      ...serveHotSide(MASH),
      ...SERVE_BREAD,
    ],
  },
  {
    key: 'dumpling_soup',
    family: 'soup',
    method: 'simmer',
    presentation: 'soup',
    titles: ['{base} in [{style} ]broth[ with {extra}]'],
    requires: [{ foods: selectFoods('dumpling') }],
    maxGrams: 1800,
    actions: [
      HEAT_POT,
      FRY_BASE,
      SEASON,
      ADD_WATER,
      { ...SIMMER, foods: combineSelectors(selectFoods('dumpling'), NOODLES) },
      ...GARNISH,
    ],
  },
  {
    key: 'chowder',
    family: 'soup',
    method: 'simmer',
    presentation: 'soup',
    titles: ['<base> and <vegetable> chowder'],
    requires: [
      { foods: SEAFOOD },
      { foods: selectGroups('potato'), minShare: 0.3 },
      ...SOUP_REQUIREMENTS,
    ],
    maxGrams: 2000,
    excludes: selectGroups('bean', 'lentil'),
    actions: [
      HEAT_POT,
      FRY_BASE,
      SEASON,
      ADD_HALF_OF_WATER,
      SIMMER,
      THICKEN_SOUP,
      {
        foods: SEAFOOD,
        text: 'Slip in {foods} and poach gently for {minutes}, until {done}.',
        heat: { method: 'simmer' },
        cuts: PAN_CUTS,
      },
      ENRICH,
      ...GARNISH,
      ...SERVE_BREAD,
    ],
  },
  {
    key: 'soup',
    method: 'simmer',
    presentation: 'soup',
    titles: ['[{style} ]<foods> soup[ with {extra}]'],
    requires: SOUP_REQUIREMENTS,
    maxGrams: 2600,
    excludes: SEAFOOD,
    actions: [
      HEAT_POT,
      FRY_BASE,
      SEASON,
      ADD_HALF_OF_WATER,
      {
        ...SIMMER,
        otherFoods: combineSelectors(POT_FOODS, STARCHES),
      },
      REMOVE_BONES,
      THICKEN_SOUP,
      {
        foods: EGGS,
        text: 'Crack in {foods} and poach gently for {minutes}, until set.',
        heat: { method: 'simmer', minMinutes: 4 },
        cuts: [[EGGS, null]],
        isSide: true,
      },

      ENRICH,
      { ...TOP_WITH_CHEESE, isSide: true },
      ...GARNISH,
      ...SERVE_BREAD,
    ],
  },
  {
    key: 'starch_soup',
    family: 'soup',
    method: 'simmer',
    presentation: 'soup',
    titles: ['<base> and <starch> soup[ with {food}]'],
    requires: [
      { foods: selectRaw('poultry') },
      { foods: SOUP_STARCHES, maxShare: 0.55 },
      {
        foods: combineSelectors(
          VEGETABLES,
          selectGroups('spring_onion', 'stock', 'aromatic'),
        ),
      },
    ],
    maxGrams: 2400,
    actions: [
      HEAT_POT,
      FRY_BASE,
      SEASON,
      ADD_WATER,
      { ...SIMMER, foods: SOUP_STARCHES },
      ...GARNISH,
      ...SERVE_BREAD,
    ],
  },
  {
    key: 'smooth_soup',
    family: 'soup',
    method: 'simmer',
    presentation: 'soup',
    titles: ['Smooth <foods> soup[ with {extra}]'],
    requires: [
      { foods: PUREED_FOODS, minShare: 0.5 },
      {
        foods: combineSelectors(PUREED_FOODS, BROTH_VEGETABLES),
        minShare: 0.8,
      },
      {
        foods: combineSelectors(
          subtractSelector(SOUP_FLAVOURS, TOMATO_BASES),
          MELTING_CHEESES,
          selectRaw('root', 'squash', 'stalk', 'pepper', 'tomato'),
        ),
      },
    ],
    maxGrams: 2600,
    excludes: combineSelectors(
      TOUGH_GREENS,
      selectFoods('kidney_bean', 'black_bean'),
      selectGroups('pod', 'cabbage', 'shoot'),
    ),
    actions: [
      HEAT_POT,
      {
        foods: SOUP_TOPPINGS,
        text: 'Fry {foods} for {minutes}, until {done}. Lift out.',
        heat: { method: 'pan_fry', isSeparate: true, appearance: 'crisp' },
        isSide: true,
      },
      {
        ...FRY_BASE,
        otherFoods: selectRaw(
          'onion',
          'stalk',
          'root',
          'squash',
          'pepper',
          'mushroom',
          'tomato',
        ),
      },
      SEASON,
      ADD_HALF_OF_WATER,
      {
        ...SIMMER,
        otherFoods: combineSelectors(
          BROTH_VEGETABLES,
          selectGroups('potato'),
          MASH,
          PULSES,
          DRY_LENTILS,
        ),
      },
      {
        text: 'Blend until smooth, then loosen to taste.',
        startsStep: true,
      },
      { ...ENRICH, text: 'Stir in {foods}.' },
      { ...TOP_WITH_CHEESE, mentions: SOUP_TOPPINGS, isSide: true },
      ...GARNISH,
      ...SERVE_BREAD,
    ],
  },
];
