import { capitalizeText } from '../formatText';
import { CHEESES, INDIAN_MEALS } from './dishes/foodSets';
import type { Ingredient } from './ingredients';
import {
  combineSelectors,
  isSelected,
  selectFoods,
  selectGroups,
  type Selector,
} from './selectors';
import { BUILT_IN_STYLES, type BuiltInStyle } from './types';

export interface Seasoning {
  label: string;
  /** Follows the amount in a step: `1 tsp <phrase>`. */
  phrase: string;
  /** Fills `{style}` in a title: `masala`. Empty for a custom style. */
  adjective: string;
  /** Ground spice must be heated, unlike dried herbs. */
  isGroundSpice: boolean;
}

function createBlend(name: string, adjective: string): Seasoning {
  const phrase = `${name} seasoning`;
  return {
    label: capitalizeText(phrase),
    phrase,
    adjective,
    isGroundSpice: adjective !== 'herby',
  };
}

const STYLE_SEASONINGS: Record<BuiltInStyle, Seasoning> = {
  chinese: createBlend('five-spice', 'five-spice'),
  italian: createBlend('Italian herb', 'herby'),
  indian: createBlend('garam masala', 'masala'),
  mexican: createBlend('fajita', 'smoky'),
  british: createBlend('mixed herb', 'herby'),
  mediterranean: createBlend('Mediterranean', 'herby'),
};

interface Substitution {
  foods: Selector;
  /** The styles whose own blend clashes with `foods`. */
  styles: readonly BuiltInStyle[];
  seasoning: Seasoning;
}

/** The first matching substitution applies. */
const SUBSTITUTIONS: Substitution[] = [
  {
    foods: INDIAN_MEALS,
    styles: BUILT_IN_STYLES,
    seasoning: STYLE_SEASONINGS.indian,
  },
  {
    foods: combineSelectors(
      selectGroups('baked_dish'),
      selectFoods(
        'bolognese',
        'veggie_bolognese',
        'spaghetti_bolognese',
        'ratatouille',
        'risotto',
        'pesto_pasta',
        'carbonara',
      ),
    ),
    styles: ['chinese', 'indian'],
    seasoning: STYLE_SEASONINGS.british,
  },
  {
    foods: combineSelectors(
      CHEESES,
      selectGroups(
        'frying_cheese',
        'cream',
        'short_pasta',
        'filled_pasta',
        'gnocchi',
        'mash',
        'sauced_bean',
        'tinned_tomato',
        'tinned_fish',
      ),
      selectFoods(
        'chorizo',
        'chilli_con_carne',
        'veggie_chilli',
        'macaroni_cheese',
      ),
    ),
    styles: ['chinese'],
    seasoning: createBlend('mild chilli', 'spicy'),
  },
];

/** Returns the blend of `style`, or a substitute if that would clash with one of `ingredients`. */
export function chooseSeasoning(
  style: BuiltInStyle,
  ingredients: Ingredient[],
): Seasoning {
  const substitution = SUBSTITUTIONS.find(
    ({ foods, styles }) =>
      styles.includes(style) &&
      ingredients.some(ingredient => isSelected(ingredient, foods)),
  );
  return substitution?.seasoning ?? STYLE_SEASONINGS[style];
}
