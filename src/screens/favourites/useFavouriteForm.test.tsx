import { screen } from '@testing-library/react-native';
import { buildFavourite } from '../../../test/builders/planning';
import { renderApp } from '../../../test/renderApp';
import { fillField, openTab, pressButton } from '../../../test/userActions';

async function submitName(name, buttonName = 'Add a favourite') {
  await openTab('Favourites');
  await pressButton(buttonName);
  await fillField('Meal name', name);
  await pressButton('Save');
}

it.each(['Add a favourite', 'Add a meal'])(
  'lists the first favourite after "%s"',
  async buttonName => {
    await renderApp();

    await submitName(' Fish  pie ', buttonName);

    expect(screen.getByRole('button', { name: 'Fish pie' })).toBeOnTheScreen();
  },
);

it('explains another spelling of an existing favourite', async () => {
  await renderApp({ favourites: [buildFavourite('Crème brûlée')] });

  await submitName('creme BRULEE');

  expect(
    screen.getByText('That’s already one of your favourites.'),
  ).toBeOnTheScreen();
});

it('keeps the typed name after a failed write', async () => {
  const { connection } = await renderApp();
  connection.failingSql = /INSERT/;

  await submitName('Fish pie');

  expect(screen.getByLabelText('Meal name')).toHaveDisplayValue('Fish pie');
});
