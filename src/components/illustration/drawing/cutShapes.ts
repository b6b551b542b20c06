import type { CutShape, FoodCategory } from '../../../domain/foods/types';
import {
  createCircle,
  createDots,
  createEllipse,
  createRoundedRect,
  parseShape,
  repeatShape,
  type Shape,
} from './geometry';

export type Paint =
  | 'fill'
  | 'accent'
  | 'shade'
  | 'sheen'
  | 'highlight'
  | 'skin'
  | 'flesh'
  | 'seed'
  | 'sear'
  | 'crust'
  | 'bone';

/** A part with a `strokeWidth` is stroked; one without is filled. */
export type Part = [paint: Paint, shape: Shape, strokeWidth?: number];

type PartsByShape = Partial<Record<CutShape, Part[]>>;

const NOODLE_STRANDS = parseShape(
  'M-13,-3 C-7,-14 -2,4 4,-5 Q8,-10 12,-5 M-12,6 C-6,-5 -1,13 5,4 Q9,-1 13,4',
);
const PRAWN_BODY = parseShape(
  'M8,-11 C-16,-19 -20,15 3,12 Q7,16 12,14 L9,9.5 L12,5 Q7,3 4,7 C-7,7 -7,-4 6,-1 Q13,-5 8,-11',
);
const CRUMBS = parseShape(
  'M-10,-4 L-6,-8 L-3,-6 L-6,-3 M3,-9 L7,-7 L5,-4 M10,1 L5,3 L8,7 L10,4 M-9,5 L-5,4 L-3,9 M-1,0 L1,-1 M3,10 L3,11',
);

