import { fireEvent, screen } from '@testing-library/react-native';
import { buildNight } from '../../test/builders/planning';
import { renderApp } from '../../test/renderApp';
import { openTab, pressButton } from '../../test/userActions';

beforeEach(async () => {
  await renderApp({
    billing: 'pro',
    nights: [buildNight({ mealName: 'Soup' })],
  });
  await openTab('Week');
  await pressButton('Week menu');
  await pressButton('Copy week');
});

it('omits the excluded week', () => {
  const [firstRow] = screen.getAllByRole('button', { name: /of 7 planned/ });

  expect(firstRow).toHaveTextContent(/^Next week/);
});

it('rejects a date in the excluded week', async () => {
  await pressButton('Pick a date');

  fireEvent.changeText(screen.getByLabelText('Date'), '2027-01-15');
  await pressButton('Use this date');

  expect(screen.getByText(/That’s the same week/)).toBeOnTheScreen();
});
