import { randomUUID } from 'node:crypto';

import { calculateBoundaryAttributes } from '@domain/geometry';
import { pressButton } from '@tests/support/browser/buttons';
import { expectText } from '@tests/support/browser/expectText';
import { expect, test } from '@tests/support/browser/fixtures';
import { fillInputs, pickOption } from '@tests/support/browser/inputs';
import { restartWithDamagedValues } from '@tests/support/browser/storageFaults';
import { attachPhoto, editCustomer, openSyncStatus } from '@tests/support/browser/syncActions';
import { buildQuantityLine, buildTaskTemplate, SQUARE_CORNERS } from '@tests/support/factories';
import {
  baling,
  buildRecordingWorkspace,
  buildWorkerEntry,
  customer,
  diesel,
  longMeadow,
  order,
} from '@tests/support/recordingWorkspace';

import { captureScreen } from './captureScreen';
import { changeInOffice } from './changeInOffice';

const WHOLE_ENTRY = { height: 1400 };

const dieselLine = buildQuantityLine({ productId: diesel.id, quantity: '38.5' });
const workEntry = buildWorkerEntry({ status: 'submitted', fieldIds: [longMeadow.id], quantityLines: [dieselLine] });
const records = buildRecordingWorkspace({ workEntries: [workEntry] });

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
  // The toast of the offline change would be in the picture.
  await expect(device.page.getByRole('alert')).toBeHidden();
}

async function createRefusedCustomerWithOrder(device, t) {
  await device.setAirplaneMode(true);
  await device.openTab('customers');
  await pressButton(device, t('customers:list.add'));
  await fillInputs(device, { [t('customers:form.name')]: 'Neuer Hof', [t('customers:form.town')]: 'Talstadt' });
  await pressButton(device, t('actions.save'));
  await device.openTab('orders');
  await pressButton(device, t('orders:newOrder'));
  await pickOption(device, t('orders:customer'), 'Neuer Hof');
  await pickOption(device, t('orders:task'), baling.name);
  await pressButton(device, t('orders:form.create'));
  await expectText(device, t('orders:detail.noEntries'));
  const refusal = { status: 403, json: { code: 'forbidden', message: 'refused by the test' } };
  await device.page.route('**/sync/push', (route) => route.fulfill(refusal));
  await device.setAirplaneMode(false);
  await openSyncStatus(device, t);
  await expectText(device, t('errors:forbidden'));
}

async function acceptEntryOffline(device, t) {
  await device.setAirplaneMode(true);
  await device.openTab('orders');
  await pressButton(device, t('orders:reviewCard.newest', { timeAgo: '' }));
  await pressButton(device, customer.name);
  await device.page.getByRole('button', { name: t('review:accept.label'), exact: true }).click();
}

test('pending and delivered work with a photo', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany(records)).worker });
  await editEntryOffline(device, t);
  await attachPhoto(device, t);
  await captureScreen(device, 'WorkEntry', 'photo');
  await pressButton(device, t('photos:position', { number: 1, total: 1 }));
  await captureScreen(device, 'PhotoViewer', 'default');
  await pressButton(device, t('photos:remove'));
  await captureScreen(device, 'PhotoViewer', 'remove-question');
  await pressButton(device, t('actions.cancel'));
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

  await pressButton(device, t('discard.confirm'));
  await captureScreen(device, 'BlockedItem', 'discard-question');
});

test('an entry changed elsewhere before its acceptance arrived', async ({ openDevice, seedCompany, t }) => {
  const company = await seedCompany(records);
  const device = await openDevice({ session: company.owner });
  await acceptEntryOffline(device, t);
  await changeInOffice(company, (office) => office.upsert('workEntries', workEntry.id, { areaHa: '5.5' }));

  await openBlockedItem(device, t, t('sync:conflict.acceptance_outdated.summary'));

  await captureScreen(device, 'BlockedItem', 'acceptance-outdated');
});

test("an order's task changed before an acceptance arrived", async ({ openDevice, seedCompany, t }) => {
  const otherTask = buildTaskTemplate();
  const company = await seedCompany({ ...records, taskTemplates: [baling, otherTask] });
  const device = await openDevice({ session: company.owner });
  await acceptEntryOffline(device, t);
  await changeInOffice(company, (office) => office.upsert('orders', order.id, { taskTemplateId: otherTask.id }));
  await openBlockedItem(device, t, t('errors:order_task_changed'));
  await captureScreen(device, 'BlockedItem', 'order-task-changed');

  await pressButton(device, t('sync:failed.reviewAgain'));
  await expectText(device, t('review:notices.syncProblem'));
  await captureScreen(device, 'ReviewDetail', 'sync-problem');
});

