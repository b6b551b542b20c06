import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import Typography from '../../components/Typography';
import WeekProgress from '../../components/WeekProgress';
import { formatPlannedCount } from '../../domain/planning/nights';
import type { Night } from '../../domain/planning/types';

interface WeekPagerProps {
  nights: Night[];
  onPrevious(): void;
  onNext(): void;
}

/** How full the week is, between the buttons to the adjacent weeks. */
export default function WeekPager({
  nights,
  onPrevious,
  onNext,
}: WeekPagerProps): ReactElement {
  return (
    <View className="mb-1 flex-row items-center gap-3 rounded-hero border border-border bg-surface px-1">
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        variant="plain"
        onPress={onPrevious}
      />
      <View className="flex-1 gap-1 pb-2 pt-1">
        <Typography
          variant="caption"
          color="textSecondary"
          className="text-center"
        >
          {formatPlannedCount(nights)}
        </Typography>
        <WeekProgress nights={nights} className="self-stretch" />
      </View>
      <IconButton
        icon={ChevronRight}
        label="Next week"
        variant="plain"
        onPress={onNext}
      />
    </View>
  );
}
