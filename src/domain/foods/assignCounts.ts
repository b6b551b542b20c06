import { type FoodEntry, isRecognized, parseFoodEntry } from './foodEntry';
import { isQuantityWord, parseQuantity } from './parseQuantity';
import { tokenize } from './tokenize';
import type { FoodRef } from './types';

/** A count between two foods, read as belonging to the first. */
interface CountMove {
  text: string;
  entries: [FoodEntry, FoodEntry];
  /** 1 if the count is natural only for the first food, -1 if only for the second, otherwise 0. */
  score: number;
}

/** The units of plural foods that nobody counts, such as peas and noodles. */
const BULK_UNITS: FoodRef['unit'][] = [
  'handful',
  'portion',
  'tin',
  'tbsp',
  'tsp',
];
/** Excludes "watercress", "hummus" and "shepherd's". */
const PLURAL_PATTERN = /[^su'’]s\b/i;

/** Returns the quantity words at the start of `text`, as typed. */
export function getLeadingCount(text: string): string {
  const words = text.split(' ');
  const nameIndex = words.findIndex(
    word => !/\d/.test(word) && !isQuantityWord(word.toLowerCase()),
  );
  return nameIndex === -1 ? text : words.slice(0, nameIndex).join(' ');
}

export function hasTrailingCount({ sourceText, quantity }: FoodEntry): boolean {
  return (
    quantity !== undefined && parseQuantity(sourceText).nameParts[0] !== ''
  );
}

/** Excludes "an onion" and "half a pepper", which lead in any list. */
function hasLeadingNumber(entry: FoodEntry): boolean {
  return entry.quantity?.isShareOfWhole === false && !hasTrailingCount(entry);
}

/** Returns whether a word ties the leading count to the food: "2 tins of", "2 large", "3 rashers bacon". */
function hasLinkedCount({ sourceText, name, food }: FoodEntry): boolean {
  const [firstToken, secondToken] = tokenize(name);
  return (
    /\b(of|big|large|small)$/i.test(getLeadingCount(sourceText)) ||
    firstToken === food?.unit ||
    secondToken === 'of'
  );
}

/** Returns whether the entry counts a countable plural ("2 eggs") or its food's own unit ("2 slices bread"). */
export function hasNaturalCount({ name, quantity, food }: FoodEntry): boolean {
  if (!food || !quantity) {
    return false;
  }
  if (quantity.measure !== undefined) {
    return quantity.measure === food.unit;
  }
  const isCountable =
    food.gramsPerWhole !== undefined || !BULK_UNITS.includes(food.unit);
  return isCountable && quantity.amount > 1 && PLURAL_PATTERN.test(name);
}

/** Returns the other reading of the count that starts `nextEntry`, if it has one. */
function moveCountBack(
  previousEntry: FoodEntry,
  nextEntry: FoodEntry,
): CountMove | undefined {
  if (
    previousEntry.quantity ||
    !hasLeadingNumber(nextEntry) ||
    hasLinkedCount(nextEntry)
  ) {
    return undefined;
  }
  const text = getLeadingCount(nextEntry.sourceText);
  const countedEntry = parseFoodEntry(`${previousEntry.sourceText} ${text}`);
  const bareEntry = parseFoodEntry(nextEntry.sourceText.slice(text.length + 1));
  if (
    !countedEntry.food ||
    !countedEntry.quantity ||
    !isRecognized(bareEntry)
  ) {
    return undefined;
  }
  return {
    text,
    entries: [countedEntry, bareEntry],
    score:
      Number(hasNaturalCount(countedEntry)) -
      Number(hasNaturalCount(nextEntry)),
  };
}

/** Returns `entries` with every count on the food before it where possible, and each move. */
function moveCountsBack(entries: FoodEntry[]): {
  movedEntries: FoodEntry[];
  moves: (CountMove & { index: number })[];
} {
  const movedEntries = [...entries];
  const moves = [];
  for (let index = 0; index < entries.length - 1; index += 1) {
    const move = moveCountBack(movedEntries[index], movedEntries[index + 1]);
    if (move) {
      movedEntries.splice(index, 2, ...move.entries);
      moves.push({ ...move, index });
    }
  }
  return { movedEntries, moves };
}

/**
 * Decides whether the counts of a list without separators precede their foods, as in `entries`, or
 * follow them. With evidence for both or neither, the list is one unmatched entry from that count on.
 */
export function assignCounts(entries: FoodEntry[]): FoodEntry[] {
  if (hasLeadingNumber(entries[0])) {
    return entries;
  }
  const { movedEntries, moves } = moveCountsBack(entries);
  const isSameResult = movedEntries.every(
    ({ food, pieces }, index) =>
      food === entries[index].food && pieces === entries[index].pieces,
  );
  if (isSameResult) {
    return entries;
  }

  const isLeading = moves.some(move => move.score < 0);
  const isTrailing =
    moves.some(move => move.score > 0) || entries.some(hasTrailingCount);
  if (isLeading !== isTrailing) {
    return isLeading ? entries : movedEntries;
  }

  const [{ index, text }] = moves;
  const remainingEntries = entries.slice(index);
  const foodNames = remainingEntries.slice(0, 2).map(entry => entry.name);
  const remainingText = remainingEntries
    .map(entry => entry.sourceText)
    .join(' ');
  return [
    ...entries.slice(0, index),
    { ...parseFoodEntry(remainingText), ambiguousCount: { text, foodNames } },
  ];
}
