import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDatabase } from '../database/DatabaseContext';
import { listNightsFrom } from '../database/upcomingNights';
import { shiftDate } from '../domain/planning/localDate';
import {
  buildWidgetSnapshot,
  type WidgetSnapshot,
} from '../domain/planning/widgetSnapshot';
import { QUERY_SCOPES } from './queryScopes';
import { useToday } from './useToday';

/** Queries the snapshot from yesterday on, because travelling west can turn the date back. */
export function useWidgetSnapshot(): UseQueryResult<WidgetSnapshot> {
  const database = useDatabase();
  const yesterday = shiftDate(useToday(), -1);
  return useQuery({
    queryKey: [QUERY_SCOPES.nights, 'widgetSnapshot', yesterday],
    queryFn: () =>
      database
        .runExclusive(connection => listNightsFrom(connection, yesterday))
        .then(buildWidgetSnapshot),
    // Every fetch yields a new object, so that a refetch makes `useWidgetSync` write again.
    structuralSharing: false,
  });
}
