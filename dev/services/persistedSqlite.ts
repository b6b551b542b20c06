import { get, getMany, set, setMany } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { v4 as createUuid } from 'uuid';
import type { SqlConnection, SqlValue } from '../../src/services/storage';
import { isReadStatement } from './isReadStatement';
import { createSqlJsConnection } from './sqlJsConnection';

const CONNECTION_PRAGMA_PATTERN = /^PRAGMA (foreign_keys|secure_delete) =/;
/** In characters. Limits the time that a launch spends replaying the log. */
const MAX_LOG_LENGTH = 50_000;

type Statement = [sql: string, parameters: SqlValue[]];

/** The statements executed since the file was stored. */
interface WriteLog {
  fileId: string;
  statements: Statement[];
}

function getLogLength(statements: Statement[]): number {
  return statements
    .flat(2)
    .reduce<number>((length, value) => length + String(value).length, 0);
}

/**
 * Opens SQLite in memory, from a file and a write log in IndexedDB. A commit resolves once it is stored.
 * As on a phone, the cost of a small commit does not depend on the size of the database.
 */
export async function openPersistedSqlite(
  fileKey: string,
): Promise<{ connection: SqlConnection; isNew: boolean }> {
  const logKey = `${fileKey}-log`;
  const [sqlJs, [storedFile, storedLog]] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    getMany([fileKey, logKey]) as Promise<[Uint8Array?, WriteLog?]>,
  ]);
  const database = new sqlJs.Database(storedFile);
  const memoryConnection = createSqlJsConnection(database);
  const connectionPragmas: Statement[] = [];
  let log = storedLog ?? { fileId: createUuid(), statements: [] };

  function replayLog(): void {
    log.statements.forEach(statement => database.run(...statement));
  }

  function saveFile(): Promise<void> {
    // export() reopens the connection, which resets its pragmas.
    const file = database.export();
    log = { fileId: createUuid(), statements: [...connectionPragmas] };
    replayLog();
    return setMany([
      [fileKey, file],
      [logKey, log],
    ]);
  }

  async function saveCommit(): Promise<void> {
    // `fileId` differs if no file is stored yet, or if another tab has replaced it.
    const isFileCurrent = (await get<WriteLog>(logKey))?.fileId === log.fileId;
    return isFileCurrent && getLogLength(log.statements) <= MAX_LOG_LENGTH
      ? set(logKey, log)
      : saveFile();
  }

  async function executeSql<Row>(
    sql: string,
    parameters: SqlValue[] = [],
  ): Promise<Row[]> {
    const rows = await memoryConnection.executeSql<Row>(sql, parameters);
    if (!isReadStatement(sql)) {
      log.statements.push([sql, parameters]);
    }
    if (CONNECTION_PRAGMA_PATTERN.test(sql)) {
      connectionPragmas.push([sql, parameters]);
    } else if (sql === 'COMMIT') {
      await saveCommit();
    } else if (sql === 'VACUUM') {
      // Also drops the log, which holds deleted content.
      await saveFile();
    }
    return rows;
  }

  replayLog();
  return { connection: { executeSql }, isNew: storedFile === undefined };
}
