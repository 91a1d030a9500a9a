import { useEffect } from 'react';
import { useStore } from 'zustand';

import { ToastHost } from '@components/organisms/ToastHost';
import { AppearanceProvider } from '@components/providers/AppearanceProvider';
import { PlatformContext } from '@context/PlatformContext';
import { StoresContext } from '@context/StoresContext';
import { SessionNavigator } from '@navigation/SessionNavigator';
import { getAppStores } from '@stores/appStores';

/** @param {{ platform: import('@context/PlatformContext').Platform }} props */
export function App({ platform }) {
  const stores = getAppStores(platform);
  const { language, appearance } = useStore(stores.settingsStore);
  const isSessionRestored = useStore(stores.sessionStore, (state) => state.isRestored);

  useEffect(() => {
    stores.acquireSession();
    return () => {
      stores.releaseSession();
    };
  }, [stores]);

  return (
    <PlatformContext value={platform}>
      <StoresContext value={stores}>
        <AppearanceProvider languageSetting={language} appearanceSetting={appearance}>
          {isSessionRestored && <SessionNavigator />}
          <ToastHost />
        </AppearanceProvider>
      </StoresContext>
    </PlatformContext>
  );
}
