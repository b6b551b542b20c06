import type { ColorScheme } from '../../../theme/tokens';
import { darkenColor, lightenColor, mixColors } from './colors';
import {
  createArc,
  createCircle,
  createDots,
  createRoundedRect,
  parseShape,
  repeatShape,
  type Shape,
} from './geometry';
import {
  addShadow,
  fillShape,
  type Layer,
  repeatLayers,
  strokeShape,
} from './layers';

export const GLAZE_COLORS = {
  blue: '#4C7F94',
  green: '#5F8C74',
  red: '#BD4B2D',
  navy: '#3F5F86',
};

export const PORCELAIN_COLOR = '#FFFDF9';
const PORCELAIN_SHADE_COLOR = '#F1EADF';
export const PARCHMENT_COLOR = '#FAF0DA';
const WOOD_COLOR = '#A9703F';
const GLINT_COLOR = '#FFFFFF47';
const SHADOW_COLOR = '#2B1405';
const PAN_FLOOR_COLOR = '#4A403A';

/** Cast iron is lighter in the dark scheme, where it would otherwise match the background. */
const IRON_COLORS: Record<ColorScheme, string> = {
  light: '#2E2825',
  dark: '#8F8279',
};

function drawBody(outline: Shape, color: string): Layer[] {
  return [
    { ...fillShape(outline, SHADOW_COLOR), role: 'soft_shadow' },
    fillShape(outline, color),
  ];
}

/** Draws the inner wall of a vessel, of which the floor leaves a thin crescent visible. */
function drawWall(radius: number, color: string): Layer {
  return { ...fillShape(createCircle(radius), color), role: 'shading' };
}

/** Returns `handle` and its copy on the opposite side of the origin. */
function createHandlePair(handle: string, rotation = 0): Shape {
  return repeatShape(parseShape(handle), [
    { x: 0, y: 0, rotation },
    { x: 0, y: 0, rotation: rotation + 180 },
  ]);
}

function drawGlint(radius: number): Layer {
  return strokeShape(
    [...createArc(radius, 200, 42), ...createArc(radius, 248, 5)],
    GLINT_COLOR,
    2,
  );
}

export function drawWok(colorScheme: ColorScheme): Layer[] {
  const ironColor = IRON_COLORS[colorScheme];
  return [
    strokeShape(
      createHandlePair('M82,-16 C109,-19 109,19 82,16', -32),
      ironColor,
      6,
    ),
    ...drawBody(createCircle(87), ironColor),
    drawWall(81, '#3A322D'),
    fillShape(createCircle(78, 1, 2.5), PAN_FLOOR_COLOR),
    drawGlint(84),
  ];
}

export function drawFryingPan(colorScheme: ColorScheme): Layer[] {
  const ironColor = IRON_COLORS[colorScheme];
  return [
    strokeShape(parseShape('M55,55 L70,70'), ironColor, 13),
    ...addShadow([strokeShape(parseShape('M71,71 L91,91'), WOOD_COLOR, 18)]),
    strokeShape(createDots('90,90'), darkenColor(WOOD_COLOR, 0.7), 6),
    ...drawBody(createCircle(84), ironColor),
    drawWall(78, '#3A322D'),
    fillShape(createCircle(75, 1, 2), PAN_FLOOR_COLOR),
    drawGlint(81),
  ];
}

export function drawBowl(
  color: string,
  liningColor = PORCELAIN_COLOR,
): Layer[] {
  return [
    ...drawBody(createCircle(87), color),
    drawWall(80, darkenColor(liningColor, 0.12)),
    fillShape(createCircle(78, 0.7, 1.8), liningColor),
    drawGlint(83.5),
  ];
}

export function drawPot(color: string): Layer[] {
  return [
    strokeShape(
      createHandlePair('M82,-17 C104,-19 104,19 82,17'),
      mixColors(color, '#000000', 0.14),
      8,
    ),
    ...drawBowl(color),
  ];
}

export function drawSaladBowl(): Layer[] {
  return drawBowl(WOOD_COLOR, '#E9C596');
}

export function drawPlate(): Layer[] {
  return [
    ...drawBody(createCircle(90), PORCELAIN_COLOR),
    strokeShape(createCircle(83.5), GLAZE_COLORS.blue, 1.7),
    fillShape(createCircle(64), '#E8DFD1'),
    fillShape(createCircle(62.6, 0.5, 1.3), PORCELAIN_SHADE_COLOR),
  ];
}

/** Draws a coloured plate, on which pale food has more contrast than on porcelain. */
export function drawGlazedPlate(color: string): Layer[] {
  return [
    ...drawBody(createCircle(90), lightenColor(color, 0.22)),
    fillShape(createCircle(82), color),
    drawGlint(86),
  ];
}

export function drawBoard(): Layer[] {
  const edgeColor = darkenColor(WOOD_COLOR, 0.3);
  return [
    ...addShadow([strokeShape(parseShape('M58,58 L85,85'), edgeColor, 25)], 3),
    strokeShape(createDots('85,85'), darkenColor(WOOD_COLOR, 0.9), 8),
    ...drawBody(createCircle(90), edgeColor),
    fillShape(createCircle(85), WOOD_COLOR),
    strokeShape(
      parseShape(
        'M-72,38 L38,-72 M-62,54 L54,-62 M-30,76 L76,-30 M-79,-4 L-4,-79 M10,80 L80,10',
      ),
      darkenColor(WOOD_COLOR, 0.16),
      1.4,
    ),
  ];
}

export function drawTray(colorScheme: ColorScheme): Layer[] {
  const ironColor = IRON_COLORS[colorScheme];
  const parchment = [fillShape(createRoundedRect(82, 66, 4), PARCHMENT_COLOR)];
  return [
    strokeShape(
      createHandlePair('M88,-24 Q100,-24 100,-14 L100,14 Q100,24 88,24'),
      ironColor,
      5,
    ),
    ...drawBody(createRoundedRect(92, 77, 18), ironColor),
    fillShape(createRoundedRect(87, 72, 13), PAN_FLOOR_COLOR),
    ...repeatLayers(parchment, [{ x: 0, y: 0, rotation: -2.5 }]),
  ];
}

export function drawBakingDish(color: string): Layer[] {
  return [
    fillShape(
      createRoundedRect(102, 24, 11),
      mixColors(color, '#000000', 0.14),
    ),
    ...drawBody(createRoundedRect(91, 75, 34), color),
    fillShape(createRoundedRect(84, 68, 28), PORCELAIN_SHADE_COLOR),
    strokeShape(
      parseShape('M-87.5,-34 C-88,-60 -76,-71 -52,-71.5'),
      GLINT_COLOR,
      2,
    ),
  ];
}
