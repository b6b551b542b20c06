import { screen, within } from '@testing-library/react-native';
import { buildIdea } from '../../../test/builders/ideas';
import {
  buildFavourite,
  buildNight,
  TODAY,
} from '../../../test/builders/planning';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';
import { getNight } from '../../database/nightRepository';

const IDEA = buildIdea();

async function renderSuggestions(label, text, billing?) {
  const services = await renderApp({
    billing,
    ideas: [IDEA],
    favourites: [buildFavourite('Spaghetti bolognese')],
    nights: [
      buildNight({ date: '2027-01-10', mealName: 'Spaghetti hoops' }),
      buildNight({
        date: '2027-01-11',
        mealName: 'Crème spaghetti',
        ideaId: IDEA.id,
      }),
      buildNight({ date: '2027-01-15', mealName: 'spaghetti Bolognese' }),
    ],
  });
  await pressButton('Add by name');
  await fillField(label, text);
  return services;
}

function getSuggestedNames() {
  return within(screen.getByLabelText('Suggestions'))
    .getAllByText(/spaghetti/i)
    .map(text => text.props.children);
}

it('lists favourites, then meals from this week on, once each', async () => {
  await renderSuggestions('Meal', 'spag');

  expect(getSuggestedNames()).toEqual([
    'Spaghetti bolognese',
    'Crème spaghetti',
  ]);
});

it('includes past weeks with Pro', async () => {
  await renderSuggestions('Meal', 'spag', 'pro');

  expect(getSuggestedNames()).toContain('Spaghetti hoops');
});

it('plans a suggested meal with its idea', async () => {
  const { connection } = await renderSuggestions('Meal', 'CREME');

  await pressButton(/^Crème spaghetti/);
  await pressButton('Save');

  expect(await getNight(connection, TODAY)).toMatchObject({
    mealName: 'Crème spaghetti',
    ideaId: IDEA.id,
  });
});

it('completes the backup and closes', async () => {
  await renderSuggestions('Backup', 'creme');

  await pressButton(/^Crème spaghetti/);

  expect(screen.getByLabelText('Backup')).toHaveDisplayValue('Crème spaghetti');
  expect(screen.queryByLabelText('Suggestions')).not.toBeOnTheScreen();
});
