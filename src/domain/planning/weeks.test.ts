import { setTimeZone, TIME_ZONES } from '../../../test/timeZone';
import { listDates } from './localDate';
import {
  findWeekStartDate,
  formatRelativeWeek,
  formatWeekSpan,
  splitIntoWeeks,
} from './weeks';

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['2027-01-01', 'mon', '2026-12-28'],
    ['2027-03-28', 'mon', '2027-03-22'],
    ['2027-09-05', 'sun', '2027-09-05'],
    ['2023-11-11', 'sun', '2023-11-05'],
  ])(
    'starts the week of %s with weekStart %s on %s',
    (date, weekStart, expectedDate) => {
      expect(findWeekStartDate(date, weekStart)).toBe(expectedDate);
    },
  );

  it.each([
    ['2027-03-01', '2027-04-12', 'In 6 weeks'],
    ['2027-08-30', '2027-11-15', 'In 11 weeks'],
  ])(
    'counts whole weeks across the clock change between %s and %s',
    (currentDate, date, expectedText) => {
      expect(formatRelativeWeek(date, currentDate)).toBe(expectedText);
    },
  );
});

describe('formatRelativeWeek', () => {
  it.each([
    ['2026-12-28', 'This week'],
    ['2027-01-04', 'Next week'],
    ['2027-01-11', 'In 2 weeks'],
  ])('formats %s as "%s"', (date, expectedText) => {
    expect(formatRelativeWeek(date, '2026-12-28')).toBe(expectedText);
  });
});

describe('formatWeekSpan', () => {
  it('names a single month once', () => {
    expect(formatWeekSpan('2027-01-11')).toBe('11 – 17 January');
  });

  it('names both months across New Year', () => {
    expect(formatWeekSpan('2026-12-28')).toBe('28 Dec – 3 Jan');
  });
});

describe('splitIntoWeeks', () => {
  it('groups consecutive days by seven', () => {
    expect(splitIntoWeeks(listDates('2027-01-04', 14))).toEqual([
      listDates('2027-01-04', 7),
      listDates('2027-01-11', 7),
    ]);
  });
});
