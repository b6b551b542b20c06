import type { PortableSettings } from '../domain/exports/backup/types';
import type { ExportDirectory } from '../services/files';

export interface Settings extends PortableSettings {
  exportDirectory: ExportDirectory | null;
}

export const DEFAULT_SETTINGS: Settings = {
  vegetarianDefault: false,
  weekStart: 'mon',
  lastFilters: { style: 'chinese', maxMinutes: 60, vegetarian: false },
  exportDirectory: null,
  recentItems: [],
};

/** Sets the vegetarian default, and the current filter with it so that the change applies at once. */
export function applyVegetarianDefault(
  settings: Settings,
  vegetarianDefault: boolean,
): Settings {
  return {
    ...settings,
    vegetarianDefault,
    lastFilters: { ...settings.lastFilters, vegetarian: vegetarianDefault },
  };
}
