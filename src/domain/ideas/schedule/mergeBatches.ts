import { TIME_SENSITIVE_FOODS } from '../dishes/foodSets';
import type { Action } from '../dishes/types';
import type { Ingredient } from '../ingredients';
import { isSelected } from '../selectors';

/** Foods that enter the pan together, `minutes` before their action ends. */
export interface Batch {
  ingredients: Ingredient[];
  minutes: number;
}

const TOLERANCE_MINUTES = 2;
/** A food that is not time-sensitive joins a batch if it needs this fraction of the batch's time. */
const MIN_BATCH_FRACTION = 0.6;
const MAX_EXCESS_MINUTES = 10;

function canJoinBatch(
  { ingredients, minutes }: Batch,
  batch: Batch,
  { heat }: Action,
): boolean {
  // Raw meat needs the pan to itself at first, in order to brown.
  const isBrowningMeat =
    (heat?.method === 'pan_fry' || heat?.method === 'stir_fry') &&
    batch.ingredients.some(
      ({ mustCook, food }) => mustCook && food.category === 'meat',
    );
  // Food that is drained would boil to mush.
  const isDrained = heat?.method === 'simmer' && heat.isSeparate;
  return (
    batch.minutes - minutes <= TOLERANCE_MINUTES ||
    (!isBrowningMeat &&
      !isDrained &&
      batch.minutes - minutes <= MAX_EXCESS_MINUTES &&
      minutes >= batch.minutes * MIN_BATCH_FRACTION &&
      ingredients.every(
        ingredient =>
          ingredient.isRaw && !isSelected(ingredient, TIME_SENSITIVE_FOODS),
      ))
  );
}

/** Merges single-food `batches`, slowest first. The first result lasts at least `minMinutes`. */
export function mergeBatches(
  action: Action,
  batches: Batch[],
  minMinutes: number,
): Batch[] {
  const sortedBatches = [...batches].sort((a, b) => b.minutes - a.minutes);
  const slowestMinutes = sortedBatches[0]?.minutes ?? 0;
  const totalMinutes = Math.max(minMinutes, slowestMinutes);
  // A required action can run before any of its foods go in; any other lengthens its first batch.
  const firstBatch: Batch = {
    ingredients: [],
    minutes: action.isRequired ? totalMinutes : slowestMinutes,
  };
  const mergedBatches = [firstBatch];
  for (const batch of sortedBatches) {
    const current = mergedBatches[mergedBatches.length - 1];
    if (!action.laterText || canJoinBatch(batch, current, action)) {
      current.ingredients.push(...batch.ingredients);
    } else {
      mergedBatches.push({ ...batch, minutes: Math.max(1, batch.minutes) });
    }
  }
  firstBatch.minutes = totalMinutes;
  return mergedBatches;
}
