import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
  subtractSelector,
} from '../../selectors';
import { BOIL, BOIL_DRY_FOODS } from '../actions/boiling';
import {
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
  COLD_DISH_MOISTURE,
  COLD_FILLINGS,
  COLD_TOPPINGS,
  COLD_VEGETABLES,
  CUPPED_LETTUCES,
  FILL_LETTUCE_LEAVES,
  FRUIT_LIMIT,
  SALAD_BASES,
  TOP_SALAD,
  TOSS_SALAD,
  WHISK_DRESSING,
} from '../actions/salad';
import {
  DISCARD_CLOSED_SHELLS,
  SERVE_BREAD,
  SERVE_COLD_SIDES,
  serveWithSides,
  SQUEEZE_CITRUS,
} from '../actions/serving';
import { SALAD_CUTS, WHOLE_CHOPS } from '../cuts';
import {
  COLD_CUTS,
  COOKED_FISH,
  COOKED_MEAT,
  COOKED_VEGETABLES,
  DRY_LENTILS,
  FRIED_FOODS,
  GRAINS,
  GREENS,
  MAYONNAISE,
  MEAT,
  MEAT_ALTERNATIVES,
  ONIONS,
  POTATOES,
  PULSES,
  RAW_FISH,
  SALAD,
  SALAD_FRUIT,
  SHELLFISH,
  STARCHES,
  TOMATOES,
  VEGETABLES,
} from '../foodSets';
import type { Dish } from '../types';

