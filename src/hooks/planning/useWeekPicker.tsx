import { useSheet } from '../../components/sheet/SheetContext';
import WeekPicker from '../../components/WeekPicker';
import type { LocalDate } from '../../domain/planning/types';

interface WeekPickerOptions {
  title: string;
  message?: string;
  excludedWeekStartDate?: LocalDate;
}

/** Resolves with the first date of the chosen week, which is never `excludedWeekStartDate`. */
type PickWeek = (options: WeekPickerOptions) => Promise<LocalDate | undefined>;

/** Returns a function that asks for the current or a future week in a sheet. */
export function useWeekPicker(): PickWeek {
  const openSheet = useSheet();
  return ({ title, message, excludedWeekStartDate }) =>
    openSheet<LocalDate>({
      title,
      message,
      renderContent: close => (
        <WeekPicker
          excludedWeekStartDate={excludedWeekStartDate}
          onSelect={close}
        />
      ),
    });
}
