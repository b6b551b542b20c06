import { formatKcal } from '../ideas/labels';
import type { Idea } from '../ideas/types';
import { formatBackupLine } from './nights';
import type { NightInContext } from './types';

/** Returns the energy of the whole dish and how many it feeds: `≈ 1,040 kcal for 2`. */
export function formatIdeaEnergy({ kcalApprox, servingCount }: Idea): string {
  return `${formatKcal(kcalApprox)} for ${servingCount}`;
}

/** Returns, for example, `24 min · ≈ 1,040 kcal for 2`. */
export function formatIdeaSummary(idea: Idea): string {
  return `${idea.minutes} min · ${formatIdeaEnergy(idea)}`;
}

/** Returns the line below a night's title: its backup, the source of its leftovers or its idea's figures. */
export function formatNightDetail(
  { backupName, idea, leftoversSource }: NightInContext,
  { isCompact }: { isCompact: boolean },
): string | null {
  if (backupName !== null) {
    return formatBackupLine(backupName);
  }
  if (idea === null) {
    return leftoversSource;
  }
  return isCompact
    ? `${idea.minutes} min · Feeds ${idea.servingCount}`
    : formatIdeaSummary(idea);
}
