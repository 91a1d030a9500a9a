import { pressButton } from '@tests/support/browser/buttons';
import { expectText } from '@tests/support/browser/expectText';
import { expect, test } from '@tests/support/browser/fixtures';
import { buildProduct } from '@tests/support/factories';
import { baling, buildRecordingWorkspace, diesel, hayBales, order } from '@tests/support/recordingWorkspace';
import { replaceIds } from '@tests/support/replaceIds';

import { captureScreen, MEDIUM_PHONE_VARIANT } from './captureScreen';
import { LONG_TASK_NAME } from './extremeOrderWorkspace';
import { buildExtremeRecordWorkspace, LONG_PRODUCT_NAME, WORKSPACE_NOW } from './extremeRecordWorkspace';

const WORKED_MS = (2 * 3600 + 5 * 60 + 14) * 1000;
const FORGOTTEN_TIMER_MS = 26 * 3600 * 1000;
const OVERNIGHT_TIMER_MS = 22 * 3600 * 1000;
const PUSH_URL = '**/sync/push';
const WHOLE_ENTRY = { height: 1950 };

async function openRecordTab(openDevice, t, session) {
  const device = await openDevice({ session: 'signedOut', apiUrl: session.apiUrl });
  // Setting the clock replaces the page's timer functions, which must not happen while the app starts.
  await expect(device.page.getByText(t('auth:welcome.trySample'))).toBeVisible();
  await device.page.clock.setSystemTime(WORKSPACE_NOW);
  await (session === 'sample' ? device.enterSample() : device.signIn(session));
  await device.openTab('record');
  return device;
}

function getInput({ page }, label) {
  return page.getByRole('textbox', { name: label }).first();
}

async function startPlannedOrder(device, t) {
  await pressButton(device, new RegExp(t('record:time.start', { name: '.*Hof Birkenweg' })));
  await expect(getInput(device, t('record:area.worked'))).toBeVisible();
  await device.page.clock.setSystemTime((await device.page.evaluate(() => Date.now())) + WORKED_MS);
}

