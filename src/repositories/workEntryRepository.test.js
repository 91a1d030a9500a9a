import { MAX_LINE_COUNT } from '@domain/limits';
import { buildQuantityLine, buildTimeLine } from '@tests/support/factories';
import {
  buildRecordingWorkspace,
  buildWorkerEntry,
  diesel,
  longMeadow,
  millField,
  order,
  owner,
  worker,
} from '@tests/support/recordingWorkspace';
import { createRepositoryContext } from '@tests/support/repositoryContext';
import { buildLocalTime, buildTimeLineBetween } from '@tests/support/timeLineFactories';

import { createWorkEntryRepository } from './workEntryRepository';

async function setUpRepository(entryAttributes, { membership = worker, orderStatus = 'open', now } = {}) {
  const workEntry = buildWorkerEntry(entryAttributes);
  const records = buildRecordingWorkspace({ workEntries: [workEntry], orders: [{ ...order, status: orderStatus }] });
  const context = await createRepositoryContext({ records, membership, now });
  return {
    id: workEntry.id,
    repository: createWorkEntryRepository(context),
    getEntry: (id = workEntry.id) => context.replica.getRecords().workEntries.get(id),
    getOrder: () => context.replica.getRecords().orders.get(order.id),
  };
}

describe('createWorkEntry', () => {
  test('prefills the fields of the order and their area', async () => {
    const { repository, getEntry } = await setUpRepository();

    const id = await repository.createWorkEntry({ orderId: order.id });

    expect(getEntry(id)).toMatchObject({ status: 'draft', fieldIds: order.fieldIds, areaHa: '10', timeLines: [] });
  });

  test('takes only fieldId when it is given', async () => {
    const { repository, getEntry } = await setUpRepository();

    const id = await repository.createWorkEntry({ orderId: order.id, fieldId: millField.id });

    expect(getEntry(id)).toMatchObject({ fieldIds: [millField.id], areaHa: '4' });
  });

  test('dates an entry made at 00:30 on the local day', async () => {
    const { repository, getEntry } = await setUpRepository({}, { now: '2026-07-31T22:30:00Z' });

    const id = await repository.createWorkEntry({ orderId: order.id });

    expect(getEntry(id).date).toBe('2026-08-01');
  });

  test('rejects an unknown order', async () => {
    const { repository } = await setUpRepository();

    await expect(repository.createWorkEntry({ orderId: 'unknown' })).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('updateWorkEntry', () => {
  test.each([
    ['an accepted entry, for the owner too', { status: 'accepted' }, owner, 'work_entry_accepted'],
    ["another user's entry, for a worker", { createdBy: owner.userId }, worker, 'forbidden'],
  ])('rejects %s', async (_, attributes, membership, code) => {
    const { repository, id } = await setUpRepository(attributes, { membership });

    await expect(repository.updateWorkEntry(id, { areaHa: '1' })).rejects.toMatchObject({ code });
  });

  test('lets the owner correct a submitted entry', async () => {
    const { repository, id, getEntry } = await setUpRepository({ status: 'submitted' }, { membership: owner });

    await repository.updateWorkEntry(id, { areaHa: '9.5' });

    expect(getEntry()).toMatchObject({ status: 'submitted', areaHa: '9.5' });
  });

  test('rejects an area with three decimal places', async () => {
    const { repository, id } = await setUpRepository();

    await expect(repository.updateWorkEntry(id, { areaHa: '1.234' })).rejects.toMatchObject({ path: 'areaHa' });
  });
});

test.each([
  ['recalculates a prefilled area', '6', '10'],
  ['keeps an edited area', '5.5', '5.5'],
])('setFields %s', async (_, areaHa, expected) => {
  const { repository, id, getEntry } = await setUpRepository({ fieldIds: [longMeadow.id], areaHa });

  await repository.setFields(id, order.fieldIds);

  expect(getEntry().areaHa).toBe(expected);
});

describe('saveTimeLines', () => {
  test('dates the entry on the day on which an overnight line starts', async () => {
    const { repository, id, getEntry } = await setUpRepository({ date: '2026-07-15' });
    const endAt = buildLocalTime('01:15', '2026-07-15').toISOString();

    await repository.saveTimeLines(id, [buildTimeLineBetween('21:30', '21:30', { endAt })]);

    expect(getEntry().date).toBe('2026-07-14');
  });

  test('keeps an edited date', async () => {
    const { repository, id, getEntry } = await setUpRepository({ date: '2026-07-10', timeLines: [buildTimeLine()] });

    await repository.saveTimeLines(id, [buildTimeLine()]);

    expect(getEntry().date).toBe('2026-07-10');
  });

  test('changes only the given attributes of a line', async () => {
    const timeLine = buildTimeLine();
    const { repository, id, getEntry } = await setUpRepository({ timeLines: [timeLine] });

    await repository.saveTimeLines(id, [{ id: timeLine.id, pauseMinutes: 12 }]);

    expect(getEntry().timeLines).toEqual([{ ...timeLine, pauseMinutes: 12 }]);
  });

  test.each([
    ['an end before the start', [buildTimeLineBetween('10:00', '08:00')], 'timeLines[0].endAt'],
    ['a pause longer than the line', [buildTimeLine({ pauseMinutes: 61 })], 'timeLines[0].pauseMinutes'],
  ])('rejects %s', async (_, timeLines, path) => {
    const { repository, id } = await setUpRepository();

    await expect(repository.saveTimeLines(id, timeLines)).rejects.toMatchObject({ path });
  });

  test('counts quantity lines towards the line limit', async () => {
    const quantityLines = Array.from({ length: MAX_LINE_COUNT }, () => buildQuantityLine());
    const { repository, id } = await setUpRepository({ quantityLines });

    await expect(repository.saveTimeLines(id, [buildTimeLine()])).rejects.toThrow('lineCount=501');
  });
});

describe('saveQuantityLine', () => {
  const dieselLine = buildQuantityLine({ productId: diesel.id });

  test('stores one line for two saves that were not awaited in turn', async () => {
    const { repository, id, getEntry } = await setUpRepository();

    await Promise.all(['3', '38'].map((quantity) => repository.saveQuantityLine(id, { ...dieselLine, quantity })));

    expect(getEntry().quantityLines).toEqual([{ ...dieselLine, quantity: '38' }]);
  });

  test('rejects a unit that does not convert to the unit of the product', async () => {
    const { repository, id } = await setUpRepository();

    await expect(repository.saveQuantityLine(id, { ...dieselLine, unit: 'kg' })).rejects.toThrow('unit=kg');
  });
});

describe('submitWorkEntry', () => {
  test.each([
    ['open', 'in_progress'],
    ['done', 'done'],
  ])('leaves an order that was %s as %s', async (orderStatus, expected) => {
    const { repository, id, getEntry, getOrder } = await setUpRepository({}, { orderStatus });

    await repository.submitWorkEntry(id);

    expect([getEntry().status, getOrder().status]).toEqual(['submitted', expected]);
  });

  test('submits an entry whose order was deleted', async () => {
    const { repository, id, getEntry } = await setUpRepository({ orderId: 'deleted' });

    await repository.submitWorkEntry(id);

    expect(getEntry().status).toBe('submitted');
  });

  test('rejects an entry with an open timer', async () => {
    const { repository, id } = await setUpRepository({ timeLines: [buildTimeLine({ endAt: null })] });

    await expect(repository.submitWorkEntry(id)).rejects.toMatchObject({ code: 'record:errors.openTimer' });
  });

  test('drops quantity lines of zero', async () => {
    const usedLine = buildQuantityLine();
    const quantityLines = [buildQuantityLine({ quantity: '0.000' }), usedLine];
    const { repository, id, getEntry } = await setUpRepository({ quantityLines });

    await repository.submitWorkEntry(id);

    expect(getEntry().quantityLines).toEqual([usedLine]);
  });
});

describe('deleteDraft', () => {
  test('removes a draft', async () => {
    const { repository, id, getEntry } = await setUpRepository();

    await repository.deleteDraft(id);

    expect(getEntry()).toBeUndefined();
  });

  test('rejects a submitted entry', async () => {
    const { repository, id } = await setUpRepository({ status: 'submitted' });

    await expect(repository.deleteDraft(id)).rejects.toMatchObject({ code: 'record:errors.notDraft' });
  });
});
