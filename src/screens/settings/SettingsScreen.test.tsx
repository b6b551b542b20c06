import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../../test/renderApp';
import { openTab, pressButton, pressControl } from '../../../test/userActions';
import {
  applyVegetarianDefault,
  DEFAULT_SETTINGS,
} from '../../stores/settings';

const exportDirectory = { name: 'Meal plans', accessToken: 'bookmark' };

async function openSettings(options?) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

it('shows the version', async () => {
  await openSettings();

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

it.each([true, false])(
  'sets the vegetarian filter to %s together with the default',
  async expectedValue => {
    const { keyValueStorage } = await openSettings({
      settings: applyVegetarianDefault(DEFAULT_SETTINGS, !expectedValue),
    });

    await pressControl('switch', 'Vegetarian by default');

    expect(
      JSON.parse(keyValueStorage.values.get('settings')).state,
    ).toMatchObject({
      vegetarianDefault: expectedValue,
      lastFilters: { vegetarian: expectedValue },
    });
  },
);

it('keeps the first day of the week after a restart', async () => {
  const services = await openSettings();

  await pressControl('radio', 'Sunday');
  await restartApp(services);
  await openTab('Week');

  expect(screen.getByText('10 – 16 January')).toBeOnTheScreen();
});

it('explains a setting that cannot be stored', async () => {
  const { keyValueStorage } = await openSettings();
  keyValueStorage.setItem.mockRejectedValue(new Error('ENOSPC'));

  await pressControl('radio', 'Sunday');

  expect(
    screen.getByText('We couldn’t save that for next time'),
  ).toBeOnTheScreen();
});

describe.each([
  [/^Templates/, 'Templates'],
  [/^Custom styles/, 'Custom styles'],
  [/^Week history/, 'History'],
])('the row %s', (rowName, expectedHeading) => {
  it('opens the Paywall for a free user', async () => {
    await openSettings();

    await pressButton(rowName);

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('opens its screen for a subscriber', async () => {
    await openSettings({ billing: 'pro' });

    await pressButton(rowName);

    expect(
      screen.getByRole('heading', { name: expectedHeading }),
    ).toBeOnTheScreen();
  });
});

describe('exportDirectory', () => {
  it('shows the picked directory', async () => {
    const { files } = await openSettings();
    files.pickDirectory.mockResolvedValue(exportDirectory);

    await pressButton(/^Export folder/);

    expect(screen.getByText('Meal plans')).toBeOnTheScreen();
  });

  it('explains a directory that grants no access', async () => {
    const { files } = await openSettings();
    files.pickDirectory.mockRejectedValue(new Error('EACCES'));

    await pressButton(/^Export folder/);

    expect(screen.getByText('We can’t use that folder')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', null],
    ['given the same directory', { ...exportDirectory }],
  ])('keeps its access if the picker is %s', async (_name, pickedDirectory) => {
    const { files } = await openSettings({ settings: { exportDirectory } });
    files.pickDirectory.mockResolvedValue(pickedDirectory);

    await pressButton(/^Export folder/);
    await pressButton('Choose another folder');

    expect(screen.getByText('Meal plans')).toBeOnTheScreen();
    expect(files.releaseDirectory).not.toHaveBeenCalled();
  });

  it('releases its access when removed', async () => {
    const { files } = await openSettings({ settings: { exportDirectory } });

    await pressButton(/^Export folder/);
    await pressButton('Share them instead');

    expect(screen.getByText('Ask each time')).toBeOnTheScreen();
    expect(files.releaseDirectory).toHaveBeenCalledWith(exportDirectory);
  });
});
