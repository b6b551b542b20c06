import { normalizeText } from '../normalizeText';
import { getNormalizedName } from './favourites';
import { assignMeal } from './nights';
import type {
  FavouriteWithIdea,
  LocalDate,
  Meal,
  Night,
  NightWithIdeas,
} from './types';

const MIN_PIECES_FOR_LEFTOVERS = 4;

export interface MealUsage {
  mealName: string;
  lastPlannedDate: LocalDate;
}

interface SmartFillInput {
  weekNights: NightWithIdeas[];
  /** The night before the week. */
  precedingNight: NightWithIdeas;
  favourites: FavouriteWithIdea[];
  /** In ascending order of `lastPlannedDate`. */
  mealUsages: MealUsage[];
  today: LocalDate;
}

export interface SmartFillResult {
  changedNights: Night[];
  /** How many coming nights stay empty because no unused favourite remains. */
  unfilledCount: number;
}

function hasSurplusPieces({ idea }: Pick<Meal, 'idea'>): boolean {
  const mainPieceCount = (idea?.items ?? [])
    .filter(item => item.isMain)
    .reduce((total, item) => total + item.pieces, 0);
  return mainPieceCount >= MIN_PIECES_FOR_LEFTOVERS;
}

/** Returns the favourites that are not in the week: never planned first, then least recently planned. */
function listCandidates({
  weekNights,
  favourites,
  mealUsages,
}: SmartFillInput): FavouriteWithIdea[] {
  const usedNames = new Set(
    weekNights.flatMap(night => night.mealName ?? []).map(normalizeText),
  );
  const datesByName = new Map(
    mealUsages.map(usage => [
      normalizeText(usage.mealName),
      usage.lastPlannedDate,
    ]),
  );

  return favourites
    .filter(favourite => !usedNames.has(getNormalizedName(favourite)))
    .map(favourite => ({
      ...favourite,
      lastPlannedDate: datesByName.get(getNormalizedName(favourite)) ?? '',
    }))
    .sort((first, second) =>
      first.lastPlannedDate.localeCompare(second.lastPlannedDate),
    );
}

/** Fills the week's empty nights from `today` on with leftovers and favourites, repeating none. */
export function fillEmptyNights(input: SmartFillInput): SmartFillResult {
  const candidates = listCandidates(input);
  const result: SmartFillResult = { changedNights: [], unfilledCount: 0 };
  let hasUnusedLeftovers = hasSurplusPieces(input.precedingNight);

  for (const night of input.weekNights) {
    if (night.status !== 'empty' || night.date < input.today) {
      hasUnusedLeftovers = hasSurplusPieces(night);
    } else if (hasUnusedLeftovers) {
      result.changedNights.push({ ...night, status: 'leftovers' });
      hasUnusedLeftovers = false;
    } else {
      const favourite = candidates.shift();
      if (favourite) {
        result.changedNights.push(assignMeal(night, favourite));
        hasUnusedLeftovers = hasSurplusPieces(favourite);
      } else {
        result.unfilledCount += 1;
      }
    }
  }
  return result;
}
