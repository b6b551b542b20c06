import { z } from 'zod/v3';
import { customStyleSchema } from '../../ideas/customStyleSchema';
import { MAX_MINUTES_OPTIONS } from '../../ideas/types';
import { mealNameSchema, notesSchema } from '../../planning/nightSchema';
import { templateNameSchema } from '../../planning/templateSchema';
import {
  NIGHT_STATUSES,
  type NightPlan,
  WEEK_STARTS,
} from '../../planning/types';
import { DAYS_PER_WEEK } from '../../planning/weeks';
import { collectIdeaIds } from './ideaReferences';
import {
  confirmedItemSchema,
  ideaSchema,
  idSchema,
  timestampSchema,
} from './ideaSchema';
import { createListSchema } from './listSchema';
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Tables,
} from './types';

const MAX_RECORD_COUNT = 100_000;
const MAX_IMPORTED_ITEM_COUNT = 100;
const EARLIEST_DATE = '1900-01-01';

function hasUniqueValues<Row>(rows: Row[], key: keyof Row): boolean {
  return new Set(rows.map(row => row[key])).size === rows.length;
}

/** Only a meal has names, and only a name has an idea. */
function isConsistentPlan(plan: NightPlan): boolean {
  const { status, mealName, ideaId, backupName, backupIdeaId } = plan;
  if (status !== 'meal') {
    return [mealName, ideaId, backupName, backupIdeaId].every(
      field => field === null,
    );
  }
  return mealName !== null && (backupName !== null || backupIdeaId === null);
}

function hasUniqueKeys(tables: Tables): boolean {
  const { ideas, nights, favourites, templates, customStyles } = tables;
  return (
    [ideas, nights, favourites, templates, customStyles].every(records =>
      hasUniqueValues<{ id: string }>(records, 'id'),
    ) &&
    hasUniqueValues(nights, 'date') &&
    templates.every(template => hasUniqueValues(template.nights, 'weekday'))
  );
}

function hasEveryReferencedIdea(tables: Tables): boolean {
  const storedIds = new Set(tables.ideas.map(idea => idea.id));
  return [...collectIdeaIds(tables)].every(ideaId => storedIds.has(ideaId));
}

const planSchema = z.object({
  status: z.enum(NIGHT_STATUSES),
  mealName: mealNameSchema.nullable(),
  ideaId: idSchema.nullable(),
  backupName: mealNameSchema.nullable(),
  backupIdeaId: idSchema.nullable(),
});

const nightSchema = planSchema
  .extend({
    id: idSchema,
    date: z
      .string()
      .date()
      .refine(date => date >= EARLIEST_DATE),
    notes: notesSchema.transform(notes => notes || null).nullable(),
    updatedAt: timestampSchema,
  })
  .refine(isConsistentPlan);

const favouriteSchema = z.object({
  id: idSchema,
  name: mealNameSchema,
  ideaId: idSchema.nullable(),
  createdAt: timestampSchema,
});

const templateNightSchema = planSchema
  .extend({ weekday: z.number().int().min(0).lt(DAYS_PER_WEEK) })
  .refine(isConsistentPlan);

const templateSchema = z.object({
  id: idSchema,
  name: templateNameSchema,
  nights: createListSchema(templateNightSchema, DAYS_PER_WEEK),
});

const settingsSchema = z.object({
  vegetarianDefault: z.boolean(),
  weekStart: z.enum(WEEK_STARTS),
  lastFilters: z.object({
    style: idSchema,
    maxMinutes: z
      .number()
      .refine(minutes =>
        MAX_MINUTES_OPTIONS.some(option => option === minutes),
      ),
    vegetarian: z.boolean(),
  }),
  recentItems: createListSchema(confirmedItemSchema, MAX_IMPORTED_ITEM_COUNT),
});

export const backupSchema: z.ZodType<Backup, z.ZodTypeDef, unknown> = z
  .object({
    format: z.literal(BACKUP_FORMAT),
    version: z.literal(BACKUP_VERSION),
    createdAt: timestampSchema,
    settings: settingsSchema,
    ideas: createListSchema(ideaSchema, MAX_RECORD_COUNT),
    nights: createListSchema(nightSchema, MAX_RECORD_COUNT),
    favourites: createListSchema(favouriteSchema, MAX_RECORD_COUNT),
    templates: createListSchema(templateSchema, MAX_RECORD_COUNT),
    customStyles: createListSchema(customStyleSchema, MAX_RECORD_COUNT),
  })
  .refine(hasUniqueKeys)
  .refine(hasEveryReferencedIdea);
