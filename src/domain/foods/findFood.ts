import {
  canDescribeFood,
  isDescriptor,
  removePackageClaims,
} from './descriptors';
import {
  findFoodByTokens,
  getFoodPhrases,
  type FoodPhrase,
} from './phraseIndex';
import { tokenize } from './tokenize';
import type { FoodRef } from './types';

let phrasesByBaseName: Map<string, FoodPhrase[]> | undefined;

/** Returns `tokens` joined without descriptors: "tinned tomato" and "tomato" share a base name. */
function getBaseName(tokens: string[]): string {
  return tokens.filter(token => !isDescriptor(token)).join('');
}

function groupPhrasesByBaseName(): Map<string, FoodPhrase[]> {
  const index = new Map<string, FoodPhrase[]>();
  for (const phrase of getFoodPhrases()) {
    const baseName = getBaseName(phrase.tokens);
    index.set(baseName, [...(index.get(baseName) ?? []), phrase]);
  }
  return index;
}

function countDescriptors(phrase: FoodPhrase): number {
  return phrase.tokens.filter(isDescriptor).length;
}

/**
 * Returns whether `tokens` has every descriptor of `phrase`. Word order is free ("tomatoes tinned")
 * unless a descriptor is the noun that ends the phrase: "white eggs" are not "egg whites".
 */
function hasPhrase(tokens: string[], phrase: FoodPhrase): boolean {
  if (isDescriptor(phrase.tokens[phrase.tokens.length - 1])) {
    return tokens.join('').includes(phrase.tokens.join(''));
  }
  return phrase.tokens
    .filter(isDescriptor)
    .every(descriptor => tokens.includes(descriptor));
}

/** Returns the phrases that account for the most of `tokens` and leave only descriptors. */
function findLongestPhrases(tokens: string[]): FoodPhrase[] {
  phrasesByBaseName ??= groupPhrasesByBaseName();
  const candidates = (phrasesByBaseName.get(getBaseName(tokens)) ?? []).filter(
    phrase => hasPhrase(tokens, phrase),
  );
  const maxDescriptorCount = Math.max(...candidates.map(countDescriptors));
  return candidates.filter(
    phrase => countDescriptors(phrase) === maxDescriptorCount,
  );
}

function findDescribedFood(tokens: string[]): FoodRef | undefined {
  const descriptors = tokens.filter(isDescriptor);
  const foods = findLongestPhrases(tokens)
    .filter(phrase =>
      descriptors.every(
        descriptor =>
          phrase.tokens.includes(descriptor) ||
          canDescribeFood(descriptor, phrase.food),
      ),
    )
    .map(phrase => phrase.food);
  return new Set(foods).size === 1 ? foods[0] : undefined;
}

/**
 * Returns the food that `name` certainly means. Every word must belong to one label or alias, or
 * be a descriptor of that food, so a misspelling or an unknown compound returns undefined.
 */
export function findFood(name: string): FoodRef | undefined {
  const tokens = tokenize(removePackageClaims(name));
  return findFoodByTokens(tokens) ?? findDescribedFood(tokens);
}
