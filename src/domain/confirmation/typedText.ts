import type { FoodEntry } from '../foods/foodEntry';
import { createItem } from '../foods/items';
import { MAX_ENTRY_LENGTH, parseFoodEntries } from '../foods/parseFoodEntries';
import type { ConfirmedItem } from '../foods/types';

interface TypedText {
  entries: FoodEntry[];
  /** The entry that suggestions are for: the first unmatched one, otherwise the last. */
  activeEntry: FoodEntry | undefined;
  /** Set if the text is too long to be parsed. */
  lengthMessage?: string;
}

export function parseTypedText(text: string): TypedText {
  if (text.length > MAX_ENTRY_LENGTH) {
    return {
      entries: [],
      activeEntry: undefined,
      lengthMessage: `That’s too long. Add up to ${MAX_ENTRY_LENGTH} characters at a time.`,
    };
  }
  const entries = parseFoodEntries(text);
  const activeEntry =
    entries.find(entry => !entry.food && !entry.isBasic) ?? entries.at(-1);
  // A suggestion would replace all the foods of an ambiguous entry with one.
  return {
    entries,
    activeEntry: activeEntry?.ambiguousCount ? undefined : activeEntry,
  };
}

/** Returns why `entry` matched no food, and what to do about it. */
export function getUnmatchedMessage({
  name,
  ambiguousCount,
}: FoodEntry): string {
  if (ambiguousCount) {
    const { text, foodNames } = ambiguousCount;
    return `Does “${text}” go with ${foodNames.join(' or ')}? Add a comma before or after it.`;
  }
  const advice = name.includes(' ')
    ? 'put commas between foods'
    : 'check the spelling';
  return `We don’t know “${name}”. Choose below, or ${advice}.`;
}

/** Returns the item that `entry` describes, or undefined if it matched no food. */
export function createEntryItem({
  food,
  pieces,
  state,
}: FoodEntry): ConfirmedItem | undefined {
  return food && createItem(food, { pieces, state });
}
