import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
} from '../../selectors';
import { BOIL, BOIL_DRY_FOODS } from '../actions/boiling';
import {
  COOK_EGGS_IN_HOLLOWS,
  FOLD_IN_DELICATES,
  FRY,
  FRY_WITH_POTATOES,
  GLAZE,
  HEAT_PAN,
  SEASON,
  SEASON_RAW_PROTEIN,
  tossThrough,
} from '../actions/hob';
import {
  COLD_PROTEINS,
  COLD_TOPPINGS,
  COLD_VEGETABLES,
  CUPPED_LETTUCES,
  FILL_LETTUCE_LEAVES,
  SALAD_BASES,
  TOP_SALAD,
  TOSS_SALAD,
  WHISK_DRESSING,
} from '../actions/salad';
import {
  GARNISH,
  SERVE_BREAD,
  SERVE_COLD_SIDES,
  SERVE_WITH_BREAD,
  serveHotSide,
  SQUEEZE_CITRUS,
} from '../actions/serving';
import { SALAD_CUTS } from '../cuts';
import {
  CHEESES,
  COLD_CUTS,
  COOKED_FISH,
  COOKED_MEAT,
  COOKED_VEGETABLES,
  DRY_LENTILS,
  FILLINGS,
  GRAINS,
  MEAT,
  MEAT_ALTERNATIVES,
  POTATOES,
  PROTEINS,
  PULSES,
  RAW_FISH,
  RAW_POTATOES,
  SALAD,
  SALAD_FRUIT,
  SHELLFISH,
  STARCHES,
  TOMATOES,
} from '../foodSets';
import type { Dish } from '../types';

const BLANCHED_FOODS = combineSelectors(
  selectFoods('kale'),
  RAW_POTATOES,
  DRY_LENTILS,
  selectRaw(
    'short_pasta',
    'noodle',
    'whole_grain',
    'floret',
    'pod',
    'pea',
    'sweetcorn',
    'shellfish',
  ),
);
const SALAD_STARCHES = selectCooked(
  'potato',
  'short_pasta',
  'noodle',
  'whole_grain',
  'couscous',
);
const CRUNCHY_VEGETABLES = combineSelectors(
  SALAD,
  selectRaw(
    'root',
    'cabbage',
    'tomato',
    'pepper',
    'stalk',
    'leafy_green',
    'cooking_fruit',
    'salad_fruit',
  ),
);
const COLD_SALAD_FOODS = combineSelectors(SALAD, SALAD_FRUIT);

