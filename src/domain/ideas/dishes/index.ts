import type { BuiltInStyle } from '../types';
import { BRITISH_DISHES } from './british';
import { CHINESE_DISHES } from './chinese';
import { GENERAL_DISHES } from './general';
import { INDIAN_DISHES } from './indian';
import { ITALIAN_DISHES } from './italian';
import { LEFTOVER_DISHES } from './leftovers';
import { MEDITERRANEAN_DISHES } from './mediterranean';
import { MEXICAN_DISHES } from './mexican';
import { STAPLE_DISHES } from './staples';
import type { Dish } from './types';

/** Within each list, an earlier dish wins a tie in the ranking. */
export const STYLE_DISHES: Record<BuiltInStyle, Dish[]> = {
  chinese: CHINESE_DISHES,
  italian: ITALIAN_DISHES,
  indian: INDIAN_DISHES,
  mexican: MEXICAN_DISHES,
  british: BRITISH_DISHES,
  mediterranean: MEDITERRANEAN_DISHES,
};

/** Offered in every style, including custom ones. */
export const SHARED_DISHES: Dish[] = [
  ...LEFTOVER_DISHES,
  ...STAPLE_DISHES,
  ...GENERAL_DISHES,
];
