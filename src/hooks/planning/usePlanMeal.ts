import {
  type Choice,
  useChoiceSheet,
} from '../../components/sheet/useChoiceSheet';
import { useToast } from '../../components/toast/ToastContext';
import { getNight } from '../../database/nightRepository';
import { formatRelativeNight, getToday } from '../../domain/planning/localDate';
import {
  assignBackup,
  assignMeal,
  getNightTitle,
} from '../../domain/planning/nights';
import type { LocalDate, Meal, Night } from '../../domain/planning/types';
import { useDatabaseRead } from '../database/useDatabaseRead';
import { useUpdateNights } from './useUpdateNights';

type MealSlot = 'meal' | 'backup';

/** Resolves with whether `meal` is now planned on `date`, as its meal or its backup. */
type PlanMeal = (date: LocalDate, meal: Meal) => Promise<boolean>;

const REPLACE_CHOICE: Choice<MealSlot> = { value: 'meal', label: 'Replace' };
const BACKUP_CHOICE: Choice<MealSlot> = {
  value: 'backup',
  label: 'Set as backup',
  variant: 'secondary',
};

/** Returns a function that plans a meal, asking first if the night holds another plan. */
export function usePlanMeal(): PlanMeal {
  const readDatabase = useDatabaseRead();
  const askChoice = useChoiceSheet();
  const showToast = useToast();
  const updateNights = useUpdateNights();

  async function chooseSlot(night: Night): Promise<MealSlot | undefined> {
    if (night.status === 'empty' || night.status === 'no_plan') {
      return 'meal';
    }
    if (night.status !== 'meal') {
      return askChoice({
        title: 'Replace this plan?',
        message: `That night is marked “${getNightTitle(night)}”.`,
        choices: [REPLACE_CHOICE],
      });
    }
    const backupWarning = night.backupName
      ? ` A new backup takes the place of “${night.backupName}”.`
      : '';
    return askChoice({
      title: 'Replace or set as backup?',
      message: `“${night.mealName}” is already planned.${backupWarning}`,
      choices: [REPLACE_CHOICE, BACKUP_CHOICE],
    });
  }

  return async (date, meal) => {
    const night = await readDatabase('that night', connection =>
      getNight(connection, date),
    );
    if (night === null) {
      return false;
    }

    const isAlreadyPlanned =
      night.mealName === meal.name &&
      (meal.idea === null || night.ideaId === meal.idea.id);
    if (isAlreadyPlanned) {
      showToast({ kind: 'info', message: 'That’s already the plan' });
      return true;
    }

    const slot = await chooseSlot(night);
    if (slot === undefined) {
      return false;
    }
    // Midnight may have passed while the sheet was open.
    const nightName = formatRelativeNight(date, getToday());
    return updateNights({
      nights: [
        slot === 'meal' ? assignMeal(night, meal) : assignBackup(night, meal),
      ],
      idea: meal.idea,
      message:
        slot === 'meal'
          ? `Added to ${nightName}`
          : `Backup set for ${nightName}`,
    });
  };
}
