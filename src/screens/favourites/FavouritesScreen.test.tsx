import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildIdea } from '../../../test/builders/ideas';
import { buildFavourite, buildNight } from '../../../test/builders/planning';
import { renderTab } from '../../../test/renderApp';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
} from '../../../test/userActions';

const IDEA = buildIdea();
const FAVOURITES = [
  buildFavourite('Crème fraîche pasta'),
  buildFavourite('Golden rice', { ideaId: IDEA.id }),
  buildFavourite('Tacos'),
];
const ALL_NAMES = FAVOURITES.map(favourite => favourite.name);

function renderFavourites(records = {}) {
  return renderTab('Favourites', {
    ideas: [IDEA],
    favourites: FAVOURITES,
    ...records,
  });
}

function getListedNames() {
  return screen
    .getAllByLabelText(/^Options for /)
    .map(button => button.props.accessibilityLabel.replace('Options for ', ''));
}

async function swipeRow(name, endEvent = {}) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe ${name}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX: -200, velocityX: 0, ...endEvent },
    ]),
  );
  await advanceTime();
}

describe('search', () => {
  beforeEach(() => renderFavourites());

  it('ignores case and accents', async () => {
    await fillField('Search favourites', 'CREME');

    expect(getListedNames()).toEqual(['Crème fraîche pasta']);
  });

  it('displays a message when nothing matches', async () => {
    await fillField('Search favourites', 'lasagne');

    expect(screen.getByText('No favourites match')).toBeOnTheScreen();
  });

  it('adds a query without matches as a favourite', async () => {
    await fillField('Search favourites', 'lasagne');

    await pressButton('Add “Lasagne”');

    expect(getListedNames()).toEqual(['Lasagne']);
  });

  it.each(['Clear search', 'Show all favourites'])(
    'is reset by "%s"',
    async buttonName => {
      await fillField('Search favourites', 'lasagne');

      await pressButton(buttonName);

      expect(getListedNames()).toEqual(ALL_NAMES);
    },
  );
});

describe('removal', () => {
  it('is triggered by a swipe', async () => {
    await renderFavourites();

    await swipeRow('Golden rice');

    expect(getListedNames()).toEqual(['Crème fraîche pasta', 'Tacos']);
  });

  it('keeps the gesture handler of the next search result', async () => {
    await renderFavourites();
    await fillField('Search favourites', 'o');
    const { handlerTag } = getByGestureTestId('swipe Tacos');

    await swipeRow('Golden rice');

    expect(getByGestureTestId('swipe Tacos').handlerTag).toBe(handlerTag);
  });

  it.each([
    ['a short swipe', { translationX: -60 }],
    ['a swipe to the right', { translationX: 200 }],
    ['a cancelled swipe', { state: State.CANCELLED }],
  ])('is not triggered by %s', async (_description, endEvent) => {
    await renderFavourites();

    await swipeRow('Golden rice', endEvent);

    expect(getListedNames()).toEqual(ALL_NAMES);
  });

  it('is available from the menu', async () => {
    await renderFavourites();
    await pressButton('Options for Tacos');

    await pressButton('Remove from favourites');

    expect(getListedNames()).toEqual(['Crème fraîche pasta', 'Golden rice']);
  });

  it('is undone at the same index', async () => {
    await renderFavourites();
    await swipeRow('Golden rice');

    await pressButton('Undo');

    expect(getListedNames()).toEqual(ALL_NAMES);
  });

  it('reports a failed write and keeps the row', async () => {
    const { connection } = await renderFavourites();
    connection.failingSql = /^DELETE/;

    await swipeRow('Tacos');

    expect(screen.getByText('We couldn’t save that')).toBeOnTheScreen();
    expect(getListedNames()).toEqual(ALL_NAMES);
  });

  it('keeps the steps of a night that uses the favourite', async () => {
    await renderFavourites({
      nights: [buildNight({ mealName: 'Golden rice', ideaId: IDEA.id })],
    });
    await swipeRow('Golden rice');

    await openTab('Tonight');
    await pressButton('See steps');

    expect(screen.getByText(IDEA.steps[0])).toBeOnTheScreen();
  });
});

it('assigns a tapped favourite to the chosen night', async () => {
  await renderFavourites();
  await pressButton('Tacos');

  await pressButton(/Friday 15 January/);
  await openTab('Week');

  expect(screen.getByLabelText('Friday 15 January, Tacos')).toBeOnTheScreen();
});

it('opens the steps of a favourite idea', async () => {
  await renderFavourites();
  await pressButton('Options for Golden rice');

  await pressButton('See steps');

  expect(screen.getByText(IDEA.steps[0])).toBeOnTheScreen();
});

it('renders only the first rows of 1,000 favourites', async () => {
  const favourites = Array.from({ length: 1000 }, (_, index) =>
    buildFavourite(`Dish ${index}`),
  );

  await renderFavourites({ favourites });

  expect(getListedNames().length).toBeLessThan(50);
});
