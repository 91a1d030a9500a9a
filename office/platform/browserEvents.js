/** Adds listener for each of eventNames, and returns the function that removes it. */
export function subscribeToEvents(target, eventNames, listener) {
  eventNames.forEach((eventName) => target.addEventListener(eventName, listener));
  return () => eventNames.forEach((eventName) => target.removeEventListener(eventName, listener));
}

export const browserConnectivity = {
  getIsConnected: async () => navigator.onLine,
  subscribe: (listener) => subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine)),
};

export function subscribeToForeground(listener) {
  return subscribeToEvents(document, ['visibilitychange'], () => {
    if (document.visibilityState === 'visible') {
      listener();
    }
  });
}
