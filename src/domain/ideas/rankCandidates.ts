import { READY_MEALS } from './dishes/foodSets';
import type { Candidate } from './fitDish';
import { hasModerateFlaw } from './flaws';
import { isSideDishOf } from './flaws/size';
import type { Ingredient } from './ingredients';
import { isBalanced, isSubstantial } from './isDinner';
import { isIncidentalSide } from './routes';
import { isSelected } from './selectors';
import type { StyleProfile } from './styles';

/** An idea uses at least this fraction of the best idea's main food count. */
const MIN_MAIN_FRACTION = 2 / 3;
/** Beyond this many ideas, another must be as good as the first or use a food that none does. */
export const SUFFICIENT_IDEA_COUNT = 3;

export interface Ranking {
  /** The ideas so far, best first. */
  chosen: Candidate[];
  /** The main foods that none of `chosen` uses. */
  unusedFoods: Ingredient[];
  style: StyleProfile;
  hasMinorFlaw: (candidate: Candidate) => boolean;
  /** Whether a later idea may have a minor flaw in order to reach SUFFICIENT_IDEA_COUNT. */
  allowsFlawedIdeas: boolean;
}

/** Scores a candidate. Higher is better. */
type Criterion = (candidate: Candidate) => number;

function getFamily({ dish }: Candidate): string {
  return dish.family ?? dish.key;
}

/** Counts the foods of `unusedFoods` that `candidate` could use. */
function countUsableFoods(
  { routes, omissions }: Candidate,
  unusedFoods: Ingredient[],
): number {
  return unusedFoods.filter(
    ingredient =>
      routes.has(ingredient) &&
      omissions.get(ingredient) !== 'exceeds_time_limit',
  ).length;
}

function countIncidentalSides({ ingredients, routes }: Candidate): number {
  return ingredients.filter(ingredient => isIncidentalSide(ingredient, routes))
    .length;
}

function isFallback(
  { dish }: Candidate,
  { builtInStyle }: StyleProfile,
): boolean {
  const isForeign =
    builtInStyle && dish.homeStyles && !dish.homeStyles.includes(builtInStyle);
  return Boolean(dish.fallbackFor || isForeign);
}

function isRepeat(candidate: Candidate, chosen: Candidate[]): boolean {
  const family = getFamily(candidate);
  // A cook who dislikes an unusual pair still needs the same dish without it.
  return chosen
    .filter(other => !other.hasUnusualPair)
    .some(
      other =>
        getFamily(other) === family ||
        (candidate.dish.fallbackFor?.includes(getFamily(other)) &&
          other.mainCount >= candidate.mainCount),
    );
}

function isEligibleAsLaterIdea(
  candidate: Candidate,
  ranking: Ranking,
): boolean {
  const { chosen, unusedFoods, style, hasMinorFlaw, allowsFlawedIdeas } =
    ranking;
  const [best] = chosen;
  const isPartial = candidate.mainCount < best.mainCount;
  const isNeeded = chosen.length < SUFFICIENT_IDEA_COUNT;
  if (
    candidate.hasUnusualPair ||
    candidate.mainCount > best.mainCount ||
    candidate.mainCount < best.mainCount * MIN_MAIN_FRACTION ||
    isRepeat(candidate, chosen) ||
    (!(isNeeded && allowsFlawedIdeas) && hasMinorFlaw(candidate)) ||
    hasModerateFlaw(candidate) ||
    (isPartial && isSideDishOf(best, candidate))
  ) {
    return false;
  }
  return (
    isNeeded ||
    countUsableFoods(candidate, unusedFoods) > 0 ||
    (!isPartial &&
      !isFallback(candidate, style) &&
      isSubstantial(candidate.ingredients) &&
      isBalanced(candidate.ingredients))
  );
}

/** Returns the ranking criteria, most significant first. */
function listCriteria(
  candidates: Candidate[],
  { chosen, unusedFoods, style, hasMinorFlaw }: Ranking,
): Criterion[] {
  const maxMainCount = Math.max(
    ...candidates.map(({ mainCount }) => mainCount),
  );
  return [
    // The first idea uses every main food if any dish can, even with a flaw.
    ({ mainCount }) =>
      Number(chosen.length === 0 && mainCount === unusedFoods.length),
    ({ mainCount, ingredients: [lead] }) =>
      Number(
        mainCount === maxMainCount &&
          isSelected(lead, READY_MEALS) &&
          unusedFoods.includes(lead),
      ),
    // Once there are enough ideas, food that none of them uses comes first.
    candidate =>
      chosen.length >= SUFFICIENT_IDEA_COUNT
        ? countUsableFoods(candidate, unusedFoods)
        : 0,
    candidate =>
      Number(
        candidate.mainCount >= maxMainCount * MIN_MAIN_FRACTION &&
          !hasMinorFlaw(candidate),
      ),
    ({ mainCount }) => mainCount,
    ({ method }) => Number(method === style.preferredMethod),
    ({ ingredients }) => Number(isSelected(ingredients[0], READY_MEALS)),
    ({ hasUnusualPair }) => Number(!hasUnusualPair),
    ({ hasUnusualPair, dish }) =>
      Number(hasUnusualPair && dish.suitsUnusualPairs === true),
    candidate => Number(!isFallback(candidate, style)),
    // An oven that is not quite hot harms a dish less than an overcooked food does.
    ({ allowsShortcuts, dish }) =>
      Number(!allowsShortcuts || dish.method === 'bake'),
    ({ ingredients }) => ingredients.length,
    ({ dish }) => Number(style.dishes.includes(dish)),
    candidate =>
      -chosen.filter(({ method }) => method === candidate.method).length,
    ({ dish }) => Number(dish.isClassic ?? false),
    candidate => -countIncidentalSides(candidate),
  ];
}

/** Yields `candidates` best first. A criterion is evaluated only for the ties that are reached. */
function* orderByCriteria(
  candidates: Candidate[],
  criteria: Criterion[],
): Generator<Candidate> {
  if (candidates.length <= 1 || criteria.length === 0) {
    yield* candidates;
    return;
  }
  const scores = candidates.map(criteria[0]);
  for (const score of [...new Set(scores)].sort((a, b) => b - a)) {
    yield* orderByCriteria(
      candidates.filter((_, index) => scores[index] === score),
      criteria.slice(1),
    );
  }
}

/** Returns the candidates that are worth offering next, best first. */
export function rankCandidates(
  candidates: Candidate[],
  ranking: Ranking,
): Iterable<Candidate> {
  const eligibleCandidates = candidates.filter(
    candidate =>
      ranking.chosen.length === 0 || isEligibleAsLaterIdea(candidate, ranking),
  );
  return orderByCriteria(
    eligibleCandidates,
    listCriteria(eligibleCandidates, ranking),
  );
}
