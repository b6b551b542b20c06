import { screen } from '@testing-library/react-native';
import {
  buildFavourite,
  buildNight,
  TODAY,
} from '../../../test/builders/planning';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, resumeApp } from '../../../test/userActions';
import { getNight } from '../../database/nightRepository';

async function planTacosTonight(existingPlan) {
  const services = await renderApp({
    favourites: [buildFavourite('Tacos')],
    nights: [buildNight(existingPlan)],
  });
  await openTab('Favourites');
  await pressButton('Tacos');
  await pressButton(/^Tonight/);
  return services;
}

it('replaces no_plan without confirmation', async () => {
  await planTacosTonight({ status: 'no_plan' });

  expect(screen.getByText('Added to tonight')).toBeOnTheScreen();
});

it.each([
  ['Replace', { mealName: 'Tacos', backupName: null }],
  ['Set as backup', { mealName: 'Soup', backupName: 'Tacos' }],
  ['Cancel', { mealName: 'Soup', backupName: null }],
])('applies "%s" to a night with a meal', async (choice, expectedNames) => {
  const { connection } = await planTacosTonight({ mealName: 'Soup' });

  await pressButton(choice);

  expect(await getNight(connection, TODAY)).toMatchObject(expectedNames);
});

it('names the backup that a new one would replace', async () => {
  await planTacosTonight({ mealName: 'Soup', backupName: 'Toast' });

  expect(screen.getByText(/takes the place of “Toast”/)).toBeOnTheScreen();
});

it('offers only replacement for an eating_out night', async () => {
  await planTacosTonight({ status: 'eating_out' });

  expect(screen.getByText('Replace this plan?')).toBeOnTheScreen();
  expect(screen.queryByText('Set as backup')).not.toBeOnTheScreen();
});

it('reports a meal that is already planned', async () => {
  await planTacosTonight({ mealName: 'Tacos' });

  expect(screen.getByText('That’s already the plan')).toBeOnTheScreen();
});

it('names the chosen date if midnight passes while the sheet is open', async () => {
  await planTacosTonight({ mealName: 'Soup' });
  await resumeApp('2027-01-13T00:01');

  await pressButton('Replace');

  expect(screen.getByText('Added to Tuesday 12 January')).toBeOnTheScreen();
});
