import type { FoodCategory } from '../../foods/types';
import { formatList } from '../../formatText';
import type { Ingredient } from '../ingredients';
import type { Task } from '../scheduleTasks';
import { isPluralSubject, type Mentions } from './mentions';

/** Raw foods of these categories are always named in the doneness check. */
const NAMED_CATEGORIES: FoodCategory[] = ['meat', 'fish', 'prepared'];

function getSharedDoneness(
  ingredients: Ingredient[],
  fallback: string,
): string {
  const { doneness } = ingredients[0].food;
  return ingredients.every(({ food }) => food.doneness === doneness)
    ? doneness
    : fallback;
}

function describeOthers(others: Ingredient[], isSimmered: boolean): string {
  // "Golden" and "thickened" describe a frying pan, not a pot of water.
  const raw = others.filter(
    ({ isRaw, food }) =>
      isRaw && !(isSimmered && ['golden', 'thickened'].includes(food.doneness)),
  );
  if (raw.length === 0) {
    return 'piping hot';
  }
  return raw.length === others.length
    ? getSharedDoneness(raw, 'tender')
    : 'tender and piping hot';
}

function writeSubject(
  ingredients: Ingredient[],
  { mention }: Mentions,
): string {
  return `${formatList(ingredients.map(mention))} ${isPluralSubject(ingredients) ? 'are' : 'is'}`;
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
  const named = finished.filter(
    ({ isRaw, food }) => isRaw && NAMED_CATEGORIES.includes(food.category),
  );
  const others = finished.filter(ingredient => !named.includes(ingredient));
  const namedDoneness =
    named.length > 0 && getSharedDoneness(named, 'cooked through');
  const othersDoneness =
    others.length > 0 && describeOthers(others, heat?.method === 'simmer');

  const isSubjectObvious =
    !(namedDoneness && othersDoneness) &&
    finished.every(ingredient => task.ingredients.includes(ingredient));
  if (isSubjectObvious) {
    const doneness = `${namedDoneness || othersDoneness}`;
    const takesAppearance =
      heat?.appearance && ['cooked through', 'tender'].includes(doneness);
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
