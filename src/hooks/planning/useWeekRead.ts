import { getNights } from '../../database/nightRepository';
import { listDates } from '../../domain/planning/localDate';
import type { LocalDate, NightWithIdeas } from '../../domain/planning/types';
import { DAYS_PER_WEEK } from '../../domain/planning/weeks';
import { useDatabaseRead } from '../database/useDatabaseRead';

/** Resolves with null after reporting an unreadable week. */
type ReadWeek = (weekStartDate: LocalDate) => Promise<NightWithIdeas[] | null>;

export function useWeekRead(): ReadWeek {
  const readDatabase = useDatabaseRead();

  return weekStartDate =>
    readDatabase('that week', connection =>
      getNights(connection, listDates(weekStartDate, DAYS_PER_WEEK)),
    );
}
