import { screen } from '@testing-library/react-native';
import { renderSettingsPage } from '../../../test/settingsActions';
import { pressButton } from '../../../test/userActions';

const ROW_NAME = 'Licences and credits';

it('opens the copyright notice and the terms of a credit', async () => {
  await renderSettingsPage(ROW_NAME);

  await pressButton(/^Typefaces/);

  expect(screen.getByText(/The Fraunces Project Authors/)).toBeOnTheScreen();
  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});

it.each([
  ['android', 1],
  ['ios', 0],
])(
  'on %s lists the labeler model %i times',
  async (platform, expectedCount) => {
    await renderSettingsPage(ROW_NAME, { platform });

    expect(screen.queryAllByText(/Mobile Object Labeler/)).toHaveLength(
      expectedCount,
    );
  },
);

it('opens the terms of a native library', async () => {
  await renderSettingsPage(ROW_NAME, { platform: 'android' });

  await pressButton(/^Android SDK License Agreement/);

  expect(screen.getByText('Google Play Billing Library')).toBeOnTheScreen();
  expect(screen.getByText(/developer\.android\.com/)).toBeOnTheScreen();
});

it('omits the native libraries of the other platform', async () => {
  await renderSettingsPage(ROW_NAME, { platform: 'ios' });

  expect(screen.getByText('SQLite')).toBeOnTheScreen();
  expect(screen.queryByText(/ML Kit/)).not.toBeOnTheScreen();
});
