import { formatPastWeek } from './history';

it.each([
  ['2027-01-04', 'Last week'],
  ['2026-11-16', '8 weeks ago'],
  ['2026-11-09', '2026'],
  ['2025-12-29', '2025 – 2026'],
])('formats the week of %s as "%s"', (weekStartDate, expectedText) => {
  expect(formatPastWeek(weekStartDate, '2027-01-11')).toBe(expectedText);
});
