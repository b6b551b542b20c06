import { formatFoodName } from '../foods/formatPieces';
import { MIN_PIECES, type ConfirmedItem } from '../foods/types';
import { calculateMinutes } from './amounts';
import { generateIdeas } from './generateIdeas';
import {
  createIngredients,
  needsSoaking,
  type Ingredient,
} from './ingredients';
import { getStyleProfile } from './styles';
import {
  BUILT_IN_STYLES,
  MAX_MINUTES_OPTIONS,
  type IdeaFilters,
} from './types';

export type NoIdeasCause =
  'needs_soaking' | 'exceeds_time_limit' | 'too_much_food' | 'not_a_dinner';

export type NoIdeasDiagnosis =
  | { kind: 'filters'; filters: IdeaFilters }
  | {
      kind: 'items';
      cause: NoIdeasCause;
      /** The foods concerned, as they read inside a sentence. */
      labels: string[];
    };

const LONGEST_MINUTES = Math.max(...MAX_MINUTES_OPTIONS);

/** Returns the alternatives to `filters`, smallest change first: time, then vegetarian, then style. */
function listLooserFilters(filters: IdeaFilters): IdeaFilters[] {
  // A vegetarian gives up a style with fish sauce sooner than the filter.
  const isStyleUsable =
    !filters.vegetarian || getStyleProfile(filters.style).isVegetarian;
  const styles = new Set([
    ...(isStyleUsable ? [filters.style] : []),
    ...BUILT_IN_STYLES,
  ]);
  const vegetarianOptions = new Set([filters.vegetarian, false]);
  const minutesOptions = [
    filters.maxMinutes,
    ...MAX_MINUTES_OPTIONS.filter(minutes => minutes > filters.maxMinutes),
  ];
  return [...styles].flatMap(style =>
    [...vegetarianOptions].flatMap(vegetarian =>
      minutesOptions.map(maxMinutes => ({ style, maxMinutes, vegetarian })),
    ),
  );
}

function findCause(
  items: ConfirmedItem[],
  { style }: IdeaFilters,
): [NoIdeasCause, Ingredient[]] {
  const mains = createIngredients(items).filter(({ isMain }) => isMain);
  const unsoaked = mains.filter(needsSoaking);
  if (unsoaked.length > 0) {
    return ['needs_soaking', unsoaked];
  }
  if (calculateMinutes(mains) > LONGEST_MINUTES) {
    const slowest = [...mains].sort(
      (a, b) => calculateMinutes([b]) - calculateMinutes([a]),
    )[0];
    return ['exceeds_time_limit', [slowest]];
  }
  const singlePieceItems = items.map(item => ({ ...item, pieces: MIN_PIECES }));
  if (
    generateIdeas(singlePieceItems, {
      style,
      maxMinutes: LONGEST_MINUTES,
      vegetarian: false,
    }).length > 0
  ) {
    return ['too_much_food', [[...mains].sort((a, b) => b.grams - a.grams)[0]]];
  }
  return ['not_a_dinner', mains];
}

/** Explains an empty result of `generateIdeas(items, filters)`. */
export function diagnoseNoIdeas(
  items: ConfirmedItem[],
  filters: IdeaFilters,
): NoIdeasDiagnosis {
  const sufficientFilters = listLooserFilters(filters).find(
    looserFilters => generateIdeas(items, looserFilters).length > 0,
  );
  if (sufficientFilters) {
    return { kind: 'filters', filters: sufficientFilters };
  }
  const [cause, ingredients] = findCause(items, filters);
  return {
    kind: 'items',
    cause,
    labels: ingredients.map(({ food, item }) =>
      formatFoodName(food, item.pieces),
    ),
  };
}
