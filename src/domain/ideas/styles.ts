import { findFood } from '../foods/findFood';
import type { CookingMethod } from '../foods/types';
import { capitalizeText, formatList } from '../formatText';
import { STYLE_DISHES } from './dishes';
import type { Dish } from './dishes/types';
import type { Candidate } from './fitDish';
import { chooseSeasoning, type Seasoning } from './seasonings';
import type { BuiltInStyle, IdeaFilters } from './types';

/** What the generator needs from a built-in or custom style. */
export interface StyleProfile {
  name: string;
  builtInStyle?: BuiltInStyle;
  /** The style's own dishes, besides the shared ones. */
  dishes: Dish[];
  preferredMethod?: CookingMethod;
  getSeasoning: (candidate: Candidate) => Seasoning;
  isVegetarian: boolean;
}

export function getStyleProfile(style: IdeaFilters['style']): StyleProfile {
  if (typeof style === 'string') {
    return {
      name: style,
      builtInStyle: style,
      dishes: STYLE_DISHES[style],
      getSeasoning: candidate => chooseSeasoning(style, candidate),
      isVegetarian: true,
    };
  }
  return {
    name: style.name,
    dishes: [],
    preferredMethod: style.method,
    getSeasoning: () => ({
      label: capitalizeText(formatList(style.seasonings) || 'seasoning'),
      phrase: 'of your seasoning',
      adjective: '',
      isGroundSpice: false,
    }),
    isVegetarian: style.seasonings.every(
      seasoning => findFood(seasoning)?.vegetarian ?? true,
    ),
  };
}
