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

/** Lets Tonight load and render before the other tabs mount. */
const PRELOAD_DELAY_MS = 500;
/** Mounting Scan configures the camera. */
const SCAN_OPTIONS = { lazy: true };

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export default function MainTabs(): ReactElement {
  const [isLazy, setIsLazy] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsLazy(false), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, lazy: isLazy }}
    >
      <Tabs.Screen name="Tonight" component={TonightScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} options={SCAN_OPTIONS} />
      <Tabs.Screen name="Week" component={WeekScreen} />
      <Tabs.Screen name="Favourites" component={FavouritesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
