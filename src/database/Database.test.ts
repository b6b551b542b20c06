import { buildNight, TODAY } from '../../test/builders/planning';
import { createTestConnection } from '../../test/fakes/sqlConnection';
import { listDates } from '../domain/planning/localDate';
import { getNight, saveNights } from './nightRepository';
import { openDatabase } from './openDatabase';

const CURRY_NIGHT = buildNight({ mealName: 'Curry' });
const INVALID_NIGHT = buildNight({ date: '2027-01-13', status: 'meal' });

let connection;
let database;

function writeNights(nights) {
  return database.runTransaction(() => saveNights(connection, nights));
}

async function readMealName() {
  const night = await database.runExclusive(() => getNight(connection, TODAY));
  return night.mealName;
}

beforeEach(async () => {
  connection = await createTestConnection();
  database = await openDatabase(connection);
  await writeNights([buildNight({ mealName: 'Soup' })]);
});

it('rolls back a write that fails part-way', async () => {
  await expect(writeNights([CURRY_NIGHT, INVALID_NIGHT])).rejects.toThrow(
    'CHECK constraint failed',
  );

  expect(await readMealName()).toBe('Soup');
});

it('rolls back when the commit fails', async () => {
  connection.failingSql = /^COMMIT/;

  await expect(writeNights([CURRY_NIGHT])).rejects.toThrow('disk is full');

  expect(await readMealName()).toBe('Soup');
});

it('rolls back when SQLite runs out of pages', async () => {
  await connection.executeSql('PRAGMA max_page_count = 1');
  const nights = listDates(TODAY, 500).map(date => ({ ...CURRY_NIGHT, date }));

  await expect(writeNights(nights)).rejects.toThrow('disk is full');

  expect(await readMealName()).toBe('Soup');
});

it('accepts a write after a failed one', async () => {
  await expect(writeNights([INVALID_NIGHT])).rejects.toThrow(
    'CHECK constraint failed',
  );

  await writeNights([CURRY_NIGHT]);

  expect(await readMealName()).toBe('Curry');
});

it('hides an uncommitted write from a concurrent read', async () => {
  let pendingRead;
  const transaction = database.runTransaction(async () => {
    await saveNights(connection, [CURRY_NIGHT]);
    pendingRead = readMealName();
    await saveNights(connection, [INVALID_NIGHT]);
  });

  await expect(transaction).rejects.toThrow('CHECK constraint failed');

  expect(await pendingRead).toBe('Soup');
});
