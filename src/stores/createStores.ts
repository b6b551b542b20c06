import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Entitlement } from '../domain/billing/types';
import {
  EMPTY_SCAN_SESSION,
  type ScanSession,
} from '../domain/confirmation/types';
import type { LocalDate } from '../domain/planning/types';
import type { KeyValueStorage } from '../services/storage';
import type { Services } from '../services/types';
import { DEFAULT_SETTINGS, type Settings } from './settings';

/** Raising it requires a `migrate` option in `loadPersistedStore`. */
const STORAGE_VERSION = 1;

/** The recipe steps that were checked on `date`. */
interface CookingProgress {
  date: LocalDate | null;
  checkedStepIds: string[];
}

/** Each store holds only data. Hooks change it with `setState` and a domain function. */
export interface Stores {
  settings: StoreApi<Settings>;
  scanSession: StoreApi<ScanSession>;
  cookingProgress: StoreApi<CookingProgress>;
  billing: StoreApi<{ entitlement: Entitlement | null }>;
  /** The last failure to persist one of the other stores. Not persisted. */
  storageStatus: StoreApi<{ writeError: unknown }>;
  /** Locked just after a list row is deleted. Not persisted. */
  deletionLock: StoreApi<{ isLocked: boolean }>;
}

async function loadPersistedStore<State extends object>(
  name: string,
  initialState: State,
  storage: KeyValueStorage,
): Promise<StoreApi<State>> {
  let readError: unknown;
  const store = createStore<State>()(
    persist(() => initialState, {
      name,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      onRehydrateStorage: () => (_, error) => {
        readError = error;
      },
    }),
  );
  await store.persist.rehydrate();

  // Continuing after a failed read would overwrite the stored value. Invalid JSON has nothing to keep.
  if (readError && !(readError instanceof SyntaxError)) {
    throw readError;
  }
  return store;
}

/** Creates the stores and loads their persisted state. */
export async function createStores({
  keyValueStorage,
}: Pick<Services, 'keyValueStorage'>): Promise<Stores> {
  const storageStatus = createStore<{ writeError: unknown }>(() => ({
    writeError: null,
  }));
  const storage: KeyValueStorage = {
    getItem: key => keyValueStorage.getItem(key),
    removeItem: key => keyValueStorage.removeItem(key),
    setItem: (key, value) =>
      keyValueStorage
        .setItem(key, value)
        .catch(writeError => storageStatus.setState({ writeError })),
  };

  const [settings, scanSession, cookingProgress, billing] = await Promise.all([
    loadPersistedStore('settings', DEFAULT_SETTINGS, storage),
    loadPersistedStore('scanSession', EMPTY_SCAN_SESSION, storage),
    loadPersistedStore<CookingProgress>(
      'cookingProgress',
      { date: null, checkedStepIds: [] },
      storage,
    ),
    loadPersistedStore<{ entitlement: Entitlement | null }>(
      'billing',
      { entitlement: null },
      storage,
    ),
  ]);
  const deletionLock = createStore(() => ({ isLocked: false }));
  return {
    settings,
    scanSession,
    cookingProgress,
    billing,
    storageStatus,
    deletionLock,
  };
}

/** Resets the persisted stores and removes their keys. Unlike `setState`, rejects if `storage` fails. */
export async function clearStores(
  stores: Stores,
  storage: KeyValueStorage,
): Promise<void> {
  function clearStore<State>(
    name: string,
    store: StoreApi<State>,
  ): Promise<void> {
    store.setState(store.getInitialState(), true);
    return storage.removeItem(name);
  }

  await Promise.all([
    clearStore('settings', stores.settings),
    clearStore('scanSession', stores.scanSession),
    clearStore('cookingProgress', stores.cookingProgress),
    clearStore('billing', stores.billing),
  ]);
}
