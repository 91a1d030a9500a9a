const INITIAL_DELAY_MS = 1_000;

/** With the request timeout, this drains the queue within a minute even if no connectivity event fires. */
const MAX_DELAY_MS = 30_000;

/**
 * Calls onRetry after a delay that doubles with each consecutive failure. Half of the delay is random, so that devices
 * that lost the server together do not return together.
 */
export function createBackoff(onRetry) {
  let failureCount = 0;
  let timerId;

  function cancelRetry() {
    clearTimeout(timerId);
  }

  return {
    cancelRetry,
    scheduleRetry() {
      const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
      failureCount += 1;
      cancelRetry();
      timerId = setTimeout(onRetry, (delayMs * (1 + Math.random())) / 2);
    },
    reset() {
      failureCount = 0;
      cancelRetry();
    },
  };
}
