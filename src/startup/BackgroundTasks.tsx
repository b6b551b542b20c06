import { useStorageErrorToast } from '../hooks/useStorageErrorToast';

/** Runs the work that belongs to no screen. */
export default function BackgroundTasks(): null {
  useStorageErrorToast();
  return null;
}
