import { capitalizeText, formatList } from '../../formatText';
import { sumMainGrams } from '../amounts';
import type { Candidate } from '../fitDish';
import type { Ingredient } from '../ingredients';
import type { Task } from '../scheduleTasks';
import type { Idea } from '../types';
import { fillPattern } from './fillPattern';
import { createMentions, isPluralSubject } from './mentions';
import { packSteps } from './packSteps';
import { writeDoneness } from './writeDoneness';
import { writePreparation } from './writePreparation';

const SHORT_LIST_ITEM_COUNT = 4;
const SHORT_LIST_STEP_LENGTH = 160;
const LONG_LIST_STEP_LENGTH = 240;
const GRAMS_PER_TRAY = 1500;

interface StepsInput {
  candidate: Candidate;
  tasks: Task[];
  /** Each basic with its amount, by name: `{ oil: '30 ml oil' }`. */
  basicPhrases: Record<string, string>;
  allIngredients: Ingredient[];
}

function formatTrays(mainGrams: number): string {
  const trayCount = Math.ceil(mainGrams / GRAMS_PER_TRAY);
  return trayCount === 1 ? 'a large tray' : `${trayCount} large trays`;
}

/** Returns undefined if the text does not fit 3 to 5 steps. */
export function writeSteps({
  candidate,
  tasks,
  basicPhrases,
  allIngredients,
}: StepsInput): Pick<Idea, 'steps' | 'emphasizedPhrases'> | undefined {
  const mentions = createMentions(allIngredients);

  function resolveName(name: string, task: Task): string | string[] {
    switch (name) {
      case 'foods':
        return task.ingredients.map(mentions.mention);
      case 'it':
        return isPluralSubject(task.ingredients) ? 'them' : 'it';
      case 'minutes':
        return task.minutes === 1 ? '1 minute' : `${task.minutes} minutes`;
      case 'done':
        return writeDoneness(task, mentions);
      case 'trays':
        return formatTrays(sumMainGrams(candidate.ingredients));
      default:
        return basicPhrases[name];
    }
  }

  const sentences = writePreparation(candidate, mentions).map(text => ({
    text,
    startsStep: false,
  }));
  for (const task of tasks) {
    const text = fillPattern(task.pattern, placeholder =>
      formatList(
        placeholder
          .slice(1, -1)
          .split('+')
          .flatMap(name => resolveName(name, task)),
      ),
    );
    if (text) {
      sentences.push({
        text: capitalizeText(text),
        startsStep: task.startsStep,
      });
    }
  }

  const steps = packSteps(
    sentences,
    candidate.ingredients.length <= SHORT_LIST_ITEM_COUNT
      ? SHORT_LIST_STEP_LENGTH
      : LONG_LIST_STEP_LENGTH,
  );
  return (
    steps && {
      steps,
      emphasizedPhrases: [
        ...mentions.introductions.values(),
        ...Object.values(basicPhrases),
      ],
    }
  );
}
