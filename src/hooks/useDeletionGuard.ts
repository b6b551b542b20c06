import { useStores } from '../stores/StoresContext';

const MIN_DELETION_INTERVAL_MS = 300;

/**
 * Returns a function that records a deletion, or returns false if one has just happened.
 * The second tap of a double tap reaches the row that has replaced the deleted one.
 */
export function useDeletionGuard(): () => boolean {
  const { deletionLock } = useStores();

  return () => {
    if (deletionLock.getState().isLocked) {
      return false;
    }
    deletionLock.setState({ isLocked: true });
    setTimeout(
      () => deletionLock.setState({ isLocked: false }),
      MIN_DELETION_INTERVAL_MS,
    );
    return true;
  };
}
