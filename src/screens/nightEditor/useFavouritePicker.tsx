import { useSheet } from '../../components/sheet/SheetContext';
import type { FavouriteWithIdea, Meal } from '../../domain/planning/types';
import FavouritePicker from './FavouritePicker';

type PickFavourite = (
  title: string,
  onSelect: (meal: Meal) => void,
) => Promise<void>;

/** Returns a function that asks for one of `favourites` in a sheet. */
export function useFavouritePicker(
  favourites: FavouriteWithIdea[],
): PickFavourite {
  const openSheet = useSheet();

  return async (title, onSelect) => {
    const meal = await openSheet<Meal>({
      title,
      renderContent: close => (
        <FavouritePicker favourites={favourites} onSelect={close} />
      ),
    });
    if (meal) {
      onSelect(meal);
    }
  };
}
