import { type ComponentProps, type ReactElement, useState } from 'react';
import type { UseControllerReturn } from 'react-hook-form';
import { View } from 'react-native';
import TextField from '../../components/TextField';
import type { NightFormValues } from '../../domain/planning/nightForm';
import type { Meal } from '../../domain/planning/types';
import MealSuggestions from './MealSuggestions';
import StepsLink from './StepsLink';
import { useRecentMeals } from './useRecentMeals';

const MIN_QUERY_LENGTH = 2;

/** A stored or picked name needs no suggestions. */
function shouldSuggestMeals(name: string, linkedMeal: Meal): boolean {
  const query = name.trim();
  return query.length >= MIN_QUERY_LENGTH && query !== linkedMeal.name;
}

interface MealNameFieldProps extends ComponentProps<typeof TextField> {
  controller: UseControllerReturn<NightFormValues, 'mealName' | 'backupName'>;
  linkedMeal: Meal;
  favourites: Meal[];
  stepsLabel: string;
  onSelect(meal: Meal): void;
}

/** The name of a meal or a backup, with its suggestions and the link to its steps. */
export default function MealNameField({
  controller: { field, fieldState },
  linkedMeal,
  favourites,
  stepsLabel,
  onSelect,
  ...textFieldProps
}: MealNameFieldProps): ReactElement {
  const [wasFocused, setWasFocused] = useState(false);
  // Preloads the suggestions while the keyboard opens.
  useRecentMeals({ isEnabled: wasFocused });

  return (
    <View onFocus={() => setWasFocused(true)}>
      <TextField
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
        errorMessage={fieldState.error?.message}
        {...textFieldProps}
      />
      {shouldSuggestMeals(field.value, linkedMeal) && (
        <MealSuggestions
          query={field.value}
          favourites={favourites}
          onSelect={onSelect}
        />
      )}
      <StepsLink
        label={stepsLabel}
        name={field.value}
        linkedMeal={linkedMeal}
      />
    </View>
  );
}
