import { drawBase } from './bases';
import { lightenColor, mixColors } from './colors';
import {
  BASE_GROUPS,
  drawGarnish,
  drawMixture,
  drawServing,
  drawToppings,
  getMainFoods,
} from './contents';
import { drawPiece } from './cutShapes';
import {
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
  arrangeInRing,
  countCircles,
  createRoundArea,
  scatterInArea,
} from './placements';
import { extractFood, scalePieces, type Scene } from './scene';
import { drawBowl, drawPlate, drawSaladBowl, GLAZE_COLORS } from './vessels';

const BOWL_AREA = createRoundArea(74);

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
  const leaf = drawPiece(leaves.appearance);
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
  const sectors = foods.flatMap(({ appearance }, index) => {
    const sector = placements.slice(
      Math.round(index * piecesPerFood),
      Math.round((index + 1) * piecesPerFood),
    );
    return addShadow(
      repeatLayers(drawPiece(appearance), sector, scene.pieceScale),
    );
  });
  return [
    ...drawBowl(GLAZE_COLORS.navy),
    ...(base ? drawBase(base.appearance, BOWL_AREA, scene.pieceScale) : []),
    ...sectors,
    ...drawGarnish(toppings, BOWL_AREA),
  ];
}

function chopFood(food: FoodRef): FoodRef {
  return { ...food, appearance: { ...food.appearance, shape: 'cube' } };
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
  const crustColor = mixColors(
    binder?.appearance.fillColor ?? '#E8B45C',
    '#E8A23A',
    0.55,
  );
  const patty = [
    fillShape(
      createScallop(34, 34, 15),
      mixColors(crustColor, '#A85614', 0.55),
    ),
    fillShape(createBlob(29.5, 29.5), crustColor),
    fillShape(createBlob(21, 20, 0.2), mixColors(crustColor, '#C26A1A', 0.4)),
    ...drawToppings(
      { ...fillings, foods: fillings.foods.map(chopFood), pieceScale: 0.42 },
      createRoundArea(27),
      0.34,
    ),
  ];
  return [
    ...drawPlate(),
    ...addShadow(repeatLayers(patty, arrangeInRing(3, 42)), 3),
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