/** One piece of each cut, about 12 units in radius. The first part is the silhouette. */
export const CUT_PARTS: Record<CutShape, Part[]> = {
  chunk: [
    [
      'skin',
      parseShape(
        'M-12,-3 Q-11,-11 -2,-10 Q13,-11 13,-2 Q13,11 3,10 Q-14,12 -12,-3',
      ),
    ],
    [
      'flesh',
      parseShape(
        'M-12,-3 Q-11,-11 -2,-10 Q12,-11 11.5,-3 Q11,7 2,7 Q-13,9 -12,-3',
      ),
    ],
    ['sear', parseShape('M-7,-3 L-4,3 M-2,-6 L2,3 M4,-6 L7,0'), 1.7],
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
    ['skin', createDots('0,0'), 20],
    ['flesh', createDots('0,0'), 15.4],
    ['seed', parseShape('M0,-3.6 L0,-2 M3.1,1.8 L1.7,1 M-3.1,1.8 L-1.7,1'), 2],
  ],
  half_disc: [
    [
      'skin',
      parseShape(
        'M-11,-6 L11,-6 Q13,-6 13,-4 C11,12 -11,12 -13,-4 Q-13,-6 -11,-6',
      ),
    ],
    ['flesh', parseShape('M-10.5,-6 L10.5,-6 C10,9 -10,9 -10.5,-6')],
    ['seed', parseShape('M-4,-3 L-5,-2 M0,-1.5 L0,0 M4,-3 L5,-2'), 1.6],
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
    ['skin', parseShape('M-14,-6 Q0,-3 14,-6 C14,13 -14,13 -14,-6')],
    [
      'flesh',
      parseShape('M-11.4,-5.5 Q0,-3.6 11.4,-5.5 C10.4,9 -10.4,9 -11.4,-5.5'),
    ],
    ['highlight', parseShape('M-6,-1.4 Q-3,2 2,1.4'), 1.6],
  ],
  ring: [
    ['skin', [...createCircle(6.5, -4, -3), ...createCircle(4, 8, 6)], 3.4],
    ['flesh', [...createCircle(5.5, -4, -3), ...createCircle(3, 8, 6)], 1.8],
  ],
  ball: [
    ['shade', createDots('0,0'), 19],
    ['fill', createDots('-.7,-.9'), 16.6],
    ['highlight', parseShape('M-5,-1 Q-5,-5 -1,-5.5'), 2.4],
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
    ['shade', PRAWN_BODY, 2.4],
    ['fill', PRAWN_BODY],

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
    ['fill', parseShape('M-15,-4 C-5,-13 3,2 15,-7 L16,4 C4,13 -4,-2 -14,7')],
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
    ['skin', parseShape('M-2,0 L2,0'), 18],
    ['flesh', parseShape('M-2.4,-.7 L1.6,-.7'), 13.4],
    [
      'seed',
      parseShape('M-5,-2 L-4,-3 M1,-4 L3,-3 M-2,2 L-1,2 M4,1 L4,1.4'),
      2,
    ],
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
    ['shade', repeatShape(CRUMBS, [{ x: 0.4, y: 0.6 }]), 5.4],
    ['fill', CRUMBS, 4.6],
    [
      'sheen',
      parseShape('M-8,-5 L-6,-7 M4,-8.6 L6,-7.6 M6,3 L8,2 M-8,4.4 L-6,4'),
      2.8,
    ],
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
      parseShape('M-14,-7 Q0,-11 12,-7 Q17,0 14,8 Q0,11 -12,9 Q-17,2 -14,-7'),
    ],
    [
      'fill',
      parseShape(
        'M-14,-7 Q0,-11 12,-7 Q15,-1 13,5.4 Q0,8 -12,6.4 Q-16,0 -14,-7',
      ),
    ],
    ['sear', parseShape('M-10,-4 L-6,4 M-4,-6 L1,4 M3,-6 L8,3'), 1.6],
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
    [
      'fill',
      parseShape('M-12,0 C-12,-13 6,-14 11,-4 C16,6 5,12 -2,10 Q-12,10 -12,0'),
    ],
    ['accent', parseShape('M-5,4 Q4,8 7,-1'), 1.7],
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

const MEAT_STRIP: Part[] = [
  [
    'skin',
    parseShape('M-14,-3 Q-4,-10 10,-6 Q17,-3 14,4 Q2,9 -11,7 Q-17,4 -14,-3'),
  ],
  [
    'flesh',
    parseShape(
      'M-14,-3 Q-4,-10 10,-6 Q16,-3 13,1.6 Q2,6 -11,4.4 Q-16,2 -14,-3',
    ),
  ],
  ['sear', parseShape('M-9,-2.6 L-7,2 M-3,-4.6 L0,2 M4,-4.6 L6.6,1'), 1.7],
];

/** Cuts that look different in one category: a strip of beef is not curved like a strip of pepper. */
export const CATEGORY_CUT_PARTS: Partial<Record<FoodCategory, PartsByShape>> = {
  meat: { strip: MEAT_STRIP, shred: MEAT_STRIP },
  plant_protein: { strip: MEAT_STRIP },
  prepared: {
    strip: MEAT_STRIP,
    slice: [
      ['accent', createRoundedRect(13, 9, 2.5)],
      ['fill', repeatShape(createRoundedRect(13, 6, 2.5), [{ x: 0, y: -3 }])],
      ['highlight', parseShape('M-12,6 Q-6,4.6 0,6 Q6,7.4 12,6'), 1.5],
      [
        'shade',
        parseShape('M-9,-5 L-7,-6 M-3,-1 L-1,-1 M3,-6 L5,-5 M9,-1 L9,-1.4'),
        2.4,
      ],
    ],
  },
  bread: {
    slice: [
      [
        'skin',
        parseShape(
          'M-10,-3 C-18,-15 18,-15 10,-3 L10,9 Q10,11 8,11 L-8,11 Q-10,11 -10,9',
        ),
      ],
      ['flesh', parseShape('M-8,-3.4 C-15,-12.4 15,-12.4 8,-3.4 L8,9 L-8,9')],
      ['seed', createDots('-3,-4 3,0 -2,4'), 1.4],
    ],
  },
};

/** Foods that are served whole where the dish has room for them. */
export const WHOLE_PARTS: PartsByShape = {
  fillet: CUT_PARTS.fillet,
  drumstick: CUT_PARTS.drumstick,
  slice: CUT_PARTS.slice,
  sausage_slice: [
    ['skin', parseShape('M-15,1 Q0,-2 15,1'), 10],
    ['crust', parseShape('M-15,.2 Q0,-2.8 14.8,.2'), 8.2],
    [
      'skin',
      parseShape(
        'M-12,-2 L-10,2 M-6.6,-3 L-4.6,1.4 M-1,-3.4 L1,1 M4.6,-3 L6.6,1.4 M10,-2.4 L12,2',
      ),
      1.3,
    ],
  ],
};
