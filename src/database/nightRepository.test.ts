import { buildIdea } from '../../test/builders/ideas';
import { buildNight, TODAY } from '../../test/builders/planning';
import { createSeededConnection } from '../../test/fakes/sqlConnection';
import {
  getNight,
  getNights,
  getNightsInContext,
  saveNights,
} from './nightRepository';

const SOUP_IDEA = buildIdea({ id: 'soup-1' });
const HASH_IDEA = buildIdea({ id: 'hash-1' });

let connection;

beforeEach(async () => {
  connection = await createSeededConnection({ ideas: [SOUP_IDEA, HASH_IDEA] });
});

describe('getNights', () => {
  it('returns an empty night for a date without a row', async () => {
    expect(await getNights(connection, [TODAY])).toMatchObject([
      { date: TODAY, status: 'empty' },
    ]);
  });

  it('returns stored and empty nights in the order of dates', async () => {
    await saveNights(connection, [buildNight({ mealName: 'Soup' })]);

    expect(await getNights(connection, ['2027-01-13', TODAY])).toMatchObject([
      { date: '2027-01-13', status: 'empty' },
      { date: TODAY, status: 'meal' },
    ]);
  });

  it('joins the ideas of the meal and the backup', async () => {
    const night = buildNight({
      mealName: 'Soup',
      ideaId: 'soup-1',
      backupName: 'Hash',
      backupIdeaId: 'hash-1',
    });
    await saveNights(connection, [night]);

    expect(await getNights(connection, [TODAY])).toEqual([
      { ...night, idea: SOUP_IDEA, backupIdea: HASH_IDEA },
    ]);
  });

  it('finds nights through the date index', async () => {
    const executeSql = jest.spyOn(connection, 'executeSql');
    await getNights(connection, [TODAY]);
    const [sql, parameters] = executeSql.mock.lastCall;

    const queryPlan = await connection.executeSql(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );

    expect(queryPlan[0].detail).toMatch(/^SEARCH nights USING INDEX/);
  });
});

describe('getNightsInContext', () => {
  it('finds the source of leftovers before firstDate', async () => {
    await saveNights(connection, [
      buildNight({ date: '2027-01-10', mealName: 'Roast' }),
      buildNight({ date: '2027-01-11', status: 'leftovers' }),
    ]);

    expect(await getNightsInContext(connection, '2027-01-11', 1)).toMatchObject(
      [{ date: '2027-01-11', leftoversSource: 'From Sunday: Roast' }],
    );
  });
});

describe('saveNights', () => {
  it('keeps the id of an updated night', async () => {
    await saveNights(connection, [buildNight({ mealName: 'Soup' })]);
    const originalRows = await connection.executeSql('SELECT id FROM nights');

    await saveNights(connection, [buildNight({ mealName: 'Curry' })]);

    expect(await connection.executeSql('SELECT id FROM nights')).toEqual(
      originalRows,
    );
  });

  it('deletes the row of a cleared night', async () => {
    await saveNights(connection, [buildNight({ mealName: 'Soup' })]);

    await saveNights(connection, [buildNight()]);

    expect(await connection.executeSql('SELECT id FROM nights')).toEqual([]);
  });

  it.each(["Pie'); DROP TABLE nights; --", 'شكشوكة 👩🏽‍🍳', '007'])(
    'stores "%s" as text',
    async mealName => {
      await saveNights(connection, [buildNight({ mealName })]);

      expect((await getNight(connection, TODAY)).mealName).toBe(mealName);
    },
  );

  it('rejects a backup without a meal', async () => {
    const night = buildNight({ status: 'leftovers', backupName: 'Toast' });

    await expect(saveNights(connection, [night])).rejects.toThrow(
      'CHECK constraint failed',
    );
  });

  it('rejects an ideaId that is not stored', async () => {
    const night = buildNight({ mealName: 'Soup', ideaId: 'missing' });

    await expect(saveNights(connection, [night])).rejects.toThrow(
      'FOREIGN KEY constraint failed',
    );
  });
});
