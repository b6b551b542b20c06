import { saveIdea } from '../../database/ideaRepository';
import { getNights, saveNights } from '../../database/nightRepository';
import type { Idea } from '../../domain/ideas/types';
import type { Night } from '../../domain/planning/types';
import { QUERY_SCOPES } from '../database/queryScopes';
import { useDatabaseWrite } from '../database/useDatabaseWrite';
import { useUndoToast } from '../useUndoToast';

interface NightsUpdate {
  nights: Night[];
  /** An idea that `nights` refers to and that may not be stored yet. */
  idea?: Idea | null;
  /** The toast's text. */
  message: string;
  detail?: string;
}

/** Resolves with whether the update was saved. */
type UpdateNights = (update: NightsUpdate) => Promise<boolean>;

/** Returns the function through which every plan change is saved: one transaction, then a toast with Undo. */
export function useUpdateNights(): UpdateNights {
  const writeDatabase = useDatabaseWrite(QUERY_SCOPES.nights);
  const showUndoToast = useUndoToast(QUERY_SCOPES.nights);

  return async ({ nights, idea, message, detail }) => {
    let previousNights: Night[] = [];
    const isSaved = await writeDatabase(async connection => {
      previousNights = await getNights(
        connection,
        nights.map(night => night.date),
      );
      if (idea) {
        await saveIdea(connection, idea);
      }
      await saveNights(connection, nights);
    });

    if (isSaved) {
      showUndoToast({ message, detail }, connection =>
        saveNights(connection, previousNights),
      );
    }
    return isSaved;
  };
}
