import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  TAB_BAR_HEIGHT,
  useScreenInsets,
} from '../components/layout/useScreenInsets';
import { useToast } from '../components/toast/ToastContext';
import { SHADOWS } from '../theme/tokens';
import TabBarScrim from './TabBarScrim';
import TabButton from './TabButton';
import TabIndicator from './TabIndicator';

const MAX_TAB_WIDTH = 70;
/** The bar's margins, borders and padding on the narrowest phone. */
const MIN_HORIZONTAL_INSET = 20;

export default function TabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement {
  const { bottom } = useScreenInsets();
  const showToast = useToast();
  const frame = useSafeAreaFrame();
  // The longest label needs MAX_TAB_WIDTH, so only the other tabs shrink.
  const flexibleTabWidth = Math.min(
    MAX_TAB_WIDTH,
    (frame.width - MIN_HORIZONTAL_INSET - MAX_TAB_WIDTH) /
      (state.routes.length - 1),
  );
  const tabWidths = state.routeNames.map(routeName =>
    routeName === 'Favourites' ? MAX_TAB_WIDTH : flexibleTabWidth,
  );

  function openTab(routeName: string, routeKey: string): void {
    showToast(null);
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(routeName);
  }

  return (
    <>
      <TabBarScrim height={bottom + TAB_BAR_HEIGHT} />
      <View
        className="absolute self-center rounded-full border border-border bg-surface p-[5px]"
        style={[SHADOWS.floating, { bottom, height: TAB_BAR_HEIGHT }]}
      >
        <View>
          <View role="tablist" className="flex-row">
            {state.routes.map((route, index) => (
              <TabButton
                key={route.key}
                routeName={route.name}
                routeKey={route.key}
                isSelected={index === state.index}
                width={tabWidths[index]}
                onSelect={openTab}
              />
            ))}
          </View>
          <TabIndicator
            routeNames={state.routeNames}
            selectedIndex={state.index}
            tabWidths={tabWidths}
          />
        </View>
      </View>
    </>
  );
}
