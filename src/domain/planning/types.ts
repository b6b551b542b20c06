import type { Idea } from '../ideas/types';

/** A calendar date in the device's time zone, formatted as `yyyy-MM-dd`. */
export type LocalDate = string;

export const WEEK_STARTS = ['mon', 'sun'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

/** `empty` means undecided; `no_plan` is a decision. */
export const NIGHT_STATUSES = [
  'meal',
  'leftovers',
  'eating_out',
  'no_plan',
  'empty',
] as const;
export type NightStatus = (typeof NIGHT_STATUSES)[number];

export interface Night {
  date: LocalDate;
  status: NightStatus;
  mealName: string | null;
  ideaId: string | null;
  backupName: string | null;
  backupIdeaId: string | null;
  notes: string | null;
}

/** A night as the database and a backup hold it. */
export interface StoredNight extends Night {
  id: string;
  updatedAt: string;
}

export interface NightWithIdeas extends Night {
  idea: Idea | null;
  backupIdea: Idea | null;
}

export interface NightInContext extends NightWithIdeas {
  /** For leftovers, the meal that they follow, such as `From Tuesday: Fish pie`. */
  leftoversSource: string | null;
}

/** A dinner that can be planned. `idea` is null for a meal added by name. */
export interface Meal {
  name: string;
  idea: Idea | null;
}

export interface Favourite {
  id: string;
  name: string;
  ideaId: string | null;
  createdAt: string;
}

export type FavouriteWithIdea = Favourite & Meal;

/** The reusable part of a night. Notes belong to their date. */
export type NightPlan = Omit<Night, 'date' | 'notes'>;

export interface TemplateNight extends NightPlan {
  /** 0 is Sunday, whatever the first day of the week. */
  weekday: number;
}

export interface Template {
  id: string;
  name: string;
  nights: TemplateNight[];
}
