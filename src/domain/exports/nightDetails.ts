import type { Night } from '../planning/types';

/** Returns the backup and the notes of `night` as lines of plain text. */
export function listDetailLines({ backupName, notes }: Night): string[] {
  const backupLines = backupName ? [`Backup: ${backupName}`] : [];
  const noteLines = notes ? notes.split(/\r\n?|\n/) : [];
  return [...backupLines, ...noteLines];
}
