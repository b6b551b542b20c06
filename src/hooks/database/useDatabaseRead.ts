import { useToast } from '../../components/toast/ToastContext';
import type { DatabaseTask } from '../../database/Database';
import { useDatabase } from '../../database/DatabaseContext';

/** `subject` completes "We couldn’t open …". Resolves with null if `task` fails. */
type ReadDatabase = <Result>(
  subject: string,
  task: DatabaseTask<Result>,
) => Promise<Result | null>;

/** Returns a function that reads the data that an action needs, or reports the failure. */
export function useDatabaseRead(): ReadDatabase {
  const database = useDatabase();
  const showToast = useToast();

  return (subject, task) =>
    database.runExclusive(task).catch(() => {
      showToast({
        kind: 'error',
        message: `We couldn’t open ${subject}`,
        detail: 'Nothing has changed. Please try again.',
      });
      return null;
    });
}
