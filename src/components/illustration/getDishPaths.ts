import type { ColorScheme } from '../../theme/tokens';
import { drawDish, type PicturedDish } from './drawDish';
import type { PathAttributes } from './drawing/layers';

const pathsByDish = new WeakMap<
  PicturedDish,
  Record<string, PathAttributes[]>
>();

/** Returns the result of `drawDish`, which is cached for as long as `dish` is referenced. */
export function getDishPaths(
  dish: PicturedDish,
  size: number,
  colorScheme: ColorScheme,
): PathAttributes[] {
  const variants = pathsByDish.get(dish) ?? {};
  pathsByDish.set(dish, variants);
  return (variants[`${size} ${colorScheme}`] ??= drawDish(
    dish,
    size,
    colorScheme,
  ));
}
