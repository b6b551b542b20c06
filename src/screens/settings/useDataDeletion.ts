import { useQueryClient } from '@tanstack/react-query';
import { useToast } from '../../components/toast/ToastContext';
import { clearTables, vacuumDatabase } from '../../database/allTables';
import { useDatabase } from '../../database/DatabaseContext';
import { EMPTY_WIDGET_SNAPSHOT } from '../../domain/planning/widgetSnapshot';
import { useEntitlementCheck } from '../../hooks/billing/useEntitlementCheck';
import { useServices } from '../../services/ServicesContext';
import { clearStores } from '../../stores/createStores';
import { useStores } from '../../stores/StoresContext';
import { useExportDirectory } from './useExportDirectory';

/** Returns a function that erases all user data, reports the result and resolves with whether it succeeded. */
export function useDataDeletion(): () => Promise<boolean> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { files, keyValueStorage, photos, writeWidgetSnapshot } = useServices();
  const stores = useStores();
  const showToast = useToast();
  const checkEntitlement = useEntitlementCheck();
  const { setDirectory } = useExportDirectory();

  async function deletePhotos(): Promise<void> {
    const cachedPhotos = await photos.listCachedPhotos();
    await Promise.all(
      cachedPhotos.map(photo => photos.deleteCachedPhoto(photo.uri)),
    );
  }

  /** Erases every copy outside the tables. One failure does not stop the other steps. */
  async function eraseCopies(): Promise<boolean> {
    await setDirectory(null);
    queryClient.removeQueries({ type: 'inactive' });
    const results = await Promise.allSettled([
      database.runExclusive(vacuumDatabase),
      clearStores(stores, keyValueStorage),
      deletePhotos(),
      files.deleteTemporaryFiles(),
      // `useWidgetSync` writes it too, but does not return its result.
      writeWidgetSnapshot(EMPTY_WIDGET_SNAPSHOT),
      queryClient.resetQueries(),
    ]);
    return results.every(result => result.status === 'fulfilled');
  }

  return async () => {
    showToast({ kind: 'info', message: 'Deleting your data…' });
    try {
      await database.runTransaction(clearTables);
    } catch {
      showToast({
        kind: 'error',
        message: 'We couldn’t delete your data',
        detail:
          'Nothing has changed. Check your phone has free space, then try again.',
      });
      return false;
    }

    const isErased = await eraseCopies();
    // The cached entitlement is erased too. Not awaited, because the store can be slow.
    checkEntitlement();
    showToast(
      isErased
        ? { message: 'All data deleted' }
        : {
            kind: 'error',
            message: 'Some of your data is still on this phone',
            detail: 'Choose “Delete all data” again to finish.',
          },
    );
    return isErased;
  };
}
