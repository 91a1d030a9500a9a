import { randomUUID } from 'node:crypto';

import { createMemoryPhotoStorage } from './memoryPhotoStorage';
import { createMemoryStorage } from './memoryStorage';

function createPerName(createValue) {
  const valuesByName = {};
  return (name) => (valuesByName[name] ??= createValue());
}

function subscribeToNothing() {
  return () => {};
}

/** Returns the members of a platform that the stores use, kept in memory and connected to a fake sync server. */
export function createMemoryPlatform({ apiUrl, httpAdapter, createWebSocket }) {
  return {
    apiUrl,
    httpAdapter,
    createWebSocket,
    createStorage: createPerName(createMemoryStorage),
    createPhotoStorage: createPerName(createMemoryPhotoStorage),
    secureStorage: createMemoryStorage(),
    createId: randomUUID,
    connectivity: { subscribe: subscribeToNothing },
    subscribeToForeground: subscribeToNothing,
  };
}
