import removeAccents from 'remove-accents';

/** Returns `text` trimmed, with each run of whitespace replaced by one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns `text` without the zero-width characters and direction marks that pasting can add. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '');
}

/** Returns the form in which names are compared: lower case, without accents or curly apostrophes. */
export function normalizeText(text: string): string {
  const visibleText = removeInvisibleCharacters(text).normalize('NFC');
  return collapseWhitespace(removeAccents(visibleText))
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}
