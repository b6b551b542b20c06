import { removeInvisibleCharacters } from '../normalizeText';
import { COOKING_TOKENS } from './descriptors';

const LIST_MARKER_PATTERN = /^\s*(\d+[.)]\s|[-–*](?!\d))/gm;
/** The first marker of a list on one line, and the markers that follow it. */
const INLINE_MARKER_PATTERNS = [
  [/^1\. .*$/, / \d+\. /g],
  [/^1\) .*$/, / \d+\) /g],
  [/^[-–*] .*$/, / [-–*] /g],
];
/** A count in the first column of a pasted table, which must not join the row above. */
const COUNT_COLUMN_PATTERN = /([\r\n] *\d+) *[\t,;|] *(?=[a-z])/gi;
const EMOJI_PATTERN = /[\uD83C-\uD83E][\uDC00-\uDFFF]|[\u2190-\u2BFF]|\uFE0F/g;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]/g;
const PUNCTUATION_PATTERN = /["“”#$:<=>@[\\\]^_`{}~*–—…]|\s-+(?!\d)/g;
const FILLER_PATTERN =
  /\b((i|we)(['’]ve| have)?( got)?(?= )|also|about|approx|maybe|just|please|left(?![ -]?over))\b/gi;
const PARTLY_COOKED_PATTERN =
  /\b(half|part|partly|partially|mostly|lightly|slightly|par|semi|under|un|non|not)[ -]?(cooked|boiled|baked)\b/gi;
const COOKING_WORD = `(?:${[...COOKING_TOKENS].join('|')}|roasted)`;
const CLAUSE_END = '(?= *(?:$|[,;.!)\\r\\n]))';
const COOKED_SHARE_SUFFIX = `(?: of (?:it|them))?(?: is| are)? +${COOKING_WORD}${CLAUSE_END}`;
/** A clause that leaves part of the food before it raw: "chicken, some cooked". */
const COOKED_SHARE_PATTERN = new RegExp(
  `\\b(?:some|most(?:ly)?|half|a few|a bit|a little|s?lightly)${COOKED_SHARE_SUFFIX}`,
  'gi',
);
/** The same with two counts: "4 sausages, 2 cooked". */
const COOKED_COUNT_PATTERN = new RegExp(
  `(\\d [a-z ]+[,(] *)\\d+${COOKED_SHARE_SUFFIX}`,
  'gi',
);
/** Numbers that are not a count: "3 day old rice", "8 inch tortillas". */
const AGE_OR_SIZE_PATTERN =
  /\b(from )?(\d+|two|three|four)[ -](days?[ -](old|ago)|inch)\b/gi;

/** A single-line field turns pasted line breaks into spaces: "1. eggs 2. rice" has no count. */
function restoreLineBreaks(text: string): string {
  const patterns = INLINE_MARKER_PATTERNS.find(([firstMarker]) =>
    firstMarker.test(text.trim()),
  );
  return patterns ? text.replace(patterns[1], '\n') : text;
}

/** Returns typed `text` without list markers, emoji or filler words, and with state phrases as one word. */
export function cleanEntryText(text: string): string {
  return restoreLineBreaks(removeInvisibleCharacters(text))
    .replace(FULL_WIDTH_PATTERN, character => character.normalize('NFKC'))
    .replace(LIST_MARKER_PATTERN, '')
    .replace(EMOJI_PATTERN, ' ')
    .replace(/(\d)(?:[–—]| [-–—] )(?=\d)/g, '$1-')
    .replace(PUNCTUATION_PATTERN, ' ')
    .replace(COUNT_COLUMN_PATTERN, '$1 ')
    .replace(FILLER_PATTERN, ' ')
    .replace(PARTLY_COOKED_PATTERN, 'uncooked')
    .replace(COOKED_SHARE_PATTERN, 'uncooked')
    .replace(COOKED_COUNT_PATTERN, '$1uncooked')
    .replace(AGE_OR_SIZE_PATTERN, ' ')
    .replace(/\bpre[ -]cooked\b/gi, 'cooked')
    .replace(/\band a half\b/gi, '½')
    .replace(/\b(lbs?|oz|tbsp|tsp)\./gi, '$1')
    .replace(/\bsalt[, ]+pepper\b/gi, 'salt and pepper')
    .replace(/(?<!\d )\b(chicken) (?=eggs?\b)/gi, '$1, ')
    .replace(/([a-z]) -(?=\d)/gi, '$1 ')
    .replace(/×/g, ' x ')
    .replace(/[&+]/g, ' $& ')
    .replace(/(\D),/g, '$1, ');
}
