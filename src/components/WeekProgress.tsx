import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Night } from '../domain/planning/types';

interface WeekProgressProps {
  nights: Night[];
  /** Layout classes only. */
  className: string;
}

/** One segment for each of `nights`, filled if it is planned. Display `formatPlannedCount` beside it. */
export default function WeekProgress({
  nights,
  className,
}: WeekProgressProps): ReactElement {
  return (
    <View aria-hidden className={clsx('flex-row gap-1', className)}>
      {nights.map((night, dayIndex) => (
        <View
          key={dayIndex}
          className={clsx(
            'h-1.5 flex-1 rounded-full',
            night.status === 'empty' ? 'bg-border' : 'bg-success',
          )}
        />
      ))}
    </View>
  );
}
