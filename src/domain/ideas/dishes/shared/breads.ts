import {
  combineSelectors,
  selectFoods,
  selectGroups,
  selectRaw,
} from '../../selectors';
import { BOIL_DRY_FOODS } from '../actions/boiling';
import {
  COOK_EGGS_IN_HOLLOWS,
  CRUSH_BEANS,
  ENRICH,
  FOLD_IN_DELICATES,
  FRY,
  FRY_WITH_POTATOES,
  GLAZE,
  HEAT_PAN,
  SCRAMBLE_ASIDE,
  SEASON,
  SEASON_RAW_PROTEIN,
  tossThrough,
} from '../actions/hob';
import { HEAT_GRILL, HEAT_OVEN, MIX_SEASONED_OIL } from '../actions/oven';
import {
  COLD_FILLINGS,
  COLD_PROTEINS,
  COLD_TOPPINGS,
  COLD_VEGETABLES,
  FRUIT_LIMIT,
  SALAD_BASES,
  TOP_SALAD,
  TOSS_SALAD,
  WHISK_DRESSING,
} from '../actions/salad';
import { FINISH_FILLING } from '../actions/sauces';
import {
  FINISH_WITH_CHEESE,
  MELT_CHEESE,
  SERVE,
  SERVE_COLD_SIDES,
  SQUEEZE_CITRUS,
} from '../actions/serving';
import { BREAD_CUTS, FINE_CUTS, SALAD_CUTS } from '../cuts';
import {
  ALL_BREADS,
  BREAD,
  CHEESES,
  COLD_CUTS,
  COOKED_FISH,
  COOKED_VEGETABLES,
  FILLINGS,
  FLATBREADS,
  FLAVOURINGS,
  POTATOES,
  PULSES,
  RICE,
  SALAD,
  TOMATO_BASES,
  TOMATOES,
  TORTILLAS,
  VEGETABLES,
  WRAP_TOPPINGS,
} from '../foodSets';
import type { Cut, Dish } from '../types';

const PASTRY = selectRaw('pastry');
const TOAST_CHEESES = selectGroups('melting_cheese', 'hard_cheese');
const PIZZA_BASES = selectFoods('pizza_dough', 'pizza_base');
const ROLLS = selectFoods(
  'bread_roll',
  'burger_bun',
  'hot_dog_bun',
  'bagel',
  'english_muffin',
);
const ROLL_FILLINGS = combineSelectors(
  selectGroups('patty', 'sausage', 'bacon', 'frying_cheese'),
  selectFoods(
    'veggie_burger',
    'veggie_sausage',
    'fish_finger',
    'pulled_pork',
    'falafel',
  ),
);
const TOPPING_CUTS: Cut[] = [
  [
    selectRaw('onion', 'pepper', 'soft_vegetable', 'mushroom', 'tomato'),
    { verb: 'thinly slice' },
  ],
];
const TART_TOPPINGS = combineSelectors(
  CHEESES,
  selectGroups('cured_meat'),
  selectRaw('bacon', 'onion', 'pepper', 'soft_vegetable', 'mushroom', 'tomato'),
);

