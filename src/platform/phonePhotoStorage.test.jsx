import { File, Paths } from 'expo-file-system';

import { createPhonePhotoStorage } from './phonePhotoStorage';

const PHOTO_ID = 'photo-1';
const PHOTO_URL = 'https://windrow.example/media/photo-1';

async function createStorageWithPhoto(databaseName = 'workspace') {
  const photoStorage = createPhonePhotoStorage(databaseName);
  await photoStorage.savePhoto(PHOTO_ID, 'file:///camera/1.heic');
  return photoStorage;
}

test('stores a resized JPEG', async () => {
  const photoStorage = await createStorageWithPhoto();

  const file = new File(await photoStorage.getPhotoUri(PHOTO_ID));

  expect(await file.json()).toEqual({ width: 1600, height: 1200, format: 'jpeg' });
});

test('keeps a photo when the cache directory is emptied', async () => {
  const photoStorage = await createStorageWithPhoto();

  Paths.cache.list().forEach((entry) => entry.delete());

  expect(await photoStorage.getPhotoUri(PHOTO_ID)).not.toBeNull();
});

test('creates the multipart value that React Native uploads', async () => {
  const photoStorage = await createStorageWithPhoto();

  expect(await photoStorage.createUploadPart(PHOTO_ID)).toEqual({
    uri: await photoStorage.getPhotoUri(PHOTO_ID),
    name: 'photo-1.jpg',
    type: 'image/jpeg',
  });
});

test('rejects the upload part of a missing photo', async () => {
  await expect(createPhonePhotoStorage('workspace').createUploadPart(PHOTO_ID)).rejects.toThrow(PHOTO_ID);
});

test('deletes a photo', async () => {
  const photoStorage = await createStorageWithPhoto();

  await photoStorage.deletePhoto(PHOTO_ID);

  expect(await photoStorage.getPhotoUri(PHOTO_ID)).toBeNull();
});

test('ignores the deletion of a missing photo', async () => {
  await expect(createPhonePhotoStorage('workspace').deletePhoto(PHOTO_ID)).resolves.toBeUndefined();
});

test('clears only its own workspace', async () => {
  const sampleStorage = await createStorageWithPhoto('sample');
  const workspaceStorage = await createStorageWithPhoto('workspace');

  await sampleStorage.clear();

  expect(await sampleStorage.getPhotoUri(PHOTO_ID)).toBeNull();
  expect(await workspaceStorage.getPhotoUri(PHOTO_ID)).not.toBeNull();
});

test('stores a downloaded photo', async () => {
  const photoStorage = createPhonePhotoStorage('workspace');

  await photoStorage.downloadPhoto(PHOTO_ID, PHOTO_URL, {});

  expect(await photoStorage.getPhotoUri(PHOTO_ID)).not.toBeNull();
});

test('does not store the partial file of an interrupted download', async () => {
  const photoStorage = createPhonePhotoStorage('workspace');
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (url, destination) => {
    destination.write('partial content');
    throw new Error('connection lost');
  });

  await expect(photoStorage.downloadPhoto(PHOTO_ID, PHOTO_URL, {})).rejects.toThrow('connection lost');

  expect(await photoStorage.getPhotoUri(PHOTO_ID)).toBeNull();
});
