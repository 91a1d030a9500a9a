/** SQLite, which backs AsyncStorage, limits the number of variables in one statement. */
const MAX_KEYS_PER_CALL = 500;

/** Bounds the JSON that is parsed between two turns of the event loop. */
const KEYS_PER_READ = 32;

function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/** Returns the parsed JSON value of each key, or null for a missing key. */
export async function readValues(storage, keys) {
  const values = [];
  for (const chunk of splitIntoChunks(keys, KEYS_PER_READ)) {
    const textsByKey = await storage.getMany(chunk);
    values.push(...chunk.map((key) => JSON.parse(textsByKey[key] ?? null)));
  }
  return values;
}

/** Stores [key, text] entries in order. The last MAX_KEYS_PER_CALL entries are stored in one atomic call. */
export async function writeEntries(storage, entries) {
  const leadingChunks = splitIntoChunks(entries.slice(0, -MAX_KEYS_PER_CALL), MAX_KEYS_PER_CALL);
  for (const chunk of [...leadingChunks, entries.slice(-MAX_KEYS_PER_CALL)]) {
    if (chunk.length > 0) {
      await storage.setMany(Object.fromEntries(chunk));
    }
  }
}

export async function removeKeys(storage, keys) {
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    await storage.removeMany(chunk);
  }
}
