import { screen } from '@testing-library/react-native';
import { buildNight } from '../../../test/builders/planning';
import { renderSettingsPage } from '../../../test/settingsActions';
import { setTimeZone } from '../../../test/timeZone';

const ROW_NAME = /^Widget and voice/;
const NIGHTS = [
  buildNight({ date: '2027-01-12', mealName: 'Soup' }),
  buildNight({ date: '2027-01-13', mealName: 'Curry' }),
];

it('renders the widget preview with tonight and tomorrow', async () => {
  await renderSettingsPage(ROW_NAME, { nights: NIGHTS });

  expect(
    screen.getByLabelText('The widget. Tonight: Soup. Tomorrow: Curry.'),
  ).toBeOnTheScreen();
});

it.each([
  ['America/Los_Angeles', '2027-01-12T18:30', 'Soup tonight'],
  ['Australia/Sydney', '2027-01-13T08:00', 'Curry tonight'],
])('in %s at %s answers "%s"', async (timeZone, now, expectedAnswer) => {
  setTimeZone(timeZone);

  await renderSettingsPage(ROW_NAME, { nights: NIGHTS, now });

  expect(screen.getByText(expectedAnswer)).toBeOnTheScreen();
});

it('displays the Siri phrase on iOS', async () => {
  await renderSettingsPage(ROW_NAME);

  expect(
    screen.getByText('What’s for dinner in Second Supper?'),
  ).toBeOnTheScreen();
});

it('offers the shortcut and no assistant on Android', async () => {
  await renderSettingsPage(ROW_NAME, { platform: 'android' });

  expect(screen.getByText('Hear it with a shortcut')).toBeOnTheScreen();
  expect(screen.queryByText(/Siri|Google|Gemini/)).not.toBeOnTheScreen();
});
