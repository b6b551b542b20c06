import { formatBackupLine } from '../planning/nights';
import type { NightInContext } from '../planning/types';

/** Returns the backup, the source of leftovers and the notes of a night as lines of plain text. */
export function listDetailLines({
  backupName,
  leftoversSource,
  notes,
}: NightInContext): string[] {
  const backupLines = backupName ? [formatBackupLine(backupName)] : [];
  const sourceLines = leftoversSource ? [leftoversSource] : [];
  const noteLines = notes ? notes.split(/\r\n?|\n/) : [];
  return [...backupLines, ...sourceLines, ...noteLines];
}
