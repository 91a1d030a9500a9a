import { pressButton } from '@tests/support/browser/buttons';
import { test } from '@tests/support/browser/fixtures';

import { captureScreen } from './captureScreen';
import { buildExtremeOrderWorkspace } from './extremeOrderWorkspace';

async function openReports(openDevice, t, session) {
  const device = await openDevice({ session });
  await device.openTab('more');
  await pressButton(device, t('reports:title'));
  return device;
}

async function changePeriod(device, t, currentKey, nextKey) {
  await pressButton(device, t(`reports:period.${currentKey}`));
  await pressButton(device, t(`reports:period.${nextKey}`));
}

test('billing report', async ({ openDevice, t }) => {
  const device = await openReports(openDevice, t, 'sample');
  await captureScreen(device, 'Reports', 'billing');

  await pressButton(device, t('orders:steps.invoiced'));
  await captureScreen(device, 'Reports', 'markInvoiced');

  await pressButton(device, t('actions.cancel'));
  await pressButton(device, t('reports:period.allTime'));
  await captureScreen(device, 'Reports', 'period');
});

test('hours and task reports', async ({ openDevice, t }) => {
  const device = await openReports(openDevice, t, 'sample');
  await pressButton(device, t('reports:staffHours.title'));
  await pressButton(device, /\d\smin/);
  await captureScreen(device, 'Reports', 'staffHours');

  for (const reportKey of ['machineHours', 'tasks']) {
    await pressButton(device, t(`reports:${reportKey}.title`));
    await captureScreen(device, 'Reports', reportKey);
  }
});

test('reports with extreme values', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany(buildExtremeOrderWorkspace());
  const device = await openReports(openDevice, t, owner);
  await pressButton(device, t('reports:tasks.title'));
  await captureScreen(device, 'Reports', 'tasksExtreme');

  await pressButton(device, t('reports:billing.title'));
  await changePeriod(device, t, 'allTime', 'lastWeek');
  await captureScreen(device, 'Reports', 'emptyPeriod');

  await changePeriod(device, t, 'lastWeek', 'thisMonth');
  await captureScreen(device, 'Reports', 'billingExtreme');

  await pressButton(device, t('orders:steps.invoiced'));
  await captureScreen(device, 'Reports', 'markInvoicedBlocked');
});

test('reports in the office', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample', client: 'office' });
  await device.openTab('reports');
  await captureScreen(device, 'Reports', 'officeBilling');

  await pressButton(device, t('reports:tasks.title'));
  await captureScreen(device, 'Reports', 'officeTasks');
});
