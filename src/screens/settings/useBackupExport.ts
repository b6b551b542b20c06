import { readTables } from '../../database/allTables';
import { useDatabase } from '../../database/DatabaseContext';
import { serializeBackup } from '../../domain/exports/backup/serializeBackup';
import { toLocalDate } from '../../domain/planning/localDate';
import { useFileExport } from '../../hooks/exports/useFileExport';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/StoresContext';

export function useBackupExport(): () => Promise<void> {
  const database = useDatabase();
  const { files } = useServices();
  const { settings } = useStores();
  const runExport = useFileExport();

  return () =>
    runExport('backup', async () => {
      const now = new Date();
      const tables = await database.runExclusive(readTables);
      const json = serializeBackup(tables, settings.getState(), now);
      const fileName = `second-supper-backup-${toLocalDate(now)}.json`;
      const uri = await files.writeTemporaryFile(fileName, json);
      return { uri, fileName, mimeType: 'application/json' };
    });
}
