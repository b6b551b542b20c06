import {
  combineSelectors,
  filterByState,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
} from '../../selectors';
import { BOIL_DRY_FOODS } from '../actions/boiling';
import {
  CRISP_CHIPS,
  ENRICH,
  FOLD_IN_DELICATES,
  FRY_FINELY_CUT,
  FRY_WITH_POTATOES,
  GLAZE,
  HEAT_PAN,
  HEAT_WOK,
  SEASON,
  tossThrough,
} from '../actions/hob';
import { ADD_WATER, FRY_BASE, HEAT_POT, SIMMER } from '../actions/pot';
import {
  ADD_SAUCE_BASE,
  BROWN_FOR_STEWING,
  POACH_EGGS_IN_SAUCE,
  STEW,
  STEW_IN_SAUCE,
} from '../actions/sauces';
import {
  FINISH_WITH_CHEESE,
  GARNISH,
  MELT_CHEESE,
  SERVE_COLD_SIDES,
  SERVE_WITH_BREAD,
  serveHotSide,
  serveWithSides,
  TOP_WITH_CHEESE,
} from '../actions/serving';
import { FINE_CUTS, PAN_CUTS } from '../cuts';
import {
  BROTH_FOODS,
  BROTH_VEGETABLES,
  COOKED_MEAT,
  COOKING_CREAMS,
  DRY_LENTILS,
  EGGS,
  GRAINS,
  GREENS,
  MASH,
  MAYONNAISE,
  MEAT_ALTERNATIVES,
  POTATOES,
  PULSES,
  RAW_FISH,
  RAW_MINCE,
  RAW_POTATOES,
  ROOTS,
  SEAFOOD,
  SHELLFISH,
  STARCHES,
  TOFU,
  TOMATO_BASES,
  TOMATOES,
  VEGETABLES,
} from '../foodSets';
import type { Action, Dish } from '../types';

const TINNED_BEANS = selectCooked('bean');
const STOCKS = selectGroups('stock');
/** Without water, a cube is no liquid. */
const STOCK_CUBES = selectFoods(
  'stock_cube',
  'vegetable_stock_cube',
  'gravy_granule',
);
const BRAISING_MEATS = combineSelectors(
  RAW_MINCE,
  selectRaw('poultry', 'bone_in_meat', 'sausage'),
  selectFoods('chorizo'),
);
const BRAISING_VEGETABLES = selectRaw(
  'onion',
  'mushroom',
  'root',
  'squash',
  'cabbage',
  'potato',
  'pepper',
  'stalk',
);

const BRAISED_FOODS = combineSelectors(
  SEAFOOD,
  MEAT_ALTERNATIVES,
  selectGroups('poultry', 'red_meat', 'mince', 'patty', 'sausage'),
  PULSES,
  DRY_LENTILS,
  EGGS,
  ROOTS,
  GREENS,
  selectGroups(
    'potato',
    'floret',
    'cabbage',
    'pod',
    'pepper',
    'soft_vegetable',
    'mushroom',
    'stalk',
  ),
);

const ADD_SAUCE_BASE_AND_STOCK: Action = {
  ...ADD_SAUCE_BASE,
  otherFoods: STOCKS,
};

const ADD_QUARTER_OF_WATER: Action = {
  ...ADD_WATER,
  otherFoods: combineSelectors(
    TOMATOES,
    selectGroups('wine', 'stir_fry_sauce'),
  ),
  text: 'Add a quarter of the {water}[ with {foods}] and scrape the pan as it comes to the boil. Top up later if it dries.',
};

