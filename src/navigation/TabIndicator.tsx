import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import TabLabel from './TabLabel';

/** How far the indicator extends past each side of its tab. */
const OUTSET = 2;
const SPRING = { duration: 320, dampingRatio: 0.85 };

interface TabIndicatorProps {
  routeNames: string[];
  selectedIndex: number;
  tabWidths: number[];
}

function sumWidths(widths: number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

/** Slides over the selected tab. It clips a second row of labels, so every label stays legible while it moves. */
export default function TabIndicator({
  routeNames,
  selectedIndex,
  tabWidths,
}: TabIndicatorProps): ReactElement {
  const targetOffset = sumWidths(tabWidths.slice(0, selectedIndex)) - OUTSET;
  const offset = useSharedValue(targetOffset);
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const labelsStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -offset.get() }],
  }));

  useEffect(
    () => offset.set(withSpring(targetOffset, SPRING)),
    [offset, targetOffset],
  );

  return (
    <View aria-hidden pointerEvents="none" className="absolute">
      <Animated.View style={indicatorStyle}>
        <View
          className="overflow-hidden rounded-full bg-accent"
          style={{ width: tabWidths[selectedIndex] + 2 * OUTSET }}
        >
          <Animated.View style={[labelsStyle, { width: sumWidths(tabWidths) }]}>
            <View className="flex-row">
              {routeNames.map((routeName, index) => (
                <TabLabel
                  key={routeName}
                  routeName={routeName}
                  color="onAccent"
                  width={tabWidths[index]}
                />
              ))}
            </View>
          </Animated.View>
        </View>
      </Animated.View>
    </View>
  );
}
