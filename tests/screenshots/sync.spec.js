import { calculateBoundaryAttributes } from '@domain/geometry';
import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';
import { attachPhoto, editCustomer, openSyncStatus } from '@tests/support/browser/syncActions';
import { buildQuantityLine, SQUARE_CORNERS } from '@tests/support/factories';
import {
  buildRecordingWorkspace,
  buildWorkerEntry,
  customer,
  diesel,
  longMeadow,
} from '@tests/support/recordingWorkspace';
import { openSyncDevice } from '@tests/support/syncDevice';

import { captureScreen } from './captureScreen';

const dieselLine = buildQuantityLine({ productId: diesel.id, quantity: '38.5' });
const workEntry = buildWorkerEntry({ status: 'submitted', fieldIds: [longMeadow.id], quantityLines: [dieselLine] });
const records = buildRecordingWorkspace({ workEntries: [workEntry] });

/** Syncs what makeChange(device) writes on a second device of the owner. */
async function changeInOffice({ owner }, makeChange) {
  const device = await openSyncDevice({ server: { ...owner, createCredentials: () => owner }, membership: owner });
  await device.sync();
  await makeChange(device);
  await device.sync();
  await device.close();
}

async function editEntryOffline(device, t) {
  await device.setAirplaneMode(true);
  await device.openTab('record');
  await pressButton(device, customer.name, t('record:states.received'));
  await device.page.getByRole('textbox', { name: t('record:quantities.quantity', diesel) }).fill('52');
  await device.page.getByRole('textbox', { name: t('record:entry.notes') }).fill('Wet corner by the ditch left out.');
}

async function openBlockedItem(device, t, reason) {
  await device.setAirplaneMode(false);
  await openSyncStatus(device, t);
  await pressButton(device, reason);
}

test('pending and delivered work with a photo', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany(records)).worker });
  await editEntryOffline(device, t);
  await attachPhoto(device, t);
  await captureScreen(device, 'WorkEntry', 'photo');
  await pressButton(device, t('photos:position', { number: 1, total: 1 }));
  await captureScreen(device, 'PhotoViewer', 'default');
  await device.openTab('more');
  await captureScreen(device, 'More', 'worker-pending');
  await openSyncStatus(device, t);
  await captureScreen(device, 'SyncStatus', 'offline');

  await device.setAirplaneMode(false);

  await expect(device.page.getByText(t('sync:summary.synced.title'))).toBeVisible();
  await captureScreen(device, 'SyncStatus', 'synced');
});

test('a customer changed twice', async ({ openDevice, seedCompany, t }) => {
  const company = await seedCompany(records);
  const device = await openDevice({ session: company.owner });
  await device.setAirplaneMode(true);
  await editCustomer(device, t, customer.name, { phone: '0171 3920 011', contactName: 'Yard office' });
  const theirValues = { phone: '0171 3920 042', contactName: 'Farm manager', street: 'Birkenweg 4' };
  await changeInOffice(company, (office) => office.upsert('customers', customer.id, theirValues));
  await device.setAirplaneMode(false);
  await openSyncStatus(device, t);
  await expect(device.page.getByText(t('sync:summary.attention.title'))).toBeVisible();
  await captureScreen(device, 'SyncStatus', 'conflict');

  await pressButton(device, customer.name);
  await device.page.getByRole('radio', { name: 'Farm manager' }).click();

  await captureScreen(device, 'BlockedItem', 'both-edited');
});

test('an outline changed and deleted elsewhere', async ({ openDevice, seedCompany, t }) => {
  const company = await seedCompany(buildRecordingWorkspace({ orders: [] }));
  const device = await openDevice({ session: company.owner });
  await device.setAirplaneMode(true);
  await device.openTab('customers');
  await pressButton(device, customer.name);
  await pressButton(device, t('customers:detail.editField', longMeadow));
  await device.page.getByRole('textbox', { name: t('map:field.manualArea') }).fill('1.2');
  await pressButton(device, t('map:field.save'));
  const triangle = { type: 'Polygon', coordinates: [[...SQUARE_CORNERS.slice(0, 3), SQUARE_CORNERS[0]]] };
  await changeInOffice(company, (office) =>
    office.upsert('fields', longMeadow.id, calculateBoundaryAttributes(triangle)),
  );
  await openBlockedItem(device, t, t('sync:attributes.boundary'));
  await captureScreen(device, 'BlockedItem', 'outline');

  await changeInOffice(company, (office) => office.remove('fields', longMeadow.id));

  await expect(device.page.getByText(t('sync:conflict.they_deleted.message'))).toBeVisible();
  await captureScreen(device, 'BlockedItem', 'deleted-elsewhere');
});

test('an edit that lost to acceptance, until the entry is reopened', async ({ openDevice, seedCompany, t }) => {
  const company = await seedCompany(records);
  const device = await openDevice({ session: company.worker });
  await editEntryOffline(device, t);
  await changeInOffice(company, (office) => office.upsert('workEntries', workEntry.id, { status: 'accepted' }));
  await openBlockedItem(device, t, t('sync:conflict.lost_to_acceptance.summary'));
  await captureScreen(device, 'BlockedItem', 'lost-to-acceptance');

  await changeInOffice(company, (office) => office.upsert('workEntries', workEntry.id, { status: 'submitted' }));

  await expect(device.page.getByText(t('sync:failed.title'))).toBeVisible();
  await captureScreen(device, 'BlockedItem', 'failed');
});
