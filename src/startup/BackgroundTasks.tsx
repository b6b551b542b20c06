import { useEntitlementRefresh } from '../hooks/billing/useEntitlementRefresh';
import { usePhotoExpiry } from '../hooks/usePhotoExpiry';
import { usePreloadedLists } from '../hooks/database/usePreloadedLists';
import { useStorageErrorToast } from '../hooks/useStorageErrorToast';
import { useWidgetSync } from '../hooks/widget/useWidgetSync';

/** Runs the work that belongs to no screen. */
export default function BackgroundTasks(): null {
  useEntitlementRefresh();
  usePhotoExpiry();
  usePreloadedLists();
  useStorageErrorToast();
  useWidgetSync();
  return null;
}
