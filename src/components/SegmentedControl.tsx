import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../theme/tokens';
import PressTarget from './PressTarget';
import Typography from './Typography';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** A shorter text displayed while the segment is not selected. */
  unselectedLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Stretches the segments. Not for a wrapping row, where Yoga would reserve an extra line. */
  isFullWidth?: boolean;
  isCompact?: boolean;
  /** Layout classes only. */
  className?: string;
}

export default function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  isFullWidth = false,
  isCompact = false,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx(
        'flex-row justify-between rounded-full bg-surfaceMuted',
        className,
      )}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <PressTarget
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            className={clsx('min-h-11 min-w-11 p-[3px]', isFullWidth && 'grow')}
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-full',
                isCompact ? 'px-1.5' : 'px-3',
                isSelected ? 'bg-surfaceRaised' : 'bg-surfaceMuted',
              )}
              style={isSelected ? SHADOWS.card : undefined}
            >
              <Typography
                variant="captionBold"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
              >
                {isSelected
                  ? segment.label
                  : (segment.unselectedLabel ?? segment.label)}
              </Typography>
            </View>
          </PressTarget>
        );
      })}
    </View>
  );
}
