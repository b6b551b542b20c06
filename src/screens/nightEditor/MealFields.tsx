import BookHeart from 'lucide-react-native/icons/book-heart';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import IconButton from '../../components/IconButton';
import { useSheet } from '../../components/sheet/SheetContext';
import TextField from '../../components/TextField';
import {
  getLinkedIdea,
  type NightFormValues,
} from '../../domain/planning/nightForm';
import { mealNameSchema } from '../../domain/planning/nightSchema';
import type { Meal } from '../../domain/planning/types';
import { useFavourites } from '../../hooks/useFavourites';
import FavouriteCarousel from './FavouriteCarousel';
import FavouritePicker from './FavouritePicker';
import FavouriteToggle from './FavouriteToggle';
import MealSuggestions from './MealSuggestions';
import StepsLink from './StepsLink';

const MIN_QUERY_LENGTH = 2;

/** A stored or picked name needs no suggestions. */
function shouldSuggestMeals(name: string, linkedMeal: Meal): boolean {
  const query = name.trim();
  return query.length >= MIN_QUERY_LENGTH && query !== linkedMeal.name;
}

/** The fields that exist only while the status is `meal`. */
export default function MealFields({
  shouldAutoFocus,
}: {
  shouldAutoFocus: boolean;
}): ReactElement {
  const { control } = useFormContext<NightFormValues>();
  const mealName = useController({ control, name: 'mealName' });
  const backupName = useController({ control, name: 'backupName' });
  const linkedMeal = useController({ control, name: 'linkedMeal' }).field;
  const linkedBackup = useController({ control, name: 'linkedBackup' }).field;
  const { data: favourites = [] } = useFavourites();
  const openSheet = useSheet();
  const validName = mealNameSchema.safeParse(mealName.field.value).data;

  function selectMeal(meal: Meal): void {
    Keyboard.dismiss();
    linkedMeal.onChange(meal);
    mealName.field.onChange(meal.name);
  }

  function selectBackup(meal: Meal): void {
    linkedBackup.onChange(meal);
    backupName.field.onChange(meal.name);
  }

  async function pickFavourite(
    title: string,
    onSelect: (meal: Meal) => void,
  ): Promise<void> {
    const meal = await openSheet<Meal>({
      title,
      renderContent: close => (
        <FavouritePicker favourites={favourites} onSelect={close} />
      ),
    });
    if (meal) {
      onSelect(meal);
    }
  }

  return (
    <>
      <View>
        <TextField
          label="Meal"
          placeholder="What’s for dinner?"
          autoFocus={shouldAutoFocus}
          returnKeyType="done"
          value={mealName.field.value}
          onChangeText={mealName.field.onChange}
          errorMessage={mealName.fieldState.error?.message}
          trailing={
            validName !== undefined && (
              <FavouriteToggle
                meal={{
                  name: validName,
                  idea: getLinkedIdea(validName, linkedMeal.value),
                }}
              />
            )
          }
        />
        {shouldSuggestMeals(mealName.field.value, linkedMeal.value) && (
          <MealSuggestions
            query={mealName.field.value}
            favourites={favourites}
            onSelect={selectMeal}
          />
        )}
        <StepsLink
          label="See steps"
          name={mealName.field.value}
          linkedMeal={linkedMeal.value}
        />
      </View>
      {favourites.length > 0 && (
        <FavouriteCarousel
          favourites={favourites}
          onSelect={selectMeal}
          onSeeAll={() => pickFavourite('Pick a meal', selectMeal)}
        />
      )}
      <View>
        <TextField
          label="Backup"
          hint="Optional"
          placeholder="In case plans change"
          returnKeyType="done"
          value={backupName.field.value}
          onChangeText={backupName.field.onChange}
          errorMessage={backupName.fieldState.error?.message}
          trailing={
            favourites.length > 0 && (
              <IconButton
                icon={BookHeart}
                label="Pick a backup from favourites"
                variant="plain"
                onPress={() => pickFavourite('Pick a backup', selectBackup)}
              />
            )
          }
        />
        {shouldSuggestMeals(backupName.field.value, linkedBackup.value) && (
          <MealSuggestions
            query={backupName.field.value}
            favourites={favourites}
            onSelect={selectBackup}
          />
        )}
        <StepsLink
          label="See backup steps"
          name={backupName.field.value}
          linkedMeal={linkedBackup.value}
        />
      </View>
    </>
  );
}
