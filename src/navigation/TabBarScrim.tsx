import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

/** Fades content out as it scrolls behind the tab bar. */
export default function TabBarScrim({
  height,
}: {
  height: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-x-0 bottom-0"
    >
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="tabBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity="0" />
            <Stop offset="0.5" stopColor={colors.background} stopOpacity="1" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#tabBarScrim)" />
      </Svg>
    </View>
  );
}
