import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { getMealTint } from './mealArtwork';
import MealPicture, { type MealPictureProps } from './MealPicture';

const PICTURE_SCALE = 0.92;

/** A `MealPicture` on a tinted, rounded square with sides of `size`. */
export default function MealThumbnail({
  size,
  ...meal
}: MealPictureProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-control"
      style={{
        width: size,
        height: size,
        backgroundColor: colors[getMealTint(meal)],
      }}
    >
      <MealPicture {...meal} size={Math.round(size * PICTURE_SCALE)} />
    </View>
  );
}
