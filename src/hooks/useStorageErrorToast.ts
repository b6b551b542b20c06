import { useEffect } from 'react';
import { useToast } from '../components/toast/ToastContext';
import { useStores } from '../stores/StoresContext';

/** Reports each failure to persist a store. */
export function useStorageErrorToast(): void {
  const { storageStatus } = useStores();
  const showToast = useToast();

  useEffect(
    () =>
      storageStatus.subscribe(() =>
        showToast({
          kind: 'error',
          message: 'We couldn’t save that for next time',
          detail:
            'It stays until you close the app. Check your phone has free space.',
        }),
      ),
    [showToast, storageStatus],
  );
}
