import { useNavigation } from '@react-navigation/native';
import {
  type Choice,
  useChoiceSheet,
} from '../../components/sheet/useChoiceSheet';
import { useToast } from '../../components/toast/ToastContext';
import {
  describeTemplateResult,
  formatNightCount,
  formatWeekdays,
} from '../../domain/planning/changeSummaries';
import { getToday } from '../../domain/planning/localDate';
import {
  applyTemplate,
  type TemplateResult,
} from '../../domain/planning/templates';
import type { LocalDate, TemplateNight } from '../../domain/planning/types';
import { useUpdateNights } from './useUpdateNights';
import { useWeekRead } from './useWeekRead';

const FILL_CHOICE: Choice<boolean> = {
  value: false,
  label: 'Fill empty nights only',
};
const REPLACE_CHOICE: Choice<boolean> = {
  value: true,
  label: 'Replace all',
  variant: 'secondary',
};

interface ApplyOptions {
  templateNights: TemplateNight[];
  /** Completes "Planned 5 nights from …". */
  sourceLabel: string;
  weekStartDate: LocalDate;
}

/** Returns a function that applies a template to a week and opens that week. It asks before replacing a plan. */
export function useApplyTemplate(): (options: ApplyOptions) => Promise<void> {
  const navigation = useNavigation();
  const askChoice = useChoiceSheet();
  const showToast = useToast();
  const readWeek = useWeekRead();
  const updateNights = useUpdateNights();

  async function chooseReplaceAll(
    fillResult: TemplateResult,
    replaceResult: TemplateResult,
  ): Promise<boolean | undefined> {
    if (fillResult.keptNights.length === 0) {
      return false;
    }
    const hasEmptyNights = fillResult.changedNights.length > 0;
    const clearingWarning =
      replaceResult.clearedNights.length > 0
        ? ` “Replace all” leaves ${formatWeekdays(replaceResult.clearedNights)} empty.`
        : '';
    return askChoice({
      title: hasEmptyNights
        ? 'Keep what’s planned?'
        : 'Replace what’s planned?',
      message: `You already have plans for ${formatWeekdays(fillResult.keptNights)}.${clearingWarning}`,
      choices: hasEmptyNights
        ? [FILL_CHOICE, REPLACE_CHOICE]
        : [REPLACE_CHOICE],
    });
  }

  return async ({ templateNights, sourceLabel, weekStartDate }) => {
    const weekNights = await readWeek(weekStartDate);
    if (weekNights === null) {
      return;
    }

    // The date is read on each call, because midnight can pass while the sheet is open.
    const calculateResult = (replaceAll: boolean): TemplateResult =>
      applyTemplate(templateNights, weekNights, {
        replaceAll,
        today: getToday(),
      });
    const replaceAll = await chooseReplaceAll(
      calculateResult(false),
      calculateResult(true),
    );
    if (replaceAll === undefined) {
      return;
    }

    const result = calculateResult(replaceAll);
    const nights = [...result.changedNights, ...result.clearedNights];
    if (nights.length === 0) {
      showToast({
        kind: 'info',
        message: 'Nothing to change',
        detail:
          result.pastCount > 0
            ? 'Those nights have already passed. Try a later week.'
            : 'That week already has these dinners. Try another week.',
      });
      return;
    }

    const isSaved = await updateNights({
      nights,
      message:
        result.changedNights.length > 0
          ? `Planned ${formatNightCount(result.changedNights.length)} from ${sourceLabel}`
          : `Matched to ${sourceLabel}`,
      detail: describeTemplateResult(result),
    });
    if (isSaved) {
      navigation.navigate(
        'Tabs',
        { screen: 'Week', params: { date: weekStartDate } },
        { pop: true },
      );
    }
  };
}
