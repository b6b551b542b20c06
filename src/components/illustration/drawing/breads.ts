import type { FoodGroup } from '../../../domain/foods/types';
import { mixColors } from './colors';
import {
  CHEESE_GROUPS,
  drawPieces,
  getMainFoods,
  SAUCE_GROUPS,
} from './contents';
import type { Placement, Shape } from './geometry';
import { fillShape, type Layer } from './layers';
import { extractFood, type Scene } from './scene';

const TOASTED_COLOR = '#F5CE7A';
export const CHAR_COLOR = '#A2561A';

/** Returns the toasted colour of the scene's bread, and the scene without the bread. */
export function extractBread(
  scene: Scene,
  groups: FoodGroup[],
): [string, Scene] {
  const [bread, fillings] = extractFood(scene, groups);
  return [
    mixColors(bread?.appearance.fillColor ?? TOASTED_COLOR, TOASTED_COLOR, 0.5),
    fillings,
  ];
}

/** Fills `outline` with a spread and draws the other foods at `getPlacements(count)`. */
export function drawFilling(
  scene: Scene,
  outline: Shape,
  getPlacements: (count: number) => Placement[],
): Layer[] {
  const [spread, pieces] = extractFood(scene, [
    ...CHEESE_GROUPS,
    ...SAUCE_GROUPS,
  ]);
  const pieceCount = Math.max(
    getMainFoods(pieces).length,
    Math.round(7.5 / scene.pieceScale),
  );
  return [
    fillShape(outline, spread?.appearance.fillColor ?? scene.styleColors.stew),
    ...drawPieces(pieces, getPlacements(pieceCount)),
  ];
}
