import { useEntitlementRefresh } from '../hooks/useEntitlementRefresh';
import { usePhotoExpiry } from '../hooks/usePhotoExpiry';
import { usePreloadedLists } from '../hooks/usePreloadedLists';
import { useStorageErrorToast } from '../hooks/useStorageErrorToast';
import { useWidgetSync } from '../hooks/useWidgetSync';

/** Runs the work that belongs to no screen. */
export default function BackgroundTasks(): null {
  useEntitlementRefresh();
  usePhotoExpiry();
  usePreloadedLists();
  useStorageErrorToast();
  useWidgetSync();
  return null;
}
