import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDatabase } from '../../database/DatabaseContext';
import { listNightsFrom } from '../../database/nightRepository';
import { shiftDate } from '../../domain/planning/localDate';
import { LEFTOVERS_LOOKBACK_DAYS } from '../../domain/planning/nights';
import {
  buildWidgetSnapshot,
  type WidgetSnapshot,
} from '../../domain/planning/widgetSnapshot';
import { BACKGROUND_QUERY_META, QUERY_SCOPES } from '../database/queryScopes';
import { useToday } from '../useToday';

export function useWidgetSnapshot(): UseQueryResult<WidgetSnapshot> {
  const database = useDatabase();
  const today = useToday();
  const firstDate = shiftDate(today, -1 - LEFTOVERS_LOOKBACK_DAYS);
  return useQuery({
    queryKey: [QUERY_SCOPES.nights, 'widgetSnapshot', today],
    queryFn: () =>
      database
        .runExclusive(connection => listNightsFrom(connection, firstDate))
        .then(nights => buildWidgetSnapshot(nights, today)),
    meta: BACKGROUND_QUERY_META,
    // Every fetch yields a new object, so that a refetch makes `useWidgetSync` write again.
    structuralSharing: false,
  });
}
