import { collapseWhitespace } from '../normalizeText';
import { getNightTitle } from './nights';
import type { LocalDate, Night } from './types';

export interface WidgetEntry {
  /** The meal name or the status, such as `Eating out`. */
  title: string;
  /** A second line, such as `Backup: Beans on toast`. May be empty. */
  detail: string;
  /** The voice answer on that date, such as `Eating out tonight`. */
  spokenText: string;
}

/** The JSON document that the widgets and the voice answer read. */
export interface WidgetSnapshot {
  version: 1;
  /** Every planned night from yesterday on. Native code treats a missing date as unplanned. */
  entries: Record<LocalDate, WidgetEntry>;
}

function buildEntry(night: Night): WidgetEntry {
  const title = getNightTitle(night);
  if (night.backupName !== null) {
    return {
      title,
      detail: `Backup: ${night.backupName}`,
      spokenText: `${title} tonight, with ${night.backupName} as the backup`,
    };
  }
  return {
    title,
    detail: collapseWhitespace(night.notes ?? ''),
    spokenText: `${title} tonight`,
  };
}

export function buildWidgetSnapshot(nights: Night[]): WidgetSnapshot {
  const entries = nights
    .filter(night => night.status !== 'empty')
    .map(night => [night.date, buildEntry(night)]);
  return { version: 1, entries: Object.fromEntries(entries) };
}
