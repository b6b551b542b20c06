import { uncapitalizeText } from '../../formatText';
import type { Sentence } from './packSteps';

const MAX_SHORT_LENGTH = 48;
/** A sentence with a duration, a heat setting or a second clause stands alone. */
const COMPLEX_SENTENCE = /minute|Heat|Warm|,|\. /;

function isShort({ text }: Sentence): boolean {
  return text.length <= MAX_SHORT_LENGTH && !COMPLEX_SENTENCE.test(text);
}

function getVerb({ text }: Sentence): string {
  return text.slice(0, text.indexOf(' '));
}

/** Joins pairs of short sentences within a step: "Top with the feta, then serve with the lettuce." */
export function joinShortSentences(sentences: Sentence[]): Sentence[] {
  const joined: Sentence[] = [];
  for (const sentence of sentences) {
    const previous: Sentence | undefined = joined[joined.length - 1];
    if (
      previous &&
      !sentence.startsStep &&
      isShort(previous) &&
      isShort(sentence) &&
      getVerb(previous) !== getVerb(sentence)
    ) {
      const { text } = sentence;
      previous.text = `${previous.text.slice(0, -1)}, then ${uncapitalizeText(text)}`;
    } else {
      joined.push({ ...sentence });
    }
  }
  return joined;
}
