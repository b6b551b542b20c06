import clsx from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatLocalDate, formatLongDate } from '../domain/planning/localDate';
import type { NightWithIdeas } from '../domain/planning/types';
import DinnerCard from './DinnerCard';
import Icon from './Icon';
import PressTarget, { type PressHandler } from './PressTarget';
import Typography from './Typography';

interface NightRowProps {
  night: NightWithIdeas;
  detail: string | null;
  isToday?: boolean;
  /** Without it the row is read-only. */
  onPress?: PressHandler;
  onOpenMenu?: PressHandler;
}

/** One night of a week: its date, then its plan or a prompt to add one. */
export default function NightRow({
  night,
  detail,
  isToday = false,
  onPress,
  onOpenMenu,
}: NightRowProps): ReactElement {
  const longDate = formatLongDate(night.date);
  const dateLabel = isToday ? `Today, ${longDate}` : longDate;
  const isBlank = night.status === 'empty' && detail === null;

  return (
    <View className="flex-row items-center gap-2">
      <View
        aria-hidden
        className={clsx(
          'min-w-11 items-center rounded-control py-1.5',
          isToday ? 'bg-accent' : 'bg-background',
        )}
      >
        <Typography
          variant="tabLabel"
          color={isToday ? 'onAccent' : 'textSecondary'}
          className="uppercase"
        >
          {formatLocalDate(night.date, 'EEE')}
        </Typography>
        <Typography
          variant="heading"
          color={isToday ? 'onAccent' : 'textPrimary'}
        >
          {formatLocalDate(night.date, 'd')}
        </Typography>
      </View>
      <View className="flex-1">
        {isBlank && onPress ? (
          <PressTarget
            aria-label={`${dateLabel}, Add dinner`}
            onPress={onPress}
            className="min-h-[60px] flex-row items-center gap-3 rounded-card border-2 border-dashed border-border px-5 py-2"
          >
            <Icon icon={Plus} color="textSecondary" />
            <Typography color="textSecondary" className="shrink">
              Add dinner
            </Typography>
          </PressTarget>
        ) : (
          <DinnerCard
            meal={night}
            detail={detail}
            labelPrefix={dateLabel}
            onPress={onPress}
            menuButton={
              onOpenMenu && {
                label: `Options for ${formatLocalDate(night.date, 'EEEE')}`,
                onPress: onOpenMenu,
              }
            }
          />
        )}
      </View>
    </View>
  );
}
