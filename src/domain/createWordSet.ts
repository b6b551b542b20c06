/** Returns the whitespace-separated words of `wordList`. */
export function createWordSet(wordList: string): Set<string> {
  return new Set(wordList.match(/\S+/g));
}
