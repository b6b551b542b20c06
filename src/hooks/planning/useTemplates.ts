import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDatabase } from '../../database/DatabaseContext';
import { listTemplatesWithIdeas } from '../../database/templateRepository';
import type { TemplateWithIdeas } from '../../domain/planning/templates';
import { QUERY_SCOPES } from '../database/queryScopes';

export function useTemplates(): UseQueryResult<TemplateWithIdeas[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: [QUERY_SCOPES.templates],
    queryFn: () => database.runExclusive(listTemplatesWithIdeas),
  });
}
