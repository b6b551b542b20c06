import type { FoodGroup } from '../../../domain/foods/types';
import { drawBrowning, FRIED_EGG } from './bases';
import { darkenColor, lightenColor, mixColors } from './colors';
import {
  CHEESE_GROUPS,
  drawPieces,
  drawSauce,
  drawToppings,
  getMainFoods,
  SAUCE_GROUPS,
} from './contents';
import {
  createBlob,
  createDots,
  createEllipse,
  createRoundedRect,
  parseShape,
  type Placement,
  repeatShape,
  type Shape,
} from './geometry';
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
  scatterInArea,
} from './placements';
import { extractFood, scalePieces, type Scene } from './scene';
import { drawBoard, drawGlazedPlate, drawPlate, GLAZE_COLORS } from './vessels';

const LOAF_GROUPS: FoodGroup[] = ['sliced_bread', 'bread_roll', 'flatbread'];
const TORTILLA_GROUPS: FoodGroup[] = ['tortilla', 'flatbread'];
const TOASTED_COLOR = '#F5CE7A';
const CHAR_COLOR = '#A2561A';

const TACO_BACK = parseShape('M-60,24 C-66,-52 66,-52 60,24');
const TACO_FILLING = parseShape('M-55,22 C-58,-40 58,-40 55,22');
const TACO_FRONT = parseShape(
  'M-60,24 C-50,-21 50,-21 60,24 Q61,31 53,31 L-53,31 Q-61,31 -60,24',
);
const QUESADILLA_WEDGE = parseShape(
  'M-33,0 Q-37,0 -35,-4 L-8,-62 Q-6,-66 -2,-64 C22,-52 36,-30 36,-4 Q36,0 32,0',
);
const WRAP_BODY = parseShape(
  'M-26,-34 L26,-34 L25,42 Q24,60 0,60 Q-24,60 -25,42',
);
const TOAST_SLICE = parseShape(
  'M-50,-20 C-84,-74 84,-74 50,-20 L52,46 Q52,56 42,56 L-42,56 Q-52,56 -52,46',
);
const SANDWICH_HALF = parseShape(
  'M-61,0 L-6,-52 Q0,-57 6,-52 L61,0 Q65,6 57,6 L-57,6 Q-65,6 -61,0',
);

/** Returns the toasted colour of the scene's bread, and the scene without the bread. */
function extractBread(scene: Scene, groups: FoodGroup[]): [string, Scene] {
  const [bread, fillings] = extractFood(scene, groups);
  return [
    mixColors(bread?.appearance.fillColor ?? TOASTED_COLOR, TOASTED_COLOR, 0.5),
    fillings,
  ];
}

/** Fills `outline` with a spread and adds pieces, `fullSizeCount` of them at a piece scale of 1. */
function drawFilling(
  scene: Scene,
  outline: Shape,
  getPlacements: (count: number) => Placement[],
  fullSizeCount = 7,
): Layer[] {
  const [spread, pieces] = extractFood(scene, [
    ...CHEESE_GROUPS,
    ...SAUCE_GROUPS,
  ]);
  const pieceCount = Math.max(
    getMainFoods(pieces).length,
    Math.round(fullSizeCount / scene.pieceScale),
  );
  return [
    fillShape(outline, spread?.appearance.fillColor ?? scene.styleColors.stew),
    ...drawPieces(pieces, getPlacements(pieceCount)),
  ];
}

/** Draws the scene's sauce, then its melted cheese, then its other foods. */
function drawOpenTopping(scene: Scene, area: Area): Layer[] {
  const [sauce, withoutSauce] = extractFood(scene, SAUCE_GROUPS);
  const [cheese, toppings] = extractFood(withoutSauce, CHEESE_GROUPS);
  const layers = sauce ? drawSauce(sauce, area) : [];
  if (cheese) {
    const { radiusX, radiusY } = insetArea(area, sauce ? 6 : -2);
    const { fillColor } = cheese.appearance;
    layers.push(
      ...addShadow([fillShape(createBlob(radiusX, radiusY, 0.16), fillColor)]),
      ...drawBrowning(fillColor, { radiusX, radiusY }, 8, 0.8),
    );
  }
  return [
    ...layers,
    ...drawToppings(toppings, area, sauce || cheese ? 0.5 : 0.8),
  ];
}

