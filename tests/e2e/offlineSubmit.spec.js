import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';
import { buildRecordingWorkspace } from '@tests/support/recordingWorkspace';
import { replaceIds } from '@tests/support/replaceIds';

async function recordStaffTime(phone) {
  await pressButton(phone, 'New record');
  await pressButton(phone, 'Enter by hand');
  await pressButton(phone, 'Enter times for Driver 1');
  await pressButton(phone, 'From:');
  await phone.confirmDateTimePicker('08:00');
  await pressButton(phone, 'To:');
  await phone.confirmDateTimePicker('10:17');
  await phone.page.getByRole('textbox', { name: 'Pause' }).fill('12');
  await pressButton(phone, 'Save');
}

function findText({ page }, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('an entry submitted offline survives a restart and reaches the office once', async ({
  openDevice,
  seedCompany,
}) => {
  const company = await seedCompany(replaceIds(buildRecordingWorkspace()));
  const phone = await openDevice({ session: company.worker });
  const ownerPhone = await openDevice({ session: company.owner });

  await test.step('the worker submits in airplane mode', async () => {
    await phone.setAirplaneMode(true);
    await phone.openTab('record');
    await recordStaffTime(phone);
    await expect(findText(phone, '2 h 05 min')).toBeVisible();
    await pressButton(phone, 'Submit');
    await expect(findText(phone, 'Pending')).toBeVisible();
  });

  await test.step('the entry is still pending after a restart', async () => {
    await phone.restart();
    await phone.openTab('record');
    await expect(findText(phone, 'Pending')).toBeVisible();
  });

  await test.step('nothing is pending after reconnecting', async () => {
    await phone.setAirplaneMode(false);
    await expect(findText(phone, 'Received')).toBeVisible();
    await expect(findText(phone, 'Synced').last()).toBeVisible();
  });

  await test.step('the owner has the entry once, with the same minutes', async () => {
    await ownerPhone.openTab('orders');
    await pressButton(ownerPhone, '1 entry to review');
    await expect(ownerPhone.page.getByRole('button', { name: 'Hof Birkenweg' })).toHaveCount(1);
    await pressButton(ownerPhone, 'Hof Birkenweg');
    await expect(ownerPhone.page.getByTestId('price-breakdown')).toContainText('2 h 05 min');
  });
});
