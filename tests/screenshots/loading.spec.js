import { pressButton } from '@tests/support/browser/buttons';
import { expectText } from '@tests/support/browser/expectText';
import { test } from '@tests/support/browser/fixtures';
import { restartWithStalledWorkEntries } from '@tests/support/browser/storageFaults';

import { captureScreen } from './captureScreen';

async function captureLoadingState(device, t, routeName, options) {
  await expectText(device, t('loading'));
  await captureScreen(device, routeName, 'loading', options);
}

test('screens that wait for the work entries', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  await restartWithStalledWorkEntries(device);

  await device.openTab('record');
  await captureLoadingState(device, t, 'RecordHome');

  await device.openTab('orders');
  await captureScreen(device, 'OrderList', 'loading');
  await pressButton(device, 'Milchhof Lindenau');
  await captureLoadingState(device, t, 'OrderDetail');

  await device.openTab('customers');
  await pressButton(device, /^Agrar Eichenfeld/);
  await captureLoadingState(device, t, 'CustomerDetail', { height: 1300 });

  await device.openTab('more');
  await pressButton(device, t('reports:title'));
  await captureLoadingState(device, t, 'Reports');
});

test('the review list waits for the work entries', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample', client: 'office' });
  await restartWithStalledWorkEntries(device);

  await device.openTab('review');

  await captureLoadingState(device, t, 'ReviewList');
});

test('a sign-in that the server has not answered', async ({ openDevice, apiServer, t }) => {
  const device = await openDevice({ session: 'signedOut', apiUrl: apiServer.apiUrl });
  await device.page.route('**/auth/login', () => {});
  await pressButton(device, t('auth:signIn.title'));

  await device.submitSignIn({ email: 'anke@oberau.example', password: 'a long password' });

  await device.page.getByRole('progressbar').waitFor();
  await captureScreen(device, 'SignIn', 'submitting');
});

test('invitations that the server has not sent', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany({})).owner });
  await device.page.route('**/invitations', () => {});
  await device.openTab('more');

  await pressButton(device, t('more:links.Team'));

  await captureLoadingState(device, t, 'Team');
});
