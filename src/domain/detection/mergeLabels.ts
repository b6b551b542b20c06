import { createItem } from '../foods/items';
import type { ConfirmedItem, FoodRef } from '../foods/types';
import { findLabelFood } from './findLabelFood';
import type { ImageLabel, Labeler } from './types';

// These settings were chosen on the benchmark's tuning half (docs/recognition.md).

/** A food with this score in the whole photo is the photo's subject. */
const MIN_SUBJECT_SCORE = 0.5;

/** The lowest score that lists a food, and the factor that converts its score to a confidence. */
const EVIDENCE_RULES = {
  subject: { minScore: 0, weight: 1 },
  tiles: { minScore: 0.1, weight: 0.7 },
  // The weight is below MIN_CHECKED_CONFIDENCE, so the row is never checked.
  lookalike: { minScore: 0.4, weight: 0.38 },
};

/** Foods that the labeler often reports for a tile of some other food. */
const LOOKALIKE_FOOD_KEYS: Record<Labeler, string[]> = {
  object_labeler: [
    'apple',
    'artichoke',
    'bread',
    'butternut_squash',
    'mushroom',
    'orange',
    'pumpkin',
  ],
  apple_vision: [],
};

/** Returns each food's score in every region, which is 0 where it has no label. */
function collectRegionScores(
  labeler: Labeler,
  labelsByRegion: ImageLabel[][],
): Map<FoodRef, number[]> {
  const scoresByFood = new Map<FoodRef, number[]>();
  labelsByRegion.forEach((labels, regionIndex) => {
    for (const { text, confidence } of labels) {
      const food = findLabelFood(labeler, text);
      if (food) {
        const scores = scoresByFood.get(food) ?? labelsByRegion.map(() => 0);
        scores[regionIndex] = Math.max(scores[regionIndex], confidence);
        scoresByFood.set(food, scores);
      }
    }
  });
  return scoresByFood;
}

/** Regions overlap, so a real food scores in at least two and a chance match in only one. */
function averageTopTwoScores(scores: number[]): number {
  const [best, secondBest] = [...scores].sort(
    (first, second) => second - first,
  );
  return (best + secondBest) / 2;
}

function isSubject([wholePhotoScore]: number[]): boolean {
  return wholePhotoScore >= MIN_SUBJECT_SCORE;
}

/** Returns one item for each food in `labelsByRegion`, whose first region is the whole photo. */
export function mergeLabels(
  labeler: Labeler,
  labelsByRegion: ImageLabel[][],
): ConfirmedItem[] {
  const scoresByFood = collectRegionScores(labeler, labelsByRegion);
  // The tiles of a close-up show fragments of its subject, which resemble other foods.
  const isCloseUp = [...scoresByFood.values()].some(isSubject);

  return [...scoresByFood].flatMap(([food, scores]) => {
    const isLookalike =
      isCloseUp || LOOKALIKE_FOOD_KEYS[labeler].includes(food.foodKey);
    const tileRule = EVIDENCE_RULES[isLookalike ? 'lookalike' : 'tiles'];
    const { minScore, weight } = isSubject(scores)
      ? EVIDENCE_RULES.subject
      : tileRule;
    const score = averageTopTwoScores(scores);
    return score >= minScore
      ? createItem(food, { confidence: score * weight })
      : [];
  });
}
