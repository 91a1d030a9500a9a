import { createSyncFixture } from '@tests/support/syncFixture';

import { createPhotoResolver } from './photoResolver';

async function createFixture() {
  const { server, ownerDevice } = await createSyncFixture();
  const downloadPhoto = jest.spyOn(ownerDevice.photoStorage, 'downloadPhoto');
  return { ...ownerDevice, server, downloadPhoto, resolvePhotoUri: createPhotoResolver(ownerDevice) };
}

test('resolves a local photo while offline', async () => {
  const { server, photoStorage, resolvePhotoUri } = await createFixture();
  await photoStorage.savePhoto('photo', 'file:///cache/1.jpg');
  server.setIsReachable(false);

  expect(await resolvePhotoUri('photo')).toBe('file:///photos/photo.jpg');
});

test('downloads a missing photo with a fresh token', async () => {
  const { server, apiClient, downloadPhoto, resolvePhotoUri } = await createFixture();
  const previousToken = apiClient.getToken();

  await resolvePhotoUri('photo');

  expect(apiClient.getToken()).not.toBe(previousToken);
  expect(downloadPhoto).toHaveBeenCalledWith('photo', `${server.apiUrl}/media/photo`, {
    Authorization: `Bearer ${apiClient.getToken()}`,
  });
});

test('concurrent calls share one download', async () => {
  const { downloadPhoto, resolvePhotoUri } = await createFixture();

  await Promise.all([resolvePhotoUri('photo'), resolvePhotoUri('photo')]);

  expect(downloadPhoto).toHaveBeenCalledTimes(1);
});

test('a failed download resolves to null and is repeated by the next call', async () => {
  const { downloadPhoto, resolvePhotoUri } = await createFixture();
  downloadPhoto.mockRejectedValueOnce(new Error('status=404'));

  expect([await resolvePhotoUri('photo'), await resolvePhotoUri('photo')]).toEqual([null, 'file:///photos/photo.jpg']);
});

test('without an API client a missing photo resolves to null', async () => {
  const { photoStorage } = await createFixture();

  expect(await createPhotoResolver({ photoStorage })('photo')).toBeNull();
});
