import { distance } from 'fastest-levenshtein';
import pluralize from 'pluralize';
import { isDescriptor } from '../../foods/descriptors';
import { getFoodPhrases } from '../../foods/phraseIndex';
import { tokenize } from '../../foods/tokenize';
import {
  DERIVATIVE_TOKENS,
  NEUTRAL_TOKENS,
  NON_INGREDIENT_TOKENS,
  ORDINARY_WORDS,
} from './vocabulary';

/** Characters that text recognition confuses with each other, in either case. */
const SIMILAR_GLYPHS = [
  'o0qd',
  'il1',
  's5',
  'b8',
  'e3',
  'a4',
  'g69',
  'ceo',
  'cg',
  'ef',
  'uv',
  'rp',
  'hn',
  'mn',
];

/** Shorter words are too often another real word after one change: "rice", "ride". */
const MIN_GLYPH_CORRECTION_LENGTH = 5;
const MIN_DIGIT_CORRECTION_LENGTH = 4;
const MIN_EDIT_CORRECTION_LENGTH = 7;

let productTokens: Set<string> | undefined;

/** Includes the tokens that rule a food out, so that "LEMON SHAMP00" is still shampoo. */
function getProductTokens(): Set<string> {
  productTokens ??= new Set([
    ...getFoodPhrases().flatMap(phrase => phrase.tokens),
    ...DERIVATIVE_TOKENS,
    ...NON_INGREDIENT_TOKENS,
  ]);
  return productTokens;
}

function isKnownToken(token: string): boolean {
  return (
    getProductTokens().has(token) ||
    isDescriptor(token) ||
    NEUTRAL_TOKENS.has(token)
  );
}

function findGlyphCorrections(word: string): string[] {
  const minLength = /\d/.test(word)
    ? MIN_DIGIT_CORRECTION_LENGTH
    : MIN_GLYPH_CORRECTION_LENGTH;
  if (word.length < minLength) {
    return [];
  }
  const variants = [...word].flatMap((glyph, index) =>
    SIMILAR_GLYPHS.filter(glyphs => glyphs.includes(glyph))
      .flatMap(glyphs => [...glyphs])
      .flatMap(replacement => [
        word.slice(0, index) + replacement + word.slice(index + 1),
        word.replaceAll(glyph, replacement),
      ]),
  );
  return [...variants, word.replace('rn', 'm')]
    .flatMap(tokenize)
    .filter(isKnownToken);
}

/** A different first letter ("thicken") or an added last one ("buttery") usually makes a real word. */
function findEditCorrections(word: string): string[] {
  if (word.length < MIN_EDIT_CORRECTION_LENGTH) {
    return [];
  }
  return [...getProductTokens()].filter(
    token =>
      token[0] === word[0] &&
      token !== word.slice(0, -1) &&
      [token, pluralize(token)].some(form => distance(form, word) === 1),
  );
}

/** Returns the one known token of which the lower-case `word` is a misreading, if there is one. */
export function correctMisreading(word: string): string | undefined {
  const [token] = tokenize(word);
  if (isKnownToken(token) || ORDINARY_WORDS.has(token) || !/[a-z]/.test(word)) {
    return undefined;
  }
  const glyphCorrections = findGlyphCorrections(word);
  const corrections =
    glyphCorrections.length > 0 ? glyphCorrections : findEditCorrections(word);
  return new Set(corrections).size === 1 ? corrections[0] : undefined;
}
