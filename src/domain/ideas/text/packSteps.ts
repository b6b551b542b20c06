import { MAX_STEP_COUNT } from '../types';

export interface Sentence {
  text: string;
  /** Whether a cook would naturally begin a new step here. */
  startsStep: boolean;
}

interface Layout {
  steps: string[];
  cost: number;
}

const MIN_STEP_COUNT = 3;
const UNNATURAL_BREAK_COST = 1;
const MISSED_BREAK_COST = 1;

/**
 * Divides `sentences` into 3 to 5 steps of at most `maxLength` characters, preferring natural
 * breaks and then even lengths. Returns undefined if no division fits.
 */
export function packSteps(
  sentences: Sentence[],
  maxLength: number,
): string[] | undefined {
  // layouts[n][k] is the cheapest layout of the first n sentences in k steps.
  const layouts: Layout[][] = [
    [{ steps: [], cost: 0 }],
    ...sentences.map(() => []),
  ];

  sentences.forEach((firstSentence, startIndex) => {
    let step = '';
    let breakCost = firstSentence.startsStep ? 0 : UNNATURAL_BREAK_COST;
    for (let index = startIndex; index < sentences.length; index += 1) {
      const { text, startsStep } = sentences[index];
      breakCost += step && startsStep ? MISSED_BREAK_COST : 0;
      step = step ? `${step} ${text}` : text;
      if (step.length > maxLength) {
        break;
      }
      const stepCost = breakCost + (step.length / maxLength) ** 2;
      const targets = layouts[index + 1];
      layouts[startIndex].slice(0, MAX_STEP_COUNT).forEach((layout, count) => {
        const cost = layout.cost + stepCost;
        if (cost < (targets[count + 1]?.cost ?? Infinity)) {
          targets[count + 1] = { steps: layout.steps.concat(step), cost };
        }
      });
    }
  });

  return layouts[sentences.length]
    .slice(MIN_STEP_COUNT)
    .sort((a, b) => a.cost - b.cost)[0]?.steps;
}
