import { memo, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { LocalDate, NightInContext } from '../../domain/planning/types';
import NightRow from './NightRow';

interface NightListProps {
  nights: NightInContext[];
  today: LocalDate;
  onTodayLayout(event: LayoutChangeEvent): void;
}

function NightList({
  nights,
  today,
  onTodayLayout,
}: NightListProps): ReactElement[] {
  return nights.map((night, dayIndex) => (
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
