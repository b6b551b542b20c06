import { useStorageErrorToast } from '../hooks/useStorageErrorToast';
import { useWidgetSync } from '../hooks/useWidgetSync';

/** Runs the work that belongs to no screen. */
export default function BackgroundTasks(): null {
  useStorageErrorToast();
  useWidgetSync();
  return null;
}
