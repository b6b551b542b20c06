import { capitalizeText, formatList } from '../../formatText';
import { sumMainGrams } from '../amounts';
import { GRAMS_PER_TRAY } from '../dishes/cuts';
import type { Candidate } from '../fitDish';
import type { Ingredient } from '../ingredients';
import type { Task } from '../schedule/createTasks';
import type { Idea } from '../types';
import { fillPattern } from './fillPattern';
import { joinShortSentences } from './joinShortSentences';
import { createMentions } from './mentions';
import { packSteps } from './packSteps';
import { writeDoneness } from './writeDoneness';
import { writePreparation } from './writePreparation';

/** Saves waiting for the water. It is left out if the steps have no room for it. */
const KETTLE_TEXT = 'Put the kettle on.';
/** Also left out if the steps have no room. */
const INESSENTIAL_WORDS =
  / frying(?= pan)| to warm through| over the heat|, turning(?=[,.])| from the pan/g;
const SHORT_LIST_ITEM_COUNT = 4;
const SHORT_LIST_STEP_LENGTH = 160;
const LONG_LIST_STEP_LENGTH = 240;
const SMALL_PAN_GRAMS = 600;
const LARGE_PAN_GRAMS = 1200;
const SMALL_SAUCEPAN_GRAMS = 400;
const LARGE_SAUCEPAN_GRAMS = 2000;
const CLAUSES_AROUND_COOKING_VERB =
  /^(.+?)(?:,| and) ((?:half cover|cover|baste|cook|fry|stir-fry|toss|roast|bake|grill|simmer|boil),? (?:and|for|on|well) .+)$/;

interface StepsInput {
  candidate: Candidate;
  tasks: Task[];
  /** Each basic with its amount, by name: `{ oil: '30 ml oil' }`. */
  basicPhrases: Record<string, string>;
  allIngredients: Ingredient[];
  isGroundSpice: boolean;
}

function formatPan(mainGrams: number): string {
  if (mainGrams > LARGE_PAN_GRAMS) {
    return 'your widest, deepest pan';
  }
  return mainGrams > SMALL_PAN_GRAMS ? 'a large frying pan' : 'a frying pan';
}

/** Counts stock and sauces too, since they fill a saucepan. */
function formatSaucepan(ingredients: Ingredient[]): string {
  const totalGrams = ingredients.reduce((total, { grams }) => total + grams, 0);
  if (totalGrams > LARGE_SAUCEPAN_GRAMS) {
    return 'your largest pot';
  }
  return totalGrams > SMALL_SAUCEPAN_GRAMS
    ? 'a large saucepan'
    : 'a small saucepan';
}

function formatTrays(mainGrams: number): string {
  const trayCount = Math.ceil(mainGrams / GRAMS_PER_TRAY);
  return trayCount === 1 ? 'a large tray' : `${trayCount} large trays`;
}

/** Turns an overlong "Add the peas and cook for 3 minutes" into two sentences. Empty `text` gives none. */
function splitLongSentence(text: string, maxLength: number): string[] {
  const clauses =
    text.length > maxLength && CLAUSES_AROUND_COOKING_VERB.exec(text);
  return clauses
    ? [`${clauses[1].replace(', turn ', ' and turn ')}.`, clauses[2]]
    : [text].filter(Boolean);
}

/** Returns undefined if the text does not fit 3 to 5 steps. */
export function writeSteps({
  candidate,
  tasks,
  basicPhrases,
  allIngredients,
  isGroundSpice,
}: StepsInput): Pick<Idea, 'steps' | 'emphasizedPhrases'> | undefined {
  const mentions = createMentions(allIngredients);
  const mainGrams = sumMainGrams(candidate.ingredients);
  const maxLength =
    candidate.ingredients.length <= SHORT_LIST_ITEM_COUNT
      ? SHORT_LIST_STEP_LENGTH
      : LONG_LIST_STEP_LENGTH;
  const unusedBasics = new Map(Object.entries(basicPhrases));

  /** Only the first action that asks for a basic receives it, unless that action shares it. */
  function takeBasic(name: string, { action }: Task): string | string[] {
    const phrase = unusedBasics.get(name);
    if (action.sharesSeasoning) {
      unusedBasics.set(name, `the remaining ${name}`);
    } else {
      unusedBasics.delete(name);
    }
    return phrase ?? [];
  }

  function resolveName(name: string, task: Task): string | string[] {
    switch (name) {
      case 'foods':
        return mentions.mentionFoods(task.ingredients);
      case 'it':
        return mentions.isPluralSubject(task.ingredients) ? 'them' : 'it';
      case 'minutes':
        return task.minutes === 1 ? '1 minute' : `${task.minutes} minutes`;
      case 'done':
        return writeDoneness(task, mentions);
      case 'trays':
        return formatTrays(mainGrams);
      case 'swap':
        return mainGrams > GRAMS_PER_TRAY
          ? 'swapping shelves now and then'
          : '';
      case 'saucepan':
        return formatSaucepan(candidate.ingredients);
      case 'pan':
        return formatPan(mainGrams);
      default:
        return takeBasic(name, task);
    }
  }

  const { preheatText } = candidate.dish;
  const sentences = [
    ...(preheatText ? [preheatText] : []),
    ...(tasks.some(
      ({ action }) =>
        action.text.includes('{water}') && action.heat?.method !== 'pan_fry',
    )
      ? [KETTLE_TEXT]
      : []),
    ...writePreparation(candidate, mentions),
  ].map(text => ({
    text,
    startsStep: false,
  }));
  for (const task of tasks) {
    const pattern =
      (isGroundSpice && task.action.groundSpiceText) || task.pattern;
    const text = fillPattern(pattern, placeholder =>
      formatList(
        placeholder
          .slice(1, -1)
          .split('+')
          .flatMap(name => resolveName(name, task)),
      ),
    );
    const { resultName } = task.action;
    if (resultName) {
      task.ingredients
        .filter(({ isMain }) => isMain)
        .forEach(ingredient =>
          mentions.resultNames.set(ingredient, resultName),
        );
    }
    splitLongSentence(text ?? '', maxLength).forEach((sentence, index) =>
      sentences.push({
        text: capitalizeText(sentence),
        startsStep: index === 0 && task.startsStep,
      }),
    );
  }

  const steps =
    packSteps(joinShortSentences(sentences), maxLength) ??
    packSteps(
      sentences
        .filter(({ text }) => text !== KETTLE_TEXT)
        .map(sentence => ({
          ...sentence,
          text: sentence.text.replace(INESSENTIAL_WORDS, ''),
        })),
      maxLength,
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
