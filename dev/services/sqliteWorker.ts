/** Runs SQLite off the app's thread, as the phone's driver does. */
import { expose } from 'comlink';
import type { SqlConnection, SqlValue } from '../../src/services/storage';
import { openPersistedSqlite } from './persistedSqlite';

let connection: SqlConnection;

const sqliteWorker = {
  async openFile(fileKey: string): Promise<{ isNew: boolean }> {
    const sqlite = await openPersistedSqlite(fileKey);
    connection = sqlite.connection;
    return { isNew: sqlite.isNew };
  },
  executeSql(sql: string, parameters?: SqlValue[]): Promise<unknown[]> {
    return connection.executeSql(sql, parameters);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
