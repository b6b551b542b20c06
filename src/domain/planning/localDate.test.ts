import { setTimeZone, TIME_ZONES } from '../../../test/timeZone';
import {
  formatLongDate,
  formatRelativeNight,
  listDates,
  shiftDate,
  toLocalDate,
} from './localDate';

const DATES_OF_2027 = Array.from({ length: 365 }, (_, index) =>
  new Date(Date.UTC(2027, 0, 1 + index)).toISOString().slice(0, 10),
);

describe('toLocalDate', () => {
  it.each([
    ['America/Los_Angeles', '2027-01-13T02:30:00Z', '2027-01-12'],
    ['Australia/Sydney', '2027-01-12T21:00:00Z', '2027-01-13'],
    ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', '2027-01-01'],
    ['Pacific/Pago_Pago', '2027-01-01T10:59:00Z', '2026-12-31'],
  ])('in %s converts %s to %s', (timeZone, instant, expectedDate) => {
    setTimeZone(timeZone);

    expect(toLocalDate(new Date(instant))).toBe(expectedDate);
  });
});

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  it('formats a date as its own weekday', () => {
    expect(formatLongDate('2025-10-25')).toBe('Saturday 25 October');
  });

  it('lists each date of a year once, across both clock changes', () => {
    expect(listDates('2027-01-01', 365)).toEqual(DATES_OF_2027);
  });

  it('shifts each date of a year to the next one', () => {
    const nextDates = DATES_OF_2027.map(date => shiftDate(date, 1));

    expect(nextDates).toEqual([...DATES_OF_2027.slice(1), '2028-01-01']);
  });

  it('shifts backwards across New Year', () => {
    expect(shiftDate('2027-01-02', -3)).toBe('2026-12-30');
  });
});

describe('formatRelativeNight', () => {
  it.each([
    ['2026-12-31', 'tonight'],
    ['2027-01-01', 'tomorrow'],
    ['2027-01-02', 'Saturday 2 January'],
  ])('formats %s as "%s" on New Year’s Eve', (date, expectedText) => {
    expect(formatRelativeNight(date, '2026-12-31')).toBe(expectedText);
  });
});
