interface TextSegment {
  text: string;
  isMatch: boolean;
}

const LETTER_PATTERN = /[a-z0-9]/i;

/** Returns the index of `phrase` in `text` as whole words, or -1. */
function findPhraseIndex(text: string, phrase: string): number {
  const index = text.indexOf(phrase);
  const adjacentCharacters =
    text.charAt(index - 1) + text.charAt(index + phrase.length);
  return phrase === '' || LETTER_PATTERN.test(adjacentCharacters) ? -1 : index;
}

/** Splits `text` around each of `phrases`. Of overlapping phrases, the earliest and then the longest wins. */
export function splitByPhrases(text: string, phrases: string[]): TextSegment[] {
  const firstMatch = phrases
    .map(phrase => ({ phrase, index: findPhraseIndex(text, phrase) }))
    .filter(({ index }) => index >= 0)
    .sort(
      (first, second) =>
        first.index - second.index ||
        second.phrase.length - first.phrase.length,
    )
    .at(0);

  if (!firstMatch) {
    return [{ text, isMatch: false }];
  }
  const { phrase, index } = firstMatch;
  return [
    { text: text.slice(0, index), isMatch: false },
    { text: phrase, isMatch: true },
    ...splitByPhrases(text.slice(index + phrase.length), phrases),
  ];
}
