import type { ConfirmedItem } from '../../foods/types';
import type { CustomStyle, Idea } from '../../ideas/types';
import type {
  Favourite,
  StoredNight,
  Template,
  WeekStart,
} from '../../planning/types';

export const BACKUP_FORMAT = 'second-supper-backup';
export const BACKUP_VERSION = 1;

export interface StoredFilters {
  /** A `BuiltInStyle`, or the id of a custom style. */
  style: string;
  maxMinutes: number;
  vegetarian: boolean;
}

/** The settings that are valid on any device. */
export interface PortableSettings {
  vegetarianDefault: boolean;
  weekStart: WeekStart;
  lastFilters: StoredFilters;
  /** The most recently confirmed foods, newest first. */
  recentItems: ConfirmedItem[];
}

/** The records of every database table. */
export interface Tables {
  ideas: (Idea & { createdAt: string })[];
  nights: StoredNight[];
  favourites: Favourite[];
  templates: Template[];
  customStyles: CustomStyle[];
}

/** The row counts of the tables that users see as lists. */
export type RecordCounts = Record<Exclude<keyof Tables, 'ideas'>, number>;

export interface Backup extends Tables {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  createdAt: string;
  settings: PortableSettings;
}
