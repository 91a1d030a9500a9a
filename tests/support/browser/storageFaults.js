/** Restarts device with reads of work entries that never complete, which keeps each screen in its loading state. */
export async function restartWithStalledWorkEntries(device) {
  await device.page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      return key.includes(':workEntries:') ? new Promise(() => {}) : get.call(this, key);
    };
  });
  await device.restart();
}

/** Restarts device with storage in which replacement replaces searchText in each value whose key has keyPart. */
export async function restartWithDamagedValues(device, { keyPart, searchText, replacement }) {
  await device.page.addInitScript(
    (damage) => {
      const { get } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.get = function (key) {
        const request = get.call(this, key);
        if (key.includes(damage.keyPart)) {
          request.addEventListener('success', () => {
            const value = request.result?.replaceAll(damage.searchText, damage.replacement);
            Object.defineProperty(request, 'result', { value });
          });
        }
        return request;
      };
    },
    { keyPart, searchText, replacement },
  );
  await device.restart();
}

/** Makes the next write to device's storage fail. */
export function failNextWrite({ page }) {
  return page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new Error('storage quota exceeded');
    };
  });
}
