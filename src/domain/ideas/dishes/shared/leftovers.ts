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
  ENRICH,
  FOLD_IN_DELICATES,
  FRY,
  FRY_FINELY_CUT,
  HEAT_PAN,
  HEAT_SPOONED_FILLINGS,
  SEASON,
  tossThrough,
} from '../actions/hob';
import {
  GRILL_WITH_CHEESE,
  HEAT_GRILL,
  MIX_SEASONED_OIL,
  ROAST,
} from '../actions/oven';
import { HEAT_POT } from '../actions/pot';
import { COLD_VEGETABLES, SALAD_BASES, TOP_SALAD } from '../actions/salad';
import { POACH_EGGS_IN_SAUCE } from '../actions/sauces';
import {
  FINISH_WITH_CHEESE,
  MELT_CHEESE,
  SERVE,
  SERVE_BREAD,
  SERVE_COLD_SIDES,
  SERVE_WITH_BREAD,
  serveHotSide,
  serveWithSides,
  SQUEEZE_CITRUS,
} from '../actions/serving';
import { BREAD_CUTS, SALAD_CUTS } from '../cuts';
import {
  CHEESES,
  CHIPS,
  COOKED_MEAT,
  COOKED_VEGETABLES,
  COOKING_SAUCES,
  CURED_MEATS,
  DRY_LENTILS,
  EGGS,
  FILLINGS,
  FLATBREADS,
  GRAINS,
  GRAVIES,
  GREENS,
  MASH,
  MEAT_ALTERNATIVES,
  MELTING_CHEESES,
  NOODLES,
  PASTA,
  PIZZAS,
  POTATOES,
  PULSES,
  QUICK_VEGETABLES,
  RAW_MINCE,
  RAW_PORK_PRODUCTS,
  RICE,
  ROOTS,
  SALAD,
  SEAFOOD,
  SHELLFISH,
  STARCHES,
  TOMATOES,
  TORTILLAS,
  WRAP_TOPPINGS,
} from '../foodSets';
import type { Action, Dish } from '../types';

const SAUCY_DISHES = selectGroups('saucy_dish');
const SOUPS = selectGroups('soup');
const GRAIN_DISHES = selectGroups('grain_dish');
const BAKED_DISHES = selectCooked('baked_dish');
const CRISP_FOODS = selectCooked('finger_food');
const OVEN_READY_FOODS = selectRaw(
  'baked_dish',
  'finger_food',
  'cooked_potato',
  'cooked_vegetable',
  'mash',
);
const SIDE_VEGETABLES = combineSelectors(
  CHIPS,
  ROOTS,
  QUICK_VEGETABLES,
  COOKED_VEGETABLES,
  POTATOES,
  PULSES,
);
const ADDITIONS = combineSelectors(
  ROOTS,
  QUICK_VEGETABLES,
  COOKED_VEGETABLES,
  PULSES,
  selectGroups('potato'),
  MEAT_ALTERNATIVES,
  SHELLFISH,
  selectRaw('poultry'),
  RAW_MINCE,
  RAW_PORK_PRODUCTS,
  COOKED_MEAT,
);
const ROAST_MEATS = selectCooked(
  'poultry',
  'red_meat',
  'bone_in_meat',
  'stewing_meat',
  'sausage',
);

const JACKET_POTATOES = selectFoods('jacket_potato');
const SOFT_SIDES = selectGroups('mash', 'sauced_bean');

const HEAT_DEEP_PAN: Action = {
  ...HEAT_PAN,
  text: 'Heat {oil+foods} in a deep frying pan on medium.',
};

const REHEAT_SAUCY_DISH: Action[] = [
  { ...FRY_FINELY_CUT, otherFoods: ADDITIONS },
  SEASON,
  {
    foods: combineSelectors(SAUCY_DISHES, COOKING_SAUCES, DRY_LENTILS),
    text: 'Add {foods}, cover and heat for {minutes}, stirring often, until {done}.',
    heat: { method: 'pan_fry', minMinutes: 4 },
  },
  FOLD_IN_DELICATES,
];

const MICROWAVE_BAKED_DISH: Action = {
  foods: BAKED_DISHES,
  text: 'Microwave {foods}, covered, for {minutes}, until piping hot in the middle.',
  heat: { method: 'reheat', minMinutes: 4, isSeparate: true },
  cuts: [[BAKED_DISHES, null]],
  startsStep: true,
};

const CRISP_PIZZA: Action = {
  foods: PIZZAS,
  text: 'Heat {foods} in a dry, covered pan on medium for {minutes}, until crisp underneath and piping hot.',
  heat: { method: 'reheat', minMinutes: 4 },
  cuts: [[PIZZAS, null]],
  startsStep: true,
};

