import { pressButton } from '@tests/support/browser/buttons';
import { expectText } from '@tests/support/browser/expectText';
import { test } from '@tests/support/browser/fixtures';
import { pickOption } from '@tests/support/browser/inputs';
import { buildCustomer, buildOrder, buildTaskTemplate } from '@tests/support/factories';

import { captureScreen } from './captureScreen';

async function openOrderForm(openDevice, t, session) {
  const device = await openDevice({ session });
  await device.openTab('orders');
  await pressButton(device, t('orders:newOrder'));
  return device;
}

/** Opens a picker with the button buttonName, and captures it once it shows emptyTitle. */
async function captureEmptyPicker(device, buttonName, emptyTitle, ...captureArguments) {
  await pressButton(device, buttonName);
  await expectText(device, emptyTitle);
  await captureScreen(device, ...captureArguments);
}

test('no customers and no task templates', async ({ openDevice, seedCompany, t }) => {
  const device = await openOrderForm(openDevice, t, (await seedCompany({})).owner);
  await captureEmptyPicker(device, `${t('orders:customer')}:`, t('pickers.noCustomers'), 'OrderEdit', 'no-customers');

  await pressButton(device, t('actions.cancel'));
  await captureEmptyPicker(device, `${t('orders:task')}:`, t('pickers.noTasks'), 'OrderEdit', 'no-tasks');
});

test('a customer without fields', async ({ openDevice, seedCompany, t }) => {
  const customer = buildCustomer();
  const device = await openOrderForm(openDevice, t, (await seedCompany({ customers: [customer] })).owner);
  await pickOption(device, t('orders:customer'), customer.name);

  await captureEmptyPicker(device, `${t('orders:fields')}:`, t('pickers.noFields'), 'OrderEdit', 'no-fields');
});

test('no orders', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany({})).owner });
  await device.openTab('record');
  await pressButton(device, t('record:home.newRecord'));

  await device.page.getByRole('radio', { name: t('record:newRecord.existingOrder') }).click();

  await expectText(device, t('record:newRecord.noOrdersTitle'));
  await captureScreen(device, 'NewRecord', 'no-orders');
});

test('no machines for a task template', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany({})).owner });
  await device.openTab('more');
  await pressButton(device, t('more:links.TaskTemplateList'));
  await pressButton(device, t('masterData:taskTemplates.add'));
  const buttonName = `${t('masterData:inputs.defaultMachineIds')}:`;

  await captureEmptyPicker(device, buttonName, t('masterData:machines.empty'), 'TaskTemplateEdit', 'no-machines');
});

test('no staff, machines or products', async ({ openDevice, seedCompany, t }) => {
  const customer = buildCustomer();
  const taskTemplate = buildTaskTemplate();
  const orders = [buildOrder({ customerId: customer.id, taskTemplateId: taskTemplate.id })];
  const { owner } = await seedCompany({ customers: [customer], taskTemplates: [taskTemplate], orders });
  const device = await openDevice({ session: owner });
  await device.openTab('record');
  await pressButton(device, t('record:home.newRecord'));
  await device.page.getByRole('radio', { name: customer.name }).click();
  await pressButton(device, t('record:newRecord.enterByHand'));
  const noResourcesTitle = t('record:time.noResourcesTitle');
  await captureEmptyPicker(device, t('record:time.addResource'), noResourcesTitle, 'WorkEntry', 'no-resources');

  await pressButton(device, t('actions.cancel'));
  const noProductsTitle = t('record:quantities.noProductsTitle');
  await captureEmptyPicker(device, t('record:quantities.consumable.add'), noProductsTitle, 'WorkEntry', 'no-products');
});
