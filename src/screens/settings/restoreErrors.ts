import {
  type BackupErrorCode,
  MAX_BACKUP_MEGABYTES,
} from '../../domain/exports/backup/parseBackup';

export type RestoreErrorCode = BackupErrorCode | 'unreadable';

export const RESTORE_ERRORS: Record<
  RestoreErrorCode,
  { title: string; message: string }
> = {
  unreadable: {
    title: 'We couldn’t open that file',
    message: 'If it’s in cloud storage, download it to this phone first.',
  },
  oversized: {
    title: 'That file is too big',
    message: `A backup can be up to ${MAX_BACKUP_MEGABYTES} MB, so this is probably something else.`,
  },
  empty: {
    title: 'That file is empty',
    message: 'It may not have finished downloading.',
  },
  foreign: {
    title: 'That isn’t a Second Supper backup',
    message:
      'Look for a file whose name starts “second-supper-backup”, just as the app saved it.',
  },
  newer: {
    title: 'That backup is from a newer version',
    message: 'Update Second Supper on this phone, then try again.',
  },
  invalid_json: {
    title: 'That backup is damaged',
    message:
      'It has been cut short or scrambled. Try copying it to this phone again.',
  },
  invalid_record: {
    title: 'That backup has been altered',
    message:
      'Some of its details are missing or don’t add up. Try the original file, or make a new backup.',
  },
};
