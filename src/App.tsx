import { notifyManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import SheetProvider from './components/sheet/SheetProvider';
import ToastProvider from './components/toast/ToastProvider';
import AppNavigator from './navigation/AppNavigator';
import RecoveryScreen from './screens/recovery/RecoveryScreen';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import BackgroundTasks from './startup/BackgroundTasks';
import DataProvider from './startup/DataProvider';
import ThemeScope from './theme/ThemeScope';

// The default scheduler is a timer, which lets a frame display outdated data after a write.
notifyManager.setScheduler(callback => Promise.resolve().then(callback));

function renderRecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return <RecoveryScreen cause="render" onRetry={resetErrorBoundary} />;
}

export default function App({
  services,
}: {
  services: Services;
}): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ServicesContext value={services}>
        <ThemeScope
          colorScheme={isDark ? 'dark' : 'light'}
          className="flex-1 overflow-hidden"
        >
          <DataProvider>
            <ErrorBoundary fallbackRender={renderRecoveryScreen}>
              <ToastProvider>
                <SheetProvider>
                  <AppNavigator />
                  <BackgroundTasks />
                </SheetProvider>
              </ToastProvider>
            </ErrorBoundary>
          </DataProvider>
        </ThemeScope>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
