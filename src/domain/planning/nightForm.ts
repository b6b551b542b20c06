import { z } from 'zod/v3';
import { collapseWhitespace } from '../normalizeText';
import type { Idea } from '../ideas/types';
import { createEmptyNight } from './nights';
import { backupNameSchema, mealNameSchema, notesSchema } from './nightSchema';
import type { LocalDate, Meal, Night, NightWithIdeas } from './types';

const sharedFieldsSchema = z.object({
  mealName: z.string(),
  backupName: z.string(),
  /** The stored or picked meals from which the two names came. */
  linkedMeal: z.custom<Meal>(),
  linkedBackup: z.custom<Meal>(),
  notes: notesSchema,
});

export const nightFormSchema = z.discriminatedUnion('status', [
  sharedFieldsSchema.extend({
    status: z.literal('meal'),
    mealName: mealNameSchema,
    backupName: backupNameSchema,
  }),
  sharedFieldsSchema.extend({
    status: z.enum(['leftovers', 'eating_out', 'no_plan']),
  }),
]);

export type NightFormValues = z.infer<typeof nightFormSchema>;

/** Returns the initial form values for `night`. An empty night starts as a meal. */
export function createFormValues(night: NightWithIdeas): NightFormValues {
  const mealName = night.mealName ?? '';
  const backupName = night.backupName ?? '';
  return {
    status: night.status === 'empty' ? 'meal' : night.status,
    mealName,
    backupName,
    linkedMeal: { name: mealName, idea: night.idea },
    linkedBackup: { name: backupName, idea: night.backupIdea },
    notes: night.notes ?? '',
  };
}

/** Returns the idea of `linkedMeal`, or null once `name` differs from its name. */
export function getLinkedIdea(name: string, linkedMeal: Meal): Idea | null {
  return collapseWhitespace(name) === linkedMeal.name ? linkedMeal.idea : null;
}

/** Returns the night that `values`, as parsed by `nightFormSchema`, describe. */
export function createNightFromForm(
  date: LocalDate,
  values: NightFormValues,
): Night {
  const { status, mealName, backupName, linkedMeal, linkedBackup } = values;
  const night = {
    ...createEmptyNight(date),
    status,
    notes: values.notes || null,
  };
  if (status !== 'meal') {
    return night;
  }
  return {
    ...night,
    mealName,
    ideaId: getLinkedIdea(mealName, linkedMeal)?.id ?? null,
    backupName: backupName || null,
    backupIdeaId: getLinkedIdea(backupName, linkedBackup)?.id ?? null,
  };
}
