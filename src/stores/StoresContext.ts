import { createRequiredContext } from '../services/createRequiredContext';
import type { Stores } from './createStores';

export const [StoresContext, useStores] =
  createRequiredContext<Stores>('StoresContext');
