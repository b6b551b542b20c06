import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  TAB_BAR_HEIGHT,
  useScreenInsets,
} from '../components/layout/useScreenInsets';
import { useToast } from '../components/toast/ToastContext';
import { SHADOWS } from '../theme/tokens';
import TabBarScrim from './TabBarScrim';
import TabButton from './TabButton';

const MAX_TAB_WIDTH = 70;
/** The bar's margins, borders and padding on the narrowest phone. */
const MIN_HORIZONTAL_INSET = 20;
const INDICATOR_SPRING = { duration: 320, dampingRatio: 0.85 };

export default function TabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement {
  const { bottom } = useScreenInsets();
  const showToast = useToast();
  const frame = useSafeAreaFrame();
  const tabWidth = Math.min(
    MAX_TAB_WIDTH,
    (frame.width - MIN_HORIZONTAL_INSET) / state.routes.length,
  );
  const indicatorOffset = state.index * tabWidth;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorOffset, INDICATOR_SPRING) }],
  }));

  const openTab = useCallback(
    (routeName: string, routeKey: string) => {
      showToast(null);
      navigation.emit({
        type: 'tabPress',
        target: routeKey,
        canPreventDefault: true,
      });
      navigation.navigate(routeName);
    },
    [navigation, showToast],
  );

  return (
    <>
      <TabBarScrim height={bottom + TAB_BAR_HEIGHT} />
      <View
        className="absolute self-center rounded-full border border-border bg-surface p-[5px]"
        style={[SHADOWS.floating, { bottom, height: TAB_BAR_HEIGHT }]}
      >
        <Animated.View style={indicatorStyle}>
          <View
            className="absolute -left-0.5 h-[52px] rounded-full bg-accent"
            style={{ width: tabWidth + 4 }}
          />
        </Animated.View>
        <View role="tablist" className="flex-1 flex-row">
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              routeName={route.name}
              routeKey={route.key}
              isSelected={index === state.index}
              width={tabWidth}
              onSelect={openTab}
            />
          ))}
        </View>
      </View>
    </>
  );
}
