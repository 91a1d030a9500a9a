import { buildTimeLine } from '@tests/support/factories';
import { createSyncFixture } from '@tests/support/syncFixture';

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
