import { applyDetailLevel, FULL_DETAIL } from './drawing/detailLevel';
import { createRoundedRect, parseShape, repeatShape } from './drawing/geometry';
import {
  addShadow,
  fillShape,
  getPathAttributes,
  type PathAttributes,
  repeatLayers,
  strokeShape,
} from './drawing/layers';
import { drawPlate, GLAZE_COLORS, PORCELAIN_COLOR } from './drawing/vessels';

const STRIPE_COLOR = '#D4633866';
const STRIPE_OFFSETS = [-64, -32, 0, 32, 64];
const STEEL_COLOR = '#B4BCC0';

const FORK_HEAD = parseShape(
  'M-98.5,-36 L-79.5,-36 Q-79,-23 -86,-19 L-86,10 L-92,10 L-92,-19 Q-99,-23 -98.5,-36',
);
const FORK_TINES = parseShape(
  'M-96.7,-56 L-96.7,-35 M-89,-56 L-89,-35 M-81.3,-56 L-81.3,-35',
);
const KNIFE_BLADE = parseShape(
  'M85,-55 Q85,-60 89,-57 Q100,-42 98,-6 Q97,-1 92,0 L92,10 L85,10',
);
const HANDLES = parseShape('M-89,12 L-89,56 M88.5,12 L88.5,56');

let cachedPaths: PathAttributes[] | undefined;

function createPaths(): PathAttributes[] {
  const stripes = repeatShape(
    createRoundedRect(8, 72, 1),
    STRIPE_OFFSETS.map(x => ({ x, y: 0 })),
  );
  const napkin = [
    fillShape(createRoundedRect(72, 72, 1), PORCELAIN_COLOR),
    fillShape(stripes, STRIPE_COLOR),
    fillShape(
      repeatShape(stripes, [{ x: 0, y: 0, rotation: 90 }]),
      STRIPE_COLOR,
    ),
  ];
  const layers = [
    ...addShadow(
      repeatLayers(napkin, [{ x: 0, y: 0, rotation: -9 }], 1.04),
      1.5,
    ),
    ...repeatLayers(drawPlate(), [{ x: 0, y: 0 }], 0.82),
    ...addShadow([fillShape([...FORK_HEAD, ...KNIFE_BLADE], STEEL_COLOR)]),
    strokeShape(FORK_TINES, STEEL_COLOR, 3.6),
    ...addShadow([strokeShape(HANDLES, GLAZE_COLORS.blue, 11)]),
  ];
  return applyDetailLevel(layers, FULL_DETAIL).map(getPathAttributes);
}

/** Returns the paths of an empty plate on a gingham napkin, between a fork and a knife. */
export function drawTableSetting(): PathAttributes[] {
  return (cachedPaths ??= createPaths());
}
