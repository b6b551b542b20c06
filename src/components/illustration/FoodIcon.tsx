import { memo, type ReactElement } from 'react';
import type { FoodRef } from '../../domain/foods/types';
import { drawFoodBowl } from './drawFoodBowl';
import { isEmojiName } from './emoji';
import EmojiIcon from './EmojiIcon';
import PathPicture from './PathPicture';

interface FoodIconProps {
  food: FoodRef;
  size: number;
}

/** The food's own icon or, if it has none, a small bowl of its cut shape. */
function FoodIcon({ food, size }: FoodIconProps): ReactElement {
  const { icon } = food.appearance;

  return isEmojiName(icon) ? (
    <EmojiIcon name={icon} size={size} />
  ) : (
    <PathPicture paths={drawFoodBowl(food)} size={size} />
  );
}

export default memo(FoodIcon);
