import { calculateTotals } from '@domain/pricing';
import { buildOrder } from '@tests/support/factories';
import { customer, workerStaff, millField, owner, worker } from '@tests/support/recordingWorkspace';
import { createRepositoryContext } from '@tests/support/repositoryContext';
import {
  buildAcceptedEntry,
  buildStaffLine,
  buildReviewWorkspace,
  buildSubmittedEntry,
  mowing,
  mowingOrder,
} from '@tests/support/reviewWorkspace';

import { createReviewRepository } from './reviewRepository';

const OLD_RATES = { [mowing.id]: '45' };

async function setUpRepository(workEntry, { membership = owner, ...overrides } = {}) {
  const records = buildReviewWorkspace({ workEntries: [workEntry], ...overrides });
  const context = await createRepositoryContext({ records, membership });
  const { replica } = context;
  return {
    replica,
    repository: createReviewRepository(context),
    getEntry: () => replica.getRecords().workEntries.get(workEntry.id),
    updateRecord: (table, recordId, payload) => replica.write(() => [{ table, recordId, op: 'upsert', payload }]),
  };
}

describe('acceptWorkEntries', () => {
  test('keeps the revenue when the price rises afterwards', async () => {
    const { replica, repository, getEntry, updateRecord } = await setUpRepository(
      buildSubmittedEntry({ areaHa: '10' }),
    );

    await repository.acceptWorkEntries([getEntry()]);
    await updateRecord('taskTemplates', mowing.id, { pricePerUnit: '55' });

    expect(calculateTotals(replica.getRecords(), [getEntry()]).revenue.toFixed(2)).toBe('500.00');
  });

  test('keeps frozen rates and adds the missing ones', async () => {
    const timeLines = [buildStaffLine('08:00', '09:00')];
    const { repository, getEntry } = await setUpRepository(buildSubmittedEntry({ billingRates: OLD_RATES, timeLines }));

    await repository.acceptWorkEntries([getEntry()]);

    expect(getEntry()).toMatchObject({
      billingRates: { ...OLD_RATES, [workerStaff.id]: '30' },
      costRates: { [workerStaff.id]: '20' },
    });
  });

  test('clears the note of an earlier return', async () => {
    const { repository, getEntry } = await setUpRepository(buildSubmittedEntry({ reviewNote: 'Check the area' }));

    await repository.acceptWorkEntries([getEntry()]);

    expect(getEntry()).toMatchObject({ status: 'accepted', reviewNote: null });
  });

  test('queues the content that the owner saw as baseValues', async () => {
    const { replica, repository, getEntry } = await setUpRepository(buildSubmittedEntry({ areaHa: '7.5' }));

    await repository.acceptWorkEntries([getEntry()]);

    expect(replica.getSyncItems()).toMatchObject([{ kind: 'accept', baseValues: { areaHa: '7.5' } }]);
  });

  test.each([{ areaHa: '9' }, { status: 'draft' }])('rejects an entry that changed to %j unseen', async (payload) => {
    const workEntry = buildSubmittedEntry();
    const { repository, updateRecord } = await setUpRepository(workEntry);
    await updateRecord('workEntries', workEntry.id, payload);

    await expect(repository.acceptWorkEntries([workEntry])).rejects.toMatchObject({
      code: 'review:errors.entryChanged',
    });
  });

  test('rejects an entry on an invoiced order', async () => {
    const { repository, getEntry } = await setUpRepository(buildSubmittedEntry(), { orderStatus: 'invoiced' });

    await expect(repository.acceptWorkEntries([getEntry()])).rejects.toMatchObject({ code: 'orders:errors.invoiced' });
  });
});

describe('returnWorkEntry', () => {
  test('makes the entry a draft with reviewNote', async () => {
    const { repository, getEntry } = await setUpRepository(buildSubmittedEntry());

    await repository.returnWorkEntry(getEntry().id, ' Diesel is missing ');

    expect(getEntry()).toMatchObject({ status: 'draft', reviewNote: 'Diesel is missing' });
  });

  test('rejects a blank reviewNote', async () => {
    const { repository, getEntry } = await setUpRepository(buildSubmittedEntry());

    await expect(repository.returnWorkEntry(getEntry().id, '  ')).rejects.toMatchObject({ path: 'reviewNote' });
  });
});

