import pluralize from 'pluralize';
import { formatList } from '../formatText';
import { formatLocalDate } from './localDate';
import type { SmartFillResult } from './smartFill';
import type { TemplateResult } from './templates';
import type { Night } from './types';

export function formatNightCount(nightCount: number): string {
  return pluralize('night', nightCount, true);
}

/** Returns, for example, `Tuesday, Friday and Sunday`. */
export function formatWeekdays(nights: Night[]): string {
  return formatList(nights.map(night => formatLocalDate(night.date, 'EEEE')));
}

/** Explains the nights that a template or a copy cleared or skipped, or returns undefined if there are none. */
export function describeTemplateResult({
  clearedNights,
  keptNights,
  pastCount,
}: TemplateResult): string | undefined {
  const sentences = [];
  if (clearedNights.length > 0) {
    sentences.push(`Cleared ${formatWeekdays(clearedNights)}.`);
  }
  if (keptNights.length > 0) {
    sentences.push(
      `Kept ${formatNightCount(keptNights.length)} you’d planned.`,
    );
  }
  if (pastCount > 0) {
    sentences.push(`Skipped ${formatNightCount(pastCount)} in the past.`);
  }
  return sentences.join(' ') || undefined;
}

/** Says what smart fill planned, or why it left nights empty. */
export function describeSmartFill({
  changedNights,
  unfilledCount,
}: SmartFillResult): string {
  if (unfilledCount > 0) {
    return `${formatNightCount(unfilledCount)} left empty: you’ve run out of favourites. Add more to fill the rest.`;
  }
  const mealCount = changedNights.filter(
    night => night.status === 'meal',
  ).length;
  const leftoversCount = changedNights.length - mealCount;
  const phrases = [];
  if (mealCount > 0) {
    phrases.push(pluralize('favourite', mealCount, true));
  }
  if (leftoversCount > 0) {
    phrases.push(`${formatNightCount(leftoversCount)} of leftovers`);
  }
  return `Added ${formatList(phrases)}.`;
}
