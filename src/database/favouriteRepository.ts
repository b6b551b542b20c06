import { findFavourite } from '../domain/planning/favourites';
import type { Favourite, FavouriteWithIdea } from '../domain/planning/types';
import type { SqlConnection } from '../services/storage';
import { parseIdeaContent } from './ideaRepository';

/** Returns every favourite, newest first. */
export async function listFavourites(
  connection: SqlConnection,
): Promise<FavouriteWithIdea[]> {
  const rows = await connection.executeSql<Favourite & { idea: string | null }>(
    `SELECT favourites.*, ideas.content AS idea
     FROM favourites LEFT JOIN ideas ON ideas.id = ideaId
     ORDER BY favourites.createdAt DESC, name`,
  );
  return rows.map(row => ({ ...row, idea: parseIdeaContent(row.idea) }));
}

/** Compares names as `findFavourite` does. Reads no ideas. */
export async function findFavouriteByName(
  connection: SqlConnection,
  name: string,
): Promise<Favourite | undefined> {
  const favourites = await connection.executeSql<Favourite>(
    'SELECT * FROM favourites',
  );
  return findFavourite(favourites, name);
}

export async function saveFavourite(
  connection: SqlConnection,
  { id, name, ideaId, createdAt }: Favourite,
): Promise<void> {
  await connection.executeSql(
    'INSERT OR REPLACE INTO favourites (id, name, ideaId, createdAt) VALUES (?, ?, ?, ?)',
    [id, name, ideaId, createdAt],
  );
}

export async function deleteFavourite(
  connection: SqlConnection,
  id: string,
): Promise<void> {
  await connection.executeSql('DELETE FROM favourites WHERE id = ?', [id]);
}
