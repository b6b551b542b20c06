import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Heart from 'lucide-react-native/icons/heart';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import {
  TAB_BAR_HEIGHT,
  useScreenInsets,
} from '../components/layout/useScreenInsets';
import PressTarget from '../components/PressTarget';
import { useToast } from '../components/toast/ToastContext';
import Typography from '../components/Typography';
import { SHADOWS } from '../theme/tokens';
import TabBarScrim from './TabBarScrim';

const ROUTE_ICONS: Record<string, LucideIcon> = {
  Tonight: Utensils,
  Scan: ScanLine,
  Week: CalendarDays,
  Favourites: Heart,
  Settings,
};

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

  function openTab(routeName: string): void {
    showToast(null);
    navigation.navigate(routeName);
  }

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
          {state.routes.map((route, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'onAccent' : 'textSecondary';
            return (
              <PressTarget
                key={route.key}
                role="tab"
                aria-label={route.name}
                aria-selected={isSelected}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={route.name}
                onPress={() => openTab(route.name)}
                className="items-center justify-center gap-0.5"
                style={{ width: tabWidth }}
              >
                <Icon icon={ROUTE_ICONS[route.name]} color={color} />
                <Typography
                  variant="tabLabel"
                  color={color}
                  maxFontSizeMultiplier={1}
                >
                  {route.name}
                </Typography>
              </PressTarget>
            );
          })}
        </View>
      </View>
    </>
  );
}
