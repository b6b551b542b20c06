import type { SqlConnection } from '../services/storage';
import { createDatabase, type Database } from './Database';
import { type Migration, MIGRATIONS } from './migrations';

/** Configures `connection` and applies each pending migration in its own transaction. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: Migration[] = MIGRATIONS,
): Promise<Database> {
  await connection.executeSql('PRAGMA foreign_keys = ON');
  await connection.executeSql('PRAGMA secure_delete = ON');

  const [{ user_version: storedVersion }] = await connection.executeSql<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new RangeError(
      `user_version must be at most ${migrations.length}, received ${storedVersion}`,
    );
  }

  const database = createDatabase(connection);
  for (let version = storedVersion; version < migrations.length; version++) {
    await database.runTransaction(async () => {
      for (const statement of migrations[version]) {
        await connection.executeSql(statement);
      }
      await connection.executeSql(`PRAGMA user_version = ${version + 1}`);
    });
  }
  return database;
}
