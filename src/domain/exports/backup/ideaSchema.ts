import { z } from 'zod/v3';
import {
  COOKING_METHODS,
  FOOD_CATEGORY_KEYS,
  FOOD_STATES,
  MAX_ITEM_COUNT,
  MAX_PIECES,
  MIN_PIECES,
} from '../../foods/types';
import {
  DISH_PRESENTATIONS,
  MAX_STEP_COUNT,
  OMISSION_REASONS,
} from '../../ideas/types';
import { mealNameSchema } from '../../planning/nightSchema';
import { createListSchema } from './listSchema';

const MAX_PHRASE_COUNT = 100;

const labelSchema = z.string().min(1).max(1000);
const stepSchema = z.string().min(1).max(3000);
const quantitySchema = z.number().min(0).max(1_000_000);
const basicNameSchema = z.enum(['oil', 'salt', 'water', 'seasoning']);

export const idSchema = z.string().min(1).max(200);
export const timestampSchema = z.string().datetime();

export const confirmedItemSchema = z.object({
  foodKey: idSchema,
  label: labelSchema,
  pieces: z.number().int().min(MIN_PIECES).max(MAX_PIECES),
  state: z.enum(FOOD_STATES),
  confidence: z.number().min(0).max(1).optional(),
  isMain: z.boolean(),
  category: z.enum(FOOD_CATEGORY_KEYS).optional(),
  vegetarian: z.boolean().optional(),
});

const basicSchema = z.object({
  name: basicNameSchema,
  amount: quantitySchema,
  unit: z.enum(['ml', 'g', 'tsp']),
});

const omittedItemSchema = z.object({
  foodKey: idSchema,
  label: labelSchema,
  reason: z.enum(OMISSION_REASONS),
});

export const ideaSchema = z.object({
  id: idSchema,
  dishKey: idSchema,
  title: mealNameSchema,
  style: labelSchema,
  method: z.enum(COOKING_METHODS),
  presentation: z.enum(DISH_PRESENTATIONS),
  steps: createListSchema(stepSchema, MAX_STEP_COUNT),
  emphasizedPhrases: createListSchema(labelSchema, MAX_PHRASE_COUNT),
  basics: createListSchema(basicSchema, basicNameSchema.options.length),
  seasoningLabel: labelSchema,
  items: createListSchema(
    confirmedItemSchema.extend({ piecesLabel: labelSchema }),
    MAX_ITEM_COUNT,
  ),
  omittedItems: createListSchema(omittedItemSchema, MAX_ITEM_COUNT),
  minutes: quantitySchema,
  kcalApprox: quantitySchema,
  servingCount: quantitySchema.min(1),
  vegetarian: z.boolean(),
  createdAt: timestampSchema,
});
