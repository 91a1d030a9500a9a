import { AppError } from '@domain/AppError';
import { isRejection } from '@services/api/ApiError';
import { uploadMedia } from '@services/api/syncApi';

import { addFailedAttempt, isUpload } from './syncItems';

/** Returns whether the photo is still part of its entry, or of a queued change to it. */
function isPhotoInUse(replica, { recordId: photoId, payload }) {
  const workEntry = replica.getConfirmedRecord('workEntries', payload.workEntryId);
  const holders = [workEntry, ...replica.getSyncItems().map((syncItem) => syncItem.payload)];
  return holders.some((values) => values?.photoIds?.includes(photoId));
}

/** Resolves to the error that fails the item, or to null if the item is finished. Rejects with a transient error. */
async function sendPhoto(syncItem, { replica, apiClient, photoStorage, signal }) {
  const photoId = syncItem.recordId;
  if (!isPhotoInUse(replica, syncItem)) {
    await photoStorage.deletePhoto(photoId);
    return null;
  }
  if ((await photoStorage.getPhotoUri(photoId)) === null) {
    // A reupload also covers photos that were taken on another device.
    return syncItem.kind === 'reupload' ? null : new AppError('photo_missing', `photoId=${photoId} has no file`);
  }
  try {
    await uploadMedia(apiClient, { photoId, uploadPart: await photoStorage.createUploadPart(photoId) }, signal);
    return null;
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    return error;
  }
}

async function uploadPhoto(syncItem, dependencies) {
  const error = await sendPhoto(syncItem, dependencies);
  await dependencies.runTransaction(({ syncItems }) => {
    // The item is gone if the user removed the photo during the upload.
    const currentItems = syncItems.filter(({ id }) => id === syncItem.id);
    return error
      ? { savedItems: currentItems.map((currentItem) => addFailedAttempt(currentItem, error, 'failed')) }
      : { removedItems: currentItems };
  });
}

/**
 * Uploads the pending photos one by one. So that photos never hold up records, it returns after the current upload
 * once getIsSyncRequested() is true; the requested cycle continues with the rest.
 */
export async function uploadPhotos(dependencies, getIsSyncRequested) {
  const pendingUploads = dependencies.replica
    .getSyncItems()
    .filter((syncItem) => isUpload(syncItem) && syncItem.status === 'pending');
  let serverError = null;
  for (const syncItem of pendingUploads) {
    try {
      await uploadPhoto(syncItem, dependencies);
    } catch (error) {
      // A 5xx can be caused by this one file, so the other photos still get their turn.
      if (!(error.statusCode >= 500)) {
        throw error;
      }
      serverError = error;
    }
    if (getIsSyncRequested()) {
      break;
    }
  }
  if (serverError) {
    throw serverError;
  }
}
