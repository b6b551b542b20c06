import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import DinnerCard from '../../components/DinnerCard';
import FavouriteSearchField from '../../components/FavouriteSearchField';
import { createPicturedMeal } from '../../components/illustration/mealArtwork';
import Typography from '../../components/Typography';
import { searchMeals } from '../../domain/planning/favourites';
import { formatIdeaSummary } from '../../domain/planning/nightDetail';
import type { FavouriteWithIdea, Meal } from '../../domain/planning/types';

/** A sheet's content is not virtualized. */
const MAX_LISTED_COUNT = 20;

interface FavouritePickerProps {
  favourites: FavouriteWithIdea[];
  onSelect(meal: Meal): void;
}

export default function FavouritePicker({
  favourites,
  onSelect,
}: FavouritePickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = searchMeals(favourites, query);

  return (
    <View className="gap-2">
      <FavouriteSearchField isInSheet query={query} onChange={setQuery} />
      {matches.slice(0, MAX_LISTED_COUNT).map(({ id, name, idea }) => (
        <DinnerCard
          key={id}
          meal={createPicturedMeal({ name, idea })}
          detail={idea && formatIdeaSummary(idea)}
          onPress={() => onSelect({ name, idea })}
        />
      ))}
      {(matches.length === 0 || matches.length > MAX_LISTED_COUNT) && (
        <Typography color="textSecondary" className="py-4 text-center">
          {matches.length === 0
            ? 'No favourites match. Try a shorter word.'
            : `Search to find ${matches.length - MAX_LISTED_COUNT} more.`}
        </Typography>
      )}
    </View>
  );
}
