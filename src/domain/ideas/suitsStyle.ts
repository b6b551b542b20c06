import type { Ingredient } from './ingredients';
import {
  combineSelectors,
  isSelected,
  selectFoods,
  selectGroups,
  type Selector,
} from './selectors';
import type { BuiltInStyle } from './types';

/** Flavourings with a strong regional character, and the styles that they suit. */
const REGIONAL_FLAVOURS: [Selector, BuiltInStyle[]][] = [
  [
    selectFoods('olive', 'green_olive'),
    ['italian', 'mexican', 'british', 'mediterranean'],
  ],
  [selectFoods('ginger'), ['chinese', 'indian', 'mexican']],
  [selectFoods('soy_sauce'), ['chinese', 'indian', 'mexican', 'british']],
  [
    combineSelectors(
      selectGroups('stir_fry_sauce'),
      selectFoods(
        'miso',
        'gochujang',
        'shrimp_paste',
        'peanut_butter',
        'satay_sauce',
        'wasabi',
        'rice_wine',
        'mirin',
        'five_spice',
        'sichuan_pepper',
        'seaweed',
      ),
    ),
    ['chinese'],
  ],
  [
    selectFoods(
      'coconut_milk',
      'coconut_cream',
      'curry_sauce',
      'curry_powder',
      'thai_red_curry_paste',
      'thai_green_curry_paste',
      'tamarind_paste',
      'ginger_paste',
      'ginger_garlic_paste',
      'lemongrass',
      'galangal',
      'lime_leaf',
      'star_anise',
    ),
    ['chinese', 'indian'],
  ],
  [
    selectFoods(
      'curry_paste',
      'raita',
      'green_chutney',
      'lime_pickle',
      'garam_masala',
      'chaat_masala',
      'curry_leaf',
      'cardamom',
      'fenugreek',
      'kasuri_methi',
      'ajwain',
      'asafoetida',
      'amchur',
      'poppadom',
      'bombay_mix',
    ),
    ['indian'],
  ],
  [
    selectFoods('tapenade', 'anchovy_paste', 'aioli', 'caper', 'marsala'),
    ['italian', 'mediterranean'],
  ],
  [
    selectFoods(
      'pesto',
      'red_pesto',
      'veggie_pesto',
      'gravy',
      'veggie_gravy',
      'gravy_granule',
      'pasta_sauce',
      'pizza_sauce',
      'cheese_sauce',
      'white_sauce',
      'alfredo_sauce',
      'white_wine',
      'red_wine',
      'rosemary',
      'sage',
    ),
    ['italian', 'mediterranean', 'british'],
  ],
  [
    selectFoods(
      'enchilada_sauce',
      'chipotle_paste',
      'jerk_paste',
      'salsa',
      'guacamole',
      'taco_seasoning',
      'tortilla_chip',
      'taco_shell',
    ),
    ['mexican'],
  ],
  [
    selectFoods(
      'yeast_extract',
      'brown_sauce',
      'ketchup',
      'salad_cream',
      'horseradish',
      'pickle',
      'mint_sauce',
      'cranberry_sauce',
      'apple_sauce',
      'tartare_sauce',
      'beer',
      'cider',
    ),
    ['british'],
  ],
  [
    selectFoods(
      'harissa',
      'hummus',
      'tzatziki',
      'tahini',
      'ras_el_hanout',
      'zaatar',
      'sumac',
      'preserved_lemon',
    ),
    ['mediterranean'],
  ],
];

export function suitsStyle(
  ingredient: Ingredient,
  style: BuiltInStyle,
): boolean {
  const rule = REGIONAL_FLAVOURS.find(([foods]) =>
    isSelected(ingredient, foods),
  );
  return !rule || rule[1].includes(style);
}
