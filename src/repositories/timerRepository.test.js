import { isOpen, sumMinutes } from '@domain/timeLines';
import { isRunning } from '@domain/timers';
import { buildCompany } from '@tests/support/factories';
import {
  baler,
  buildRecordingWorkspace,
  buildWorkerEntry,
  workerStaff,
  longMeadow,
  millField,
  order,
  worker,
} from '@tests/support/recordingWorkspace';
import { createRepositoryContext } from '@tests/support/repositoryContext';
import { buildLocalTime } from '@tests/support/timeLineFactories';

import { createTimerRepository } from './timerRepository';

const TARGET = { orderId: order.id };
const DRIVER_RESOURCE = { kind: 'staff', resourceId: workerStaff.id };

async function setUpRepository(recordOverrides) {
  const records = buildRecordingWorkspace(recordOverrides);
  const context = await createRepositoryContext({ records, membership: worker, now: buildLocalTime('08:00') });
  return {
    repository: createTimerRepository(context),
    getEntry: (id) => context.replica.getRecords().workEntries.get(id),
    setClockTime: (clockTime) => context.setNow(buildLocalTime(clockTime)),
  };
}

describe('startWork', () => {
  test.each([
    ['the driver and the default machines', {}, [workerStaff.id, baler.id]],
    ['no machine at level basic', { companies: [buildCompany({ detailLevel: 'basic' })] }, [workerStaff.id]],
    ['no deactivated machine', { machines: [{ ...baler, active: false }] }, [workerStaff.id]],
    ['no staff for a user without a staff record', { memberships: [{ ...worker, staffId: null }] }, [baler.id]],
  ])('starts %s', async (_, recordOverrides, expected) => {
    const { repository, getEntry } = await setUpRepository(recordOverrides);

    const { timeLines } = getEntry(await repository.startWork(TARGET));

    expect(timeLines.filter(isRunning).map((timeLine) => timeLine.resourceId)).toEqual(expected);
  });

  test('makes one entry and one line per resource when called twice at once', async () => {
    const { repository, getEntry } = await setUpRepository();

    const [firstId, secondId] = await Promise.all([repository.startWork(TARGET), repository.startWork(TARGET)]);

    expect(secondId).toBe(firstId);
    expect(getEntry(firstId).timeLines).toHaveLength(2);
  });

  test.each([
    ['of another day', { date: '2026-07-13' }],
    ['that the office returned', { reviewNote: 'Bales are missing' }],
  ])('does not continue a draft %s', async (_, attributes) => {
    const draft = buildWorkerEntry(attributes);
    const { repository } = await setUpRepository({ workEntries: [draft] });

    expect(await repository.startWork(TARGET)).not.toBe(draft.id);
  });

  test('stops the running work at the instant at which the new work starts', async () => {
    const { repository, getEntry, setClockTime } = await setUpRepository();
    const firstId = await repository.startWork({ ...TARGET, fieldId: longMeadow.id });

    setClockTime('09:30:20');
    const secondId = await repository.startWork({ ...TARGET, fieldId: millField.id }, [firstId]);

    const { startAt } = getEntry(secondId).timeLines[0];
    expect(getEntry(firstId).timeLines.map((timeLine) => timeLine.endAt)).toEqual([startAt, startAt]);
  });
});

describe('startTimers', () => {
  test('makes a new line for a stopped resource', async () => {
    const draft = buildWorkerEntry();
    const { repository, getEntry, setClockTime } = await setUpRepository({ workEntries: [draft] });

    await repository.startTimers(draft.id, [DRIVER_RESOURCE]);
    setClockTime('12:00');
    await repository.stopTimers(draft.id);
    setClockTime('12:45');
    await repository.startTimers(draft.id, [DRIVER_RESOURCE]);
    setClockTime('14:00');
    await repository.stopTimers(draft.id);

    expect(getEntry(draft.id).timeLines).toHaveLength(2);
    expect(sumMinutes(getEntry(draft.id).timeLines)).toBe(315);
  });

  test('returns a submitted entry to draft', async () => {
    const workEntry = buildWorkerEntry({ status: 'submitted' });
    const { repository, getEntry } = await setUpRepository({ workEntries: [workEntry] });

    await repository.startTimers(workEntry.id, [DRIVER_RESOURCE]);

    expect(getEntry(workEntry.id).status).toBe('draft');
  });
});

test('startTimers after pauseTimers adds the pause to every line', async () => {
  const { repository, getEntry, setClockTime } = await setUpRepository();
  const id = await repository.startWork(TARGET);

  await repository.pauseTimers(id);
  setClockTime('08:12');
  await repository.startTimers(id, getEntry(id).timeLines);

  expect(getEntry(id).timeLines.map((timeLine) => timeLine.pauseMinutes)).toEqual([12, 12]);
});

test('stopTimers stops only the lines with timeLineIds', async () => {
  const { repository, getEntry } = await setUpRepository();
  const id = await repository.startWork(TARGET);

  await repository.stopTimers(id, [getEntry(id).timeLines[1].id]);

  expect(getEntry(id).timeLines.map(isOpen)).toEqual([true, false]);
});
