import { screen } from '@testing-library/react-native';

import { confirmQuestion } from '@tests/support/confirmQuestion';
import { buildCustomer } from '@tests/support/factories';
import { openTab, renderApp } from '@tests/support/renderApp';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

const FIRST_SAMPLE_CUSTOMER = 'Ackerbau Kranichmoor';

async function addSampleCustomer() {
  const app = await renderApp({ session: 'sample', records: { customers: [buildCustomer({ name: 'Real Farm' })] } });
  await openTab('Customers');
  await screen.findByText(FIRST_SAMPLE_CUSTOMER);
  await pressLabel('Add customer');
  await typeText('Name', 'Aaron Farm');
  await typeText('Town', 'Talstadt');
  await pressText('Save');
  await screen.findByText('Aaron Farm');
  return app;
}

async function leaveSample() {
  await pressText('Leave sample');
  await confirmQuestion();
}

test('no sample customer appears after leaving the sample and signing in', async () => {
  const app = await addSampleCustomer();

  await leaveSample();
  await app.signIn();
  await openTab('Customers');

  expect(await screen.findByText('Real Farm')).toBeOnTheScreen();
  expect(screen.getByText('1 customer')).toBeOnTheScreen();
});

test('entering the sample again shows none of the edits', async () => {
  await addSampleCustomer();

  await leaveSample();
  await pressText('Try sample data');
  await openTab('Customers');

  await screen.findByText(FIRST_SAMPLE_CUSTOMER);
  expect(screen.queryByText('Aaron Farm')).toBeNull();
});

test('sample mode makes no request', async () => {
  const { server } = await addSampleCustomer();

  for (const tabLabel of ['Orders', 'Record', 'More', 'Map']) {
    await openTab(tabLabel);
  }

  expect(server.requests).toEqual([]);
});
