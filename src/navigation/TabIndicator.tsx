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
  tabWidth: number;
}

/** Slides over the selected tab. It clips a second row of labels, so every label stays legible while it moves. */
export default function TabIndicator({
  routeNames,
  selectedIndex,
  tabWidth,
}: TabIndicatorProps): ReactElement {
  const targetOffset = selectedIndex * tabWidth - OUTSET;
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
          style={{ width: tabWidth + 2 * OUTSET }}
        >
          <Animated.View
            style={[labelsStyle, { width: routeNames.length * tabWidth }]}
          >
            <View className="flex-row">
              {routeNames.map(routeName => (
                <TabLabel
                  key={routeName}
                  routeName={routeName}
                  color="onAccent"
                  width={tabWidth}
                />
              ))}
            </View>
          </Animated.View>
        </View>
      </Animated.View>
    </View>
  );
}
