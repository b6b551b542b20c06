import { useStore } from 'zustand';
import type { Settings } from '../stores/settings';
import { useStores } from '../stores/StoresContext';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStore(useStores().settings, settings => settings[key]);
}
