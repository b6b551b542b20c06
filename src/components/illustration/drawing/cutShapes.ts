import type { CutShape, FoodAppearance } from '../../../domain/foods/types';
import { darkenColor, lightenColor } from './colors';
import {
  createCircle,
  createDots,
  createEllipse,
  createScallop,
  parseShape,
  type Shape,
} from './geometry';
import type { Layer } from './layers';

const PAINTS = {
  fill: ({ fillColor }) => fillColor,
  accent: ({ accentColor }) => accentColor,
  shade: ({ fillColor }) => darkenColor(fillColor, 0.2),
  highlight: ({ fillColor }) => lightenColor(fillColor, 0.4),
  bone: () => '#FBF3E2',
} satisfies Record<string, (appearance: FoodAppearance) => string>;

/** A part with a `strokeWidth` is stroked; one without is filled. */
type Part = [paint: keyof typeof PAINTS, shape: Shape, strokeWidth?: number];

const NOODLE_STRANDS = parseShape(
  'M-13,-3 C-7,-14 -2,4 4,-5 Q8,-10 12,-5 M-12,6 C-6,-5 -1,13 5,4 Q9,-1 13,4',
);
const RASHER_CURVE = parseShape(
  'M-15,-4 C-5,-13 3,2 15,-7 L16,4 C4,13 -4,-2 -14,7',
);

