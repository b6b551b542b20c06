import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import ListItem from '../../components/ListItem';
import PressTarget from '../../components/PressTarget';

const THUMB_TRAVEL = 16;
const THUMB_ANIMATION = { duration: 150 };

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** A switch whose touch target is the whole row. */
export default function SwitchRow({
  isChecked,
  onChange,
  ...itemProps
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, THUMB_ANIMATION) },
    ],
  }));
  const track = (
    <View
      className={clsx(
        '-ml-1.5 h-7 w-11 items-start justify-center rounded-full border-2 px-[3px]',
        isChecked
          ? 'border-accent bg-accent'
          : 'border-textSecondary bg-surfaceMuted',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={clsx(
            'h-[18px] w-[18px] rounded-full',
            isChecked ? 'bg-onAccent' : 'bg-textSecondary',
          )}
        />
      </Animated.View>
    </View>
  );

  return (
    <PressTarget
      role="switch"
      aria-label={itemProps.title}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <ListItem {...itemProps} trailing={track} />
    </PressTarget>
  );
}
