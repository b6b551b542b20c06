import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import SegmentedControl from '../../components/SegmentedControl';
import {
  type IdeaFilters,
  MAX_MINUTES_OPTIONS,
} from '../../domain/ideas/types';

const TIME_SEGMENTS = MAX_MINUTES_OPTIONS.map(minutes => ({
  value: minutes,
  label: `${minutes} min`,
  unselectedLabel: String(minutes),
}));

interface FilterRowProps extends Omit<IdeaFilters, 'style'> {
  onChange(changes: Partial<IdeaFilters>): void;
}

export default function FilterRow({
  maxMinutes,
  vegetarian,
  onChange,
}: FilterRowProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <SegmentedControl<number>
        label="Longest cooking time"
        segments={TIME_SEGMENTS}
        value={maxMinutes}
        onChange={minutes => onChange({ maxMinutes: minutes })}
        isCompact
        className="grow"
      />
      <Chip
        role="switch"
        label="Vegetarian"
        icon={isNarrowScreen ? undefined : Leaf}
        isSelected={vegetarian}
        onPress={() => onChange({ vegetarian: !vegetarian })}
      />
    </View>
  );
}
