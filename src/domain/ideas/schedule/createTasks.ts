import { sumMainGrams } from '../amounts';
import { appendToGroup } from '../appendToGroup';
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

export function sumMinutes(tasks: Task[]): number {
  return tasks.reduce((total, { minutes }) => total + minutes, 0);
}

function addsSeasoning({ text }: Action): boolean {
  return text.includes('seasoning');
}

function isSkipped(
  action: Action,
  ingredients: Ingredient[],
  earlierTasks: Task[],
): boolean {
  const repeatsSeasoning =
    addsSeasoning(action) &&
    earlierTasks.some(
      task => addsSeasoning(task.action) && !task.action.sharesSeasoning,
    );
  if (ingredients.length > 0) {
    return repeatsSeasoning && action.sharesSeasoning === true;
  }
  const selector = action.foods ?? action.otherFoods ?? action.mentions;
  return repeatsSeasoning || (selector !== undefined && !action.isRequired);
}

function groupByAction({
  ingredients,
  routes,
}: Candidate): Map<Action, Ingredient[]> {
  const groups = new Map<Action, Ingredient[]>();
  ingredients.forEach(ingredient =>
    routes
      .get(ingredient)
      ?.forEach(action => appendToGroup(groups, action, ingredient)),
  );
  return groups;
}

function getLongestMinutes(batches: Batch[]): number {
  return Math.max(0, ...batches.map(({ minutes }) => minutes));
}

/** Returns one timed task per batch, so that all foods, including `startedBatches`, finish together. */
function splitTask(
  task: Task,
  foodBatches: Batch[],
  startedBatches: Batch[],
): Task[] {
  const { action } = task;
  const minMinutes = Math.max(
    action.heat?.minMinutes ?? 1,
    getLongestMinutes(startedBatches),
  );
  const finishedIngredients = [...startedBatches, ...foodBatches].flatMap(
    ({ ingredients }) => ingredients,
  );

  return mergeBatches(action, foodBatches, minMinutes).map(
    (batch, index, batches) => {
      const nextBatch: Batch | undefined = batches[index + 1];
      return {
        action,
        pattern: (index > 0 && action.laterText) || task.pattern,
        ingredients: batch.ingredients,
        minutes: batch.minutes - (nextBatch?.minutes ?? 0),
        finishedIngredients: nextBatch ? [] : finishedIngredients,
        startsStep: index === 0 && task.startsStep,
      };
    },
  );
}

/** Returns the instructions of `candidate`, timed as if they ran one after another. */
export function createTasks(
  candidate: Candidate,
  includesOptionalMinutes: boolean,
): Task[] {
  const actionIngredients = groupByAction(candidate);
  const tasks: Task[] = [];
  const heatedIngredients = new Set<Ingredient>();
  const startedBatches: Batch[] = [];
  let isPanEmpty = true;

  for (const action of candidate.dish.actions) {
    const ingredients = actionIngredients.get(action) ?? [];
    if (isSkipped(action, ingredients, tasks)) {
      continue;
    }
    if (
      action.minShare &&
      sumMainGrams(ingredients) <
        action.minShare * sumMainGrams(candidate.ingredients)
    ) {
      continue;
    }
    const { heat } = action;
    const task: Task = {
      action,
      pattern: (isPanEmpty && action.emptyPanText) || action.text,
      ingredients,
      minutes: 0,
      finishedIngredients: [],
      startsStep: action.startsStep ?? false,
    };
    if (!heat) {
      const previous: Task | undefined = tasks[tasks.length - 1];
      if (previous?.pattern === task.pattern) {
        previous.ingredients.push(...ingredients);
      } else {
        tasks.push(task);
      }
      continue;
    }

    const loadGrams = sumMainGrams(ingredients);
    const foodBatches = ingredients.map(ingredient => ({
      ingredients: [ingredient],
      minutes: heatedIngredients.has(ingredient)
        ? 0
        : getHeatMinutes(ingredient, heat, loadGrams, includesOptionalMinutes),
    }));
    if (heat.phase === 'start') {
      const minutes = Math.max(
        heat.minMinutes ?? 1,
        Math.ceil(loadGrams / (heat.gramsPerMinute ?? Infinity)),
        getLongestMinutes(foodBatches) - (heat.maxCarriedMinutes ?? Infinity),
      );
      startedBatches.push({
        ingredients,
        minutes: getLongestMinutes(foodBatches) - minutes,
      });
      tasks.push({ ...task, minutes });
    } else {
      tasks.push(
        ...splitTask(
          task,
          foodBatches,
          heat.phase === 'finish' ? startedBatches : [],
        ),
      );
    }

    ingredients.forEach(ingredient => heatedIngredients.add(ingredient));
    if (!heat.isSeparate && ingredients.some(({ isMain }) => isMain)) {
      isPanEmpty = false;
    }
  }
  const finalTask = tasks
    .filter(({ action }) => action.heat && !action.isSide)
    .pop();
  if (
    finalTask?.action.finalText &&
    finalTask.pattern === finalTask.action.text
  ) {
    finalTask.pattern = finalTask.action.finalText;
  }
  return tasks;
}
