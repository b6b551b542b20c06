import {
  combineSelectors,
  selectFoods,
  selectGroups,
  selectRaw,
} from '../selectors';
import { RAW_FISH, RAW_MEAT, RAW_MINCE, RAW_POTATOES, ROOTS } from './foodSets';
import type { Cut } from './types';

export const PAN_CUTS: Cut[] = [
  [RAW_FISH, { verb: 'cut', suffix: 'into large chunks' }],
  [RAW_MINCE, { verb: 'break up' }],
  [selectGroups('frying_cheese'), { verb: 'cube' }],
  [selectRaw('potato'), { verb: 'cut', suffix: 'into 1 cm cubes' }],
];

/** For dishes eaten with a spoon or by hand. */
export const FINE_CUTS: Cut[] = [
  [
    combineSelectors(ROOTS, selectRaw('onion', 'pepper', 'soft_vegetable')),
    { verb: 'finely dice' },
  ],
  [
    combineSelectors(RAW_MEAT, selectGroups('tofu', 'frying_cheese')),
    { verb: 'dice' },
  ],
  ...PAN_CUTS,
];

export const WOK_CUTS: Cut[] = [
  [selectRaw('root', 'potato'), { verb: 'cut', suffix: 'into matchsticks' }],
  [selectGroups('tofu', 'frying_cheese'), { verb: 'cube' }],
  ...PAN_CUTS,
];

export const POT_CUTS: Cut[] = [
  [
    combineSelectors(
      RAW_POTATOES,
      ROOTS,
      selectRaw('poultry', 'pepper', 'soft_vegetable'),
      selectGroups('tofu', 'frying_cheese'),
    ),
    { verb: 'dice' },
  ],
  [selectRaw('onion', 'tomato'), { verb: 'chop' }],
  [selectRaw('long_pasta'), { verb: 'snap', suffix: 'into short lengths' }],
  ...PAN_CUTS,
];

export const WHOLE_CHOPS: Cut = [
  selectFoods('steak', 'pork_chop', 'lamb_chop', 'gammon'),
  null,
];

export const THIN_FILLETS: Cut = [
  selectFoods('chicken'),
  { verb: 'slice', suffix: 'into 2 cm thick fillets' },
];

export const GRAMS_PER_TRAY = 1300;

/** Several full trays heat slowly, so their food is cut thinner. */
export const CROWDED_OVEN_CUTS: Cut[] = [
  [RAW_POTATOES, { verb: 'cut', suffix: 'into 5 mm slices' }, GRAMS_PER_TRAY],
  [
    selectRaw('poultry'),
    { verb: 'cut', suffix: 'into 1 cm slices' },
    GRAMS_PER_TRAY,
  ],
];

export const OVEN_CUTS: Cut[] = [
  [selectFoods('carrot'), { verb: 'thinly slice' }],

  [RAW_POTATOES, { verb: 'cut', suffix: 'into 1 cm slices' }],
  [
    combineSelectors(ROOTS, selectFoods('aubergine')),
    { verb: 'cut', suffix: 'into 1 cm cubes' },
  ],
  [selectGroups('tofu'), { verb: 'dry and cube' }],
  [
    combineSelectors(
      RAW_MEAT,
      selectRaw('pepper', 'soft_vegetable'),
      selectGroups('frying_cheese'),
    ),
    { verb: 'cut', suffix: 'into 2 cm chunks' },
  ],
  [
    selectFoods('onion', 'red_onion'),
    { verb: 'cut', suffix: 'into thin wedges' },
  ],
  [selectRaw('onion'), { verb: 'thickly slice' }],
  [selectFoods('brussels_sprout'), { verb: 'quarter' }],
  [selectRaw('cabbage'), { verb: 'shred' }],
  [selectRaw('mushroom', 'tomato'), { verb: 'halve' }],
  [combineSelectors(RAW_FISH, selectRaw('sausage')), null],
];

/** For vegetables eaten raw. */
export const SALAD_CUTS: Cut[] = [
  [
    selectFoods('red_onion'),
    { verb: 'finely slice', suffix: '(use half if it is strong)' },
  ],
  [ROOTS, { verb: 'coarsely grate' }],
  [selectRaw('cabbage'), { verb: 'finely shred' }],
  [selectRaw('floret'), { verb: 'finely chop' }],
  [
    selectRaw(
      'onion',
      'stalk',
      'pepper',
      'soft_vegetable',
      'mushroom',
      'pod',
      'cooking_fruit',
    ),
    { verb: 'thinly slice' },
  ],
];

/** Keeps bread whole, so that it can carry a filling. */
export const BREAD_CUTS: Cut[] = [
  [selectGroups('bread_roll'), { verb: 'split' }],
  [selectGroups('sliced_bread', 'flatbread', 'tortilla'), null],
];
