import { convertToCalendarDate } from '@domain/calendarDates';
import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';
import {
  buildCustomer,
  buildField,
  buildMembership,
  buildOrder,
  buildTaskTemplate,
  buildWorkEntry,
} from '@tests/support/factories';

import { captureScreen } from './captureScreen';

const BALING_OPTION = /^(Baling|Pressen),/;
const SHOW_CUSTOMERS_BUTTON = /^(Show \d+ customers|\d+ Kunden zeigen)$/;

async function openCustomerList(openDevice, options) {
  const device = await openDevice({ session: 'sample', ...options });
  await device.openTab('customers');
  return device;
}

async function openCustomer(device, t, name) {
  await device.page.getByPlaceholder(t('customers:list.searchPlaceholder')).fill(name);
  await pressButton(device, new RegExp(`^${name}`));
}

function buildOversizedRecords() {
  const membership = buildMembership();
  const customer = buildCustomer({
    name: 'Landwirtschaftliche Erzeugergemeinschaft Oberes Talstädter Wiesenland eG',
    contactName: 'Anna-Katharina Lüders-Hinrichs von der Oberau',
    phone: '+49 171 3920 011',
    email: 'geschaeftsfuehrung@erzeugergemeinschaft-wiesenland.example',
    street: 'Bürgermeister-Wilkens-Straße 128a',
    town: 'Talstadt an der Oberen Lindenau',
  });
  const field = buildField({ customerId: customer.id, name: 'Großer Schlag hinter der alten Windmühle, Nordhälfte' });
  const taskTemplate = buildTaskTemplate({ name: 'Gülleausbringung mit Schleppschuhverteiler', pricePerUnit: '1250' });
  const order = buildOrder({ customerId: customer.id, taskTemplateId: taskTemplate.id, status: 'in_progress' });
  const date = convertToCalendarDate(new Date());
  return {
    memberships: [membership],
    customers: [customer],
    fields: [field],
    taskTemplates: [taskTemplate],
    orders: [order],
    workEntries: [
      buildWorkEntry({ orderId: order.id, createdBy: membership.userId, status: 'submitted', areaHa: '9876.54', date }),
    ],
  };
}

test('filtering the list', async ({ openDevice, t }) => {
  const device = await openCustomerList(openDevice);
  const { page } = device;
  await captureScreen(device, 'CustomerList', 'default');

  await pressButton(device, t('customers:filters.title'));
  await page.getByRole('checkbox', { name: BALING_OPTION }).click();
  await page.getByRole('radio', { name: t('customers:filters.modes.town'), exact: true }).click();
  await page.getByRole('radio', { name: 'Talstadt' }).click();
  await captureScreen(device, 'CustomerList', 'sheet-town');

  await page.getByRole('radio', { name: t('customers:filters.modes.radius') }).click();
  await captureScreen(device, 'CustomerList', 'sheet-radius');

  await pressButton(device, SHOW_CUSTOMERS_BUTTON);
  await captureScreen(device, 'CustomerList', 'filtered');
});

test('an archived customer', async ({ openDevice, t }) => {
  const device = await openCustomerList(openDevice);

  await device.page.getByPlaceholder(t('customers:list.searchPlaceholder')).fill('Ziegelei');
  await expect(device.page.getByText(t('customers:emptyResult.title'))).toBeVisible();
  await captureScreen(device, 'CustomerList', 'no-matches');

  await pressButton(device, t('customers:list.showArchived', { count: 1 }));
  await captureScreen(device, 'CustomerList', 'archived');

  await pressButton(device, /^Alte Ziegelei/);
  await captureScreen(device, 'CustomerDetail', 'archived');
});

test('location denied', async ({ openDevice, t }) => {
  const device = await openCustomerList(openDevice, { settings: { locationPermission: 'denied' } });

  await pressButton(device, t('customers:filters.title'));

  await captureScreen(device, 'CustomerList', 'location-denied');
});

test('the customer file and its form', async ({ openDevice, t }) => {
  const device = await openCustomerList(openDevice);
  await openCustomer(device, t, 'Hof Birkenweg');
  await captureScreen(device, 'CustomerDetail', 'default', { height: 1720 });

  await pressButton(device, t('actions.delete'));
  await captureScreen(device, 'CustomerDetail', 'archive-instead');

  await pressButton(device, t('actions.cancel'));
  await pressButton(device, t('customers:detail.edit'));
  await captureScreen(device, 'CustomerEdit', 'existing', { height: 1300 });
});

test('adding a customer', async ({ openDevice, t }) => {
  const device = await openCustomerList(openDevice);
  const fillInput = (attribute, text) =>
    device.page.getByRole('textbox', { name: t(`customers:form.${attribute}`), exact: true }).fill(text);
  await pressButton(device, t('customers:list.add'));
  await captureScreen(device, 'CustomerEdit', 'new');

  await pressButton(device, t('actions.save'));
  await captureScreen(device, 'CustomerEdit', 'invalid');

  await fillInput('name', 'Neuer Hof');
  await fillInput('town', 'Talstadt');
  await pressButton(device, t('actions.save'));
  await pressButton(device, t('customers:form.open'));
  await expect(device.page.getByText(t('customers:detail.noOrders'))).toBeVisible();
  await captureScreen(device, 'CustomerDetail', 'empty');
});

test('the office layout', async ({ openDevice, t }) => {
  const device = await openCustomerList(openDevice, { client: 'office' });
  await pressButton(device, /^Agrar Eichenfeld/);
  await captureScreen(device, 'CustomerDetail', 'office');

  await pressButton(device, t('customers:detail.edit'));
  await captureScreen(device, 'CustomerEdit', 'office');

  await pressButton(device, t('customers:filters.title'));
  await captureScreen(device, 'CustomerList', 'office-filter');
});

for (const role of ['owner', 'worker']) {
  test(`signed in: first run as ${role}`, async ({ openDevice, seedCompany }) => {
    const company = await seedCompany({ memberships: [buildMembership(), buildMembership({ role: 'worker' })] });

    const device = await openCustomerList(openDevice, { session: company[role] });

    await captureScreen(device, 'CustomerList', `first-run-${role}`);
  });
}

test('signed in: a worker with no connection and no GPS fix', async ({ openDevice, seedCompany, t }) => {
  const { worker } = await seedCompany();
  const device = await openCustomerList(openDevice, { session: worker, settings: { hasGpsSignal: false } });
  await device.setAirplaneMode(true);

  await pressButton(device, t('customers:filters.nearMe'));
  await captureScreen(device, 'CustomerList', 'waiting-for-fix');

  await openCustomer(device, t, 'Hof Ahornallee');
  await captureScreen(device, 'CustomerDetail', 'read-only');
});

test('signed in: long names and large amounts', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany(buildOversizedRecords());
  const device = await openCustomerList(openDevice, { session: owner });
  await captureScreen(device, 'CustomerList', 'long-names');

  await openCustomer(device, t, 'Landwirtschaftliche');
  await captureScreen(device, 'CustomerDetail', 'long-names', { height: 1300 });
});
