import { screen } from '@testing-library/react-native';
import { buildNight } from '../../../test/builders/planning';
import { readWidget } from '../../../test/readWidget';
import { renderApp } from '../../../test/renderApp';
import { setTimeZone } from '../../../test/timeZone';
import {
  advanceTime,
  fillField,
  pressButton,
  resumeApp,
} from '../../../test/userActions';

const FAILURE_MESSAGE = 'Your widget may be out of date';
/** Longer than both the warning's delay and its toast's duration. */
const WARNING_TIMEOUT_MS = 7000;

async function planTonight(mealName) {
  await pressButton('Add by name');
  await fillField('Meal', mealName);
  await pressButton('Save');
}

function failWidgetWrites({ writeWidgetSnapshot }) {
  writeWidgetSnapshot.mockImplementation(() =>
    Promise.reject(new Error('ENOSPC')),
  );
}

it('writes the snapshot after a plan change', async () => {
  const services = await renderApp();

  await planTonight('Fish pie');

  expect(readWidget(services).tonight.title).toBe('Fish pie');
});

it('writes the snapshot after Undo', async () => {
  const services = await renderApp();
  await planTonight('Fish pie');

  await pressButton('Undo');

  expect(readWidget(services).tonight.title).toBe('Nothing planned tonight');
});

it('does not delay a save while the snapshot is read', async () => {
  const { connection } = await renderApp();
  const { executeSql } = connection;
  const readSnapshot = jest.fn(() => new Promise(() => {}));
  connection.executeSql = (sql, parameters) =>
    sql.startsWith('SELECT * FROM nights WHERE date >=')
      ? readSnapshot()
      : executeSql(sql, parameters);

  await planTonight('Fish pie');

  expect(readSnapshot).toHaveBeenCalled();
  expect(screen.getByText('Saved for tonight')).toBeOnTheScreen();
});

it('provides Wednesday’s meal on Wednesday if the app was last opened on Monday', async () => {
  const services = await renderApp({
    now: '2027-01-11T09:00',
    nights: [
      buildNight({ date: '2027-01-11', mealName: 'Soup' }),
      buildNight({ date: '2027-01-12', mealName: 'Curry' }),
      buildNight({ date: '2027-01-13', mealName: 'Tacos' }),
    ],
  });

  expect(readWidget(services, '2027-01-13').tonight).toMatchObject({
    title: 'Tacos',
    spokenText: 'Tacos tonight',
  });
});

it('keys a night by its local date west of UTC', async () => {
  setTimeZone('America/New_York');

  const services = await renderApp({
    now: '2025-10-25T23:30',
    nights: [buildNight({ date: '2025-10-25', mealName: 'Soup' })],
  });

  expect(readWidget(services, '2025-10-25').tonight.title).toBe('Soup');
});

it('saves a night while a widget write never settles', async () => {
  const { writeWidgetSnapshot } = await renderApp();
  writeWidgetSnapshot.mockReturnValue(new Promise(() => {}));

  await planTonight('Fish pie');

  expect(screen.getByText('Fish pie')).toBeOnTheScreen();
});

describe('when the widget write fails', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ configureServices: failWidgetWrites });
    await planTonight('Fish pie');
  });

  it('saves the night and offers Undo', () => {
    expect(screen.getByText('Fish pie')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('explains the failure once', async () => {
    await advanceTime(WARNING_TIMEOUT_MS);
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    await advanceTime(WARNING_TIMEOUT_MS);

    await resumeApp();
    await advanceTime(WARNING_TIMEOUT_MS);

    expect(screen.queryByText(FAILURE_MESSAGE)).not.toBeOnTheScreen();
  });

  it('retries on returning to the foreground', async () => {
    services.writeWidgetSnapshot.mockReset().mockResolvedValue(undefined);

    await resumeApp();

    expect(readWidget(services).tonight.title).toBe('Fish pie');
  });
});
