import { screen, waitFor } from '@testing-library/react-native';

import { buildCustomer, buildOrder } from '@tests/support/factories';
import { renderRecordTab } from '@tests/support/recordingSteps';
import { baling, customer, millField, order, owner } from '@tests/support/recordingWorkspace';
import { navigateTo } from '@tests/support/renderApp';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

test('creates the order from a customer and a task', async () => {
  const { server } = await renderRecordTab({ orders: [] });
  await pressText('New record');

  await pressLabel('Customer: Choose');
  await pressText('Hof Birkenweg');
  await pressLabel('Task: Choose');
  await pressText('Baling');
  await pressText('Start');

  expect(await screen.findByText('Stop all')).toBeOnTheScreen();
  await waitFor(() => expect(server.listRecords('orders')).toMatchObject([{ taskTemplateId: baling.id }]));
});

test('searches the open orders', async () => {
  const mill = buildCustomer({ name: 'Ölmühle Weiher' });
  const millOrder = buildOrder({ customerId: mill.id, taskTemplateId: baling.id });
  await renderRecordTab({ customers: [customer, mill], orders: [order, millOrder] });
  await pressText('New record');

  await typeText('Search', 'oelm');

  expect(screen.getByText('Ölmühle Weiher')).toBeOnTheScreen();
  expect(screen.queryByText('Hof Birkenweg')).toBeNull();
});

test('prefills only the field that it was opened for', async () => {
  await renderRecordTab();
  await navigateTo('NewRecord', { customerId: customer.id, fieldId: millField.id });

  await pressText('Enter by hand');

  expect(await screen.findByLabelText('Area worked')).toHaveDisplayValue('4');
});

test('asks whom to start when the user has no staff record and the task no machine', async () => {
  await renderRecordTab({ taskTemplates: [{ ...baling, defaultMachineIds: [] }] }, owner);
  await pressText('New record');
  await pressText('Start');
  await screen.findByText(/your login has no staff record/);

  await pressText('Round baler');

  expect(await screen.findByLabelText('Stop Round baler')).toBeOnTheScreen();
});