/** Hob dishes that cook in a little sauce, stock or water. */
export const BRAISED_DISHES: Dish[] = [
  {
    key: 'pot_roast',
    family: 'stew',
    method: 'pan_fry',
    presentation: 'stew',
    titles: ['Pot-roast {base}[ with {extras}]'],
    requires: [
      { foods: selectRaw('bone_in_meat') },
      {
        foods: combineSelectors(
          TOMATO_BASES,
          selectGroups('stock', 'wine', 'cooking_sauce'),
        ),
      },
    ],
    maxGrams: 2200,
    excludes: STOCK_CUBES,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_POT,
      {
        foods: selectRaw('bone_in_meat', 'onion'),
        text: 'Brown {foods} well for {minutes}.',
        heat: { method: 'simmer', phase: 'start', minMinutes: 8 },
      },
      SEASON,
      ADD_SAUCE_BASE_AND_STOCK,
      {
        ...STEW,
        otherFoods: combineSelectors(
          VEGETABLES,
          PULSES,
          selectGroups('potato'),
        ),
        text: '[Add {foods}, ]cover tightly and cook on medium-low for {minutes}, turning now and then[, until {done}].',
        heat: {
          method: 'simmer',
          phase: 'finish',
          minMinutes: 5,
          minFirmVegetableMinutes: 15,
        },
        cuts: [[RAW_POTATOES, { verb: 'cut', suffix: 'into 1 cm cubes' }]],
      },
      ENRICH,
      ...serveHotSide(combineSelectors(GRAINS, MASH)),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'tomato_braise',
    family: 'stew',
    method: 'pan_fry',
    presentation: 'stew',
    titles: ['{food} in [{style} ]tomato sauce[ with {extra}]'],
    requires: [
      { foods: TOMATO_BASES, minShare: 0.3, minGrams: 200, isImplied: true },
      {
        foods: BRAISED_FOODS,
      },
    ],
    maxGrams: 2200,
    allowsUnusualPairs: true,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      BROWN_FOR_STEWING,
      SEASON,
      ...STEW_IN_SAUCE,
      tossThrough(DRY_LENTILS),
      POACH_EGGS_IN_SAUCE,
      { ...ENRICH, text: 'Off the heat, spoon over {foods}.' },
      ...MELT_CHEESE,
      ...serveWithSides(combineSelectors(GRAINS, MASH)),
    ],
  },
  {
    key: 'simmered_in_sauce',
    family: 'stew',
    method: 'pan_fry',
    presentation: 'stew',
    titles: ['{hotFoods} simmered in {sauce}[, with {extra}]'],
    requires: [
      { foods: selectGroups('cooking_sauce') },
      { foods: BRAISED_FOODS },
    ],
    maxGrams: 2000,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      BROWN_FOR_STEWING,
      SEASON,
      ...STEW_IN_SAUCE,
      ...FINISH_WITH_CHEESE,
      ...serveWithSides(combineSelectors(STARCHES, MASH)),
    ],
  },
  {
    key: 'baked_bean_pot',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'stew',
    titles: [
      '[{style} ]{base} with {hotFoods}',
      '[{style} ]{base} with {extras}',
    ],
    requires: [{ foods: selectGroups('sauced_bean'), minShare: 0.25 }],
    maxGrams: 2000,
    actions: [
      HEAT_PAN,
      CRISP_CHIPS,
      {
        ...FRY_FINELY_CUT,
        otherFoods: selectGroups(
          'sausage',
          'bacon',
          'cured_meat',
          'mince',
          'poultry',
          'onion',
          'stalk',
          'root',
          'pepper',
          'mushroom',
          'tomato',
          'sweetcorn',
          'potato',
          'bean',
        ),
      },
      SEASON,
      {
        foods: selectGroups('sauced_bean'),
        text: 'Add {foods} and bubble for {minutes}, until thick and piping hot.',
        heat: { method: 'pan_fry', minMinutes: 5 },
      },
      FOLD_IN_DELICATES,
      POACH_EGGS_IN_SAUCE,
      ...MELT_CHEESE,
      ...serveHotSide(MASH),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'creamy_pan',
    family: 'stew',
    method: 'pan_fry',
    presentation: 'stew',
    titles: ['Creamy {hotFoods}[ with {extra}]'],
    requires: [
      { foods: COOKING_CREAMS },
      {
        foods: combineSelectors(
          RAW_FISH,
          SHELLFISH,
          MEAT_ALTERNATIVES,
          selectGroups('poultry', 'red_meat', 'sausage', 'mushroom', 'bean'),
        ),
      },
    ],
    maxGrams: 1600,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      FRY_WITH_POTATOES,
      SEASON,
      FOLD_IN_DELICATES,
      {
        foods: COOKING_CREAMS,
        text: 'Lower the heat, stir in {foods} and bubble gently for {minutes}.',
        heat: { method: 'pan_fry', minMinutes: 2 },
      },
      ...MELT_CHEESE,
      ...serveWithSides(combineSelectors(GRAINS, MASH)),
    ],
  },

  {
    key: 'stock_broth',
    family: 'soup',
    method: 'pan_fry',
    presentation: 'stew',
    titles: ['Brothy {hotFoods}[ with {extra}]'],
    requires: [
      { foods: STOCKS },
      { foods: combineSelectors(BROTH_FOODS, POTATOES), minShare: 0.25 },
      {
        foods: combineSelectors(
          VEGETABLES,
          POTATOES,
          PULSES,
          STARCHES,
          selectGroups('poultry'),
        ),
      },
    ],
    maxGrams: 1800,
    excludes: combineSelectors(
      STOCK_CUBES,
      selectGroups('frying_cheese', 'tinned_fish', 'oily_fish'),
      selectFoods('mayonnaise', 'mozzarella'),
    ),
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_POT,
      BROWN_FOR_STEWING,
      SEASON,
      ADD_SAUCE_BASE_AND_STOCK,
      {
        ...STEW,
        foods: filterByState(STARCHES, 'cooked'),
        text: '[Add {foods} and ]simmer uncovered for {minutes}[, until {done}].',
        heat: { method: 'simmer', phase: 'finish', minMinutes: 4 },
      },
      {
        foods: combineSelectors(filterByState(STARCHES, 'raw'), DRY_LENTILS),
        text: 'Dish up {foods} and ladle everything over.',
        isSide: true,
      },
      { ...ENRICH, text: 'Swirl in {foods}.' },
      ...FINISH_WITH_CHEESE,
      ...serveWithSides(MASH),
    ],
  },
  {
    key: 'braised_beans',
    family: 'stew',
    method: 'pan_fry',
    presentation: 'stew',
    titles: [
      '<protein> and <base> stew[ with {extra}]',
      '[{style} ]braised {base}[ with {extras}]',
    ],
    requires: [{ foods: TINNED_BEANS, minShare: 0.22 }],
    maxGrams: 1800,
    allowsUnusualPairs: true,
    excludes: combineSelectors(
      selectGroups('oily_fish', 'shellfish'),
      MAYONNAISE,
    ),
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      CRISP_CHIPS,
      FRY_WITH_POTATOES,
      SEASON,
      {
        foods: TINNED_BEANS,
        text: 'Tip in {foods}, with the liquid from the tin, and bubble for {minutes}, crushing a little, until thick and piping hot.',
        heat: { method: 'simmer', minMinutes: 4 },
        cuts: [[TINNED_BEANS, null]],
      },
      tossThrough(DRY_LENTILS),
      FOLD_IN_DELICATES,
      GLAZE,
      POACH_EGGS_IN_SAUCE,
      ENRICH,
      ...MELT_CHEESE,
      ...serveWithSides(combineSelectors(GRAINS, MASH)),
    ],
  },
  {
    key: 'mapo_tofu',
    family: 'stew',
    method: 'simmer',
    presentation: 'stew',
    titles: ['Mapo-style {base} with {protein}'],
    requires: [{ foods: TOFU }, { foods: selectGroups('mince') }],
    maxGrams: 1600,
    allowsUnusualPairs: true,
    suitsUnusualPairs: true,
    actions: [
      HEAT_WOK,
      { ...BROWN_FOR_STEWING, cuts: FINE_CUTS },
      SEASON,
      ADD_QUARTER_OF_WATER,
      {
        ...STEW,
        foods: TOFU,
        text: '[Add {foods} and ]simmer uncovered for {minutes}[, until {done}].',
      },
      ...GARNISH,
      ...serveHotSide(selectCooked('rice', 'noodle', 'couscous')),
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'pan_braise',
    family: 'soup',
    method: 'simmer',
    presentation: 'stew',
    titles: ['{base} braised with {vegetable}[ and {extra}]'],
    requires: [
      { foods: BRAISING_MEATS, minShare: 0.2, maxShare: 0.8 },
      { foods: BRAISING_VEGETABLES, minShare: 0.15 },
    ],
    maxGrams: 1800,

    excludes: combineSelectors(selectGroups('avocado'), MAYONNAISE),
    actions: [
      {
        ...HEAT_PAN,
        text: 'Heat {oil+foods} in a deep frying pan on medium-high.',
      },
      {
        ...FRY_BASE,
        text: 'Brown {foods} well for {minutes}.',
        heat: { method: 'simmer', phase: 'start', minMinutes: 7 },
        cuts: PAN_CUTS,
      },
      SEASON,
      ADD_QUARTER_OF_WATER,
      {
        ...SIMMER,
        otherFoods: combineSelectors(
          BROTH_VEGETABLES,
          PULSES,
          COOKED_MEAT,
          selectGroups('potato'),
        ),
        heat: {
          method: 'simmer',
          phase: 'finish',
          minMinutes: 6,
          optionalMinutes: 3,
        },
      },
      ENRICH,
      {
        ...TOP_WITH_CHEESE,
        otherFoods: selectGroups('hard_cheese', 'crumbly_cheese'),
      },
      ...serveWithSides(
        combineSelectors(filterByState(GRAINS, 'cooked'), MASH),
      ),
    ],
  },
];
