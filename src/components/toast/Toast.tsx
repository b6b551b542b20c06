import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { type ViewStyle, View } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import Animated, { FadeInDown } from 'react-native-reanimated';
import ThemeScope from '../../theme/ThemeScope';
import { SHADOWS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import Button from '../Button';
import { useAnnouncement } from '../useAnnouncement';
import type { ToastOptions } from './ToastContext';
import ToastMessage from './ToastMessage';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const ENTER_ANIMATION = FadeInDown.duration(180);
const NOTIFIER_STYLE: ViewStyle = { position: 'relative', transform: [] };

interface ToastProps extends ToastOptions {
  onDismiss(): void;
}

/** The notifier is one button that dismisses the toast, so the action is its sibling, where screen readers reach it. */
export default function Toast({
  message,
  detail,
  kind,
  action,
  onDismiss,
}: ToastProps): ReactElement {
  const inverseScheme = useTheme().colorScheme === 'dark' ? 'light' : 'dark';
  const notifierRef = useRef<NotifierRoot>(null);
  const duration = action || detail ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useAnnouncement(detail ? `${message}. ${detail}` : message);
  useLayoutEffect(() => {
    notifierRef.current?.showNotification({
      Component: ToastMessage,
      componentProps: { message, detail, kind },
      duration,
    });
  }, [message, detail, kind, duration]);

  return (
    <Animated.View entering={ENTER_ANIMATION}>
      <ThemeScope colorScheme={inverseScheme}>
        <View
          role="alert"
          className="flex-row items-center rounded-card bg-background pr-4"
          style={SHADOWS.floating}
        >
          <View className="flex-1">
            <NotifierRoot
              ref={notifierRef}
              omitGlobalMethodsHookup
              swipeEnabled={false}
              animationDuration={0}
              containerStyle={NOTIFIER_STYLE}
              onHidden={onDismiss}
            />
          </View>
          {action && (
            <Button
              label={action.label}
              variant="text"
              onPress={() => {
                onDismiss();
                return action.onPress();
              }}
            />
          )}
        </View>
      </ThemeScope>
    </Animated.View>
  );
}
