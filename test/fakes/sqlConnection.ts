import initSqlJs from 'sql.js';
import { insertRecords, type Records } from '../../dev/insertRecords';
import { createSqlJsConnection } from '../../dev/services/sqlJsConnection';

/** Returns a connection to a new in-memory SQLite database. Statements that match `failingSql` reject. */
export async function createTestConnection() {
  const { Database } = await initSqlJs();
  const database = new Database();
  const { executeSql } = createSqlJsConnection(database);

  const connection = {
    failingSql: null as RegExp | null,
    exportFile: () => database.export(),
    async executeSql(sql, parameters) {
      if (connection.failingSql?.test(sql)) {
        throw new Error('database or disk is full');
      }
      return executeSql(sql, parameters);
    },
  };
  return connection;
}

/** Returns a test connection to a migrated database that contains `records`. */
export async function createSeededConnection(records: Records) {
  const connection = await createTestConnection();
  await insertRecords(connection, records);
  return connection;
}
