import { pressButton } from '@tests/support/browser/buttons';
import { expectText } from '@tests/support/browser/expectText';
import { test } from '@tests/support/browser/fixtures';
import { fillInputs } from '@tests/support/browser/inputs';
import { failNextWrite, restartWithDamagedValues } from '@tests/support/browser/storageFaults';
import { editCustomer, openSyncStatus } from '@tests/support/browser/syncActions';
import { buildRecordingWorkspace, customer } from '@tests/support/recordingWorkspace';

import { captureScreen } from './captureScreen';

const DAMAGED_BOUNDARY = { keyPart: ':fields:', searchText: '"boundary":"', replacement: '"boundary":"damaged' };

async function openWithPendingChange({ openDevice, seedCompany, t }, options) {
  const device = await openDevice({ session: (await seedCompany(buildRecordingWorkspace())).owner, ...options });
  await device.setAirplaneMode(true);
  await editCustomer(device, t, customer.name, { phone: '0171 3920 011' });
  return device;
}

test('a screen that fails to render', async ({ openDevice, seedCompany, t }) => {
  const device = await openWithPendingChange({ openDevice, seedCompany, t }, { expectedErrorPattern: /SyntaxError/ });

  await restartWithDamagedValues(device, DAMAGED_BOUNDARY);

  await expectText(device, t('crash.unsent', { count: 1 }));
  await captureScreen(device, 'Crash', 'unsent-change');
});

test('unreadable storage', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });

  await restartWithDamagedValues(device, { keyPart: ':customers:', searchText: '[', replacement: 'damaged' });

  await expectText(device, t('auth:openFailure.title'));
  await captureScreen(device, 'OpenFailure', 'unreadable');
});

test('storage of a newer app version', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });

  await restartWithDamagedValues(device, { keyPart: 'formatVersion', searchText: '1', replacement: '999' });

  await expectText(device, t('errors:storage_format_unsupported'));
  await captureScreen(device, 'OpenFailure', 'newer-format');
});

test('a form that cannot be saved', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  await device.openTab('customers');
  await pressButton(device, t('customers:list.add'));
  await fillInputs(device, { [t('customers:form.name')]: 'Neuer Hof', [t('customers:form.town')]: 'Talstadt' });
  await failNextWrite(device);

  await pressButton(device, t('actions.save'));

  await expectText(device, t('errors:storage_write_failed'));
  await captureScreen(device, 'CustomerEdit', 'save-failed');
});

test('a server that is slow, then fails', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany(buildRecordingWorkspace())).owner });
  const firstPush = new Promise((resolve) => device.page.route('**/sync/push', resolve));
  await editCustomer(device, t, customer.name, { phone: '0171 3920 011' });
  await openSyncStatus(device, t);
  await expectText(device, t('sync:summary.pending.title'));
  await captureScreen(device, 'SyncStatus', 'pending');

  const failPush = (route) => route.fulfill({ status: 503 });
  await device.page.route('**/sync/push', failPush);
  await failPush(await firstPush);

  await expectText(device, t('sync:summary.unreachable.title'));
  await captureScreen(device, 'SyncStatus', 'unreachable');
});

test('an expired session', async ({ openDevice, seedCompany, t }) => {
  const device = await openWithPendingChange({ openDevice, seedCompany, t });
  const refusal = { status: 401, json: { code: 'invalid_token', message: 'refused by the test' } };
  await device.page.route(/\/(sync|auth)\/(push|pull|refresh)/, (route) => route.fulfill(refusal));

  await device.setAirplaneMode(false);

  await expectText(device, t('errors:session_expired'));
  await captureScreen(device, 'SignIn', 'session-expired');
});
