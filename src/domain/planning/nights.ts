import type { LocalDate, Meal, Night, NightStatus } from './types';

export const STATUS_LABELS: Record<NightStatus, string> = {
  meal: 'Meal',
  leftovers: 'Leftovers',
  eating_out: 'Eating out',
  no_plan: 'No plan',
  empty: 'Nothing planned',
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
