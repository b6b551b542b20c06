import type { FoodGroup } from '../../../domain/foods/types';
import { drawBase, drawBrowning } from './bases';
import { lightenColor, mixColors } from './colors';
import {
  BASE_GROUPS,
  drawGarnish,
  drawMixture,
  drawServing,
  drawToppings,
  getMainFoods,
  SAUCE_GROUPS,
} from './contents';
import {
  createBlob,
  createCircle,
  createRoundedRect,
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
import { drawPiece, overrideAppearance } from './pieces';
import {
  arrangeInRing,
  countCircles,
  createRoundArea,
  scatterInArea,
} from './placements';
import { extractFood, hasFood, scalePieces, type Scene } from './scene';
import {
  drawBowl,
  drawGlazedPlate,
  drawPlate,
  drawSaladBowl,
  GLAZE_COLORS,
} from './vessels';

const BOWL_AREA = createRoundArea(74);

/** A bowl that holds one of these is mixed instead of arranged. */
const TOSSED_GROUPS: FoodGroup[] = [
  'short_pasta',
  'long_pasta',
  'filled_pasta',
  'gnocchi',
  'noodle',
  ...SAUCE_GROUPS,
];

/** Patties overlap, so they cannot share layers. This limit keeps their layer count low. */
const MAX_PATTY_FOOD_COUNT = 3;

export function drawPlatedMeal(scene: Scene): Layer[] {
  return scene.foods.length > 0
    ? [...drawPlate(), ...drawServing(scene, createRoundArea(67))]
    : drawPlate();
}

export function drawSalad(scene: Scene): Layer[] {
  const [leaves, toppings] = extractFood(scene, ['salad_leaf', 'leafy_green']);
  if (!leaves) {
    return [...drawSaladBowl(), ...drawMixture(scene, BOWL_AREA)];
  }
  const leaf = drawPiece(leaves);
  const darkLeaf = {
    ...leaf[0],
    color: mixColors(leaves.appearance.fillColor, '#1F4D1C', 0.3),
  };
  return [
    ...drawSaladBowl(),
    fillShape(createCircle(58), darkLeaf.color),
    ...repeatLayers([darkLeaf], arrangeInRing(9, 50, 20), 1.9),
    ...repeatLayers(
      leaf,
      [...arrangeInRing(9, 52, 0), ...arrangeInRing(3, 16, 20)],
      1.7,
    ),
    ...drawToppings(toppings, createRoundArea(64), 0.7),
  ];
}

/** Draws each food in its own sector of a bowl, and leaves one sector of the base uncovered. */
export function drawComposedBowl(scene: Scene): Layer[] {
  if (hasFood(scene, TOSSED_GROUPS)) {
    return [...drawBowl(GLAZE_COLORS.navy), ...drawMixture(scene, BOWL_AREA)];
  }
  const [base, toppings] = extractFood(scene, BASE_GROUPS);
  const foods = getMainFoods(toppings);
  const pieceArea = createRoundArea(73 - 10 * scene.pieceScale);
  const placements = scatterInArea(
    countCircles(BOWL_AREA, 12 * scene.pieceScale),
    pieceArea,
  ).sort(
    (first, second) =>
      Math.atan2(second.y, second.x) - Math.atan2(first.y, first.x),
  );
  const piecesPerFood = placements.length / (foods.length + (base ? 1.4 : 0));
  const sectors = foods.flatMap((food, index) => {
    const sector = placements.slice(
      Math.round(index * piecesPerFood),
      Math.round((index + 1) * piecesPerFood),
    );
    return addShadow(repeatLayers(drawPiece(food), sector, scene.pieceScale));
  });
  return [
    ...drawBowl(GLAZE_COLORS.navy),
    ...(base ? drawBase(base, BOWL_AREA, scene.pieceScale) : []),
    ...sectors,
    ...drawGarnish(toppings, BOWL_AREA),
  ];
}

export function drawPatties(scene: Scene): Layer[] {
  const [binder, fillings] = extractFood(scene, [
    'mince',
    'patty',
    'mash',
    'potato',
    'cooked_potato',
    'egg',
  ]);
  const color = mixColors(
    binder?.appearance.fillColor ?? '#E8B45C',
    '#E89A2E',
    0.55,
  );
  const choppedFoods = getMainFoods(fillings)
    .slice(0, MAX_PATTY_FOOD_COUNT)
    .map(food => overrideAppearance(food, { shape: 'fleck' }));
  const patty = addShadow(
    [
      fillShape(
        repeatShape(createRoundedRect(40, 37, 34), [{ x: 0, y: 5 }]),
        mixColors(color, '#9A4A10', 0.6),
      ),
      fillShape(
        repeatShape(createBlob(40, 34, 0.03), [{ x: 0, y: -2 }]),
        color,
      ),
      fillShape(
        repeatShape(createScallop(31, 25, 11), [{ x: 0, y: -2 }]),
        mixColors(color, '#BC6216', 0.45),
      ),
      ...drawBrowning(color, { radiusX: 30, radiusY: 23 }, 6, 0.5),
      ...drawToppings(
        { ...fillings, foods: choppedFoods, pieceScale: 1.1 },
        { radiusX: 33, radiusY: 26 },
        0.6,
      ),
    ],
    3,
  );
  return [
    ...drawGlazedPlate(GLAZE_COLORS.green),
    ...[
      { x: 2, y: -37 },
      { x: -37, y: 12 },
      { x: 29, y: 25 },
    ].flatMap(placement => repeatLayers(patty, [placement])),
  ];
}

export function drawLettuceCups(scene: Scene): Layer[] {
  const [leaves, fillings] = extractFood(scene, [
    'salad_leaf',
    'cabbage',
    'leafy_green',
  ]);
  if (!leaves) {
    return drawPlatedMeal(scene);
  }
  const { fillColor } = leaves.appearance;
  const veins = repeatShape(parseShape('M0,0 L9,1'), arrangeInRing(9, 23, 180));
  const cup = [
    fillShape(createScallop(39, 35, 13), fillColor),
    fillShape(createBlob(31, 27), lightenColor(fillColor, 0.45)),
    strokeShape(veins, lightenColor(fillColor, 0.45), 2.4),
    ...drawMixture(scalePieces(fillings, 0.62), { radiusX: 28, radiusY: 23 }),
  ];
  return [
    ...drawPlate(),
    ...addShadow(repeatLayers(cup, arrangeInRing(3, 45)), 3),
  ];
}