describe('moveWorkEntry', () => {
  async function moveToOrderWithStatus(status) {
    const targetOrder = buildOrder({ status });
    const { replica, repository, getEntry } = await setUpRepository(buildSubmittedEntry(), {
      orders: [mowingOrder, targetOrder],
    });
    await repository.moveWorkEntry(getEntry().id, targetOrder.id);
    return { targetOrder, currentOrder: replica.getRecords().orders.get(getEntry().orderId) };
  }

  test.each([
    ['open', 'in_progress'],
    ['done', 'done'],
  ])('moves the entry to an order with status=%s, which is then %s', async (status, expectedStatus) => {
    const { targetOrder, currentOrder } = await moveToOrderWithStatus(status);

    expect(currentOrder).toMatchObject({ id: targetOrder.id, status: expectedStatus });
  });

  test.each([
    ['keeps the fields within one customer', customer.id, [millField.id]],
    ["drops the fields for another customer's order", 'other-customer-id', []],
  ])('%s', async (_, customerId, expectedFieldIds) => {
    const targetOrder = buildOrder({ customerId });
    const workEntry = buildSubmittedEntry({ fieldIds: [millField.id] });
    const { repository, getEntry } = await setUpRepository(workEntry, { orders: [mowingOrder, targetOrder] });

    await repository.moveWorkEntry(workEntry.id, targetOrder.id);

    expect(getEntry()).toMatchObject({ fieldIds: expectedFieldIds, areaHa: workEntry.areaHa });
  });

  test('rejects an invoiced target', async () => {
    await expect(moveToOrderWithStatus('invoiced')).rejects.toMatchObject({ code: 'orders:errors.invoiced' });
  });
});

test('moveWorkEntryToNewOrder takes an entry from an invoiced order to one that can be invoiced', async () => {
  const workEntry = buildSubmittedEntry({ fieldIds: [millField.id] });
  const { replica, repository, getEntry } = await setUpRepository(workEntry, { orderStatus: 'invoiced' });

  await repository.moveWorkEntryToNewOrder(workEntry.id);

  expect(replica.getRecords().orders.get(getEntry().orderId)).toMatchObject({
    status: 'done',
    customerId: customer.id,
    taskTemplateId: mowing.id,
    fieldIds: [millField.id],
    plannedDate: workEntry.date,
  });
});

describe('reopenWorkEntry', () => {
  test('keeps the frozen rates', async () => {
    const { repository, getEntry } = await setUpRepository(buildAcceptedEntry({ billingRates: OLD_RATES }));

    await repository.reopenWorkEntry(getEntry().id);

    expect(getEntry()).toMatchObject({ status: 'submitted', billingRates: OLD_RATES });
  });

  test('rejects an entry on an invoiced order', async () => {
    const { repository, getEntry } = await setUpRepository(buildAcceptedEntry(), { orderStatus: 'invoiced' });

    await expect(repository.reopenWorkEntry(getEntry().id)).rejects.toMatchObject({ code: 'orders:errors.invoiced' });
  });
});

test('applyCurrentRates replaces the frozen rates', async () => {
  const { repository, getEntry } = await setUpRepository(buildSubmittedEntry({ billingRates: OLD_RATES }));

  await repository.applyCurrentRates(getEntry().id);

  expect(getEntry().billingRates).toEqual({ [mowing.id]: '50' });
});

test.each(['returnWorkEntry', 'moveWorkEntry', 'moveWorkEntryToNewOrder', 'applyCurrentRates'])(
  '%s rejects an accepted entry',
  async (methodName) => {
    const { repository, getEntry } = await setUpRepository(buildAcceptedEntry());

    await expect(repository[methodName](getEntry().id, mowingOrder.id)).rejects.toMatchObject({
      code: 'review:errors.entryChanged',
    });
  },
);

test.each(Object.keys(createReviewRepository({})))('%s is forbidden for a worker', async (methodName) => {
  const { repository, getEntry } = await setUpRepository(buildSubmittedEntry(), { membership: worker });

  await expect(repository[methodName](getEntry().id)).rejects.toMatchObject({ code: 'forbidden' });
});
