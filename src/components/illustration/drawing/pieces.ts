import { isMeatOrFish } from '../../../domain/foods/categoryDefaults';
import type { FoodAppearance, FoodRef } from '../../../domain/foods/types';
import { darkenColor, getBrightness, lightenColor, mixColors } from './colors';
import {
  CATEGORY_CUT_PARTS,
  CUT_PARTS,
  type Paint,
  type Part,
  WHOLE_PARTS,
} from './cutShapes';
import type { Layer } from './layers';

/** Returns the two colours of a food, darker first. A skin or a crust is darker than the flesh. */
export function sortColors({
  fillColor,
  accentColor,
}: FoodAppearance): [string, string] {
  return getBrightness(fillColor) < getBrightness(accentColor)
    ? [fillColor, accentColor]
    : [accentColor, fillColor];
}

const PAINTS: Record<Paint, (appearance: FoodAppearance) => string> = {
  fill: ({ fillColor }) => fillColor,
  accent: ({ accentColor }) => accentColor,
  shade: ({ fillColor }) => darkenColor(fillColor, 0.2),
  sheen: ({ fillColor }) => lightenColor(fillColor, 0.18),
  highlight: ({ fillColor }) => lightenColor(fillColor, 0.4),
  skin: appearance => sortColors(appearance)[0],
  flesh: appearance => sortColors(appearance)[1],
  seed: appearance => mixColors(...sortColors(appearance), 0.6),
  sear: ({ fillColor }) => darkenColor(fillColor, 0.36),
  crust: ({ accentColor }) => mixColors(accentColor, '#E58A3F', 0.5),
  bone: () => '#FBF3E2',
};

function paintParts(parts: Part[], appearance: FoodAppearance): Layer[] {
  return parts.map(([paint, shape, strokeWidth = 0]) => ({
    shape,
    color: PAINTS[paint](appearance),
    strokeWidth,
  }));
}

/** Draws one piece of a food at the origin. */
export function drawPiece({ category, appearance }: FoodRef): Layer[] {
  const parts =
    CATEGORY_CUT_PARTS[category]?.[appearance.shape] ??
    CUT_PARTS[appearance.shape];
  return paintParts(parts, appearance);
}

/** Draws a whole fillet, chop, sausage or baked portion at the origin. Other foods have no layers. */
export function drawWholePiece(food: FoodRef): Layer[] {
  const { group, appearance } = food;
  if (group === 'baked_dish' && appearance.shape !== 'tube') {
    return drawPiece(food);
  }
  const isServedWhole = isMeatOrFish(food) && group !== 'cured_meat';
  return isServedWhole
    ? paintParts(WHOLE_PARTS[appearance.shape] ?? [], appearance)
    : [];
}

export function overrideAppearance(
  food: FoodRef,
  overrides: Partial<FoodAppearance>,
): FoodRef {
  return { ...food, appearance: { ...food.appearance, ...overrides } };
}
