import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlConnection, SqlValue } from '../../src/services/storage';
import { getPreviewOption } from '../previewOptions';
import { insertSampleData } from '../sampleData';
import { createSqlJsConnection } from './sqlJsConnection';

const SLOW_READ_MS = 5000;

/** Delays or rejects `sql` as the `database` option requires. */
async function simulateFault(sql: string): Promise<void> {
  const option = getPreviewOption('database');
  const isRead = /^\s*(SELECT|WITH)/.test(sql);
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

/** Opens SQLite in memory and copies its file to IndexedDB after each commit. Sample data has its own file. */
export async function openPreviewConnection(): Promise<SqlConnection> {
  if (getPreviewOption('database') === 'unreadable') {
    throw new Error('unable to open database file');
  }
  const fileKey = `database-${getPreviewOption('data')}`;
  const [sqlJs, storedFile] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(fileKey),
  ]);
  const database = new sqlJs.Database(storedFile);
  const memoryConnection = createSqlJsConnection(database);
  const connectionPragmas: string[] = [];

  async function persistFile(): Promise<void> {
    // export() reopens the connection, which resets its pragmas.
    const file = database.export();
    connectionPragmas.forEach(pragma => database.run(pragma));
    await set(fileKey, file);
  }

  const connection: SqlConnection = {
    async executeSql<Row>(
      sql: string,
      parameters?: SqlValue[],
    ): Promise<Row[]> {
      await simulateFault(sql);
      const rows = await memoryConnection.executeSql<Row>(sql, parameters);
      if (/^PRAGMA (foreign_keys|secure_delete) =/.test(sql)) {
        connectionPragmas.push(sql);
      }
      if (sql === 'COMMIT' || sql === 'VACUUM') {
        await persistFile();
      }
      return rows;
    },
  };

  if (storedFile === undefined && getPreviewOption('data') === 'sample') {
    await insertSampleData(connection);
  }
  return connection;
}
