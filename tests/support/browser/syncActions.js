import path from 'node:path';

import { pressButton } from './buttons';
import { REPOSITORY_ROOT } from './sharedConfig';

const PHOTO_PATH = path.join(REPOSITORY_ROOT, 'assets/icon.png');

/** Changes a customer through its form. The keys of values are attribute names. */
export async function editCustomer(device, t, customerName, values) {
  await device.openTab('customers');
  await pressButton(device, customerName);
  await pressButton(device, t('customers:detail.edit'));
  for (const [name, value] of Object.entries(values)) {
    await device.page.getByRole('textbox', { name: t(`customers:form.${name}`) }).fill(value);
  }
  await pressButton(device, t('actions.save'));
  await device.page.getByRole('button', { name: t('customers:detail.edit') }).waitFor();
}

export async function openSyncStatus(device, t) {
  await device.openTab('more');
  await pressButton(device, t('more:links.SyncStatus'));
}

/** Attaches a picture to the open work entry. */
export async function attachPhoto(device, t) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await pressButton(device, t('photos:library'));
  await (await fileChooser).setFiles(PHOTO_PATH);
  await device.page.getByRole('button', { name: t('photos:position', { number: 1, total: 1 }) }).waitFor();
}

export function waitUntilSynced({ page }, t) {
  return page
    .getByRole('button', { name: t('syncState.label', { state: t('syncState.synced') }), exact: true })
    .waitFor();
}
