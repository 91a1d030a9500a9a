import { expect, test } from '@tests/support/browser/fixtures';

import { captureScreen } from './captureScreen';

test('second office tab', async ({ openDevice, t }) => {
  const firstDevice = await openDevice({ session: 'signedOut', client: 'office' });
  await firstDevice.page.getByText(t('auth:welcome.tagline')).waitFor();

  const secondDevice = await firstDevice.duplicateBrowserTab();

  await expect(secondDevice.page.getByText(t('office:lock.waiting.title'))).toBeVisible();
  await captureScreen(secondDevice, 'LockStatus', 'waiting');
});

test('office client without HTTPS', async ({ openDevice, t }) => {
  const office = await openDevice({ session: 'signedOut', client: 'office' });
  await office.page.addInitScript(() => Object.defineProperty(window, 'isSecureContext', { value: false }));

  await office.restart();

  await expect(office.page.getByText(t('office:lock.unavailable.title'))).toBeVisible();
  await captureScreen(office, 'LockStatus', 'unavailable');
});
