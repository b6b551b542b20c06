import { type ToastOptions, useToast } from '../components/toast/ToastContext';
import type { DatabaseTask } from '../database/Database';
import type { QueryScope } from './database/queryScopes';
import { useDatabaseWrite } from './database/useDatabaseWrite';

type ShowUndoToast = (
  text: Pick<ToastOptions, 'message' | 'detail'>,
  task: DatabaseTask<void>,
) => void;

/** Returns a function that shows a toast whose Undo runs `task`. Only `task` holds the previous data, so a failure offers a retry. */
export function useUndoToast(scope: QueryScope): ShowUndoToast {
  const writeDatabase = useDatabaseWrite(scope);
  const showToast = useToast();

  return (text, task) => {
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
    showToast({ ...text, action: { label: 'Undo', onPress: runUndo } });
  };
}
