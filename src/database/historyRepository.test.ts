import { buildNight } from '../../test/builders/planning';
import { createSeededConnection } from '../../test/fakes/sqlConnection';
import { listDates } from '../domain/planning/localDate';
import {
  getHistoryPage,
  listMealUsages,
  listRecentMeals,
} from './historyRepository';

function createConnectionWithNights(dates) {
  return createSeededConnection({
    nights: dates.map(date => buildNight({ date, mealName: 'Soup' })),
  });
}

it('pages through each of 1,100 nights once', async () => {
  const dates = listDates('2024-01-03', 1100);
  const connection = await createConnectionWithNights(dates);

  const weeks = [];
  let beforeDate = '2027-01-11';
  while (beforeDate !== null) {
    const page = await getHistoryPage(connection, beforeDate, 'mon');
    weeks.push(...page.weeks);
    beforeDate = page.nextBeforeDate;
  }

  const plannedNights = weeks
    .reverse()
    .flat()
    .filter(night => night.status === 'meal');
  expect(plannedNights.map(night => night.date)).toEqual(dates);
});

it.each([
  ['mon', '2027-01-11', ['2026-12-28', '2026-03-02']],
  ['sun', '2027-01-10', ['2027-01-03', '2026-03-01']],
])(
  'lists only earlier weeks with nights when weekStart is %s',
  async (weekStart, beforeDate, expectedDates) => {
    const connection = await createConnectionWithNights([
      '2026-03-04',
      '2027-01-03',
      '2027-01-11',
    ]);

    const { weeks } = await getHistoryPage(connection, beforeDate, weekStart);

    expect(weeks.map(([firstNight]) => firstNight.date)).toEqual(expectedDates);
  },
);

it('returns the latest date of each meal name', async () => {
  const connection = await createConnectionWithNights([
    '2026-03-04',
    '2027-01-03',
  ]);

  expect(await listMealUsages(connection)).toEqual([
    { mealName: 'Soup', lastPlannedDate: '2027-01-03' },
  ]);
});

it('limits ten years of distinct meals to the latest 300', async () => {
  const dates = listDates('2017-01-01', 3650);
  const connection = await createSeededConnection({
    nights: dates.map(date => buildNight({ date, mealName: date })),
  });

  const meals = await listRecentMeals(connection, dates[0]);

  expect(meals.map(meal => meal.name)).toEqual(dates.slice(-300).reverse());
});
