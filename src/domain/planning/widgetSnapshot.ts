import type { LocalDate } from './types';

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
