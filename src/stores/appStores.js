import { createDeviceStorage } from '@services/storage/deviceStorage';

import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';

const appStoresByPlatform = new WeakMap();

function createAppStores(platform) {
  const deviceStorage = createDeviceStorage(platform);
  const sessionStore = createSessionStore(platform, deviceStorage);
  const settingsStore = createSettingsStore(deviceStorage);
  const { restoreSession, suspendSession } = sessionStore.getState();
  let referenceCount = 0;
  let startup;

  /** Resolves once the session is restored. Unreadable storage surfaces as the session store's openError. */
  function acquireSession() {
    referenceCount += 1;
    if (referenceCount === 1) {
      startup = Promise.allSettled([settingsStore.getState().loadSettings(), restoreSession()]);
    }
    return startup;
  }

  /** Closes the workspace once every caller of acquireSession has released it. */
  async function releaseSession() {
    referenceCount -= 1;
    if (referenceCount === 0) {
      await suspendSession();
    }
  }

  return { sessionStore, settingsStore, acquireSession, releaseSession };
}

/** The screens and the background task share one set of stores: two replicas would overwrite each other's queue. */
export function getAppStores(platform) {
  if (!appStoresByPlatform.has(platform)) {
    appStoresByPlatform.set(platform, createAppStores(platform));
  }
  return appStoresByPlatform.get(platform);
}
