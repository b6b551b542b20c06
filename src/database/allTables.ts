import type { RecordCounts, Tables } from '../domain/exports/backup/types';
import type { SqlConnection } from '../services/storage';
import { listCustomStyles } from './customStyleRepository';
import { listTemplates } from './templateRepository';

/** The columns of the tables whose records have one field for each column. */
const TABLE_COLUMNS = {
  nights: [
    'id',
    'date',
    'status',
    'mealName',
    'ideaId',
    'backupName',
    'backupIdeaId',
    'notes',
    'updatedAt',
  ],
  favourites: ['id', 'name', 'ideaId', 'createdAt'],
  templates: ['id', 'name', 'nights'],
  customStyles: ['id', 'name', 'seasonings', 'method'],
};

type TableName = keyof typeof TABLE_COLUMNS;
const TABLE_NAMES = Object.keys(TABLE_COLUMNS) as TableName[];

export async function countRecords(
  connection: SqlConnection,
): Promise<RecordCounts> {
  const subqueries = TABLE_NAMES.map(
    tableName => `(SELECT count(*) FROM ${tableName}) AS ${tableName}`,
  );
  const [counts] = await connection.executeSql<RecordCounts>(
    `SELECT ${subqueries.join()}`,
  );
  return counts;
}

export async function readTables(connection: SqlConnection): Promise<Tables> {
  const ideaRows = await connection.executeSql<{
    content: string;
    createdAt: string;
  }>('SELECT content, createdAt FROM ideas');
  return {
    ideas: ideaRows.map(({ content, createdAt }) => ({
      ...JSON.parse(content),
      createdAt,
    })),
    nights: await connection.executeSql('SELECT * FROM nights ORDER BY date'),
    favourites: await connection.executeSql('SELECT * FROM favourites'),
    templates: await listTemplates(connection),
    customStyles: await listCustomStyles(connection),
  };
}

export async function clearTables(connection: SqlConnection): Promise<void> {
  // `ideas` is last because foreign keys refer to it.
  for (const tableName of [...TABLE_NAMES, 'ideas']) {
    await connection.executeSql(`DELETE FROM ${tableName}`);
  }
}

/** Replaces every row, with one INSERT statement for each table. */
export async function replaceTables(
  connection: SqlConnection,
  tables: Tables,
): Promise<void> {
  await clearTables(connection);
  await connection.executeSql(
    `INSERT INTO ideas (id, content, createdAt)
     SELECT value ->> 'id', json_remove(value, '$.createdAt'), value ->> 'createdAt' FROM json_each(?)`,
    [JSON.stringify(tables.ideas)],
  );
  for (const tableName of TABLE_NAMES) {
    const columns = TABLE_COLUMNS[tableName];
    const values = columns.map(column => `value ->> '${column}'`);
    await connection.executeSql(
      `INSERT INTO ${tableName} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
      [JSON.stringify(tables[tableName])],
    );
  }
}

/** Removes deleted content from the database file and its write-ahead log. Must run outside a transaction. */
export async function vacuumDatabase(connection: SqlConnection): Promise<void> {
  await connection.executeSql('VACUUM');
  await connection.executeSql('PRAGMA wal_checkpoint(TRUNCATE)');
}
