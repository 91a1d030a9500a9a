import { pressButton } from '@tests/support/browser/buttons';
import { expectText } from '@tests/support/browser/expectText';
import { test } from '@tests/support/browser/fixtures';
import { fillInputs } from '@tests/support/browser/inputs';
import { editCustomer } from '@tests/support/browser/syncActions';
import { buildCustomer, buildField, buildTaskTemplate } from '@tests/support/factories';
import { baling, buildRecordingWorkspace, customer, order } from '@tests/support/recordingWorkspace';

import { captureScreen } from './captureScreen';

/** Presses the button with buttonName, captures the dialog that it opens, and dismisses that dialog. */
async function captureConfirmation(device, buttonName, routeName, stateName) {
  await pressButton(device, buttonName);
  await device.page.getByTestId('confirm-button').waitFor();
  await captureScreen(device, routeName, stateName);
  await device.page.getByTestId('cancel-button').click();
}

test('leaving the sample', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  await device.openTab('more');

  await captureConfirmation(device, t('sample.leave'), 'More', 'leave-sample-question');
});

test('discarding a form', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  await device.openTab('customers');
  await pressButton(device, t('customers:list.add'));
  await fillInputs(device, { [t('customers:form.name')]: 'Neuer Hof' });

  await captureConfirmation(device, t('actions.back'), 'CustomerEdit', 'discard-question');
});

test('signing out', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany(buildRecordingWorkspace())).owner });
  await device.openTab('more');
  await captureConfirmation(device, t('auth:signOut.action'), 'More', 'sign-out-question');

  await device.setAirplaneMode(true);
  await editCustomer(device, t, customer.name, { phone: '0171 3920 011' });
  await device.openTab('more');
  await captureConfirmation(device, t('auth:signOut.action'), 'More', 'sign-out-unsent-question');
});

test('deleting a customer and a field', async ({ openDevice, seedCompany, t }) => {
  const unusedCustomer = buildCustomer();
  const field = buildField({ customerId: unusedCustomer.id });
  const { owner } = await seedCompany({ customers: [unusedCustomer], fields: [field] });
  const device = await openDevice({ session: owner });
  await device.openTab('customers');
  await pressButton(device, unusedCustomer.name);
  await captureConfirmation(device, t('actions.delete'), 'CustomerDetail', 'delete-question');

  await pressButton(device, t('customers:detail.editField', field));
  await captureConfirmation(device, t('map:field.delete'), 'FieldEdit', 'delete-question');
});

test('deleting an order', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany(buildRecordingWorkspace())).owner });
  await device.openTab('orders');
  await pressButton(device, customer.name);

  await captureConfirmation(device, t('orders:delete.label'), 'OrderDetail', 'delete-question');
});

test('a worker finishes an order', async ({ openDevice, seedCompany, t }) => {
  const { worker } = await seedCompany(buildRecordingWorkspace({ orders: [{ ...order, status: 'in_progress' }] }));
  const device = await openDevice({ session: worker });
  await device.openTab('orders');
  await pressButton(device, customer.name);

  await captureConfirmation(device, t('orders:steps.done'), 'OrderDetail', 'finish-question');
});

test('reverting an invoice', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  await device.openTab('orders');
  await pressButton(device, `${t('orders:status.invoiced')}:`);
  await pressButton(device, t('orders:status.invoiced'), '€');
  const buttonName = t('orders:steps.back', { status: t('orders:status.done') });

  await captureConfirmation(device, buttonName, 'OrderDetail', 'undo-invoice-question');
});

test('repricing a task template with a copy', async ({ openDevice, seedCompany, t }) => {
  const copy = buildTaskTemplate({ name: 'Straw', unitBasis: 'piece', origin: 'phone', parentId: baling.id });
  const { owner } = await seedCompany(buildRecordingWorkspace({ taskTemplates: [baling, copy] }));
  const device = await openDevice({ session: owner });
  await device.openTab('more');
  await pressButton(device, t('more:links.TaskTemplateList'));
  await pressButton(device, new RegExp(`^${baling.name}`));
  await pressButton(device, t('actions.edit'));
  await expectText(device, t('masterData:inputs.pricePerUnit'));
  await device.page.getByRole('textbox', { name: t('masterData:inputs.pricePerUnit') }).fill('9');

  await captureConfirmation(device, t('actions.save'), 'TaskTemplateEdit', 'reprice-question');
});
