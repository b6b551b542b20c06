import { formatLocalDate, shiftDate } from './localDate';
import type { LocalDate, Meal, Night, NightStatus } from './types';

/** The most days by which a meal can precede the leftovers night that refers to it. */
export const LEFTOVERS_LOOKBACK_DAYS = 3;

export const STATUS_LABELS: Record<NightStatus, string> = {
  meal: 'Meal',
  leftovers: 'Leftovers',
  eating_out: 'Eating out',
  no_plan: 'No plan',
  empty: 'Nothing planned',
};

export const STATUS_MESSAGES: Partial<Record<NightStatus, string>> = {
  leftovers: 'Dinner is already in the fridge.',
  eating_out: 'Someone else is cooking. Enjoy it.',
  no_plan: 'See how you feel when you’re hungry.',
};

export function createEmptyNight(date: LocalDate): Night {
  return {
    date,
    status: 'empty',
    mealName: null,
    ideaId: null,
    backupName: null,
    backupIdeaId: null,
    notes: null,
  };
}

/** Returns the meal name of `night`, or the label of its status. */
export function getNightTitle(
  night: Pick<Night, 'status' | 'mealName'>,
): string {
  return night.mealName ?? STATUS_LABELS[night.status];
}

export function formatBackupLine(backupName: string): string {
  return `Backup: ${backupName}`;
}

/** Returns `night` with `meal` as its meal. Its notes stay, and so does a different backup. */
export function assignMeal(night: Night, meal: Meal): Night {
  const updatedNight: Night = {
    ...night,
    status: 'meal',
    mealName: meal.name,
    ideaId: meal.idea?.id ?? null,
  };
  return night.backupName === meal.name
    ? { ...updatedNight, backupName: null, backupIdeaId: null }
    : updatedNight;
}

/** Returns `night`, whose status must be `meal`, with `meal` as its backup. */
export function assignBackup(night: Night, meal: Meal): Night {
  return {
    ...night,
    backupName: meal.name,
    backupIdeaId: meal.idea?.id ?? null,
  };
}

/** Returns `night`, which must have a backup, with its meal and its backup exchanged. */
export function switchToBackup(night: Night): Night {
  return {
    ...night,
    mealName: night.backupName,
    ideaId: night.backupIdeaId,
    backupName: night.mealName,
    backupIdeaId: night.ideaId,
  };
}

/** Exchanges the whole plans of two nights, notes included. With an empty `targetNight` this is a move. */
export function swapNights(sourceNight: Night, targetNight: Night): Night[] {
  return [
    { ...targetNight, date: sourceNight.date },
    { ...sourceNight, date: targetNight.date },
  ];
}

/** Returns the latest meal in the LEFTOVERS_LOOKBACK_DAYS before `date`. `nights` must be in date order. */
function findLeftoversSource(
  date: LocalDate,
  nights: Night[],
): Night | undefined {
  const earliestDate = shiftDate(date, -LEFTOVERS_LOOKBACK_DAYS);
  return nights
    .filter(night => night.date >= earliestDate && night.date < date)
    .filter(night => night.status === 'meal')
    .pop();
}

/** Returns, for example, `From Tuesday: Fish pie`, or null unless `night` is leftovers of a meal in `nights`. */
export function formatLeftoversSource(
  night: Pick<Night, 'date' | 'status'>,
  nights: Night[],
): string | null {
  const sourceNight =
    night.status === 'leftovers' && findLeftoversSource(night.date, nights);
  return sourceNight
    ? `From ${formatLocalDate(sourceNight.date, 'EEEE')}: ${sourceNight.mealName}`
    : null;
}

/** Returns, for example, `6 of 7 planned`. */
export function formatPlannedCount(nights: Pick<Night, 'status'>[]): string {
  const plannedNights = nights.filter(night => night.status !== 'empty');
  return `${plannedNights.length} of ${nights.length} planned`;
}
