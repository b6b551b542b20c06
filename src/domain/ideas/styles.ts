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
  /** Marks a shared dish's title as this style's: `masala`. Empty for a custom style. */
  adjective: string;
  isVegetarian: boolean;
}

const SEASONINGS: Record<BuiltInStyle, [name: string, adjective: string]> = {
  chinese: ['five-spice seasoning', 'five-spice'],
  italian: ['Italian herb seasoning', 'herby'],
  indian: ['garam masala seasoning', 'masala'],
  mexican: ['fajita seasoning', 'smoky'],
  british: ['mixed herb seasoning', 'herby'],
  mediterranean: ['Mediterranean seasoning', 'herby'],
};

export function getStyleProfile(style: IdeaFilters['style']): StyleProfile {
  if (typeof style === 'string') {
    const [seasoningName, adjective] = SEASONINGS[style];
    return {
      name: style,
      builtInStyle: style,
      dishes: STYLE_DISHES[style],
      seasoningLabel: capitalizeText(seasoningName),
      seasoningPhrase: seasoningName,
      adjective,
      isVegetarian: true,
    };
  }
  return {
    name: style.name,
    dishes: [],
    preferredMethod: style.method,
    seasoningLabel: capitalizeText(formatList(style.seasonings) || 'seasoning'),
    seasoningPhrase: 'of your seasoning',
    adjective: '',
    isVegetarian: style.seasonings.every(
      seasoning => findFood(seasoning)?.vegetarian ?? true,
    ),
  };
}
