import { HOT_SIDES } from './dishes/foodSets';
import type { Candidate } from './fitDish';
import { isSideDish } from './routes';
import { isSelected } from './selectors';
import type { StyleProfile } from './styles';

/** An idea uses at least this fraction of the best idea's main food count. */
const MIN_MAIN_FRACTION = 2 / 3;
/** Beyond this many ideas, a shared dish must use as much as the best or use something new. */
const SUFFICIENT_IDEA_COUNT = 3;
/** An idea that omits food and falls below this is only a side dish. */
const MIN_PARTIAL_IDEA_KCAL = 250;

function getFamily({ dish }: Candidate): string {
  return dish.family ?? dish.key;
}

/** Counts the main foods that `candidate` could use and that no chosen candidate does. */
function countUncoveredFoods(
  candidate: Candidate,
  chosen: Candidate[],
): number {
  return [...candidate.routes.keys()].filter(
    ingredient =>
      ingredient.isMain &&
      candidate.omissions.get(ingredient) !== 'exceeds_time_limit' &&
      !chosen.some(({ ingredients }) => ingredients.includes(ingredient)),
  ).length;
}

/** Counts the foods that the dish only puts beside itself. Rice or mash belongs there. */
function countSides({ ingredients, routes }: Candidate): number {
  return ingredients.filter(
    ingredient =>
      isSideDish(ingredient, routes) && !isSelected(ingredient, HOT_SIDES),
  ).length;
}

function isWorthOffering(
  candidate: Candidate,
  chosen: Candidate[],
  style: StyleProfile,
): boolean {
  if (chosen.length === 0) {
    return true;
  }
  const bestMainCount = chosen[0].mainCount;
  const isRepeat = chosen.some(
    other =>
      getFamily(other) === getFamily(candidate) ||
      (candidate.dish.fallbackFor?.includes(getFamily(other)) &&
        other.mainCount >= candidate.mainCount) ||
      (other.hasUnusualPair && candidate.hasUnusualPair),
  );
  const isMeagre =
    candidate.mainCount < bestMainCount &&
    candidate.kcal < MIN_PARTIAL_IDEA_KCAL;
  const isPadding =
    chosen.length >= SUFFICIENT_IDEA_COUNT &&
    (candidate.dish.fallbackFor || candidate.mainCount < bestMainCount) &&
    !style.dishes.includes(candidate.dish) &&
    countUncoveredFoods(candidate, chosen) === 0;
  return (
    !isRepeat &&
    !isPadding &&
    !isMeagre &&
    candidate.mainCount >= bestMainCount * MIN_MAIN_FRACTION
  );
}

/** Returns the ranking criteria of `candidate`, most significant first. Higher is better. */
function scoreCandidate(
  candidate: Candidate,
  chosen: Candidate[],
  style: StyleProfile,
): number[] {
  return [
    // Once there are enough ideas, food that none of them uses comes first.
    chosen.length >= SUFFICIENT_IDEA_COUNT
      ? countUncoveredFoods(candidate, chosen)
      : 0,
    candidate.mainCount,
    Number(candidate.method === style.preferredMethod),
    Number(!candidate.hasUnusualPair),
    Number(!candidate.dish.fallbackFor),
    candidate.ingredients.length,
    Number(style.dishes.includes(candidate.dish)),
    -chosen.filter(({ method }) => method === candidate.method).length,
    -countSides(candidate),
  ];
}

function compareScores(a: number[], b: number[]): number {
  const index = a.findIndex((value, position) => value !== b[position]);
  return index === -1 ? 0 : b[index] - a[index];
}

/** Returns the candidates that are worth offering after `chosen`, best first. */
export function rankCandidates(
  candidates: Candidate[],
  chosen: Candidate[],
  style: StyleProfile,
): Candidate[] {
  return candidates
    .filter(candidate => isWorthOffering(candidate, chosen, style))
    .map(candidate => ({
      candidate,
      score: scoreCandidate(candidate, chosen, style),
    }))
    .sort((a, b) => compareScores(a.score, b.score))
    .map(({ candidate }) => candidate);
}
