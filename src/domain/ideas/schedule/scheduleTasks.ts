import type { Candidate } from '../fitDish';
import { createTasks, type Task } from './createTasks';

function sumMinutes(tasks: Task[]): number {
  return tasks.reduce((total, { minutes }) => total + minutes, 0);
}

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
  return [
    ...earlierTasks.map(task => (task === unattended ? start : task)),
    ...(remainingMinutes > 0 ? [finish] : []),
    ...tasks.slice(useIndex),
  ];
}

/** Returns the best schedule of `candidate` whose minutes add up to at most `maxMinutes`, if any. */
export function scheduleTasks(
  candidate: Candidate,
  maxMinutes: number,
): Task[] | undefined {
  const generousTasks = createTasks(candidate, true);
  if (sumMinutes(generousTasks) <= maxMinutes) {
    return generousTasks;
  }
  const minimalTasks = createTasks(candidate, false);
  return [
    minimalTasks,
    overlapUnattendedTask(generousTasks),
    overlapUnattendedTask(minimalTasks),
  ].find(tasks => sumMinutes(tasks) <= maxMinutes);
}
