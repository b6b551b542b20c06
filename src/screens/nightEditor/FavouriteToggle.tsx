import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import IconButton from '../../components/IconButton';
import { findFavourite } from '../../domain/planning/favourites';
import type { Meal } from '../../domain/planning/types';
import { useFavouriteActions } from '../../hooks/favourites/useFavouriteActions';
import { useFavourites } from '../../hooks/favourites/useFavourites';

export default function FavouriteToggle({
  meal,
}: {
  meal: Meal;
}): ReactElement {
  const { data: favourites = [] } = useFavourites();
  const { addFavourite, removeFavourite } = useFavouriteActions();
  const favourite = findFavourite(favourites, meal.name);

  return (
    <IconButton
      icon={Heart}
      variant="plain"
      label={favourite ? 'Remove from favourites' : 'Add to favourites'}
      isFilled={favourite !== undefined}
      onPress={() =>
        favourite ? removeFavourite(favourite) : addFavourite(meal)
      }
    />
  );
}
