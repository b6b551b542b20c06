import { useQueryClient } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useChoiceSheet } from '../../components/sheet/useChoiceSheet';
import { useToast } from '../../components/toast/ToastContext';
import { countRecords, replaceTables } from '../../database/allTables';
import { useDatabase } from '../../database/DatabaseContext';
import {
  MAX_BACKUP_BYTES,
  parseBackup,
} from '../../domain/exports/backup/parseBackup';
import type { Backup } from '../../domain/exports/backup/types';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/StoresContext';
import { RESTORE_ERRORS, type RestoreErrorCode } from './restoreErrors';
import RestoreSummary from './RestoreSummary';

/** Null if the user cancelled. */
type PickResult = { backup: Backup } | { errorCode: RestoreErrorCode } | null;

/** Returns a function that asks for a backup file, validates it, confirms and applies it in one transaction. */
export function useBackupRestore(): () => Promise<void> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { files } = useServices();
  const { settings } = useStores();
  const askChoice = useChoiceSheet();
  const showToast = useToast();

  async function pickBackup(): Promise<PickResult> {
    try {
      const file = await files.pickFile();
      if (file === null) {
        return null;
      }
      if (file.sizeBytes > MAX_BACKUP_BYTES) {
        return { errorCode: 'oversized' };
      }
      showToast({ kind: 'info', message: 'Checking that file…' });
      return parseBackup(await file.readText());
    } catch {
      return { errorCode: 'unreadable' };
    }
  }

  async function confirmRestore(backup: Backup): Promise<true | undefined> {
    const currentCounts = await database.runExclusive(countRecords);
    const backupDate = format(new Date(backup.createdAt), 'd MMMM y');
    return askChoice({
      title: 'Restore this backup?',
      message: `It was made on ${backupDate}. It replaces your settings and everything below, and that can’t be undone.`,
      content: <RestoreSummary backup={backup} currentCounts={currentCounts} />,
      choices: [{ value: true, label: 'Replace and restore' }],
    });
  }

  async function applyBackup(backup: Backup): Promise<void> {
    showToast({ kind: 'info', message: 'Restoring your backup…' });
    await database.runTransaction(connection =>
      replaceTables(connection, backup),
    );
    // Before the settings change, so that a failure to persist them replaces this toast.
    showToast({ message: 'Backup restored' });
    settings.setState(backup.settings);
    await queryClient.resetQueries();
  }

  return async function restoreBackup() {
    const result = await pickBackup();
    if (result === null) {
      return;
    }
    if ('errorCode' in result) {
      const { title, message } = RESTORE_ERRORS[result.errorCode];
      const shouldRetry = await askChoice({
        title,
        message: `${message} Nothing has changed.`,
        choices: [{ value: true, label: 'Choose another file' }],
      });
      if (shouldRetry) {
        await restoreBackup();
      }
      return;
    }

    try {
      if (await confirmRestore(result.backup)) {
        await applyBackup(result.backup);
      }
    } catch {
      showToast({
        kind: 'error',
        message: 'We couldn’t restore that backup',
        detail:
          'Nothing has changed. Check your phone has free space, then try again.',
      });
    }
  };
}
