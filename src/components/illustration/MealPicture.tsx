import type { ReactNode } from 'react';
import { View } from 'react-native';
import DishIllustration from './DishIllustration';
import { drawTableSetting } from './drawTableSetting';
import EmojiIcon from './EmojiIcon';
import { getMealArtwork, type PicturedMeal } from './mealArtwork';
import PathPicture from './PathPicture';

interface MealPictureProps {
  meal: PicturedMeal;
  size: number;
}

/** The picture of a night: its idea's dish, or an icon for its meal name or status. */
export default function MealPicture({
  meal,
  size,
}: MealPictureProps): ReactNode {
  const { dish, hasTableSetting, icon } = getMealArtwork(meal, size);
  if (dish) {
    return <DishIllustration dish={dish} size={size} />;
  }

  const emoji = icon && <EmojiIcon {...icon} />;
  return hasTableSetting ? (
    <View>
      <PathPicture paths={drawTableSetting()} size={size} />
      <View className="absolute inset-0 items-center justify-center">
        {emoji}
      </View>
    </View>
  ) : (
    emoji
  );
}
