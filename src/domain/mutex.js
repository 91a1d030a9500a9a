/** Returns runExclusively(operation), which runs operation after every earlier one and returns its promise. */
export function createMutex() {
  let lastResult = Promise.resolve();

  return (operation) => {
    const result = lastResult.then(() => operation());
    lastResult = Promise.allSettled([result]);
    return result;
  };
}