const DRESS_SIDE_SALAD: Action = {
  otherFoods: COLD_VEGETABLES,
  text: 'Toss {foods} with {oil+seasoning+salt}.',
  groundSpiceText:
    'Warm {oil} with {seasoning} until fragrant, then cool and toss with {foods+salt}.',
  cuts: SALAD_CUTS,
  startsStep: true,
};

/** Dishes for food that is already a meal, which is reheated whole and never chopped into another. */
export const LEFTOVER_DISHES: Dish[] = [
  {
    key: 'saucy_dish_pasta',
    family: 'reheated_saucy_dish',
    method: 'pan_fry',
    presentation: 'bowl',
    titles: ['{starch} tossed in {base}[ with {food}]'],
    requires: [
      { foods: selectFoods('bolognese', 'veggie_bolognese', 'ratatouille') },
      { foods: combineSelectors(PASTA, NOODLES) },
    ],
    maxGrams: 2400,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_DEEP_PAN,
      ...REHEAT_SAUCY_DISH,
      tossThrough(combineSelectors(PASTA, NOODLES)),
      ENRICH,
      ...FINISH_WITH_CHEESE,
      ...SERVE,
    ],
  },
  {
    key: 'reheated_saucy_dish',
    method: 'pan_fry',
    presentation: 'stew',
    titles: ['Second-night {base}[ with {extras}]'],
    requires: [{ foods: SAUCY_DISHES }],
    maxGrams: 3000,
    allowsUnusualPairs: true,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_DEEP_PAN,
      {
        foods: selectCooked('cooked_potato'),
        text: 'Fry {foods} for {minutes}, until crisp and piping hot. Keep warm, to serve alongside.',
        heat: { method: 'pan_fry', isSeparate: true },
        isSide: true,
      },
      ...REHEAT_SAUCY_DISH,
      ENRICH,
      ...FINISH_WITH_CHEESE,
      ...serveWithSides(combineSelectors(STARCHES, MASH)),
    ],
  },
  {
    key: 'eggs_in_saucy_dish',
    method: 'pan_fry',
    presentation: 'eggs_in_sauce',
    titles: ['{egg} cooked in {base}[, with {extra}]'],
    requires: [{ foods: SAUCY_DISHES }, { foods: EGGS, maxShare: 0.5 }],
    maxGrams: 1800,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_DEEP_PAN,
      ...REHEAT_SAUCY_DISH,
      POACH_EGGS_IN_SAUCE,
      ...FINISH_WITH_CHEESE,
      ...serveWithSides(GRAINS),
    ],
  },
  {
    key: 'saucy_dish_gratin',
    family: 'gratin',
    method: 'bake',
    presentation: 'gratin',
    titles: ['{base}[ and {starch}] under bubbling {cheese}'],
    requires: [{ foods: SAUCY_DISHES }, { foods: MELTING_CHEESES }],
    maxGrams: 2000,
    preheatText: HEAT_GRILL,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_DEEP_PAN,
      ...REHEAT_SAUCY_DISH,
      tossThrough(combineSelectors(PASTA, RICE)),
      GRILL_WITH_CHEESE,
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'saucy_dish_wraps',
    family: 'wrap',
    method: 'pan_fry',
    presentation: 'wrap',
    titles: ['<base>[ and <food>] wraps'],
    requires: [
      { foods: SAUCY_DISHES },
      {
        foods: combineSelectors(TORTILLAS, selectFoods('chapati', 'flatbread')),
        minShare: 0.12,
        isImplied: true,
      },
    ],
    maxGrams: 1800,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_DEEP_PAN,
      ...REHEAT_SAUCY_DISH,
      tossThrough(RICE),
      {
        foods: FLATBREADS,
        text: 'Warm {foods} in a dry pan and spoon the filling down the middle.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      {
        otherFoods: WRAP_TOPPINGS,
        text: '[Add {foods} and ]fold up snugly.',
        isRequired: true,
      },
      ...SERVE,
    ],
  },
  {
    key: 'reheated_soup',
    family: 'soup',
    method: 'pan_fry',
    presentation: 'soup',
    titles: ['Second-night {base}[ with {extras}]'],
    requires: [{ foods: SOUPS, minShare: 0.25 }],
    maxGrams: 6000,
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_POT,
      { ...FRY_FINELY_CUT, otherFoods: ADDITIONS },
      SEASON,
      {
        foods: combineSelectors(SOUPS, selectGroups('tinned_tomato')),
        text: 'Add {foods} and heat for {minutes}, stirring, until {done}.',
        heat: { method: 'simmer', minMinutes: 5 },
      },
      {
        ...tossThrough(STARCHES),
        text: 'Stir in {foods} for {minutes}, until piping hot.',
      },
      FOLD_IN_DELICATES,
      ENRICH,
      ...FINISH_WITH_CHEESE,
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'refried_grain_dish',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: ['Second-night {base}[ with {extras}]'],
    requires: [{ foods: GRAIN_DISHES }],
    maxGrams: 2000,
    actions: [
      HEAT_PAN,
      FRY_FINELY_CUT,
      SEASON,
      FOLD_IN_DELICATES,
      {
        foods: GRAIN_DISHES,
        text: 'Add {foods} and fry for {minutes}, turning now and then, until {done}.',
        heat: { method: 'pan_fry', minMinutes: 5 },
      },
      COOK_EGGS_IN_HOLLOWS,
      ...MELT_CHEESE,
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'reheated_roast',
    family: 'reheated_plate',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['{base} in {sauce}[ with {extras}]'],
    requires: [{ foods: ROAST_MEATS }, { foods: GRAVIES }],
    maxGrams: 1800,
    actions: [
      HEAT_PAN,
      {
        ...FRY,
        otherFoods: combineSelectors(
          SIDE_VEGETABLES,
          GREENS,
          selectFoods('stuffing', 'yorkshire_pudding'),
        ),
      },
      { ...SEASON, startsStep: false },
      {
        foods: combineSelectors(ROAST_MEATS, GRAVIES),
        text: 'Lift on to warm plates. Put {foods} in the pan and bubble gently for {minutes}, until piping hot.',
        emptyPanText:
          'Add {foods} and bubble gently for {minutes}, until piping hot.',
        heat: { method: 'reheat', minMinutes: 4 },
        startsStep: true,
      },
      ...serveHotSide(MASH),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'loaded_jacket_potatoes',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'stuffed',
    titles: ['{base} loaded with {extras}'],
    requires: [{ foods: JACKET_POTATOES, minShare: 0.25 }],
    maxGrams: 2200,
    actions: [
      {
        foods: JACKET_POTATOES,
        text: 'Microwave {foods} for {minutes}, until piping hot in the middle.',
        heat: { method: 'reheat', minMinutes: 4, isSeparate: true },
        cuts: [[JACKET_POTATOES, { verb: 'split' }]],
      },
      HEAT_PAN,
      FRY_FINELY_CUT,
      SEASON,
      HEAT_SPOONED_FILLINGS,
      {
        foods: JACKET_POTATOES,
        text: 'Fluff {foods} with a fork and spoon everything over.',
        startsStep: true,
      },
      ...FINISH_WITH_CHEESE,
      ...SERVE,
    ],
  },
  {
    key: 'loaded_pizza',
    family: 'reheated_plate',
    method: 'pan_fry',
    presentation: 'plate',
    titles: [
      '{base} loaded with {hotFoods}',
      'Pan-crisped {base}[ with {extras}]',
    ],
    requires: [
      { foods: PIZZAS, minShare: 0.55 },
      { foods: CRISP_FOODS },
      { foods: SALAD, minCount: 0, maxShare: 0.15 },
    ],
    maxGrams: 1400,
    actions: [
      HEAT_PAN,
      {
        ...FRY,
        otherFoods: combineSelectors(
          CURED_MEATS,
          GREENS,
          selectGroups(
            'poultry',
            'sausage',
            'mince',
            'frying_cheese',
            'onion',
            'pepper',
            'mushroom',
            'soft_vegetable',
            'tomato',
            'sweetcorn',
            'floret',
          ),
        ),
      },
      { ...SEASON, startsStep: false },
      {
        foods: PIZZAS,
        text: 'Spoon on to {foods}, then wipe the pan and heat the slices, covered, for {minutes}, until crisp underneath and piping hot.',
        emptyPanText:
          'Brush the oil over the crust of {foods}, then wipe the pan and heat the slices, covered, for {minutes}, until crisp underneath and piping hot.',
        heat: { method: 'reheat', minMinutes: 5 },
        cuts: [[PIZZAS, null]],
        startsStep: true,
      },
      ...MELT_CHEESE,
      ...SERVE,
    ],
  },
  {
    key: 'pizza_with_salad',
    family: 'reheated_plate',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['Pan-crisped {base} with <foods> salad'],
    requires: [
      { foods: PIZZAS },
      { foods: CRISP_FOODS },
      { foods: combineSelectors(SALAD, TOMATOES), minShare: 0.15 },
    ],
    maxGrams: 1800,
    actions: [
      DRESS_SIDE_SALAD,
      { ...TOP_SALAD, startsStep: false },
      SQUEEZE_CITRUS,
      CRISP_PIZZA,
      { text: 'Plate up with the salad.' },
    ],
  },
  {
    key: 'pizza_with_side',
    family: 'reheated_plate',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['Pan-crisped {base} with [{style} ]{hotFoods}'],
    requires: [
      { foods: PIZZAS, minShare: 0.25, maxShare: 0.55 },
      { foods: CRISP_FOODS },
    ],
    maxGrams: 1600,
    excludes: combineSelectors(
      SEAFOOD,
      PULSES,
      selectGroups('egg', 'mince', 'tofu', 'root', 'red_meat'),
    ),
    actions: [
      HEAT_PAN,
      FRY,
      SEASON,
      FOLD_IN_DELICATES,
      CRISP_PIZZA,
      ...MELT_CHEESE,
      { mentions: FILLINGS, text: 'Serve with {foods}.' },
      ...SERVE,
    ],
  },
  {
    key: 'crisped_leftovers',
    family: 'reheated_plate',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['Pan-crisped {base}[ with {extras}]'],
    requires: [{ foods: CRISP_FOODS, minShare: 0.25 }],
    maxGrams: 1400,
    excludes: PIZZAS,
    actions: [
      {
        text: 'Mix {oil} with {seasoning+salt} and warm it in a large frying pan on medium.',
        startsStep: true,
      },
      { ...FRY, otherFoods: combineSelectors(SIDE_VEGETABLES, GREENS) },
      {
        foods: CRISP_FOODS,
        text: 'Tip on to a warm plate. Put {foods} in the pan, cover and cook for {minutes}[, until {done}].',
        emptyPanText:
          'Lay in {foods}, cover and cook for {minutes}[, until {done}].',
        laterText: 'Add {foods} and cook for {minutes} more[, until {done}].',
        heat: { method: 'pan_fry', minMinutes: 6 },
        cuts: [[CRISP_FOODS, null]],
        startsStep: true,
      },
      {
        text: 'Take off the lid for {minutes} more, to crisp.',
        heat: { method: 'pan_fry' },
      },
      ...serveHotSide(combineSelectors(SOFT_SIDES, GRAINS)),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'reheated_with_vegetables',
    family: 'reheated_plate',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['{base} with sautéed {vegetables}', '{base} with {extras}'],
    requires: [
      { foods: BAKED_DISHES },
      { foods: combineSelectors(SIDE_VEGETABLES, GREENS) },
    ],
    maxGrams: 2000,
    actions: [
      HEAT_PAN,
      { ...FRY, otherFoods: SIDE_VEGETABLES },
      SEASON,
      FOLD_IN_DELICATES,
      MICROWAVE_BAKED_DISH,
      { text: 'Plate up together.' },
      ...FINISH_WITH_CHEESE,
      ...serveHotSide(SOFT_SIDES),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'reheated_with_salad',
    method: 'assemble',
    presentation: 'plate',
    titles: ['{base} with <foods> salad'],
    requires: [{ foods: BAKED_DISHES }, { foods: SALAD_BASES, minShare: 0.3 }],
    maxGrams: 2000,
    actions: [
      DRESS_SIDE_SALAD,
      { ...TOP_SALAD, startsStep: false },
      SQUEEZE_CITRUS,
      MICROWAVE_BAKED_DISH,
      { text: 'Plate up together.' },
      ...SERVE_BREAD,
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'reheated_under_grill',
    family: 'reheated_plate',
    method: 'bake',
    presentation: 'gratin',
    titles: ['Crisp-topped {base}[ with {extras}]'],
    requires: [{ foods: BAKED_DISHES }],
    maxGrams: 1500,
    preheatText: HEAT_GRILL,
    actions: [
      { text: 'Mix {oil} with {seasoning+salt}.' },
      MICROWAVE_BAKED_DISH,
      {
        foods: CHEESES,
        text: 'Brush with the oil[, add {foods}] and grill for {minutes}, until the top sizzles.',
        heat: { method: 'bake', minMinutes: 2 },
        isRequired: true,
        startsStep: true,
      },
      ...serveHotSide(SOFT_SIDES),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'oven_ready',
    family: 'traybake',
    method: 'bake',
    presentation: 'traybake',
    titles: ['Oven-baked {base}[ with {extras}]'],
    requires: [{ foods: OVEN_READY_FOODS }],
    maxGrams: 6000,
    preheatText: 'Heat the oven to 200°C (180°C fan).',
    actions: [
      MIX_SEASONED_OIL,
      {
        ...ROAST,
        otherFoods: combineSelectors(OVEN_READY_FOODS, SIDE_VEGETABLES),
        text: 'Brush {foods} with the oil and bake on {trays} for {minutes}[, until {done}].',
        laterText:
          'Add {foods}, brushed with the rest, and bake for {minutes}[, until {done}].',
      },
      {
        ...BOIL,
        foods: selectRaw('pea', 'sweetcorn', 'pod'),
        text: 'Meanwhile, boil {foods} in {water} for {minutes}[, until {done}, then drain].',
      },
      ...serveHotSide(SOFT_SIDES),
      ...SERVE_WITH_BREAD,
    ],
  },
];
