import { AppError } from '@domain/AppError';
import { MAX_PHOTO_COUNT } from '@domain/limits';
import { MEDIA_TABLE } from '@sync/syncItems';

import { buildUpsert } from './changes';
import { getEditableWorkEntry } from './workEntryChanges';

export function createPhotoRepository({ replica, createId, getMembership, photoStorage }) {
  /** Stores an entry's new photoIds and the matching change of the upload queue in one storage call. */
  function writePhotoIds(workEntryId, getPhotoIds, mediaChange) {
    return replica.write((records) => {
      const workEntry = getEditableWorkEntry(records, workEntryId, getMembership());
      const payload = { photoIds: getPhotoIds(workEntry.photoIds) };
      return [
        buildUpsert('workEntries', workEntryId, payload),
        { table: MEDIA_TABLE, payload: { workEntryId }, ...mediaChange },
      ];
    });
  }

  /** Copies the picked file out of the cache directory, adds it to the entry, and resolves to its id. */
  async function attachPhoto(workEntryId, sourceUri) {
    const photoId = createId();
    const appendPhotoId = (photoIds) => {
      if (photoIds.length >= MAX_PHOTO_COUNT) {
        const message = `work entry id=${workEntryId} has photoCount=${photoIds.length}`;
        throw new AppError('too_many_photos', message, { max: MAX_PHOTO_COUNT });
      }
      return [...photoIds, photoId];
    };

    await photoStorage.savePhoto(photoId, sourceUri);
    try {
      await writePhotoIds(workEntryId, appendPhotoId, { recordId: photoId, op: 'upsert' });
    } catch (error) {
      await photoStorage.deletePhoto(photoId);
      throw error;
    }
    return photoId;
  }

  async function removePhoto(workEntryId, photoId) {
    const omitPhotoId = (photoIds) => photoIds.filter((id) => id !== photoId);
    await writePhotoIds(workEntryId, omitPhotoId, { recordId: photoId, op: 'delete' });
    await photoStorage.deletePhoto(photoId);
  }

  return { attachPhoto, removePhoto };
}
