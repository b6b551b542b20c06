import { useEffect, useState } from 'react';
import { useToast } from '../../components/toast/ToastContext';
import { LIMIT_MESSAGES } from '../../domain/confirmation/limitMessages';
import {
  createEntryItem,
  getUnmatchedMessage,
  parseTypedText,
} from '../../domain/confirmation/typedText';
import type { FoodEntry } from '../../domain/foods/foodEntry';
import { suggestFoods } from '../../domain/foods/suggestFoods';
import type { ConfirmedItem } from '../../domain/foods/types';
import { useRowActions } from './useRowActions';

const INDEX_BUILD_DELAY_MS = 100;

interface FoodInput {
  text: string;
  errorMessage: string | undefined;
  activeEntry: FoodEntry | undefined;
  changeText(text: string): void;
  /**
   * Adds every matched entry, and `activeItem` for the active entry. Rejected entries
   * stay in the field with the first one's reason. Returns whether the field is now empty.
   */
  submitText(activeItem?: ConfirmedItem): boolean;
}

/** The state of the "Add a food" field. */
export function useFoodInput(): FoodInput {
  const { tryAddItem } = useRowActions();
  const showToast = useToast();
  const [{ text, errorMessage }, setField] = useState<{
    text: string;
    errorMessage?: string;
  }>({ text: '' });
  const { entries, activeEntry, lengthMessage } = parseTypedText(text);

  // The first search builds the indexes, so it runs before the first keystroke.
  useEffect(() => {
    const timer = setTimeout(() => {
      parseTypedText('e');
      suggestFoods('e', 1);
    }, INDEX_BUILD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  /** Returns the reason for which `entry` was rejected, if it was. */
  function addEntry(
    entry: FoodEntry,
    item = createEntryItem(entry),
  ): string | undefined {
    if (item) {
      const exceededLimit = tryAddItem(item);
      return exceededLimit && LIMIT_MESSAGES[exceededLimit];
    }
    if (entry.isBasic) {
      showToast({
        kind: 'info',
        message: 'No need to add oil, salt or water',
        detail: 'Every idea gives their amounts.',
      });
      return undefined;
    }
    return getUnmatchedMessage(entry);
  }

  function submitText(activeItem?: ConfirmedItem): boolean {
    if (entries.length === 0 && text.trim() !== '') {
      setField({
        text,
        errorMessage: 'Type the name of a food, like “2 eggs”.',
      });
      return false;
    }
    const rejections = entries
      .map(entry => ({
        entry,
        reason: addEntry(entry, entry === activeEntry ? activeItem : undefined),
      }))
      .filter(({ reason }) => reason !== undefined);

    setField({
      text: rejections.map(({ entry }) => entry.sourceText).join(', '),
      errorMessage: rejections.at(0)?.reason,
    });
    return rejections.length === 0;
  }

  return {
    text,
    errorMessage: lengthMessage ?? errorMessage,
    activeEntry,
    changeText: newText => setField({ text: newText }),
    submitText,
  };
}
