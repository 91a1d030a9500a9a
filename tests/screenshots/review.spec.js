import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';

import { captureScreen } from './captureScreen';
import { buildExtremeOrderWorkspace, LONG_TASK_NAME, UNPRICED_TASK_NAME } from './extremeOrderWorkspace';

async function openInbox(openDevice, t, session) {
  const device = await openDevice({ session });
  await device.openTab('orders');
  await pressButton(device, t('orders:reviewCard.newest', { timeAgo: '' }));
  return device;
}

test('review list', async ({ openDevice, t }) => {
  const device = await openInbox(openDevice, t, 'sample');
  await captureScreen(device, 'ReviewList', 'default');

  await pressButton(device, new RegExp(t('review:acceptAll.label', { count: '\\d+' })));
  await captureScreen(device, 'ReviewList', 'accept-all-question');

  await pressButton(device, t('actions.cancel'));
  await device.page.getByRole('radio', { name: t('review:list.accepted') }).click();
  await captureScreen(device, 'ReviewList', 'accepted');

  await pressButton(device, 'Milchhof Lindenau');
  await captureScreen(device, 'ReviewDetail', 'accepted');
});

test('review detail', async ({ openDevice, t }) => {
  const device = await openInbox(openDevice, t, 'sample');
  await pressButton(device, 'Agrar Eichenfeld');
  await captureScreen(device, 'ReviewDetail', 'default', { height: 1400 });

  await pressButton(device, t('review:move.label'));
  await captureScreen(device, 'ReviewDetail', 'move');

  await pressButton(device, t('actions.cancel'));
  await pressButton(device, t('review:return.label'));
  await captureScreen(device, 'ReviewDetail', 'return');
});

test('review with extreme values', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany(buildExtremeOrderWorkspace());
  const device = await openInbox(openDevice, t, owner);
  await captureScreen(device, 'ReviewList', 'extreme');

  const rowNamesByState = {
    'many-warnings': UNPRICED_TASK_NAME,
    'outdated-prices': LONG_TASK_NAME,
    'invoiced-order': t('review:warnings.invoicedOrder.label'),
  };
  for (const [stateName, rowName] of Object.entries(rowNamesByState)) {
    await pressButton(device, rowName);
    await captureScreen(device, 'ReviewDetail', stateName);
    await pressButton(device, t('actions.back'));
  }
});

test('an entry of an invoiced order', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  await device.openTab('orders');
  await pressButton(device, `${t('orders:status.invoiced')}:`);
  await pressButton(device, t('orders:status.invoiced'), '€');

  await pressButton(device, t('record:states.accepted'));

  await expect(device.page.getByText(t('review:notices.invoiced'))).toBeVisible();
  await captureScreen(device, 'ReviewDetail', 'invoiced');
});

test('review in the office', async ({ openDevice }) => {
  const device = await openDevice({ session: 'sample', client: 'office' });
  await device.openTab('review');
  await pressButton(device, 'Agrar Eichenfeld');
  await captureScreen(device, 'ReviewList', 'office');
});

test('empty review list', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany({});
  const device = await openDevice({ session: owner, client: 'office' });
  await device.openTab('review');
  await expect(device.page.getByText(t('review:list.empty.submitted.title'))).toBeVisible();
  await captureScreen(device, 'ReviewList', 'empty');
});
