import { getNight } from '../../database/nightRepository';
import {
  formatLongDate,
  formatRelativeNight,
  getToday,
} from '../../domain/planning/localDate';
import {
  createEmptyNight,
  swapNights,
  switchToBackup,
} from '../../domain/planning/nights';
import type { Night } from '../../domain/planning/types';
import { findWeekStartDate } from '../../domain/planning/weeks';
import { useDatabaseRead } from '../database/useDatabaseRead';
import { useNightPicker } from './useNightPicker';
import { useSetting } from '../useSetting';
import { useUpdateNights } from './useUpdateNights';

/** Each action offers Undo, and resolves with whether the plan changed. */
interface NightActions {
  clearNight(night: Night): Promise<boolean>;
  /** Asks for another night and exchanges the two plans. */
  moveNight(night: Night): Promise<boolean>;
  promoteBackup(night: Night): Promise<boolean>;
}

export function useNightActions(): NightActions {
  const weekStart = useSetting('weekStart');
  const pickNight = useNightPicker();
  const readDatabase = useDatabaseRead();
  const updateNights = useUpdateNights();

  function clearNight({ date }: Night): Promise<boolean> {
    return updateNights({
      nights: [createEmptyNight(date)],
      message: `Cleared ${formatLongDate(date)}`,
    });
  }

  async function moveNight(night: Night): Promise<boolean> {
    const targetDate = await pickNight({
      title: 'Move to which night?',
      message: 'If it already has a plan, the two nights swap.',
      firstDate: findWeekStartDate(night.date, weekStart),
      excludedDate: night.date,
    });
    if (targetDate === undefined || targetDate === night.date) {
      return false;
    }
    const targetNight = await readDatabase('that night', connection =>
      getNight(connection, targetDate),
    );
    if (targetNight === null) {
      return false;
    }
    const targetName = formatRelativeNight(targetDate, getToday());
    return updateNights({
      nights: swapNights(night, targetNight),
      message:
        targetNight.status === 'empty'
          ? `Moved to ${targetName}`
          : `Swapped with ${targetName}`,
    });
  }

  function promoteBackup(night: Night): Promise<boolean> {
    return updateNights({
      nights: [switchToBackup(night)],
      message: 'Switched to your backup',
    });
  }

  return { clearNight, moveNight, promoteBackup };
}
