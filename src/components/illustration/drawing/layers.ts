import { type Placement, repeatShape, type Shape } from './geometry';

/** A shape in one colour. It is stroked if `strokeWidth` is positive, and filled otherwise. */
export interface Layer {
  shape: Shape;
  color: string;
  strokeWidth: number;
  /** How `applyDetailLevel` treats the layer. A `soft_shadow` is blurred; `shading` is omitted from thumbnails. */
  role?: 'soft_shadow' | 'shading';
}

/** The attributes of an SVG path. Its line caps and joins must be round. */
export interface PathAttributes {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** Path data is written in tenths of a drawing unit, so that it needs only integers. */
const PATH_SCALE = 10;

/** Covers drawing units from -104 to 104 on both axes. */
export const VIEW_BOX = '-1040 -1040 2080 2080';

const CONTACT_SHADOW_COLOR = '#3A1A0530';

export function fillShape(shape: Shape, color: string): Layer {
  return { shape, color, strokeWidth: 0 };
}

export function strokeShape(
  shape: Shape,
  color: string,
  strokeWidth: number,
): Layer {
  return { shape, color, strokeWidth };
}

/** Copies `layers` to each of `placements`. The copies are merged, so no layer is added. */
export function repeatLayers(
  layers: Layer[],
  placements: Placement[],
  scale = 1,
): Layer[] {
  return layers.map(({ shape, color, strokeWidth, role }) => ({
    shape: repeatShape(shape, placements, scale),
    color,
    strokeWidth: strokeWidth * scale,
    role,
  }));
}

/** Returns `layers` above a shadow of the first layer, `distance` units lower. */
export function addShadow(layers: Layer[], distance = 2): Layer[] {
  const { shape, strokeWidth } = layers[0];
  const shadowShape = repeatShape(shape, [{ x: distance * 0.4, y: distance }]);
  return [
    {
      shape: shadowShape,
      color: CONTACT_SHADOW_COLOR,
      strokeWidth,
      role: 'shading',
    },
    ...layers,
  ];
}

export function getPathAttributes({
  shape,
  color,
  strokeWidth,
}: Layer): PathAttributes {
  let pathData = '';
  for (const { prefix, x, y } of shape) {
    pathData += `${prefix}${Math.round(x * PATH_SCALE)} ${Math.round(y * PATH_SCALE)}`;
  }
  return {
    d: pathData,
    fill: strokeWidth > 0 ? 'none' : color,
    stroke: strokeWidth > 0 ? color : 'none',
    strokeWidth: Math.round(strokeWidth * PATH_SCALE),
  };
}

export function renderPathsSvg(paths: PathAttributes[], size: number): string {
  const elements = paths.map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${VIEW_BOX}" stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</svg>`;
}
