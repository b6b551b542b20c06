import { isDescriptor } from '../../foods/descriptors';
import { findFoodByTokens } from '../../foods/phraseIndex';
import { splitWords, tokenize } from '../../foods/tokenize';
import type { FoodRef } from '../../foods/types';
import { correctMisreading } from './correctMisreading';
import { WEIGHT_TOKEN } from './removeSmallPrint';
import {
  DERIVATIVE_TOKENS,
  FLAVOURLESS_NAME_PATTERN,
  LINK_TOKENS,
  NEUTRAL_TOKENS,
  NON_INGREDIENT_TOKENS,
  SNACK_FOOD_KEYS,
} from './vocabulary';

const MAX_PHRASE_LENGTH = 6;

/** A catalog phrase, or one token outside any phrase. */
export interface Term {
  /** Tokens joined by spaces. */
  text: string;
  food?: FoodRef;
}

export type FoodTerm = Required<Term>;

export function isFoodTerm(term: Term): term is FoodTerm {
  return term.food !== undefined;
}

export function joinTerms(terms: Term[]): string {
  return terms.map(term => term.text).join(' ');
}

export function isLink(term: Term): boolean {
  return LINK_TOKENS.has(term.text);
}

export function isNonIngredient({ text, food }: Term): boolean {
  return food
    ? SNACK_FOOD_KEYS.has(food.foodKey)
    : NON_INGREDIENT_TOKENS.has(text);
}

/** Returns the number in `6`, `x6` or `6pk`. */
export function parseCount(term: Term): number | undefined {
  const match = term.text.match(/^x?([1-9]\d?)(x|pk|ct)?$/);
  return match ? Number(match[1]) : undefined;
}

/** Returns whether `term` can stand beside a food without naming another product. */
export function isQualifier(term: Term): boolean {
  return (
    isDescriptor(term.text) ||
    NEUTRAL_TOKENS.has(term.text) ||
    ['and', WEIGHT_TOKEN].includes(term.text) ||
    /^x?\d/.test(term.text)
  );
}

/** Returns whether `line` starts with a noun such as "soup" or "sauce", whose flavour is on the line before. */
export function startsWithProductNoun(line: Term[]): boolean {
  const term = line.find(candidate => !isQualifier(candidate));
  const isUnflavoured = line.some(
    ({ text }) => text === 'natural' || text === 'plain',
  );
  return (
    term !== undefined &&
    !isUnflavoured &&
    (isNonIngredient(term) ||
      DERIVATIVE_TOKENS.has(term.text) ||
      FLAVOURLESS_NAME_PATTERN.test(term.text))
  );
}

/** Returns the tokens of `line`, with misread words corrected. */
export function tokenizeLine(line: string): string[] {
  const words = splitWords(line).map(word => correctMisreading(word) ?? word);
  return tokenize(words.join(' '));
}

/** Returns the longest catalog phrase that ends `tokens`, or else the last token. */
function findLastPhrase(tokens: string[]): string[] {
  const suffixes = tokens.map((_, index) => tokens.slice(index));
  return suffixes.find(findFoodByTokens) ?? tokens.slice(-1);
}

/**
 * Groups `tokenLines` into terms, from the end because a name's last noun is its product. Lines
 * that one phrase spans become one line.
 */
export function parseTerms(tokenLines: string[][]): Term[][] {
  const tokens = tokenLines.flat();
  const isLineEnd = tokenLines.flatMap(line =>
    line.map((_, index) => index === line.length - 1),
  );
  const lines: Term[][] = [];

  let endIndex = tokens.length;
  while (endIndex > 0) {
    if (isLineEnd[endIndex - 1]) {
      lines.unshift([]);
    }
    const startIndex = Math.max(0, endIndex - MAX_PHRASE_LENGTH);
    const phrase = findLastPhrase(tokens.slice(startIndex, endIndex));
    lines[0].unshift({
      text: phrase.join(' '),
      food: findFoodByTokens(phrase),
    });
    endIndex -= phrase.length;
  }
  return lines;
}
