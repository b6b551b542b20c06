import type { ConfirmedItem } from '../domain/foods/types';
import type { WeekStart } from '../domain/planning/types';
import type { ExportDirectory } from '../services/files';

export interface StoredFilters {
  /** A `BuiltInStyle`, or the id of a custom style. */
  style: string;
  maxMinutes: number;
  vegetarian: boolean;
}

export interface Settings {
  vegetarianDefault: boolean;
  weekStart: WeekStart;
  lastFilters: StoredFilters;
  exportDirectory: ExportDirectory | null;
  /** The most recently confirmed foods, newest first. */
  recentItems: ConfirmedItem[];
}

export const DEFAULT_SETTINGS: Settings = {
  vegetarianDefault: false,
  weekStart: 'mon',
  lastFilters: { style: 'chinese', maxMinutes: 60, vegetarian: false },
  exportDirectory: null,
  recentItems: [],
};
