import { fireEvent, screen } from '@testing-library/react-native';
import { buildItem } from '../../../test/builders/items';
import { buildNight, TODAY } from '../../../test/builders/planning';
import { openConfirm, openIdea, renderIdeas } from '../../../test/ideaActions';
import {
  advanceTime,
  pressButton,
  pressElement,
  resumeApp,
} from '../../../test/userActions';
import { listFavourites } from '../../database/favouriteRepository';
import { getNight } from '../../database/nightRepository';

const TOMORROW = '2027-01-13';

async function renderIdeaDetail(options) {
  const services = await renderIdeas({
    items: [buildItem('egg', 2), buildItem('rice')],
    ...options,
  });
  const title = await openIdea();

  return { ...services, title };
}

describe('Add to tonight', () => {
  it('adds once on a double tap', async () => {
    const { connection, title } = await renderIdeaDetail();
    const button = screen.getByRole('button', { name: 'Add to tonight' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(screen.getByText('Added to tonight')).toBeOnTheScreen();
    expect(await getNight(connection, TODAY)).toMatchObject({
      mealName: title,
      backupName: null,
    });
  });

  it('restores a replaced meal on undo', async () => {
    const { connection } = await renderIdeaDetail({
      nights: [buildNight({ mealName: 'Fish pie' })],
    });
    await pressButton('Add to tonight');
    await pressButton('Replace');

    await pressButton('Undo');

    expect((await getNight(connection, TODAY)).mealName).toBe('Fish pie');
  });

  it('offers no backup on a night marked as eating out', async () => {
    await renderIdeaDetail({ nights: [buildNight({ status: 'eating_out' })] });

    await pressButton('Add to tonight');

    expect(screen.getByRole('button', { name: 'Replace' })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Set as backup' }),
    ).not.toBeOnTheScreen();
  });

  it('stays on the idea with an error when the write fails', async () => {
    const { connection, title } = await renderIdeaDetail();
    connection.failingSql = /INSERT INTO nights/;

    await pressButton('Add to tonight');

    expect(screen.getByText('We couldn’t save that')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('offers the finished list again on Confirm', async () => {
    await renderIdeaDetail();
    await pressButton('Add to tonight');
    await openConfirm();

    await pressButton('Use your last list again');

    expect(screen.getByText('2 eggs')).toBeOnTheScreen();
  });
});

describe('Add to another night', () => {
  it('lists the plan of each night', async () => {
    await renderIdeaDetail({
      nights: [buildNight({ date: TOMORROW, mealName: 'Fish pie' })],
    });

    await pressButton('Add to another night');

    expect(screen.getByRole('button', { name: /Tomorrow/ })).toHaveTextContent(
      /Fish pie/,
    );
  });

  it('plans the idea on the chosen night', async () => {
    const { connection, title } = await renderIdeaDetail();

    await pressButton('Add to another night');
    await pressButton(/Tomorrow/);

    expect((await getNight(connection, TOMORROW)).mealName).toBe(title);
  });
});

describe('Favourite', () => {
  it('saves the idea', async () => {
    const { connection, title } = await renderIdeaDetail();

    await pressButton('Favourite');

    expect(await listFavourites(connection)).toMatchObject([
      { name: title, idea: { title } },
    ]);
  });

  it('removes the idea on a second press', async () => {
    const { connection } = await renderIdeaDetail();
    await pressButton('Favourite');

    await pressButton('Remove from favourites');

    expect(await listFavourites(connection)).toEqual([]);
  });
});

describe('a checked step', () => {
  beforeEach(async () => {
    await renderIdeaDetail();
    await pressElement(screen.getAllByRole('checkbox')[0]);
  });

  it('is still checked when the idea is reopened', async () => {
    await pressButton('Back');
    await openIdea();

    expect(screen.getAllByRole('checkbox')[0]).toBeChecked();
  });

  it('is unchecked on the next day', async () => {
    await resumeApp(`${TOMORROW}T18:00`);

    expect(screen.getAllByRole('checkbox')[0]).not.toBeChecked();
  });
});

it('keeps the screen awake only while it is open', async () => {
  const { device } = await renderIdeaDetail();

  await pressButton('Back');

  expect(device.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});
