import { useDebouncedCallback } from 'use-debounce';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns runOnce(action), which ignores a call that follows another within DOUBLE_TAP_INTERVAL_MS. Use one per group of
 * buttons that replace each other, so that the second tap of a double tap does not land on the replacement.
 */
export function useDoubleTapGuard() {
  return useDebouncedCallback((action) => action(), DOUBLE_TAP_INTERVAL_MS, { leading: true, trailing: false });
}
