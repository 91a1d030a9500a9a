import { useStore } from 'zustand';

import { useStores } from '@context/StoresContext';

/** Returns the state and the actions of the session store. */
export function useSession() {
  return useStore(useStores().sessionStore);
}
