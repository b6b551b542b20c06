import type { FoodGroup, FoodRef } from '../../../domain/foods/types';
import { drawBase, drawBrowning, drawMeltedCheese } from './bases';
import { darkenColor, lightenColor, mixColors } from './colors';
import {
  BASE_GROUPS,
  CHEESE_GROUPS,
  drawMixture,
  drawServing,
  drawToppings,
  SAUCE_GROUPS,
  SPREAD_GROUPS,
} from './contents';
import {
  createCircle,
  createRoundedRect,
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
import { sortColors } from './pieces';
import {
  type Area,
  arrangeInRing,
  createOutline,
  createRoundArea,
  insetArea,
} from './placements';
import { extractFood, hasFood, scalePieces, type Scene } from './scene';
import {
  drawBakingDish,
  drawGlazedPlate,
  drawTray,
  GLAZE_COLORS,
  PARCHMENT_COLOR,
} from './vessels';

const OVEN_AREA: Area = { radiusX: 79, radiusY: 63, isRectangular: true };
const CRUST_COLOR = '#E5AC5A';
const BAKED_TOP_COLOR = '#F7D57E';

/** Vegetables that can hold a stuffing, best first. */
const SHELL_GROUPS: FoodGroup[] = [
  'pepper',
  'squash',
  'soft_vegetable',
  'potato',
  'cooked_potato',
  'mushroom',
  'tomato',
  'avocado',
  'root',
  'cabbage',
];

const MASH_TOP = parseShape(
  'M-54,-62 L28,-62 Q42,-52 32,-38 Q40,-22 27,-12 Q35,4 22,14 Q30,32 16,40 Q24,56 8,61 L-54,61 Q-78,60 -78,37 L-78,-38 Q-78,-61 -54,-62',
);
const MASH_RIDGE = parseShape(
  'M-36,0 Q-27,-6 -18,0 Q-9,6 0,0 Q9,-6 18,0 Q27,6 36,0',
);
const PEPPER_OUTLINE = parseShape(
  'M0,-46 C22,-60 40,-44 37,-12 C36,20 34,54 12,51 Q0,56 -12,51 C-34,54 -36,20 -37,-12 C-40,-44 -22,-60 0,-46',
);
const PEPPER_STALK = strokeShape(
  parseShape('M-7,-46 L7,-46 M0,-46 Q-1,-56 5,-59'),
  '#4B8236',
  7,
);

function drawRoastedPieces(scene: Scene, area: Area): Layer[] {
  return hasFood(scene, [...BASE_GROUPS, ...SAUCE_GROUPS])
    ? drawMixture(scene, area)
    : [
        ...drawBrowning(PARCHMENT_COLOR, area, 12, 1.5),
        ...drawToppings(scene, area, 0.9),
      ];
}

export function drawTraybake(scene: Scene): Layer[] {
  return [
    ...drawTray(scene.colorScheme),
    ...drawServing(scalePieces(scene, 1.05), OVEN_AREA, drawRoastedPieces),
  ];
}

/** Draws a forked top of mash, with one end uncovered to show the filling. */
function drawMashTop({ appearance }: FoodRef, fillings: Scene): Layer[] {
  const [sauce, pieces] = extractFood(fillings, SAUCE_GROUPS);
  const fillingArea = { radiusX: 30, radiusY: 60, isRectangular: true };
  const ridges = repeatShape(
    MASH_RIDGE,
    [-48, -32, -16, 0, 16, 32, 48].map(y => ({ x: -27 - y * 0.08, y })),
  );
  return [
    fillShape(
      createOutline(OVEN_AREA),
      sauce?.appearance.fillColor ?? fillings.styleColors.stew,
    ),
    ...repeatLayers(drawToppings(scalePieces(pieces, 0.85), fillingArea, 1), [
      { x: 47, y: 0 },
    ]),
    ...addShadow(
      [
        fillShape(
          MASH_TOP,
          mixColors(appearance.fillColor, BAKED_TOP_COLOR, 0.4),
        ),
      ],
      3,
    ),
    strokeShape(ridges, '#E3A94E', 5.5),
    strokeShape(
      repeatShape(ridges, [{ x: 0, y: -3 }]),
      lightenColor(appearance.fillColor, 0.4),
      3,
    ),
  ];
}

export function drawGratin(scene: Scene): Layer[] {
  const dish = [
    ...drawBakingDish(GLAZE_COLORS.blue),
    fillShape(createOutline(insetArea(OVEN_AREA, -1.5)), '#C97F35'),
  ];
  const [mash, withoutMash] = extractFood(scene, ['mash']);
  if (mash) {
    return [...dish, ...drawMashTop(mash, withoutMash)];
  }
  const [cheese, withoutCheese] = extractFood(scene, CHEESE_GROUPS);
  const [sauce, fillings] = extractFood(withoutCheese, SAUCE_GROUPS);
  dish.push(
    fillShape(
      createOutline(insetArea(OVEN_AREA, 1.5)),
      sauce?.appearance.fillColor ?? CRUST_COLOR,
    ),
  );
  if (!cheese) {
    return [...dish, ...drawMixture(fillings, insetArea(OVEN_AREA, 3))];
  }
  const [base, toppings] = extractFood(fillings, [
    ...BASE_GROUPS,
    'gnocchi',
    'potato',
  ]);
  return [
    ...dish,
    ...(base ? drawBase(base, insetArea(OVEN_AREA, 3), scene.pieceScale) : []),
    ...drawMeltedCheese(cheese, insetArea(OVEN_AREA, base ? 17 : 2)),
    ...drawToppings(
      scalePieces(toppings, 0.9),
      insetArea(OVEN_AREA, 4),
      base ? 0.26 : 0.42,
    ),
  ];
}

export function drawTart(scene: Scene): Layer[] {
  const [, withoutPastry] = extractFood(scene, ['pastry']);
  const [, withoutEgg] = extractFood(withoutPastry, ['egg']);
  const [sauce, toppings] = extractFood(withoutEgg, SPREAD_GROUPS);
  const fillingColor = sauce?.appearance.fillColor ?? '#FBE3A0';
  const fillingArea = createRoundArea(59);
  return [
    ...drawGlazedPlate(GLAZE_COLORS.navy),
    ...addShadow(
      [
        fillShape(
          repeatShape(createCircle(11), arrangeInRing(22, 66)),
          CRUST_COLOR,
        ),
      ],
      3,
    ),
    strokeShape(
      repeatShape(parseShape('M0,0 L5,0'), arrangeInRing(22, 67)),
      lightenColor(CRUST_COLOR, 0.4),
      4,
    ),
    fillShape(createCircle(64), darkenColor(CRUST_COLOR, 0.22)),
    fillShape(createCircle(61.5, 0.4, 1), fillingColor),
    ...drawBrowning(fillingColor, fillingArea, 8, 0.8),
    ...drawToppings(scalePieces(toppings, 0.9), fillingArea, 0.62),
  ];
}

export function drawStuffedVegetables(scene: Scene): Layer[] {
  const [shell, stuffing] = extractFood(scene, SHELL_GROUPS);
  if (!shell) {
    return drawGratin(scene);
  }
  const [skinColor, fleshColor] = sortColors(shell.appearance);
  const isPepper = shell.group === 'pepper';
  const half = [
    fillShape(
      isPepper ? PEPPER_OUTLINE : createRoundedRect(36, 55, 36),
      skinColor,
    ),
    ...(isPepper ? [PEPPER_STALK] : []),
    fillShape(
      createRoundedRect(30, isPepper ? 43 : 49, 28),
      isPepper ? darkenColor(skinColor, 0.3) : fleshColor,
    ),
    ...drawMixture(scalePieces(stuffing, 0.7), { radiusX: 26, radiusY: 39 }),
  ];
  const placements = [
    { x: -40, y: 2, rotation: -7 },
    { x: 40, y: 1, rotation: 8 },
  ];
  return [
    ...drawBakingDish(GLAZE_COLORS.navy),
    ...addShadow(repeatLayers(half, placements), 3),
  ];
}
