import { collapseWhitespace } from '../normalizeText';
import { findMeasure } from './measures';

export interface Quantity {
  amount: number;
  /** Canonical name of the typed measure (`g`, `tin`, `slice`), or undefined for a plain count. */
  measure: string | undefined;
  /** Whether `amount` is all or part of one whole food: "a cabbage", "half a pizza". */
  isShareOfWhole: boolean;
}

interface QuantifiedName {
  name: string;
  /** The parts of `name` before and after the quantity. */
  nameParts: string[];
  quantity: Quantity | undefined;
}

const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS_WORDS =
  'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** Words whose values add up: "twenty five". */
const ADDENDS = new Map([
  ...NUMBER_WORDS.map((word, index) => [word, index] as const),
  ...TENS_WORDS.map((word, index) => [word, 20 + index * 10] as const),
  ['½', 1 / 2],
  ['⅓', 1 / 3],
  ['¼', 1 / 4],
  ['¾', 3 / 4],
]);

/** Words that multiply the amount: "half a dozen". */
const MULTIPLIERS = new Map(
  Object.entries({
    quarter: 0.25,
    quarters: 0.25,
    third: 1 / 3,
    thirds: 1 / 3,
    half: 0.5,
    couple: 2,
    pair: 2,
    few: 3,
    several: 3,
    doz: 12,
    dozen: 12,
    hundred: 100,
  }),
);

const ARTICLES = ['a', 'an'];
const LINKING_WORDS = [
  ...ARTICLES,
  'of',
  'x',
  'big',
  'large',
  'small',
  'heaped',
  'thick',
  'thin',
];

function parseNumber(word: string): number | undefined {
  const fraction = word.match(/^(\d+)\/([1-9]\d*)$/);
  if (fraction) {
    return Number(fraction[1]) / Number(fraction[2]);
  }
  // A comma before exactly three digits separates thousands. Any other is a decimal comma.
  const decimal = word.replace(/,(?=\d{3}\b)/g, '').replace(',', '.');
  return /^-?\d*\.?\d+$/.test(decimal) ? Number(decimal) : ADDENDS.get(word);
}

function isAmountWord(word: string): boolean {
  return parseNumber(word) !== undefined || MULTIPLIERS.has(word);
}

export function isQuantityWord(word: string): boolean {
  return (
    isAmountWord(word) ||
    LINKING_WORDS.includes(word) ||
    findMeasure(word) !== undefined
  );
}

/** Returns the value of `words`, which is 1 if none of them is a number. */
function calculateAmount(words: string[]): number {
  const addends = words.flatMap(word => parseNumber(word) ?? []);
  const sum =
    addends.length > 0 ? addends.reduce((total, addend) => total + addend) : 1;
  return words.reduce(
    (product, word) => product * (MULTIPLIERS.get(word) ?? 1),
    sum,
  );
}

/** Rewrites packs of a stated size as products: "2 packs of 6" is "2 x 6", and "2 200 g" is "2 x 200 g". */
function expandPackSizes(text: string): string {
  return text
    .replace(/\b(pack|packet|box|bag|tray)(e?s)? of (?=\d)/, 'x ')
    .replace(/\b([3-9]|\d\d) pack\b/, '$1')
    .replace(/\b(\d+|one|two|three|four) (?=\d+ (g|oz|ml)\b)/, '$1 x ');
}

function buildQuantity(words: string[]): Quantity {
  const text = expandPackSizes(words.join(' '));
  const measures = text.split(' ').flatMap(word => findMeasure(word) ?? []);
  // The weight on a tin includes its liquid, so "2 x 400 g tins" counts tins.
  const isTin = measures.includes('tin');
  const factors = (isTin ? text.replace(/\S+ (g|oz|ml)\b/, '') : text).split(
    /\bx\b/,
  );
  const amount = factors.reduce(
    (product, factor) => product * calculateAmount(factor.split(' ')),
    1,
  );
  return {
    amount,
    measure: isTin ? 'tin' : measures[0],
    isShareOfWhole: amount < 1 || !words.some(isAmountWord),
  };
}

/**
 * Returns the words of `text`, with numbers detached: "500g" and "x3" are two words each. A range
 * keeps its upper bound, and food names that contain a quantity word become one word.
 */
function splitQuantityWords(text: string): string[] {
  const spacedText = text
    .replace(/[()]/g, ' ')
    .replace(/\b(five|5) spice/gi, 'five-spice')
    .replace(/([a-z] gram) flour/gi, '$1-flour')
    .replace(/\d+ ?(?:-|to|or) ?(?=\d)/gi, '')
    .replace(/(ty)-(?=[a-z])/gi, '$1 ')
    .replace(/([a-z])(x\d)/gi, '$1 $2')
    .replace(/([a-z])-?(?=\d)/gi, '$1 ')
    .replace(/(\d)(?=[a-z])/gi, '$1 ')
    .replace(/[½⅓¼¾]/g, ' $& ');
  return collapseWhitespace(spacedText).split(' ');
}

function countLeadingQuantityWords(words: string[]): number {
  const nameIndex = words.findIndex(word => !isQuantityWord(word));
  return nameIndex === -1 ? words.length : nameIndex;
}

/** Returns the index at which the first quantity in `words` starts, or -1. */
function findQuantityIndex(words: string[]): number {
  // Without "of", a leading measure is part of the name: "pound cake", "gram flour".
  const hasLeadingMeasure = words
    .slice(0, countLeadingQuantityWords(words))
    .includes('of');
  if (
    hasLeadingMeasure ||
    isAmountWord(words[0]) ||
    ARTICLES.includes(words[0])
  ) {
    return 0;
  }
  return words.findIndex(
    word => word === 'x' || parseNumber(word) !== undefined,
  );
}

/** Splits `text` into its first quantity, before or after the food, and the remaining name. */
export function parseQuantity(text: string): QuantifiedName {
  const typedWords = splitQuantityWords(text);
  const words = typedWords.map(word => word.toLowerCase());
  const startIndex = findQuantityIndex(words);
  if (startIndex === -1) {
    return { name: typedWords.join(' '), nameParts: [], quantity: undefined };
  }
  const endIndex =
    startIndex + countLeadingQuantityWords(words.slice(startIndex));
  const nameParts = [
    typedWords.slice(0, startIndex).join(' '),
    typedWords.slice(endIndex).join(' '),
  ];
  return {
    name: nameParts.join(' ').trim(),
    nameParts,
    quantity: buildQuantity(words.slice(startIndex, endIndex)),
  };
}
