import type { Action } from '../dishes/types';
import type { Candidate } from '../fitDish';
import type { Ingredient } from '../ingredients';
import { getHeatMinutes } from './getHeatMinutes';
import { mergeBatches, type Batch } from './mergeBatches';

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

function addsSeasoning({ text }: Action): boolean {
  return text.includes('seasoning');
}

function isSkippedWithoutFoods(action: Action, earlierTasks: Task[]): boolean {
  if (
    addsSeasoning(action) &&
    earlierTasks.some(task => addsSeasoning(task.action))
  ) {
    return true;
  }
  const selector = action.foods ?? action.otherFoods ?? action.mentions;
  return selector !== undefined && !action.isRequired;
}

/** Returns the instructions of `candidate`, timed as if they ran one after another. */
export function createTasks(
  candidate: Candidate,
  includesOptionalMinutes: boolean,
): Task[] {
  const tasks: Task[] = [];
  const heatedIngredients = new Set<Ingredient>();
  const startedBatch: Batch = { ingredients: [], minutes: 0 };
  let isPanEmpty = true;

  for (const action of candidate.dish.actions) {
    const ingredients = candidate.ingredients.filter(ingredient =>
      candidate.routes.get(ingredient)?.includes(action),
    );
    if (ingredients.length === 0 && isSkippedWithoutFoods(action, tasks)) {
      continue;
    }
    const { heat, laterText } = action;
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
        : getHeatMinutes(ingredient, heat, includesOptionalMinutes),
    }));
    if (heat.phase === 'start') {
      startedBatch.ingredients.push(...ingredients);
      const slowestMinutes = Math.max(
        0,
        ...singleBatches.map(batch => batch.minutes),
      );
      const minutes = Math.max(
        minMinutes,
        slowestMinutes - (heat.maxCarriedMinutes ?? Infinity),
      );
      startedBatch.minutes = Math.max(
        startedBatch.minutes,
        slowestMinutes - minutes,
      );
      tasks.push({ ...task, minutes });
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
