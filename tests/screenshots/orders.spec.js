import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';
import { failNextWrite } from '@tests/support/browser/storageFaults';
import { buildRecordingWorkspace, customer } from '@tests/support/recordingWorkspace';

import { captureScreen } from './captureScreen';
import { buildExtremeOrderWorkspace, LONG_TASK_NAME, UNPRICED_TASK_NAME } from './extremeOrderWorkspace';

async function openOrders(openDevice, options) {
  const device = await openDevice(options);
  await device.openTab('orders');
  return device;
}

test('order list and detail', async ({ openDevice, t }) => {
  const device = await openOrders(openDevice, { session: 'sample' });
  await captureScreen(device, 'OrderList', 'default');

  await pressButton(device, `${t('orders:status.in_progress')}:`);
  await captureScreen(device, 'OrderList', 'filtered');

  await pressButton(device, 'Milchhof Lindenau');
  await captureScreen(device, 'OrderDetail', 'in-progress', { height: 1200 });
});

test('invoicing an order', async ({ openDevice, t }) => {
  const device = await openOrders(openDevice, { session: 'sample' });
  await pressButton(device, `${t('orders:status.invoiced')}:`);
  await pressButton(device, t('orders:status.invoiced'), '€');
  await expect(device.page.getByRole('button', { name: t('reports:export') })).toBeVisible();
  await captureScreen(device, 'OrderDetail', 'invoiced', { height: 1200 });

  await pressButton(device, t('orders:steps.back', { status: t('orders:status.done') }));
  await device.page.getByTestId('confirm-button').click();
  await pressButton(device, t('orders:steps.invoiced'));
  await captureScreen(device, 'OrderDetail', 'invoice-question');
});

test('order form', async ({ openDevice, t }) => {
  const device = await openOrders(openDevice, { session: 'sample' });
  const { page } = device;
  await pressButton(device, t('orders:newOrder'));
  await pressButton(device, t('orders:form.create'));
  await captureScreen(device, 'OrderEdit', 'invalid');

  for (const inputName of ['customer', 'task']) {
    await pressButton(device, `${t(`orders:${inputName}`)}:`);
    await page.getByRole('radio').first().click();
  }
  await pressButton(device, `${t('orders:fields')}:`);
  await page.getByRole('checkbox').first().click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('actions.done') })
    .click();
  await page.getByLabel(t('orders:notes')).fill('Use the north gate, the ford is too deep.');
  await captureScreen(device, 'OrderEdit', 'filled');

  await pressButton(device, t('orders:form.create'));
  await expect(page.getByText(t('orders:detail.noEntries'))).toBeVisible();
  await captureScreen(device, 'OrderDetail', 'open');
});

test('empty order list', async ({ openDevice, seedCompany }) => {
  const { owner } = await seedCompany({});
  await captureScreen(await openOrders(openDevice, { session: owner }), 'OrderList', 'empty');
});

test('orders with extreme values', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany(buildExtremeOrderWorkspace());
  const device = await openOrders(openDevice, { session: owner });
  await device.setAirplaneMode(true);
  await captureScreen(device, 'OrderList', 'extreme-offline');

  await pressButton(device, `${t('orders:status.open')}:`);
  await captureScreen(device, 'OrderList', 'no-matches');

  await pressButton(device, t('orders:list.clearFilters'));
  await pressButton(device, UNPRICED_TASK_NAME);
  await captureScreen(device, 'OrderDetail', 'loss');

  await pressButton(device, t('actions.back'));
  await pressButton(device, LONG_TASK_NAME);
  await captureScreen(device, 'OrderDetail', 'extreme');

  await pressButton(device, t('orders:detail.editOrder'));
  await captureScreen(device, 'OrderEdit', 'fixed-attributes');
});

test("a worker's orders", async ({ openDevice, seedCompany, t }) => {
  const { worker } = await seedCompany();
  const device = await openOrders(openDevice, { session: worker });
  await captureScreen(device, 'OrderList', 'worker');

  await pressButton(device, t('orders:status.in_progress'), '€');
  await captureScreen(device, 'OrderDetail', 'worker');
});

test('a toast stays above a footer with two rows', async ({ openDevice, seedCompany, t }) => {
  const { worker } = await seedCompany(buildRecordingWorkspace());
  const device = await openOrders(openDevice, { session: worker });
  await pressButton(device, customer.name);
  const upperButton = device.page.getByRole('button', { name: t('orders:steps.in_progress') });
  await upperButton.waitFor();
  await captureScreen(device, 'OrderDetail', 'worker-open');

  await failNextWrite(device);
  await upperButton.click();

  await expect(async () => {
    const toastBox = await device.page.getByRole('alert').boundingBox();
    expect(toastBox.y + toastBox.height).toBeLessThan((await upperButton.boundingBox()).y);
  }).toPass({ timeout: 3000 });
  await captureScreen(device, 'OrderDetail', 'worker-toast');
});

test('orders in the office', async ({ openDevice, t }) => {
  const device = await openOrders(openDevice, { session: 'sample', client: 'office' });
  await pressButton(device, 'Milchhof Lindenau', t('orders:status.in_progress'));
  await captureScreen(device, 'OrderList', 'office');
});
