import { useEntitlementRefresh } from '../hooks/billing/useEntitlementRefresh';
import { useCustomStyles } from '../hooks/ideas/useCustomStyles';
import { usePhotoExpiry } from '../hooks/usePhotoExpiry';
import { useStorageErrorToast } from '../hooks/useStorageErrorToast';
import { useWidgetSync } from '../hooks/widget/useWidgetSync';

/** Runs the work that belongs to no screen. */
export default function BackgroundTasks(): null {
  // Keeps the styles loaded, so that Ideas has the remembered one in its first render.
  useCustomStyles();
  useEntitlementRefresh();
  usePhotoExpiry();
  useStorageErrorToast();
  useWidgetSync();
  return null;
}
