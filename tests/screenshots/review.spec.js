import { pressButton } from '@tests/support/browser/buttons';
import { expectText } from '@tests/support/browser/expectText';
import { expect, test } from '@tests/support/browser/fixtures';
import { customer } from '@tests/support/recordingWorkspace';
import { buildReviewWorkspace, buildStaffLine, buildSubmittedEntry } from '@tests/support/reviewWorkspace';

import { captureScreen } from './captureScreen';
import { changeInOffice } from './changeInOffice';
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

test('a resubmitted entry and an overnight entry', async ({ openDevice, seedCompany, t }) => {
  const timeLine = {
    ...buildStaffLine('08:00', '09:00'),
    startAt: '2026-07-14T12:00:00Z',
    endAt: '2026-07-15T04:00:00Z',
  };
  const workEntry = buildSubmittedEntry({ reviewNote: 'Please check the area.' });
  const overnightEntry = buildSubmittedEntry({ timeLines: [timeLine] });
  const { owner } = await seedCompany(buildReviewWorkspace({ workEntries: [workEntry, overnightEntry] }));
  const device = await openInbox(openDevice, t, owner);
  await expectText(device, t('review:warnings.overnightLine.label'));
  await captureScreen(device, 'ReviewList', 'resubmitted-overnight');

  await pressButton(device, t('review:warnings.resubmitted.label'));
  await captureScreen(device, 'ReviewDetail', 'resubmitted');

  await pressButton(device, t('actions.back'));
  await pressButton(device, t('review:warnings.overnightLine.label'));
  await captureScreen(device, 'ReviewDetail', 'overnight');
});

test('an entry returned elsewhere while it is open', async ({ openDevice, seedCompany, t }) => {
  const workEntry = buildSubmittedEntry();
  const company = await seedCompany(buildReviewWorkspace({ workEntries: [workEntry] }));
  const device = await openInbox(openDevice, t, company.owner);
  await pressButton(device, customer.name);

  const changes = { status: 'draft', reviewNote: 'Please check the area.' };
  await changeInOffice(company, (office) => office.upsert('workEntries', workEntry.id, changes));

  await expectText(device, t('review:notices.draft'));
  await captureScreen(device, 'ReviewDetail', 'draft');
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

test('a toast in the office', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany(
    buildReviewWorkspace({ workEntries: [buildSubmittedEntry(), buildSubmittedEntry()] }),
  );
  const device = await openDevice({ session: owner, client: 'office' });
  await device.openTab('review');
  await pressButton(device, customer.name);

  await pressButton(device, t('review:accept.andNext'));

  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'ReviewList', 'office-toast');
});

test('empty review list', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany({});
  const device = await openDevice({ session: owner, client: 'office' });
  await device.openTab('review');
  await expect(device.page.getByText(t('review:list.empty.submitted.title'))).toBeVisible();
  await captureScreen(device, 'ReviewList', 'empty');
});
