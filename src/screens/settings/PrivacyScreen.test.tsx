import { screen } from '@testing-library/react-native';
import { renderSettingsPage } from '../../../test/settingsActions';

it.each([
  ['ios', /Apple’s Vision/, /Google/],
  ['android', /ML Kit/, /Apple|iCloud/],
])(
  'names only the third parties of %s',
  async (platform, expectedText, excludedText) => {
    await renderSettingsPage(/^Privacy/, { platform });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(excludedText)).not.toBeOnTheScreen();
  },
);
