import { createStore } from 'zustand/vanilla';

/** Holds the device's own preferences. */
export function createSettingsStore(deviceStorage) {
  return createStore((set, get) => ({
    language: 'system',
    appearance: 'system',
    mapType: 'satellite',

    loadSettings: async () => set({ ...(await deviceStorage.loadSettings()) }),

    async updateSettings(changes) {
      set(changes);
      const { language, appearance, mapType } = get();
      await deviceStorage.saveSettings({ language, appearance, mapType });
    },
  }));
}