/** One piece of each cut, about 12 units in radius. The first part is the silhouette. */
const CUT_PARTS: Record<CutShape, Part[]> = {
  chunk: [
    [
      'accent',
      parseShape(
        'M-12,-3 Q-11,-11 -2,-10 Q13,-11 13,-2 Q13,11 3,10 Q-14,12 -12,-3',
      ),
    ],
    [
      'fill',
      parseShape(
        'M-12,-3 Q-11,-11 -2,-10 Q12,-11 11.5,-3 Q11,7 2,7 Q-13,9 -12,-3',
      ),
    ],
    ['accent', parseShape('M-7,-3 L-4,3 M-2,-6 L2,3 M4,-6 L7,0'), 1.7],
  ],
  cube: [
    [
      'accent',
      parseShape(
        'M-5,-8 L5,-8 Q9,-8 9,-4 L9,5 Q9,9 5,9 L-4,9 Q-8,9 -8,5 L-8,-5',
      ),
    ],
    [
      'fill',
      parseShape(
        'M-5,-8 L3,-8 Q6,-8 6,-5 L6,3 Q6,6 3,6 L-5,6 Q-8,6 -8,3 L-8,-5 Q-8,-8 -5,-8',
      ),
    ],
    ['highlight', parseShape('M-5,-1 L-5,-5 L0,-5'), 1.5],
  ],
  disc: [
    ['fill', createDots('0,0'), 20],
    ['accent', createDots('0,0'), 14.5],
    ['highlight', createDots('0,-3.4 3.2,-1 2,2.8 -2,2.8 -3.2,-1'), 2],
  ],
  half_disc: [
    [
      'fill',
      parseShape(
        'M-11,-6 L11,-6 Q13,-6 13,-4 C11,12 -11,12 -13,-4 Q-13,-6 -11,-6',
      ),
    ],
    ['accent', parseShape('M-10.5,-6 L10.5,-6 C10,9 -10,9 -10.5,-6')],
    ['highlight', parseShape('M-4,-3 L-5,-2 M0,-1.5 L0,0 M4,-3 L5,-2'), 1.6],
  ],
  floret: [
    ['shade', createDots('-7,0 7,0 -4,-6 4,-6'), 12.5],
    ['accent', parseShape('M0,11 L0,6 L-4,1 M0,6 L4,1'), 5],
    ['fill', createDots('-7.3,-1.2 6.7,-1.2 -4,-6.6 3.7,-6.6 0,-2'), 11.2],
    ['highlight', createDots('-8,-2 -4,-8 -2,-3 3,-8 7,-3'), 1.7],
  ],
  strip: [
    ['fill', parseShape('M-13,5 C-9,-6 8,-6 13,4'), 6.5],
    ['accent', parseShape('M-8,-1 Q-2,-6 5,-3'), 1.7],
  ],
  baton: [
    ['fill', parseShape('M-12,-5 L11,-3 M-10,4 L12,6'), 6.4],
    ['accent', parseShape('M-9,-5.4 L6,-4 M-6,3.8 L9,5'), 1.7],
  ],
  shred: [
    [
      'fill',
      parseShape('M-12,-4 Q-2,-11 10,-7 M-11,3 Q1,2 12,-2 M-7,9 Q3,11 11,5'),
      3.6,
    ],
    ['accent', parseShape('M-9,-8 Q-2,-1 8,-3 M-11,7 Q-2,2 7,9'), 2.6],
  ],
  leaf: [
    ['fill', parseShape('M-13,0 C-11,-14 8,-12 16,0 C8,12 -11,14 -13,0')],
    [
      'accent',
      parseShape('M-16,0 L10,0 M-1,-5 L-7,0 L-1,5 M5,-4 L0,0 L5,4'),
      1.2,
    ],
  ],
  wedge: [
    ['fill', parseShape('M-14,-6 Q0,-3 14,-6 C14,13 -14,13 -14,-6')],
    [
      'accent',
      parseShape('M-11,-5.4 Q0,-3.6 11,-5.4 C10,8.5 -10,8.5 -11,-5.4'),
    ],
    ['highlight', parseShape('M-4,-2 L-6,0 M0,-1 L0,2 M4,-2 L6,0'), 1.5],
  ],
  ring: [
    ['fill', [...createCircle(6.5, -4, -3), ...createCircle(4, 8, 6)], 3.4],
    ['accent', [...createCircle(5, -4, -3), ...createCircle(2.6, 8, 6)], 1.3],
  ],
  ball: [
    ['shade', createDots('0,0'), 19],
    ['fill', createDots('-.7,-.9'), 16.6],
    ['accent', parseShape('M-5,-1 Q-5,-5 -1,-5.5'), 2.4],
  ],
  pea: [
    ['fill', createDots('-7,-5 2,-8 8,1 -1,1 -6,8'), 7.6],
    ['accent', createDots('-8,-6 1,-9 7,0 -2,0 -7,7'), 2.6],
  ],
  bean: [
    [
      'fill',
      parseShape('M-9,-3 Q-8,-8 -3,-8 M6,-6 Q10,-3 8,2 M-5,6 Q-1,10 3,7'),
      7,
    ],
    [
      'accent',
      parseShape(
        'M-9,-5 Q-8,-8 -6,-8.5 M8,-5.5 Q10,-3 9.6,-1 M-3,8.5 Q-1,10 1,9',
      ),
      1.6,
    ],
  ],
  prawn: [
    [
      'fill',
      parseShape(
        'M8,-11 C-16,-19 -20,15 4,12 L4,7 C-7,7 -7,-4 6,-1 Q13,-5 8,-11',
      ),
    ],
    ['accent', parseShape('M2,9.5 Q6,2 12,4 L9,9 L12,14 Q6,16 2,9.5')],
    [
      'accent',
      parseShape('M1,-11 L1,-3 M-7,-9 L-3,-2 M-11,-1 L-5,1 M-8,8 L-3,5'),
      1.5,
    ],
  ],
  fillet: [
    [
      'shade',
      parseShape('M-15,-6 Q0,-10 14,-6 Q18,0 15,6 Q0,10 -14,8 Q-18,1 -15,-6'),
    ],
    [
      'fill',
      parseShape(
        'M-15,-6 Q0,-10 14,-6 Q17,-1 14.5,4.4 Q0,8 -14,6 Q-17.4,0 -15,-6',
      ),
    ],
    [
      'accent',
      parseShape(
        'M-11,-5 Q-6,-1 -10,4.5 M-5,-6 Q0,-1 -4,5 M1,-6 Q6,-1 2,4.6 M7,-5.4 Q12,-1 8,3.8',
      ),
      1,
    ],
  ],
  rasher: [
    ['fill', RASHER_CURVE],
    ['accent', parseShape('M-13.6,0 C-4,-8 3,6 14.4,-2.6'), 2.4],
    ['shade', parseShape('M-13,4 C-4,-3 4,10 14.6,2'), 1],
  ],
  drumstick: [
    ['bone', parseShape('M2,0 L13,0 L15,-2 M13,0 L15,2'), 4],
    [
      'accent',
      parseShape(
        'M8,-2.6 C1,-4 -1,-9 -8,-9 C-19,-8 -19,8 -8,9 C-1,9 1,4 8,2.6',
      ),
    ],
    [
      'fill',
      parseShape(
        'M8,-2.6 C1,-4 -1,-9 -8,-9 C-18,-8 -19,6 -8,6.6 C-2,7 1,2.4 8,1.2',
      ),
    ],
    ['highlight', parseShape('M-13,-2 Q-11,-7 -5,-5.6'), 1.5],
  ],
  sausage_slice: [
    ['fill', parseShape('M-2,0 L2,0'), 18],
    ['accent', parseShape('M-2.4,-.7 L1.6,-.7'), 13.4],
    ['highlight', createDots('-5,-2 0,-4 4,-1 -2,2 2,3'), 2],
  ],
  mushroom_slice: [
    [
      'accent',
      parseShape('M-13,1 C-13,-15 13,-15 13,1 Q12,6 4,4 L-4,4 Q-12,6 -13,1'),
    ],
    [
      'fill',
      parseShape(
        'M-11,0 C-10,-12 10,-12 11,0 Q4,-3 3.4,2 L4.6,11 Q0,13 -4.6,11 L-3.4,2 Q-4,-3 -11,0',
      ),
    ],
  ],
  egg: [
    ['fill', createEllipse(14, 11)],
    ['accent', createDots('-1.5,0'), 12],
    ['highlight', parseShape('M-5,-1 Q-4.6,-3.4 -2,-3.6'), 1.2],
  ],
  crumb: [
    [
      'fill',
      parseShape(
        'M-8,-5 L-5,-7 L-5,-4 M4,-7 L6,-5 M8,4 L5,5 L7,7 M-6,6 L-4,7 M-1,0 L0,0',
      ),
      6.4,
    ],
    ['accent', createDots('-4,-3 7,-4 7,8 -3,8 1,1 -11,2 11,-1'), 2.8],
  ],
  grain: [
    [
      'fill',
      parseShape(
        'M-9,-5 L-5,-7 M1,-9 L5,-7 M8,-2 L10,2 M-2,-2 L2,0 M-10,2 L-7,5 M-2,6 L-1,10 M4,6 L8,7',
      ),
      3.6,
    ],
    ['accent', parseShape('M-5,0 L-4,3 M4,-3 L5,1'), 3],
  ],
  noodle: [
    ['accent', NOODLE_STRANDS, 5],
    ['fill', NOODLE_STRANDS, 3.2],
  ],
  tube: [
    [
      'accent',
      parseShape('M-8,-6 L13,-6 Q15,-5 13,-2 L9,6 L-13,6 Q-15,5 -13,2'),
    ],
    ['fill', parseShape('M-7.6,-5 L11,-5 Q6,-1 5.6,4.6 L-13,4.6')],
    ['accent', parseShape('M-7,-2 L5,-2 M-9,1.6 L3,1.6'), 0.9],
  ],
  parcel: [
    [
      'accent',
      parseShape(
        'M-14,6 Q-17,0 -12,-2 Q-13,-8 -7,-7 Q-4,-12 0,-9 Q4,-12 7,-7 Q13,-8 12,-2 Q17,0 14,6 Q0,11 -14,6',
      ),
    ],
    ['fill', parseShape('M-12,5 C-11,-10 11,-10 12,5 Q0,10 -12,5')],
    ['accent', parseShape('M-7,-4 L-5,0 M0,-6 L0,-1 M7,-4 L5,0'), 1.3],
  ],
  slice: [
    [
      'accent',
      parseShape(
        'M-10,-3 C-18,-15 18,-15 10,-3 L10,9 Q10,11 8,11 L-8,11 Q-10,11 -10,9',
      ),
    ],
    ['fill', parseShape('M-8,-3.4 C-15,-12.4 15,-12.4 8,-3.4 L8,9 L-8,9')],
    ['accent', createDots('-3,-4 3,0 -2,4'), 1.4],
  ],
  triangle: [
    [
      'accent',
      parseShape(
        'M-2,-12 Q0,-15 2,-12 L13,7 Q14,10 11,10 L-11,10 Q-14,10 -13,7',
      ),
    ],
    ['fill', parseShape('M-2,-12 Q0,-15 2,-12 L12,6 Q0,9 -13,7')],
    ['accent', createDots('0,-5 -4,2 4,3'), 1.8],
  ],
  dollop: [
    ['fill', createScallop(12, 11, 6)],
    ['accent', parseShape('M-6,3 C-8,-8 7,-8 6,1 C5,6 -2,5 -1,0'), 1.7],
  ],
  drizzle: [
    [
      'fill',
      parseShape(
        'M-12,5 Q-9,-14 -6,-3 C-4,12 -2,12 0,0 C2,-12 4,-12 6,1 Q8,12 12,-5',
      ),
      2.4,
    ],
  ],
  fleck: [
    [
      'fill',
      parseShape('M-9,-5 L-7,-7 M5,-8 L7,-6 M-1,1 L1,0 M-6,8 L-4,9'),
      2.6,
    ],
    ['accent', parseShape('M-1,-9 L-1,-8 M9,2 L8,4 M-10,2 L-9,2'), 2],
  ],
};

