import { createRequiredContext } from './createRequiredContext';
import type { Services } from './types';

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
