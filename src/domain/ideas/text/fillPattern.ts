import { memoize } from '../../memoize';

/** Captures each `[optional segment]`, so that `split` puts them at the odd indexes. */
const OPTIONAL_SEGMENT = /\[(.*?)\]/;
const PLACEHOLDER = /\{.*?\}|<.*?>/g;

const splitSegments = memoize((pattern: string) =>
  pattern.split(OPTIONAL_SEGMENT),
);

/**
 * Replaces each placeholder of `pattern`, from left to right, with the result of `resolve`. An
 * optional segment with an empty placeholder is dropped; an empty placeholder elsewhere gives
 * undefined. Resolved text is never parsed, so it may contain any character.
 */
export function fillPattern(
  pattern: string,
  resolve: (placeholder: string) => string,
): string | undefined {
  let text = '';
  const segments = splitSegments(pattern);
  for (let index = 0; index < segments.length; index += 1) {
    const segment = segments[index];
    let isComplete = true;
    const filledSegment = segment.replace(PLACEHOLDER, placeholder => {
      const value = resolve(placeholder);
      isComplete &&= value !== '';
      return value;
    });
    if (isComplete) {
      text += filledSegment;
    } else if (index % 2 === 0) {
      return undefined;
    }
  }
  return text;
}
