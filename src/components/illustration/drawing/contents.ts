import { isMainCategory } from '../../../domain/foods/categoryDefaults';
import type { CutShape, FoodGroup, FoodRef } from '../../../domain/foods/types';
import { drawBase } from './bases';
import { darkenColor, mixColors } from './colors';
import {
  createBlob,
  createScallop,
  parseShape,
  type Placement,
} from './geometry';
import {
  addShadow,
  fillShape,
  type Layer,
  repeatLayers,
  strokeShape,
} from './layers';
import { drawPiece, drawWholePiece, overrideAppearance } from './pieces';
import {
  type Area,
  countCircles,
  insetArea,
  interleavePlacements,
  scatterInArea,
} from './placements';
import { extractFood, type Scene } from './scene';

export const BASE_GROUPS: FoodGroup[] = [
  'rice',
  'noodle',
  'long_pasta',
  'short_pasta',
  'grain_dish',
  'whole_grain',
  'couscous',
  'porridge_grain',
  'mash',
];
export const SAUCE_GROUPS: FoodGroup[] = [
  'saucy_dish',
  'soup',
  'cooking_sauce',
  'tinned_tomato',
  'sauced_bean',
];
export const SPREAD_GROUPS: FoodGroup[] = [
  ...SAUCE_GROUPS,
  'stir_in_sauce',
  'cooking_paste',
];
export const CHEESE_GROUPS: FoodGroup[] = ['melting_cheese', 'hard_cheese'];

/** Foods of these groups dissolve in a dish. */
const INVISIBLE_GROUPS: FoodGroup[] = [
  'stock',
  'wine',
  'vinegar',
  'fat',
  'flour',
  'sweetener',
  'baking',
  'stir_fry_sauce',
  'cooking_sauce',
  'cooking_paste',
  'cream',
];

/** Leaves lie under other pieces, and small pieces on top of them. */
const Z_INDEXES: Partial<Record<CutShape, number>> = {
  leaf: -1,
  strip: 1,
  shred: 2,
  ring: 2,
  bean: 2,
  pea: 3,
  crumb: 3,
};

const PIECE_RADIUS = 12;
const SEASONING_FLECK = parseShape('M-.7,0 L.7,0 M4,4 L4.2,4');

function isCondiment({ category }: FoodRef): boolean {
  return !isMainCategory(category);
}

export function getMainFoods({ foods }: Scene): FoodRef[] {
  return foods.filter(food => !isCondiment(food));
}

/** Divides `placements` among the main foods. All pieces of one food share their layers. */
export function drawPieces(scene: Scene, placements: Placement[]): Layer[] {
  const foods = getMainFoods(scene).sort(
    (first, second) =>
      (Z_INDEXES[first.appearance.shape] ?? 0) -
      (Z_INDEXES[second.appearance.shape] ?? 0),
  );
  if (foods.length === 0) {
    return [];
  }
  return interleavePlacements(placements, foods.length).flatMap(
    (group, index) =>
      addShadow(repeatLayers(drawPiece(foods[index]), group, scene.pieceScale)),
  );
}

/** Draws the visible sauces and spices, and the style's seasoning. */
export function drawGarnish(
  { foods, pieceScale, styleColors }: Scene,
  area: Area,
): Layer[] {
  const innerArea = insetArea(area, 9);
  const condiments = foods.filter(
    food => isCondiment(food) && !INVISIBLE_GROUPS.includes(food.group),
  );
  return [
    ...condiments.flatMap((food, index) =>
      repeatLayers(
        drawPiece(food),
        scatterInArea(countCircles(area, 36), innerArea, 50 + 77 * index),
        pieceScale * 0.7,
      ),
    ),
    ...repeatLayers(
      [strokeShape(SEASONING_FLECK, styleColors.seasoning, 1.3)],
      scatterInArea(countCircles(area, 17 * pieceScale), innerArea, 20),
      pieceScale,
    ),
  ];
}

