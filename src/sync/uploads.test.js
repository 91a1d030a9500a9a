import { createSyncFixture } from '@tests/support/syncFixture';

async function createFixtureWithPhoto() {
  const fixture = await createSyncFixture();
  const attachPhoto = () =>
    fixture.workerDevice.photoRepository.attachPhoto(fixture.workEntry.id, 'file:///cache/1.jpg');
  return { ...fixture, attachPhoto, photoId: await attachPhoto() };
}

test('a photo attached offline uploads once after a restart', async () => {
  const { server, workerDevice } = await createFixtureWithPhoto();
  server.setIsReachable(false);
  await workerDevice.sync();
  await workerDevice.restart();
  server.setIsReachable(true);

  await workerDevice.sync();
  await workerDevice.sync();

  expect(server.requests.filter(({ route }) => route === 'POST /media')).toHaveLength(1);
});

test('a failing upload does not hold up its entry', async () => {
  const { server, workerDevice } = await createFixtureWithPhoto();
  server.stubRoute('POST /media', () => ({ status: 500 }));

  await workerDevice.sync();

  expect(workerDevice.getSyncItems()).toMatchObject([{ table: 'media', status: 'pending', attempts: 1 }]);
});

test('a photo that causes a 500 does not hold up the next photo', async () => {
  const { server, workerDevice, photoId, attachPhoto } = await createFixtureWithPhoto();
  const nextPhotoId = await attachPhoto();
  server.stubRoute('POST /media', (request, respond) =>
    request.body.get('id') === photoId ? { status: 500 } : respond(request),
  );

  await workerDevice.sync();

  expect(server.listMediaIds()).toEqual([nextPhotoId]);
});

test('an edit made during an upload is pushed before the next photo', async () => {
  const { server, workerDevice, workEntry, attachPhoto } = await createFixtureWithPhoto();
  await attachPhoto();
  const restoreRoute = server.stubRoute('POST /media', async (request, respond) => {
    restoreRoute();
    await workerDevice.upsert('workEntries', workEntry.id, { notes: 'Wet' });
    workerDevice.syncEngine.requestSync();
    return respond(request);
  });

  await workerDevice.sync();

  expect(server.requests.slice(-2).map(({ route }) => route)).toEqual(['POST /sync/push', 'POST /media']);
});

test("a refused photo fails with the server's code", async () => {
  const { server, workerDevice } = await createFixtureWithPhoto();
  server.stubRoute('POST /media', () => ({ status: 415, body: { code: 'unsupported_media', message: '' } }));

  await workerDevice.sync();

  expect(workerDevice.getSyncItems()).toMatchObject([{ status: 'failed', lastError: { code: 'unsupported_media' } }]);
});

test('a photo whose file is gone fails with photo_missing', async () => {
  const { workerDevice } = await createFixtureWithPhoto();
  await workerDevice.photoStorage.clear();

  await workerDevice.sync();

  expect(workerDevice.getSyncItems()).toMatchObject([{ status: 'failed', lastError: { code: 'photo_missing' } }]);
});

test('the photo of a draft that was deleted before any sync is not uploaded', async () => {
  const { server, workerDevice, buildNewEntry } = await createSyncFixture();
  const draft = buildNewEntry({ status: 'draft' });
  await workerDevice.create('workEntries', draft);
  await workerDevice.photoRepository.attachPhoto(draft.id, 'file:///cache/1.jpg');
  await workerDevice.remove('workEntries', draft.id);

  await workerDevice.sync();

  expect([server.listMediaIds(), workerDevice.getSyncItems()]).toEqual([[], []]);
});
