import { collapseWhitespace } from '../normalizeText';
import { assignCounts, getLeadingCount } from './assignCounts';
import { cleanEntryText } from './cleanEntryText';
import { correctSpelling } from './correctSpelling';
import { isDescriptor } from './descriptors';
import { isRecognized, parseFoodEntry, type FoodEntry } from './foodEntry';
import { inferState } from './inferState';
import { isPossibleCompound } from './isPossibleCompound';
import { parseQuantity } from './parseQuantity';
import { tokenize } from './tokenize';

export const MAX_ENTRY_LENGTH = 300;

const MAX_WORDS_PER_FOOD = 7;
const MAX_CONJUNCTIONS_PER_FOOD = 2;

/** Excludes the punctuation of "1,5", "1.5" and "1/2". */
const SEPARATOR_PATTERN = /[;\n\r\t|•!?，、]|[,./](?!\d)/;
const CONJUNCTION_PATTERN = /(?:^| )(?:and|n|with|plus|&|\+)(?= |$)/i;
const MARKED_COUNT_PATTERN = /^[x(]\d/i;
/** Quantity words that end with a separate number: "500g 2", but not "2 packs of 6". */
const TWO_COUNTS_PATTERN = /(^| )(?!of |\d*x )\S+ \d+$/i;

/** Returns whether `text` has only a quantity or descriptors, such as "2" or "cooked". */
function isModifier(text: string): boolean {
  const entry = parseFoodEntry(text);
  const tokens = tokenize(entry.name);
  return (
    !isRecognized(entry) &&
    (entry.name === '' || (tokens.length > 0 && tokens.every(isDescriptor)))
  );
}

function splitText(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map(collapseWhitespace)
    .filter(part => /[^\s()'’%-]/.test(part));
}

function isStateWord(part: string): boolean {
  return !part.includes(' ') && inferState(part, undefined) !== undefined;
}

function isBareCount(part: string): boolean {
  return parseQuantity(part).name === '';
}

/** Returns whether the part at `index` is a count or state in a list that starts with one: "2, eggs, 3, carrots". */
function isLeadingModifier(parts: string[], index: number): boolean {
  return (
    index < parts.length - 1 &&
    [isBareCount, isStateWord].some(
      isOfType => isOfType(parts[0]) && isOfType(parts[index]),
    )
  );
}

/** Splits at punctuation. Unless it leads, a modifier stays with the food before it: "chicken (2, raw)". */
function splitAtSeparators(text: string): string[] {
  const segments: string[] = [];
  splitText(text, SEPARATOR_PATTERN).forEach((part, index, parts) => {
    const [firstPhrase] = part.split(CONJUNCTION_PATTERN);
    const isContinuation =
      index > 0 &&
      !isLeadingModifier(parts, index) &&
      (isLeadingModifier(parts, index - 1) ||
        isModifier(part) ||
        (firstPhrase.endsWith(')') && isModifier(firstPhrase)));
    segments.push(isContinuation ? `${segments.pop()} ${part}` : part);
  });
  return segments;
}

/** Returns whether the part at `index` ends an earlier entry: "eggs x3 rice", "ham raw rice cooked". */
function isTrailingModifier(parts: string[], index: number): boolean {
  // In "x2 eggs x3 carrots", the first count shows that the marked counts lead.
  if (
    index === 0 ||
    [parts[0], parts[index]].every(part => MARKED_COUNT_PATTERN.test(part))
  ) {
    return false;
  }
  return (
    /^(x\d*$|\()/i.test(parts[index]) ||
    /^x$/i.test(parts[index - 1]) ||
    TWO_COUNTS_PATTERN.test(getLeadingCount(parts.slice(index).join(' '))) ||
    (isStateWord(parts[index]) && isStateWord(parts[parts.length - 1]))
  );
}

/** Returns the longest recognized entry at the end of `parts`, and the parts before it. */
function parseLastEntry(
  parts: string[],
  separator: string,
  maxPartCount: number,
): { entry: FoodEntry; precedingParts: string[] } | undefined {
  for (
    let index = Math.max(0, parts.length - maxPartCount);
    index < parts.length;
    index += 1
  ) {
    const entry = parseFoodEntry(parts.slice(index).join(separator));
    if (isRecognized(entry) && !isTrailingModifier(parts, index)) {
      return { entry, precedingParts: parts.slice(0, index) };
    }
  }
  return undefined;
}

/**
 * Returns the foods in `words`, or undefined unless every word belongs to one. It reads from the
 * end so that a modifier joins the food after it: "chicken cooked rice" leaves the chicken raw.
 */
function parseWordList(words: string[]): FoodEntry[] | undefined {
  if (words.length === 0) {
    return [];
  }
  const match = parseLastEntry(words, ' ', MAX_WORDS_PER_FOOD);
  const precedingEntries = match && parseWordList(match.precedingParts);
  return precedingEntries && [...precedingEntries, match.entry];
}

function parseUnseparatedText(text: string): FoodEntry[] {
  const words = text.split(' ');
  const entries = parseWordList(words.map(correctSpelling));
  if (!entries || isPossibleCompound(entries)) {
    return [parseFoodEntry(text)];
  }
  // Corrections only locate the boundaries. A misspelt food stays unmatched, so the user chooses it.
  return assignCounts(entries).map(({ sourceText, ambiguousCount }) => ({
    ...parseFoodEntry(words.splice(0, sourceText.split(' ').length).join(' ')),
    ambiguousCount,
  }));
}

/** Parses the phrases between conjunctions, rejoining those of one name: "mac and cheese". */
function parsePhrases(phrases: string[]): FoodEntry[] {
  if (phrases.length === 0) {
    return [];
  }
  const match = parseLastEntry(phrases, ' and ', MAX_CONJUNCTIONS_PER_FOOD + 1);
  if (match) {
    return [...parsePhrases(match.precedingParts), match.entry];
  }
  const lastPhrase = phrases[phrases.length - 1];
  return [
    ...parsePhrases(phrases.slice(0, -1)),
    ...parseUnseparatedText(lastPhrase),
  ];
}

/** Returns `entries` with the noun of the next entry added to a bare modifier: "red and green peppers". */
function completeModifiers(entries: FoodEntry[]): FoodEntry[] {
  return entries.flatMap((entry, index) => {
    if (index === entries.length - 1 || !isModifier(entry.sourceText)) {
      return entry.food || entry.name !== '' ? entry : [];
    }
    const nextEntry = entries[index + 1];
    const noun = nextEntry.name.split(' ').pop();
    const completedEntry = parseFoodEntry(`${entry.sourceText} ${noun}`);
    const isDistinct =
      completedEntry.food !== nextEntry.food ||
      (completedEntry.state ?? nextEntry.state) !== nextEntry.state;
    return completedEntry.food && isDistinct ? completedEntry : [];
  });
}

/** Returns one entry for each food in typed `text`, in order, including the unmatched ones. */
export function parseFoodEntries(text: string): FoodEntry[] {
  if (text.length > MAX_ENTRY_LENGTH) {
    throw new RangeError(
      `text must have at most ${MAX_ENTRY_LENGTH} characters, received ${text.length}`,
    );
  }
  return splitAtSeparators(cleanEntryText(text)).flatMap(segment =>
    completeModifiers(parsePhrases(splitText(segment, CONJUNCTION_PATTERN))),
  );
}
