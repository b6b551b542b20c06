import { findFood } from '../foods/findFood';
import type { CookingMethod } from '../foods/types';
import { capitalizeText, formatList } from '../formatText';
import { STYLE_DISHES } from './dishes';
import type { Dish } from './dishes/types';
import type { BuiltInStyle, IdeaFilters } from './types';

/** What the generator needs from a built-in or custom style. */
export interface StyleProfile {
  name: string;
  builtInStyle?: BuiltInStyle;
  /** The style's own dishes, besides the shared ones. */
  dishes: Dish[];
  preferredMethod?: CookingMethod;
  seasoningLabel: string;
  /** Follows the amount in a step: `1 tsp <seasoningPhrase>`. */
  seasoningPhrase: string;
  isVegetarian: boolean;
}

const SEASONING_NAMES: Record<BuiltInStyle, string> = {
  chinese: 'five-spice seasoning',
  italian: 'Italian herb seasoning',
  indian: 'garam masala seasoning',
  mexican: 'fajita seasoning',
  british: 'mixed herb seasoning',
  mediterranean: 'Mediterranean seasoning',
};

export function getStyleProfile(style: IdeaFilters['style']): StyleProfile {
  if (typeof style === 'string') {
    return {
      name: style,
      builtInStyle: style,
      dishes: STYLE_DISHES[style],
      seasoningLabel: capitalizeText(SEASONING_NAMES[style]),
      seasoningPhrase: SEASONING_NAMES[style],
      isVegetarian: true,
    };
  }
  return {
    name: style.name,
    dishes: [],
    preferredMethod: style.method,
    seasoningLabel: capitalizeText(formatList(style.seasonings) || 'seasoning'),
    seasoningPhrase: 'of your seasoning',
    isVegetarian: style.seasonings.every(
      seasoning => findFood(seasoning)?.vegetarian ?? true,
    ),
  };
}
