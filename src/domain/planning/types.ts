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
  id: string;
  date: LocalDate;
  status: NightStatus;
  mealName: string | null;
  ideaId: string | null;
  backupName: string | null;
  backupIdeaId: string | null;
  notes: string | null;
  updatedAt: string;
}

export interface Favourite {
  id: string;
  name: string;
  ideaId: string | null;
  createdAt: string;
}
