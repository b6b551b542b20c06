import { z } from 'zod/v3';
import { findFood } from '../foods/findFood';
import { COOKING_METHODS } from '../foods/types';
import { collapseWhitespace, normalizeText } from '../normalizeText';
import {
  countCharacters,
  createMaxLengthSchema,
} from '../planning/nightSchema';
import { formatIdeaStyle } from './labels';
import { BUILT_IN_STYLES, type CustomStyle } from './types';

export const MAX_SEASONING_COUNT = 8;
const MAX_STYLE_NAME_LENGTH = 30;
const MAX_SEASONING_LENGTH = 40;
const MAX_SEASONINGS_TEXT_LENGTH = 400;

const LIST_SEPARATOR = /[,;/|+•·\n\t，、،]|\.(?:\s|$)|\s[-–]\s/;
const LIST_MARKER = /^[ \t]*(?:[-–*]|\d+[.)](?!\d))/gm;
const CONJUNCTION = /(?:^|\s)and(?:\s|$)|&/i;
const AMOUNT = /[\d¼½¾]\s*(?:tsps?|tbsps?|teaspoons?|tablespoons?|g|ml)\b/i;

const BUILT_IN_NAMES = new Set(
  BUILT_IN_STYLES.flatMap(style => [
    style,
    normalizeText(formatIdeaStyle(style)),
  ]),
);

/** Splits `phrase` at `and` unless it names one catalog food, such as `sweet and sour sauce`. */
function splitAtConjunctions(phrase: string): string[] {
  const parts = phrase.split(CONJUNCTION).filter(part => part.trim() !== '');
  return parts.length > 1 && findFood(phrase) ? [parts.join(' and ')] : parts;
}

/** Returns the distinct entries of a typed list, in order. */
function parseSeasonings(text: string): string[] {
  const seasonings = text
    .replace(LIST_MARKER, '')
    .split(LIST_SEPARATOR)
    .flatMap(splitAtConjunctions)
    .map(collapseWhitespace);
  const normalizedSeasonings = seasonings.map(normalizeText);
  return seasonings.filter(
    (_, index) =>
      normalizedSeasonings.indexOf(normalizedSeasonings[index]) === index,
  );
}

const styleNameSchema = z
  .string()
  .transform(collapseWhitespace)
  .pipe(z.string().min(1, 'Give the style a name.'))
  .pipe(createMaxLengthSchema(MAX_STYLE_NAME_LENGTH))
  .refine(
    name => !BUILT_IN_NAMES.has(normalizeText(name)),
    'That’s one of the built-in styles. Pick another name.',
  );

const seasoningsSchema = z
  .array(z.string().trim().min(1))
  .min(1, 'Add at least one seasoning.')
  .max(MAX_SEASONING_COUNT, `Keep it to ${MAX_SEASONING_COUNT} seasonings.`)
  .refine(
    seasonings =>
      seasonings.every(name => countCharacters(name) <= MAX_SEASONING_LENGTH),
    `Keep each seasoning to ${MAX_SEASONING_LENGTH} characters, with commas between them.`,
  )
  .refine(
    seasonings => !seasonings.some(name => AMOUNT.test(name)),
    'Leave out the amounts. We work those out for each dish.',
  );

/** Converts a typed list into valid seasonings. */
export const seasoningsTextSchema = createMaxLengthSchema(
  MAX_SEASONINGS_TEXT_LENGTH,
)
  .pipe(z.string().transform(parseSeasonings))
  .pipe(seasoningsSchema);

export const customStyleSchema = z.object({
  id: z.string().min(1),
  name: styleNameSchema,
  seasonings: seasoningsSchema,
  method: z.enum(COOKING_METHODS),
});

export type CustomStyleValues = Omit<CustomStyle, 'id'>;

/** The editor's fields, in which `seasonings` is the typed list. */
export type CustomStyleFields = Omit<CustomStyleValues, 'seasonings'> & {
  seasonings: string;
};

/** Returns the schema of the editor. `otherNames` are compared ignoring case and accents. */
export function createCustomStyleFormSchema(
  otherNames: string[],
): z.ZodType<CustomStyleValues, z.ZodTypeDef, CustomStyleFields> {
  const normalizedNames = new Set(otherNames.map(normalizeText));
  return z.object({
    name: styleNameSchema.refine(
      name => !normalizedNames.has(normalizeText(name)),
      'You already have a style with that name.',
    ),
    seasonings: seasoningsTextSchema,
    method: customStyleSchema.shape.method,
  });
}
