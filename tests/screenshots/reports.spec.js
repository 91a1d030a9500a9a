import { pressButton } from '@tests/support/browser/buttons';
import { expectText } from '@tests/support/browser/expectText';
import { expect, test } from '@tests/support/browser/fixtures';
import { buildAcceptedEntry, buildReviewWorkspace } from '@tests/support/reviewWorkspace';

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
  await captureScreen(device, 'Reports', 'mark-invoiced');

  await pressButton(device, t('actions.cancel'));
  await pressButton(device, t('reports:period.allTime'));
  await captureScreen(device, 'Reports', 'period');
});

test('hours and task reports', async ({ openDevice, t }) => {
  const device = await openReports(openDevice, t, 'sample');
  await pressButton(device, t('reports:staffHours.title'));
  await pressButton(device, /\d\smin/);
  await captureScreen(device, 'Reports', 'staff-hours');

  await pressButton(device, t('reports:machineHours.title'));
  await captureScreen(device, 'Reports', 'machine-hours');

  await pressButton(device, t('reports:tasks.title'));
  await captureScreen(device, 'Reports', 'tasks');
});

test('reports with extreme values', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany(buildExtremeOrderWorkspace());
  const device = await openReports(openDevice, t, owner);
  await pressButton(device, t('reports:tasks.title'));
  await captureScreen(device, 'Reports', 'tasks-extreme');

  await pressButton(device, t('reports:billing.title'));
  await changePeriod(device, t, 'allTime', 'lastWeek');
  await captureScreen(device, 'Reports', 'empty-period');

  await changePeriod(device, t, 'lastWeek', 'thisMonth');
  await captureScreen(device, 'Reports', 'billing-extreme');

  await pressButton(device, t('orders:steps.invoiced'));
  await captureScreen(device, 'Reports', 'mark-invoiced-blocked');
});

test('invoicing an unfinished order', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany(buildReviewWorkspace({ workEntries: [buildAcceptedEntry()] }));
  const device = await openReports(openDevice, t, owner);
  await pressButton(device, t('orders:steps.invoiced'));
  // A click during the sheet's animation would scroll its container.
  const checkbox = device.page.getByRole('checkbox');
  await expect(checkbox).toBeInViewport({ ratio: 1 });

  await checkbox.click();

  await expectText(device, t('reports:markInvoiced.unfinished'));
  await captureScreen(device, 'Reports', 'mark-invoiced-unfinished');
});

test('reports in the office', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample', client: 'office' });
  await device.openTab('reports');
  await captureScreen(device, 'Reports', 'office-billing');

  await pressButton(device, t('reports:tasks.title'));
  await captureScreen(device, 'Reports', 'office-tasks');
});
