import { getItemFood } from '../../src/domain/foods/items';
import type { Idea, IdeaItem } from '../../src/domain/ideas/types';

interface ParsedSentence {
  /** Lower case, with each item's name replaced by `@<index of the item>@`. */
  text: string;
  minutes: number;
  items: IdeaItem[];
}

const UNTIMED_HEAT_PATTERN = /to the boil|to a bubble|while you cook the rest/;

export function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Replaces the names of the idea's items in `text`, longest first, so that "potato" does not match inside "sweet potato". */
export function maskItemNames(
  text: string,
  { items, seasoningLabel }: Idea,
): string {
  const names = items.flatMap((item, index) => {
    const { unit, label: singularLabel, pluralLabel } = getItemFood(item);
    const label = unit === null ? singularLabel : pluralLabel;
    const hasDuplicateFoodKey = items.some(
      other => other !== item && other.foodKey === item.foodKey,
    );
    const spellings = hasDuplicateFoodKey
      ? [`${item.state} ${label}`, `${item.state} ${pluralLabel}`]
      : [];
    return [...spellings, label, pluralLabel].map(name => ({
      name: name.toLowerCase(),
      index,
    }));
  });
  return names
    .sort((a, b) => b.name.length - a.name.length)
    .reduce(
      (masked, { name, index }) =>
        masked.replace(
          new RegExp(`(?<![a-z-])${escapeRegExp(name)}(?![a-z])`, 'g'),
          `@${index}@`,
        ),
      text
        .toLowerCase()
        .replace(
          new RegExp(
            `tsp ${escapeRegExp(seasoningLabel.toLowerCase())}(?<=seasoning)`,
          ),
          'tsp blend',
        )
        .replace(/(your|remaining) seasoning/g, 'blend')
        .replaceAll('garlic cloves', 'garlic'),
    );
}

/** Parses `idea.steps` into sentences from their text alone, independently of the generator. */
export function parseSteps(idea: Idea): ParsedSentence[] {
  return maskItemNames(idea.steps.join(' '), idea)
    .split(/(?<=\.) /)
    .map(text => ({
      text,
      minutes: [...text.matchAll(/(\d+) minute/g)].reduce(
        (total, match) => total + Number(match[1]),
        0,
      ),
      items: idea.items.filter((_, index) => text.includes(`@${index}@`)),
    }));
}

export function sumMinutes(sentences: ParsedSentence[]): number {
  return sentences.reduce((total, { minutes }) => total + minutes, 0);
}

/** Returns the index of the first sentence that names `item` and applies heat, or -1. */
export function findHeatIndex(
  sentences: ParsedSentence[],
  item: IdeaItem,
): number {
  return sentences.findIndex(
    ({ text, minutes, items }) =>
      items.includes(item) && (minutes > 0 || UNTIMED_HEAT_PATTERN.test(text)),
  );
}

/** Returns the minutes from the first sentence that heats `item` to the first that matches `donenessPattern`, or 0 without one. */
export function measureCookingMinutes(
  sentences: ParsedSentence[],
  item: IdeaItem,
  donenessPattern: RegExp,
): number {
  const heatIndex = findHeatIndex(sentences, item);
  // A food mixed into patties or laid on pastry is heated under the name of the whole.
  const startIndex =
    heatIndex === -1
      ? sentences.findLastIndex(({ items }) => items.includes(item))
      : heatIndex;
  const isOverlapped = sentences[startIndex].text.includes('while you cook');
  const endIndex = sentences.findIndex(
    ({ text, items }, index) =>
      index >= startIndex &&
      donenessPattern.test(text) &&
      (!isOverlapped || items.includes(item)),
  );
  if (endIndex === -1) {
    return 0;
  }
  if (isOverlapped) {
    const useIndex = sentences.findIndex(
      ({ items }, index) => index > endIndex && items.includes(item),
    );
    return sumMinutes(sentences.slice(0, useIndex));
  }
  return sumMinutes(sentences.slice(startIndex, endIndex + 1));
}
