import { distance } from 'fastest-levenshtein';
import { isDescriptor } from './descriptors';
import { isQuantityWord } from './parseQuantity';
import { findFoodByTokens, getFoodPhrases } from './phraseIndex';
import { tokenize } from './tokenize';

/** A word of fewer than six letters is too often another real word after one edit: "pasty", "fake". */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{6,}$/i;

let catalogTokens: string[] | undefined;

/** Returns the catalog token that is one edit from `word` if `word` is unknown, otherwise `word`. */
export function correctSpelling(word: string): string {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) {
    return word;
  }
  catalogTokens ??= [
    ...new Set(getFoodPhrases().flatMap(phrase => phrase.tokens)),
  ];
  const [token] = tokenize(word);
  if (
    catalogTokens.includes(token) ||
    findFoodByTokens([token]) ||
    isDescriptor(token) ||
    isQuantityWord(token)
  ) {
    return word;
  }
  return (
    catalogTokens.find(
      candidate =>
        candidate[0] === token[0] && distance(candidate, token) === 1,
    ) ?? word
  );
}
