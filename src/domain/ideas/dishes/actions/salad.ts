import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
} from '../../selectors';
import { SALAD_CUTS } from '../cuts';
import {
  BOILED_EGGS,
  CHEESES,
  COLD_CUTS,
  COOKED_FISH,
  CRUNCHY_TOPPINGS,
  PULSES,
  SALAD,
  SALAD_FRUIT,
} from '../foodSets';
import type { Action, Requirement } from '../types';

/** Foods that make a plate a salad. */
export const SALAD_BASES = combineSelectors(
  SALAD,
  SALAD_FRUIT,
  selectRaw('tomato', 'leafy_green', 'pepper', 'cabbage', 'root'),
);

/** The dressing is only oil, so a cold dish needs something juicy, sharp or creamy. */
export const COLD_DISH_MOISTURE: Requirement = {
  foods: combineSelectors(
    SALAD_FRUIT,
    selectRaw('tomato', 'pepper'),
    selectGroups(
      'salad_vegetable',
      'avocado',
      'crumbly_cheese',
      'soft_cheese',
      'preserved_vegetable',
      'sour_citrus',
      'vinegar',
      'cold_sauce',
      'stir_in_sauce',
      'stir_fry_sauce',
    ),
  ),
};

/** More fruit than this makes a dessert. */
export const FRUIT_LIMIT: Requirement = {
  foods: SALAD_FRUIT,
  minCount: 0,
  maxShare: 0.35,
};

/** Foods eaten cold. A raw one that must be cooked never joins an action without heat. */
export const COLD_VEGETABLES = combineSelectors(
  SALAD_BASES,
  PULSES,
  selectRaw('onion', 'stalk'),
  selectCooked(
    'pod',
    'floret',
    'pea',
    'sweetcorn',
    'root',
    'squash',
    'pepper',
    'stalk',
    'cooked_vegetable',
  ),
);

export const COLD_PROTEINS = combineSelectors(
  COLD_CUTS,
  COOKED_FISH,
  BOILED_EGGS,
  CHEESES,
  selectCooked('shellfish', 'tofu'),
);
export const COLD_FILLINGS = combineSelectors(
  COLD_PROTEINS,
  PULSES,
  selectGroups('avocado'),
);

export const COLD_TOPPINGS = combineSelectors(
  COLD_PROTEINS,
  selectGroups(
    'spring_onion',
    'soft_herb',
    'nut',
    'dried_fruit',
    'preserved_vegetable',
  ),
  CRUNCHY_TOPPINGS,
);

export const WHISK_DRESSING: Action = {
  otherFoods: combineSelectors(
    selectGroups('vinegar', 'stir_in_sauce', 'stir_fry_sauce', 'sweetener'),
    selectFoods(
      'mayonnaise',
      'yoghurt',
      'greek_yoghurt',
      'soured_cream',
      'creme_fraiche',
      'tahini',
      'salad_cream',
      'salad_dressing',
      'mustard',
      'dijon_mustard',
      'wholegrain_mustard',
      'garlic',
      'ginger',
      'chilli',
      'green_chilli',
      'jalapeno',
      'black_pepper',
      'chilli_flake',
      'cumin',
      'oregano',
      'sumac',
      'chaat_masala',
    ),
  ),
  isColdDressing: true,
  text: 'Whisk {oil} with {foods+seasoning+salt} in a large bowl.',
  groundSpiceText:
    'Warm {oil} with {seasoning} until fragrant, then cool in a large bowl and stir in {foods+salt}.',
  cuts: [
    [
      selectFoods('garlic'),
      { verb: 'grate', suffix: '(use less if you find it fiery)' },
    ],
  ],
  isRequired: true,
  startsStep: true,
};

export const TOSS_SALAD: Action = {
  otherFoods: COLD_VEGETABLES,
  text: 'Add {foods} and toss until coated.',
  cuts: SALAD_CUTS,
  startsStep: true,
};

export const TOP_SALAD: Action = {
  otherFoods: COLD_TOPPINGS,
  text: 'Top with {foods}.',
  cuts: [[selectFoods('cheddar'), { verb: 'cube' }]],
  startsStep: true,
};

export const CUPPED_LETTUCES = selectFoods(
  'lettuce',
  'little_gem',
  'iceberg_lettuce',
);

export const FILL_LETTUCE_LEAVES: Action = {
  foods: CUPPED_LETTUCES,
  text: 'Use {foods} as cups, and spoon in the filling.',
  cuts: [[CUPPED_LETTUCES, null]],
  startsStep: true,
};
