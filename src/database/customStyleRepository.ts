import type { CustomStyle } from '../domain/ideas/types';
import type { SqlConnection } from '../services/storage';

type CustomStyleRow = Omit<CustomStyle, 'seasonings'> & { seasonings: string };

export async function listCustomStyles(
  connection: SqlConnection,
): Promise<CustomStyle[]> {
  const rows = await connection.executeSql<CustomStyleRow>(
    'SELECT * FROM customStyles ORDER BY name COLLATE NOCASE',
  );
  return rows.map(row => ({ ...row, seasonings: JSON.parse(row.seasonings) }));
}

export async function saveCustomStyle(
  connection: SqlConnection,
  { id, name, seasonings, method }: CustomStyle,
): Promise<void> {
  await connection.executeSql(
    'INSERT OR REPLACE INTO customStyles (id, name, seasonings, method) VALUES (?, ?, ?, ?)',
    [id, name, JSON.stringify(seasonings), method],
  );
}

export async function deleteCustomStyle(
  connection: SqlConnection,
  id: string,
): Promise<void> {
  await connection.executeSql('DELETE FROM customStyles WHERE id = ?', [id]);
}
