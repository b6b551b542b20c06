import {
  ALL_BREADS,
  BOILED_EGGS,
  BREAD,
  CHEESES,
  CHIPS,
  CURED_MEATS,
  DRY_LENTILS,
  EGGS,
  FATS,
  FISH,
  FLATBREADS,
  GRAINS,
  INDIAN_MEALS,
  MASH,
  MAYONNAISE,
  MEAT,
  MELTING_CHEESES,
  NOODLES,
  PASTA,
  PIZZAS,
  POTATOES,
  READY_MEALS,
  SALAD_FRUIT,
  SEAFOOD,
  STARCHES,
  TOUGH_GREENS,
} from './dishes/foodSets';
import type { Selector } from './selectors';
import {
  combineSelectors,
  selectFoods,
  selectGroups,
  selectRaw,
} from './selectors';

/**
 * `loose` foods share a dish only if the list is short. `unusual` foods share only a dish that sets
 * `allowsUnusualPairs` and uses every main food.
 */
export type Pairing = 'good' | 'loose' | 'unusual' | 'incompatible';

const DOMINANT_SAUCES = selectGroups('cooking_sauce', 'stir_in_sauce');
const CONDIMENTS = selectGroups('table_sauce', 'cold_sauce');

/** The first matching rule applies. A rule with one selector pairs it with itself. */
export const PAIRING_RULES: [Pairing, Selector, Selector?][] = [
  ['unusual', selectRaw('oily_fish'), selectGroups('poultry')],
  ['incompatible', READY_MEALS],
  ['incompatible', DOMINANT_SAUCES],
  ['incompatible', CONDIMENTS],
  ['incompatible', selectGroups('cooking_paste')],
  ['incompatible', selectGroups('stock')],
  ['incompatible', selectGroups('wine')],
  ['incompatible', selectGroups('vinegar')],
  ['incompatible', selectGroups('sweetener')],
  [
    'incompatible',
    selectGroups('stir_fry_sauce'),
    combineSelectors(
      CHEESES,
      selectGroups('cold_sauce'),
      selectFoods('pesto', 'red_pesto', 'veggie_pesto'),
    ),
  ],
  [
    'incompatible',
    selectFoods('ginger', 'yoghurt', 'greek_yoghurt'),
    combineSelectors(
      PIZZAS,
      selectFoods('bolognese', 'veggie_bolognese'),
      selectGroups('melting_cheese', 'hard_cheese', 'sauced_bean'),
    ),
  ],
  ['incompatible', selectGroups('frying_cheese')],
  ['incompatible', INDIAN_MEALS, combineSelectors(PASTA, NOODLES)],
  ['incompatible', NOODLES, selectFoods('potato', 'new_potato')],
  [
    'incompatible',
    MASH,
    combineSelectors(DRY_LENTILS, POTATOES, selectGroups('avocado')),
  ],
  ['incompatible', FATS, combineSelectors(READY_MEALS, PIZZAS)],
  [
    'incompatible',
    BOILED_EGGS,
    selectFoods('bolognese', 'veggie_bolognese', 'baked_bean'),
  ],
  [
    'incompatible',
    selectGroups('white_fish'),
    selectGroups('melting_cheese', 'tofu', 'frying_cheese'),
  ],
  [
    'incompatible',
    selectFoods('chorizo'),
    selectFoods('pesto', 'mayonnaise', 'soy_sauce', 'butter'),
  ],
  [
    'incompatible',
    selectFoods('olive', 'green_olive'),
    combineSelectors(NOODLES, INDIAN_MEALS, SALAD_FRUIT, selectFoods('paneer')),
  ],
  ['incompatible', CHIPS, combineSelectors(POTATOES, MASH)],
  ['incompatible', selectFoods('yoghurt', 'greek_yoghurt'), NOODLES],
  [
    'incompatible',
    selectFoods('ginger'),
    combineSelectors(CURED_MEATS, CHEESES),
  ],
  ['incompatible', selectGroups('tinned_fish'), selectFoods('beef')],
  [
    'incompatible',
    selectGroups(
      'avocado',
      'sour_citrus',
      'poultry',
      'bone_in_meat',
      'shellfish',
      'frying_cheese',
      'tofu',
    ),
    selectFoods('bolognese', 'veggie_bolognese'),
  ],
  ['incompatible', selectGroups('cooked_potato'), BREAD],
  [
    'incompatible',
    selectGroups('sauced_bean'),
    selectGroups(
      'lentil',
      'bean',
      'cream',
      'stir_fry_sauce',
      'stir_in_sauce',
      'cold_sauce',
      'tofu',
      'avocado',
      'salad_vegetable',
      'preserved_vegetable',
      'sour_citrus',
      'crumbly_cheese',
    ),
  ],

  ['incompatible', selectFoods('halloumi'), selectGroups('cream')],
  [
    'incompatible',
    FISH,
    selectGroups(
      'poultry',
      'bone_in_meat',
      'mince',
      'patty',
      'offal',
      'stewing_meat',
      'saucy_dish',
      'soup',
      'baked_dish',
    ),
  ],
  [
    'incompatible',
    SALAD_FRUIT,
    selectGroups('mince', 'offal', 'sauced_bean', 'tinned_tomato'),
  ],
  [
    'incompatible',
    selectGroups('sauced_bean'),
    combineSelectors(SEAFOOD, NOODLES, PASTA, selectGroups('couscous')),
  ],
  [
    'incompatible',
    selectGroups('tinned_fish', 'white_fish'),
    selectGroups('sausage'),
  ],
  [
    'incompatible',
    selectGroups('white_fish', 'smoked_fish'),
    selectGroups('red_meat'),
  ],
  ['incompatible', MASH, combineSelectors(STARCHES, FLATBREADS)],
  ['incompatible', selectGroups('cream'), selectGroups('cold_sauce')],
  [
    'incompatible',
    MAYONNAISE,
    combineSelectors(
      GRAINS,
      NOODLES,
      READY_MEALS,
      selectGroups(
        'mince',
        'mushroom',
        'soft_vegetable',
        'tinned_tomato',
        'lentil',
      ),
    ),
  ],
  [
    'incompatible',
    selectGroups('tinned_fish'),
    selectGroups('white_fish', 'smoked_fish', 'squash'),
  ],
  [
    'incompatible',
    selectFoods('paneer', 'chorizo'),
    selectGroups('tofu', 'tinned_fish'),
  ],
  [
    'incompatible',
    selectFoods('paneer'),
    combineSelectors(
      SEAFOOD,
      CHEESES,
      PIZZAS,
      selectGroups('red_meat', 'bacon', 'stir_in_sauce'),
      selectFoods('ham'),
    ),
  ],
  [
    'incompatible',
    selectFoods('apple', 'pear'),
    combineSelectors(
      selectFoods('beef', 'kidney_bean'),
      selectGroups('soft_vegetable', 'tomato', 'noodle', 'tofu'),
      selectFoods('pesto'),
    ),
  ],
  [
    'incompatible',
    combineSelectors(selectGroups('baked_dish'), PIZZAS),
    combineSelectors(FLATBREADS, BREAD, STARCHES),
  ],
  [
    'incompatible',
    selectGroups('cooked_potato'),
    combineSelectors(STARCHES, selectGroups('lentil')),
  ],
  ['incompatible', selectGroups('couscous'), STARCHES],
  [
    'incompatible',
    selectGroups('flatbread'),
    combineSelectors(FLATBREADS, BREAD, PASTA, NOODLES),
  ],
  [
    'incompatible',
    INDIAN_MEALS,
    combineSelectors(
      CHEESES,
      CURED_MEATS,
      selectGroups('sausage', 'red_meat', 'mince'),
    ),
  ],
  // Couscous is steeped and lentils are boiled, and the water can be used only once.
  ['incompatible', selectRaw('couscous'), DRY_LENTILS],
  ['unusual', STARCHES],
  [
    'unusual',
    selectGroups('sliced_bread', 'bread_roll', 'flatbread', 'tortilla'),
  ],
  [
    'unusual',
    NOODLES,
    combineSelectors(
      CHEESES,
      selectGroups('bean', 'lentil', 'sliced_bread', 'bread_roll'),
    ),
  ],
  [
    'unusual',
    combineSelectors(NOODLES, PASTA),
    selectGroups('flatbread', 'tortilla'),
  ],
  [
    'unusual',
    selectGroups('tofu'),
    combineSelectors(CHEESES, FISH, selectGroups('frying_cheese', 'sausage')),
  ],
  [
    'unusual',
    selectGroups('oily_fish', 'shellfish'),
    selectGroups('melting_cheese'),
  ],
  ['unusual', POTATOES, combineSelectors(PASTA, NOODLES, MASH)],
  ['unusual', FISH, selectGroups('red_meat', 'sausage', 'frying_cheese')],
  [
    'unusual',
    selectGroups('tinned_fish'),
    combineSelectors(CURED_MEATS, SEAFOOD),
  ],
  [
    'unusual',
    selectGroups('red_meat', 'mince', 'stewing_meat'),
    selectGroups('poultry', 'bone_in_meat', 'red_meat'),
  ],
  ['unusual', GRAINS, combineSelectors(BREAD, POTATOES)],
  ['unusual', PASTA, BREAD],
  ['unusual', selectGroups('lentil'), selectGroups('bean', 'tofu')],
  ['unusual', selectGroups('tofu'), MEAT],
  ['unusual', selectGroups('frying_cheese'), selectGroups('red_meat', 'mince')],
  [
    'unusual',
    BOILED_EGGS,
    selectGroups('mince', 'red_meat', 'frying_cheese', 'white_fish'),
  ],
  [
    'unusual',
    selectGroups('sauced_bean'),
    selectGroups('salad_leaf', 'red_meat'),
  ],
  [
    'unusual',
    selectFoods('beef', 'beef_mince', 'lamb_mince', 'chicken_drumstick'),
    selectGroups('shellfish'),
  ],
  ['unusual', selectGroups('meat_substitute'), combineSelectors(MEAT, SEAFOOD)],
  ['unusual', selectFoods('paneer'), MEAT],
  ['unusual', selectGroups('frying_cheese'), CHEESES],
  ['unusual', selectGroups('tinned_fish'), NOODLES],
  ['unusual', selectGroups('oily_fish'), selectFoods('kidney_bean')],

  [
    'loose',
    selectGroups('bean', 'lentil'),
    combineSelectors(STARCHES, SEAFOOD, selectGroups('bean', 'tofu', 'egg')),
  ],
  ['loose', CHEESES],
  ['loose', EGGS, selectGroups('mince', 'red_meat')],
  ['loose', POTATOES, ALL_BREADS],
  ['loose', GRAINS, combineSelectors(FLATBREADS, MELTING_CHEESES)],
  ['loose', NOODLES, selectGroups('sausage', 'tomato', 'frying_cheese')],
  ['loose', PASTA, selectGroups('tofu')],
  [
    'loose',
    selectGroups('tinned_fish'),
    selectGroups('mushroom', 'floret', 'cabbage', 'root', 'soft_vegetable'),
  ],
  [
    'loose',
    selectGroups('soft_vegetable'),
    combineSelectors(
      TOUGH_GREENS,
      selectGroups('cabbage', 'floret', 'root', 'sweetcorn'),
    ),
  ],
  ['loose', selectGroups('tomato'), selectGroups('cabbage', 'floret')],
  [
    'loose',
    selectGroups('avocado'),
    combineSelectors(
      PASTA,
      NOODLES,
      selectGroups('soft_vegetable', 'floret', 'sausage', 'stalk'),
    ),
  ],
];
