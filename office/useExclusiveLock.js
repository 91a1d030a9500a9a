import { useEffect, useState } from 'react';

// A reloaded page gets the lock from its predecessor within this time.
const WAITING_DELAY_MS = 500;

/**
 * Holds the Web Lock lockName while the component is mounted. The browser grants it to one tab of the origin at a
 * time, and passes it on when that tab closes or crashes. Only a secure context (HTTPS or localhost) has locks.
 *
 * @returns {'requested' | 'waiting' | 'held' | 'unavailable'}
 */
export function useExclusiveLock(lockName) {
  const [lockStatus, setLockStatus] = useState(window.isSecureContext ? 'requested' : 'unavailable');

  useEffect(() => {
    if (!window.isSecureContext) {
      return undefined;
    }
    const unmount = Promise.withResolvers();
    const timerId = setTimeout(() => setLockStatus('waiting'), WAITING_DELAY_MS);
    navigator.locks.request(lockName, () => {
      clearTimeout(timerId);
      setLockStatus('held');
      return unmount.promise;
    });
    return () => {
      clearTimeout(timerId);
      unmount.resolve();
    };
  }, [lockName]);

  return lockStatus;
}
