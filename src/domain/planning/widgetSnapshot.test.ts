import { readFileSync } from 'node:fs';
import { buildNight, TODAY } from '../../../test/builders/planning';
import {
  buildWidgetSnapshot,
  EMPTY_WIDGET_SNAPSHOT,
  getWidgetContent,
} from './widgetSnapshot';

function getTonightEntry(...plans) {
  const snapshot = buildWidgetSnapshot(plans.map(buildNight), TODAY);
  return getWidgetContent(snapshot, TODAY).tonight;
}

it.each([
  [{ mealName: 'Fish pie' }, 'Fish pie tonight'],
  [
    { mealName: 'Fish pie', backupName: 'Toast' },
    'Fish pie tonight, with Toast as the backup',
  ],
  [{ status: 'leftovers' }, 'Leftovers tonight'],
  [{ status: 'eating_out', notes: 'Table at 7' }, 'Eating out tonight'],
  [{ status: 'no_plan' }, 'No plan tonight'],
  [{ status: 'empty', notes: 'Guests?' }, 'Nothing planned tonight'],
])('answers %j with "%s"', (plan, expectedText) => {
  expect(getTonightEntry(plan).spokenText).toBe(expectedText);
});

it.each([
  [{ mealName: 'Soup' }, ''],
  [{ mealName: 'Soup', notes: 'Buy\nbread' }, 'Buy bread'],
  [
    { mealName: 'Soup', backupName: 'Toast', notes: 'Buy bread' },
    'Backup: Toast',
  ],
])('gives %j the detail "%s"', (plan, expectedDetail) => {
  expect(getTonightEntry(plan).detail).toBe(expectedDetail);
});

it('names the meal that leftovers follow', () => {
  const entry = getTonightEntry(
    { date: '2027-01-10', mealName: 'Roast' },
    { status: 'leftovers' },
  );

  expect(entry.detail).toBe('From Sunday: Roast');
});

it('covers every planned night from yesterday on', () => {
  const nights = ['2027-01-10', '2027-01-11', '2028-06-01'].map(date =>
    buildNight({ date, mealName: 'Soup' }),
  );

  const { entries } = buildWidgetSnapshot(nights, TODAY);

  expect(Object.keys(entries)).toEqual(['2027-01-11', '2028-06-01']);
});

it.each([
  [
    'iOS',
    [
      'ios/Shared/WidgetSnapshot.swift',
      'ios/DinnerWidget/DinnerTimelineProvider.swift',
    ],
  ],
  ['Android', ['android/app/src/main/res/values/strings.xml']],
])('uses the same text as %s for unplanned nights', (_platform, paths) => {
  const nativeSource = paths.map(path => readFileSync(path, 'utf8')).join();

  const { tonight, tomorrowTitle } = getWidgetContent(
    EMPTY_WIDGET_SNAPSHOT,
    TODAY,
  );

  for (const text of [...Object.values(tonight), tomorrowTitle]) {
    expect(nativeSource).toContain(text);
  }
});
