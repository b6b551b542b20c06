import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createPicturedMeal } from '../../components/illustration/mealArtwork';
import MealThumbnail from '../../components/illustration/MealThumbnail';
import ListGroup from '../../components/ListGroup';
import ListItem from '../../components/ListItem';
import { formatIdeaSummary } from '../../domain/planning/nightDetail';
import { suggestMeals } from '../../domain/planning/suggestMeals';
import type { Meal } from '../../domain/planning/types';
import { useRecentMeals } from './useRecentMeals';

interface MealSuggestionsProps {
  query: string;
  favourites: Meal[];
  onSelect(meal: Meal): void;
}

/** The favourites, then the previously planned meals, that match `query`. */
export default function MealSuggestions({
  query,
  favourites,
  onSelect,
}: MealSuggestionsProps): ReactElement | null {
  const { data: recentMeals = [] } = useRecentMeals();
  const meals = suggestMeals([...favourites, ...recentMeals], query);

  if (meals.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label="Suggestions" className="pt-2">
      <ListGroup>
        {meals.map(({ name, idea }, rank) => (
          // Keyed by rank, so that a keystroke updates the rows instead of remounting them.
          <ListItem
            key={rank}
            title={name}
            detail={idea ? formatIdeaSummary(idea) : undefined}
            leading={
              <MealThumbnail
                meal={createPicturedMeal({ name, idea })}
                size={36}
              />
            }
            onPress={() => onSelect({ name, idea })}
          />
        ))}
      </ListGroup>
    </View>
  );
}
