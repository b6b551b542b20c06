import { z } from 'zod/v3';
import { backupSchema } from './backupSchema';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from './types';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export type BackupErrorCode =
  | 'oversized'
  | 'empty'
  | 'foreign'
  | 'newer'
  | 'invalid_json'
  | 'invalid_record';

type BackupResult = { backup: Backup } | { errorCode: BackupErrorCode };

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown(),
});

/** Validates the `text` of a backup file. */
export function parseBackup(text: string): BackupResult {
  if (text.length > MAX_BACKUP_BYTES) {
    return { errorCode: 'oversized' };
  }
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    return { errorCode: 'empty' };
  }

  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    const hasFormatMarker = json.includes(`"${BACKUP_FORMAT}"`);
    return { errorCode: hasFormatMarker ? 'invalid_json' : 'foreign' };
  }

  const { data: header } = headerSchema.safeParse(value);
  if (!header) {
    return { errorCode: 'foreign' };
  }
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION) {
    return { errorCode: 'newer' };
  }
  const { data: backup } = backupSchema.safeParse(value);
  return backup ? { backup } : { errorCode: 'invalid_record' };
}
