import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useDatabase } from '../../database/DatabaseContext';
import {
  getHistoryPage,
  type HistoryPage,
} from '../../database/historyRepository';
import type { LocalDate, NightWithIdeas } from '../../domain/planning/types';
import { BACKGROUND_QUERY_META, QUERY_SCOPES } from '../database/queryScopes';
import { useSetting } from '../useSetting';

/** Declared here because TanStack Query reruns a `select` whose identity changes. */
function selectWeeks({ pages }: { pages: HistoryPage[] }): NightWithIdeas[][] {
  return pages.flatMap(page => page.weeks);
}

/** Queries the non-empty weeks before `beforeDate`, newest first, one page at a time. */
export function useHistoryWeeks(
  beforeDate: LocalDate,
): UseInfiniteQueryResult<NightWithIdeas[][]> {
  const database = useDatabase();
  const weekStart = useSetting('weekStart');
  return useInfiniteQuery({
    queryKey: [QUERY_SCOPES.nights, 'history', beforeDate, weekStart],
    queryFn: ({ pageParam }) =>
      database.runExclusive(connection =>
        getHistoryPage(connection, pageParam, weekStart),
      ),
    initialPageParam: beforeDate,
    getNextPageParam: page => page.nextBeforeDate,
    select: selectWeeks,
    meta: BACKGROUND_QUERY_META,
    // A cached query would reload all of its pages on the next visit.
    gcTime: 0,
  });
}
