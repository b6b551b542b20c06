import { collapseWhitespace } from '../normalizeText';
import { shiftDate } from './localDate';
import {
  formatBackupLine,
  formatLeftoversSource,
  getNightTitle,
  STATUS_LABELS,
} from './nights';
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

export const EMPTY_WIDGET_SNAPSHOT: WidgetSnapshot = {
  version: 1,
  entries: {},
};

/** The text that native code uses for a missing date. */
const UNPLANNED_ENTRY: WidgetEntry = {
  title: 'Nothing planned tonight',
  detail: 'Tap to plan dinner',
  spokenText: 'Nothing planned tonight',
};

export interface WidgetContent {
  tonight: WidgetEntry;
  tomorrowTitle: string;
}

function buildEntry(night: Night, nights: Night[]): WidgetEntry {
  const title = getNightTitle(night);
  if (night.backupName !== null) {
    return {
      title,
      detail: formatBackupLine(night.backupName),
      spokenText: `${title} tonight, with ${night.backupName} as the backup`,
    };
  }
  const detail = night.notes ?? formatLeftoversSource(night, nights) ?? '';
  return {
    title,
    detail: collapseWhitespace(detail),
    spokenText: `${title} tonight`,
  };
}

/**
 * The entries start on the day before `today`, because travelling west can turn the date back.
 * Earlier `nights` only name the source of leftovers.
 */
export function buildWidgetSnapshot(
  nights: Night[],
  today: LocalDate,
): WidgetSnapshot {
  const yesterday = shiftDate(today, -1);
  const entries = nights
    .filter(night => night.date >= yesterday && night.status !== 'empty')
    .map(night => [night.date, buildEntry(night, nights)]);
  return { ...EMPTY_WIDGET_SNAPSHOT, entries: Object.fromEntries(entries) };
}

/** Returns what the native widgets and the voice answer read from `snapshot` on `today`. */
export function getWidgetContent(
  { entries }: WidgetSnapshot,
  today: LocalDate,
): WidgetContent {
  return {
    tonight: entries[today] ?? UNPLANNED_ENTRY,
    tomorrowTitle: entries[shiftDate(today, 1)]?.title ?? STATUS_LABELS.empty,
  };
}
