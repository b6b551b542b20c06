import type { ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import BackgroundMount from '../../components/BackgroundMount';
import { shiftDate } from '../../domain/planning/localDate';
import type { LocalDate } from '../../domain/planning/types';
import { DAYS_PER_WEEK } from '../../domain/planning/weeks';
import NightList from './NightList';

interface WeekPagesProps {
  weekStartDate: LocalDate;
  today: LocalDate;
  onTodayLayout(event: LayoutChangeEvent): void;
}

/** Displays the nights of one week. The adjacent weeks are mounted but hidden, so paging renders no row. */
export default function WeekPages({
  weekStartDate,
  today,
  onTodayLayout,
}: WeekPagesProps): ReactElement[] {
  const weekOffsets = weekStartDate > today ? [-1, 0, 1] : [0, 1];

  return weekOffsets.map(weekOffset => {
    const date = shiftDate(weekStartDate, weekOffset * DAYS_PER_WEEK);
    const isHidden = weekOffset !== 0;
    return (
      <View
        key={date}
        aria-hidden={isHidden}
        className={isHidden ? 'hidden' : 'gap-2'}
      >
        <BackgroundMount isHidden={isHidden}>
          <NightList
            weekStartDate={date}
            today={today}
            onTodayLayout={onTodayLayout}
          />
        </BackgroundMount>
      </View>
    );
  });
}
