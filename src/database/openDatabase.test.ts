import { insertRecords } from '../../dev/insertRecords';
import { buildNight } from '../../test/builders/planning';
import { createTestConnection } from '../../test/fakes/sqlConnection';
import { listDates } from '../domain/planning/localDate';
import { MIGRATIONS } from './migrations';
import { getNights } from './nightRepository';
import { openDatabase } from './openDatabase';

const DATES = listDates('2024-01-01', 1100);
const NIGHTS = DATES.map(date =>
  buildNight({ date, mealName: `Meal ${date}` }),
);
const ADD_COLUMN_SQL = 'ALTER TABLE nights ADD COLUMN rating INTEGER';

let connection;

async function getSchemaVersion() {
  const [row] = await connection.executeSql('PRAGMA user_version');
  return row.user_version;
}

beforeEach(async () => {
  connection = await createTestConnection();
});

it('migrates a new database to the latest version', async () => {
  await openDatabase(connection);

  expect(await getSchemaVersion()).toBe(MIGRATIONS.length);
});

it('keeps every record when it opens an up-to-date database', async () => {
  await insertRecords(connection, { nights: NIGHTS });

  await openDatabase(connection);

  expect(await getNights(connection, DATES)).toMatchObject(NIGHTS);
});

it('rejects a database from a newer release', async () => {
  await openDatabase(connection, [...MIGRATIONS, [ADD_COLUMN_SQL]]);

  await expect(openDatabase(connection)).rejects.toThrow(RangeError);
});

describe('after a migration that fails part-way', () => {
  beforeEach(async () => {
    await insertRecords(connection, { nights: NIGHTS });
    const failingMigration = [
      ADD_COLUMN_SQL,
      'DELETE FROM nights',
      'DROP TABLE missing',
    ];
    await expect(
      openDatabase(connection, [...MIGRATIONS, failingMigration]),
    ).rejects.toThrow('no such table');
  });

  it('has all 1,100 nights', async () => {
    expect(await getNights(connection, DATES)).toMatchObject(NIGHTS);
  });

  it('has the previous schema version', async () => {
    expect(await getSchemaVersion()).toBe(MIGRATIONS.length);
  });

  it('applies a corrected migration', async () => {
    await openDatabase(connection, [...MIGRATIONS, [ADD_COLUMN_SQL]]);

    expect(await getSchemaVersion()).toBe(MIGRATIONS.length + 1);
  });
});
