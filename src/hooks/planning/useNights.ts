import {
  keepPreviousData,
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDatabase } from '../../database/DatabaseContext';
import { getNights, getNightsInContext } from '../../database/nightRepository';
import { listDates } from '../../domain/planning/localDate';
import type {
  LocalDate,
  NightInContext,
  NightWithIdeas,
} from '../../domain/planning/types';
import { QUERY_SCOPES } from '../database/queryScopes';

const IN_CONTEXT_KEY = [QUERY_SCOPES.nights, 'inContext'];

/** Returns the nights of `dates` if current results of `useNightsInContext` contain all of them. */
function findLoadedNights(
  queryClient: QueryClient,
  dates: LocalDate[],
): NightWithIdeas[] | undefined {
  const loadedNights = queryClient
    .getQueriesData<NightInContext[]>({
      queryKey: IN_CONTEXT_KEY,
      stale: false,
    })
    .flatMap(([, data]) => data ?? []);
  const nights = dates.map(date =>
    loadedNights.find(night => night.date === date),
  );
  return nights.every(night => night !== undefined) ? nights : undefined;
}

/** Queries `dayCount` consecutive nights, starting with `firstDate`. */
export function useNights(
  firstDate: LocalDate,
  dayCount: number,
): UseQueryResult<NightWithIdeas[]> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [QUERY_SCOPES.nights, firstDate, dayCount],
    queryFn: () =>
      database.runExclusive(connection =>
        getNights(connection, listDates(firstDate, dayCount)),
      ),
    initialData: () =>
      findLoadedNights(queryClient, listDates(firstDate, dayCount)),
    // A write reloads only active queries, and a form must not start from an outdated result.
    gcTime: 0,
  });
}

/** Like `useNights`, with the source of leftovers. When `firstDate` changes, the previous nights stay until the new ones load. */
export function useNightsInContext(
  firstDate: LocalDate,
  dayCount: number,
): UseQueryResult<NightInContext[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: [...IN_CONTEXT_KEY, firstDate, dayCount],
    queryFn: () =>
      database.runExclusive(connection =>
        getNightsInContext(connection, firstDate, dayCount),
      ),
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}
