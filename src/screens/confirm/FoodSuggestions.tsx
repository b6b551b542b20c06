import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import FoodIcon from '../../components/illustration/FoodIcon';
import ListGroup from '../../components/ListGroup';
import ListItem from '../../components/ListItem';
import { MAX_CUSTOM_NAME_LENGTH } from '../../domain/foods/customFood';
import { type FoodEntry, resolveFoodEntry } from '../../domain/foods/foodEntry';
import { suggestFoods } from '../../domain/foods/suggestFoods';

const MAX_SUGGESTION_COUNT = 4;

interface FoodSuggestionsProps {
  entry: FoodEntry;
  /** Receives `entry` with the chosen food, or without a food if it is to be a custom one. */
  onSelect(entry: FoodEntry): unknown;
}

export default function FoodSuggestions({
  entry,
  onSelect,
}: FoodSuggestionsProps): ReactElement {
  const isNameTooLong = entry.name.length > MAX_CUSTOM_NAME_LENGTH;
  const isUnknown = !entry.food && !entry.isBasic;

  return (
    <ListGroup>
      {suggestFoods(entry.food?.label ?? entry.name, MAX_SUGGESTION_COUNT).map(
        (food, rank) => (
          // Keyed by rank, so that a keystroke updates the rows instead of remounting them.
          <ListItem
            key={rank}
            title={food.pluralLabel}
            leading={<FoodIcon food={food} size={28} />}
            onPress={() => onSelect(resolveFoodEntry(entry, food))}
          />
        ),
      )}
      {isUnknown && isNameTooLong && (
        <ListItem
          title="Is this more than one food?"
          detail={`Put commas between foods. Your own can have up to ${MAX_CUSTOM_NAME_LENGTH} characters.`}
        />
      )}
      {isUnknown && !isNameTooLong && (
        <ListItem
          title={`Add “${entry.name}” as your own food`}
          leading={
            <View className="h-7 w-7 items-center justify-center rounded-full bg-accentSurface">
              <Icon icon={Plus} size={16} color="accent" />
            </View>
          }
          onPress={() => onSelect(entry)}
        />
      )}
    </ListGroup>
  );
}
