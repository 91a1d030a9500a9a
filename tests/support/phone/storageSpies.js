import { phone } from './phoneState';

/** Returns a spy on setMany of each storage that the app has opened. */
export function spyOnStorageWrites() {
  return [...phone.storagesByName.values()].map((storage) => jest.spyOn(storage, 'setMany'));
}
