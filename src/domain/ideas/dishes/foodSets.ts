import type { FoodGroup } from '../../foods/types';
import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
  subtractSelector,
} from '../selectors';

const FISH_GROUPS: FoodGroup[] = ['white_fish', 'oily_fish', 'smoked_fish'];
const QUICK_VEGETABLE_GROUPS: FoodGroup[] = [
  'onion',
  'stalk',
  'floret',
  'cabbage',
  'pod',
  'pea',
  'sweetcorn',
  'pepper',
  'soft_vegetable',
  'mushroom',
  'tomato',
  'shoot',
];

// Meat, fish and other protein
export const RAW_MEAT = selectRaw('poultry', 'red_meat');
export const RAW_MINCE = selectRaw('mince');
export const RAW_PORK_PRODUCTS = selectRaw('sausage', 'bacon', 'cured_meat');
export const COOKED_MEAT = selectCooked(
  'poultry',
  'red_meat',
  'bone_in_meat',
  'stewing_meat',
  'mince',
  'patty',
  'sausage',
  'bacon',
  'cured_meat',
);
export const COLD_CUTS = selectCooked(
  'poultry',
  'red_meat',
  'bone_in_meat',
  'sausage',
  'bacon',
  'cured_meat',
);
export const CURED_MEATS = selectGroups('bacon', 'cured_meat');
export const RAW_FISH = selectRaw(...FISH_GROUPS);
export const COOKED_FISH = selectCooked(...FISH_GROUPS, 'tinned_fish');
export const FISH = selectGroups(...FISH_GROUPS, 'tinned_fish');
export const SHELLFISH = selectGroups('shellfish');
export const SEAFOOD = combineSelectors(FISH, SHELLFISH);
export const MEAT_ALTERNATIVES = selectGroups(
  'tofu',
  'meat_substitute',
  'frying_cheese',
);
export const MEAT = selectGroups(
  'poultry',
  'red_meat',
  'bone_in_meat',
  'stewing_meat',
  'mince',
  'patty',
  'sausage',
  'bacon',
  'cured_meat',
  'offal',
);
export const PROTEINS = combineSelectors(MEAT, SEAFOOD, MEAT_ALTERNATIVES);
export const EGGS = selectRaw('egg');
export const BOILED_EGGS = selectCooked('egg');
export const PULSES = combineSelectors(
  selectCooked('lentil'),
  selectGroups('bean'),
);
export const DRY_LENTILS = selectRaw('lentil');
export const MELTING_CHEESES = selectGroups('melting_cheese');
export const CHEESES = selectGroups(
  'melting_cheese',
  'hard_cheese',
  'crumbly_cheese',
  'soft_cheese',
);

// Vegetables and fruit
export const ONIONS = selectRaw('onion');
export const TOMATOES = selectRaw('tomato');
export const GREENS = selectRaw('leafy_green');
export const TOUGH_GREENS = selectFoods(
  'kale',
  'spring_greens',
  'chard',
  'mustard_greens',
  'turnip_greens',
);
export const ROOTS = selectRaw('root', 'squash');
export const RAW_POTATOES = selectRaw('potato');
/** Chips go soggy in a mixed dish, so they are not among the potatoes. */
export const CHIPS = selectFoods('chip', 'oven_chip', 'sweet_potato_fries');
export const COOKED_POTATOES = combineSelectors(
  selectCooked('potato'),
  selectFoods(
    'roast_potato',
    'potato_wedge',
    'jacket_potato',
    'hash_brown',
    'bombay_potato',
  ),
);
export const POTATOES = combineSelectors(RAW_POTATOES, COOKED_POTATOES);
export const CRUSHABLE_POTATOES = combineSelectors(
  selectGroups('potato'),
  selectFoods('roast_potato'),
);
export const MASH = selectCooked('mash');
export const MASHABLES = combineSelectors(MASH, selectGroups('potato'));
export const QUICK_VEGETABLES = selectRaw(...QUICK_VEGETABLE_GROUPS);
export const COOKED_VEGETABLES = selectCooked(
  ...QUICK_VEGETABLE_GROUPS,
  'root',
  'squash',
  'leafy_green',
  'cooked_vegetable',
);
export const VEGETABLES = combineSelectors(
  ROOTS,
  QUICK_VEGETABLES,
  GREENS,
  COOKED_VEGETABLES,
);
export const TOMATO_BASES = selectGroups('tomato', 'tinned_tomato');
export const SALAD = selectGroups('salad_leaf', 'salad_vegetable', 'avocado');
export const SALAD_FRUIT = selectGroups('cooking_fruit', 'salad_fruit');