/** Brings the app to the foreground elapsedMs after WORKSPACE_NOW. */
async function returnToAppAfter({ page }, elapsedMs) {
  await page.clock.setSystemTime(WORKSPACE_NOW.getTime() + elapsedMs);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

async function correctReturnedArea(device, t, text) {
  await pressButton(device, LONG_TASK_NAME);
  await getInput(device, t('record:area.worked')).fill(text);
}

test('a job with timers', async ({ openDevice, t }) => {
  const device = await openRecordTab(openDevice, t, 'sample');
  await captureScreen(device, 'RecordHome', 'default');

  await startPlannedOrder(device, t);
  await getInput(device, t('record:quantities.quantity', { name: '' })).fill('84');
  await getInput(device, t('record:quantities.quantity', { name: '' })).blur();
  await captureScreen(device, 'WorkEntry', 'running-whole', WHOLE_ENTRY);
  await captureScreen(device, 'WorkEntry', 'running');

  await pressButton(device, t('record:entry.submit'));
  await captureScreen(device, 'WorkEntry', 'stop-timers-question');

  await pressButton(device, t('actions.cancel'));
  await pressButton(device, t('record:time.pauseAll'));
  await captureScreen(device, 'WorkEntry', 'paused');

  await pressButton(device, t('actions.back'));
  await pressButton(device, new RegExp(t('record:time.resume', { name: '.*Hof Birkenweg' })));
  await captureScreen(device, 'RecordHome', 'running');

  await pressButton(device, t('record:home.newRecord'));
  await device.page.getByRole('radio', { name: 'Biohof Sonnenhang' }).first().click();
  await captureScreen(device, 'NewRecord', 'with-timer-bar');

  await pressButton(device, t('record:newRecord.start'));
  await captureScreen(device, 'NewRecord', 'switch-work-question');
});

test('a job entered by hand', async ({ openDevice, t }) => {
  const device = await openRecordTab(openDevice, t, 'sample');
  const { page } = device;
  await pressButton(device, t('record:home.newRecord'));
  await getInput(device, t('actions.search')).fill('no such name');
  await captureScreen(device, 'NewRecord', 'no-matches');

  await pressButton(device, t('record:newRecord.makeOrder'));
  await captureScreen(device, 'NewRecord', 'new-order');

  await page.getByRole('radio', { name: t('record:newRecord.existingOrder') }).click();
  await page.getByRole('radio', { name: 'Hof Birkenweg' }).first().click();
  await pressButton(device, t('record:newRecord.enterByHand'));
  await captureScreen(device, 'WorkEntry', 'prefilled');

  await pressButton(device, t('record:time.addResource'));
  await captureScreen(device, 'WorkEntry', 'resource-picker');

  await pressButton(device, t('actions.cancel'));
  await page.getByText(t('record:time.enterTimes')).first().click();
  await captureScreen(device, 'TimeLineEdit', 'default');

  await pressButton(device, `${t('record:timeLine.endAt')}:`);
  await device.confirmDateTimePicker('01:15');
  await captureScreen(device, 'TimeLineEdit', 'end-before-start');
});

test('a timer that ran for more than a day', async ({ openDevice, t }) => {
  const device = await openRecordTab(openDevice, t, 'sample');
  await startPlannedOrder(device, t);
  await returnToAppAfter(device, FORGOTTEN_TIMER_MS);

  await pressButton(device, t('record:time.stopAll'));

  await expectText(device, t('record:longLine.title'));
  await captureScreen(device, 'WorkEntry', 'long-line-question');
});

test('a timer that ran overnight', async ({ openDevice, t }) => {
  const device = await openRecordTab(openDevice, t, 'sample');
  await startPlannedOrder(device, t);
  await returnToAppAfter(device, OVERNIGHT_TIMER_MS);

  await pressButton(device, t('record:time.stopAll'));

  await expectText(device, t('record:longLine.overnightTitle'));
  await captureScreen(device, 'WorkEntry', 'overnight-question');
});

test('a stopped job without billed units, and products of several words', async ({ openDevice, seedCompany, t }) => {
  const netWrap = buildProduct({ name: 'Rundballennetz Premium', unit: 'kg' });
  const twine = buildProduct({ name: 'Baler twine blue', unit: 'kg' });
  const records = buildRecordingWorkspace({
    orders: [{ ...order, plannedDate: '2026-07-14' }],
    products: [diesel, twine, netWrap, hayBales],
    taskTemplates: [{ ...baling, defaultConsumableIds: [diesel.id, twine.id, netWrap.id] }],
  });
  const device = await openRecordTab(openDevice, t, (await seedCompany(replaceIds(records))).worker);
  await startPlannedOrder(device, t);

  await pressButton(device, t('record:time.stopAll'));

  await expectText(device, t('review:warnings.zeroUnits.message', { task: baling.name, context: baling.unitBasis }));
  await captureScreen(device, 'WorkEntry', 'no-units', { ...WHOLE_ENTRY, extraVariants: [MEDIUM_PHONE_VARIANT] });
});

test('a returned entry and a planned order with area done', async ({ openDevice, seedCompany, t }) => {
  const { worker } = await seedCompany(replaceIds(buildExtremeRecordWorkspace()));

  const device = await openRecordTab(openDevice, t, worker);

  await expectText(device, t('record:notices.returned'));
  await captureScreen(device, 'RecordHome', 'returned');
});

test('changing a draft with times', async ({ openDevice, t }) => {
  const device = await openRecordTab(openDevice, t, 'sample');
  await startPlannedOrder(device, t);
  await pressButton(device, t('record:time.stopAll'));
  await pressButton(device, `${t('record:entry.date')}:`);
  await device.confirmDateTimePicker('2026-07-13');
  await expectText(device, t('record:moveTimes.title'));
  await captureScreen(device, 'WorkEntry', 'move-times-question');

  await pressButton(device, t('actions.cancel'));
  await pressButton(device, t('record:entry.delete'));
  await expectText(device, t('record:entry.deleteTitle'));
  await captureScreen(device, 'WorkEntry', 'delete-question');
});

test('starting work with nobody to start', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany(replaceIds(buildExtremeRecordWorkspace('basic')));
  const device = await openRecordTab(openDevice, t, owner);

  await pressButton(device, new RegExp(t('record:time.start', { name: '.*Hof Birkenweg' })));

  await expectText(device, t('record:time.pickToStart'));
  await captureScreen(device, 'WorkEntry', 'whom-to-start');
});

test('my entries and my hours', async ({ openDevice, t }) => {
  const device = await openRecordTab(openDevice, t, 'sample');
  await pressButton(device, t('actions.seeAll'));
  await captureScreen(device, 'MyEntries', 'default');

  await pressButton(device, t('actions.back'));
  await pressButton(device, t('record:myHours.weekTotal', { duration: '' }));
  await captureScreen(device, 'MyHours', 'default');
});

