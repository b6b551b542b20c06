import { canDescribeFood } from './descriptors';
import {
  MEASURE_GRAMS,
  PACKAGE_GRAMS,
  PART_GRAMS,
  SLICE_MEASURES,
  WHOLE_MEASURES,
} from './measures';
import type { Quantity } from './parseQuantity';
import { MIN_PIECES, type FoodRef, type FoodState } from './types';

/** Bounds the estimate for light foods, whose packages weigh less than PACKAGE_GRAMS. */
const MAX_PIECES_PER_PACKAGE = 6;

const SLICES_PER_WHOLE = 6;

function calculatePiecesPerMeasure(
  { measure, isShareOfWhole }: Quantity,
  food: FoodRef,
  state: FoodState,
): number {
  const piecesPerWhole =
    (food.gramsPerWhole ?? food.gramsPerPiece) / food.gramsPerPiece;
  if (measure === undefined) {
    // "8 mushrooms" are 2 handfuls, but "2 broccoli" is 2 handfuls rather than 2 heads.
    return isShareOfWhole ? piecesPerWhole : Math.min(piecesPerWhole, 1);
  }
  if (SLICE_MEASURES.includes(measure) && food.unit === null) {
    return 1 / SLICES_PER_WHOLE;
  }
  if (measure === food.unit) {
    return 1;
  }
  if (WHOLE_MEASURES.includes(measure)) {
    return piecesPerWhole;
  }
  const partGrams = PART_GRAMS.get(measure);
  if (partGrams && canDescribeFood(measure, food)) {
    return Math.min(partGrams / food.gramsPerPiece, piecesPerWhole, 1);
  }
  const pieceGrams =
    state === 'raw'
      ? (food.dryGramsPerPiece ?? food.gramsPerPiece)
      : food.gramsPerPiece;
  const packageGrams = PACKAGE_GRAMS.get(measure);
  return packageGrams
    ? Math.min(packageGrams / pieceGrams, MAX_PIECES_PER_PACKAGE)
    : (MEASURE_GRAMS.get(measure) ?? pieceGrams) / pieceGrams;
}

/**
 * Returns `quantity` in whole pieces of `food`. A positive amount is at least one piece. The
 * result is not limited to MAX_PIECES, and an amount of zero or less is returned unchanged.
 */
export function convertToPieces(
  quantity: Quantity,
  food: FoodRef | undefined,
  state: FoodState | undefined,
): number {
  const { amount, measure } = quantity;
  if (amount <= 0) {
    return amount;
  }
  if (!food && measure !== undefined && MEASURE_GRAMS.has(measure)) {
    return MIN_PIECES;
  }
  const piecesPerMeasure = food
    ? calculatePiecesPerMeasure(quantity, food, state ?? food.usualState)
    : 1;
  return Math.max(MIN_PIECES, Math.round(amount * piecesPerMeasure));
}