export function drawTacos(scene: Scene): Layer[] {
  const [color, fillings] = extractBread(scene, TORTILLA_GROUPS);
  const taco = [
    fillShape(TACO_BACK, darkenColor(color, 0.12)),
    ...drawFilling(
      scalePieces(fillings, 0.9),
      TACO_FILLING,
      count => arrangeInRow(count, 44, 24),
      8,
    ),
    ...addShadow([fillShape(TACO_FRONT, color)], 3),
    strokeShape(
      createDots('-38,20 -24,8 -14,22 0,3 8,16 26,9 36,22'),
      darkenColor(color, 0.2),
      4,
    ),
  ];
  const placements = [
    { x: -10, y: -33, rotation: -16 },
    { x: 8, y: 32, rotation: -16 },
  ];
  return [
    ...drawGlazedPlate(GLAZE_COLORS.blue),
    ...repeatLayers(taco, placements, 0.98),
  ];
}

export function drawQuesadilla(scene: Scene): Layer[] {
  const [color, fillings] = extractBread(scene, TORTILLA_GROUPS);
  const filling = drawFilling(
    scalePieces(fillings, 0.58),
    createRoundedRect(35, 6, 6),
    count => arrangeInRow(count, 26),
    4,
  );
  const wedge = [
    fillShape(
      repeatShape(QUESADILLA_WEDGE, [{ x: 0, y: 14 }]),
      darkenColor(color, 0.1),
    ),
    ...repeatLayers(filling, [{ x: 0, y: 3 }]),
    ...addShadow([fillShape(QUESADILLA_WEDGE, color)], 1),
    fillShape(
      repeatShape(QUESADILLA_WEDGE, [{ x: 0, y: -7 }], 0.72),
      mixColors(color, '#E59A35', 0.3),
    ),
    strokeShape(
      parseShape('M-17,-20 L-9,-10 M-11,-34 L8,-10 M-4,-48 L23,-14'),
      mixColors(color, CHAR_COLOR, 0.65),
      3.4,
    ),
  ];
  const placements = arrangeInRing(3, 35, -60).map(
    ({ x, y, rotation = 0 }) => ({ x, y, rotation: rotation + 20 }),
  );
  return [
    ...drawGlazedPlate(GLAZE_COLORS.navy),
    ...addShadow(repeatLayers(wedge, placements), 3),
  ];
}

export function drawWraps(scene: Scene): Layer[] {
  const [color, fillings] = extractBread(scene, TORTILLA_GROUPS);
  const opening = [
    fillShape(createEllipse(28, 25), lightenColor(color, 0.45)),
    ...drawFilling(scalePieces(fillings, 0.72), createEllipse(24, 21), count =>
      scatterInArea(count, { radiusX: 17, radiusY: 15 }),
    ),
  ];
  const half = [
    fillShape(WRAP_BODY, color),
    fillShape(
      parseShape('M26,-22 L25,42 Q24,60 0,60 Q-18,60 -23,49 Q14,26 26,-22'),
      darkenColor(color, 0.1),
    ),
    strokeShape(
      parseShape('M-18,4 L-2,-1 M-18,17 L-4,12 M-18,30 L-11,27 M4,47 L16,40'),
      mixColors(color, CHAR_COLOR, 0.5),
      3.2,
    ),
    ...repeatLayers(opening, [{ x: 0, y: -35 }]),
  ];
  const placements = [
    { x: -29, y: -11, rotation: 14 },
    { x: 30, y: 11, rotation: 22 },
  ];
  return [
    ...drawGlazedPlate(GLAZE_COLORS.blue),
    ...addShadow(repeatLayers(half, placements, 1.05), 4),
  ];
}

export function drawFlatbread(scene: Scene): Layer[] {
  const [color, toppings] = extractBread(scene, ['flatbread', 'tortilla']);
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
    ...(egg ? addShadow(FRIED_EGG) : []),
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
