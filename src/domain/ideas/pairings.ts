import {
  CHEESES,
  FISH,
  MASH,
  MEAT,
  NOODLES,
  PASTA,
  POTATOES,
  PROTEINS,
  SALAD,
  SALAD_FRUIT,
  SEAFOOD,
  STARCHES,
} from './dishes/foodSets';
import type { Ingredient } from './ingredients';
import {
  combineSelectors,
  isSelected,
  selectFoods,
  selectGroups,
  selectRaw,
  type Selector,
} from './selectors';
import type { BuiltInStyle } from './types';

/** `unusual` foods share only a dish that sets `allowsUnusualPairs`. */
export type Pairing = 'good' | 'unusual' | 'incompatible';

/** For each ingredient, the others with which it does not pair well. */
export type PairingTable = Map<Ingredient, Map<Ingredient, Pairing>>;

const READY_MEALS = selectGroups(
  'saucy_dish',
  'soup',
  'grain_dish',
  'baked_dish',
);
const DOMINANT_SAUCES = selectGroups('cooking_sauce', 'stir_in_sauce');
const CONDIMENTS = selectGroups('table_sauce', 'cold_sauce');

/** The first matching rule applies. A rule with one selector pairs it with itself. */
const PAIRING_RULES: [Pairing, Selector, Selector?][] = [
  ['incompatible', READY_MEALS],
  ['incompatible', DOMINANT_SAUCES],
  ['incompatible', CONDIMENTS],
  ['incompatible', selectGroups('cooking_paste')],
  ['incompatible', selectGroups('stock')],
  ['incompatible', selectGroups('wine')],
  ['incompatible', selectGroups('vinegar')],
  ['incompatible', selectGroups('sweetener')],
  ['incompatible', selectGroups('stir_fry_sauce'), CHEESES],
  [
    'incompatible',
    FISH,
    selectGroups(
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
    combineSelectors(SEAFOOD, NOODLES, PASTA),
  ],
  ['incompatible', MASH, STARCHES],
  // Couscous is steeped and the others are boiled, and the water can be used only once.
  [
    'incompatible',
    selectRaw('couscous'),
    selectRaw(
      'couscous',
      'lentil',
      'rice',
      'whole_grain',
      'short_pasta',
      'long_pasta',
      'filled_pasta',
      'gnocchi',
      'noodle',
    ),
  ],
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
  [
    'unusual',
    FISH,
    selectGroups('poultry', 'red_meat', 'bone_in_meat', 'sausage'),
  ],
  ['unusual', selectGroups('sauced_bean'), SALAD],
  [
    'unusual',
    selectFoods('beef_mince', 'lamb_mince'),
    selectGroups('shellfish'),
  ],
  ['unusual', selectGroups('meat_substitute'), combineSelectors(MEAT, SEAFOOD)],
];

/** Sauces and spices with a strong regional character, and the styles that they suit. */
const REGIONAL_FLAVOURS: [Selector, BuiltInStyle[]][] = [
  [
    selectFoods('yoghurt', 'greek_yoghurt', 'soured_cream'),
    ['indian', 'mexican', 'mediterranean'],
  ],
  [selectFoods('mayonnaise'), ['mexican', 'british', 'mediterranean']],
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
      'ginger',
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
      'mango_chutney',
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
    selectFoods(
      'pesto',
      'red_pesto',
      'veggie_pesto',
      'tapenade',
      'anchovy_paste',
      'aioli',
      'caper',
      'marsala',
    ),
    ['italian', 'mediterranean'],
  ],
  [
    selectFoods(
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
      'gravy',
      'veggie_gravy',
      'gravy_granule',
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

const MAX_USUAL_PROTEIN_COUNT = 2;

export function suitsStyle(
  ingredient: Ingredient,
  style: BuiltInStyle,
): boolean {
  const rule = REGIONAL_FLAVOURS.find(([foods]) =>
    isSelected(ingredient, foods),
  );
  return !rule || rule[1].includes(style);
}

export function createPairingTable(ingredients: Ingredient[]): PairingTable {
  const table: PairingTable = new Map(
    ingredients.map(ingredient => [ingredient, new Map()]),
  );
  for (const [pairing, firstFoods, secondFoods = firstFoods] of PAIRING_RULES) {
    const seconds = ingredients.filter(second =>
      isSelected(second, secondFoods),
    );
    for (const first of ingredients.filter(ingredient =>
      isSelected(ingredient, firstFoods),
    )) {
      for (const second of seconds) {
        if (
          first.food.foodKey !== second.food.foodKey &&
          !table.get(first)?.has(second)
        ) {
          table.get(first)?.set(second, pairing);
          table.get(second)?.set(first, pairing);
        }
      }
    }
  }
  return table;
}

/** Returns the worst pairing that adding `ingredient` to `dishIngredients` would create. */
export function ratePairing(
  ingredient: Ingredient,
  dishIngredients: Ingredient[],
  table: PairingTable,
): Pairing {
  const pairings: Pairing[] = [];
  table.get(ingredient)?.forEach((pairing, other) => {
    if (dishIngredients.includes(other)) {
      pairings.push(pairing);
    }
  });
  const otherProteinCount = isSelected(ingredient, PROTEINS)
    ? dishIngredients.filter(other => isSelected(other, PROTEINS)).length
    : 0;

  if (
    pairings.includes('incompatible') ||
    otherProteinCount > MAX_USUAL_PROTEIN_COUNT
  ) {
    return 'incompatible';
  }
  return pairings.length > 0 || otherProteinCount === MAX_USUAL_PROTEIN_COUNT
    ? 'unusual'
    : 'good';
}
