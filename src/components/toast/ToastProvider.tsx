import clsx from 'clsx';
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
import {
  type ShowToast,
  ToastContext,
  type ToastOptions,
} from './ToastContext';

/** Keeps a toast above both the tab bar and an action bar. */
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + 12;

type ActiveToast = ToastOptions & { id: string };

export default function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { top, bottom } = useScreenInsets();
  const [toast, setToast] = useState<ActiveToast | null>(null);
  const showToast = useCallback<ShowToast>(
    options => setToast(options && { ...options, id: createUuid() }),
    [],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        className={clsx(
          'absolute inset-0 px-3',
          toast?.position === 'top' ? 'justify-start' : 'justify-end',
        )}
      >
        <View style={{ marginTop: top, marginBottom: bottom + BOTTOM_OFFSET }}>
          {toast && (
            <Toast key={toast.id} {...toast} onDismiss={() => setToast(null)} />
          )}
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}
