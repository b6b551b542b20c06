import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatBackupLine, getNightTitle } from '../../domain/planning/nights';
import type { NightWithIdeas } from '../../domain/planning/types';
import { useOpenSteps } from '../../hooks/ideas/useOpenSteps';
import Button from '../Button';
import Icon from '../Icon';
import MealThumbnail from '../illustration/MealThumbnail';
import PressTarget from '../PressTarget';
import Typography from '../Typography';

const ROW_CLASSES = 'flex-row items-center gap-3 border-t border-border py-2';

export interface WeekCardNight extends Pick<
  NightWithIdeas,
  'status' | 'mealName' | 'idea' | 'backupName' | 'backupIdea' | 'notes'
> {
  /** Starts with the weekday: `Monday` or `Monday 4`. */
  dayLabel: string;
}

/** One read-only night. A meal or a backup with an idea opens its steps. */
export default function WeekCardRow({
  night,
}: {
  night: WeekCardNight;
}): ReactElement {
  const openSteps = useOpenSteps();
  const { dayLabel, status, idea, backupName, backupIdea, notes } = night;
  const content = (
    <>
      <MealThumbnail meal={night} size={44} />
      <View className="flex-1">
        <Typography variant="captionBold" color="textSecondary">
          {dayLabel}
        </Typography>
        <Typography
          variant="subheading"
          color={status === 'empty' ? 'textSecondary' : 'textPrimary'}
        >
          {getNightTitle(night)}
        </Typography>
        {backupName !== null && (
          <Typography variant="caption" color="textSecondary">
            {formatBackupLine(backupName)}
          </Typography>
        )}
        {notes !== null && (
          <Typography variant="caption" color="textSecondary">
            {notes}
          </Typography>
        )}
      </View>
    </>
  );

  return (
    <View>
      {idea ? (
        <PressTarget className={ROW_CLASSES} onPress={() => openSteps(idea)}>
          {content}
          <Icon icon={ChevronRight} color="textSecondary" />
        </PressTarget>
      ) : (
        <View accessible className={ROW_CLASSES}>
          {content}
        </View>
      )}
      {backupIdea && (
        <View className="-mt-2 flex-row pl-14">
          <Button
            label="See backup steps"
            variant="text"
            className="shrink"
            onPress={() => openSteps(backupIdea)}
          />
        </View>
      )}
    </View>
  );
}
