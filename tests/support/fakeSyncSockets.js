/** The WebSocket endpoint of the fake sync server. */
export function createFakeSyncSockets({ getIsReachable, isTokenValid }) {
  const authenticatedSockets = new Set();

  function announceChange(socket) {
    socket.onmessage?.({ data: JSON.stringify({ type: 'changed' }) });
  }

  function createWebSocket() {
    const socket = {
      send(message) {
        if (isTokenValid(JSON.parse(message).token)) {
          authenticatedSockets.add(socket);
          announceChange(socket);
        } else {
          socket.close();
        }
      },
      close() {
        authenticatedSockets.delete(socket);
        socket.onclose?.();
      },
    };
    Promise.resolve().then(() => (getIsReachable() ? socket.onopen?.() : socket.close()));
    return socket;
  }

  return {
    createWebSocket,
    announceToAll: () => authenticatedSockets.forEach(announceChange),
    closeAll: () => authenticatedSockets.forEach((socket) => socket.close()),
  };
}