// Starches
export const RICE = selectGroups('rice');
export const GRAINS = selectGroups('rice', 'whole_grain', 'couscous');
export const PASTA = selectGroups(
  'short_pasta',
  'long_pasta',
  'filled_pasta',
  'gnocchi',
);
export const NOODLES = selectGroups('noodle');
export const STARCHES = combineSelectors(GRAINS, PASTA, NOODLES);
export const DRY_STARCHES = selectRaw(
  'rice',
  'whole_grain',
  'short_pasta',
  'long_pasta',
  'filled_pasta',
  'gnocchi',
  'noodle',
);
export const BREAD = selectGroups('sliced_bread', 'bread_roll');
export const TORTILLAS = selectGroups('tortilla');
export const FLATBREADS = selectGroups('flatbread', 'tortilla');
export const CRUNCHY_TOPPINGS = selectFoods(
  'crouton',
  'crispy_onion',
  'bombay_mix',
);

// Dishes that are already made
export const INDIAN_MEALS = selectFoods(
  'curry',
  'chicken_curry',
  'lamb_curry',
  'beef_curry',
  'fish_curry',
  'prawn_curry',
  'vegetable_curry',
  'paneer_curry',
  'chickpea_curry',
  'saag_paneer',
  'saag_aloo',
  'sabzi',
  'dal',
  'keema',
  'biryani',
  'vegetable_biryani',
  'pilau_rice',
  'khichdi',
  'sambar',
  'rasam',
);
export const PIZZAS = selectFoods(
  'pizza',
  'pepperoni_pizza',
  'margherita_pizza',
);
export const READY_MEALS = selectGroups(
  'saucy_dish',
  'soup',
  'grain_dish',
  'baked_dish',
);

// Sauces and spices
export const GRAVIES = selectFoods('gravy', 'veggie_gravy');
export const COOKING_CREAMS = selectFoods(
  'cream',
  'single_cream',
  'creme_fraiche',
  'coconut_cream',
);
export const FATS = selectGroups('fat');
export const FLAVOURINGS = selectGroups(
  'aromatic',
  'woody_herb',
  'dry_spice',
  'cooking_paste',
);
export const COOKING_SAUCES = selectGroups('tinned_tomato', 'cooking_sauce');

export const WOK_FOODS = combineSelectors(
  RAW_MEAT,
  RAW_MINCE,
  RAW_PORK_PRODUCTS,
  COOKED_MEAT,
  RAW_FISH,
  SHELLFISH,
  MEAT_ALTERNATIVES,
  ROOTS,
  QUICK_VEGETABLES,
  TOUGH_GREENS,
  selectRaw('tinned_fish'),
  selectFoods('jackfruit'),
  COOKED_VEGETABLES,
);
/** Foods that stand up to being stirred in a hot pan. */
export const FRIED_FOODS = combineSelectors(
  WOK_FOODS,
  PULSES,
  selectFoods('meatball'),
);
/** Aubergine turns grey in water. */
export const BROTH_VEGETABLES = combineSelectors(
  subtractSelector(VEGETABLES, selectGroups('soft_vegetable')),
  selectFoods('courgette'),
);
/** Foods that taste good boiled in a broth. */
export const BROTH_FOODS = combineSelectors(
  selectRaw('poultry'),
  RAW_MINCE,
  RAW_PORK_PRODUCTS,
  COOKED_MEAT,
  SHELLFISH,
  PULSES,
  BROTH_VEGETABLES,
  selectGroups(...FISH_GROUPS, 'tofu', 'meat_substitute'),
);
export const PAN_FOODS = combineSelectors(FRIED_FOODS, COOKED_FISH);
export const PAN_FOODS_AND_POTATOES = combineSelectors(PAN_FOODS, POTATOES);

