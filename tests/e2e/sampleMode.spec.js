import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';
import { METRO_URL } from '@tests/support/browser/metro';

test('recording work in sample mode opens no connection', async ({ openDevice }) => {
  const phone = await openDevice({ session: 'signedOut' });
  const urls = [];
  phone.page.on('request', (request) => urls.push(request.url()));
  phone.page.on('websocket', (webSocket) => urls.push(webSocket.url()));

  await phone.enterSample();
  await pressButton(phone, 'New record here');
  await pressButton(phone, 'Submit');
  await pressButton(phone, 'Stop and submit');
  await expect(phone.page.getByText('Entry submitted')).toBeVisible();

  expect(urls.filter((url) => !url.includes(new URL(METRO_URL).host))).toEqual([]);
});
