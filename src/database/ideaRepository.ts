import type { Idea } from '../domain/ideas/types';
import type { SqlConnection } from '../services/storage';

/** Parses the `ideas.content` column of a left join. */
export function parseIdeaContent(content: string | null): Idea | null {
  return content === null ? null : JSON.parse(content);
}

/** Stores `idea` unless its id is stored already: a saved idea never changes. */
export async function saveIdea(
  connection: SqlConnection,
  idea: Idea,
): Promise<void> {
  await connection.executeSql(
    'INSERT INTO ideas (id, content, createdAt) VALUES (?, ?, ?) ON CONFLICT (id) DO NOTHING',
    [idea.id, JSON.stringify(idea), new Date().toISOString()],
  );
}
