import removeAccents from 'remove-accents';

/** Returns `text` trimmed, with each run of whitespace replaced by one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the form in which names are compared: lower case, without accents or curly apostrophes. */
export function normalizeText(text: string): string {
  return collapseWhitespace(removeAccents(text.normalize('NFC')))
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}
