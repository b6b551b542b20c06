import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildIdea } from '../../../test/builders/ideas';
import { buildNight } from '../../../test/builders/planning';
import { renderTab } from '../../../test/renderApp';
import {
  advanceTime,
  pressButton,
  pressElement,
} from '../../../test/userActions';
import { listDates } from '../../domain/planning/localDate';

const FISH_PIE_NIGHT = buildNight({
  date: '2027-01-08',
  mealName: 'Fish pie',
  backupName: 'Toast',
  notes: 'Extra dill',
});
const THREE_YEARS_OF_NIGHTS = listDates('2024-01-07', 1100).map(date =>
  buildNight({ date, mealName: 'Soup' }),
);

async function renderHistory(options = {}) {
  const services = await renderTab('Week', {
    billing: 'pro',
    nights: [FISH_PIE_NIGHT],
    ...options,
  });
  await pressButton('Previous week');
  return services;
}

async function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await advanceTime();
}

it('does not list the current week', async () => {
  await renderHistory({
    nights: [buildNight({ date: '2027-01-11', mealName: 'Soup' })],
  });

  expect(screen.getByText('No past weeks yet')).toBeOnTheScreen();
});

it('expands a week into read-only nights with their backups and notes', async () => {
  await renderHistory();

  await pressButton(/^4 – 10 January/);

  expect(screen.getByText('Backup: Toast')).toBeOnTheScreen();
  expect(screen.getByText('Extra dill')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Fish pie/ }),
  ).not.toBeOnTheScreen();
});

it('opens the steps of a past idea', async () => {
  const idea = buildIdea();
  await renderHistory({
    ideas: [idea],
    nights: [{ ...FISH_PIE_NIGHT, mealName: idea.title, ideaId: idea.id }],
  });
  await pressButton(/^4 – 10 January/);

  await pressButton(idea.title);

  expect(screen.getByText(idea.steps[0])).toBeOnTheScreen();
});

it('opens the steps of a past backup', async () => {
  const idea = buildIdea();
  await renderHistory({
    ideas: [idea],
    nights: [
      { ...FISH_PIE_NIGHT, backupName: idea.title, backupIdeaId: idea.id },
    ],
  });
  await pressButton(/^4 – 10 January/);

  await pressButton('See backup steps');

  expect(screen.getByText(idea.steps[0])).toBeOnTheScreen();
});

it('copies a past week and opens the changed week', async () => {
  await renderHistory();
  await pressButton('Copy to week…');

  await pressButton(/^Next week/);

  expect(
    screen.getByRole('button', { name: /Friday 22 January, Fish pie/ }),
  ).toBeOnTheScreen();
});

it('reaches the first of 1,100 nights by scrolling', async () => {
  await renderHistory({ nights: THREE_YEARS_OF_NIGHTS });

  for (let pageIndex = 0; pageIndex < 40; pageIndex++) {
    await scrollToEnd();
  }

  const weeks = screen.UNSAFE_getByType(FlatList).props.data;
  expect(weeks.at(-1).at(-1)).toMatchObject(THREE_YEARS_OF_NIGHTS[0]);
  expect(screen.getByText('That’s where it all began.')).toBeOnTheScreen();
});

it('jumps to a month and back to the latest weeks', async () => {
  await renderHistory({ nights: THREE_YEARS_OF_NIGHTS });
  await pressButton('Jump to a month');

  await pressElement(screen.getAllByRole('button', { name: 'Mar' }).at(-1));
  expect(screen.getByText('25 – 31 March')).toBeOnTheScreen();

  await pressButton('Latest weeks');
  expect(screen.getByText(/^Last week/)).toBeOnTheScreen();
});

it('keeps the loaded weeks when a later page fails', async () => {
  const { connection } = await renderHistory({ nights: THREE_YEARS_OF_NIGHTS });
  connection.failingSql = /ORDER BY date DESC/;

  await scrollToEnd();

  expect(screen.getByText('We couldn’t open earlier weeks')).toBeOnTheScreen();
  expect(screen.getByText('4 – 10 January')).toBeOnTheScreen();
});

it('loads a failed later page on retry', async () => {
  const { connection } = await renderHistory({ nights: THREE_YEARS_OF_NIGHTS });
  const firstPageLength = screen.UNSAFE_getByType(FlatList).props.data.length;
  connection.failingSql = /ORDER BY date DESC/;
  await scrollToEnd();
  connection.failingSql = null;

  await pressButton('Try again');

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(
    2 * firstPageLength,
  );
});

it('loads the history on retry after a failed read', async () => {
  const { connection } = await renderHistory({
    failingSql: /ORDER BY date DESC/,
  });
  connection.failingSql = null;

  await pressButton('Try again');

  expect(screen.getByText('Fish pie')).toBeOnTheScreen();
});
