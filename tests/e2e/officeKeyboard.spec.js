import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';
import { buildRecordingWorkspace } from '@tests/support/recordingWorkspace';

async function openCustomerPicker({ openDevice, seedCompany }) {
  const { owner } = await seedCompany(buildRecordingWorkspace());
  const office = await openDevice({ session: owner, client: 'office' });
  await office.openTab('orders');
  await pressButton(office, 'New order');
  await pressButton(office, 'Customer:');
  await expect(office.page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  return office.page;
}

test('typing and Enter pick the only match', async ({ openDevice, seedCompany }) => {
  const page = await openCustomerPicker({ openDevice, seedCompany });

  await page.keyboard.type('birken');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: 'Customer: Hof Birkenweg' })).toBeVisible();
});

test('Escape closes a dialog', async ({ openDevice, seedCompany }) => {
  const page = await openCustomerPicker({ openDevice, seedCompany });

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});
