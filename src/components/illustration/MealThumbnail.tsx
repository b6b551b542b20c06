import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { getMealTint, type PicturedMeal } from './mealArtwork';
import MealPicture from './MealPicture';

const PICTURE_SCALE = 0.92;

interface MealThumbnailProps {
  meal: PicturedMeal;
  size: number;
}

export function calculatePictureSize(thumbnailSize: number): number {
  return Math.round(thumbnailSize * PICTURE_SCALE);
}

/** A `MealPicture` on a tinted, rounded square with sides of `size`. */
export default function MealThumbnail({
  meal,
  size,
}: MealThumbnailProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      className="items-center justify-center overflow-hidden rounded-control"
      style={{
        width: size,
        height: size,
        backgroundColor: colors[getMealTint(meal)],
      }}
    >
      <MealPicture meal={meal} size={calculatePictureSize(size)} />
    </View>
  );
}
