import { useStore } from 'zustand';
import type { Entitlement } from '../../domain/billing/types';
import { useStores } from '../../stores/StoresContext';

/** Returns the cached entitlement, or null if no store query has succeeded yet. */
export function useEntitlement(): Entitlement | null {
  return useStore(useStores().billing, state => state.entitlement);
}
