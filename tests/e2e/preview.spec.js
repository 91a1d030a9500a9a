import { expect, test } from '@tests/support/browser/fixtures';

/** Returns an array that collects the URL of each HTTP request that page sends to apiUrl from now on. */
function collectApiRequestUrls(page, apiUrl) {
  const requestUrls = [];
  page.on('request', (request) => request.url().startsWith(apiUrl) && requestUrls.push(request.url()));
  return requestUrls;
}

test('the preview controls keep their values after a reload', async ({ openDevice }) => {
  const { page, restart } = await openDevice({ session: 'signedOut', pageUrl: '/preview.html' });
  await page.getByLabel('Airplane mode').check();
  await page.getByLabel('Denied').check();
  await page.getByLabel('Latitude').fill('48');
  await page.getByLabel('Walk north').click();

  await restart();

  await expect(page.getByLabel('Airplane mode')).toBeChecked();
  await expect(page.getByLabel('Denied')).toBeChecked();
  await expect(page.getByLabel('Latitude')).toHaveValue('48.000100');
});

test('a phone that restarts in airplane mode sends no request', async ({ openDevice, seedCompany }) => {
  const { owner } = await seedCompany({});
  const phone = await openDevice({ session: owner });
  await phone.setAirplaneMode(true);
  const requestUrls = collectApiRequestUrls(phone.page, owner.apiUrl);

  await phone.restart();
  await phone.openTab('more');

  expect(requestUrls).toEqual([]);
});

test('airplane mode closes the event socket', async ({ openDevice, seedCompany }) => {
  const { owner } = await seedCompany({});
  const phone = await openDevice({ session: 'signedOut', apiUrl: owner.apiUrl });
  const socketEvent = phone.page.waitForEvent('websocket');
  await phone.signIn(owner);
  const socket = await socketEvent;
  expect(socket.isClosed()).toBe(false);

  await phone.setAirplaneMode(true);

  await expect.poll(() => socket.isClosed()).toBe(true);
});
