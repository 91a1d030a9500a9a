import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';
import { attachPhoto } from '@tests/support/browser/syncActions';
import { buildRecordingWorkspace } from '@tests/support/recordingWorkspace';

test('the owner sees an offline photo, returns the entry and accepts the correction', async ({
  openDevice,
  seedCompany,
  t,
}) => {
  const company = await seedCompany(buildRecordingWorkspace());
  const phone = await openDevice({ session: company.worker });
  const ownerPhone = await openDevice({ session: company.owner });
  const quantityInput = phone.page.getByRole('textbox', { name: 'Quantity of Hay bales' });

  await test.step('the worker submits an entry with a photo offline, and restarts', async () => {
    await phone.setAirplaneMode(true);
    await phone.openTab('record');
    await pressButton(phone, 'New record');
    await pressButton(phone, 'Enter by hand');
    await quantityInput.fill('840');
    await attachPhoto(phone, t);
    await pressButton(phone, 'Submit');
    await expect(phone.page.getByText('Entry submitted')).toBeVisible();
    await phone.restart();
    await phone.openTab('record');
    await phone.setAirplaneMode(false);
  });

  await test.step('the owner sees the photo', async () => {
    await ownerPhone.openTab('orders');
    await pressButton(ownerPhone, '1 entry to review');
    await pressButton(ownerPhone, 'Hof Birkenweg');
    const photo = ownerPhone.page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img');
    await expect(photo).toHaveJSProperty('naturalWidth', 1024);
  });

  await test.step('the owner returns the entry with a note', async () => {
    await pressButton(ownerPhone, 'Return with a note');
    await ownerPhone.page.getByRole('textbox', { name: 'What needs to change?' }).fill('Was it 84 bales?');
    await pressButton(ownerPhone, 'Return entry');
  });

  await test.step('the worker corrects it', async () => {
    await pressButton(phone, 'Hof Birkenweg', 'Returned');
    await expect(phone.page.getByText('Was it 84 bales?')).toBeVisible();
    await quantityInput.fill('84');
    await pressButton(phone, 'Submit');
  });

  await test.step('the owner accepts the correction, and the worker sees that', async () => {
    await pressButton(ownerPhone, 'Hof Birkenweg', '€672.00');
    await ownerPhone.page.getByRole('button', { name: 'Accept', exact: true }).click();
    await expect(phone.page.getByRole('button', { name: 'Accepted' })).toBeVisible();
  });
});
