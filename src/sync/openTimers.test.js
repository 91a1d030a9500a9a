import { buildTimeLine } from '@tests/support/factories';
import { createSyncFixture, syncWithFailingPush } from '@tests/support/syncFixture';

async function startTimerOnAcceptedEntry(otherChanges) {
  const fixture = await createSyncFixture();
  const { server, workerDevice, workEntry, staff } = fixture;
  const openLine = buildTimeLine({ resourceId: staff.id, endAt: null });
  const timeLines = [...workEntry.timeLines, openLine];
  await workerDevice.upsert('workEntries', workEntry.id, { status: 'draft', timeLines, ...otherChanges });
  server.upsertRecord('workEntries', workEntry.id, { status: 'accepted' });
  await workerDevice.sync();
  return { ...fixture, openLine };
}

test('the timer keeps running in a new draft on the same order', async () => {
  const { server, order, openLine } = await startTimerOnAcceptedEntry();

  const drafts = server.listRecords('workEntries').filter((workEntry) => workEntry.status === 'draft');

  expect(drafts).toMatchObject([{ orderId: order.id, timeLines: [openLine] }]);
});

test('nothing fails if the timer was the only change', async () => {
  const { workerDevice } = await startTimerOnAcceptedEntry();

  expect(workerDevice.getSyncItems()).toEqual([]);
});

test('another change of the same item stays visible as failed', async () => {
  const { workerDevice } = await startTimerOnAcceptedEntry({ notes: 'Wet corner' });

  expect(workerDevice.getSyncItems()).toMatchObject([{ status: 'failed', payload: { notes: 'Wet corner' } }]);
});

describe('when the timer was stopped and the entry submitted after a failed push', () => {
  async function stopTimerOnAcceptedEntry() {
    const fixture = await createSyncFixture();
    const { server, workerDevice, workEntry, staff } = fixture;
    const closedLine = buildTimeLine({ resourceId: staff.id });
    const saveLine = (status, timeLine) =>
      workerDevice.upsert('workEntries', workEntry.id, { status, timeLines: [...workEntry.timeLines, timeLine] });
    await saveLine('draft', { ...closedLine, endAt: null });
    await syncWithFailingPush(server, workerDevice);
    await saveLine('submitted', closedLine);
    server.upsertRecord('workEntries', workEntry.id, { status: 'accepted' });
    await workerDevice.sync();
    return { ...fixture, closedLine };
  }

  test('the stopped line is submitted in a new entry', async () => {
    const { server, workEntry, closedLine } = await stopTimerOnAcceptedEntry();

    const newEntries = server.listRecords('workEntries').filter(({ id }) => id !== workEntry.id);

    expect(newEntries).toMatchObject([{ status: 'submitted', timeLines: [closedLine] }]);
  });

  test('nothing fails', async () => {
    const { workerDevice } = await stopTimerOnAcceptedEntry();

    expect(workerDevice.getSyncItems()).toEqual([]);
  });
});
