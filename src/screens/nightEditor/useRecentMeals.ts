import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDatabase } from '../../database/DatabaseContext';
import { listRecentMeals } from '../../database/historyRepository';
import type { Meal } from '../../domain/planning/types';
import { findWeekStartDate } from '../../domain/planning/weeks';
import { QUERY_SCOPES } from '../../hooks/database/queryScopes';
import { useIsPro } from '../../hooks/billing/useIsPro';
import { useSetting } from '../../hooks/useSetting';
import { useToday } from '../../hooks/useToday';

const MIN_DATE = '0000-01-01';

/** Queries the meals that have been planned. Past weeks are included only with Pro. */
export function useRecentMeals({ isEnabled = true } = {}): UseQueryResult<
  Meal[]
> {
  const database = useDatabase();
  const today = useToday();
  const weekStart = useSetting('weekStart');
  const firstDate = useIsPro() ? MIN_DATE : findWeekStartDate(today, weekStart);
  return useQuery({
    queryKey: [QUERY_SCOPES.nights, 'recentMeals', firstDate],
    queryFn: () =>
      database.runExclusive(connection =>
        listRecentMeals(connection, firstDate),
      ),
    enabled: isEnabled,
    gcTime: 0,
  });
}
