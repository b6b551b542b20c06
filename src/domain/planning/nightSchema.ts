import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod/v3';
import {
  collapseWhitespace,
  removeInvisibleCharacters,
} from '../normalizeText';

const MAX_MEAL_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 200;

/** Counts the grapheme clusters of `text`, so an emoji or an accented letter is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns a schema that rejects text longer than `maxLength` characters. */
export function createMaxLengthSchema(maxLength: number): z.ZodType<string> {
  return z.string().refine(
    text => countCharacters(text) <= maxLength,
    text => ({
      message: `Keep it to ${maxLength} characters. That’s ${countCharacters(text) - maxLength} too many.`,
    }),
  );
}

/** One line of text. An empty result means that there is no backup. */
export const backupNameSchema = z
  .string()
  .transform(collapseWhitespace)
  .pipe(createMaxLengthSchema(MAX_MEAL_NAME_LENGTH));

export const mealNameSchema = backupNameSchema.refine(
  name => removeInvisibleCharacters(name).trim() !== '',
  'Give the meal a name.',
);

/** Keeps line breaks. An empty result means that there are no notes. */
export const notesSchema = z
  .string()
  .trim()
  .pipe(createMaxLengthSchema(MAX_NOTES_LENGTH));
