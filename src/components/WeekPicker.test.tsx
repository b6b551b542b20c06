import { screen } from '@testing-library/react-native';
import { buildNight } from '../../test/builders/planning';
import { chooseWeekTool } from '../../test/proActions';
import { renderApp } from '../../test/renderApp';
import { fillField, pressButton } from '../../test/userActions';

beforeEach(async () => {
  await renderApp({
    billing: 'pro',
    nights: [buildNight({ mealName: 'Soup' })],
  });
  await chooseWeekTool('Copy week');
});

it('omits the excluded week', () => {
  const [firstRow] = screen.getAllByRole('button', { name: /of 7 planned/ });

  expect(firstRow).toHaveTextContent(/^Next week/);
});

it('rejects a date in the excluded week', async () => {
  await pressButton('Pick a date');

  await fillField('Date', '2027-01-15');
  await pressButton('Use this date');

  expect(screen.getByText(/That’s the same week/)).toBeOnTheScreen();
});
