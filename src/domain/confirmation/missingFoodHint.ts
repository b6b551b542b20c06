import type { FoodRow } from './types';

/** Returns what the user must do before `rows` can give ideas, or null if a main food is checked. */
export function getMissingFoodHint(rows: FoodRow[]): string | null {
  const mainRows = rows.filter(row => row.item.isMain);
  if (mainRows.length > 0) {
    return mainRows.some(row => row.isChecked)
      ? null
      : 'Tick the foods you have.';
  }
  return rows.length > 0
    ? 'Add a main food, not just a sauce or spice.'
    : 'Add at least one main food first.';
}
