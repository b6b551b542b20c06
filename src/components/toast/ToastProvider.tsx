import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { TAB_BAR_HEIGHT, useScreenInsets } from '../layout/useScreenInsets';
import Toast from './Toast';
import { type ShowToast, ToastContext } from './ToastContext';

/** Keeps a toast above both the tab bar and an action bar. */
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + 12;

export default function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { bottom } = useScreenInsets();
  const [toast, setToast] = useState<ReactElement | null>(null);
  const showToast = useCallback<ShowToast>(
    options =>
      setToast(
        options && (
          <Toast
            key={createUuid()}
            {...options}
            onDismiss={() => setToast(null)}
          />
        ),
      ),
    [],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        className="absolute inset-0 justify-end px-3"
      >
        <View style={{ marginBottom: bottom + BOTTOM_OFFSET }}>{toast}</View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}
