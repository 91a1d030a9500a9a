import { pressButton } from '@tests/support/browser/buttons';
import { expectText } from '@tests/support/browser/expectText';
import { expect, test } from '@tests/support/browser/fixtures';
import { editCustomer } from '@tests/support/browser/syncActions';
import { customer } from '@tests/support/recordingWorkspace';

import { captureScreen } from './captureScreen';

async function addSecondMembership(route) {
  const response = await route.fetch();
  const json = await response.json();
  json.memberships.push({ id: 'second', companyId: 'second', companyName: 'Oberau Machinery Ring', role: 'worker' });
  await route.fulfill({ response, json });
}

for (const client of ['phone', 'office']) {
  test(`welcome on the ${client} client`, async ({ openDevice, apiServer, t }) => {
    const device = await openDevice({ session: 'signedOut', client, apiUrl: apiServer.apiUrl });
    await expect(device.page.getByText(t('auth:welcome.tagline'))).toBeVisible();
    await captureScreen(device, 'Welcome', client);

    await pressButton(device, t('auth:signIn.title'));

    await captureScreen(device, 'SignIn', client);
  });
}

test('from sign-in to the first download', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany({});
  const device = await openDevice({ session: 'signedOut', apiUrl: owner.apiUrl });
  const { page } = device;
  await pressButton(device, t('auth:signIn.title'));

  await device.submitSignIn({ ...owner, password: 'wrong password' });
  await expect(page.getByText(t('errors:invalid_credentials'))).toBeVisible();
  await captureScreen(device, 'SignIn', 'wrong-password');

  await page.route('**/auth/login', addSecondMembership);
  await device.submitSignIn(owner);
  await expect(page.getByText(t('auth:companyChoice.message'))).toBeVisible();
  await captureScreen(device, 'CompanyChoice', 'default');

  // The pull is never answered, so the download stays on the screen.
  await page.route('**/sync/pull*', () => {});
  await page.getByRole('radio').first().click();
  await expect(page.getByText(t('auth:download.title'))).toBeVisible();
  await captureScreen(device, 'Download', 'progress');

  await device.setAirplaneMode(true);
  await device.restart();
  await expect(page.getByText(t('auth:download.interrupted'))).toBeVisible();
  await captureScreen(device, 'Download', 'interrupted');
  await pressButton(device, t('more:links.CompanySwitch'));
  await captureScreen(device, 'CompanySwitch', 'default');
});

test('switching the company with unsent work', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany({ customers: [customer] });
  const device = await openDevice({ session: 'signedOut', apiUrl: owner.apiUrl });
  await device.page.route(/\/(auth\/login|me)$/, addSecondMembership);
  await pressButton(device, t('auth:signIn.title'));
  await device.submitSignIn(owner);
  await device.page.getByRole('radio').first().click();
  await device.openTab('customers');
  await device.setAirplaneMode(true);
  await editCustomer(device, t, customer.name, { phone: '0171 3920 011' });

  await device.openTab('more');
  await pressButton(device, t('more:links.CompanySwitch'));

  await expectText(device, t('more:companySwitch.unsent', { count: 1 }));
  await captureScreen(device, 'CompanySwitch', 'unsent');
});
