import { screen } from '@testing-library/react-native';
import { buildNight } from '../../../test/builders/planning';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

const STARTUP_ERROR_TITLE = 'We couldn’t open your plans';

function failFirstOpen(services) {
  services.openSqlConnection.mockRejectedValueOnce(new Error('disk I/O error'));
}

it('explains a database that fails to open', async () => {
  await renderApp({ configureServices: failFirstOpen });

  expect(screen.getByText(STARTUP_ERROR_TITLE)).toBeOnTheScreen();
});

it('hides the splash screen when the database fails to open', async () => {
  const { device } = await renderApp({ configureServices: failFirstOpen });

  expect(device.hideSplashScreen).toHaveBeenCalled();
});

it('opens the stored plan on retry', async () => {
  await renderApp({
    nights: [buildNight({ mealName: 'Fish pie' })],
    configureServices: failFirstOpen,
  });

  await pressButton('Try again');

  expect(screen.getByText('Fish pie')).toBeOnTheScreen();
});

it('does not start with default settings when the stored ones cannot be read', async () => {
  await renderApp({
    configureServices: ({ keyValueStorage }) =>
      keyValueStorage.getItem.mockRejectedValueOnce(
        new Error('disk I/O error'),
      ),
  });

  expect(screen.getByText(STARTUP_ERROR_TITLE)).toBeOnTheScreen();
});

it('starts when the stored settings are not valid JSON', async () => {
  await renderApp({
    configureServices: ({ keyValueStorage }) =>
      keyValueStorage.values.set('settings', '{"sta'),
  });

  expect(screen.getByRole('tab', { name: 'Tonight' })).toBeSelected();
});

describe('a render error', () => {
  let consoleError;

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation();
    const { camera } = await renderApp({
      nights: [buildNight({ mealName: 'Fish pie' })],
    });
    camera.permission = 'granted';
    camera.Viewfinder = () => {
      throw new Error('Viewfinder failed to render');
    };
    await openTab('Scan');
  });

  afterEach(() => consoleError.mockRestore());

  it('is explained', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to the stored plan on retry', async () => {
    await pressButton('Try again');

    expect(screen.getByText('Fish pie')).toBeOnTheScreen();
  });
});