/** Pieces that are served whole where the dish has room for them. */
const WHOLE_PARTS: Partial<Record<CutShape, Part[]>> = {
  fillet: CUT_PARTS.fillet,
  drumstick: CUT_PARTS.drumstick,
  sausage_slice: [
    ['shade', parseShape('M-14,2 Q0,-5 14,2'), 10],
    ['fill', parseShape('M-14,1.2 Q0,-5.8 13.8,1.2'), 8.2],
    ['highlight', parseShape('M-13,-1 Q-7,-4 -1,-4.2'), 1.2],
  ],
};

function paintParts(parts: Part[], appearance: FoodAppearance): Layer[] {
  return parts.map(([paint, shape, strokeWidth = 0]) => ({
    shape,
    color: PAINTS[paint](appearance),
    strokeWidth,
  }));
}

/** Draws one piece of a food at the origin. */
export function drawPiece(appearance: FoodAppearance): Layer[] {
  return paintParts(CUT_PARTS[appearance.shape], appearance);
}

export function hasWholeForm({ shape }: FoodAppearance): boolean {
  return shape in WHOLE_PARTS;
}

export function drawWholePiece(appearance: FoodAppearance): Layer[] {
  return paintParts(
    WHOLE_PARTS[appearance.shape] ?? CUT_PARTS[appearance.shape],
    appearance,
  );
}
