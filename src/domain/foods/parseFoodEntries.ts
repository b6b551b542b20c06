import { collapseWhitespace } from '../normalizeText';
import { cleanEntryText } from './cleanEntryText';
import { correctSpelling } from './correctSpelling';
import { isDescriptor } from './descriptors';
import { parseFoodEntry, type FoodEntry } from './foodEntry';
import { inferState } from './inferState';
import { isPossibleCompound } from './isPossibleCompound';
import { tokenize } from './tokenize';

export const MAX_ENTRY_LENGTH = 300;

const MAX_WORDS_PER_FOOD = 7;
const MAX_CONJUNCTIONS_PER_FOOD = 2;

/** Excludes the punctuation of "1,5", "1.5" and "1/2". */
const SEPARATOR_PATTERN = /[;\n\r\t|•!?，、]|[,./](?!\d)/;
const CONJUNCTION_PATTERN = /(?:^| )(?:and|n|with|plus|&|\+)(?= |$)/i;

function isRecognized(entry: FoodEntry): boolean {
  return entry.food !== undefined || entry.isBasic;
}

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

/** Splits at punctuation. A modifier stays with the food before it: "chicken (2, raw)". */
function splitAtSeparators(text: string): string[] {
  const segments: string[] = [];
  for (const part of splitText(text, SEPARATOR_PATTERN)) {
    const [firstPhrase] = part.split(CONJUNCTION_PATTERN);
    const isContinuation =
      segments.length > 0 &&
      (isModifier(part) ||
        (firstPhrase.endsWith(')') && isModifier(firstPhrase)));
    segments.push(isContinuation ? `${segments.pop()} ${part}` : part);
  }
  return segments;
}

function isStateWord(part: string): boolean {
  return !part.includes(' ') && inferState(part, undefined) !== undefined;
}

/** Returns whether the part at `index` ends an earlier entry: "eggs x3 rice", "ham raw rice cooked". */
function isTrailingModifier(parts: string[], index: number): boolean {
  return (
    index > 0 &&
    (/^(x\d*$|\()/i.test(parts[index]) ||
      /^x$/i.test(parts[index - 1]) ||
      (isStateWord(parts[index]) && isStateWord(parts[parts.length - 1])))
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
  return entries.map(({ sourceText }) =>
    parseFoodEntry(words.splice(0, sourceText.split(' ').length).join(' ')),
  );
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
