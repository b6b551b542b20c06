import { drawBrowning, FRIED_EGG } from './bases';
import { darkenColor, lightenColor, mixColors } from './colors';
import {
  BASE_GROUPS,
  drawGarnish,
  drawMixture,
  drawSauceLumps,
  drawServing,
  drawToppings,
  getMainFoods,
  SPREAD_GROUPS,
} from './contents';
import {
  createArc,
  createBlob,
  createCircle,
  createDots,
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
import { drawFryingPan, drawPot, drawWok, GLAZE_COLORS } from './vessels';

const PAN_AREA = createRoundArea(70);
const COOKED_EGG_COLOR = '#FAD55C';

const EGG_CURD = [
  fillShape(createScallop(15, 12, 6), '#EDB232'),
  fillShape(
    repeatShape(createScallop(13, 10, 6), [{ x: -1, y: -1.5 }]),
    COOKED_EGG_COLOR,
  ),
  strokeShape(parseShape('M-7,-1 Q-4,-7 1,-4 Q4,-6 6,-3'), '#FFF0B0', 2.2),
];

function scrambleEggs(scene: Scene): Scene {
  const foods = scene.foods.map(food =>
    food.group === 'egg'
      ? overrideAppearance(food, {
          shape: 'crumb',
          fillColor: COOKED_EGG_COLOR,
        })
      : food,
  );
  return { ...scene, foods };
}

/** Fills a pan with liquid of `plainColor`, tinted by the scene's sauce, and floats the foods in it. */
function drawLiquid(
  scene: Scene,
  plainColor: string,
  coverage: number,
): Layer[] {
  const [sauce, withoutSauce] = extractFood(scene, [...SPREAD_GROUPS, 'cream']);
  const [base, toppings] = extractFood(withoutSauce, [
    ...BASE_GROUPS,
    'lentil',
  ]);
  const color = sauce
    ? mixColors(plainColor, sauce.appearance.fillColor, 0.7)
    : plainColor;
  const innerArea = createRoundArea(73 - 12 * scene.pieceScale);
  const basePlacements = scatterInArea(
    countCircles(innerArea, 14 * scene.pieceScale),
    innerArea,
    100,
  );
  const ripples = [
    ...createArc(67, 195, 50),
    ...createArc(66, 20, 28),
    ...repeatShape(
      createDots('0,0 5,3'),
      scatterInArea(11, createRoundArea(64), 65),
    ),
  ];
  return [
    fillShape(createCircle(75), darkenColor(color, 0.2)),
    fillShape(createCircle(73, 0.6, 1.6), color),
    strokeShape(ripples, lightenColor(color, 0.35), 2.6),
    ...(sauce ? drawSauceLumps(sauce, PAN_AREA) : []),
    ...(base
      ? repeatLayers(drawPiece(base), basePlacements, scene.pieceScale * 0.9)
      : []),
    ...drawToppings(toppings, createRoundArea(68), coverage),
  ];
}

export function drawStirFry(scene: Scene): Layer[] {
  return [
    ...drawWok(scene.colorScheme),
    ...drawMixture(scrambleEggs(scene), PAN_AREA),
  ];
}

export function drawPanFry(scene: Scene): Layer[] {
  return [
    ...drawFryingPan(scene.colorScheme),
    ...drawServing(scrambleEggs(scene), PAN_AREA),
  ];
}

export function drawSoup(scene: Scene): Layer[] {
  return [
    ...drawPot(GLAZE_COLORS.blue),
    ...drawLiquid(
      scalePieces(scrambleEggs(scene), 0.92),
      scene.styleColors.broth,
      0.52,
    ),
  ];
}

export function drawStew(scene: Scene): Layer[] {
  const isServedOnBase =
    hasFood(scene, ['saucy_dish']) && hasFood(scene, BASE_GROUPS);
  return [
    ...drawPot(GLAZE_COLORS.red),
    ...(isServedOnBase
      ? drawMixture(scene, createRoundArea(75))
      : drawLiquid(scene, scene.styleColors.stew, 0.75)),
  ];
}

export function drawFrittata(scene: Scene): Layer[] {
  const [, toppings] = extractFood(scene, ['egg']);
  const cuts = repeatShape(parseShape('M0,0 L73,0'), arrangeInRing(6, 0, 15));
  return [
    ...drawFryingPan(scene.colorScheme),
    fillShape(createCircle(76), '#DE9A35'),
    fillShape(createScallop(71, 71, 19), COOKED_EGG_COLOR),
    ...drawBrowning(COOKED_EGG_COLOR, PAN_AREA, 11, 0.8),
    ...drawToppings(scalePieces(toppings, 0.85), createRoundArea(66), 0.42),
    strokeShape(cuts, '#A8681F', 2 * scene.pieceScale),
  ];
}

export function drawScramble(scene: Scene): Layer[] {
  const [, toppings] = extractFood(scene, ['egg']);
  const curdArea = createRoundArea(68 - 11 * scene.pieceScale);
  const curdCount = countCircles(curdArea, 11.5 * scene.pieceScale);
  return [
    ...drawFryingPan(scene.colorScheme),
    fillShape(createBlob(60, 60, 0.12), '#E2A12B'),
    ...repeatLayers(
      EGG_CURD,
      scatterInArea(curdCount, curdArea, 90),
      scene.pieceScale,
    ),
    ...drawToppings(scalePieces(toppings, 0.8), createRoundArea(62), 0.34),
  ];
}

export function drawFriedEggs(scene: Scene): Layer[] {
  const [, sides] = extractFood(scene, ['egg']);
  return [
    ...drawFryingPan(scene.colorScheme),
    ...(getMainFoods(sides).length > 0 ? drawMixture(sides, PAN_AREA) : []),
    ...addShadow(repeatLayers(FRIED_EGG, arrangeInRing(2, 31, -40), 1)),
  ];
}

export function drawEggsInSauce(scene: Scene): Layer[] {
  const [, withoutEgg] = extractFood(scene, ['egg']);
  const [tomato, toppings] = extractFood(withoutEgg, ['tomato']);
  const sauceColor = tomato
    ? darkenColor(tomato.appearance.fillColor, 0.12)
    : scene.styleColors.stew;
  return [
    ...drawFryingPan(scene.colorScheme),
    ...drawLiquid(scalePieces(toppings, 0.85), sauceColor, 0.55),
    ...addShadow(repeatLayers(FRIED_EGG, arrangeInRing(3, 35, -70), 0.86)),
    ...drawGarnish({ ...scene, foods: [] }, PAN_AREA),
  ];
}
