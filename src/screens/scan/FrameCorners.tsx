import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const CORNER_SIZE = 40;
const CORNERS = [
  { classes: 'left-3.5 top-3.5', path: 'M4 36V16A12 12 0 0 1 16 4H36' },
  { classes: 'right-3.5 top-3.5', path: 'M4 4H24A12 12 0 0 1 36 16V36' },
  { classes: 'bottom-3.5 right-3.5', path: 'M36 4V24A12 12 0 0 1 24 36H4' },
  { classes: 'bottom-3.5 left-3.5', path: 'M36 36H16A12 12 0 0 1 4 24V4' },
];

/** Four corner marks. Each has a contrasting outline, so it is visible over any photo. */
export default function FrameCorners(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {CORNERS.map(({ classes, path }) => (
        <View key={classes} className={clsx('absolute', classes)}>
          <Svg
            width={CORNER_SIZE}
            height={CORNER_SIZE}
            fill="none"
            strokeLinecap="round"
          >
            <Path
              d={path}
              stroke={colors.surface}
              strokeOpacity={0.55}
              strokeWidth={6}
            />
            <Path d={path} stroke={colors.textPrimary} strokeWidth={3} />
          </Svg>
        </View>
      ))}
    </View>
  );
}
