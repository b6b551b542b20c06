import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import DishIllustration from './DishIllustration';
import { drawTableSetting } from './drawTableSetting';
import EmojiIcon from './EmojiIcon';
import { getMealArtwork, type PicturedMeal } from './mealArtwork';
import PathPicture from './PathPicture';

export interface MealPictureProps extends PicturedMeal {
  size: number;
}

/** The picture of a night: its idea's dish, or an icon for its meal name or status. */
function MealPicture({ size, ...meal }: MealPictureProps): ReactElement {
  const { dish, hasTableSetting, icon } = getMealArtwork(meal, size);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {dish && <DishIllustration dish={dish} size={size} />}
      {hasTableSetting && (
        <PathPicture paths={drawTableSetting()} size={size} />
      )}
      {icon && (
        <View className="absolute inset-0 items-center justify-center">
          <EmojiIcon name={icon.name} size={icon.size} />
        </View>
      )}
    </View>
  );
}

export default memo(MealPicture);
