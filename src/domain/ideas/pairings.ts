import { CURED_MEATS, PROTEINS, VEGETABLES } from './dishes/foodSets';
import type { Ingredient } from './ingredients';
import { PAIRING_RULES, type Pairing } from './pairingRules';
import {
  countFoods,
  includesFood,
  isSelected,
  type SelectorSearch,
} from './selectors';

/** For each ingredient, the others with which it does not pair well. */
export type PairingTable = Map<Ingredient, Map<Ingredient, Pairing>>;

const MAX_PROTEIN_COUNT = 3;
const USUAL_VEGETABLE_COUNT = 4;

export function createPairingTable(
  ingredients: Ingredient[],
  findSelected: SelectorSearch,
): PairingTable {
  const table: PairingTable = new Map(
    ingredients.map(ingredient => [ingredient, new Map()]),
  );

  for (const [pairing, firstFoods, secondFoods = firstFoods] of PAIRING_RULES) {
    for (const first of findSelected(firstFoods)) {
      for (const second of findSelected(secondFoods)) {
        // Raw rice beside cooked rice is still one starch.
        const isSameFood =
          pairing === 'incompatible'
            ? first === second
            : first.food.foodKey === second.food.foodKey;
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
  if (pairings.includes('incompatible')) {
    return 'incompatible';
  }
  const otherProteins = isSelected(ingredient, PROTEINS)
    ? dishIngredients.filter(other => isSelected(other, PROTEINS))
    : [];
  // In a short list, one cured meat is a seasoning and does not count.
  const ignoresCuredMeat =
    otherProteins.length > 0 &&
    usualProteinCount > 1 &&
    includesFood([ingredient, ...otherProteins], CURED_MEATS);
  const otherProteinCount = otherProteins.length - Number(ignoresCuredMeat);

  if (otherProteins.length >= MAX_PROTEIN_COUNT) {
    return 'incompatible';
  }
  if (pairings.includes('unusual') || otherProteinCount >= usualProteinCount) {
    return 'unusual';
  }
  const crowdsPan =
    dishIngredients.length >= USUAL_VEGETABLE_COUNT &&
    isSelected(ingredient, VEGETABLES) &&
    countFoods(dishIngredients, VEGETABLES) >= USUAL_VEGETABLE_COUNT;
  return pairings.length > 0 || crowdsPan ? 'loose' : 'good';
}

export function countLoosePairs(
  ingredients: Ingredient[],
  table: PairingTable,
): number {
  let directedPairCount = 0;
  for (const ingredient of ingredients) {
    table.get(ingredient)?.forEach((pairing, other) => {
      directedPairCount += Number(
        pairing === 'loose' && ingredients.includes(other),
      );
    });
  }
  return directedPairCount / 2;
}
