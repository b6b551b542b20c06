import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect, useState } from 'react';
import FavouritesScreen from '../screens/favourites/FavouritesScreen';
import ScanScreen from '../screens/scan/ScanScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TonightScreen from '../screens/tonight/TonightScreen';
import WeekScreen from '../screens/week/WeekScreen';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabRoutes } from './routes';
import TabBar from './TabBar';

/** Tabs mount one at a time after launch, because only input interrupts a background render. */
const PRELOAD_INTERVAL_MS = 250;
const PRELOAD_ORDER: (keyof TabRoutes)[] = [
  'Scan',
  'Week',
  'Favourites',
  'Settings',
];

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export default function MainTabs(): ReactElement {
  const [preloadedCount, setPreloadedCount] = useState(0);

  useEffect(() => {
    const timers = PRELOAD_ORDER.map((_, index) =>
      setTimeout(
        () => setPreloadedCount(index + 1),
        (index + 1) * PRELOAD_INTERVAL_MS,
      ),
    );
    return () => timers.forEach(clearTimeout);
  }, []);

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: PRELOAD_ORDER.indexOf(route.name) >= preloadedCount,
      })}
    >
      <Tabs.Screen name="Tonight" component={TonightScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Week" component={WeekScreen} />
      <Tabs.Screen name="Favourites" component={FavouritesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
