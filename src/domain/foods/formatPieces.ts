import pluralize from 'pluralize';
import { getItemFood } from './items';
import type { ConfirmedItem, FoodRef } from './types';

const MAX_COMPACT_LENGTH = 12;
const ABBREVIATED_UNITS = ['tbsp', 'tsp'];

/** Returns the name of `food` inside a sentence: "carrot", "carrots", "peas", "Parmesan". */
export function formatFoodName(food: FoodRef, pieces: number): string {
  const name =
    food.unit === null && pieces === 1 ? food.label : food.pluralLabel;
  return food.isProperNoun
    ? name
    : name.charAt(0).toLowerCase() + name.slice(1);
}

function getDryGramsPerPiece(
  item: ConfirmedItem,
  food: FoodRef,
): number | undefined {
  return item.state === 'raw' ? food.dryGramsPerPiece : undefined;
}

function formatCount(item: ConfirmedItem, food: FoodRef): string {
  // Dried beans do not come in their cooked unit, the tin.
  const unit = getDryGramsPerPiece(item, food) ? 'portion' : food.unit;
  if (unit === null) {
    return `${item.pieces} ${formatFoodName(food, item.pieces)}`;
  }
  return ABBREVIATED_UNITS.includes(unit)
    ? `${item.pieces} ${unit}`
    : pluralize(unit, item.pieces, true);
}

/** Returns the amount of `item`: "2 breasts", "3 carrots", "1 portion (60 g dry)". */
export function formatPieces(item: ConfirmedItem): string {
  const food = getItemFood(item);
  const count = formatCount(item, food);
  const dryGramsPerPiece = getDryGramsPerPiece(item, food);
  return dryGramsPerPiece
    ? `${count} (${item.pieces * dryGramsPerPiece} g dry)`
    : count;
}

/** Returns the amount of `item` in at most MAX_COMPACT_LENGTH characters: "1 portion", "3 whole". */
export function formatPiecesCompact(item: ConfirmedItem): string {
  const count = formatCount(item, getItemFood(item));
  return count.length <= MAX_COMPACT_LENGTH ? count : `${item.pieces} whole`;
}
