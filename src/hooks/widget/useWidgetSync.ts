import { useEffect, useRef, useState } from 'react';
import { useToast } from '../../components/toast/ToastContext';
import { useServices } from '../../services/ServicesContext';
import { useForegroundEffect } from '../useForegroundEffect';
import { useWidgetSnapshot } from './useWidgetSnapshot';

/** Longer than the toast of a plan change, whose Undo the warning would replace. */
const WARNING_DELAY_MS = 6500;

/**
 * Writes the widget snapshot at launch, on returning to the foreground and whenever the nights
 * scope is invalidated. No save awaits the write. A failure is explained once per launch.
 */
export function useWidgetSync(): void {
  const { writeWidgetSnapshot } = useServices();
  const showToast = useToast();
  const { data: snapshot, error: readError, refetch } = useWidgetSnapshot();
  const [writeError, setWriteError] = useState<unknown>(null);
  const hasWarned = useRef(false);
  const error = readError ?? writeError;

  useForegroundEffect(refetch);

  useEffect(() => {
    if (snapshot) {
      writeWidgetSnapshot(snapshot).then(
        () => setWriteError(null),
        setWriteError,
      );
    }
  }, [snapshot, writeWidgetSnapshot]);

  useEffect(() => {
    if (error === null || hasWarned.current) {
      return undefined;
    }
    const timer = setTimeout(() => {
      hasWarned.current = true;
      showToast({
        kind: 'info',
        message: 'Your widget may be out of date',
        detail:
          'Your plan is safe. We’ll try again when you next open the app.',
      });
    }, WARNING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [error, showToast]);
}
