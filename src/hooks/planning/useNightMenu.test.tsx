import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildIdea } from '../../../test/builders/ideas';
import { buildFavourite, buildNight } from '../../../test/builders/planning';
import { readStoredPlan } from '../../../test/readStoredPlan';
import { renderApp, renderTab } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { listFavourites } from '../../database/favouriteRepository';

const IDEA = buildIdea();
const RECORDS = {
  ideas: [IDEA],
  nights: [buildNight({ mealName: 'Rice', ideaId: IDEA.id })],
};

it('adds tonight’s meal to favourites with its idea', async () => {
  const { connection } = await renderApp(RECORDS);
  await pressButton('Options for tonight');

  await pressButton('Add to favourites');

  expect(await listFavourites(connection)).toMatchObject([
    { name: 'Rice', ideaId: IDEA.id },
  ]);
});

it('removes a favourite from a row of the week', async () => {
  const { connection } = await renderTab('Week', {
    ...RECORDS,
    favourites: [buildFavourite('rice')],
  });
  await pressButton('Options for Tuesday');

  await pressButton('Remove from favourites');

  expect(await listFavourites(connection)).toEqual([]);
});

it('has no favourite item for a night without a meal', async () => {
  await renderApp({ nights: [buildNight({ status: 'eating_out' })] });

  await pressButton('Options for tonight');

  expect(screen.getByText('Move or swap')).toBeOnTheScreen();
  expect(screen.queryByText('Add to favourites')).not.toBeOnTheScreen();
});

it('postpones tonight’s meal', async () => {
  const { connection } = await renderApp(RECORDS);
  await pressButton('Options for tonight');
  await pressButton('Move or swap');

  await pressButton(/^Thursday/);

  expect(await readStoredPlan(connection)).toEqual({ '2027-01-14': 'Rice' });
});

it('opens an idea scrolled to its steps', async () => {
  await renderTab('Week', RECORDS);
  await pressButton('Options for Tuesday');
  await pressButton('See steps');

  fireEvent(screen.getByText(IDEA.steps[0]), 'layout', {
    nativeEvent: { layout: { y: 600 } },
  });

  const [{ y }] = jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall;
  expect(y).toBeGreaterThan(600);
});
