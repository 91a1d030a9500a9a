import { buildCustomerWorkspace, listVisibleCustomerNames } from '@tests/support/customerWorkspace';
import { openTab, renderApp } from '@tests/support/renderApp';
import { pressLabel, pressText } from '@tests/support/userEvents';

test('the activity filter "Baling" lists only the customers with baling orders', async () => {
  await renderApp({ records: buildCustomerWorkspace() });
  await openTab('Customers');

  await pressText('Activity');
  await pressLabel('Baling, 2 customers');
  await pressText('Show 2 customers');

  expect(listVisibleCustomerNames()).toEqual(['Biohof Sonnenhang', 'Hof Birkenweg']);
});
