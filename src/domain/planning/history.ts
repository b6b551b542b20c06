import { formatLocalDate, shiftDate } from './localDate';
import type { LocalDate } from './types';
import { countWeeksBetween, DAYS_PER_WEEK } from './weeks';

const MAX_RELATIVE_WEEK_COUNT = 8;

/** Returns `Last week`, `3 weeks ago` or, for an older week, its years: `2026` or `2025 – 2026`. */
export function formatPastWeek(
  weekStartDate: LocalDate,
  currentWeekStartDate: LocalDate,
): string {
  const weekCount = countWeeksBetween(weekStartDate, currentWeekStartDate);
  if (weekCount <= MAX_RELATIVE_WEEK_COUNT) {
    return weekCount === 1 ? 'Last week' : `${weekCount} weeks ago`;
  }
  const firstYear = formatLocalDate(weekStartDate, 'yyyy');
  const lastYear = formatLocalDate(
    shiftDate(weekStartDate, DAYS_PER_WEEK - 1),
    'yyyy',
  );
  return firstYear === lastYear ? firstYear : `${firstYear} – ${lastYear}`;
}