test('a refused customer that an order depends on', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany(records)).owner });
  await createRefusedCustomerWithOrder(device, t);
  await captureScreen(device, 'SyncStatus', 'failed');

  await pressButton(device, 'Neuer Hof', t('errors:forbidden'));
  await pressButton(device, t('discard.confirm'));
  await captureScreen(device, 'BlockedItem', 'discard-children-question');

  await pressButton(device, t('sync:discardItem.moveChildren'));
  await captureScreen(device, 'BlockedItem', 'new-parent-picker');
});

test('a refused customer that is the only one', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany({ taskTemplates: [baling] })).owner });
  await createRefusedCustomerWithOrder(device, t);
  await pressButton(device, 'Neuer Hof', t('errors:forbidden'));
  await pressButton(device, t('discard.confirm'));

  await pressButton(device, t('sync:discardItem.moveChildren'));

  await expectText(device, t('sync:discardItem.noParents'));
  await expect(device.page.getByRole('alert')).toBeHidden();
  await captureScreen(device, 'BlockedItem', 'no-new-parents');
});

test('a customer deleted here and changed elsewhere', async ({ openDevice, seedCompany, t }) => {
  const company = await seedCompany({ customers: [customer] });
  const device = await openDevice({ session: company.owner });
  await device.setAirplaneMode(true);
  await device.openTab('customers');
  await pressButton(device, customer.name);
  await pressButton(device, t('actions.delete'));
  await device.page.getByTestId('confirm-button').click();
  await changeInOffice(company, (office) => office.upsert('customers', customer.id, { phone: '0171 3920 042' }));

  await openBlockedItem(device, t, t('sync:conflict.i_deleted.summary'));

  await captureScreen(device, 'BlockedItem', 'changed-elsewhere');
});

test('a customer deleted elsewhere while it is open', async ({ openDevice, seedCompany, t }) => {
  const company = await seedCompany({ customers: [customer] });
  const device = await openDevice({ session: company.owner });
  await device.openTab('customers');
  await pressButton(device, customer.name);

  await changeInOffice(company, (office) => office.remove('customers', customer.id));

  await expect(device.page.getByText(t('missingRecord.title'))).toBeVisible();
  await captureScreen(device, 'CustomerDetail', 'missing');
});

test('a photo that is slow to download, then fails', async ({ openDevice, seedCompany, t }) => {
  const photoEntry = { ...workEntry, photoIds: [randomUUID()] };
  const { worker } = await seedCompany(buildRecordingWorkspace({ workEntries: [photoEntry] }));
  const device = await openDevice({ session: worker });
  await device.page.route('**/media/*', () => {});
  await device.openTab('record');
  await pressButton(device, customer.name, t('record:states.received'));
  const thumbnail = device.page.getByRole('button', { name: t('photos:position', { number: 1, total: 1 }) });
  await thumbnail.scrollIntoViewIfNeeded();
  await captureScreen(device, 'WorkEntry', 'photo-loading', WHOLE_ENTRY);
  await thumbnail.click();
  await captureScreen(device, 'PhotoViewer', 'loading');

  await device.page.unrouteAll();

  await expect(device.page.getByText(t('photos:unavailableMessage'))).toBeVisible();
  await captureScreen(device, 'PhotoViewer', 'unavailable');

  await pressButton(device, t('actions.back'));
  await expect(thumbnail).toContainText(t('photos:unavailable'));
  await captureScreen(device, 'WorkEntry', 'photo-unavailable', WHOLE_ENTRY);
});

test('a first sync that has not ended', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany(records)).worker });
  await device.page.route('**/sync/pull*', () => {});
  const damage = { keyPart: 'syncState', searchText: '"lastSyncAt":', replacement: '"lastSyncAt":null,"unused":' };
  await restartWithDamagedValues(device, damage);

  await openSyncStatus(device, t);

  await expectText(device, t('sync:summary.syncing.message'));
  await captureScreen(device, 'SyncStatus', 'syncing');
});

test('synced drafts', async ({ openDevice, seedCompany, t }) => {
  const { worker } = await seedCompany({ ...records, workEntries: [buildWorkerEntry(), buildWorkerEntry()] });
  const device = await openDevice({ session: worker });

  await openSyncStatus(device, t);

  await expectText(device, t('sync:drafts.message', { count: 2 }));
  await captureScreen(device, 'SyncStatus', 'drafts');
});
