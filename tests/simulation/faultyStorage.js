const FAULT_PROBABILITY = 0.02;

/**
 * Wraps storage for one run of the app. Any write can fail, or crash the app just before or after it takes effect.
 * A crashed call never settles, as no code runs in a killed process; `crash` resolves instead.
 */
export function createFaultyStorage(storage, { pickFault }) {
  const state = { hasCrashed: false, storedCallCount: 0 };
  let resolveCrash;
  const crash = new Promise((resolve) => {
    resolveCrash = resolve;
  });

  function crashApp() {
    state.hasCrashed = true;
    resolveCrash();
    return new Promise(() => {});
  }

  async function setMany(values) {
    const fault = pickFault(FAULT_PROBABILITY, ['writeFailure', 'crashBeforeWrite', 'crashAfterWrite']);
    if (fault === 'writeFailure') {
      throw new Error('the disk is full');
    }
    if (fault !== 'crashBeforeWrite') {
      await storage.setMany(values);
      state.storedCallCount += 1;
    }
    return fault && crashApp();
  }

  function removeMany(keys) {
    return pickFault(FAULT_PROBABILITY, ['crashBeforeRemove']) ? crashApp() : storage.removeMany(keys);
  }

  return { storage: { ...storage, setMany, removeMany }, crash, state };
}
