import { useQueryClient } from '@tanstack/react-query';
import { useToast } from '../../components/toast/ToastContext';
import type { DatabaseTask } from '../../database/Database';
import { useDatabase } from '../../database/DatabaseContext';
import { BACKGROUND_QUERY_META, type QueryScope } from './queryScopes';

/** Resolves with whether the transaction was committed. */
type WriteDatabase = (task: DatabaseTask<void>) => Promise<boolean>;

/** Returns a function that runs a transaction, then reloads the queries of `scope` or reports the failure. */
export function useDatabaseWrite(scope: QueryScope): WriteDatabase {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const showToast = useToast();

  return async task => {
    try {
      await database.runTransaction(task);
    } catch {
      showToast({
        kind: 'error',
        message: 'We couldn’t save that',
        detail:
          'Nothing has been lost. Check your phone has free space, then try again.',
      });
      return false;
    }
    await queryClient.invalidateQueries({
      queryKey: [scope],
      predicate: query => query.meta !== BACKGROUND_QUERY_META,
    });
    queryClient.invalidateQueries({
      queryKey: [scope],
      predicate: query => query.meta === BACKGROUND_QUERY_META,
    });
    return true;
  };
}
