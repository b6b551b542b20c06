import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  clampToToday,
  formatRelativeNight,
} from '../domain/planning/localDate';
import { getNightTitle } from '../domain/planning/nights';
import type { LocalDate } from '../domain/planning/types';
import { capitalizeText } from '../domain/formatText';
import { useNights } from '../hooks/planning/useNights';
import { useToday } from '../hooks/useToday';
import DatePickerButton from './DatePickerButton';
import MealThumbnail from './illustration/MealThumbnail';
import ListGroup from './ListGroup';
import ListItem from './ListItem';
import QueryBoundary from './QueryBoundary';

const LISTED_NIGHT_COUNT = 8;

interface NightPickerProps {
  firstDate?: LocalDate;
  excludedDate?: LocalDate;
  onSelect(date: LocalDate): void;
}

/** Lists the coming nights with what each holds. */
export default function NightPicker({
  firstDate,
  excludedDate,
  onSelect,
}: NightPickerProps): ReactElement {
  const today = useToday();
  const nightsQuery = useNights(
    clampToToday(firstDate, today),
    LISTED_NIGHT_COUNT,
  );

  return (
    <QueryBoundary query={nightsQuery} subject="your plan">
      {nights => (
        <View className="gap-3">
          <ListGroup>
            {nights
              .filter(night => night.date !== excludedDate)
              .map(night => (
                <ListItem
                  key={night.date}
                  title={capitalizeText(formatRelativeNight(night.date, today))}
                  detail={getNightTitle(night)}
                  leading={<MealThumbnail meal={night} size={44} />}
                  onPress={() => onSelect(night.date)}
                />
              ))}
          </ListGroup>
          <DatePickerButton minimumDate={today} onSelect={onSelect} />
        </View>
      )}
    </QueryBoundary>
  );
}
