import { screen } from '@testing-library/react-native';
import { EXPORT_DIRECTORY } from '../../../test/fakes/files';
import { restartApp } from '../../../test/renderApp';
import { renderSettings } from '../../../test/settingsActions';
import { openTab, pressButton, pressControl } from '../../../test/userActions';
import {
  applyVegetarianDefault,
  DEFAULT_SETTINGS,
} from '../../stores/settings';

it('shows the version', async () => {
  await renderSettings();

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

it.each([true, false])(
  'sets the vegetarian filter to %s together with the default',
  async expectedValue => {
    const { keyValueStorage } = await renderSettings({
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
  const services = await renderSettings();

  await pressControl('radio', 'Sunday');
  await restartApp(services);
  await openTab('Week');

  expect(screen.getByText('10 – 16 January')).toBeOnTheScreen();
});

it('explains a setting that cannot be stored', async () => {
  const { keyValueStorage } = await renderSettings();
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
    await renderSettings();

    await pressButton(rowName);

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('opens its screen for a subscriber', async () => {
    await renderSettings({ billing: 'pro' });

    await pressButton(rowName);

    expect(
      screen.getByRole('heading', { name: expectedHeading }),
    ).toBeOnTheScreen();
  });
});

describe('exportDirectory', () => {
  it('shows the picked directory', async () => {
    const { files } = await renderSettings();
    files.pickDirectory.mockResolvedValue(EXPORT_DIRECTORY);

    await pressButton(/^Export folder/);

    expect(screen.getByText('Meal plans')).toBeOnTheScreen();
  });

  it('explains a directory that grants no access', async () => {
    const { files } = await renderSettings();
    files.pickDirectory.mockRejectedValue(new Error('EACCES'));

    await pressButton(/^Export folder/);

    expect(screen.getByText('We can’t use that folder')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', null],
    ['given the same directory', { ...EXPORT_DIRECTORY }],
  ])('keeps its access if the picker is %s', async (_name, pickedDirectory) => {
    const { files } = await renderSettings({
      settings: { exportDirectory: EXPORT_DIRECTORY },
    });
    files.pickDirectory.mockResolvedValue(pickedDirectory);

    await pressButton(/^Export folder/);
    await pressButton('Choose another folder');

    expect(screen.getByText('Meal plans')).toBeOnTheScreen();
    expect(files.releaseDirectory).not.toHaveBeenCalled();
  });

  it('releases its access when removed', async () => {
    const { files } = await renderSettings({
      settings: { exportDirectory: EXPORT_DIRECTORY },
    });

    await pressButton(/^Export folder/);
    await pressButton('Share them instead');

    expect(screen.getByText('Ask each time')).toBeOnTheScreen();
    expect(files.releaseDirectory).toHaveBeenCalledWith(EXPORT_DIRECTORY);
  });
});
