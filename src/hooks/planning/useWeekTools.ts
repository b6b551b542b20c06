import { useChoiceSheet } from '../../components/sheet/useChoiceSheet';
import { useToast } from '../../components/toast/ToastContext';
import { formatNightCount } from '../../domain/planning/changeSummaries';
import { getToday, shiftDate } from '../../domain/planning/localDate';
import { createTemplateNights } from '../../domain/planning/templates';
import type { LocalDate, TemplateNight } from '../../domain/planning/types';
import { DAYS_PER_WEEK, formatWeekSpan } from '../../domain/planning/weeks';
import { useApplyTemplate } from './useApplyTemplate';
import { useTemplateActions } from './useTemplateActions';
import { useWeekPicker } from './useWeekPicker';
import { useWeekRead } from './useWeekRead';

/** Each tool opens its own sheets and reports its result. The caller applies `useProGate`. */
interface WeekTools {
  /** Asks for a target week and copies the week of `weekStartDate` into it. An empty week is offered the week before. */
  copyWeek(weekStartDate: LocalDate): Promise<void>;
  saveWeekAsTemplate(weekStartDate: LocalDate): Promise<void>;
}

export function useWeekTools(): WeekTools {
  const askChoice = useChoiceSheet();
  const showToast = useToast();
  const readWeek = useWeekRead();
  const pickWeek = useWeekPicker();
  const applyTemplate = useApplyTemplate();
  const { createTemplate } = useTemplateActions();

  async function readPlannedNights(
    weekStartDate: LocalDate,
  ): Promise<TemplateNight[] | null> {
    const nights = await readWeek(weekStartDate);
    return nights && createTemplateNights(nights);
  }

  function reportEmptyWeek(message: string): void {
    showToast({
      kind: 'info',
      message,
      detail: 'Plan a night first, then try again.',
    });
  }

  async function offerPreviousWeek(weekStartDate: LocalDate): Promise<void> {
    const sourceDate = shiftDate(weekStartDate, -DAYS_PER_WEEK);
    const templateNights = await readPlannedNights(sourceDate);
    if (templateNights === null) {
      return;
    }
    const isPastWeek = shiftDate(weekStartDate, DAYS_PER_WEEK) <= getToday();
    if (templateNights.length === 0 || isPastWeek) {
      reportEmptyWeek('Nothing to copy yet');
      return;
    }
    const sourceLabel = formatWeekSpan(sourceDate);
    const isConfirmed = await askChoice({
      title: 'Copy the week before?',
      message: `Nothing is planned here yet, but ${sourceLabel} has ${formatNightCount(templateNights.length)}.`,
      choices: [{ value: true, label: 'Copy into this week' }],
    });
    if (isConfirmed) {
      await applyTemplate({ templateNights, sourceLabel, weekStartDate });
    }
  }

  async function copyWeek(sourceDate: LocalDate): Promise<void> {
    const templateNights = await readPlannedNights(sourceDate);
    if (templateNights === null) {
      return;
    }
    if (templateNights.length === 0) {
      await offerPreviousWeek(sourceDate);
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
    const templateNights = await readPlannedNights(weekStartDate);
    if (templateNights?.length === 0) {
      reportEmptyWeek('Nothing to save yet');
    } else if (templateNights) {
      await createTemplate(templateNights, formatWeekSpan(weekStartDate));
    }
  }

  return { copyWeek, saveWeekAsTemplate };
}
