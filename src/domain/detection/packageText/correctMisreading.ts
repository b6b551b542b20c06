import { distance } from 'fastest-levenshtein';
import pluralize from 'pluralize';
import { FOODS } from '../../foods/catalog';
import { isDescriptor } from '../../foods/descriptors';
import { getFoodPhrases } from '../../foods/phraseIndex';
import { tokenize } from '../../foods/tokenize';
import {
  NEUTRAL_TOKENS,
  NON_INGREDIENT_TOKENS,
  ORDINARY_WORDS,
} from './vocabulary';

/** The letters for which text recognition returns each digit. */
const LETTERS_BY_DIGIT = ['od', 'il', 'z', 'e', 'a', 's', 'g', 't', 'b', 'g'];

/** A shorter word is too often another real word after one edit: "batter", "price". */
const MIN_EDITED_WORD_LENGTH = 7;
const MIN_EDITED_STEM_LENGTH = 6;
const MIN_CORRECTED_WORD_LENGTH = 4;
const MAX_CORRECTED_WORD_LENGTH = 16;

/** Words that decide what a package holds without being in a food's label. */
const OTHER_CORRECTED_WORDS = [
  'flavour',
  'shampoo',
  'vegetarian',
  'uncooked',
  'fillet',
  'breast',
];

let productTokens: Set<string> | undefined;
let labelWords: string[] | undefined;
let labelWordsByShape: Map<string, string> | undefined;

function isKnownWord(word: string): boolean {
  productTokens ??= new Set([
    ...getFoodPhrases().flatMap(phrase => phrase.tokens),
    ...NEUTRAL_TOKENS,
    ...NON_INGREDIENT_TOKENS,
    ...ORDINARY_WORDS,
  ]);
  const [token] = tokenize(word);
  return productTokens.has(token) || isDescriptor(token);
}

/** Returns the singular and the plural of each word in a food's label. */
function getLabelWords(): string[] {
  labelWords ??= [
    ...new Set(FOODS.flatMap(food => tokenize(food.label))),
    ...OTHER_CORRECTED_WORDS,
  ].flatMap(token => [token, pluralize(token)]);
  return labelWords;
}

function findDigitCorrections(word: string): string[] {
  return (word.match(/\d/g) ?? [])
    .flatMap(digit =>
      [...LETTERS_BY_DIGIT[Number(digit)]].map(letter =>
        word.replaceAll(digit, letter),
      ),
    )
    .filter(isKnownWord);
}

/** A different first letter ("thicken") or an added last one ("buttery") usually makes a real word. */
function findEditCorrections(word: string): string[] {
  return getLabelWords().filter(
    labelWord =>
      labelWord.length >= MIN_EDITED_WORD_LENGTH &&
      labelWord[0] === word[0] &&
      labelWord !== word.slice(0, -1) &&
      distance(labelWord, word) === 1 &&
      pluralize.singular(labelWord).length >= MIN_EDITED_STEM_LENGTH &&
      pluralize.singular(word).length >= MIN_EDITED_STEM_LENGTH,
  );
}

/** Returns `word` with each set of similar glyphs as one letter, so that "RlCE" equals "RICE". */
function mergeSimilarGlyphs(word: string): string {
  return word
    .replace(/rn/g, 'm')
    .replace(/l/g, 'i')
    .replace(/[dq]/g, 'o')
    .replace(/f/g, 'e')
    .replace(/v/g, 'u');
}

function findGlyphCorrections(word: string): string[] {
  labelWordsByShape ??= new Map(
    getLabelWords().map(labelWord => [
      mergeSimilarGlyphs(labelWord),
      labelWord,
    ]),
  );
  const labelWord = labelWordsByShape.get(mergeSimilarGlyphs(word));
  return labelWord ? [labelWord] : [];
}

/** Returns the one known token of which the lower-case `word` is a misreading, if there is one. */
export function correctMisreading(word: string): string | undefined {
  if (
    word.length < MIN_CORRECTED_WORD_LENGTH ||
    word.length > MAX_CORRECTED_WORD_LENGTH ||
    isKnownWord(word)
  ) {
    return undefined;
  }
  const corrections = [
    ...findDigitCorrections(word),
    ...findEditCorrections(word),
    ...findGlyphCorrections(word),
  ].flatMap(tokenize);
  return new Set(corrections).size === 1 ? corrections[0] : undefined;
}
