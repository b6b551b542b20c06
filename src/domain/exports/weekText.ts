import { formatLongDate } from '../planning/localDate';
import { getNightTitle } from '../planning/nights';
import type { NightInContext } from '../planning/types';
import { formatWeekSpan } from '../planning/weeks';
import { listDetailLines } from './nightDetails';

/** Formats the seven `nights` of a week as a message, with one paragraph for each night. */
export function formatWeekText(nights: NightInContext[]): string {
  const heading = `Dinners for ${formatWeekSpan(nights[0].date)}`;
  const paragraphs = nights.map(night =>
    [
      `${formatLongDate(night.date)}: ${getNightTitle(night)}`,
      ...listDetailLines(night),
    ].join('\n'),
  );
  return `${[heading, ...paragraphs].join('\n\n')}\n`;
}
