import { uncapitalizeText } from '../../formatText';
import { PREPARATION_MINUTES } from '../amounts';
import { HEAT_GRILL } from '../dishes/actions/oven';
import type { Candidate } from '../fitDish';
import { createTasks, sumMinutes, type Task } from './createTasks';

const GRILL_PREHEAT_MINUTES = 3;
/** Finished food spoils if it waits longer than this for an unattended task. */
const MAX_WAIT_MINUTES = 9;

/**
 * Overlaps a task that can run unattended, such as boiling pasta, with the tasks before its food is
 * needed. Only the minutes that those do not cover remain, as a task of their own.
 */
function overlapUnattendedTask(tasks: Task[]): Task[] {
  const [unattended, ...laterBatches] = tasks.filter(
    ({ action }) => action.overlap,
  );
  const overlap = unattended?.action.overlap;
  if (!overlap || laterBatches.length > 0) {
    return tasks;
  }
  const useIndex = tasks.findIndex(
    (task, index) =>
      index > tasks.indexOf(unattended) &&
      task.ingredients.includes(unattended.ingredients[0]),
  );
  const earlierTasks = tasks.slice(0, useIndex);
  const overlappedMinutes = sumMinutes(earlierTasks) - unattended.minutes;
  const remainingMinutes = unattended.minutes - overlappedMinutes;

  const start = {
    ...unattended,
    pattern: overlap.startText,
    minutes: 0,
    finishedIngredients:
      remainingMinutes > 0 ? [] : unattended.finishedIngredients,
  };
  const finish = {
    ...unattended,
    pattern: overlap.finishText,
    minutes: remainingMinutes,
  };
  const otherTasks = earlierTasks.filter(task => task !== unattended);
  // The start precedes every task whose minutes it overlaps.
  const startIndex = earlierTasks.findIndex(
    task => task === unattended || task.minutes > 0,
  );
  return [
    ...otherTasks.slice(0, startIndex),
    start,
    ...otherTasks.slice(startIndex),
    ...(remainingMinutes > 0 ? [finish] : []),
    ...tasks.slice(useIndex),
  ];
}

/** Opens the task after an unattended one with "Meanwhile" if it starts on other foods. */
function markConcurrentTask(tasks: Task[]): Task[] {
  return tasks.map((task, index) => {
    const previous: Task | undefined = tasks[index - 1];
    const isConcurrent =
      previous?.action.overlap &&
      previous.startsStep &&
      task.pattern.includes('{oil');
    return isConcurrent
      ? {
          ...task,
          pattern: `Meanwhile, ${uncapitalizeText(task.pattern)}`,
        }
      : task;
  });
}

/** Returns the wait for the oven or grill. There is none if it heats while the hob is in use. */
function getPreheatMinutes(
  { dish, allowsShortcuts }: Candidate,
  tasks: Task[],
): number {
  const firstHeat = tasks.find(
    ({ action }) => action.heat && !action.heat.isSeparate,
  )?.action.heat;
  if (allowsShortcuts || firstHeat?.method !== 'bake') {
    return 0;
  }
  return dish.preheatText === HEAT_GRILL
    ? GRILL_PREHEAT_MINUTES
    : PREPARATION_MINUTES;
}

/** Returns the best schedule of `candidate` that fits `maxMinutes`, preheating included, if any. */
export function scheduleTasks(
  candidate: Candidate,
  maxMinutes: number,
): Task[] | undefined {
  let overlappedSchedule: Task[] | undefined;
  for (const includesOptionalMinutes of [true, false]) {
    const tasks = createTasks(candidate, includesOptionalMinutes);
    const overlappedTasks = overlapUnattendedTask(tasks);
    // A side is heated while the dish cooks.
    const elapsedMinutes =
      sumMinutes(
        overlappedTasks.filter(
          ({ action }) => action.heat?.method !== 'reheat' || !action.isSide,
        ),
      ) +
      (includesOptionalMinutes
        ? PREPARATION_MINUTES
        : getPreheatMinutes(candidate, tasks));
    if (elapsedMinutes > maxMinutes) {
      continue;
    }
    if (sumMinutes(tasks) <= maxMinutes) {
      return markConcurrentTask(tasks);
    }
    const hasLongWait = overlappedTasks.some(
      ({ action, minutes }) => action.overlap && minutes > MAX_WAIT_MINUTES,
    );
    if (
      sumMinutes(overlappedTasks) <= maxMinutes &&
      (!hasLongWait || candidate.allowsShortcuts)
    ) {
      overlappedSchedule ??= overlappedTasks;
    }
  }
  return overlappedSchedule;
}
