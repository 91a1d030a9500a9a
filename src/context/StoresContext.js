import { createContext, use } from 'react';

export const StoresContext = createContext(null);

/** @returns {ReturnType<typeof import('@stores/appStores').getAppStores>} */
export function useStores() {
  return use(StoresContext);
}
