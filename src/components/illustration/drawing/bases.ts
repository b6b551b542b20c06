import type { CutShape, FoodAppearance } from '../../../domain/foods/types';
import { darkenColor, mixColors } from './colors';
import { drawPiece } from './cutShapes';
import {
  createArc,
  createBlob,
  createCircle,
  createScallop,
  parseShape,
  repeatShape,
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
  countCircles,
  createOutline,
  insetArea,
  scatterInArea,
} from './placements';

type BaseDrawer = (
  appearance: FoodAppearance,
  area: Area,
  scale: number,
) => Layer[];

const GRAIN = parseShape('M-2.4,0 L2.4,0');
const MASH_SWIRL = parseShape(
  'M-44,6 Q-38,38 -8,44 M16,42 Q42,32 45,4 M36,-26 Q22,-46 -4,-44 M-24,-36 Q-36,-28 -40,-16 M-24,-4 C-24,32 28,30 26,-2 C22,-28 -12,-24 -8,-2 Q-4,12 8,4',
);
const BROWNED_PATCH = parseShape('M-5,0 Q0,-3 5,2');
const BROWNED_SPECKS = parseShape('M-5,0 L-2,-1 M4,1 L4.3,1');
const NOODLE_LOOPS = [19, 13.5, 8].flatMap(radius =>
  createArc(radius, -90, 180),
);

function drawGrains(
  { fillColor, accentColor }: FoodAppearance,
  area: Area,
  scale: number,
): Layer[] {
  const placements = scatterInArea(
    countCircles(area, 4.7 * scale),
    insetArea(area, 2),
  );
  return [
    ...addShadow([
      fillShape(createOutline(area), darkenColor(accentColor, 0.04)),
    ]),
    ...repeatLayers([strokeShape(GRAIN, fillColor, 3.8)], placements, scale),
  ];
}

/** Draws a nest as three overlapping tiers of looped strands. */
function drawNoodles(
  { fillColor }: FoodAppearance,
  area: Area,
  scale: number,
): Layer[] {
  const loops = [
    strokeShape(NOODLE_LOOPS, darkenColor(fillColor, 0.2), 5.8),
    strokeShape(NOODLE_LOOPS, fillColor, 3.8),
  ];
  const { radiusX, radiusY } = insetArea(area, 19 * scale);
  const tiers = [1, 0.9, 0.35].flatMap((distance, tierIndex) => {
    const loopCount = Math.round((3 + 4 * distance) / scale);
    const placements = arrangeInRing(loopCount, distance, tierIndex * 33).map(
      ({ x, y, rotation = 0 }) => ({
        x: x * radiusX,
        y: y * radiusY,
        rotation: rotation + tierIndex * 22,
      }),
    );
    return repeatLayers(loops, placements, scale);
  });
  return [
    fillShape(createOutline(insetArea(area, 5)), darkenColor(fillColor, 0.28)),
    ...tiers,
  ];
}

function drawMash(
  { fillColor }: FoodAppearance,
  { radiusX, radiusY }: Area,
): Layer[] {
  const shadeColor = mixColors(fillColor, '#D9A13C', 0.3);
  return [
    ...addShadow([fillShape(createScallop(radiusX, radiusY, 10), shadeColor)]),
    fillShape(
      repeatShape(createScallop(radiusX - 3, radiusY - 3, 10), [
        { x: -1, y: -2 },
      ]),
      fillColor,
    ),
    strokeShape(
      repeatShape(MASH_SWIRL, [{ x: 0, y: 0 }], radiusY / 60),
      shadeColor,
      3,
    ),
  ];
}

/** Draws two tiers of whole pieces, the lower one as a silhouette. */
function drawPile(
  appearance: FoodAppearance,
  area: Area,
  scale: number,
): Layer[] {
  const piece = drawPiece(appearance);
  const pieceCount = countCircles(area, 12 * scale);
  const innerArea = insetArea(area, 8 * scale);
  const silhouette = {
    ...piece[0],
    color: darkenColor(appearance.fillColor, 0.14),
  };
  return [
    fillShape(createOutline(innerArea), darkenColor(appearance.fillColor, 0.3)),
    ...repeatLayers(
      [silhouette],
      scatterInArea(pieceCount, innerArea, 160),
      scale,
    ),
    ...repeatLayers(piece, scatterInArea(pieceCount, innerArea, 40), scale),
  ];
}

const BASE_DRAWERS: Partial<Record<CutShape, BaseDrawer>> = {
  grain: drawGrains,
  noodle: drawNoodles,
  dollop: drawMash,
};

/** Covers `area` with one food, on which other foods can lie. */
export function drawBase(
  appearance: FoodAppearance,
  area: Area,
  scale: number,
): Layer[] {
  return (BASE_DRAWERS[appearance.shape] ?? drawPile)(appearance, area, scale);
}

/** Draws the browned spots of a grilled or baked surface of `color`. */
export function drawBrowning(
  color: string,
  area: Area,
  spotCount: number,
  scale = 1,
): Layer[] {
  const spot = [
    strokeShape(BROWNED_PATCH, mixColors(color, '#E08A26', 0.3), 11),
    strokeShape(BROWNED_SPECKS, mixColors(color, '#C4691C', 0.55), 3.6),
  ];
  return repeatLayers(
    spot,
    scatterInArea(spotCount, insetArea(area, 10 * scale), 75),
    scale,
  );
}

/** One fried egg, 27 units in radius. */
export const FRIED_EGG: Layer[] = [
  fillShape(createBlob(29.5, 27.5, 0.12), '#E9C488'),
  fillShape(createBlob(27.5, 25.5, 0.09), '#FFFDF6'),
  fillShape(createCircle(11.5, 2, 0), '#F09A1A'),
  fillShape(createCircle(10, 1.3, -0.8), '#FDB927'),
  strokeShape(createArc(6, 205, 60), '#FFE9A8', 2.4),
];
