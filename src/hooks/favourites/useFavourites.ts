import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDatabase } from '../../database/DatabaseContext';
import { listFavourites } from '../../database/favouriteRepository';
import type { FavouriteWithIdea } from '../../domain/planning/types';
import { QUERY_SCOPES } from '../database/queryScopes';

export function useFavourites(): UseQueryResult<FavouriteWithIdea[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: [QUERY_SCOPES.favourites],
    queryFn: () => database.runExclusive(listFavourites),
  });
}
