import { repeatShape } from './geometry';
import { fillShape, type Layer } from './layers';

interface DetailLevel {
  /** The scale of one piece of food. Larger pieces are fewer. */
  pieceScale: number;
  /** A blur is approximated by translucent copies at these scales, because filters are not portable. */
  shadowScales: number[];
  /** The alpha of each copy, as two hexadecimal digits. */
  shadowAlpha: string;
  hasShading: boolean;
}

const THUMBNAIL_DETAIL: DetailLevel = {
  pieceScale: 1.65,
  shadowScales: [1.02],
  shadowAlpha: '20',
  hasShading: false,
};
const CARD_DETAIL: DetailLevel = {
  pieceScale: 1.35,
  shadowScales: [1.065, 1.035, 1.005, 0.975],
  shadowAlpha: '0B',
  hasShading: true,
};
export const FULL_DETAIL: DetailLevel = {
  pieceScale: 1.12,
  shadowScales: [1.075, 1.06, 1.045, 1.03, 1.015, 1, 0.985, 0.97],
  shadowAlpha: '06',
  hasShading: true,
};

/** Each path is a native view, so a picture of `size` points gets only the paths that are visible at that size. */
export function getDetailLevel(size: number): DetailLevel {
  if (size < 72) {
    return THUMBNAIL_DETAIL;
  }
  return size < 150 ? CARD_DETAIL : FULL_DETAIL;
}

export function applyDetailLevel(
  layers: Layer[],
  { shadowScales, shadowAlpha, hasShading }: DetailLevel,
): Layer[] {
  return layers.flatMap(layer => {
    if (layer.role === 'soft_shadow') {
      return shadowScales.map(scale =>
        fillShape(
          repeatShape(layer.shape, [{ x: 1, y: 5.5 }], scale),
          layer.color + shadowAlpha,
        ),
      );
    }
    return layer.role === 'shading' && !hasShading ? [] : layer;
  });
}
