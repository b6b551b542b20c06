import type { CutShape, FoodRef } from '../../../domain/foods/types';
import { darkenColor, lightenColor, mixColors } from './colors';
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
import { drawPiece } from './pieces';
import {
  type Area,
  arrangeInRing,
  countCircles,
  createOutline,
  insetArea,
  scatterInArea,
} from './placements';

type BaseDrawer = (food: FoodRef, area: Area, scale: number) => Layer[];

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
  { appearance: { fillColor, accentColor } }: FoodRef,
  area: Area,
  scale: number,
): Layer[] {
  const placements = scatterInArea(
    countCircles(area, 4.7 * scale),
    insetArea(area, 3 * scale),
  );
  return [
    ...addShadow([
      fillShape(
        createOutline(area),
        darkenColor(mixColors(fillColor, '#E8C35A', 0.22), 0.1),
      ),
    ]),
    ...repeatLayers(
      [strokeShape(GRAIN, lightenColor(fillColor, 0.15), 3.8)],
      placements,
      scale,
    ),
    ...repeatLayers(
      [strokeShape(GRAIN, accentColor, 3.8)],
      placements.filter((_, index) => index % 9 === 0),
      scale,
    ),
  ];
}

/** Draws a nest as three rings of looped strands around a central coil. */
function drawNoodles(
  { appearance: { fillColor } }: FoodRef,
  area: Area,
  scale: number,
): Layer[] {
  const { radiusX, radiusY } = insetArea(area, 19 * scale);
  const loopCount = Math.max(5, Math.round(7 / scale));
  const rings = [1, 0.95, 0.5].map((distance, ringIndex) =>
    arrangeInRing(loopCount, distance, (ringIndex * 180) / loopCount).map(
      ({ x, y, rotation = 0 }) => ({
        x: x * radiusX,
        y: y * radiusY,
        rotation: rotation + (ringIndex % 2) * 65,
      }),
    ),
  );
  const strands = [...rings, arrangeInRing(2, 0, 30)].flatMap(placements => {
    const loops = repeatShape(NOODLE_LOOPS, placements, scale);
    return [
      strokeShape(loops, darkenColor(fillColor, 0.2), 5.8 * scale),
      strokeShape(loops, lightenColor(fillColor, 0.15), 3.8 * scale),
    ];
  });
  return [
    fillShape(
      createOutline(insetArea(area, 9 * scale)),
      darkenColor(fillColor, 0.2),
    ),
    ...strands,
  ];
}

function drawMash(
  { appearance: { fillColor } }: FoodRef,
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
function drawPile(food: FoodRef, area: Area, scale: number): Layer[] {
  const piece = drawPiece(food);
  const pieceCount = countCircles(area, 12 * scale);
  const innerArea = insetArea(area, 8 * scale);
  const silhouette = {
    ...piece[0],
    color: darkenColor(food.appearance.fillColor, 0.14),
  };
  return [
    fillShape(
      createOutline(innerArea),
      darkenColor(food.appearance.fillColor, 0.3),
    ),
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
export function drawBase(food: FoodRef, area: Area, scale: number): Layer[] {
  return (BASE_DRAWERS[food.appearance.shape] ?? drawPile)(food, area, scale);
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

export function drawMeltedCheese(
  { appearance }: FoodRef,
  { radiusX, radiusY }: Area,
): Layer[] {
  const color = mixColors(appearance.fillColor, '#FFDF85', 0.5);
  return [
    ...addShadow([fillShape(createScallop(radiusX, radiusY, 11), color)]),
    ...drawBrowning(
      color,
      { radiusX: radiusX - 4, radiusY: radiusY - 4 },
      11,
      radiusY / 55,
    ),
  ];
}
