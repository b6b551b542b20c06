import { collectIdeaIds } from './ideaReferences';
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type PortableSettings,
  type Tables,
} from './types';

/** Returns the JSON of a backup. It omits ideas that no record refers to. */
export function serializeBackup(
  tables: Tables,
  { vegetarianDefault, weekStart, lastFilters, recentItems }: PortableSettings,
  createdAt: Date,
): string {
  const referencedIds = collectIdeaIds(tables);
  const backup: Backup = {
    // First, so that `parseBackup` recognizes a truncated file.
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: createdAt.toISOString(),
    settings: { vegetarianDefault, weekStart, lastFilters, recentItems },
    ...tables,
    ideas: tables.ideas.filter(idea => referencedIds.has(idea.id)),
  };
  return JSON.stringify(backup);
}
