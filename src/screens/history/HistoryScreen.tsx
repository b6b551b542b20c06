import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { type ReactElement, useState } from 'react';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import StackScreenLayout from '../../components/layout/StackScreenLayout';
import ProBoundary from '../../components/ProBoundary';
import { useSheet } from '../../components/sheet/SheetContext';
import { shiftDate } from '../../domain/planning/localDate';
import type { LocalDate } from '../../domain/planning/types';
import { DAYS_PER_WEEK, findWeekStartDate } from '../../domain/planning/weeks';
import { useHistoryWeeks } from '../../hooks/planning/useHistoryWeeks';
import { useIsPro } from '../../hooks/billing/useIsPro';
import { useSetting } from '../../hooks/useSetting';
import { useToday } from '../../hooks/useToday';
import MonthPicker from './MonthPicker';
import PastWeekList from './PastWeekList';

export default function HistoryScreen(): ReactElement {
  const openSheet = useSheet();
  const isPro = useIsPro();
  const weekStart = useSetting('weekStart');
  const currentWeekStartDate = findWeekStartDate(useToday(), weekStart);
  const [chosenBeforeDate, setChosenBeforeDate] = useState<LocalDate>();
  const beforeDate = chosenBeforeDate ?? currentWeekStartDate;
  const weeksQuery = useHistoryWeeks(beforeDate);
  const hasWeeks = Boolean(weeksQuery.data?.length);

  async function jumpToMonth(): Promise<void> {
    const date = await openSheet<LocalDate>({
      title: 'Jump to a month',
      renderContent: close => (
        <MonthPicker beforeDate={currentWeekStartDate} onSelect={close} />
      ),
    });
    if (date) {
      setChosenBeforeDate(
        shiftDate(findWeekStartDate(date, weekStart), DAYS_PER_WEEK),
      );
    }
  }

  return (
    <StackScreenLayout
      title="History"
      actions={
        isPro &&
        hasWeeks && (
          <IconButton
            icon={CalendarSearch}
            label="Jump to a month"
            onPress={jumpToMonth}
          />
        )
      }
    >
      <ProBoundary subject="past weeks">
        {beforeDate < currentWeekStartDate && (
          <Button
            label="Latest weeks"
            variant="text"
            icon={ArrowUp}
            onPress={() => setChosenBeforeDate(undefined)}
          />
        )}
        <PastWeekList
          key={beforeDate}
          query={weeksQuery}
          currentWeekStartDate={currentWeekStartDate}
        />
      </ProBoundary>
    </StackScreenLayout>
  );
}
