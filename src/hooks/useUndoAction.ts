import { useCallback } from 'react';
import { type ToastOptions, useToast } from '../components/toast/ToastContext';
import type { DatabaseTask } from '../database/Database';
import type { QueryScope } from './database/queryScopes';
import { useDatabaseWrite } from './database/useDatabaseWrite';

type CreateUndoAction = (task: DatabaseTask<void>) => ToastOptions['action'];

/** Returns a function that creates a toast's Undo. Only `task` holds the previous data, so a failure offers a retry. */
export function useUndoAction(scope: QueryScope): CreateUndoAction {
  const writeDatabase = useDatabaseWrite(scope);
  const showToast = useToast();

  return useCallback(
    task => {
      async function runUndo(): Promise<void> {
        if (!(await writeDatabase(task))) {
          showToast({
            kind: 'error',
            message: 'We couldn’t undo that',
            detail: 'Check your phone has free space.',
            action: { label: 'Try again', onPress: runUndo },
          });
        }
      }
      return { label: 'Undo', onPress: runUndo };
    },
    [showToast, writeDatabase],
  );
}
