import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Icon from '../../components/Icon';
import FoodIcon from '../../components/illustration/FoodIcon';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import PressTarget from '../../components/PressTarget';
import Typography from '../../components/Typography';
import type { FoodRow } from '../../domain/confirmation/types';
import { getItemFood } from '../../domain/foods/items';
import ConfidenceBadge from './ConfidenceBadge';

/** A longer label wraps, so that the buttons stay on its line. */
const MAX_LABEL_WIDTH = 130;

interface FoodCheckboxProps {
  row: FoodRow;
  onToggle(): void;
}

export default function FoodCheckbox({
  row: { item, isChecked },
  onToggle,
}: FoodCheckboxProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const { fontScale } = useWindowDimensions();
  const food = getItemFood(item);

  return (
    <PressTarget
      role="checkbox"
      aria-label={item.label}
      aria-checked={isChecked}
      onPress={onToggle}
      className="min-h-11 max-w-full grow flex-row items-center gap-2.5"
    >
      <View
        className={clsx(
          'h-[26px] w-[26px] items-center justify-center rounded-lg border-2',
          isChecked
            ? 'border-accent bg-accent'
            : 'border-textSecondary bg-surface',
        )}
      >
        {isChecked && <Icon icon={Check} size={16} color="onAccent" />}
      </View>
      {!isNarrowScreen && (
        <View className="h-12 w-12 items-center justify-center rounded-control bg-surfaceMuted">
          <FoodIcon food={food} size={34} />
        </View>
      )}
      <View className="shrink items-start gap-0.5">
        <View
          className="flex-row items-center gap-1.5"
          style={{ maxWidth: MAX_LABEL_WIDTH * fontScale }}
        >
          {isNarrowScreen && <FoodIcon food={food} size={22} />}
          <Typography variant="bodyLargeBold" className="shrink">
            {item.label}
          </Typography>
        </View>
        <ConfidenceBadge confidence={item.confidence} />
      </View>
    </PressTarget>
  );
}
