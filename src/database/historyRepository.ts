import { listDates } from '../domain/planning/localDate';
import type { MealUsage } from '../domain/planning/smartFill';
import type {
  LocalDate,
  Meal,
  NightWithIdeas,
  WeekStart,
} from '../domain/planning/types';
import {
  DAYS_PER_WEEK,
  findWeekStartDate,
  splitIntoWeeks,
} from '../domain/planning/weeks';
import type { SqlConnection } from '../services/storage';
import { parseIdeaContent } from './ideaRepository';
import { getNights } from './nightRepository';

/** A page holds the whole weeks of this many stored nights. */
const PAGE_NIGHT_COUNT = 28;
const MAX_RECENT_MEAL_COUNT = 300;

export interface HistoryPage {
  /** Newest first. Each week has seven nights, at least one of which is stored. */
  weeks: NightWithIdeas[][];
  /** The `beforeDate` of the next page, or null on the last page. */
  nextBeforeDate: LocalDate | null;
}

/** Returns the latest weeks that precede `beforeDate`, which must be the first date of a week. */
export async function getHistoryPage(
  connection: SqlConnection,
  beforeDate: LocalDate,
  weekStart: WeekStart,
): Promise<HistoryPage> {
  const rows = await connection.executeSql<{ date: LocalDate }>(
    'SELECT date FROM nights WHERE date < ? ORDER BY date DESC LIMIT ?',
    [beforeDate, PAGE_NIGHT_COUNT],
  );
  const weekStartDates = [
    ...new Set(rows.map(row => findWeekStartDate(row.date, weekStart))),
  ];
  const nights = await getNights(
    connection,
    weekStartDates.flatMap(date => listDates(date, DAYS_PER_WEEK)),
  );
  return {
    weeks: splitIntoWeeks(nights),
    nextBeforeDate:
      rows.length === PAGE_NIGHT_COUNT
        ? weekStartDates[weekStartDates.length - 1]
        : null,
  };
}

/** Returns the last stored date of each month before `beforeDate`, in date order. */
export async function listLastDatesByMonth(
  connection: SqlConnection,
  beforeDate: LocalDate,
): Promise<LocalDate[]> {
  const rows = await connection.executeSql<{ lastDate: LocalDate }>(
    `SELECT MAX(date) AS lastDate FROM nights WHERE date < ?
     GROUP BY substr(date, 1, 7) ORDER BY lastDate`,
    [beforeDate],
  );
  return rows.map(row => row.lastDate);
}

/** Returns the latest date of each meal name, in date order. */
export function listMealUsages(
  connection: SqlConnection,
): Promise<MealUsage[]> {
  return connection.executeSql<MealUsage>(
    `SELECT mealName, MAX(date) AS lastPlannedDate FROM nights WHERE status = 'meal'
     GROUP BY mealName ORDER BY lastPlannedDate`,
  );
}

/** Returns the distinct meals planned on or after `firstDate`, latest first, each with the idea of its latest night. */
export async function listRecentMeals(
  connection: SqlConnection,
  firstDate: LocalDate,
): Promise<Meal[]> {
  // SQLite takes `ideaId` from the row that holds MAX(date).
  const rows = await connection.executeSql<{
    name: string;
    idea: string | null;
  }>(
    `SELECT mealName AS name, ideas.content AS idea
     FROM (
       SELECT mealName, ideaId, MAX(date) AS lastDate FROM nights
       WHERE status = 'meal' AND date >= ?
       GROUP BY mealName ORDER BY lastDate DESC LIMIT ?
     )
     LEFT JOIN ideas ON ideas.id = ideaId
     ORDER BY lastDate DESC`,
    [firstDate, MAX_RECENT_MEAL_COUNT],
  );
  return rows.map(({ name, idea }) => ({ name, idea: parseIdeaContent(idea) }));
}
