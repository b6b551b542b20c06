import type { BuiltInStyle } from '../types';
import { BRAISED_DISHES } from './shared/braises';
import { BREAD_DISHES } from './shared/breads';
import { EGG_DISHES } from './shared/eggs';
import { FALLBACK_DISHES } from './shared/fallbacks';
import { FISH_DISHES } from './shared/fish';
import { LEFTOVER_DISHES } from './shared/leftovers';
import { OVEN_DISHES } from './shared/oven';
import { PAN_DISHES } from './shared/pan';
import { PATTY_DISHES } from './shared/patties';
import { POTATO_DISHES } from './shared/potatoes';
import { SALAD_DISHES } from './shared/salads';
import { SOUP_DISHES } from './shared/soups';
import { STARCH_DISHES } from './shared/starches';
import { VEGETABLE_DISHES } from './shared/vegetables';
import { BRITISH_DISHES } from './styles/british';
import { CHINESE_DISHES } from './styles/chinese';
import { INDIAN_DISHES } from './styles/indian';
import { ITALIAN_DISHES } from './styles/italian';
import { MEDITERRANEAN_DISHES } from './styles/mediterranean';
import { MEXICAN_DISHES } from './styles/mexican';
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
  ...EGG_DISHES,
  ...STARCH_DISHES,
  ...POTATO_DISHES,
  ...BREAD_DISHES,
  ...OVEN_DISHES,
  ...FISH_DISHES,
  ...PATTY_DISHES,
  ...PAN_DISHES,
  ...BRAISED_DISHES,
  ...VEGETABLE_DISHES,
  ...FALLBACK_DISHES,
  ...SALAD_DISHES,
  ...SOUP_DISHES,
];

export const CLASSIC_DISHES: Dish[] = Object.values(STYLE_DISHES)
  .flat()
  .filter(({ isClassic }) => isClassic);
