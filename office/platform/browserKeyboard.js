const escapeListeners = [];

document.addEventListener('keyup', (event) => {
  if (event.key === 'Escape') {
    escapeListeners.at(-1)?.();
  }
});

export const browserKeyboard = {
  subscribeToEscape(listener) {
    escapeListeners.push(listener);
    return () => escapeListeners.splice(escapeListeners.indexOf(listener), 1);
  },
};