/** Foods that give a starch or bread enough substance to be a dish. */
export const FILLINGS = combineSelectors(PAN_FOODS, GREENS, EGGS);

/** Foods that improve with a few more minutes of roasting or simmering. */
export const HARDY_FOODS = selectRaw(
  'potato',
  'root',
  'squash',
  'onion',
  'stalk',
  'pepper',
  'soft_vegetable',
  'mushroom',
  'tomato',
  'tinned_tomato',
  'lentil',
  'mince',
  'sausage',
  'bone_in_meat',
  'stewing_meat',
);

/** Foods that a few more minutes would spoil. */
export const TIME_SENSITIVE_FOODS = combineSelectors(
  SEAFOOD,
  STARCHES,
  GREENS,
  RAW_MEAT,
  RAW_MINCE,
  selectRaw('floret', 'pod', 'pea', 'shoot', 'finger_food'),
);

export const WOK_VEGETABLES = selectRaw(
  'onion',
  'root',
  'stalk',
  'floret',
  'cabbage',
  'leafy_green',
  'pod',
  'pea',
  'pepper',
  'soft_vegetable',
  'mushroom',
  'shoot',
);

/** Foods that give a soup its body. */
export const SOUP_BASES = combineSelectors(
  selectRaw('bone_in_meat', 'poultry'),
  selectGroups(
    'root',
    'squash',
    'pea',
    'sweetcorn',
    'potato',
    'lentil',
    'bean',
  ),
);

export const WRAP_TOPPINGS = combineSelectors(
  SALAD,
  CHEESES,
  BOILED_EGGS,
  selectGroups(
    'spring_onion',
    'soft_herb',
    'preserved_vegetable',
    'cold_sauce',
  ),
);

/** Foods that turn water into a broth. */
export const SOUP_FLAVOURS = combineSelectors(
  selectRaw(
    'onion',
    'mushroom',
    'bone_in_meat',
    'poultry',
    'sausage',
    'lentil',
  ),
  selectGroups(
    'tinned_tomato',
    'stock',
    'bacon',
    'cured_meat',
    'cooking_paste',
    'cooking_sauce',
  ),
);

export const HOT_SIDES = combineSelectors(
  GRAINS,
  MASH,
  selectGroups('sauced_bean'),
);

export const SEARED_FOODS = combineSelectors(
  RAW_MEAT,
  RAW_FISH,
  selectRaw('patty', 'offal', 'tofu'),
);
export const PLATED_PROTEINS = combineSelectors(
  SEARED_FOODS,
  selectRaw('shellfish', 'sausage', 'meat_substitute'),
  selectFoods('gammon'),
);

export const MAYONNAISE = selectFoods('mayonnaise');

export const TINNED_FISH = selectCooked('tinned_fish');

export const ALL_BREADS = combineSelectors(BREAD, FLATBREADS);

export const STAPLES = combineSelectors(STARCHES, POTATOES, MASH, CHIPS);

export const SAUCES = combineSelectors(
  READY_MEALS,
  COOKING_SAUCES,
  selectGroups(
    'sauced_bean',
    'stir_in_sauce',
    'stir_fry_sauce',
    'cold_sauce',
    'table_sauce',
    'cream',
    'stock',
    'soft_cheese',
  ),
);

export const FATTY_FOODS = combineSelectors(
  CHEESES,
  CURED_MEATS,
  selectGroups('mince', 'sausage', 'frying_cheese', 'avocado'),
  selectFoods('bolognese'),
);

export const BEANS = selectGroups('bean');

export const TOFU = selectGroups('tofu');

export const UNCURED_MEAT = subtractSelector(MEAT, CURED_MEATS);

/** Ready-made fillings that bring their own sauce. */
export const SPOONED_FILLINGS = combineSelectors(
  selectCooked('saucy_dish'),
  selectGroups('sauced_bean'),
);
