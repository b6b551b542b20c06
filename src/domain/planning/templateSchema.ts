import { z } from 'zod/v3';
import { collapseWhitespace, normalizeText } from '../normalizeText';
import { createMaxLengthSchema } from './nightSchema';

const MAX_TEMPLATE_NAME_LENGTH = 40;

export const templateNameSchema = z
  .string()
  .transform(collapseWhitespace)
  .pipe(z.string().min(1, 'Give the template a name.'))
  .pipe(createMaxLengthSchema(MAX_TEMPLATE_NAME_LENGTH));

/** Returns the schema of the name form. `otherNames` are compared ignoring case and accents. */
export function createTemplateFormSchema(
  otherNames: string[],
): z.ZodType<{ name: string }> {
  const normalizedNames = new Set(otherNames.map(normalizeText));
  return z.object({
    name: templateNameSchema.refine(
      name => !normalizedNames.has(normalizeText(name)),
      'You already have a template with that name.',
    ),
  });
}
