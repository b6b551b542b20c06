import { capitalizeText } from '../formatText';
import { WHISK_DRESSING } from './dishes/actions/salad';
import {
  CHEESES,
  CHIPS,
  INDIAN_MEALS,
  NOODLES,
  PASTA,
  PIZZAS,
  POTATOES,
  PULSES,
} from './dishes/foodSets';
import {
  combineSelectors,
  includesFood,
  selectFoods,
  selectGroups,
  type Selector,
} from './selectors';
import { BUILT_IN_STYLES, type BuiltInStyle } from './types';

import type { Candidate } from './fitDish';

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

const SICHUAN_SEASONING = createBlend('Sichuan', 'spicy');
const CHILLI_SEASONING = createBlend('mild chilli', 'spicy');

const STYLE_SEASONINGS: Record<BuiltInStyle, Seasoning> = {
  chinese: createBlend('five-spice', 'five-spice'),
  italian: createBlend('Italian herb', 'herby'),
  indian: createBlend('mild curry', 'masala'),
  mexican: createBlend('fajita', 'smoky'),
  british: createBlend('mixed herb', 'herby'),
  mediterranean: createBlend('Mediterranean', 'herby'),
};

/** Blends that taste good on a salad. */
const SALAD_SEASONINGS: Record<BuiltInStyle, Seasoning> = {
  ...STYLE_SEASONINGS,
  chinese: SICHUAN_SEASONING,
  indian: { ...createBlend('chaat masala', 'tangy'), isGroundSpice: false },
  mediterranean: createBlend('za’atar', 'herby'),
};

interface Substitution {
  foods: Selector;
  /** The styles whose own blend clashes with `foods`. */
  styles: readonly BuiltInStyle[];
  seasoning: Seasoning;
}

const HERB_STYLES: BuiltInStyle[] = ['italian', 'british', 'mediterranean'];

/** The first matching substitution applies. */
const SUBSTITUTIONS: Substitution[] = [
  {
    foods: INDIAN_MEALS,
    styles: BUILT_IN_STYLES,
    seasoning: STYLE_SEASONINGS.indian,
  },
  {
    foods: PIZZAS,
    styles: BUILT_IN_STYLES,
    seasoning: STYLE_SEASONINGS.italian,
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
        'yoghurt',
        'greek_yoghurt',
        'soured_cream',
        'mayonnaise',
        'chorizo',
        'chilli_con_carne',
        'veggie_chilli',
        'macaroni_cheese',
      ),
    ),
    styles: ['chinese'],
    seasoning: CHILLI_SEASONING,
  },
  {
    foods: combineSelectors(
      POTATOES,
      CHIPS,
      PULSES,
      selectGroups('lentil', 'tomato', 'avocado', 'sliced_bread'),
    ),
    styles: ['chinese'],
    seasoning: SICHUAN_SEASONING,
  },
  {
    foods: combineSelectors(
      PASTA,
      selectFoods('chorizo', 'salami', 'pepperoni', 'mozzarella'),
      selectGroups('hard_cheese'),
    ),
    styles: ['indian'],
    seasoning: CHILLI_SEASONING,
  },
  {
    foods: selectGroups('stir_fry_sauce'),
    styles: ['indian', 'mexican', 'british'],
    seasoning: CHILLI_SEASONING,
  },
  {
    foods: selectFoods('paneer'),
    styles: HERB_STYLES,
    seasoning: STYLE_SEASONINGS.indian,
  },
  {
    foods: combineSelectors(
      NOODLES,
      selectGroups('tofu'),
      selectFoods('mango', 'pineapple'),
    ),
    styles: HERB_STYLES,
    seasoning: CHILLI_SEASONING,
  },
];

/** Returns the blend of `style`, or a substitute if that would clash with the dish or one of its foods. */
export function chooseSeasoning(
  style: BuiltInStyle,
  { dish, ingredients }: Candidate,
): Seasoning {
  const isSalad =
    dish.method === 'assemble' || dish.actions.includes(WHISK_DRESSING);

  const substitution = SUBSTITUTIONS.find(
    ({ foods, styles }) =>
      styles.includes(style) && includesFood(ingredients, foods),
  );
  return (
    substitution?.seasoning ??
    (isSalad ? SALAD_SEASONINGS : STYLE_SEASONINGS)[style]
  );
}
