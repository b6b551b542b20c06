import NameForm from '../../components/NameForm';
import { useSheet } from '../../components/sheet/SheetContext';
import { createFavouriteFormSchema } from '../../domain/planning/favouriteSchema';
import type { Favourite } from '../../domain/planning/types';
import { useFavouriteActions } from '../../hooks/favourites/useFavouriteActions';

/** Returns a function that asks for a name to add to `favourites`. The sheet stays open after a failed write. */
export function useFavouriteForm(favourites: Favourite[]): () => Promise<void> {
  const openSheet = useSheet();
  const { addFavourite } = useFavouriteActions();

  return () =>
    openSheet<void>({
      title: 'Add a favourite',
      renderContent: close => (
        <NameForm
          label="Meal name"
          placeholder="Lasagne"
          schema={createFavouriteFormSchema(favourites)}
          onSubmit={async name => {
            if (await addFavourite({ name, idea: null })) {
              close();
            }
          }}
        />
      ),
    });
}
