const MAX_KEYS_PER_CALL = 500;
const MAX_VALUE_BYTES = 2_000_000;

function checkKeyCount(keys) {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`keyCount=${keys.length} exceeds ${MAX_KEYS_PER_CALL}`);
  }
}

function checkValueSize([key, value]) {
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
    throw new Error(`the value of key=${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
}

/** Returns an in-memory AsyncStorage database that enforces the limits of the one on Android. */
export function createMemoryStorage() {
  const valuesByKey = new Map();
  const storage = {
    async getMany(keys) {
      checkKeyCount(keys);
      return Object.fromEntries(keys.map((key) => [key, valuesByKey.get(key) ?? null]));
    },
    async setMany(values) {
      const entries = Object.entries(values);
      checkKeyCount(entries);
      entries.forEach(checkValueSize);
      entries.forEach(([key, value]) => valuesByKey.set(key, value));
    },
    async removeMany(keys) {
      checkKeyCount(keys);
      keys.forEach((key) => valuesByKey.delete(key));
    },
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: (key, value) => storage.setMany({ [key]: value }),
    removeItem: (key) => storage.removeMany([key]),
    getAllKeys: async () => [...valuesByKey.keys()],
    clear: async () => valuesByKey.clear(),
  };
  return storage;
}
