import { getEventsUrl } from '@services/api/syncApi';

import { createBackoff } from './backoff';

/**
 * Keeps a WebSocket to the server open, and calls onSyncNeeded for each announced change. It also calls it when a
 * working socket closes: the usual cause is an expired token, which the sync refreshes before the next connection.
 */
export function openEventSocket({ apiClient, createWebSocket, onSyncNeeded }) {
  const backoff = createBackoff(connect);
  let socket = null;

  function connect() {
    let hasOpened = false;
    socket = createWebSocket(getEventsUrl(apiClient));
    socket.onopen = () => {
      hasOpened = true;
      socket.send(JSON.stringify({ token: apiClient.getToken() }));
    };
    socket.onmessage = () => {
      backoff.reset();
      onSyncNeeded();
    };
    socket.onclose = () => {
      backoff.scheduleRetry();
      if (hasOpened) {
        onSyncNeeded();
      }
    };
  }

  function close() {
    backoff.reset();
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  connect();

  return {
    close,
    /** Replaces the socket, which can be dead without a close event after a network change or a suspension. */
    reconnect() {
      close();
      connect();
    },
  };
}
