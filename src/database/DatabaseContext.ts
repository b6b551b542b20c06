import { createRequiredContext } from '../services/createRequiredContext';
import type { Database } from './Database';

export const [DatabaseContext, useDatabase] =
  createRequiredContext<Database>('DatabaseContext');