test('entries that the office has seen', async ({ openDevice, seedCompany, t }) => {
  const { worker } = await seedCompany(replaceIds(buildExtremeRecordWorkspace()));
  const device = await openRecordTab(openDevice, t, worker);
  await pressButton(device, LONG_TASK_NAME);
  await pressButton(device, t('record:price.showBreakdown'));
  await captureScreen(device, 'WorkEntry', 'returned-extreme', { height: 2650 });

  await pressButton(device, t('record:quantities.options', { name: LONG_PRODUCT_NAME }));
  await captureScreen(device, 'WorkEntry', 'quantity-options');

  await pressButton(device, t('actions.done'));
  await pressButton(device, t('actions.back'));
  await pressButton(device, t('record:states.accepted'));
  await captureScreen(device, 'WorkEntry', 'accepted');

  await pressButton(device, t('actions.back'));
  await pressButton(device, /^Hof Birkenweg/);
  await pressButton(device, t('record:states.received'));
  await captureScreen(device, 'WorkEntry', 'colleague');
});

test('offline, at level basic', async ({ openDevice, seedCompany, t }) => {
  const { worker } = await seedCompany(replaceIds(buildExtremeRecordWorkspace('basic')));
  const device = await openRecordTab(openDevice, t, worker);
  await device.setAirplaneMode(true);
  await startPlannedOrder(device, t);
  await getInput(device, t('record:area.worked')).fill('1,2,5');
  await captureScreen(device, 'WorkEntry', 'basic-with-refused-input');

  await pressButton(device, new RegExp(t('record:area.useRemaining', { area: '.*' })));
  await pressButton(device, t('record:entry.submit'));
  await pressButton(device, t('record:stopTimers.confirm'));
  await captureScreen(device, 'RecordHome', 'offline-extreme');

  await device.page.getByText(t('record:states.pending'), { exact: true }).click();
  await captureScreen(device, 'WorkEntry', 'pending');
});

test('an entry with data that the level of detail hides', async ({ openDevice, seedCompany, t }) => {
  const { worker } = await seedCompany(replaceIds(buildExtremeRecordWorkspace('basic')));
  const device = await openRecordTab(openDevice, t, worker);

  await pressButton(device, t('record:states.accepted'));

  await expectText(device, t('record:entry.hiddenData'));
  await captureScreen(device, 'WorkEntry', 'hidden-data', { height: 1200 });
});

test('a week without hours', async ({ openDevice, seedCompany, t }) => {
  const { worker } = await seedCompany(replaceIds(buildExtremeRecordWorkspace()));
  const device = await openRecordTab(openDevice, t, worker);
  await pressButton(device, t('record:myHours.weekTotal', { duration: '' }));

  await pressButton(device, t('record:myHours.previousWeek'));

  await expectText(device, t('record:myHours.empty'));
  await captureScreen(device, 'MyHours', 'empty');
});

test('an entry in conflict', async ({ openDevice, seedCompany, t }) => {
  const { worker } = await seedCompany(replaceIds(buildExtremeRecordWorkspace()));
  const device = await openRecordTab(openDevice, t, worker);
  await device.setAirplaneMode(true);
  await correctReturnedArea(device, t, '4');
  const otherDevice = await openRecordTab(openDevice, t, worker);
  await Promise.all([otherDevice.page.waitForResponse(PUSH_URL), correctReturnedArea(otherDevice, t, '3.9')]);

  await device.setAirplaneMode(false);
  await expect(device.page.getByText(t('record:notices.conflict'))).toBeVisible();
  await captureScreen(device, 'WorkEntry', 'conflict');
});

test('an entry that the server refused', async ({ openDevice, seedCompany, t }) => {
  const { worker } = await seedCompany(replaceIds(buildExtremeRecordWorkspace()));
  const device = await openRecordTab(openDevice, t, worker);
  const refusal = { status: 403, json: { code: 'forbidden', message: 'refused by the test' } };
  await device.page.route(PUSH_URL, (route) => route.fulfill(refusal));

  await correctReturnedArea(device, t, '4');
  await expect(device.page.getByText(t('record:notices.failed'))).toBeVisible();
  await captureScreen(device, 'WorkEntry', 'failed');
});

test('a first day', async ({ openDevice, seedCompany, t }) => {
  const { worker } = await seedCompany(replaceIds(buildRecordingWorkspace()));
  const device = await openRecordTab(openDevice, t, worker);
  await captureScreen(device, 'RecordHome', 'empty');
});

test('an owner without a staff record', async ({ openDevice, seedCompany, t }) => {
  const { owner } = await seedCompany(replaceIds(buildExtremeRecordWorkspace()));
  const device = await openRecordTab(openDevice, t, owner);
  await pressButton(device, t('actions.seeAll'));
  await pressButton(device, t('record:myEntries.filters.draft'));
  await captureScreen(device, 'MyEntries', 'empty');

  await pressButton(device, t('actions.back'));
  await pressButton(device, t('record:myHours.weekTotal', { duration: '' }));
  await captureScreen(device, 'MyHours', 'no-staff-record');
});
