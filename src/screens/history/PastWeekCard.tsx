import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactElement } from 'react';
import Button from '../../components/Button';
import WeekCard from '../../components/weekCard/WeekCard';
import { formatPastWeek } from '../../domain/planning/history';
import { formatLocalDate } from '../../domain/planning/localDate';
import { formatPlannedCount } from '../../domain/planning/nights';
import type { LocalDate, NightWithIdeas } from '../../domain/planning/types';
import { formatWeekSpan } from '../../domain/planning/weeks';
import { useWeekTools } from '../../hooks/planning/useWeekTools';

interface PastWeekCardProps {
  nights: NightWithIdeas[];
  currentWeekStartDate: LocalDate;
}

function PastWeekCard({
  nights,
  currentWeekStartDate,
}: PastWeekCardProps): ReactElement {
  const { copyWeek } = useWeekTools();
  const weekStartDate = nights[0].date;

  return (
    <WeekCard
      title={formatWeekSpan(weekStartDate)}
      subtitle={`${formatPastWeek(weekStartDate, currentWeekStartDate)} · ${formatPlannedCount(nights)}`}
      nights={nights.map(night => ({
        ...night,
        dayLabel: formatLocalDate(night.date, 'EEEE d'),
      }))}
    >
      <Button
        label="Copy to week…"
        variant="secondary"
        icon={Copy}
        className="shrink grow"
        onPress={() => copyWeek(weekStartDate)}
      />
    </WeekCard>
  );
}

export default memo(PastWeekCard);
