import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../test/builders/items';
import { buildNight, TODAY } from '../../../test/builders/planning';
import { openConfirm, openIdea, openIdeas } from '../../../test/ideaActions';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, openTab, pressButton } from '../../../test/userActions';

const INCLUDE_HIDDEN = { includeHiddenElements: true };
/** Long enough for the app to preload a screen. */
const IDLE_DURATION_MS = 1000;
const ITEMS = [buildItem('egg', 2), buildItem('rice', 1, 'cooked')];

async function renderIdleApp(options) {
  const services = await renderApp(options);
  await advanceTime(IDLE_DURATION_MS);
  return services;
}

describe('a preloaded screen', () => {
  beforeEach(async () => {
    await renderIdleApp();
    await openTab('Scan');
  });

  it('is hidden from screen readers', () => {
    expect(screen.queryByLabelText('Add a food')).not.toBeOnTheScreen();
  });

  it('opens without remounting', async () => {
    const preloadedField = screen.getByLabelText('Add a food', INCLUDE_HIDDEN);

    await pressButton('Type it in');

    expect(screen.getByLabelText('Add a food') === preloadedField).toBe(true);
  });

  it('is unmounted when another screen preloads', async () => {
    await openTab('Week');

    expect(
      screen.queryByLabelText('Add a food', INCLUDE_HIDDEN),
    ).not.toBeOnTheScreen();
  });
});

describe('the preloaded Night Editor', () => {
  it('does not focus its field', async () => {
    await renderIdleApp();

    expect(screen.getByLabelText('Meal', INCLUDE_HIDDEN)).toHaveProp(
      'autoFocus',
      false,
    );
  });

  it('mounts a focused field when it opens on an empty night', async () => {
    await renderIdleApp();
    const preloadedField = screen.getByLabelText('Meal', INCLUDE_HIDDEN);

    await pressButton('Add by name');

    expect(screen.getByLabelText('Meal')).toHaveProp('autoFocus', true);
    expect(screen.getByLabelText('Meal') === preloadedField).toBe(false);
  });

  it('opens with an error, not the outdated night, after a failed reload', async () => {
    const { connection } = await renderIdleApp({
      nights: [buildNight({ mealName: 'Soup', backupName: 'Toast' })],
    });
    const { executeSql } = connection;
    let isCommitted = false;
    connection.executeSql = (sql, parameters) => {
      isCommitted ||= sql === 'COMMIT';
      return isCommitted && parameters?.[0] === JSON.stringify([TODAY])
        ? Promise.reject(new Error('disk I/O error'))
        : executeSql(sql, parameters);
    };
    await pressButton('Switch');

    await pressButton('Edit tonight');

    expect(screen.getByText('We couldn’t open this night')).toBeOnTheScreen();
  });

  it('resets its fields when it opens on another night', async () => {
    await renderIdleApp({
      nights: [
        buildNight({ mealName: 'Soup', backupName: 'Toast', notes: 'At 7' }),
      ],
    });
    await openTab('Week');

    await pressButton(/^Friday/);

    const values = ['Meal', 'Backup', 'Notes'].map(
      label => screen.getByLabelText(label).props.value,
    );
    expect(values).toEqual(['', '', '']);
  });
});

describe('History', () => {
  it('is preloaded by Week for a subscriber', async () => {
    await renderIdleApp({ billing: 'pro' });

    await openTab('Week');

    expect(
      screen.getByText('No past weeks yet', INCLUDE_HIDDEN),
    ).toBeOnTheScreen();
  });

  it('is not preloaded without Pro', async () => {
    await renderIdleApp();

    await openTab('Week');

    expect(
      screen.queryByText('This needs Pro', INCLUDE_HIDDEN),
    ).not.toBeOnTheScreen();
  });
});

it('applies an edit that follows the preload of Ideas', async () => {
  await renderIdleApp({ items: ITEMS });
  await openConfirm();
  await pressButton('More Eggs');

  await pressButton('Get ideas');
  await openIdea();

  expect(screen.getByText('3 eggs · raw')).toBeOnTheScreen();
});

it('does not keep the screen awake for a preloaded idea', async () => {
  const { device } = await renderIdleApp({ items: ITEMS });

  await openIdeas();

  expect(screen.getByText('Basics', INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(device.setKeepAwake).not.toHaveBeenCalled();
});

it('mounts no viewfinder in the preloaded Scan tab', async () => {
  const Viewfinder = jest.fn(() => null);

  await renderIdleApp({
    configureServices: ({ camera }) =>
      Object.assign(camera, { permission: 'granted', Viewfinder }),
  });

  expect(screen.getByText('Type it in', INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(Viewfinder).not.toHaveBeenCalled();
});
