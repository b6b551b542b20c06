import { v4 as createUuid } from 'uuid';
import { useToast } from '../../components/toast/ToastContext';
import {
  deleteCustomStyle,
  saveCustomStyle,
} from '../../database/customStyleRepository';
import type { CustomStyleValues } from '../../domain/ideas/customStyleSchema';
import type { CustomStyle } from '../../domain/ideas/types';
import { useStores } from '../../stores/StoresContext';
import { QUERY_SCOPES } from '../database/queryScopes';
import { useDatabaseWrite } from '../database/useDatabaseWrite';
import { useDeletionGuard } from '../useDeletionGuard';
import { useUndoToast } from '../useUndoToast';

/** Each action resolves with whether it was saved. */
interface CustomStyleActions {
  /** Stores a new style and selects it for the next ideas. */
  createStyle(values: CustomStyleValues): Promise<boolean>;
  updateStyle(style: CustomStyle, values: CustomStyleValues): Promise<boolean>;
  removeStyle(style: CustomStyle): Promise<boolean>;
}

export function useCustomStyleActions(): CustomStyleActions {
  const { settings } = useStores();
  const showToast = useToast();
  const writeDatabase = useDatabaseWrite(QUERY_SCOPES.customStyles);
  const tryStartDeletion = useDeletionGuard();
  const showUndoToast = useUndoToast(QUERY_SCOPES.customStyles);

  function writeStyle(style: CustomStyle): Promise<boolean> {
    return writeDatabase(connection => saveCustomStyle(connection, style));
  }

  function offerUndo(message: string, previousStyle: CustomStyle): void {
    showUndoToast({ message }, connection =>
      saveCustomStyle(connection, previousStyle),
    );
  }

  return {
    async createStyle(values) {
      const id = createUuid();
      const isSaved = await writeStyle({ ...values, id });
      if (isSaved) {
        settings.setState(({ lastFilters }) => ({
          lastFilters: { ...lastFilters, style: id },
        }));
        showToast({
          message: `Saved “${values.name}”`,
          detail: 'Your next ideas will use it.',
        });
      }
      return isSaved;
    },
    async updateStyle(style, values) {
      const isSaved = await writeStyle({ ...style, ...values });
      if (isSaved) {
        offerUndo(`Saved “${values.name}”`, style);
      }
      return isSaved;
    },
    async removeStyle(style) {
      if (!tryStartDeletion()) {
        return false;
      }
      const isSaved = await writeDatabase(connection =>
        deleteCustomStyle(connection, style.id),
      );
      if (isSaved) {
        offerUndo(`Deleted “${style.name}”`, style);
      }
      return isSaved;
    },
  };
}
