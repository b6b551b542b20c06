import { HARDY_FOODS, TIME_SENSITIVE_FOODS } from './dishes/foodSets';
import type { Action, Heat } from './dishes/types';
import type { Candidate } from './fitDish';
import type { Ingredient } from './ingredients';
import { isSelected } from './selectors';

/** One instruction with its foods and duration decided. */
export interface Task {
  action: Action;
  pattern: string;
  ingredients: Ingredient[];
  minutes: number;
  /** The ingredients that are fully cooked or reheated when the task ends. */
  finishedIngredients: Ingredient[];
  startsStep: boolean;
}

/** Foods that enter the pan together, `minutes` before their action ends. */
interface Batch {
  ingredients: Ingredient[];
  minutes: number;
}

/** From the best result to the shortest: with optional minutes, without, and with parallel boiling. */
const PACES = ['relaxed', 'brisk', 'parallel'] as const;
type Pace = (typeof PACES)[number];

const REHEAT_MINUTES = 3;
const GRAMS_PER_EXTRA_REHEAT_MINUTE = 400;
const TOLERANCE_MINUTES = 2;
/** A food that is not time-sensitive joins a batch if it needs this fraction of the batch's time. */
const MIN_BATCH_FRACTION = 0.6;

function getHeatMinutes(
  ingredient: Ingredient,
  { addedMinutes = 0, optionalMinutes = 0 }: Heat,
  pace: Pace,
): number {
  if (!ingredient.isMain) {
    return ingredient.food.cookMinutesRaw;
  }
  const hobMinutes = ingredient.isRaw
    ? ingredient.food.cookMinutesRaw
    : REHEAT_MINUTES +
      Math.floor(ingredient.grams / GRAMS_PER_EXTRA_REHEAT_MINUTE);
  const isExtended = pace === 'relaxed' && isSelected(ingredient, HARDY_FOODS);
  return hobMinutes + addedMinutes + (isExtended ? optionalMinutes : 0);
}

function canJoinBatch({ ingredients, minutes }: Batch, batch: Batch): boolean {
  return (
    batch.minutes - minutes <= TOLERANCE_MINUTES ||
    (minutes >= batch.minutes * MIN_BATCH_FRACTION &&
      ingredients.every(
        ingredient =>
          ingredient.isRaw && !isSelected(ingredient, TIME_SENSITIVE_FOODS),
      ))
  );
}

/** Merges single-food `batches`, slowest first. The first result lasts at least `minMinutes`. */
function mergeBatches(
  action: Action,
  batches: Batch[],
  minMinutes: number,
): Batch[] {
  const sortedBatches = [...batches].sort((a, b) => b.minutes - a.minutes);
  const minutes = Math.max(minMinutes, sortedBatches[0]?.minutes ?? 0);
  const mergedBatches: Batch[] = [{ ingredients: [], minutes }];
  for (const batch of sortedBatches) {
    const current = mergedBatches[mergedBatches.length - 1];
    const needsFood = current.ingredients.length === 0 && !action.isRequired;
    if (!action.laterText || needsFood || canJoinBatch(batch, current)) {
      current.ingredients.push(...batch.ingredients);
    } else {
      mergedBatches.push({ ...batch, minutes: Math.max(1, batch.minutes) });
    }
  }
  return mergedBatches;
}

function isSkippedWithoutFoods(action: Action): boolean {
  const selector = action.foods ?? action.otherFoods ?? action.mentions;
  return selector !== undefined && !action.isRequired;
}

function createTasks(candidate: Candidate, pace: Pace): Task[] {
  const tasks: Task[] = [];
  const heatedIngredients = new Set<Ingredient>();
  const startedBatch: Batch = { ingredients: [], minutes: 0 };
  let isPanEmpty = true;

  for (const action of candidate.dish.actions) {
    const ingredients = candidate.ingredients.filter(ingredient =>
      candidate.routes.get(ingredient)?.includes(action),
    );
    if (ingredients.length === 0 && isSkippedWithoutFoods(action)) {
      continue;
    }
    const { heat, laterText, parallelText } = action;
    const task: Task = {
      action,
      pattern: (isPanEmpty && action.emptyPanText) || action.text,
      ingredients,
      minutes: 0,
      finishedIngredients: [],
      startsStep: action.startsStep ?? false,
    };
    if (!heat) {
      tasks.push(task);
      continue;
    }

    const minMinutes = heat.minMinutes ?? 1;
    const singleBatches = ingredients.map(ingredient => ({
      ingredients: [ingredient],
      minutes: heatedIngredients.has(ingredient)
        ? 0
        : getHeatMinutes(ingredient, heat, pace),
    }));
    if (pace === 'parallel' && parallelText) {
      tasks.push({ ...task, pattern: parallelText });
    } else if (heat.phase === 'start') {
      startedBatch.ingredients.push(...ingredients);
      startedBatch.minutes = Math.max(
        startedBatch.minutes,
        ...singleBatches.map(({ minutes }) => minutes - minMinutes),
      );
      tasks.push({ ...task, minutes: minMinutes });
    } else {
      const carriedBatch = heat.phase === 'finish' ? startedBatch : undefined;
      const batches = mergeBatches(
        action,
        singleBatches,
        Math.max(minMinutes, carriedBatch?.minutes ?? 0),
      );
      const finished = [...(carriedBatch?.ingredients ?? []), ...ingredients];
      batches.forEach((batch, index) => {
        const nextBatch: Batch | undefined = batches[index + 1];
        tasks.push({
          action,
          pattern: (index > 0 && laterText) || task.pattern,
          ingredients: batch.ingredients,
          minutes: batch.minutes - (nextBatch?.minutes ?? 0),
          finishedIngredients: nextBatch ? [] : finished,
          startsStep: index === 0 && task.startsStep,
        });
      });
    }

    ingredients.forEach(ingredient => heatedIngredients.add(ingredient));
    if (!heat.isSeparate && ingredients.some(({ isMain }) => isMain)) {
      isPanEmpty = false;
    }
  }
  return tasks;
}

/** Returns the tasks of `candidate` at the slowest pace that fits `maxMinutes`, if any does. */
export function scheduleTasks(
  candidate: Candidate,
  maxMinutes: number,
): Task[] | undefined {
  for (const pace of PACES) {
    const tasks = createTasks(candidate, pace);
    if (tasks.reduce((total, task) => total + task.minutes, 0) <= maxMinutes) {
      return tasks;
    }
  }
  return undefined;
}
