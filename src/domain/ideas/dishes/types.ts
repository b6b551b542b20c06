import type { CookingMethod, Preparation } from '../../foods/types';
import type { Selector } from '../selectors';
import type { BuiltInStyle, DishPresentation } from '../types';

export interface Heat {
  /** A raw food joins the action only if this method suits it. `reheat` suits none that must be cooked. */
  method: Exclude<CookingMethod, 'assemble'> | 'reheat';
  /** The action lasts as long as its slowest food needs, and at least this long. */
  minMinutes?: number;
  /** Added to each food's hob time, because an oven or a larger cut is slower. */
  addedMinutes?: number;
  /** The least time for raw roots, onions, peppers and the like, which soften slowly in dry heat. */
  minFirmVegetableMinutes?: number;
  /** Added for foods that improve with longer cooking, if the idea's minutes allow it. */
  optionalMinutes?: number;
  /** A `start` action lasts `minMinutes`; the next `finish` action completes its foods. */
  phase?: 'start' | 'finish';
  /** Lengthens a `start` action in proportion to its foods' weight, as a microwave needs. */
  gramsPerMinute?: number;
  /** Lengthens a `start` action until its foods need no more than this from the `finish` action. */
  maxCarriedMinutes?: number;
  /** Whether the main pan is left as it was, because the action has its own or lifts its foods out. */
  isSeparate?: boolean;
  /** An adjective that precedes `{done}` where the grammar allows: `golden`. */
  appearance?: string;
}

/** Replaces the catalog's preparation of each selected food of at least `minGrams`. Null leaves it as it is. */
export type Cut = [
  foods: Selector,
  preparation: Preparation | null,
  minGrams?: number,
];

/**
 * One instruction of a dish. Its texts may contain `{foods}`, `{it}`, `{minutes}`, `{done}`,
 * `{pan}`, `{saucepan}`, `{trays}`, `{swap}` and the four basics. `{foods+salt}` makes one list, and `[a segment]` is dropped if a
 * placeholder in it is empty.
 */
export interface Action {
  text: string;
  /** Replaces `text` while the main pan holds no main food. */
  emptyPanText?: string;
  /** Replaces a `text` that would leave ground spice uncooked. */
  groundSpiceText?: string;
  /** Replaces `text` if nothing is cooked after this action. */
  finalText?: string;
  /** Makes the action add its foods in batches, slowest first. Used from the second batch on. */
  laterText?: string;
  /** Lets the action run beside the others to fit the minutes. A later action must mention its food. */
  overlap?: { startText: string; finishText: string };
  /** Foods that the dish accepts for this action. A food may pass through several. */
  foods?: Selector;
  /** Foods accepted for this action unless any `foods` or an earlier `otherFoods` takes them. */
  otherFoods?: Selector;
  /** Foods that the action also handles if another action accepts them. */
  mentions?: Selector;
  /** The action is skipped if its foods are less than this fraction of the dish's main weight. */
  minShare?: number;
  /** Whether the action is written even if its selectors match nothing. */
  isRequired?: boolean;
  /** Whether its foods accompany the dish, so that the title must not name the dish after them. */
  isSide?: boolean;
  /** Whether it stirs its foods together, so that `separateFoods` may take some out of it. */
  isStirred?: boolean;
  /** Whether foods that were lifted out must return before it, as before eggs are poured in. */
  endsStirring?: boolean;
  /** Whether it leaves part of the seasoning for a later action. */
  sharesSeasoning?: boolean;
  /** Whether it dresses food that is eaten cold, which makes the dish a salad. */
  isColdDressing?: boolean;
  /** The plural name of its main foods from here on: `meatballs`. */
  resultName?: string;
  /** Whether a new step should begin here. */
  startsStep?: boolean;
  heat?: Heat;
  cuts?: Cut[];
}

export interface Requirement {
  foods: Selector;
  /** Bounds of the number of different foods. The minimum is 1 by default. */
  minCount?: number;
  maxCount?: number;
  /** Bounds of the foods' fraction of the dish's main weight. */
  minShare?: number;
  maxShare?: number;
  /** Bounds of the foods' weight, such as enough tomatoes to make a sauce. */
  minGrams?: number;
  maxGrams?: number;
  /** Whether the title's fixed words already stand for these foods, as "frittata" does for eggs. */
  isImplied?: boolean;
}

export interface Dish {
  key: string;
  /** Dishes of one family share a technique, so at most one is offered. Defaults to `key`. */
  family?: string;
  /** Becomes `simmer` when an action uses water, as when dry rice is boiled before it is fried. */
  method: CookingMethod;
  presentation: DishPresentation;
  /** Patterns in order of preference; see `writeTitle`. */
  titles: string[];
  requires: Requirement[];
  /** Foods that the dish never takes, although an action selects their group. */
  excludes?: Selector;
  /** The most main food, in grams, that the dish's pan, pot or trays hold. */
  maxGrams: number;
  /** Whether a style's dish is the obvious use of its foods, and so is offered in every style. */
  isClassic?: boolean;
  /** The built-in styles that a shared or classic dish suits. In the others it is a fallback. */
  homeStyles?: BuiltInStyle[];
  /** Whether the dish can carry an unusual pairing, such as chicken with beef. */
  allowsUnusualPairs?: boolean;
  /** Whether the dish is made for an unusual pairing, and so outranks others that only tolerate it. */
  suitsUnusualPairs?: boolean;
  /** Families that this plain dish resembles. It ranks last, and is offered only if it uses more food than theirs. */
  fallbackFor?: string[];
  /** Whether the dish only fries its foods together, so that it needs moist ones and few of them. */
  isPlain?: boolean;
  /** Whether the dish is a soup that is blended smooth, which thickens it and mixes its colours. */
  isBlended?: boolean;
  /** Whether the dish spoons its fried foods and their oil over a raw salad. */
  hasWarmDressing?: boolean;
  /** Opens the first step, so that the oven or grill heats during the knife work. */
  preheatText?: string;
  actions: Action[];
}
