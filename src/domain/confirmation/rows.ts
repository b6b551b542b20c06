import {
  type ConfirmedItem,
  MAX_ITEM_COUNT,
  MAX_PIECES,
  MIN_PIECES,
} from '../foods/types';
import type { FoodRow } from './types';

export type RowLimit = 'item_count' | 'pieces';

/** The new rows, or the limit that the change would exceed. */
export type RowsResult = { rows: FoodRow[] } | { exceededLimit: RowLimit };

export function isSameFoodAndState(
  first: ConfirmedItem,
  second: ConfirmedItem,
): boolean {
  return first.foodKey === second.foodKey && first.state === second.state;
}

export function getConfirmedItems(rows: FoodRow[]): ConfirmedItem[] {
  return rows.filter(row => row.isChecked).map(row => row.item);
}

/** Returns `rows` with the row that has the id of `newRow` replaced by it. */
export function replaceRow(rows: FoodRow[], newRow: FoodRow): FoodRow[] {
  return rows.map(row => (row.id === newRow.id ? newRow : row));
}

/** An unchecked row is only a guess, so its pieces are not added to a confirmed count. */
function mergeRows(existingRow: FoodRow, newRow: FoodRow): FoodRow {
  if (!newRow.isChecked) {
    return existingRow;
  }
  const existingPieces = existingRow.isChecked ? existingRow.item.pieces : 0;
  return {
    id: existingRow.id,
    isChecked: true,
    item: { ...newRow.item, pieces: existingPieces + newRow.item.pieces },
  };
}

/** Inserts `newRow` at `index`, or merges it into the row of the same food and state. */
export function insertRow(
  rows: FoodRow[],
  newRow: FoodRow,
  index = 0,
): RowsResult {
  const existingRow = rows.find(row =>
    isSameFoodAndState(row.item, newRow.item),
  );
  const resultingRow = existingRow ? mergeRows(existingRow, newRow) : newRow;

  if (
    newRow.item.pieces < MIN_PIECES ||
    resultingRow.item.pieces > MAX_PIECES
  ) {
    return { exceededLimit: 'pieces' };
  }
  if (existingRow) {
    return { rows: replaceRow(rows, resultingRow) };
  }
  if (rows.length >= MAX_ITEM_COUNT) {
    return { exceededLimit: 'item_count' };
  }
  return { rows: [...rows.slice(0, index), newRow, ...rows.slice(index)] };
}

/** Sets the item of row `rowId` and checks it. The row merges if it now equals another. */
export function editRow(
  rows: FoodRow[],
  rowId: string,
  item: ConfirmedItem,
): RowsResult {
  const index = rows.findIndex(row => row.id === rowId);
  const otherRows = rows.filter(row => row.id !== rowId);
  return insertRow(otherRows, { id: rowId, item, isChecked: true }, index);
}