/** Dishes built on bread or pastry. */
export const BREAD_DISHES: Dish[] = [
  {
    key: 'hot_rolls',
    family: 'toast',
    method: 'pan_fry',
    presentation: 'sandwich',
    titles: ['{base} in toasted {bread}[ with {cheese}]'],
    requires: [{ foods: ROLL_FILLINGS }, { foods: ROLLS, minShare: 0.12 }],
    maxGrams: 1800,
    actions: [
      HEAT_PAN,
      {
        ...FRY,
        otherFoods: combineSelectors(
          ROLL_FILLINGS,
          selectGroups('onion', 'mushroom', 'pepper'),
        ),
        cuts: [[selectRaw('sausage', 'bacon', 'meat_substitute'), null]],
      },
      {
        text: 'Sprinkle with {seasoning+salt} and turn once more in the hot oil.',
      },
      COOK_EGGS_IN_HOLLOWS,
      ...MELT_CHEESE,
      {
        foods: ROLLS,
        text: 'Toast {foods} and fill straight from the pan.',
        startsStep: true,
      },
      {
        otherFoods: combineSelectors(
          SALAD,
          TOMATOES,
          selectGroups(
            'preserved_vegetable',
            'cold_sauce',
            'table_sauce',
            'cold_side',
          ),
        ),
        text: 'Tuck in {foods}.',
        cuts: [[TOMATOES, { verb: 'slice' }]],
      },
    ],
  },
  {
    key: 'hot_sandwich',
    family: 'toast',
    method: 'pan_fry',
    presentation: 'sandwich',
    titles: ['Hot <foods> sandwich'],
    requires: [
      {
        foods: selectGroups(
          'bacon',
          'sausage',
          'poultry',
          'red_meat',
          'frying_cheese',
        ),
      },
      { foods: selectGroups('sliced_bread'), minShare: 0.22, isImplied: true },
    ],
    maxGrams: 1200,
    actions: [
      HEAT_PAN,
      {
        ...FRY,
        otherFoods: selectGroups(
          'bacon',
          'sausage',
          'poultry',
          'red_meat',
          'frying_cheese',
          'onion',
          'mushroom',
          'pepper',
        ),
        cuts: [
          [selectRaw('bacon', 'sausage'), null],
          [selectGroups('frying_cheese'), { verb: 'slice' }],
        ],
      },
      SEASON,
      COOK_EGGS_IN_HOLLOWS,
      {
        foods: selectGroups('sliced_bread'),
        text: 'Toast {foods} and pile the filling on to half of the toast.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      {
        otherFoods: combineSelectors(
          WRAP_TOPPINGS,
          TOMATOES,
          selectGroups('table_sauce'),
        ),
        text: '[Add {foods}, then ]close with the other half.',
        cuts: [[TOMATOES, { verb: 'slice' }]],
        isRequired: true,
      },
    ],
  },
  {
    key: 'loaded_toast',
    family: 'toast',
    method: 'pan_fry',
    presentation: 'toast',
    titles: ['[{style} ]{foods} on toast'],
    requires: [
      { foods: BREAD, minShare: 0.1, isImplied: true },
      {
        foods: combineSelectors(
          FILLINGS,
          TOMATO_BASES,
          selectGroups('sauced_bean'),
        ),
      },
    ],
    maxGrams: 1400,
    excludes: combineSelectors(POTATOES, selectRaw('white_fish', 'root')),
    actions: [
      SEASON_RAW_PROTEIN,
      HEAT_PAN,
      FRY,
      SEASON,
      ...FINISH_FILLING,
      {
        ...tossThrough(selectGroups('sauced_bean')),
        text: 'Add {foods} and stir for {minutes}, until piping hot.',
      },
      CRUSH_BEANS,
      SCRAMBLE_ASIDE,
      ENRICH,
      {
        foods: BREAD,
        text: 'Toast {foods} and pile everything on top.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      ...FINISH_WITH_CHEESE,
      ...SERVE,
    ],
  },
  {
    key: 'cheese_melt',
    method: 'bake',
    presentation: 'toast',
    titles: ['Grilled {cheese} on toast[ with {extra}]'],
    requires: [
      { foods: BREAD, minShare: 0.2, isImplied: true },
      { foods: TOAST_CHEESES },
    ],
    maxGrams: 1200,
    preheatText: HEAT_GRILL,
    actions: [
      MIX_SEASONED_OIL,
      {
        foods: BREAD,
        text: 'Lightly toast {foods} and brush with the oil.',
        cuts: BREAD_CUTS,
      },
      {
        foods: combineSelectors(
          COLD_CUTS,
          COOKED_FISH,
          COOKED_VEGETABLES,
          TOMATOES,
          selectGroups('spring_onion', 'preserved_vegetable', 'stir_in_sauce'),
        ),
        text: 'Pile on {foods}.',
        startsStep: true,
      },
      {
        foods: TOAST_CHEESES,
        text: 'Cover with {foods} and grill for {minutes}, until bubbling and piping hot.',
        heat: { method: 'bake', minMinutes: 4 },
      },
      ...SERVE,
    ],
  },
  {
    key: 'crouton_salad',
    family: 'croutons',
    method: 'pan_fry',
    presentation: 'salad',
    titles: ['<food> and fried <base> salad'],
    requires: [
      { foods: ALL_BREADS, isImplied: true },
      { foods: SALAD_BASES, minShare: 0.25 },
      FRUIT_LIMIT,
    ],
    maxGrams: 1600,
    actions: [
      HEAT_PAN,
      {
        foods: ALL_BREADS,
        text: 'Fry {foods} with {seasoning} for {minutes}, tossing, until crisp.',
        heat: { method: 'pan_fry', minMinutes: 4 },
        cuts: [
          [ALL_BREADS, { verb: 'tear', suffix: 'into bite-sized pieces' }],
        ],
      },
      {
        ...TOSS_SALAD,
        foods: combineSelectors(
          selectGroups('vinegar'),
          selectFoods('mayonnaise', 'yoghurt'),
        ),
        isColdDressing: true,
        text: 'Toss {foods} with {salt}, then tip in everything from the pan.',
      },
      TOP_SALAD,
      SQUEEZE_CITRUS,
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'migas',
    family: 'croutons',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: ['{hotFoods} with crunchy fried {base}'],
    requires: [
      { foods: BREAD, minShare: 0.12, isImplied: true },
      { foods: combineSelectors(VEGETABLES, PULSES), minShare: 0.25 },
    ],
    maxGrams: 1200,
    isPlain: true,
    actions: [
      HEAT_PAN,
      {
        foods: BREAD,
        text: 'Fry {foods} for {minutes}, tossing, until crisp. Lift out.',
        heat: { method: 'pan_fry', minMinutes: 3, isSeparate: true },
        cuts: [[BREAD, { verb: 'tear', suffix: 'into small pieces' }]],
      },
      { ...FRY, startsStep: true },
      SEASON,
      FOLD_IN_DELICATES,
      COOK_EGGS_IN_HOLLOWS,
      { mentions: BREAD, text: 'Scatter {foods} back over, for crunch.' },
      ...FINISH_WITH_CHEESE,
      ...SERVE,
    ],
  },
  {
    key: 'open_sandwich',
    method: 'assemble',
    presentation: 'toast',
    titles: ['Open <foods> sandwich'],
    requires: [
      { foods: BREAD, minShare: 0.22, isImplied: true },
      {
        foods: combineSelectors(
          COLD_PROTEINS,
          TOMATOES,
          selectGroups('avocado'),
        ),
      },
    ],
    maxGrams: 1500,
    homeStyles: ['british', 'italian', 'mediterranean'],
    actions: [
      {
        text: 'Mix {oil} with {seasoning+salt}.',
        groundSpiceText: 'Warm {oil} with {seasoning+salt} until fragrant.',
        startsStep: true,
      },
      {
        foods: BREAD,
        text: 'Toast {foods} and brush with half of the oil.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      {
        otherFoods: selectGroups('soft_cheese', 'cold_sauce', 'stir_in_sauce'),
        text: 'Spread with {foods}.',
      },
      {
        otherFoods: combineSelectors(SALAD_BASES, COLD_TOPPINGS),
        text: 'Layer on {foods}, then drizzle with the rest of the oil.',
        cuts: SALAD_CUTS,
        startsStep: true,
      },
      ...SERVE,
    ],
  },
  {
    key: 'hot_wraps',
    family: 'wrap',
    method: 'pan_fry',
    presentation: 'wrap',
    titles: ['[{style} ]<food> and <egg> {base}', '[{style} ]<foods> {base}'],
    requires: [
      { foods: FLATBREADS, minShare: 0.2, isImplied: true },
      { foods: combineSelectors(FILLINGS, POTATOES), minShare: 0.25 },
    ],
    maxGrams: 1800,
    allowsUnusualPairs: true,
    actions: [
      SEASON_RAW_PROTEIN,
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      FRY_WITH_POTATOES,
      SEASON,
      FOLD_IN_DELICATES,
      SCRAMBLE_ASIDE,
      tossThrough(RICE),
      GLAZE,
      CRUSH_BEANS,
      ENRICH,
      {
        foods: FLATBREADS,
        text: 'Warm {foods} in a dry pan and pile on the filling.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      {
        otherFoods: WRAP_TOPPINGS,
        text: '[Add {foods}, then ]fold up.',
        isRequired: true,
      },
      ...SERVE,
    ],
  },
  {
    key: 'tostadas',
    method: 'pan_fry',
    presentation: 'flatbread',
    titles: ['Crisp <foods> tostadas'],
    requires: [
      { foods: TORTILLAS, minShare: 0.22, maxShare: 0.6, isImplied: true },
      { foods: FILLINGS, minShare: 0.3 },
    ],
    maxGrams: 1300,
    actions: [
      HEAT_PAN,
      {
        foods: TORTILLAS,
        text: 'Fry {foods} one at a time, until crisp on both sides. Set aside.',
        cuts: BREAD_CUTS,
      },
      { ...FRY_WITH_POTATOES, cuts: FINE_CUTS, startsStep: true },
      SEASON,
      FOLD_IN_DELICATES,
      SCRAMBLE_ASIDE,
      CRUSH_BEANS,
      { foods: TORTILLAS, text: 'Pile on to {foods}.', startsStep: true },
      { otherFoods: WRAP_TOPPINGS, text: 'Top with {foods}.' },
      ...SERVE,
    ],
  },
  {
    key: 'cold_wraps',
    family: 'salad',
    method: 'assemble',
    presentation: 'wrap',
    titles: ['<foods> salad {base}'],
    requires: [
      { foods: FLATBREADS, minShare: 0.2, isImplied: true },
      { foods: COLD_FILLINGS },
      { foods: SALAD_BASES },
    ],
    maxGrams: 1800,
    actions: [
      WHISK_DRESSING,
      {
        ...TOSS_SALAD,
        otherFoods: combineSelectors(COLD_VEGETABLES, COLD_TOPPINGS),
      },
      SQUEEZE_CITRUS,
      {
        foods: FLATBREADS,
        text: 'Warm {foods} in a dry pan, fill and fold.',
        cuts: BREAD_CUTS,
        startsStep: true,
      },
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'pizza',
    family: 'tart',
    method: 'bake',
    presentation: 'flatbread',
    titles: ['[<protein> and ]<cheese> pizza[ with {extra}]'],
    requires: [
      { foods: PIZZA_BASES, minShare: 0.2, isImplied: true },
      { foods: CHEESES },
    ],
    maxGrams: 2000,
    preheatText: 'Heat the oven to 240°C (220°C fan).',
    actions: [
      { foods: PIZZA_BASES, text: 'Lay {foods} on {trays}.', startsStep: true },
      {
        foods: selectFoods(
          'pizza_sauce',
          'pasta_sauce',
          'tomato_sauce',
          'tomato_puree',
          'passata',
          'pesto',
        ),
        text: 'Spread with {foods}.',
      },
      {
        foods: TART_TOPPINGS,
        text: 'Toss {foods} with {oil+seasoning+salt}, then scatter on top.',
        cuts: TOPPING_CUTS,
        startsStep: true,
      },
      {
        mentions: combineSelectors(PIZZA_BASES, TART_TOPPINGS),
        text: 'Bake for {minutes}, until the crust is golden and the topping is cooked through and piping hot.',
        heat: { method: 'bake', minMinutes: 12 },
        startsStep: true,
      },
      ...SERVE,
    ],
  },
  {
    key: 'tart',
    method: 'bake',
    presentation: 'tart',
    titles: ['<foods> tart'],
    requires: [
      { foods: PASTRY, minShare: 0.2, isImplied: true },
      { foods: TART_TOPPINGS },
    ],
    maxGrams: 1500,
    preheatText: HEAT_OVEN,
    actions: [
      {
        foods: PASTRY,
        text: 'Lay {foods} on a lined tray and fold in a narrow rim.',
        cuts: [[PASTRY, null]],
        startsStep: true,
      },
      {
        foods: combineSelectors(TART_TOPPINGS, FLAVOURINGS),
        text: 'Toss {foods} with {oil+seasoning+salt}, then spread on top.',
        cuts: TOPPING_CUTS,
        startsStep: true,
      },
      {
        mentions: combineSelectors(PASTRY, TART_TOPPINGS),
        text: 'Bake for {minutes}, until the base is crisp and the topping is cooked through and piping hot.',
        heat: { method: 'bake', minMinutes: 20 },
        startsStep: true,
      },
      ...SERVE,
    ],
  },
];
