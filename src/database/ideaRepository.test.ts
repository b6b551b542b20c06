import { buildIdea } from '../../test/builders/ideas';
import { createSeededConnection } from '../../test/fakes/sqlConnection';
import { parseIdeaContent, saveIdea } from './ideaRepository';

it('never changes a stored idea', async () => {
  const connection = await createSeededConnection({ ideas: [buildIdea()] });

  await saveIdea(connection, buildIdea({ minutes: 99 }));

  const rows = await connection.executeSql('SELECT content FROM ideas');
  expect(rows.map(row => parseIdeaContent(row.content))).toEqual([buildIdea()]);
});
