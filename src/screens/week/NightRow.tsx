import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { memo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import DinnerCard from '../../components/DinnerCard';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import Typography from '../../components/Typography';
import {
  formatLocalDate,
  formatLongDate,
} from '../../domain/planning/localDate';
import { formatNightDetail } from '../../domain/planning/nightDetail';
import type { LocalDate, NightInContext } from '../../domain/planning/types';
import { useNightMenu } from '../../hooks/planning/useNightMenu';
import EmptyNightButton from './EmptyNightButton';

interface NightRowProps extends Pick<ViewProps, 'onLayout'> {
  night: NightInContext;
  today: LocalDate;
}

/** One night of a week: its date, then its plan or a prompt to add one. */
function NightRow({ night, today, onLayout }: NightRowProps): ReactElement {
  const navigation = useNavigation();
  const openNightMenu = useNightMenu();
  const isCompact = useIsNarrowScreen();
  const isToday = night.date === today;
  const longDate = formatLongDate(night.date);
  const dateLabel = isToday ? `Today, ${longDate}` : longDate;

  function openEditor(): void {
    navigation.navigate('NightEditor', { date: night.date });
  }

  return (
    <View className="flex-row items-center gap-2" onLayout={onLayout}>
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
        {night.status === 'empty' && night.notes === null ? (
          <EmptyNightButton
            dateLabel={dateLabel}
            isPast={night.date < today}
            onPress={openEditor}
          />
        ) : (
          <DinnerCard
            meal={night}
            detail={formatNightDetail(night, { isCompact })}
            notes={night.notes}
            labelPrefix={dateLabel}
            onPress={openEditor}
            menuButton={{
              label: `Options for ${formatLocalDate(night.date, 'EEEE')}`,
              onPress: () => openNightMenu(night),
            }}
          />
        )}
      </View>
    </View>
  );
}

export default memo(NightRow);
