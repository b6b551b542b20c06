import { z } from 'zod/v3';

/** Unlike `z.array().max()`, rejects an array longer than `maxLength` without parsing its elements. */
export function createListSchema<Element>(
  elementSchema: z.ZodType<Element, z.ZodTypeDef, unknown>,
  maxLength: number,
): z.ZodType<Element[], z.ZodTypeDef, unknown> {
  return z
    .custom(value => Array.isArray(value) && value.length <= maxLength)
    .pipe(z.array(elementSchema));
}
