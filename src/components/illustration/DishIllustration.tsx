import { memo, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';
import { getItemFood } from '../../domain/foods/items';
import { useTheme } from '../../theme/useTheme';
import type { PicturedDish } from './drawDish';
import { getDishPaths } from './getDishPaths';
import PathPicture from './PathPicture';

interface DishIllustrationProps {
  dish: PicturedDish;
  size: number;
}

/** A dish seen from above, drawn from its own items. */
function DishIllustration({ dish, size }: DishIllustrationProps): ReactElement {
  const { colorScheme } = useTheme();
  return (
    <PathPicture paths={getDishPaths(dish, size, colorScheme)} size={size} />
  );
}

/** Ideas that differ only in their amounts or steps have the same picture. */
function listDrawingInputs({ dish, size }: DishIllustrationProps): unknown[] {
  return [size, dish.presentation, dish.style, ...dish.items.map(getItemFood)];
}

export default memo(DishIllustration, (previousProps, props) =>
  shallow(listDrawingInputs(previousProps), listDrawingInputs(props)),
);
