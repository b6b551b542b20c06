export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns `a`, `a and b` or `a, b and c`. */
export function formatList(phrases: string[]): string {
  if (phrases.length <= 2) {
    return phrases.join(' and ');
  }
  return `${phrases.slice(0, -1).join(', ')} and ${phrases[phrases.length - 1]}`;
}

export function uncapitalizeText(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
