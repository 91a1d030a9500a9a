import { createMemoryStorage } from '../memoryStorage';
import { phone } from './phoneState';

export const fakeAsyncStorage = {
  createAsyncStorage(databaseName) {
    if (!phone.storagesByName.has(databaseName)) {
      phone.storagesByName.set(databaseName, createMemoryStorage());
    }
    return phone.storagesByName.get(databaseName);
  },
};

export const fakeSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => phone.secureValuesByKey.get(key) ?? null,
  async setItemAsync(key, value) {
    if (!/^[\w.-]+$/.test(key) || typeof value !== 'string') {
      throw new Error(`expo-secure-store refuses key=${key} with a value of type=${typeof value}`);
    }
    phone.secureValuesByKey.set(key, value);
  },
  async deleteItemAsync(key) {
    phone.secureValuesByKey.delete(key);
  },
};
