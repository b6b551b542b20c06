import { insertRecords } from '../../dev/insertRecords';
import { buildIdea } from '../../test/builders/ideas';
import { createTestConnection } from '../../test/fakes/sqlConnection';
import { parseIdeaContent, saveIdea } from './ideaRepository';

it('never changes a stored idea', async () => {
  const connection = await createTestConnection();
  await insertRecords(connection, { ideas: [buildIdea()] });

  await saveIdea(connection, buildIdea({ minutes: 99 }));

  const rows = await connection.executeSql('SELECT content FROM ideas');
  expect(rows.map(row => parseIdeaContent(row.content))).toEqual([buildIdea()]);
});
