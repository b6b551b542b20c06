import { hasNaturalCount, hasTrailingCount } from './assignCounts';
import type { FoodEntry } from './foodEntry';
import { type FoodKind, isOfKind } from './foodKind';

/** Foods that commonly start a compound name: "lemon chicken", "cashew cheese". */
const COMPOUND_MODIFIERS: FoodKind[] = ['fruit', 'nut', 'sauce', 'spice'];

/** Foods that commonly end a compound name: "potato bread", "cauliflower steak". */
const COMPOUND_HEADS: FoodKind[] = [
  'sauce',
  'prepared',
  'bread',
  'sausage',
  'patty',
  'mince',
  'red_meat',
  'bone_in_meat',
  'offal',
  'nut',
  'salad_leaf',
  'dry_spice',
];

function isBasicOrOfKind({ food }: FoodEntry, kinds: FoodKind[]): boolean {
  return !food || isOfKind(food, kinds);
}

/** Returns whether `entries`, typed with only spaces between them, could be the name of one food. */
export function isPossibleCompound(entries: FoodEntry[]): boolean {
  // Before another food, "veggie" means meat-free and not vegetables.
  if (entries.slice(0, -1).some(entry => /\bveggie$/i.test(entry.sourceText))) {
    return true;
  }
  if (entries.length !== 2) {
    return false;
  }
  const [firstEntry, secondEntry] = entries;
  const isCountedPlural =
    firstEntry.quantity?.measure === undefined && hasNaturalCount(firstEntry);
  return (
    !firstEntry.sourceText.endsWith(')') &&
    !hasTrailingCount(firstEntry) &&
    !isCountedPlural &&
    !secondEntry.sourceText.includes(' ') &&
    (isBasicOrOfKind(firstEntry, COMPOUND_MODIFIERS) ||
      isBasicOrOfKind(secondEntry, COMPOUND_HEADS))
  );
}
