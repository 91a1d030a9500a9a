import { createStore } from 'zustand/vanilla';

/** Holds the device's own preferences. */
export function createSettingsStore(deviceStorage) {
  return createStore((set, get) => ({
    language: 'system',
    appearance: 'system',
    mapType: 'satellite',
    /** The work entry that the photo picker was last opened for. */
    photoWorkEntryId: null,

    loadSettings: async () => set({ ...(await deviceStorage.loadSettings()) }),

    async updateSettings(changes) {
      set(changes);
      const { language, appearance, mapType, photoWorkEntryId } = get();
      await deviceStorage.saveSettings({ language, appearance, mapType, photoWorkEntryId });
    },
  }));
}
