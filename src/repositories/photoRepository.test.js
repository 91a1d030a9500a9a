import { MAX_PHOTO_COUNT } from '@domain/limits';
import { buildWorkEntry } from '@tests/support/factories';
import { createRepositoryContext } from '@tests/support/repositoryContext';

import { createPhotoRepository } from './photoRepository';

async function createFixture(overrides) {
  const workEntry = buildWorkEntry(overrides);
  const context = await createRepositoryContext({ records: { workEntries: [workEntry] } });
  const repository = createPhotoRepository(context);
  return {
    ...context,
    attachPhoto: () => repository.attachPhoto(workEntry.id, 'file:///cache/1.jpg'),
    removePhoto: (photoId) => repository.removePhoto(workEntry.id, photoId),
  };
}

describe('attachPhoto', () => {
  test("queues the entry's photoIds and the upload in one storage call", async () => {
    const { attachPhoto, replica, storage } = await createFixture();
    const setMany = jest.spyOn(storage, 'setMany');

    const photoId = await attachPhoto();

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(replica.getSyncItems()).toMatchObject([
      { payload: { photoIds: [photoId] } },
      { table: 'media', recordId: photoId },
    ]);
  });

  test('queues nothing if the file cannot be copied', async () => {
    const { attachPhoto, replica, photoStorage } = await createFixture();
    jest.spyOn(photoStorage, 'savePhoto').mockRejectedValue(new Error('disk full'));

    await expect(attachPhoto()).rejects.toThrow('disk full');
    expect(replica.getSyncItems()).toEqual([]);
  });

  test.each([
    ['work_entry_accepted', { status: 'accepted' }],
    ['too_many_photos', { photoIds: Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => `photo-${index}`) }],
  ])('rejects with %s and leaves no file', async (code, overrides) => {
    const { attachPhoto, photoStorage } = await createFixture(overrides);
    const savePhoto = jest.spyOn(photoStorage, 'savePhoto');

    await expect(attachPhoto()).rejects.toMatchObject({ code });
    expect(await photoStorage.getPhotoUri(savePhoto.mock.calls[0][0])).toBeNull();
  });
});

describe('removePhoto', () => {
  test('cancels an upload that has not happened yet', async () => {
    const { attachPhoto, removePhoto, replica } = await createFixture();

    await removePhoto(await attachPhoto());

    expect(replica.getSyncItems()).toEqual([]);
  });

  test('deletes the local file', async () => {
    const { attachPhoto, removePhoto, photoStorage } = await createFixture();
    const photoId = await attachPhoto();

    await removePhoto(photoId);

    expect(await photoStorage.getPhotoUri(photoId)).toBeNull();
  });
});
