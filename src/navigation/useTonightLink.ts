import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import type { StackRoutes } from './routes';

const TONIGHT_URL = 'secondsupper://tonight';

/** Opens Tonight when a widget's link reaches the running app. A cold start opens there anyway. */
export function useTonightLink(
  navigation: NavigationContainerRef<StackRoutes>,
): void {
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url === TONIGHT_URL) {
        navigation.navigate('Tabs', { screen: 'Tonight' }, { pop: true });
      }
    });
    return () => subscription.remove();
  }, [navigation]);
}
