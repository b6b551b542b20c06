import { v4 as createUuid } from 'uuid';
import { listDates, shiftDate } from '../domain/planning/localDate';
import {
  createEmptyNight,
  formatLeftoversSource,
  LEFTOVERS_LOOKBACK_DAYS,
} from '../domain/planning/nights';
import type {
  LocalDate,
  Night,
  NightInContext,
  NightWithIdeas,
  StoredNight,
} from '../domain/planning/types';
import type { SqlConnection } from '../services/storage';
import { parseIdeaContent } from './ideaRepository';

interface NightRow extends Night {
  idea: string | null;
  backupIdea: string | null;
}

/** Returns one night for each of `dates`, in that order. A date without a row gives an empty night. */
export async function getNights(
  connection: SqlConnection,
  dates: LocalDate[],
): Promise<NightWithIdeas[]> {
  const rows = await connection.executeSql<NightRow>(
    `SELECT date, status, mealName, ideaId, backupName, backupIdeaId, notes,
       mealIdeas.content AS idea, backupIdeas.content AS backupIdea
     FROM nights
     LEFT JOIN ideas AS mealIdeas ON mealIdeas.id = ideaId
     LEFT JOIN ideas AS backupIdeas ON backupIdeas.id = backupIdeaId
     WHERE date IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(dates)],
  );
  const rowsByDate = new Map(rows.map(row => [row.date, row]));

  return dates.map(date => {
    const row = rowsByDate.get(date) ?? {
      ...createEmptyNight(date),
      idea: null,
      backupIdea: null,
    };
    return {
      ...row,
      idea: parseIdeaContent(row.idea),
      backupIdea: parseIdeaContent(row.backupIdea),
    };
  });
}

export async function getNight(
  connection: SqlConnection,
  date: LocalDate,
): Promise<NightWithIdeas> {
  const [night] = await getNights(connection, [date]);
  return night;
}

/** Returns `dayCount` consecutive nights. The source of leftovers may precede `firstDate`. */
export async function getNightsInContext(
  connection: SqlConnection,
  firstDate: LocalDate,
  dayCount: number,
): Promise<NightInContext[]> {
  const nights = await getNights(
    connection,
    listDates(
      shiftDate(firstDate, -LEFTOVERS_LOOKBACK_DAYS),
      LEFTOVERS_LOOKBACK_DAYS + dayCount,
    ),
  );
  return nights.slice(LEFTOVERS_LOOKBACK_DAYS).map(night => ({
    ...night,
    leftoversSource: formatLeftoversSource(night, nights),
  }));
}

/** Returns every stored night on or after `firstDate`, in date order. */
export function listNightsFrom(
  connection: SqlConnection,
  firstDate: LocalDate,
): Promise<StoredNight[]> {
  return connection.executeSql<StoredNight>(
    'SELECT * FROM nights WHERE date >= ? ORDER BY date',
    [firstDate],
  );
}

/** Stores `nights` by date. An empty night without notes has no row. */
export async function saveNights(
  connection: SqlConnection,
  nights: Night[],
): Promise<void> {
  const updatedAt = new Date().toISOString();
  for (const {
    date,
    status,
    mealName,
    ideaId,
    backupName,
    backupIdeaId,
    notes,
  } of nights) {
    if (status === 'empty' && notes === null) {
      await connection.executeSql('DELETE FROM nights WHERE date = ?', [date]);
      continue;
    }
    await connection.executeSql(
      `INSERT INTO nights (id, date, status, mealName, ideaId, backupName, backupIdeaId, notes, updatedAt)
       VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9)
       ON CONFLICT (date) DO UPDATE SET
         status = ?3, mealName = ?4, ideaId = ?5, backupName = ?6, backupIdeaId = ?7, notes = ?8, updatedAt = ?9`,
      [
        createUuid(),
        date,
        status,
        mealName,
        ideaId,
        backupName,
        backupIdeaId,
        notes,
        updatedAt,
      ],
    );
  }
}
