import { buildIdea } from '../../test/builders/ideas';
import { buildFavourite } from '../../test/builders/planning';
import { createSeededConnection } from '../../test/fakes/sqlConnection';
import { deleteFavourite, listFavourites } from './favouriteRepository';

const IDEA = buildIdea();
const OLDER_FAVOURITE = buildFavourite('Curry');
const NEWER_FAVOURITE = buildFavourite('Rice', {
  ideaId: IDEA.id,
  createdAt: '2027-01-05T12:00:00.000Z',
});

let connection;

beforeEach(async () => {
  connection = await createSeededConnection({
    ideas: [IDEA],
    favourites: [OLDER_FAVOURITE, NEWER_FAVOURITE],
  });
});

it('lists favourites with their ideas, newest first', async () => {
  expect(await listFavourites(connection)).toEqual([
    { ...NEWER_FAVOURITE, idea: IDEA },
    { ...OLDER_FAVOURITE, idea: null },
  ]);
});

it('deletes only the favourite with the given id', async () => {
  await deleteFavourite(connection, NEWER_FAVOURITE.id);

  expect(await listFavourites(connection)).toMatchObject([OLDER_FAVOURITE]);
});
