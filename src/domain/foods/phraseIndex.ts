import { FOODS } from './catalog';
import { tokenize } from './tokenize';
import type { FoodRef } from './types';

/** A label or alias of a catalog food. */
export interface FoodPhrase {
  tokens: string[];
  food: FoodRef;
}

let phrases: FoodPhrase[] | undefined;
let foodsByPhraseKey: Map<string, FoodRef> | undefined;

/** Returns every label and alias in the catalog, tokenized on first use. */
export function getFoodPhrases(): FoodPhrase[] {
  phrases ??= FOODS.flatMap(food =>
    [food.label, ...food.aliases].map(name => ({
      tokens: tokenize(name),
      food,
    })),
  );
  return phrases;
}

/** Returns the food whose label or alias is exactly `tokens`, ignoring word boundaries ("bean sprout", "beansprout"). */
export function findFoodByTokens(tokens: string[]): FoodRef | undefined {
  foodsByPhraseKey ??= new Map(
    getFoodPhrases().map(phrase => [phrase.tokens.join(''), phrase.food]),
  );
  return foodsByPhraseKey.get(tokens.join(''));
}
