const UINT32_RANGE = 2 ** 32;
const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;

/** The 32-bit finalizer of MurmurHash3. */
function hashInteger(value) {
  const firstRound = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const secondRound = Math.imul(firstRound ^ (firstRound >>> 13), 0xc2b2ae35);
  return (secondRound ^ (secondRound >>> 16)) >>> 0;
}

/** Returns a deterministic, non-cryptographic random source for an integer seed. */
export function createSeededRandom(seed) {
  const seedHash = hashInteger(seed);
  let counter = 0;

  function getUint32() {
    counter = (counter + GOLDEN_RATIO_INCREMENT) >>> 0;
    return hashInteger(hashInteger(counter) ^ seedHash);
  }

  const getFloat = (min, max) => min + (getUint32() / UINT32_RANGE) * (max - min);
  const getInteger = (min, max) => Math.floor(getFloat(min, max + 1));
  const getHex = (digitCount) => getUint32().toString(16).padStart(8, '0').slice(0, digitCount);

  return {
    getFloat,
    getInteger,
    getBoolean: (probability) => getFloat(0, 1) < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    createId: () => `${getHex(8)}-${getHex(4)}-4${getHex(3)}-8${getHex(3)}-${getHex(8)}${getHex(4)}`,
  };
}
