import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDatabase } from '../database/DatabaseContext';
import { getNights } from '../database/nightRepository';
import { listDates } from '../domain/planning/localDate';
import type { LocalDate, NightWithIdeas } from '../domain/planning/types';
import { QUERY_SCOPES } from './queryScopes';

/** Queries `dayCount` consecutive nights, starting with `firstDate`. */
export function useNights(
  firstDate: LocalDate,
  dayCount: number,
): UseQueryResult<NightWithIdeas[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: [QUERY_SCOPES.nights, firstDate, dayCount],
    queryFn: () =>
      database.runExclusive(connection =>
        getNights(connection, listDates(firstDate, dayCount)),
      ),
  });
}
