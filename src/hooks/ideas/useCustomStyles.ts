import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listCustomStyles } from '../../database/customStyleRepository';
import { useDatabase } from '../../database/DatabaseContext';
import type { CustomStyle } from '../../domain/ideas/types';
import { QUERY_SCOPES } from '../database/queryScopes';

export function useCustomStyles(): UseQueryResult<CustomStyle[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: [QUERY_SCOPES.customStyles],
    queryFn: () => database.runExclusive(listCustomStyles),
  });
}
