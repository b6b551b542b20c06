import type { FoodGroup } from '../../../domain/foods/types';
import { drawMeltedCheese, FRIED_EGG } from './bases';
import { CHAR_COLOR, drawFilling, extractBread } from './breads';
import { lightenColor, mixColors } from './colors';
import {
  CHEESE_GROUPS,
  drawSauce,
  drawToppings,
  SPREAD_GROUPS,
} from './contents';
import { createBlob, parseShape, repeatShape } from './geometry';
import {
  addShadow,
  fillShape,
  type Layer,
  repeatLayers,
  strokeShape,
} from './layers';
import {
  type Area,
  arrangeInRing,
  arrangeInRow,
  insetArea,
} from './placements';
import { extractFood, scalePieces, type Scene } from './scene';
import { drawBoard, drawGlazedPlate, drawPlate, GLAZE_COLORS } from './vessels';

const LOAF_GROUPS: FoodGroup[] = ['sliced_bread', 'bread_roll', 'flatbread'];

const TOAST_SLICE = parseShape(
  'M-50,-20 C-84,-74 84,-74 50,-20 L52,46 Q52,56 42,56 L-42,56 Q-52,56 -52,46',
);
const SANDWICH_HALF = parseShape(
  'M-61,0 L-6,-52 Q0,-57 6,-52 L61,0 Q65,6 57,6 L-57,6 Q-65,6 -61,0',
);

/** Draws the scene's sauce, then its melted cheese, then its other foods. */
function drawOpenTopping(scene: Scene, area: Area): Layer[] {
  const [sauce, withoutSauce] = extractFood(scene, SPREAD_GROUPS);
  const [cheese, toppings] = extractFood(withoutSauce, CHEESE_GROUPS);
  return [
    ...(sauce ? drawSauce(sauce, area) : []),
    ...(cheese
      ? drawMeltedCheese(cheese, insetArea(area, sauce ? 7 : -3))
      : []),
    ...drawToppings(toppings, area, sauce || cheese ? 0.5 : 0.9),
  ];
}

export function drawFlatbread(scene: Scene): Layer[] {
  const [color, toppings] = extractBread(scene, [
    'flatbread',
    'tortilla',
    'pastry',
  ]);
  const blisters = repeatShape(
    parseShape('M0,-3 L0,2 M-1,13 L-1,13.4'),
    arrangeInRing(9, 69),
  );
  return [
    ...drawBoard(),
    ...addShadow([fillShape(createBlob(78, 77, 0.02), color)], 3),
    strokeShape(blisters, mixColors(color, CHAR_COLOR, 0.5), 4),
    fillShape(createBlob(64, 63), lightenColor(color, 0.4)),
    ...drawOpenTopping(scalePieces(toppings, 0.9), {
      radiusX: 62,
      radiusY: 61,
    }),
  ];
}

export function drawToast(scene: Scene): Layer[] {
  const [color, withoutBread] = extractBread(scene, LOAF_GROUPS);
  const [egg, toppings] = extractFood(withoutBread, ['egg']);
  const toast = [
    fillShape(TOAST_SLICE, mixColors(color, CHAR_COLOR, 0.7)),
    fillShape(repeatShape(TOAST_SLICE, [{ x: 0, y: 0 }], 0.89), color),
    ...drawOpenTopping(scalePieces(toppings, 0.85), {
      radiusX: 41,
      radiusY: 44,
      isRectangular: true,
    }),
    ...(egg ? addShadow(repeatLayers(FRIED_EGG, [{ x: 12, y: -12 }])) : []),
  ];
  return [
    ...drawPlate(),
    ...addShadow(repeatLayers(toast, [{ x: 0, y: 1, rotation: -10 }], 1.04), 3),
  ];
}

export function drawSandwich(scene: Scene): Layer[] {
  const [color, fillings] = extractBread(scene, LOAF_GROUPS);
  const crustColor = mixColors(color, CHAR_COLOR, 0.65);
  const filling = drawFilling(
    scalePieces(fillings, 0.72),
    parseShape('M-58,-8 L58,-8 Q66,6 52,6 L-52,6 Q-66,6 -58,-8'),
    count => arrangeInRow(count, 49),
  );
  const half = [
    fillShape(
      repeatShape(SANDWICH_HALF, [{ x: 0, y: 20 }]),
      mixColors(color, crustColor, 0.4),
    ),
    ...repeatLayers(filling, [{ x: 0, y: 12 }]),
    fillShape(SANDWICH_HALF, crustColor),
    fillShape(repeatShape(SANDWICH_HALF, [{ x: 0, y: 0.6 }], 0.89), color),
    strokeShape(
      parseShape('M-32,-4 L1,-36 M-12,-4 L11,-26 M8,-4 L21,-16'),
      mixColors(color, crustColor, 0.6),
      3.6,
    ),
  ];
  const placements = [
    { x: -14, y: -25, rotation: -32 },
    { x: 14, y: 25, rotation: 148 },
  ];
  return [
    ...drawGlazedPlate(GLAZE_COLORS.green),
    ...addShadow(repeatLayers(half, placements), 3),
  ];
}
