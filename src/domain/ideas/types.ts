import type { ConfirmedItem, CookingMethod } from '../foods/types';

export const MAX_STEP_COUNT = 5;

export const BUILT_IN_STYLES = [
  'chinese',
  'italian',
  'indian',
  'mexican',
  'british',
  'mediterranean',
] as const;
export type BuiltInStyle = (typeof BUILT_IN_STYLES)[number];

export interface CustomStyle {
  id: string;
  name: string;
  seasonings: string[];
  method: CookingMethod;
}

export const MAX_MINUTES_OPTIONS = [15, 30, 45, 60] as const;

export interface IdeaFilters {
  style: BuiltInStyle | CustomStyle;
  maxMinutes: number;
  vegetarian: boolean;
}

/** The layout in which `DishIllustration` draws a finished dish. */
export const DISH_PRESENTATIONS = [
  'wok',
  'frying_pan',
  'soup',
  'stew',
  'traybake',
  'gratin',
  'tart',
  'salad',
  'bowl',
  'plate',
  'frittata',
  'scramble',
  'fried_eggs',
  'eggs_in_sauce',
  'tacos',
  'quesadilla',
  'wrap',
  'flatbread',
  'toast',
  'sandwich',
  'patties',
  'stuffed',
  'lettuce_cups',
] as const;
export type DishPresentation = (typeof DISH_PRESENTATIONS)[number];

export interface Basic {
  name: 'oil' | 'salt' | 'water' | 'seasoning';
  amount: number;
  unit: 'ml' | 'g' | 'tsp';
}

export interface IdeaItem extends ConfirmedItem {
  /** The count with its unit, such as `2 breasts` or `1 portion (60 g dry)`. */
  piecesLabel: string;
}

export const OMISSION_REASONS = [
  'not_vegetarian',
  'exceeds_time_limit',
  'needs_soaking',
  'incompatible',
  'item_limit',
] as const;
export type OmissionReason = (typeof OMISSION_REASONS)[number];

export interface OmittedItem {
  foodKey: string;
  /** The food's name as it reads inside a sentence: `carrots`. */
  label: string;
  reason: OmissionReason;
}

/** A generated dinner. It holds all of its text, so catalog changes never alter a saved one. */
export interface Idea {
  /** Derived from the content, so equal ideas have equal ids. */
  id: string;
  dishKey: string;
  title: string;
  /** A `BuiltInStyle`, or the name of a custom style. */
  style: string;
  method: CookingMethod;
  presentation: DishPresentation;
  steps: string[];
  /** Substrings of `steps` that introduce a food or an amount. */
  emphasizedPhrases: string[];
  basics: Basic[];
  /** What the `seasoning` basic is: `Five-spice seasoning`, or a custom style's list. */
  seasoningLabel: string;
  items: IdeaItem[];
  omittedItems: OmittedItem[];
  minutes: number;
  /** Energy of the whole dish. */
  kcalApprox: number;
  servingCount: number;
  vegetarian: boolean;
}

export function findBuiltInStyle(style: string): BuiltInStyle | undefined {
  return BUILT_IN_STYLES.find(name => name === style);
}