/** Dishes in which the oil is the dressing. */
export const SALAD_DISHES: Dish[] = [
  {
    key: 'warm_salad',
    method: 'pan_fry',
    presentation: 'salad',
    titles: ['Warm <hotFood> and <base> salad[ with {extra}]'],
    requires: [
      { foods: COLD_SALAD_FOODS },
      { foods: combineSelectors(FILLINGS, POTATOES, STARCHES) },
    ],
    maxGrams: 2200,
    allowsUnusualPairs: true,
    actions: [
      SEASON_RAW_PROTEIN,
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      FRY_WITH_POTATOES,
      SEASON,
      FOLD_IN_DELICATES,
      tossThrough(combineSelectors(STARCHES, DRY_LENTILS)),
      GLAZE,
      COOK_EGGS_IN_HOLLOWS,
      {
        foods: combineSelectors(COLD_SALAD_FOODS, TOMATOES),
        text: 'Arrange {foods} on a platter and spoon everything over, with the warm oil as a dressing.',
        cuts: SALAD_CUTS,
        isSide: true,
        startsStep: true,
      },
      { ...TOP_SALAD, startsStep: false },
      SQUEEZE_CITRUS,
      ...SERVE_BREAD,
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'sizzled_with_salad',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['Sizzled {bases} with <foods> salad'],
    requires: [
      {
        foods: combineSelectors(MEAT, MEAT_ALTERNATIVES, RAW_FISH, SHELLFISH),
        minShare: 0.15,
        isImplied: true,
      },
      { foods: CRUNCHY_VEGETABLES, minShare: 0.15 },
    ],
    maxGrams: 1800,
    actions: [
      {
        foods: combineSelectors(
          CRUNCHY_VEGETABLES,
          PULSES,
          selectCooked('pod', 'pea', 'sweetcorn', 'floret'),
          selectGroups('crumbly_cheese', 'vinegar'),
          selectFoods('red_onion'),
        ),
        text: 'Toss {foods} with {salt} and half of the {oil}, and set aside.',
        cuts: SALAD_CUTS,
        startsStep: true,
      },
      ...BOIL_DRY_FOODS,
      {
        mentions: PROTEINS,
        text: 'Dust {foods} with {seasoning}.',
        startsStep: true,
      },
      {
        ...FRY,
        otherFoods: combineSelectors(
          MEAT,
          MEAT_ALTERNATIVES,
          RAW_FISH,
          SHELLFISH,
        ),
        emptyPanText:
          'Fry {foods} in the rest of the oil on medium-high for {minutes}[, until {done}].',
      },
      {
        text: 'Serve straight from the pan, with the salad.',
        startsStep: true,
      },
      ...GARNISH,
      ...serveHotSide(GRAINS),
      ...SERVE_BREAD,
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'boiled_salad',
    family: 'salad',
    method: 'simmer',
    presentation: 'salad',
    titles: ['Warm <base> salad with {foods}'],
    requires: [
      {
        foods: selectRaw(
          'potato',
          'lentil',
          'short_pasta',
          'noodle',
          'whole_grain',
          'floret',
          'pod',
          'pea',
          'sweetcorn',
        ),
        minShare: 0.2,
      },
    ],
    maxGrams: 3500,
    actions: [
      { ...BOIL, foods: BLANCHED_FOODS },
      WHISK_DRESSING,
      {
        mentions: BLANCHED_FOODS,
        text: 'Tip in {foods} while hot, to soak up the dressing.',
      },
      {
        ...TOSS_SALAD,
        otherFoods: combineSelectors(COLD_VEGETABLES, SALAD_STARCHES),
        text: 'Leave to cool a little, then fold in {foods}.',
      },
      TOP_SALAD,
      SQUEEZE_CITRUS,
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'salad',
    method: 'assemble',
    presentation: 'salad',
    titles: [
      '<food>, <food> and <food> salad',
      '<food> and <food> salad[ with {extra}]',
      '<food> salad with {extra}',
    ],
    requires: [
      {
        foods: combineSelectors(
          SALAD_BASES,
          PULSES,
          SALAD_STARCHES,
          selectRaw('stalk'),
          selectCooked('pod', 'floret', 'sweetcorn'),
        ),
      },
    ],
    allowsUnusualPairs: true,
    maxGrams: 2500,
    actions: [
      WHISK_DRESSING,
      {
        ...TOSS_SALAD,
        otherFoods: combineSelectors(COLD_VEGETABLES, SALAD_STARCHES),
      },
      TOP_SALAD,
      SQUEEZE_CITRUS,
      ...SERVE_BREAD,
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'platter',
    method: 'assemble',
    presentation: 'plate',
    titles: [
      '<food>, <food> and <food> platter',
      '<protein> and <cheese> platter',
    ],
    requires: [
      {
        foods: combineSelectors(
          COLD_CUTS,
          COOKED_FISH,
          CHEESES,
          selectCooked('shellfish'),
        ),
        minShare: 0.15,
      },
    ],
    maxGrams: 2000,
    actions: [
      {
        text: 'Warm {oil} with {seasoning+salt} for {minutes}, then leave to cool.',
        heat: { method: 'pan_fry' },
        startsStep: true,
      },
      {
        foods: combineSelectors(
          COLD_PROTEINS,
          COLD_SALAD_FOODS,
          selectRaw('tomato', 'pepper', 'stalk'),
        ),
        text: 'Lay out {foods} in separate heaps on a platter.',
        cuts: [
          [selectGroups('melting_cheese', 'hard_cheese', 'cured_meat'), null],
        ],
        startsStep: true,
      },
      { text: 'Spoon the oil over everything.', startsStep: true },
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'lettuce_boats',
    family: 'lettuce_cups',
    method: 'assemble',
    presentation: 'lettuce_cups',
    titles: ['<foods> lettuce cups'],
    requires: [
      { foods: CUPPED_LETTUCES, isImplied: true },
      {
        foods: combineSelectors(COLD_PROTEINS, PULSES, selectGroups('avocado')),
      },
    ],
    maxGrams: 1200,
    actions: [
      WHISK_DRESSING,
      {
        ...TOSS_SALAD,
        otherFoods: combineSelectors(COLD_VEGETABLES, COLD_TOPPINGS),
        cuts: [
          [
            selectRaw('tomato', 'pepper', 'salad_vegetable', 'avocado'),
            { verb: 'dice' },
          ],
          ...SALAD_CUTS,
        ],
      },
      SQUEEZE_CITRUS,
      FILL_LETTUCE_LEAVES,
    ],
  },
  {
    key: 'grain_bowl',
    family: 'bowl',
    method: 'assemble',
    presentation: 'bowl',
    titles: ['Warm <base> bowl with {foods}'],
    requires: [
      { foods: selectCooked('rice', 'whole_grain', 'couscous'), minShare: 0.2 },
      { foods: COLD_VEGETABLES },
    ],
    maxGrams: 2000,
    actions: [
      {
        foods: combineSelectors(GRAINS, COOKED_MEAT, COOKED_VEGETABLES, PULSES),
        text: 'Microwave {foods}, covered, for {minutes}, stirring halfway, until piping hot.',
        heat: { method: 'reheat', minMinutes: 4 },
        startsStep: true,
      },
      WHISK_DRESSING,
      { mentions: GRAINS, text: 'Tip in everything hot and toss well.' },
      {
        ...TOP_SALAD,
        otherFoods: combineSelectors(SALAD_BASES, COLD_TOPPINGS),
        cuts: SALAD_CUTS,
      },
      SQUEEZE_CITRUS,
      SERVE_COLD_SIDES,
    ],
  },
];
