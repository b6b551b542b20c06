import { screen } from '@testing-library/react-native';
import { buildIdea } from '../../../test/builders/ideas';
import {
  buildFavourite,
  buildNight,
  TODAY,
} from '../../../test/builders/planning';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';
import { listFavourites } from '../../database/favouriteRepository';
import { getNight } from '../../database/nightRepository';

const IDEA = buildIdea();
const IDEA_FAVOURITE = buildFavourite('Crispy rice', { ideaId: IDEA.id });

async function editTonight(records) {
  const services = await renderApp({ ideas: [IDEA], ...records });
  await pressButton('Add by name');
  return services;
}

describe('a planned idea', () => {
  const nights = [buildNight({ mealName: IDEA.title, ideaId: IDEA.id })];

  it('opens its steps', async () => {
    await editTonight({ nights });

    await pressButton('See steps');

    expect(screen.getByText(IDEA.steps[0])).toBeOnTheScreen();
  });

  it('warns that a new name removes the steps', async () => {
    await editTonight({ nights });

    await fillField('Meal', 'Pizza');

    expect(
      screen.getByText('A new name won’t keep the cooking steps.'),
    ).toBeOnTheScreen();
  });

  it('is unlinked when the meal is renamed', async () => {
    const { connection } = await editTonight({ nights });
    await fillField('Meal', 'Pizza');

    await pressButton('Save');

    expect(await getNight(connection, TODAY)).toMatchObject({
      mealName: 'Pizza',
      ideaId: null,
    });
  });
});

describe('picking from favourites', () => {
  it('sets the meal with its idea', async () => {
    const { connection } = await editTonight({ favourites: [IDEA_FAVOURITE] });

    await pressButton('Crispy rice');
    await pressButton('Save');

    expect(await getNight(connection, TODAY)).toMatchObject({
      mealName: 'Crispy rice',
      ideaId: IDEA.id,
    });
  });

  it('sets the backup with its idea', async () => {
    const { connection } = await editTonight({
      favourites: [IDEA_FAVOURITE],
      nights: [buildNight({ mealName: 'Soup' })],
    });
    await pressButton('Pick a backup from favourites');

    await pressButton(/^Crispy rice/);
    await pressButton('Save');

    expect(await getNight(connection, TODAY)).toMatchObject({
      backupName: 'Crispy rice',
      backupIdeaId: IDEA.id,
    });
  });

  it('finds an unlisted favourite by search', async () => {
    const favourites = Array.from({ length: 30 }, (_, index) =>
      buildFavourite(`Dish ${index + 10}`),
    );
    await editTonight({ favourites });
    await pressButton('See all');

    await fillField('Search favourites', '39');
    await pressButton('Dish 39');

    expect(screen.getByLabelText('Meal')).toHaveDisplayValue('Dish 39');
  });
});

describe('the favourite button', () => {
  it('saves a meal added by name', async () => {
    const { connection } = await editTonight({});
    await fillField('Meal', ' Fish  pie ');

    await pressButton('Add to favourites');

    expect(await listFavourites(connection)).toMatchObject([
      { name: 'Fish pie', ideaId: null },
    ]);
  });

  it('treats another spelling of a favourite as that favourite', async () => {
    const { connection } = await editTonight({
      favourites: [buildFavourite('Crème brûlée')],
    });
    await fillField('Meal', 'creme BRULEE');

    await pressButton('Remove from favourites');

    expect(await listFavourites(connection)).toEqual([]);
  });
});
