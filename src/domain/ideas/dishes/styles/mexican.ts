import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
} from '../../selectors';
import { BOIL_DRY_FOODS } from '../actions/boiling';
import { BEAT_EGGS, SOFTLY_SCRAMBLE } from '../actions/eggs';
import {
  ADD_FLAVOURINGS,
  COOK_EGGS_IN_HOLLOWS,
  FOLD_IN_DELICATES,
  FRY,
  FRY_WITH_POTATOES,
  HEAT_PAN,
  SCRAMBLE_ASIDE,
  SEASON,
  SEASON_RAW_PROTEIN,
  STIR_FRY,
  tossThrough,
} from '../actions/hob';
import { GRILL_WITH_CHEESE, HEAT_GRILL } from '../actions/oven';
import {
  ADD_WATER,
  FRY_BASE,
  HEAT_POT,
  SIMMER,
  SOUP_REQUIREMENTS,
} from '../actions/pot';
import { SALAD_BASES, TOP_SALAD, TOSS_SALAD } from '../actions/salad';
import {
  ADD_READY_SAUCE,
  BROWN_FOR_STEWING,
  STEW_IN_TOMATOES,
} from '../actions/sauces';
import {
  GARNISH,
  MELT_CHEESE,
  SERVE,
  SERVE_BREAD,
  SERVE_COLD_SIDES,
  SERVE_WITH_BREAD,
  serveHotSide,
  SQUEEZE_CITRUS,
  TOP_WITH_CHEESE,
} from '../actions/serving';
import { BREAD_CUTS, FINE_CUTS } from '../cuts';
import {
  CHEESES,
  COOKING_SAUCES,
  EGGS,
  FILLINGS,
  FRIED_FOODS,
  GRAINS,
  MELTING_CHEESES,
  PAN_FOODS_AND_POTATOES,
  POTATOES,
  PROTEINS,
  PULSES,
  RICE,
  TOMATO_BASES,
  TOMATOES,
  TORTILLAS,
  WRAP_TOPPINGS,
} from '../foodSets';
import type { Action, Dish } from '../types';

const PEPPERS = selectRaw('pepper');
const BEANS = selectGroups('bean');
const SWEETCORN = selectFoods('sweetcorn');
const TORTILLA_CHIPS = selectFoods('tortilla_chip');
const STUFFINGS = combineSelectors(GRAINS, PULSES, selectGroups('mince'));
const TACO_SHELLS = combineSelectors(TORTILLAS, selectFoods('taco_shell'));
const TACO_TOPPINGS = combineSelectors(
  WRAP_TOPPINGS,
  selectFoods('mango', 'pineapple'),
);
const TORTILLA_FILLINGS = combineSelectors(FILLINGS, POTATOES);
const FRY_FILLING: Action[] = [
  HEAT_PAN,
  { ...FRY_WITH_POTATOES, cuts: FINE_CUTS },
  SEASON,
  FOLD_IN_DELICATES,
];

const STEW_FILLING: Action[] = [
  HEAT_PAN,
  { ...BROWN_FOR_STEWING, cuts: FINE_CUTS },
  SEASON,
  ...STEW_IN_TOMATOES,
];

