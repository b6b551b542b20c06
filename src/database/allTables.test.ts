import { createTestConnection } from '../../test/fakes/sqlConnection';
import backup from '../../test/fixtures/version1/backup.json';
import { listDates } from '../domain/planning/localDate';
import { countRecords, readTables, replaceTables } from './allTables';
import { openDatabase } from './openDatabase';

const { ideas, nights, favourites, templates, customStyles } = backup;
const TABLES = { ideas, nights, favourites, templates, customStyles };

let connection;

beforeEach(async () => {
  connection = await createTestConnection();
  await openDatabase(connection);
});

it('reads every table of the schema', async () => {
  const rows = await connection.executeSql(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );

  expect(Object.keys(await readTables(connection))).toEqual(
    rows.map(row => row.name),
  );
});

it('reads back the records that replaced the tables', async () => {
  await replaceTables(connection, TABLES);

  expect(await readTables(connection)).toEqual(TABLES);
});

it.each([
  '007',
  'null',
  '{"a": 1}',
  `'); DROP TABLE nights; --`,
  'a\\b "c"',
  'كسكس 👩‍🍳',
])('stores the name %s as text', async name => {
  await replaceTables(connection, {
    ...TABLES,
    favourites: [{ ...favourites[0], name }],
  });

  expect((await readTables(connection)).favourites[0].name).toBe(name);
});

it('replaces the tables with ten years of nights', async () => {
  await replaceTables(connection, TABLES);
  const manyNights = listDates('2017-01-01', 3653).map(date => ({
    ...nights[1],
    id: date,
    date,
  }));

  await replaceTables(connection, {
    ...TABLES,
    nights: manyNights,
    favourites: [],
  });

  expect(await countRecords(connection)).toEqual({
    nights: 3653,
    favourites: 0,
    templates: 1,
    customStyles: 1,
  });
});
