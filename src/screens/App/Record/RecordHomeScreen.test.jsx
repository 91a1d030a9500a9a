import { screen, waitFor } from '@testing-library/react-native';

import { sumMinutes } from '@domain/timeLines';
import { buildOrder, buildTaskTemplate } from '@tests/support/factories';
import { ENTRY_TITLE, freezeDate, renderRecordTab } from '@tests/support/recordingSteps';
import { baling, buildWorkerEntry, customer, workerStaff, order, owner } from '@tests/support/recordingWorkspace';
import { openTab } from '@tests/support/renderApp';
import { buildTimeLineBetween } from '@tests/support/timeLineFactories';
import { pressLabel, pressText } from '@tests/support/userEvents';

const TODAY = '2026-07-14';
const mowing = buildTaskTemplate();
const runningEntry = buildWorkerEntry({
  timeLines: [buildTimeLineBetween('07:00', '07:00', { resourceId: workerStaff.id, endAt: null })],
});

async function startSecondJob(workEntry = runningEntry) {
  const mowingOrder = buildOrder({ customerId: customer.id, taskTemplateId: mowing.id, plannedDate: TODAY });
  await renderRecordTab({ taskTemplates: [baling, mowing], orders: [order, mowingOrder], workEntries: [workEntry] });
  await pressLabel('Start Mowing · Hof Birkenweg');
}

beforeEach(() => freezeDate('08:00'));
afterEach(() => jest.useRealTimers());

test('one tap starts driver and machine on a planned order, and two taps stop and submit', async () => {
  const { server } = await renderRecordTab({ orders: [{ ...order, plannedDate: TODAY }] });

  await pressLabel(`Start ${ENTRY_TITLE}`);
  freezeDate('09:30');
  await pressText('Submit');
  await pressText('Stop and submit');

  await waitFor(() => expect(server.listRecords('workEntries')).toMatchObject([{ status: 'submitted' }]));
  expect(sumMinutes(server.listRecords('workEntries')[0].timeLines)).toBe(180);
});

test('starting another job stops the running one when the user agrees', async () => {
  await startSecondJob();

  await pressText('Stop and start this job');
  await pressLabel('Back');

  expect(await screen.findByText('Today · 1 h 00 min')).toBeOnTheScreen();
});

test('starting another job can keep both running', async () => {
  await startSecondJob();

  await pressText('Keep both running');
  await pressLabel('Back');

  expect(await screen.findAllByLabelText(/^Stop .* Hof Birkenweg/)).toHaveLength(2);
});

test('starting another job asks about a timer that was forgotten for more than 24 hours', async () => {
  const timeLines = [{ ...runningEntry.timeLines[0], startAt: '2026-07-13T05:00:00Z' }];
  await startSecondJob({ ...runningEntry, timeLines });

  await pressText('Stop and start this job');

  expect(await screen.findByText('Longer than 24 hours')).toBeOnTheScreen();
});

test('the timer bar on another tab opens the running entry', async () => {
  await renderRecordTab({ workEntries: [runningEntry] });
  await openTab('More');

  await pressLabel(`Timer running: ${ENTRY_TITLE}`);

  expect(await screen.findByLabelText('Stop Driver 1')).toBeOnTheScreen();
});

test("lists the user's own entries with their states", async () => {
  await renderRecordTab({
    workEntries: [
      buildWorkerEntry({ date: '2026-07-13' }),
      buildWorkerEntry({ date: '2026-07-12', reviewNote: 'Bales are missing' }),
      buildWorkerEntry({ date: '2026-07-10', status: 'accepted' }),
      buildWorkerEntry({ date: '2026-07-11', status: 'submitted' }),
      buildWorkerEntry({ status: 'submitted', createdBy: owner.userId }),
    ],
  });

  const pills = await screen.findAllByText(/^(Draft|Returned|Received|Accepted)$/);

  expect(pills.map((pill) => pill.props.children)).toEqual(['Returned', 'Draft', 'Received', 'Accepted']);
});

test('invites a user without entries or planned orders to record', async () => {
  await renderRecordTab();

  expect(await screen.findByText('Record your first job')).toBeOnTheScreen();
});

test('my entries filters by status', async () => {
  await renderRecordTab({ workEntries: [buildWorkerEntry(), buildWorkerEntry({ status: 'submitted' })] });
  await pressText('See all');

  await pressText('Submitted');

  expect(screen.getByText('Received')).toBeOnTheScreen();
  expect(screen.queryByText('Draft')).toBeNull();
});

test('my hours shows the minutes of each day of an earlier week', async () => {
  const timeLines = [buildTimeLineBetween('08:00', '10:05', { resourceId: workerStaff.id })];
  freezeDate('08:00', '2026-07-21');
  await renderRecordTab({ workEntries: [buildWorkerEntry({ timeLines })] });
  await pressText('0 min this week');

  await pressLabel('Previous week');

  expect(await screen.findByLabelText('Tuesday: 2 h 05 min')).toBeOnTheScreen();
});

test('a planned order shows the area that is done', async () => {
  const workEntries = [buildWorkerEntry({ status: 'submitted', areaHa: '6' })];
  await renderRecordTab({ orders: [{ ...order, plannedDate: TODAY }], workEntries });

  expect(await screen.findByText(/6.00 of 10.00 ha done/)).toBeOnTheScreen();
});

test('a returned entry has a section of its own', async () => {
  await renderRecordTab({ workEntries: [buildWorkerEntry({ reviewNote: 'Diesel is missing' })] });

  expect(await screen.findByText('Returned by the office')).toBeOnTheScreen();
});
