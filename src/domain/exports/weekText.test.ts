import { buildWeek } from '../../../test/builders/weeks';
import { setTimeZone, TIME_ZONES } from '../../../test/timeZone';
import { formatWeekText } from './weekText';

it('gives each night a paragraph', () => {
  const nights = buildWeek([
    { mealName: 'Fish pie', backupName: 'Toast', notes: 'Defrost the peas' },
    { status: 'leftovers', leftoversSource: 'From Monday: Fish pie' },
    { status: 'eating_out' },
    { status: 'no_plan' },
  ]);

  expect(formatWeekText(nights)).toBe(`Dinners for 11 – 17 January

Monday 11 January: Fish pie
Backup: Toast
Defrost the peas

Tuesday 12 January: Leftovers
From Monday: Fish pie

Wednesday 13 January: Eating out

Thursday 14 January: No plan

Friday 15 January: Nothing planned

Saturday 16 January: Nothing planned

Sunday 17 January: Nothing planned
`);
});

it.each(TIME_ZONES)('keeps the date of a night in %s', timeZone => {
  setTimeZone(timeZone);

  const text = formatWeekText(buildWeek([{ mealName: 'Soup' }], '2025-10-25'));

  expect(text).toContain('Saturday 25 October: Soup');
});
