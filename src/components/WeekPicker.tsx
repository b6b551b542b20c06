import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { formatPlannedCount } from '../domain/planning/nights';
import type { LocalDate } from '../domain/planning/types';
import {
  DAYS_PER_WEEK,
  findWeekStartDate,
  formatRelativeWeek,
  formatWeekSpan,
  splitIntoWeeks,
} from '../domain/planning/weeks';
import { useNights } from '../hooks/planning/useNights';
import { useSetting } from '../hooks/useSetting';
import { useToday } from '../hooks/useToday';
import DatePickerButton from './DatePickerButton';
import FieldError from './FieldError';
import ListGroup from './ListGroup';
import ListItem from './ListItem';
import QueryBoundary from './QueryBoundary';
import Typography from './Typography';
import WeekProgress from './WeekProgress';

const LISTED_WEEK_COUNT = 6;

interface WeekPickerProps {
  excludedWeekStartDate?: LocalDate;
  onSelect(weekStartDate: LocalDate): void;
}

/** Lists the current and the coming weeks with how full each is. */
export default function WeekPicker({
  excludedWeekStartDate,
  onSelect,
}: WeekPickerProps): ReactElement {
  const weekStart = useSetting('weekStart');
  const today = useToday();
  const currentWeekStartDate = findWeekStartDate(today, weekStart);
  const nightsQuery = useNights(
    currentWeekStartDate,
    LISTED_WEEK_COUNT * DAYS_PER_WEEK,
  );
  const [isDateRejected, setIsDateRejected] = useState(false);

  function selectDate(date: LocalDate): void {
    const weekStartDate = findWeekStartDate(date, weekStart);
    if (weekStartDate === excludedWeekStartDate) {
      setIsDateRejected(true);
    } else {
      onSelect(weekStartDate);
    }
  }

  return (
    <QueryBoundary query={nightsQuery} subject="your plan">
      {nights => (
        <View className="gap-3">
          <ListGroup>
            {splitIntoWeeks(nights)
              .filter(([{ date }]) => date !== excludedWeekStartDate)
              .map(weekNights => {
                const [{ date }] = weekNights;
                return (
                  <ListItem
                    key={date}
                    title={formatRelativeWeek(date, currentWeekStartDate)}
                    detail={formatWeekSpan(date)}
                    trailing={
                      <View className="max-w-[45%] items-end gap-1.5">
                        <Typography
                          variant="caption"
                          color="textSecondary"
                          className="text-right"
                        >
                          {formatPlannedCount(weekNights)}
                        </Typography>
                        <WeekProgress
                          nights={weekNights}
                          className="w-[88px]"
                        />
                      </View>
                    }
                    onPress={() => onSelect(date)}
                  />
                );
              })}
          </ListGroup>
          {isDateRejected && (
            <FieldError message="That’s the same week. Pick a date in another one." />
          )}
          <DatePickerButton minimumDate={today} onSelect={selectDate} />
        </View>
      )}
    </QueryBoundary>
  );
}
