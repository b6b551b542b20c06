import { Mutex } from 'async-mutex';
import type { SqlConnection } from '../services/storage';

export type DatabaseTask<Result> = (
  connection: SqlConnection,
) => Promise<Result>;

/** Serializes access to one connection, so a read never sees an uncommitted write. Tasks must not nest. */
export interface Database {
  /** Runs `task` outside a transaction. */
  runExclusive<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction, which is rolled back if `task` or the commit fails. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();

  async function commitTask<Result>(
    task: DatabaseTask<Result>,
  ): Promise<Result> {
    await connection.executeSql('BEGIN IMMEDIATE');
    try {
      const result = await task(connection);
      await connection.executeSql('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK then fails.
      await Promise.allSettled([connection.executeSql('ROLLBACK')]);
      throw error;
    }
  }

  return {
    runExclusive: task => mutex.runExclusive(() => task(connection)),
    runTransaction: task => mutex.runExclusive(() => commitTask(task)),
  };
}
