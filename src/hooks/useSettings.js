import { useStore } from 'zustand';

import { useStores } from '@context/StoresContext';

/** Returns the state and the actions of the settings store. */
export function useSettings() {
  return useStore(useStores().settingsStore);
}
