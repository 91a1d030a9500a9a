import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';
import { editCustomer, openSyncStatus, waitUntilSynced } from '@tests/support/browser/syncActions';
import { buildCustomer } from '@tests/support/factories';

test('two devices edit one phone number offline, and "Keep mine" wins on both', async ({
  openDevice,
  seedCompany,
  t,
}) => {
  const customer = buildCustomer({ phone: '0100 100' });
  const company = await seedCompany({ customers: [customer] });
  const firstPhone = await openDevice({ session: company.owner });
  const secondPhone = await openDevice({ session: company.owner });
  await firstPhone.setAirplaneMode(true);
  await secondPhone.setAirplaneMode(true);
  await editCustomer(firstPhone, t, customer.name, { phone: '0100 200' });
  await editCustomer(secondPhone, t, customer.name, { phone: '0100 300' });

  await firstPhone.setAirplaneMode(false);
  await firstPhone.openTab('more');
  await waitUntilSynced(firstPhone, t);
  await secondPhone.setAirplaneMode(false);
  await openSyncStatus(secondPhone, t);
  await pressButton(secondPhone, 'Changed twice: Phone');
  await pressButton(secondPhone, 'Keep mine');

  await firstPhone.openTab('customers');
  await expect(firstPhone.page.getByText('0100 300')).toBeVisible();
});
