import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDatabase } from '../../database/DatabaseContext';
import { listLastDatesByMonth } from '../../database/historyRepository';
import type { LocalDate } from '../../domain/planning/types';
import { QUERY_SCOPES } from '../database/queryScopes';

/** Queries the last stored date of each month before `beforeDate`. */
export function useHistoryMonths(
  beforeDate: LocalDate,
): UseQueryResult<LocalDate[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: [QUERY_SCOPES.nights, 'historyMonths', beforeDate],
    queryFn: () =>
      database.runExclusive(connection =>
        listLastDatesByMonth(connection, beforeDate),
      ),
  });
}
