import { useStore } from 'zustand';
import type { Entitlement } from '../../domain/billing/types';
import { useStores } from '../../stores/StoresContext';

export function selectIsPro(state: {
  entitlement: Entitlement | null;
}): boolean {
  return state.entitlement?.pro ?? false;
}

export function useIsPro(): boolean {
  return useStore(useStores().billing, selectIsPro);
}
