import { v4 as createUuid } from 'uuid';
import NameForm from '../../components/NameForm';
import { useSheet } from '../../components/sheet/SheetContext';
import { useToast } from '../../components/toast/ToastContext';
import {
  deleteTemplate,
  listTemplates,
  saveTemplate,
} from '../../database/templateRepository';
import { formatNightCount } from '../../domain/planning/changeSummaries';
import { createTemplateFormSchema } from '../../domain/planning/templateSchema';
import type { Template, TemplateNight } from '../../domain/planning/types';
import { QUERY_SCOPES } from '../database/queryScopes';
import { useDatabaseRead } from '../database/useDatabaseRead';
import { useDatabaseWrite } from '../database/useDatabaseWrite';
import { useDeletionGuard } from '../useDeletionGuard';
import { useUndoToast } from '../useUndoToast';

interface TemplateActions {
  /** `sourceLabel` names the week that `nights` come from. */
  createTemplate(nights: TemplateNight[], sourceLabel: string): Promise<void>;
  renameTemplate(template: Template): Promise<void>;
  /** Deletes `template`, with Undo. */
  removeTemplate(template: Template): Promise<void>;
}

export function useTemplateActions(): TemplateActions {
  const openSheet = useSheet();
  const showToast = useToast();
  const readDatabase = useDatabaseRead();
  const writeDatabase = useDatabaseWrite(QUERY_SCOPES.templates);
  const tryStartDeletion = useDeletionGuard();
  const showUndoToast = useUndoToast(QUERY_SCOPES.templates);

  function writeTemplate(template: Template): Promise<boolean> {
    return writeDatabase(connection => saveTemplate(connection, template));
  }

  /** Resolves with the saved name. The sheet stays open after a failed write, keeping the typed name. */
  async function promptAndSaveTemplate(
    template: Template,
    sheetText: { title: string; message?: string },
  ): Promise<string | undefined> {
    const templates = await readDatabase('your templates', listTemplates);
    if (templates === null) {
      return undefined;
    }
    const otherNames = templates
      .filter(({ id }) => id !== template.id)
      .map(({ name }) => name);
    return openSheet<string>({
      ...sheetText,
      renderContent: close => (
        <NameForm
          label="Template name"
          placeholder="Busy week"
          initialName={template.name}
          schema={createTemplateFormSchema(otherNames)}
          onSubmit={async name => {
            if (await writeTemplate({ ...template, name })) {
              close(name);
            }
          }}
        />
      ),
    });
  }

  async function createTemplate(
    nights: TemplateNight[],
    sourceLabel: string,
  ): Promise<void> {
    const name = await promptAndSaveTemplate(
      { id: createUuid(), name: '', nights },
      {
        title: 'Save as template',
        message: `Keep ${formatNightCount(nights.length)} from ${sourceLabel} to use in any week.`,
      },
    );
    if (name) {
      showToast({
        message: `Saved “${name}”`,
        detail: 'Ready to apply to any week.',
      });
    }
  }

  async function renameTemplate(template: Template): Promise<void> {
    if (await promptAndSaveTemplate(template, { title: 'Rename template' })) {
      showToast({ message: 'Template renamed' });
    }
  }

  async function removeTemplate(template: Template): Promise<void> {
    if (
      tryStartDeletion() &&
      (await writeDatabase(connection =>
        deleteTemplate(connection, template.id),
      ))
    ) {
      showUndoToast({ message: `Deleted “${template.name}”` }, connection =>
        saveTemplate(connection, template),
      );
    }
  }

  return { createTemplate, renameTemplate, removeTemplate };
}
