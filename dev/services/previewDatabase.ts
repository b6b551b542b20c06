import { wrap } from 'comlink';
import type { SqlConnection, SqlValue } from '../../src/services/storage';
import { getPreviewOption } from '../previewOptions';
import { insertSampleData } from '../sampleData';
import { isReadStatement } from './isReadStatement';
import type { SqliteWorker } from './sqliteWorker';

const SLOW_READ_MS = 5000;

const sqlite = wrap<SqliteWorker>(
  new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' }),
);

/** Delays or rejects `sql` as the `database` option requires. */
async function simulateFault(sql: string): Promise<void> {
  const option = getPreviewOption('database');
  const isRead = isReadStatement(sql);
  if (option === 'slow' && isRead) {
    await new Promise(resolve => setTimeout(resolve, SLOW_READ_MS));
  }
  if (option === 'corrupt' && isRead) {
    throw new Error('database disk image is malformed');
  }
  if (option === 'full' && sql.startsWith('INSERT')) {
    throw new Error('database or disk is full');
  }
}

/** Opens the preview's database. Sample data has its own file. */
export async function openPreviewConnection(): Promise<SqlConnection> {
  if (getPreviewOption('database') === 'unreadable') {
    throw new Error('unable to open database file');
  }
  const { isNew } = await sqlite.openFile(
    `database-${getPreviewOption('data')}`,
  );
  const connection: SqlConnection = {
    async executeSql<Row>(
      sql: string,
      parameters?: SqlValue[],
    ): Promise<Row[]> {
      await simulateFault(sql);
      return sqlite.executeSql(sql, parameters) as Promise<Row[]>;
    },
  };

  if (isNew && getPreviewOption('data') === 'sample') {
    await insertSampleData(connection);
  }
  return connection;
}
