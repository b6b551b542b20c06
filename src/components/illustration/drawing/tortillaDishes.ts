import type { FoodGroup } from '../../../domain/foods/types';
import { CHAR_COLOR, drawFilling, extractBread } from './breads';
import { darkenColor, lightenColor, mixColors } from './colors';
import { CHEESE_GROUPS, drawPieces, getMainFoods } from './contents';
import { createDots, createEllipse, parseShape, repeatShape } from './geometry';
import {
  addShadow,
  fillShape,
  type Layer,
  repeatLayers,
  strokeShape,
} from './layers';
import { arrangeInRow, scatterInArea } from './placements';
import { extractFood, scalePieces, type Scene } from './scene';
import { drawGlazedPlate, GLAZE_COLORS } from './vessels';

const TORTILLA_GROUPS: FoodGroup[] = ['tortilla', 'flatbread'];
const TACO_BACK = parseShape('M-60,24 C-66,-52 66,-52 60,24');
const TACO_FILLING = parseShape('M-55,22 C-58,-40 58,-40 55,22');
const TACO_FRONT = parseShape(
  'M-60,24 C-50,-21 50,-21 60,24 Q61,31 53,31 L-53,31 Q-61,31 -60,24',
);
const QUESADILLA_WEDGE = parseShape(
  'M-44,0 Q-49,0 -46,-4 L4,-73 Q7,-77 11,-74 C34,-57 47,-32 47,-4 Q47,0 43,0',
);
const QUESADILLA_PLACEMENTS = [
  { x: 3, y: 47, rotation: 30 },
  { x: 4, y: 12, rotation: -14 },
  { x: -22, y: -12, rotation: -58 },
];
const WRAP_BODY = parseShape(
  'M-26,-34 L26,-34 L25,42 Q24,60 0,60 Q-24,60 -25,42',
);

export function drawTacos(scene: Scene): Layer[] {
  const [color, fillings] = extractBread(scene, TORTILLA_GROUPS);
  const taco = [
    fillShape(TACO_BACK, darkenColor(color, 0.12)),
    ...drawFilling(scalePieces(fillings, 0.9), TACO_FILLING, count =>
      arrangeInRow(count, 44, 24),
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

/** Draws a fan of overlapping wedges. Each shows a few fillings, as they cannot share layers. */
export function drawQuesadilla(scene: Scene): Layer[] {
  const [color, withoutBread] = extractBread(scene, TORTILLA_GROUPS);
  const [cheese, fillings] = extractFood(withoutBread, CHEESE_GROUPS);
  const foods = getMainFoods(fillings);
  const wedges = QUESADILLA_PLACEMENTS.flatMap((placement, wedgeIndex) => {
    const startIndex = Math.max(0, Math.min(2 * wedgeIndex, foods.length - 2));
    const wedgeScene = {
      ...scene,
      foods: foods.slice(startIndex, startIndex + 2),
      pieceScale: 0.75,
    };
    const filling = [
      strokeShape(
        parseShape('M-41,0 Q-30,5 -20,0 Q-8,7 4,0 Q22,6 40,-1'),
        cheese?.appearance.fillColor ?? scene.styleColors.stew,
        13,
      ),
      ...drawPieces(wedgeScene, arrangeInRow(4, 31)),
    ];
    const wedge = [
      fillShape(
        repeatShape(QUESADILLA_WEDGE, [{ x: 0, y: 15 }]),
        darkenColor(color, 0.14),
      ),
      ...repeatLayers(filling, [{ x: 0, y: 3 }]),
      fillShape(QUESADILLA_WEDGE, color),
      fillShape(
        repeatShape(QUESADILLA_WEDGE, [{ x: 2, y: -8 }], 0.72),
        mixColors(color, '#E59A35', 0.3),
      ),
      strokeShape(
        parseShape('M-17,-22 L-8,-11 M-7,-37 L14,-11 M3,-52 L31,-18'),
        mixColors(color, CHAR_COLOR, 0.65),
        3.8,
      ),
    ];
    return addShadow(repeatLayers(wedge, [placement]), 3);
  });
  return [
    ...drawGlazedPlate(GLAZE_COLORS.navy),
    ...repeatLayers(wedges, [{ x: 4, y: -1 }], 0.93),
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
