import type { Database } from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/services/storage';

/** Adapts a sql.js database for the preview and the tests. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async executeSql<Row>(
      sql: string,
      parameters: SqlValue[] = [],
    ): Promise<Row[]> {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
