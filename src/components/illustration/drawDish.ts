import { getItemFood } from '../../domain/foods/items';
import type { ConfirmedItem } from '../../domain/foods/types';
import type { Idea } from '../../domain/ideas/types';
import type { ColorScheme } from '../../theme/tokens';
import { drawPiece } from './drawing/cutShapes';
import { getPolarPoint } from './drawing/geometry';
import {
  getPathAttributes,
  type PathAttributes,
  renderPathsSvg,
  repeatLayers,
} from './drawing/layers';
import { drawPlate, drawWok } from './drawing/vessels';

export type Dish = Pick<Idea, 'presentation' | 'style'> & {
  items: ConfirmedItem[];
};

export const EMPTY_PLATE: Dish = {
  presentation: 'plate',
  style: '',
  items: [],
};

/** Returns the paths of `dish`, bottom first. A smaller `size` in points gets fewer, larger pieces. */
export function drawDish(
  dish: Dish,
  size: number,
  colorScheme: ColorScheme,
): PathAttributes[] {
  const vessel =
    dish.presentation === 'plate' ? drawPlate() : drawWok(colorScheme);
  const pieces = dish.items.flatMap((item, index) =>
    repeatLayers(
      drawPiece(getItemFood(item).appearance),
      [22, 40, 56].map(radius => ({
        ...getPolarPoint(
          radius,
          radius * 7 + (360 * index) / dish.items.length,
        ),
        scale: size < 150 ? 1.4 : 1.2,
      })),
    ),
  );
  return [...vessel, ...pieces].map(getPathAttributes);
}

/** Returns `dish` as an SVG document in the light colour scheme. */
export function renderDishSvg(dish: Dish, size: number): string {
  return renderPathsSvg(drawDish(dish, size, 'light'), size);
}
