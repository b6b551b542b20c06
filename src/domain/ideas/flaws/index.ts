import type { Candidate } from '../fitDish';
import {
  hasClashingProteins,
  hasHotBoiledEggWithoutBase,
  hasHotTinnedFishWithoutBase,
  hasTooManyUnrelatedFoods,
  isGreasy,
  isMostlyGarnish,
  isMostlyProteins,
  isOnlyFriedSaltyFoods,
  isTooRich,
} from './combinations';
import {
  hasDrySide,
  hasOverbakedFish,
  hasSoggyGrains,
  hasSuperfluousBread,
  isDry,
} from './moisture';
import { isHeavyWarmSalad, isPoorSalad } from './salads';
import {
  isBare,
  isGarnishSized,
  isSideDishSized,
  isSnack,
  lacksFilling,
} from './size';
import { hasMozzarellaInSoup, isMuddySoup, isThinSoup } from './soups';

const SEVERE_FLAWS = [
  isGarnishSized,
  hasClashingProteins,
  isOnlyFriedSaltyFoods,
];

const MODERATE_FLAWS = [isSideDishSized, isTooRich, isMostlyGarnish];

const MINOR_FLAWS = [
  isSnack,
  isBare,
  hasTooManyUnrelatedFoods,
  isPoorSalad,
  hasDrySide,
  isDry,
  isGreasy,
  lacksFilling,
  hasSuperfluousBread,
  hasHotTinnedFishWithoutBase,
  hasHotBoiledEggWithoutBase,
  hasOverbakedFish,
  hasSoggyGrains,
  isMuddySoup,
  isThinSoup,
  hasMozzarellaInSoup,
  isHeavyWarmSalad,
  isMostlyProteins,
];

/** Whether no cook would make `candidate`, even to use everything. */
export function hasSevereFlaw(candidate: Candidate): boolean {
  return SEVERE_FLAWS.some(hasFlaw => hasFlaw(candidate));
}

/** Whether `candidate` is acceptable only as the first idea. */
export function hasModerateFlaw(candidate: Candidate): boolean {
  return MODERATE_FLAWS.some(hasFlaw => hasFlaw(candidate));
}

/** Whether a cook would make `candidate` only for lack of a better idea. */
export function hasMinorFlaw(candidate: Candidate): boolean {
  return (
    candidate.allowsShortcuts || MINOR_FLAWS.some(hasFlaw => hasFlaw(candidate))
  );
}
