import { buildOrder } from '@tests/support/factories';
import { baling, customer, owner, worker } from '@tests/support/recordingWorkspace';
import { createRepositoryContext } from '@tests/support/repositoryContext';
import {
  buildAcceptedEntry,
  buildReviewWorkspace,
  buildSubmittedEntry,
  mowing,
  mowingOrder,
} from '@tests/support/reviewWorkspace';

import { createOrderRepository } from './orderRepository';

const ORDER_ID = mowingOrder.id;

async function setUpRepository({ membership = owner, ...overrides } = {}) {
  const context = await createRepositoryContext({ records: buildReviewWorkspace(overrides), membership });
  return {
    repository: createOrderRepository(context),
    getOrder: (orderId = ORDER_ID) => context.replica.getRecords().orders.get(orderId),
  };
}

describe('createOrder', () => {
  test('lets a worker create an open order', async () => {
    const { repository, getOrder } = await setUpRepository({ membership: worker });

    const orderId = await repository.createOrder({ customerId: customer.id, taskTemplateId: mowing.id });

    expect(getOrder(orderId)).toMatchObject({ status: 'open', customerId: customer.id, fieldIds: [], notes: null });
  });

  test('rejects a missing taskTemplateId', async () => {
    const { repository } = await setUpRepository();

    await expect(repository.createOrder({ customerId: customer.id })).rejects.toMatchObject({ path: 'taskTemplateId' });
  });

  test('rejects a deleted customer', async () => {
    const { repository } = await setUpRepository({ customers: [] });

    await expect(repository.createOrder(mowingOrder)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('updateOrder', () => {
  test('keeps a change that was made after the form opened', async () => {
    const { repository, getOrder } = await setUpRepository();
    await repository.updateOrder(mowingOrder, { plannedDate: '2026-08-01' });

    await repository.updateOrder(mowingOrder, { notes: 'Gate code 4711' });

    expect(getOrder()).toMatchObject({ plannedDate: '2026-08-01', notes: 'Gate code 4711' });
  });

  test('changes taskTemplateId while no entry is accepted', async () => {
    const { repository, getOrder } = await setUpRepository({ workEntries: [buildSubmittedEntry()] });

    await repository.updateOrder(mowingOrder, { taskTemplateId: baling.id });

    expect(getOrder().taskTemplateId).toBe(baling.id);
  });

  test.each(['customerId', 'taskTemplateId'])('rejects a change of %s once an entry is accepted', async (name) => {
    const { repository } = await setUpRepository({ workEntries: [buildAcceptedEntry()] });

    await expect(repository.updateOrder(mowingOrder, { [name]: 'other-id' })).rejects.toMatchObject({
      code: 'orders:errors.fixedAttributes',
    });
  });
});

describe('status steps', () => {
  test.each([
    ['startOrder', 'open', 'in_progress'],
    ['startOrder', 'done', 'done'],
    ['markOrderDone', 'in_progress', 'done'],
    ['markOrderDone', 'invoiced', 'invoiced'],
  ])("a worker's %s takes status=%s to %s", async (methodName, orderStatus, expectedStatus) => {
    const { repository, getOrder } = await setUpRepository({ membership: worker, orderStatus });

    await repository[methodName](ORDER_ID);

    expect(getOrder().status).toBe(expectedStatus);
  });

  test('stepOrderBack steps once for a repeated call', async () => {
    const { repository, getOrder } = await setUpRepository({ orderStatus: 'invoiced' });
    const order = getOrder();

    await Promise.all([repository.stepOrderBack(order), repository.stepOrderBack(order)]);

    expect(getOrder().status).toBe('done');
  });
});

describe('markOrdersInvoiced', () => {
  const invoice = { orderId: ORDER_ID, amount: '100' };

  test('marks an order whose entries are all accepted', async () => {
    const { repository, getOrder } = await setUpRepository({ workEntries: [buildAcceptedEntry()] });

    await repository.markOrdersInvoiced([invoice]);

    expect(getOrder().status).toBe('invoiced');
  });

  test('rejects an order with a submitted entry', async () => {
    const { repository } = await setUpRepository({ workEntries: [buildAcceptedEntry(), buildSubmittedEntry()] });

    await expect(repository.markOrdersInvoiced([invoice])).rejects.toMatchObject({
      code: 'orders:errors.hasSubmittedEntries',
    });
  });

  test('rejects an order with accepted work that amount does not include', async () => {
    const { repository } = await setUpRepository({ workEntries: [buildAcceptedEntry(), buildAcceptedEntry()] });

    await expect(repository.markOrdersInvoiced([invoice])).rejects.toMatchObject({
      code: 'orders:errors.amountChanged',
    });
  });

  test('marks no order if one is rejected', async () => {
    const emptyOrder = buildOrder({ status: 'done' });
    const { repository, getOrder } = await setUpRepository({
      orders: [emptyOrder, mowingOrder],
      workEntries: [buildSubmittedEntry()],
    });

    await expect(repository.markOrdersInvoiced([{ orderId: emptyOrder.id, amount: '0' }, invoice])).rejects.toThrow();

    expect(getOrder(emptyOrder.id).status).toBe('done');
  });
});

describe('deleteOrder', () => {
  test('deletes an open order without entries', async () => {
    const { repository, getOrder } = await setUpRepository({ orderStatus: 'open' });

    await repository.deleteOrder(ORDER_ID);

    expect(getOrder()).toBeUndefined();
  });

  test.each([
    ['is in progress', { orderStatus: 'in_progress' }],
    ['has a draft', { orderStatus: 'open', workEntries: [buildSubmittedEntry({ status: 'draft' })] }],
  ])('rejects an order that %s', async (_, overrides) => {
    const { repository } = await setUpRepository(overrides);

    await expect(repository.deleteOrder(ORDER_ID)).rejects.toMatchObject({ code: 'orders:errors.notDeletable' });
  });
});

test.each([
  ['updateOrder', [mowingOrder, { notes: 'Changed' }]],
  ['markOrdersInvoiced', [[{ orderId: ORDER_ID, amount: '0' }]]],
  ['stepOrderBack', [mowingOrder]],
  ['deleteOrder', [ORDER_ID]],
])('%s is forbidden for a worker', async (methodName, methodArguments) => {
  const { repository } = await setUpRepository({ membership: worker });

  await expect(repository[methodName](...methodArguments)).rejects.toMatchObject({ code: 'forbidden' });
});
