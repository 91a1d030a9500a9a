import { expect, test } from '@tests/support/browser/fixtures';

test('a second office tab shows a notice instead of the app', async ({ openDevice, t }) => {
  const firstDevice = await openDevice({ session: 'sample', client: 'office' });

  const { page } = await firstDevice.duplicateBrowserTab();

  await expect(page.getByText(t('office:lock.waiting.title'))).toBeVisible();
  await expect(page.getByRole('tablist')).toBeHidden();
});

test('a second office tab continues the session when the first closes', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany();
  const firstDevice = await openDevice({ session: owner, client: 'office' });
  const { page } = await firstDevice.duplicateBrowserTab();
  await page.getByText(t('office:lock.waiting.title')).waitFor();

  await firstDevice.page.close();

  await expect(page.getByRole('tab', { name: t('tabs.More') })).toBeVisible();
});
