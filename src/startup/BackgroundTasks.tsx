import { useEntitlementRefresh } from '../hooks/useEntitlementRefresh';
import { useStorageErrorToast } from '../hooks/useStorageErrorToast';
import { useWidgetSync } from '../hooks/useWidgetSync';

/** Runs the work that belongs to no screen. */
export default function BackgroundTasks(): null {
  useEntitlementRefresh();
  useStorageErrorToast();
  useWidgetSync();
  return null;
}
