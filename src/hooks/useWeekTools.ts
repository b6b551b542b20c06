import { useToast } from '../components/toast/ToastContext';
import { getNights } from '../database/nightRepository';
import { formatNightCount } from '../domain/planning/changeSummaries';
import { listDates } from '../domain/planning/localDate';
import { createTemplateNights } from '../domain/planning/templates';
import type { LocalDate, TemplateNight } from '../domain/planning/types';
import { DAYS_PER_WEEK, formatWeekSpan } from '../domain/planning/weeks';
import { useApplyTemplate } from './useApplyTemplate';
import { useDatabaseRead } from './useDatabaseRead';
import { useSmartFill } from './useSmartFill';
import { useTemplateActions } from './useTemplateActions';
import { useWeekPicker } from './useWeekPicker';

/** Each tool opens its own sheets and reports its result. The caller applies `useProGate`. */
interface WeekTools {
  smartFillWeek(weekStartDate: LocalDate): Promise<void>;
  /** Asks for a target week and copies the week of `weekStartDate` into it. */
  copyWeek(weekStartDate: LocalDate): Promise<void>;
  saveWeekAsTemplate(weekStartDate: LocalDate): Promise<void>;
}

export function useWeekTools(): WeekTools {
  const showToast = useToast();
  const readDatabase = useDatabaseRead();
  const pickWeek = useWeekPicker();
  const smartFillWeek = useSmartFill();
  const applyTemplate = useApplyTemplate();
  const { createTemplate } = useTemplateActions();

  /** Resolves with null after reporting an unreadable or empty week. */
  async function readPlannedNights(
    weekStartDate: LocalDate,
    emptyMessage: string,
  ): Promise<TemplateNight[] | null> {
    const plannedNights = await readDatabase('that week', connection =>
      getNights(connection, listDates(weekStartDate, DAYS_PER_WEEK)).then(
        createTemplateNights,
      ),
    );
    if (plannedNights?.length === 0) {
      showToast({
        kind: 'info',
        message: emptyMessage,
        detail: 'Plan a night first, then try again.',
      });
      return null;
    }
    return plannedNights;
  }

  async function copyWeek(sourceDate: LocalDate): Promise<void> {
    const templateNights = await readPlannedNights(
      sourceDate,
      'Nothing to copy yet',
    );
    if (templateNights === null) {
      return;
    }
    const sourceLabel = formatWeekSpan(sourceDate);
    const weekStartDate = await pickWeek({
      title: 'Copy to which week?',
      message: `Copying ${formatNightCount(templateNights.length)} from ${sourceLabel}.`,
      excludedWeekStartDate: sourceDate,
    });
    if (weekStartDate) {
      await applyTemplate({ templateNights, sourceLabel, weekStartDate });
    }
  }

  async function saveWeekAsTemplate(weekStartDate: LocalDate): Promise<void> {
    const templateNights = await readPlannedNights(
      weekStartDate,
      'Nothing to save yet',
    );
    if (templateNights) {
      await createTemplate(templateNights, formatWeekSpan(weekStartDate));
    }
  }

  return { smartFillWeek, copyWeek, saveWeekAsTemplate };
}
