import { openEventSocket } from './eventSocket';

const SYNC_INTERVAL_MS = 5 * 60_000;

/**
 * Syncs now, and then on each local write, socket message, reconnect, return to the foreground and interval. Returns
 * the function that stops the triggers.
 *
 * Connectivity never forbids a sync: Android can miss the reconnect event, and reports a yard network without internet
 * access as unreachable.
 */
export function startSyncTriggers(dependencies) {
  const { syncEngine, replica, apiClient, connectivity, subscribeToForeground, createWebSocket } = dependencies;
  const eventSocket = openEventSocket({ apiClient, createWebSocket, onSyncNeeded: syncEngine.requestSync });
  const intervalId = setInterval(syncEngine.requestSync, SYNC_INTERVAL_MS);

  function resumeSync() {
    eventSocket.reconnect();
    syncEngine.syncNow();
  }

  const unsubscribeFunctions = [
    replica.subscribeToWrites(syncEngine.requestSync),
    subscribeToForeground(resumeSync),
    connectivity.subscribe((isConnected) => {
      if (isConnected) {
        resumeSync();
      }
    }),
  ];
  syncEngine.requestSync();

  return function stopSyncTriggers() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearInterval(intervalId);
    eventSocket.close();
  };
}
