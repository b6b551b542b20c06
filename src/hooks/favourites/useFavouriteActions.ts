import { v4 as createUuid } from 'uuid';
import { useToast } from '../../components/toast/ToastContext';
import {
  deleteFavourite,
  findFavouriteByName,
  saveFavourite,
} from '../../database/favouriteRepository';
import { saveIdea } from '../../database/ideaRepository';
import type { Favourite, Meal } from '../../domain/planning/types';
import { QUERY_SCOPES } from '../database/queryScopes';
import { useDatabaseWrite } from '../database/useDatabaseWrite';
import { useUndoToast } from '../useUndoToast';

interface FavouriteActions {
  /** Resolves with whether `meal` was saved. A favourite of the same name takes the idea of `meal`, with Undo. */
  addFavourite(meal: Meal): Promise<boolean>;
  /** Deletes `favourite`, with Undo. Nights that use it are unchanged. */
  removeFavourite(favourite: Favourite): Promise<void>;
}

export function useFavouriteActions(): FavouriteActions {
  const writeDatabase = useDatabaseWrite(QUERY_SCOPES.favourites);
  const showUndoToast = useUndoToast(QUERY_SCOPES.favourites);
  const showToast = useToast();

  function offerUndo(message: string, previousFavourite: Favourite): void {
    showUndoToast({ message }, connection =>
      saveFavourite(connection, previousFavourite),
    );
  }

  async function addFavourite({ name, idea }: Meal): Promise<boolean> {
    let existingFavourite: Favourite | undefined;
    const isSaved = await writeDatabase(async connection => {
      existingFavourite = await findFavouriteByName(connection, name);
      if (idea) {
        await saveIdea(connection, idea);
      }
      await saveFavourite(connection, {
        id: existingFavourite?.id ?? createUuid(),
        name,
        ideaId: idea?.id ?? existingFavourite?.ideaId ?? null,
        createdAt: new Date().toISOString(),
      });
    });

    if (isSaved && existingFavourite) {
      offerUndo('Updated your favourite of this name', existingFavourite);
    } else if (isSaved) {
      showToast({ message: 'Saved to favourites' });
    }
    return isSaved;
  }

  async function removeFavourite(favourite: Favourite): Promise<void> {
    if (
      await writeDatabase(connection =>
        deleteFavourite(connection, favourite.id),
      )
    ) {
      offerUndo('Removed from favourites', favourite);
    }
  }

  return { addFavourite, removeFavourite };
}
