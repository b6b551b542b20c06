import type { FoodGroup } from '../../../domain/foods/types';
import { mixColors } from './colors';
import {
  CHEESE_GROUPS,
  drawPieces,
  getMainFoods,
  SPREAD_GROUPS,
} from './contents';
import type { Placement, Shape } from './geometry';
import { addShadow, fillShape, type Layer, repeatLayers } from './layers';
import { drawPiece } from './pieces';
import { type DishDrawer, extractFood, type Scene } from './scene';

const TOASTED_COLOR = '#F5CE7A';
export const CHAR_COLOR = '#A2561A';

const SIDE_BREAD_PLACEMENTS = [
  { x: -66, y: 48, rotation: -18 },
  { x: -46, y: 68, rotation: 14 },
];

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
    ...SPREAD_GROUPS,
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

/** Wraps `drawMainDish` so that the scene's bread lies on the rim instead of among the pieces. */
export function addSideBread(drawMainDish: DishDrawer): DishDrawer {
  return scene => {
    const [bread, withoutBread] = extractFood(scene, [
      'flatbread',
      'tortilla',
      'sliced_bread',
      'bread_roll',
    ]);
    if (!bread || getMainFoods(withoutBread).length === 0) {
      return drawMainDish(scene);
    }
    const slices = SIDE_BREAD_PLACEMENTS.flatMap(placement =>
      addShadow(repeatLayers(drawPiece(bread), [placement], 2.3)),
    );
    return [...drawMainDish(withoutBread), ...slices];
  };
}
