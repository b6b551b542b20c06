import BookHeart from 'lucide-react-native/icons/book-heart';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import IconButton from '../../components/IconButton';
import {
  getLinkedIdea,
  type NightFormValues,
} from '../../domain/planning/nightForm';
import { mealNameSchema } from '../../domain/planning/nightSchema';
import type { Meal } from '../../domain/planning/types';
import { useFavourites } from '../../hooks/favourites/useFavourites';
import FavouriteCarousel from './FavouriteCarousel';
import FavouriteToggle from './FavouriteToggle';
import MealNameField from './MealNameField';
import { useFavouritePicker } from './useFavouritePicker';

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
  const pickFavourite = useFavouritePicker(favourites);
  const validName = mealNameSchema.safeParse(mealName.field.value).data;

  // Unlike the controllers these are stable, so a keystroke re-renders no favourite card.
  const setLinkedMeal = linkedMeal.onChange;
  const setMealName = mealName.field.onChange;

  function selectMeal(meal: Meal): void {
    Keyboard.dismiss();
    setLinkedMeal(meal);
    setMealName(meal.name);
  }

  function selectBackup(meal: Meal): void {
    linkedBackup.onChange(meal);
    backupName.field.onChange(meal.name);
  }

  return (
    <>
      <MealNameField
        // `autoFocus` applies only on mount, and a preloaded field must not open the keyboard.
        key={String(shouldAutoFocus)}
        label="Meal"
        placeholder="What’s for dinner?"
        autoFocus={shouldAutoFocus}
        stepsLabel="See steps"
        controller={mealName}
        linkedMeal={linkedMeal.value}
        favourites={favourites}
        onSelect={selectMeal}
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
      {favourites.length > 0 && (
        <FavouriteCarousel favourites={favourites} onSelect={selectMeal} />
      )}
      <MealNameField
        label="Backup"
        hint="Optional"
        placeholder="In case plans change"
        stepsLabel="See backup steps"
        controller={backupName}
        linkedMeal={linkedBackup.value}
        favourites={favourites}
        onSelect={selectBackup}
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
    </>
  );
}