const BOILED_SALAD_BASES = selectRaw(
  'potato',
  'lentil',
  'short_pasta',
  'noodle',
  'whole_grain',
  'floret',
  'pod',
  'pea',
  'sweetcorn',
);
const BLANCHED_FOODS = combineSelectors(
  BOILED_SALAD_BASES,
  selectFoods('kale'),
  selectRaw('shellfish'),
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
const MARINATED_CHEESES = selectFoods('mozzarella', 'feta', 'goats_cheese');
const COLD_SALAD_FOODS = combineSelectors(SALAD, SALAD_FRUIT);
const TOSSED_PROTEINS = combineSelectors(
  COLD_CUTS,
  selectCooked('tinned_fish', 'shellfish'),
);

/** Dishes in which the oil is the dressing. */
export const SALAD_DISHES: Dish[] = [
  {
    key: 'warm_salad',
    method: 'pan_fry',
    presentation: 'salad',
    titles: ['Warm <hotFood> and <base> salad[ with {extra}]'],
    requires: [
      { foods: COLD_SALAD_FOODS, minShare: 0.1 },
      FRUIT_LIMIT,
      { foods: STARCHES, minCount: 0, maxShare: 0.35 },
      { foods: combineSelectors(FRIED_FOODS, POTATOES) },
    ],
    maxGrams: 1600,
    allowsUnusualPairs: true,
    hasWarmDressing: true,
    excludes: selectGroups('mince', 'white_fish', 'cooking_fruit'),
    actions: [
      SEASON_RAW_PROTEIN,
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      FRY_WITH_POTATOES,
      SEASON,
      { ...FOLD_IN_DELICATES, otherFoods: GREENS },
      tossThrough(
        combineSelectors(
          selectGroups('short_pasta', 'whole_grain', 'couscous'),
          DRY_LENTILS,
        ),
      ),
      GLAZE,

      {
        foods: combineSelectors(COLD_SALAD_FOODS, TOMATOES),
        text: 'Leave to cool a little, then spoon over {foods}, with the warm oil as a dressing.',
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
    family: 'warm_salad',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['Pan-fried {bases} with <foods> salad'],
    requires: [
      {
        foods: combineSelectors(MEAT, MEAT_ALTERNATIVES, RAW_FISH, SHELLFISH),
        minShare: 0.35,
        isImplied: true,
      },
      { foods: CRUNCHY_VEGETABLES, minShare: 0.15 },
      { foods: combineSelectors(SALAD, TOMATOES) },
    ],
    maxGrams: 1800,
    excludes: selectGroups('mince'),
    actions: [
      {
        foods: combineSelectors(
          CRUNCHY_VEGETABLES,
          PULSES,
          selectCooked('pod', 'pea', 'sweetcorn', 'floret', 'tinned_fish'),
          selectGroups('crumbly_cheese', 'vinegar'),
          selectFoods('red_onion'),
        ),
        text: 'Toss {foods} with half of the {oil} and half of the {salt}.',
        cuts: SALAD_CUTS,
        startsStep: true,
      },
      ...BOIL_DRY_FOODS,

      {
        ...FRY,
        otherFoods: combineSelectors(
          MEAT,
          MEAT_ALTERNATIVES,
          RAW_FISH,
          SHELLFISH,
        ),
        cuts: [
          [combineSelectors(RAW_FISH, selectRaw('sausage', 'bacon')), null],
          WHOLE_CHOPS,
        ],
        isStirred: false,
        startsStep: true,
        emptyPanText:
          'Fry {foods} in the rest of the oil on medium-high for {minutes}[, until {done}].',
      },
      {
        text: 'Add {seasoning} and the remaining salt, turn in the oil for {minutes} and plate up with the salad.',
        heat: { method: 'pan_fry' },
        startsStep: true,
      },
      ...serveWithSides(GRAINS),
    ],
  },
  {
    key: 'boiled_salad',
    family: 'boiled_vegetables',
    method: 'simmer',
    presentation: 'salad',
    titles: [
      'Warm <starch> salad with {foods}',
      'Warm <base> salad with {foods}',
    ],
    requires: [
      {
        foods: BOILED_SALAD_BASES,
        minShare: 0.2,
      },
      {
        foods: subtractSelector(
          combineSelectors(
            VEGETABLES,
            COLD_VEGETABLES,
            COOKED_FISH,
            selectGroups('spring_onion'),
          ),
          ONIONS,
        ),
      },
    ],
    maxGrams: 3500,
    excludes: selectFoods('apple', 'pear'),
    actions: [
      { ...BOIL, foods: BLANCHED_FOODS },
      DISCARD_CLOSED_SHELLS,
      WHISK_DRESSING,
      {
        mentions: BLANCHED_FOODS,
        text: 'Tip in {foods} while hot, to soak up the dressing.',
      },
      {
        ...TOSS_SALAD,
        otherFoods: combineSelectors(
          COLD_VEGETABLES,
          SALAD_STARCHES,
          TOSSED_PROTEINS,
        ),
        text: 'Leave to cool a little, then fold in {foods}.',
      },
      TOP_SALAD,
      SQUEEZE_CITRUS,
      ...SERVE_BREAD,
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
      {
        foods: combineSelectors(
          COLD_DISH_MOISTURE.foods,
          SALAD_BASES,
          selectRaw('stalk', 'spring_onion'),
        ),
      },
      { ...FRUIT_LIMIT, maxShare: 0.6 },
    ],
    allowsUnusualPairs: true,
    maxGrams: 2500,
    actions: [
      WHISK_DRESSING,
      {
        ...TOSS_SALAD,
        otherFoods: combineSelectors(
          COLD_VEGETABLES,
          SALAD_STARCHES,
          TOSSED_PROTEINS,
        ),
      },
      TOP_SALAD,
      SQUEEZE_CITRUS,
      ...SERVE_BREAD,
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'marinated_cheese',
    family: 'salad',
    method: 'assemble',
    presentation: 'plate',
    titles: ['{base} in [{style} ]oil with {extras}'],
    requires: [{ foods: MARINATED_CHEESES }],
    maxGrams: 900,
    fallbackFor: ['salad'],
    excludes: combineSelectors(
      selectGroups('sausage', 'hard_cheese', 'red_meat'),
      selectFoods('cheddar'),
      MAYONNAISE,
    ),
    actions: [
      WHISK_DRESSING,
      {
        foods: combineSelectors(
          MARINATED_CHEESES,
          selectGroups('spring_onion', 'preserved_vegetable', 'soft_herb'),
        ),
        text: 'Stir in {foods} and leave while you lay the table.',
        startsStep: true,
      },
      {
        ...TOP_SALAD,
        text: 'Spoon on to a plate[ beside {foods}], with all of the oil.',
        isRequired: true,
      },
      SQUEEZE_CITRUS,
      ...SERVE_BREAD,
    ],
  },
  {
    key: 'lettuce_boats',
    family: 'lettuce_cups',
    method: 'assemble',
    presentation: 'lettuce_cups',
    titles: ['<foods> lettuce cups'],
    requires: [
      { foods: CUPPED_LETTUCES, minShare: 0.12, isImplied: true },
      { foods: COLD_FILLINGS },
      COLD_DISH_MOISTURE,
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
      { foods: subtractSelector(SALAD_BASES, SALAD_FRUIT) },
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
      {
        mentions: combineSelectors(
          GRAINS,
          COOKED_MEAT,
          COOKED_VEGETABLES,
          PULSES,
        ),
        text: 'Tip in {foods} and toss well.',
      },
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
