import { screen } from '@testing-library/react-native';

import { openTab, renderApp } from '@tests/support/renderApp';
import { pressText, typeText } from '@tests/support/userEvents';

async function openEmptyCustomerList() {
  await renderApp({ session: 'owner' });
  await openTab('Customers');
}

test('a new owner sees the empty state and the add button', async () => {
  await openEmptyCustomerList();

  expect(screen.getByText('Add your first customer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add customer' })).toBeEnabled();
});

test('an added customer appears in the list', async () => {
  await openEmptyCustomerList();

  await pressText('Add customer');
  await typeText('Name', 'Hof Birkenweg, Talstadt');
  await typeText('Town', 'Talstadt');
  await pressText('Save');

  expect(await screen.findByText('1 customer')).toBeOnTheScreen();
  expect(screen.getByText('Hof Birkenweg, Talstadt')).toBeOnTheScreen();
});
