import type { TemplateWithIdeas } from '../domain/planning/templates';
import type { Template } from '../domain/planning/types';
import type { SqlConnection } from '../services/storage';

type TemplateRow = Omit<Template, 'nights'> & { nights: string };

export async function listTemplates(
  connection: SqlConnection,
): Promise<Template[]> {
  const rows = await connection.executeSql<TemplateRow>(
    'SELECT * FROM templates ORDER BY name COLLATE NOCASE',
  );
  return rows.map(row => ({ ...row, nights: JSON.parse(row.nights) }));
}

export async function listTemplatesWithIdeas(
  connection: SqlConnection,
): Promise<TemplateWithIdeas[]> {
  const templates = await listTemplates(connection);
  const rows = await connection.executeSql<{
    templateId: string;
    content: string;
  }>(
    `SELECT templates.id AS templateId, ideas.content
     FROM templates, json_each(templates.nights) AS night
     JOIN ideas ON ideas.id IN (night.value ->> 'ideaId', night.value ->> 'backupIdeaId')`,
  );
  return templates.map(template => ({
    template,
    ideas: rows
      .filter(row => row.templateId === template.id)
      .map(row => JSON.parse(row.content)),
  }));
}

export async function saveTemplate(
  connection: SqlConnection,
  { id, name, nights }: Template,
): Promise<void> {
  await connection.executeSql(
    'INSERT OR REPLACE INTO templates (id, name, nights) VALUES (?, ?, ?)',
    [id, name, JSON.stringify(nights)],
  );
}

export async function deleteTemplate(
  connection: SqlConnection,
  id: string,
): Promise<void> {
  await connection.executeSql('DELETE FROM templates WHERE id = ?', [id]);
}
