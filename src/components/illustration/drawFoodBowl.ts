import type { FoodGroup, FoodRef } from '../../domain/foods/types';
import { drawBase } from './drawing/bases';
import { darkenColor, getBrightness, lightenColor } from './drawing/colors';
import {
  createArc,
  createBlob,
  createCircle,
  createDots,
  createScallop,
  parseShape,
  repeatShape,
} from './drawing/geometry';
import {
  addShadow,
  fillShape,
  getPathAttributes,
  type Layer,
  type PathAttributes,
  repeatLayers,
  strokeShape,
} from './drawing/layers';
import {
  drawPiece,
  drawWholePiece,
  overrideAppearance,
} from './drawing/pieces';
import { createRoundArea, scatterInArea } from './drawing/placements';
import { GLAZE_COLORS, PORCELAIN_COLOR } from './drawing/vessels';

const CENTER = [{ x: 0, y: 0 }];
const RIPPLES = parseShape(
  'M-30,30 C4,56 52,24 38,-20 M-18,4 C0,18 22,0 12,-22',
);
const LEAFY_GROUPS: FoodGroup[] = ['soft_herb', 'woody_herb', 'salad_leaf'];

const PAIR_PLACEMENTS = [
  { x: -14, y: -29, rotation: -25 },
  { x: 14, y: 29, rotation: -25 },
];
const TRIO_PLACEMENTS = [
  { x: -6, y: -39, rotation: -20 },
  { x: -34, y: 23, rotation: -50 },
  { x: 36, y: 18, rotation: -35 },
];

/** Food above this brightness lies in a blue bowl instead of a white one. */
const MAX_BRIGHTNESS_ON_WHITE = 0.74;

function drawLiquidSurface({
  appearance: { shape, fillColor, accentColor },
}: FoodRef): Layer[] {
  return [
    fillShape(createCircle(74), darkenColor(fillColor, 0.16)),
    fillShape(createCircle(70, 1, 3.5), fillColor),
    ...(shape === 'dollop' ? [strokeShape(RIPPLES, accentColor, 11)] : []),
    strokeShape(
      [...createArc(54, 195, 45), ...createArc(54, 258, 2)],
      '#FFFFFF80',
      9,
    ),
  ];
}

function drawPowder({
  appearance: { fillColor, accentColor },
}: FoodRef): Layer[] {
  return [
    fillShape(createScallop(66, 66, 11), darkenColor(fillColor, 0.16)),
    fillShape(
      repeatShape(createBlob(54, 54, 0.08), [{ x: -5, y: -7 }]),
      fillColor,
    ),
    fillShape(
      repeatShape(createBlob(26, 24, 0.1), [{ x: -12, y: -16 }]),
      lightenColor(fillColor, 0.2),
    ),
    strokeShape(
      repeatShape(createDots('0,0'), scatterInArea(22, createRoundArea(76))),
      accentColor,
      8,
    ),
  ];
}

function drawContents(food: FoodRef): Layer[] {
  const { shape } = food.appearance;
  if (shape === 'dollop' || shape === 'drizzle') {
    return drawLiquidSurface(food);
  }
  if (shape === 'grain' || shape === 'noodle') {
    return repeatLayers(drawBase(food, createRoundArea(38), 1.1), CENTER, 1.95);
  }
  if (shape === 'fleck' && !LEAFY_GROUPS.includes(food.group)) {
    return drawPowder(food);
  }
  const wholePiece = drawWholePiece(food);
  if (wholePiece.length > 0) {
    return addShadow(repeatLayers(wholePiece, PAIR_PLACEMENTS, 3.7), 5);
  }
  const piece = drawPiece(
    shape === 'fleck' ? overrideAppearance(food, { shape: 'leaf' }) : food,
  );
  return addShadow(repeatLayers(piece, TRIO_PLACEMENTS, 3.3), 5);
}

/** Returns the paths of a small bowl that holds only `food`. */
export function drawFoodBowl(food: FoodRef): PathAttributes[] {
  const isPale =
    getBrightness(food.appearance.fillColor) > MAX_BRIGHTNESS_ON_WHITE;
  const layers = [
    fillShape(createCircle(100), isPale ? '#7FA9BA' : '#DCCDB6'),
    fillShape(createCircle(91), isPale ? GLAZE_COLORS.blue : PORCELAIN_COLOR),
    ...drawContents(food),
  ];
  return layers.map(getPathAttributes);
}
