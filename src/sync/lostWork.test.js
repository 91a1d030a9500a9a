import { createSyncFixture } from '@tests/support/syncFixture';

/** Runs and syncs makeChanges after a backup, restores that backup, and returns the fixture. */
async function loseChanges(makeChanges) {
  const fixture = await createSyncFixture();
  const backup = fixture.server.createBackup();
  const newEntry = fixture.buildNewEntry();
  await makeChanges({ ...fixture, newEntry });
  await fixture.workerDevice.sync();
  await fixture.ownerDevice.sync();
  fixture.server.restoreBackup(backup);
  return { ...fixture, newEntry };
}

function createEntry({ workerDevice, newEntry }) {
  return workerDevice.create('workEntries', newEntry);
}

test('an entry that the server holds in an older state is sent again', async () => {
  const { server, workerDevice, workEntry } = await loseChanges((fixture) =>
    fixture.workerDevice.upsert('workEntries', fixture.workEntry.id, { notes: 'Wet' }),
  );

  await workerDevice.sync();

  expect(server.getRecord(workEntry.id).notes).toBe('Wet');
});

test('a lost deletion of an entry is sent again', async () => {
  const { server, workerDevice, workEntry } = await loseChanges((fixture) =>
    fixture.workerDevice.remove('workEntries', fixture.workEntry.id),
  );

  await workerDevice.sync();

  expect(server.getRecord(workEntry.id).deletedAt).not.toBeNull();
});

test("another user's lost entry is not sent", async () => {
  const { server, ownerDevice, newEntry } = await loseChanges(createEntry);

  await ownerDevice.sync();

  expect(server.getRecord(newEntry.id)).toBeNull();
});

test('a lost accepted entry returns as submitted, without rates', async () => {
  const { server, workerDevice, newEntry } = await loseChanges(async (fixture) => {
    await createEntry(fixture);
    await fixture.workerDevice.sync();
    fixture.server.upsertRecord('workEntries', fixture.newEntry.id, { status: 'accepted', billingRates: {} });
  });

  await workerDevice.sync();

  expect(server.getRecord(newEntry.id)).toMatchObject({ status: 'submitted', billingRates: null });
});

test('a queued edit of a lost entry is sent after the entry', async () => {
  const { server, workerDevice, newEntry } = await loseChanges(createEntry);
  await workerDevice.upsert('workEntries', newEntry.id, { notes: 'Wet' });

  await workerDevice.sync();

  expect(server.getRecord(newEntry.id).notes).toBe('Wet');
});

test('the lost order of an unsent entry is sent again', async () => {
  const { server, workerDevice, buildNewEntry } = await loseChanges((fixture) =>
    fixture.workerDevice.create('orders', fixture.buildNewOrder({ id: 'lost-order' })),
  );
  await workerDevice.create('workEntries', buildNewEntry({ orderId: 'lost-order' }));

  await workerDevice.sync();

  expect(server.getRecord('lost-order')).not.toBeNull();
});

test('a lost photo is uploaded again', async () => {
  const { server, workerDevice } = await loseChanges((fixture) =>
    fixture.workerDevice.photoRepository.attachPhoto(fixture.workEntry.id, 'file:///cache/1.jpg'),
  );

  await workerDevice.sync();

  expect(server.listMediaIds()).toHaveLength(1);
});

test('an edit arrives although the backup is restored between the pull and the push', async () => {
  const { server, workerDevice, workEntry } = await createSyncFixture();
  const backup = server.createBackup();
  await workerDevice.upsert('workEntries', workEntry.id, { notes: 'Wet' });
  await workerDevice.sync();
  const restoreRoute = server.stubRoute('POST /sync/push', (request, respond) => {
    restoreRoute();
    server.restoreBackup(backup);
    return respond(request);
  });
  await workerDevice.upsert('workEntries', workEntry.id, { areaHa: '5' });

  await workerDevice.sync();
  await workerDevice.sync();

  expect(server.getRecord(workEntry.id)).toMatchObject({ notes: 'Wet', areaHa: '5.00' });
});
