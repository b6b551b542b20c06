import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ScrollContent from '../../components/layout/ScrollContent';
import TabScreenLayout from '../../components/layout/TabScreenLayout';
import QueryBoundary from '../../components/QueryBoundary';
import { clampToToday, shiftDate } from '../../domain/planning/localDate';
import {
  DAYS_PER_WEEK,
  findWeekStartDate,
  formatRelativeWeek,
  formatWeekSpan,
} from '../../domain/planning/weeks';
import { useNightsInContext } from '../../hooks/planning/useNights';
import { useIsPro } from '../../hooks/billing/useIsPro';
import { useProGate } from '../../hooks/billing/useProGate';
import { useScreenPreload } from '../../hooks/preloading/useScreenPreload';
import { useSetting } from '../../hooks/useSetting';
import { useToday } from '../../hooks/useToday';
import { useWeekPicker } from '../../hooks/planning/useWeekPicker';
import type { TabRouteProps } from '../../navigation/routes';
import { useRequestedDate } from './useRequestedDate';
import { useScrollToToday } from './useScrollToToday';
import { useWeekMenu } from './useWeekMenu';
import WeekPager from './WeekPager';
import WeekPages from './WeekPages';

export default function WeekScreen({
  navigation,
}: TabRouteProps<'Week'>): ReactElement {
  const today = useToday();
  const weekStart = useSetting('weekStart');
  const [requestedDate, showWeek] = useRequestedDate();
  const selectedDate = clampToToday(requestedDate, today);
  const weekStartDate = findWeekStartDate(selectedDate, weekStart);
  const currentWeekStartDate = findWeekStartDate(today, weekStart);
  const isCurrentWeek = weekStartDate === currentWeekStartDate;

  const nightsQuery = useNightsInContext(weekStartDate, DAYS_PER_WEEK);
  const openWeekMenu = useWeekMenu(weekStartDate);
  const pickWeek = useWeekPicker();
  const isPro = useIsPro();
  const requirePro = useProGate();
  const { scrollViewRef, measureViewport, measureList, measureTodayRow } =
    useScrollToToday(today);

  const editorRoute = { name: 'NightEditor', params: { date: today } } as const;
  useScreenPreload(isPro ? [editorRoute, { name: 'History' }] : [editorRoute]);

  function showPreviousWeek(): void {
    if (isCurrentWeek) {
      requirePro(() => navigation.navigate('History'));
    } else {
      showWeek(shiftDate(selectedDate, -DAYS_PER_WEEK));
    }
  }

  async function showPickedWeek(): Promise<void> {
    const pickedDate = await pickWeek({ title: 'Pick a week' });
    if (pickedDate !== undefined) {
      showWeek(pickedDate);
    }
  }

  return (
    <TabScreenLayout
      subtitle={formatWeekSpan(weekStartDate)}
      title={formatRelativeWeek(weekStartDate, currentWeekStartDate)}
      actions={
        <>
          <IconButton
            icon={CalendarDays}
            label="Pick a week"
            onPress={showPickedWeek}
          />
          <IconButton
            icon={Ellipsis}
            label="Week menu"
            onPress={openWeekMenu}
          />
        </>
      }
    >
      <View className="flex-1" onLayout={measureViewport}>
        <ScrollContent ref={scrollViewRef}>
          <QueryBoundary query={nightsQuery} subject="this week">
            {nights => (
              <View className="gap-2">
                <WeekPager
                  nights={nights}
                  onPrevious={showPreviousWeek}
                  onNext={() =>
                    showWeek(shiftDate(selectedDate, DAYS_PER_WEEK))
                  }
                />
                {!isCurrentWeek && (
                  <Button
                    label="Back to this week"
                    variant="text"
                    icon={Undo2}
                    className="-mt-3 max-w-full self-start"
                    onPress={() => showWeek(today)}
                  />
                )}
                <View onLayout={measureList}>
                  <WeekPages
                    weekStartDate={weekStartDate}
                    today={today}
                    onTodayLayout={measureTodayRow}
                  />
                </View>
              </View>
            )}
          </QueryBoundary>
        </ScrollContent>
      </View>
    </TabScreenLayout>
  );
}
