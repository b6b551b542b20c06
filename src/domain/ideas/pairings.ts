import {
  BREAD,
  CHEESES,
  CURED_MEATS,
  DRY_LENTILS,
  FATS,
  FISH,
  FLATBREADS,
  GRAINS,
  INDIAN_MEALS,
  MASH,
  MEAT,
  NOODLES,
  PASTA,
  PIZZAS,
  POTATOES,
  PROTEINS,
  READY_MEALS,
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

/** `unusual` foods share only a dish that sets `allowsUnusualPairs`. */
type Pairing = 'good' | 'unusual' | 'incompatible';

/** For each ingredient, the others with which it does not pair well. */
export type PairingTable = Map<Ingredient, Map<Ingredient, Pairing>>;

const DOMINANT_SAUCES = selectGroups('cooking_sauce', 'stir_in_sauce');
const CONDIMENTS = selectGroups('table_sauce', 'cold_sauce');

/** The first matching rule applies. A rule with one selector pairs it with itself. */
const PAIRING_RULES: [Pairing, Selector, Selector?][] = [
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
  ['incompatible', INDIAN_MEALS, PASTA],
  ['incompatible', NOODLES, selectFoods('potato', 'new_potato')],
  [
    'incompatible',
    MASH,
    combineSelectors(DRY_LENTILS, selectGroups('potato', 'avocado')),
  ],
  ['incompatible', FATS, READY_MEALS],
  ['incompatible', selectFoods('ginger'), CURED_MEATS],
  ['incompatible', selectGroups('tinned_fish'), selectFoods('beef')],
  [
    'incompatible',
    combineSelectors(selectGroups('avocado', 'poultry'), selectFoods('paneer')),
    selectFoods('bolognese', 'veggie_bolognese'),
  ],
  ['incompatible', selectGroups('cooked_potato'), BREAD],
  [
    'incompatible',
    selectGroups('sauced_bean'),
    selectGroups('lentil', 'bean', 'cream', 'stir_fry_sauce'),
  ],

  [
    'incompatible',
    selectGroups('frying_cheese', 'tofu'),
    selectGroups('cream'),
  ],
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
    selectFoods('mayonnaise'),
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
        'tofu',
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
    combineSelectors(MEAT, SEAFOOD, CHEESES),
  ],
  [
    'incompatible',
    selectFoods('apple', 'pear'),
    combineSelectors(
      selectFoods('beef', 'kidney_bean'),
      selectGroups('soft_vegetable', 'tomato', 'noodle', 'tofu'),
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
  ['unusual', selectGroups('tofu'), selectGroups('cured_meat')],
  ['unusual', selectGroups('sauced_bean'), SALAD],
  [
    'unusual',
    selectFoods('beef_mince', 'lamb_mince'),
    selectGroups('shellfish'),
  ],
  ['unusual', selectGroups('meat_substitute'), combineSelectors(MEAT, SEAFOOD)],
];

const MAX_PROTEIN_COUNT = 3;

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
        // Raw rice beside cooked rice is still one starch.
        const isSameFood =
          pairing === 'unusual'
            ? first.food.foodKey === second.food.foodKey
            : first === second;
        if (!isSameFood && !table.get(first)?.has(second)) {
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
  usualProteinCount: number,
): Pairing {
  const pairings: Pairing[] = [];
  table.get(ingredient)?.forEach((pairing, other) => {
    if (dishIngredients.includes(other)) {
      pairings.push(pairing);
    }
  });
  const otherProteins = isSelected(ingredient, PROTEINS)
    ? dishIngredients.filter(other => isSelected(other, PROTEINS))
    : [];
  // In a short list, one cured meat is a seasoning and does not count.
  const hasCuredMeat = [ingredient, ...otherProteins].some(protein =>
    isSelected(protein, CURED_MEATS),
  );
  const otherProteinCount =
    otherProteins.length - Number(hasCuredMeat && usualProteinCount > 1);

  if (
    pairings.includes('incompatible') ||
    otherProteins.length >= MAX_PROTEIN_COUNT
  ) {
    return 'incompatible';
  }
  return pairings.length > 0 || otherProteinCount >= usualProteinCount
    ? 'unusual'
    : 'good';
}
