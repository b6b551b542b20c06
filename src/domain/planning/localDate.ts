import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from './types';

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function getToday(): LocalDate {
  return toLocalDate(new Date());
}

/** Returns the start of `date` in the device's time zone. `new Date(date)` would use UTC. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns `date`, or `today` if `date` is earlier or undefined. */
export function clampToToday(
  date: LocalDate | undefined,
  today: LocalDate,
): LocalDate {
  return date !== undefined && date > today ? date : today;
}

/** Returns `dayCount` consecutive dates, starting with `firstDate`. */
export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    shiftDate(firstDate, index),
  );
}

/** Formats `date` with a date-fns `pattern`. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseLocalDate(date), pattern);
}

/** Returns, for example, `Tuesday 12 January`. */
export function formatLongDate(date: LocalDate): string {
  return formatLocalDate(date, 'EEEE d MMMM');
}

/** Returns `tonight`, `tomorrow` or the long date, for use inside a sentence. */
export function formatRelativeNight(date: LocalDate, today: LocalDate): string {
  if (date === today) {
    return 'tonight';
  }
  return date === shiftDate(today, 1) ? 'tomorrow' : formatLongDate(date);
}