/** Scatters the foods so that they cover about the fraction `coverage` of `area`. */
export function drawToppings(
  scene: Scene,
  area: Area,
  coverage: number,
): Layer[] {
  const pieceRadius = PIECE_RADIUS * scene.pieceScale;
  const pieceCount = Math.max(
    getMainFoods(scene).length,
    Math.round(coverage * countCircles(area, pieceRadius)),
  );
  return [
    ...drawPieces(
      scene,
      scatterInArea(pieceCount, insetArea(area, pieceRadius * 0.78)),
    ),
    ...drawGarnish(scene, area),
  ];
}

/** Draws a darker tier of pieces, which fills the gaps between the pieces above it. */
function drawLowerTier(scene: Scene, area: Area): Layer[] {
  const foods = getMainFoods(scene).slice(0, 4);
  const pieceRadius = PIECE_RADIUS * scene.pieceScale;
  const placements = scatterInArea(
    countCircles(area, pieceRadius),
    insetArea(area, pieceRadius * 0.9),
    200,
  );
  return foods.flatMap((food, foodIndex) =>
    repeatLayers(
      [
        {
          ...drawPiece(food)[0],
          color: darkenColor(food.appearance.fillColor, 0.16),
        },
      ],
      placements.filter((_, index) => index % foods.length === foodIndex),
      scene.pieceScale,
    ),
  );
}

/** Fills `area` with the scene's base food, then its sauce, then pieces of its other foods. */
export function drawMixture(scene: Scene, area: Area): Layer[] {
  const [base, withoutBase] = extractFood(scene, BASE_GROUPS);
  const [sauce, toppings] = extractFood(withoutBase, SAUCE_GROUPS);

  if (base) {
    const toppingArea = insetArea(area, area.radiusY * (sauce ? 0.3 : 0.05));
    return [
      ...drawBase(base, area, scene.pieceScale),
      ...(sauce ? drawSauce(sauce, toppingArea) : []),
      ...drawToppings(
        toppings,
        toppingArea,
        getMainFoods(toppings).length > 1 ? 0.62 : 0.4,
      ),
    ];
  }
  if (sauce) {
    return [
      ...drawSauce(sauce, area),
      ...drawToppings(toppings, insetArea(area, 3), 0.75),
    ];
  }

  return [
    fillShape(
      createBlob(area.radiusX - 5, area.radiusY - 5, 0.1),
      `${scene.styleColors.broth}59`,
    ),
    ...drawLowerTier(scene, area),
    ...drawToppings(scene, area, getMainFoods(scene).length > 1 ? 0.9 : 0.6),
  ];
}

/** Draws the solid part of a sauce that is a food in itself, such as a curry or baked beans. */
export function drawSauceLumps(sauce: FoodRef, area: Area): Layer[] {
  if (isCondiment(sauce) || sauce.group === 'soup') {
    return [];
  }
  const { shape, fillColor } = sauce.appearance;
  const lump = overrideAppearance(sauce, {
    shape: shape === 'dollop' ? 'crumb' : shape,
    fillColor: mixColors(fillColor, '#FFC27A', 0.28),
  });
  const lumpCount = countCircles(area, shape === 'dollop' ? 18 : 14);
  return addShadow(
    repeatLayers(
      drawPiece(lump),
      scatterInArea(lumpCount, insetArea(area, 13)),
      1.1,
    ),
    1,
  );
}

export function drawSauce(sauce: FoodRef, { radiusX, radiusY }: Area): Layer[] {
  const pool = createScallop(radiusX + 2, radiusY + 2, 13);
  return [
    ...addShadow([fillShape(pool, sauce.appearance.fillColor)]),
    ...drawSauceLumps(sauce, { radiusX, radiusY }),
  ];
}

/** Draws a food that is served whole, such as a fillet, on the result of `drawSides` for the rest. */
export function drawServing(
  scene: Scene,
  area: Area,
  drawSides = drawMixture,
): Layer[] {
  const wholeFood = scene.foods.find(food => drawWholePiece(food).length > 0);
  if (!wholeFood) {
    return drawSides(scene, area);
  }
  const sides = {
    ...scene,
    foods: scene.foods.filter(food => food !== wholeFood),
  };
  const placements = [
    { x: -11, y: -17, rotation: -32 },
    { x: 11, y: 17, rotation: -26 },
  ];
  return [
    ...drawSides(sides, area),
    ...addShadow(repeatLayers(drawWholePiece(wholeFood), placements, 2.15), 3),
  ];
}