export const MEXICAN_DISHES: Dish[] = [
  {
    key: 'fajitas',
    family: 'wrap',
    method: 'stir_fry',
    presentation: 'wrap',
    titles: ['<foods> fajitas'],
    requires: [
      { foods: TORTILLAS, minShare: 0.08, isImplied: true },
      { foods: PEPPERS },
    ],
    maxGrams: 1800,
    actions: [
      SEASON_RAW_PROTEIN,
      {
        ...HEAT_PAN,
        text: 'Heat {oil+foods} in your heaviest frying pan on high.',
      },
      {
        ...STIR_FRY,
        otherFoods: FRIED_FOODS,
        emptyPanText: 'Sear {foods} for {minutes}[, until {done}].',
      },
      SEASON,
      FOLD_IN_DELICATES,
      {
        foods: TORTILLAS,
        text: 'Warm {foods} in a dry pan.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      {
        otherFoods: TACO_TOPPINGS,
        text: 'Take the sizzling pan to the table and roll your own[, with {foods}].',
        isRequired: true,
      },
      ...SERVE,
    ],
  },
  {
    key: 'tacos',
    family: 'wrap',
    method: 'pan_fry',
    presentation: 'tacos',
    titles: ['<foods> tacos'],
    requires: [
      { foods: TACO_SHELLS, minShare: 0.08, isImplied: true },
      { foods: TORTILLA_FILLINGS },
    ],
    maxGrams: 1800,
    actions: [
      SEASON_RAW_PROTEIN,
      ...FRY_FILLING,
      SCRAMBLE_ASIDE,
      {
        foods: TACO_SHELLS,
        text: 'Toast {foods} briefly in a dry pan, then cup and fill.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      { otherFoods: TACO_TOPPINGS, text: 'Top with {foods}.' },
      ...SERVE,
    ],
  },
  {
    key: 'burritos',
    family: 'wrap',
    method: 'pan_fry',
    presentation: 'wrap',
    titles: ['<food> and <starch> burritos'],
    requires: [
      { foods: TORTILLAS, minShare: 0.08, isImplied: true },
      { foods: RICE },
      { foods: TORTILLA_FILLINGS },
    ],
    maxGrams: 2000,
    actions: [
      SEASON_RAW_PROTEIN,
      ...BOIL_DRY_FOODS,
      ...FRY_FILLING,
      SCRAMBLE_ASIDE,
      tossThrough(RICE),
      {
        foods: TORTILLAS,
        text: 'Spoon down the middle of {foods}.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      {
        otherFoods: TACO_TOPPINGS,
        text: '[Add {foods}, ]tuck in the ends and roll up tightly.',
        isRequired: true,
      },
      ...SERVE,
    ],
  },
  {
    key: 'quesadillas',
    method: 'pan_fry',
    presentation: 'quesadilla',
    titles: ['[<protein> and ]<cheese> quesadillas[ with {extra}]'],
    requires: [
      { foods: TORTILLAS, minShare: 0.15, isImplied: true },
      { foods: MELTING_CHEESES },
    ],
    maxGrams: 1200,
    actions: [
      ...FRY_FILLING,
      {
        foods: TORTILLAS,
        text: 'Lay out {foods} and half cover with the filling.',
        emptyPanText: 'Brush the spiced oil over {foods}.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      {
        foods: CHEESES,
        text: 'Add {foods}, fold and fry in the wiped pan for {minutes}, turning once, until crisp and molten.',
        heat: { method: 'pan_fry', minMinutes: 4 },
      },
      ...SERVE,
    ],
  },
  {
    key: 'enchiladas',
    family: 'gratin',
    method: 'bake',
    presentation: 'gratin',
    titles: ['<foods> enchiladas'],
    requires: [
      { foods: TORTILLAS, minShare: 0.08, isImplied: true },
      { foods: MELTING_CHEESES },
      { foods: combineSelectors(TOMATO_BASES, COOKING_SAUCES) },
    ],
    maxGrams: 2000,
    preheatText: HEAT_GRILL,
    actions: [
      ...STEW_FILLING,
      {
        foods: TORTILLAS,
        text: 'Roll most of it up in {foods}, pack into an ovenproof dish and spoon the rest over.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      {
        ...GRILL_WITH_CHEESE,
        text: 'Cover with {foods} and grill for {minutes}, until bubbling.',
      },
      ...SERVE,
    ],
  },
  {
    key: 'huevos_rancheros',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'eggs_in_sauce',
    titles: ['Huevos rancheros[ with {extra}]'],
    requires: [
      { foods: EGGS, maxShare: 0.5, isImplied: true },
      { foods: TOMATO_BASES, minShare: 0.2, isImplied: true },
      { foods: combineSelectors(TORTILLAS, BEANS) },
    ],
    maxGrams: 1600,
    actions: [
      ...STEW_FILLING,
      COOK_EGGS_IN_HOLLOWS,
      {
        foods: TORTILLAS,
        text: 'Crisp {foods} in a dry pan and spoon everything on top.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      { otherFoods: WRAP_TOPPINGS, text: 'Finish with {foods}.' },
      SQUEEZE_CITRUS,
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'huevos_revueltos',
    family: 'scramble',
    method: 'pan_fry',
    presentation: 'scramble',
    titles: ['Huevos revueltos with {extras}'],
    requires: [
      { foods: EGGS, minShare: 0.2, isImplied: true },
      { foods: combineSelectors(PAN_FOODS_AND_POTATOES, TORTILLAS) },
    ],
    maxGrams: 1300,
    actions: [
      BEAT_EGGS,
      HEAT_PAN,
      {
        foods: TORTILLAS,
        text: 'Fry {foods} for {minutes}, until crisp, then lift out.',
        heat: { method: 'pan_fry', minMinutes: 2, isSeparate: true },
        cuts: [[TORTILLAS, { verb: 'cut', suffix: 'into strips' }]],
      },
      { ...FRY_WITH_POTATOES, cuts: FINE_CUTS },
      ADD_FLAVOURINGS,
      FOLD_IN_DELICATES,
      SOFTLY_SCRAMBLE,
      { mentions: TORTILLAS, text: 'Fold the crisp strips back in.' },
      TOP_WITH_CHEESE,
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'stuffed_peppers',
    method: 'bake',
    presentation: 'stuffed',
    titles: ['{base} stuffed with {foods}'],
    requires: [{ foods: PEPPERS, minShare: 0.3 }, { foods: STUFFINGS }],
    maxGrams: 2000,
    preheatText: HEAT_GRILL,
    actions: [
      ...BOIL_DRY_FOODS,
      {
        foods: PEPPERS,
        text: 'Grill {foods} for {minutes}, turning once, until tender and blistered.',
        overlap: {
          startText:
            'Grill {foods} while you cook the rest, turning once[, until {done}].',
          finishText: 'Give {foods} {minutes} more, until tender.',
        },
        heat: { method: 'bake', minMinutes: 8, isSeparate: true },
        cuts: [[PEPPERS, { verb: 'halve and deseed' }]],
        startsStep: true,
      },
      ...FRY_FILLING,
      ADD_READY_SAUCE,
      tossThrough(GRAINS),
      {
        foods: PEPPERS,
        text: 'Pack the filling into {foods}.',
        startsStep: true,
      },
      {
        foods: CHEESES,
        text: '[Top with {foods} and ]grill for {minutes}, until browned.',
        heat: { method: 'bake', minMinutes: 2 },
        isRequired: true,
        startsStep: true,
      },
      ...SERVE,
    ],
  },
  {
    key: 'nachos',
    family: 'gratin',
    method: 'bake',
    presentation: 'traybake',
    titles: ['<foods> nachos'],
    requires: [
      { foods: TORTILLA_CHIPS, minShare: 0.08, isImplied: true },
      { foods: MELTING_CHEESES },
    ],
    maxGrams: 1400,
    preheatText: HEAT_GRILL,
    actions: [
      ...FRY_FILLING,
      {
        foods: TORTILLA_CHIPS,
        text: 'Spread {foods} on a tray and spoon everything over.',
        cuts: [[TORTILLA_CHIPS, null]],
        startsStep: true,
      },
      {
        ...GRILL_WITH_CHEESE,
        text: 'Cover with {foods} and grill for {minutes}, until bubbling.',
        heat: { method: 'bake', minMinutes: 2 },
        startsStep: false,
      },
      ...SERVE,
    ],
  },
  {
    key: 'picadillo',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: ['<base> picadillo[ with {extras}]'],
    requires: [
      { foods: selectGroups('mince'), minShare: 0.15 },
      { foods: TOMATO_BASES, minShare: 0.18 },
    ],
    maxGrams: 2000,
    actions: [
      ...BOIL_DRY_FOODS,
      ...STEW_FILLING,
      { foods: selectGroups('dried_fruit'), text: 'Stir in {foods}.' },
      TOP_WITH_CHEESE,
      ...GARNISH,
      ...serveHotSide(RICE),
      ...SERVE_BREAD,
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'papas_fritas',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: ['Taquería-style {base} with {foods}'],
    requires: [{ foods: POTATOES, minShare: 0.25 }, { foods: FILLINGS }],
    maxGrams: 1700,
    actions: [
      ...FRY_FILLING,
      {
        mentions: POTATOES,
        text: 'Crush {foods} into the spiced oil and leave for {minutes}, until crusty.',
        heat: { method: 'pan_fry', minMinutes: 2 },
      },
      COOK_EGGS_IN_HOLLOWS,
      ...MELT_CHEESE,
      ...SERVE,
    ],
  },
  {
    key: 'red_rice',
    family: 'fried_rice',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: ['Mexican red {base}[ with {food}]'],
    requires: [
      { foods: RICE, minShare: 0.18 },
      { foods: TOMATO_BASES, minShare: 0.12, isImplied: true },
    ],
    maxGrams: 1800,
    actions: [
      ...BOIL_DRY_FOODS,
      ...STEW_FILLING,
      {
        ...tossThrough(RICE),
        text: 'Fold in {foods} for {minutes}, until red all through and piping hot.',
        startsStep: true,
      },
      COOK_EGGS_IN_HOLLOWS,
      TOP_WITH_CHEESE,
      ...SERVE,
    ],
  },
  {
    key: 'rice_bowl',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'bowl',
    titles: ['<base> bowl with smoky {hotFood}[ and {extra}]'],
    requires: [
      { foods: GRAINS, minShare: 0.12, isImplied: true },
      { foods: FILLINGS },
    ],
    maxGrams: 2000,
    actions: [
      SEASON_RAW_PROTEIN,
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      FRY,
      SEASON,
      FOLD_IN_DELICATES,
      COOK_EGGS_IN_HOLLOWS,
      {
        mentions: selectCooked('rice', 'whole_grain', 'couscous'),
        text: 'Microwave {foods}, covered, for {minutes}, until piping hot.',
        heat: { method: 'reheat', isSeparate: true },
        startsStep: true,
      },
      {
        foods: GRAINS,
        text: 'Spoon {foods} into bowls and pile the rest on top.',
      },
      { otherFoods: TACO_TOPPINGS, text: 'Finish with {foods}.' },
      ...SERVE,
    ],
  },
  {
    key: 'refried_beans',
    method: 'pan_fry',
    presentation: 'bowl',
    titles: ['Refried {base}[ with {extras}]'],
    requires: [
      {
        foods: selectFoods(
          'black_bean',
          'kidney_bean',
          'pinto_bean',
          'borlotti_bean',
          'mixed_bean',
        ),
        minShare: 0.35,
      },
    ],
    maxGrams: 1500,
    actions: [
      ...BOIL_DRY_FOODS,
      ...FRY_FILLING,
      {
        foods: BEANS,
        text: 'Add {foods} and fry for {minutes}, mashing as you go, until creamy and piping hot.',
        heat: { method: 'pan_fry', minMinutes: 5 },
        startsStep: true,
      },
      COOK_EGGS_IN_HOLLOWS,
      TOP_WITH_CHEESE,
      ...GARNISH,
      ...serveHotSide(RICE),
      ...SERVE_BREAD,
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'fajita_pan',
    family: 'stir_fry',
    method: 'stir_fry',
    presentation: 'frying_pan',
    titles: [
      'Fajita-spiced {food} and {base}[ with {extra}]',
      'Fajita-spiced {foods}[ with {extra}]',
    ],
    requires: [
      { foods: selectRaw('pepper', 'onion') },
      {
        foods: combineSelectors(
          PROTEINS,
          PULSES,
          selectRaw('mushroom', 'soft_vegetable'),
        ),
      },
    ],
    maxGrams: 1600,
    actions: [
      SEASON_RAW_PROTEIN,
      ...BOIL_DRY_FOODS,
      {
        ...HEAT_PAN,
        text: 'Heat {oil+foods} in your heaviest frying pan on high.',
      },
      {
        ...STIR_FRY,
        otherFoods: FRIED_FOODS,
        emptyPanText: 'Sear {foods} for {minutes}[, until {done}].',
      },
      SEASON,
      {
        text: 'Leave untouched for {minutes}, so that the edges char.',
        heat: { method: 'stir_fry' },
      },
      FOLD_IN_DELICATES,
      TOP_WITH_CHEESE,
      ...GARNISH,
      ...serveHotSide(GRAINS),
      ...SERVE_BREAD,
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'sopa_de_fideo',
    family: 'soup',
    method: 'simmer',
    presentation: 'soup',
    titles: ['Sopa de fideo[ with {food}]'],
    requires: [
      { foods: selectRaw('long_pasta', 'short_pasta'), isImplied: true },
      { foods: TOMATO_BASES, isImplied: true },
    ],
    maxGrams: 2000,
    actions: [
      HEAT_POT,
      {
        mentions: selectRaw('long_pasta', 'short_pasta'),
        text: 'Stir {foods} in the oil until golden, then lift out.',
      },
      FRY_BASE,
      SEASON,
      ADD_WATER,
      { ...SIMMER, foods: selectRaw('long_pasta', 'short_pasta') },
      {
        otherFoods: combineSelectors(CHEESES, selectGroups('avocado')),
        text: 'Ladle into bowls and top with {foods}.',
      },
      ...GARNISH,
    ],
  },
  {
    key: 'sopa',
    family: 'soup',
    method: 'simmer',
    presentation: 'soup',
    titles: ['Smoky <foods> sopa[ with {extra}]'],
    requires: [
      {
        foods: selectGroups(
          'tomato',
          'tinned_tomato',
          'bean',
          'sweetcorn',
          'pepper',
          'squash',
        ),
      },

      ...SOUP_REQUIREMENTS,
    ],
    maxGrams: 2400,
    actions: [
      HEAT_POT,
      {
        foods: TORTILLAS,
        text: 'Fry {foods} for {minutes}, until crisp, then lift out.',
        heat: { method: 'pan_fry', minMinutes: 2, isSeparate: true },
        cuts: [[TORTILLAS, { verb: 'cut', suffix: 'into strips' }]],
        isSide: true,
      },
      {
        ...FRY_BASE,
        foods: TOMATOES,
        text: 'Fry {foods} hard for {minutes}, letting the edges catch.',
      },
      SEASON,
      ADD_WATER,
      { ...SIMMER, foods: RICE },
      {
        otherFoods: combineSelectors(CHEESES, selectGroups('avocado')),
        mentions: TORTILLAS,
        text: 'Ladle into bowls and top with {foods}.',
        isSide: true,
        startsStep: true,
      },
      ...GARNISH,
    ],
  },
  {
    key: 'esquites',
    family: 'warm_salad',
    method: 'pan_fry',
    presentation: 'salad',
    titles: ['Charred <base> salad with {foods}'],
    requires: [
      { foods: SWEETCORN, minShare: 0.2 },
      { foods: combineSelectors(SALAD_BASES, CHEESES) },
    ],
    maxGrams: 1400,
    actions: [
      HEAT_PAN,
      {
        foods: SWEETCORN,
        text: 'Fry {foods} for {minutes}, stirring rarely, until charred, tender and piping hot.',
        heat: { method: 'pan_fry', minMinutes: 5 },
      },
      SEASON,
      { ...TOSS_SALAD, text: 'Tip into a bowl and toss with {foods}.' },
      TOP_SALAD,
      SQUEEZE_CITRUS,
      ...SERVE_BREAD,
      SERVE_COLD_SIDES,
    ],
  },
];
