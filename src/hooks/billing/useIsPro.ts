import { useStore } from 'zustand';
import { useStores } from '../../stores/StoresContext';

export function useIsPro(): boolean {
  return useStore(
    useStores().billing,
    state => state.entitlement?.pro ?? false,
  );
}
