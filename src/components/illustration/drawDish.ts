import { getItemFood } from '../../domain/foods/items';
import type { ConfirmedItem } from '../../domain/foods/types';
import type { DishPresentation, Idea } from '../../domain/ideas/types';
import type { ColorScheme } from '../../theme/tokens';
import { drawFlatbread, drawSandwich, drawToast } from './drawing/breadDishes';
import { addSideBread } from './drawing/breads';
import { applyDetailLevel, getDetailLevel } from './drawing/detailLevel';
import {
  drawEggsInSauce,
  drawFriedEggs,
  drawFrittata,
  drawPanFry,
  drawScramble,
  drawSoup,
  drawStew,
  drawStirFry,
} from './drawing/hobDishes';
import {
  getPathAttributes,
  type PathAttributes,
  renderPathsSvg,
} from './drawing/layers';
import {
  drawGratin,
  drawStuffedVegetables,
  drawTart,
  drawTraybake,
} from './drawing/ovenDishes';
import {
  drawComposedBowl,
  drawLettuceCups,
  drawPatties,
  drawPlatedMeal,
  drawSalad,
} from './drawing/platedDishes';
import { type DishDrawer, getStyleColors } from './drawing/scene';
import { drawQuesadilla, drawTacos, drawWraps } from './drawing/tortillaDishes';

export type PicturedDish = Pick<Idea, 'presentation' | 'style'> & {
  items: ConfirmedItem[];
};

export const EMPTY_PLATE: PicturedDish = {
  presentation: 'plate',
  style: '',
  items: [],
};

const PRESENTATION_DRAWERS: Record<DishPresentation, DishDrawer> = {
  wok: addSideBread(drawStirFry),
  frying_pan: addSideBread(drawPanFry),
  soup: addSideBread(drawSoup),
  stew: addSideBread(drawStew),
  traybake: drawTraybake,
  gratin: drawGratin,
  tart: drawTart,
  salad: drawSalad,
  bowl: addSideBread(drawComposedBowl),
  plate: addSideBread(drawPlatedMeal),
  frittata: addSideBread(drawFrittata),
  scramble: addSideBread(drawScramble),
  fried_eggs: addSideBread(drawFriedEggs),
  eggs_in_sauce: addSideBread(drawEggsInSauce),
  tacos: drawTacos,
  quesadilla: drawQuesadilla,
  wrap: drawWraps,
  flatbread: drawFlatbread,
  toast: drawToast,
  sandwich: drawSandwich,
  patties: drawPatties,
  stuffed: drawStuffedVegetables,
  lettuce_cups: drawLettuceCups,
};

/** Returns the paths of `dish`, bottom first. A smaller `size` in points gets fewer, larger pieces. */
export function drawDish(
  { presentation, style, items }: PicturedDish,
  size: number,
  colorScheme: ColorScheme,
): PathAttributes[] {
  const detailLevel = getDetailLevel(size);
  const layers = PRESENTATION_DRAWERS[presentation]({
    foods: [...new Set(items.map(getItemFood))],
    pieceScale: detailLevel.pieceScale,
    styleColors: getStyleColors(style),
    colorScheme,
  });
  return applyDetailLevel(layers, detailLevel).map(getPathAttributes);
}

/** Returns `dish` as an SVG document in the light colour scheme. */
export function renderDishSvg(dish: PicturedDish, size: number): string {
  return renderPathsSvg(drawDish(dish, size, 'light'), size);
}
