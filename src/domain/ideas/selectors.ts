import type { FoodGroup, FoodState } from '../foods/types';
import { memoize } from '../memoize';
import type { Ingredient } from './ingredients';

/** A set of food keys and of `<state> <group>` tags. */
export type Selector = ReadonlySet<string>;

export type SelectorSearch = (selector: Selector) => Ingredient[];

export function selectRaw(...groups: FoodGroup[]): Selector {
  return new Set(groups.map(group => `raw ${group}`));
}

export function selectCooked(...groups: FoodGroup[]): Selector {
  return new Set(groups.map(group => `cooked ${group}`));
}

export function combineSelectors(...selectors: Selector[]): Selector {
  return new Set(selectors.flatMap(selector => [...selector]));
}

/** Selects `groups` in either state. */
export function selectGroups(...groups: FoodGroup[]): Selector {
  return combineSelectors(selectRaw(...groups), selectCooked(...groups));
}

/** Selects `foodKeys` in either state. */
export function selectFoods(...foodKeys: string[]): Selector {
  return new Set(foodKeys);
}

export function isSelected(
  ingredient: Ingredient,
  selector: Selector | undefined,
): boolean {
  return (
    selector !== undefined &&
    (selector.has(ingredient.tag) || selector.has(ingredient.food.foodKey))
  );
}

/** Returns the group tags of `selector` that have `state`. */
export function filterByState(selector: Selector, state: FoodState): Selector {
  return new Set([...selector].filter(tag => tag.startsWith(`${state} `)));
}

export function subtractSelector(
  selector: Selector,
  excluded: Selector,
): Selector {
  return new Set([...selector].filter(entry => !excluded.has(entry)));
}

export function includesFood(
  ingredients: Ingredient[],
  foods: Selector,
): boolean {
  return ingredients.some(ingredient => isSelected(ingredient, foods));
}

export function countFoods(ingredients: Ingredient[], foods: Selector): number {
  return ingredients.filter(ingredient => isSelected(ingredient, foods)).length;
}

/** Returns a memoized function that lists the `ingredients` of a selector. */
export function createSelectorSearch(
  ingredients: Ingredient[],
): SelectorSearch {
  return memoize(selector =>
    ingredients.filter(ingredient => isSelected(ingredient, selector)),
  );
}
