import { memo, type ReactNode, useDeferredValue } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { LocalDate } from '../../domain/planning/types';
import { DAYS_PER_WEEK } from '../../domain/planning/weeks';
import { useNightsInContext } from '../../hooks/planning/useNights';
import NightRow from './NightRow';

interface NightListProps {
  weekStartDate: LocalDate;
  today: LocalDate;
  onTodayLayout(event: LayoutChangeEvent): void;
}

/** WeekScreen reports a failure of the same query. */
function NightList({
  weekStartDate,
  today,
  onTodayLayout,
}: NightListProps): ReactNode {
  // A save on another screen must not wait for these rows.
  const nights = useDeferredValue(
    useNightsInContext(weekStartDate, DAYS_PER_WEEK).data,
  );

  return nights?.map((night, dayIndex) => (
    <NightRow
      // A new key makes the row that becomes today report its layout.
      key={night.date === today ? today : dayIndex}
      night={night}
      today={today}
      onLayout={night.date === today ? onTodayLayout : undefined}
    />
  ));
}

export default memo(NightList);
