import pluralize from 'pluralize';
import { normalizeText } from '../../domain/normalizeText';
import type { EmojiName } from './emoji';
import { MEAL_KEYWORDS } from './mealKeywords';

const MEAL_PATTERNS = MEAL_KEYWORDS.map(([icon, keywords]) => ({
  icon,
  pattern: new RegExp(`\\b(${keywords.split(', ').join('|')})(e?s)?\\b`),
}));

/** Returns the icon that the whole words of `mealName` suggest, if any. */
export function findMealIcon(mealName: string): EmojiName | undefined {
  const words = normalizeText(mealName)
    .replace(/[&+]/g, ' and ')
    .split(/[^a-z]+/);
  // Both forms are searched because `singular` also shortens some singular words: "pasta", "ravioli".
  const forms = [words.join(' '), words.map(pluralize.singular).join(' ')];

  return MEAL_PATTERNS.find(({ pattern }) =>
    forms.some(form => pattern.test(form)),
  )?.icon;
}
