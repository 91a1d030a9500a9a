import { openSyncDevice } from '@tests/support/syncDevice';

/** Syncs what makeChange(device) writes on a second device of the owner. */
export async function changeInOffice({ owner }, makeChange) {
  const device = await openSyncDevice({ server: { ...owner, createCredentials: () => owner }, membership: owner });
  await device.sync();
  await makeChange(device);
  await device.sync();
  await device.close();
}
