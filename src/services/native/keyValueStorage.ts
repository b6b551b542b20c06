import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../storage';
import type { Spec } from './specs/NativeStorageVacuumAndroid';

/** `storageVacuum` is null on iOS, where AsyncStorage replaces or deletes whole files. */
export function createKeyValueStorage(
  asyncStorage: KeyValueStorage,
  storageVacuum: Spec | null | undefined,
): KeyValueStorage {
  // Android runs AsyncStorage calls concurrently, so an earlier write could commit after a removal.
  const mutex = new Mutex();

  return {
    getItem: key => asyncStorage.getItem(key),
    setItem: (key, value) =>
      mutex.runExclusive(() => asyncStorage.setItem(key, value)),
    removeItem: key =>
      mutex.runExclusive(async () => {
        await asyncStorage.removeItem(key);
        await storageVacuum?.vacuumStorage();
      }),
  };
}
