import { listDates } from '../../src/domain/planning/localDate';
import type { NightInContext } from '../../src/domain/planning/types';
import { buildNight } from './planning';

/** Builds seven nights. `plans` fill them in order, and the rest are empty. */
export function buildWeek(
  plans: Partial<NightInContext>[],
  weekStartDate = '2027-01-11',
): NightInContext[] {
  return listDates(weekStartDate, 7).map((date, index) => ({
    idea: null,
    backupIdea: null,
    leftoversSource: null,
    ...buildNight({ ...plans[index], date }),
  }));
}
