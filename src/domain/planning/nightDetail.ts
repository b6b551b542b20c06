import { formatKcal } from '../ideas/labels';
import type { Idea } from '../ideas/types';
import type { NightInContext } from './types';

/** Returns, for example, `24 min · ≈ 1,040 kcal`. */
export function formatIdeaSummary({ minutes, kcalApprox }: Idea): string {
  return `${minutes} min · ${formatKcal(kcalApprox)}`;
}

/** Returns the line below a night's title: its backup, the source of its leftovers, its idea's figures or its notes. */
export function formatNightDetail(night: NightInContext): string | null {
  if (night.backupName !== null) {
    return `Backup: ${night.backupName}`;
  }
  return night.idea
    ? formatIdeaSummary(night.idea)
    : (night.leftoversSource ?? night.notes);
}
