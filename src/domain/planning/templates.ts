import type { Idea } from '../ideas/types';
import { parseLocalDate } from './localDate';
import { createEmptyNight } from './nights';
import type {
  LocalDate,
  Night,
  NightPlan,
  Template,
  TemplateNight,
  WeekStart,
} from './types';

/** Indexed by `TemplateNight.weekday`. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export interface TemplateWithIdeas {
  template: Template;
  /** The saved ideas of the template's meals and backups. */
  ideas: Idea[];
}

export interface TemplateResult {
  changedNights: Night[];
  /** The coming nights that `replaceAll` empties because the template has no plan for them. */
  clearedNights: Night[];
  /** The coming nights that keep a different plan because `replaceAll` is false. */
  keptNights: Night[];
  /** How many of the template's nights fall before `today`. */
  pastCount: number;
}

function extractPlan({
  status,
  mealName,
  ideaId,
  backupName,
  backupIdeaId,
}: NightPlan): NightPlan {
  return { status, mealName, ideaId, backupName, backupIdeaId };
}

function hasSamePlan(first: NightPlan, second: NightPlan): boolean {
  return (
    JSON.stringify(extractPlan(first)) === JSON.stringify(extractPlan(second))
  );
}

function getWeekday(night: Night): number {
  return parseLocalDate(night.date).getDay();
}

/** Returns the seven `weekday` values in display order. */
export function listWeekdays(weekStart: WeekStart): number[] {
  return weekStart === 'sun' ? [0, 1, 2, 3, 4, 5, 6] : [1, 2, 3, 4, 5, 6, 0];
}

/** Returns the planned nights of one week by weekday. Copying a week applies this unsaved template. */
export function createTemplateNights(weekNights: Night[]): TemplateNight[] {
  return weekNights
    .filter(night => night.status !== 'empty')
    .map(night => ({ ...extractPlan(night), weekday: getWeekday(night) }));
}

/** Applies `templateNights` to one week. Notes, and dates before `today`, never change. */
export function applyTemplate(
  templateNights: TemplateNight[],
  weekNights: Night[],
  { replaceAll, today }: { replaceAll: boolean; today: LocalDate },
): TemplateResult {
  const result: TemplateResult = {
    changedNights: [],
    clearedNights: [],
    keptNights: [],
    pastCount: 0,
  };
  for (const night of weekNights) {
    const plan =
      templateNights.find(({ weekday }) => weekday === getWeekday(night)) ??
      createEmptyNight(night.date);
    if (hasSamePlan(plan, night)) {
      continue;
    }
    const updatedNight = {
      date: night.date,
      notes: night.notes,
      ...extractPlan(plan),
    };
    if (night.date < today) {
      result.pastCount += plan.status === 'empty' ? 0 : 1;
    } else if (!replaceAll && night.status !== 'empty') {
      result.keptNights.push(night);
    } else if (plan.status === 'empty') {
      result.clearedNights.push(updatedNight);
    } else {
      result.changedNights.push(updatedNight);
    }
  }
  return result;
}
