import { formatList } from '../../formatText';
import { PROTEINS, TOMATO_BASES } from '../dishes/foodSets';
import type { Heat } from '../dishes/types';
import type { Ingredient } from '../ingredients';
import type { Task } from '../schedule/createTasks';
import { isSelected } from '../selectors';
import { type Mentions } from './mentions';

const MIN_BROWNING_MINUTES = 6;
/** A quicker vegetable is done as soon as it is hot. */
const MIN_FIRM_FOOD_MINUTES = 6;

/** Whether the doneness check must name `ingredient`, which "everything" may not stand for. */
function needsOwnCheck(ingredient: Ingredient): boolean {
  return (
    ingredient.isRaw &&
    (isSelected(ingredient, PROTEINS) ||
      ingredient.food.category === 'prepared')
  );
}

function getSharedDoneness(
  ingredients: Ingredient[],
  fallback: string,
  heat?: Heat,
): string {
  const { doneness } = ingredients[0].food;
  const isShared = ingredients.every(({ food }) => food.doneness === doneness);
  const isReachable = heat?.method !== 'simmer' || doneness !== 'golden';
  return isShared && isReachable ? doneness : fallback;
}

function describeOthers(others: Ingredient[], heat?: Heat): string {
  if (others.every(({ isRaw }) => isRaw)) {
    return getSharedDoneness(others, 'tender', heat);
  }
  const hasFirmFood = others.some(
    ({ isRaw, food }) => isRaw && food.cookMinutesRaw >= MIN_FIRM_FOOD_MINUTES,
  );
  return hasFirmFood ? 'tender and piping hot' : 'piping hot';
}

function writeSubject(
  ingredients: Ingredient[],
  { mentionFoods, isPluralSubject }: Mentions,
): string {
  return `${formatList(mentionFoods(ingredients))} ${isPluralSubject(ingredients) ? 'are' : 'is'}`;
}

function writeOthersSubject(others: Ingredient[], mentions: Mentions): string {
  if (others.length === 1) {
    return writeSubject(others, mentions);
  }
  return others.every(({ food }) => food.category === 'vegetable')
    ? 'the vegetables are'
    : 'everything is';
}

/** Returns the clause after "until", or an empty string if `task` finishes no food. */
export function writeDoneness(task: Task, mentions: Mentions): string {
  const finished = task.finishedIngredients.filter(({ isMain }) => isMain);
  if (finished.length === 0) {
    return '';
  }
  const { heat } = task.action;
  const checked = finished.filter(needsOwnCheck);
  // Tofu and halloumi are done by the time that meat or fish beside them is.
  const meatAndFish = checked.filter(({ food }) => food.doneness !== 'golden');
  const named = meatAndFish.length > 0 ? meatAndFish : checked;
  // Tomatoes that have cooked down into the liquid can no longer be checked.
  const others = finished.filter(
    ingredient =>
      !checked.includes(ingredient) &&
      !(heat?.phase === 'finish' && isSelected(ingredient, TOMATO_BASES)),
  );
  if (named.length + others.length === 0) {
    return heat?.appearance ?? 'piping hot';
  }
  const namedDoneness =
    named.length > 0 &&
    getSharedDoneness(
      named,
      meatAndFish.length > 0 ? 'cooked through' : 'piping hot',
      heat,
    );
  const othersDoneness = others.length > 0 && describeOthers(others, heat);

  if (namedDoneness === 'piping hot' && othersDoneness) {
    return `everything is ${othersDoneness.includes('piping hot') ? othersDoneness : `${othersDoneness} and piping hot`}`;
  }

  const isSubjectObvious =
    !(namedDoneness && othersDoneness) &&
    [...named, ...others].every(ingredient =>
      task.ingredients.includes(ingredient),
    );
  if (isSubjectObvious) {
    const doneness = `${namedDoneness || othersDoneness}`;
    const takesAppearance =
      heat?.appearance &&
      !heat.phase &&
      task.minutes >= MIN_BROWNING_MINUTES &&
      ['cooked through', 'tender', 'soft'].includes(doneness);
    return takesAppearance ? `${heat.appearance} and ${doneness}` : doneness;
  }
  return [
    namedDoneness && `${writeSubject(named, mentions)} ${namedDoneness}`,
    othersDoneness &&
      `${writeOthersSubject(others, mentions)} ${othersDoneness}`,
  ]
    .filter(Boolean)
    .join(' and ');
}
