import type { ReactElement } from 'react';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import QueryBoundary from '../../components/QueryBoundary';
import Typography from '../../components/Typography';
import { formatLocalDate } from '../../domain/planning/localDate';
import type { LocalDate } from '../../domain/planning/types';
import { useHistoryMonths } from '../../hooks/planning/useHistoryMonths';

interface MonthPickerProps {
  beforeDate: LocalDate;
  /** Receives the last stored date of the chosen month. */
  onSelect(date: LocalDate): void;
}

function listYearsDescending(dates: LocalDate[]): string[] {
  return [
    ...new Set(dates.map(date => formatLocalDate(date, 'yyyy'))),
  ].reverse();
}

/** Lists the months that have stored nights, by year. */
export default function MonthPicker({
  beforeDate,
  onSelect,
}: MonthPickerProps): ReactElement {
  const monthsQuery = useHistoryMonths(beforeDate);
  return (
    <QueryBoundary query={monthsQuery} subject="your history">
      {dates =>
        listYearsDescending(dates).map(year => (
          <View key={year} className="gap-2">
            <Typography role="heading" variant="overline" color="textSecondary">
              {year}
            </Typography>
            <View className="flex-row flex-wrap gap-2">
              {dates
                .filter(date => date.startsWith(year))
                .map(date => (
                  <View key={date} className="min-w-[22.5%]">
                    <Chip
                      label={formatLocalDate(date, 'MMM')}
                      onPress={() => onSelect(date)}
                    />
                  </View>
                ))}
            </View>
          </View>
        ))
      }
    </QueryBoundary>
  );
}
