import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfWeek } from 'date-fns/startOfWeek';
import {
  formatLocalDate,
  parseLocalDate,
  shiftDate,
  toLocalDate,
} from './localDate';
import type { LocalDate, WeekStart } from './types';

export const DAYS_PER_WEEK = 7;

/** Returns the first date of the week that contains `date`. */
export function findWeekStartDate(
  date: LocalDate,
  weekStart: WeekStart,
): LocalDate {
  const weekStartsOn = weekStart === 'sun' ? 0 : 1;
  return toLocalDate(startOfWeek(parseLocalDate(date), { weekStartsOn }));
}

/** Returns, for example, `11 – 17 January` or `28 Dec – 3 Jan`. */
export function formatWeekSpan(weekStartDate: LocalDate): string {
  const lastDate = shiftDate(weekStartDate, DAYS_PER_WEEK - 1);
  const isOneMonth =
    formatLocalDate(weekStartDate, 'M') === formatLocalDate(lastDate, 'M');
  const [firstPattern, lastPattern] = isOneMonth
    ? ['d', 'd MMMM']
    : ['d MMM', 'd MMM'];
  return `${formatLocalDate(weekStartDate, firstPattern)} – ${formatLocalDate(lastDate, lastPattern)}`;
}

export function countWeeksBetween(
  earlierDate: LocalDate,
  laterDate: LocalDate,
): number {
  const dayCount = differenceInCalendarDays(
    parseLocalDate(laterDate),
    parseLocalDate(earlierDate),
  );
  return dayCount / DAYS_PER_WEEK;
}

/** Returns `This week`, `Next week` or `In 3 weeks`. `weekStartDate` must not precede `currentWeekStartDate`. */
export function formatRelativeWeek(
  weekStartDate: LocalDate,
  currentWeekStartDate: LocalDate,
): string {
  const weekCount = countWeeksBetween(currentWeekStartDate, weekStartDate);
  return ['This week', 'Next week'][weekCount] ?? `In ${weekCount} weeks`;
}

/** Splits consecutive `days` into groups of DAYS_PER_WEEK. */
export function splitIntoWeeks<Day>(days: Day[]): Day[][] {
  return Array.from({ length: days.length / DAYS_PER_WEEK }, (_, index) =>
    days.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );
}
