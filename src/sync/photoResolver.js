import { getMediaUrl } from '@services/api/syncApi';

/**
 * Returns `resolvePhotoUri(photoId)`, which resolves to the URI of the local file and downloads it first if the device
 * lacks it. It resolves to null while the photo is unavailable: offline, or not uploaded yet by its author. Sample
 * mode passes no apiClient.
 */
export function createPhotoResolver({ photoStorage, apiClient }) {
  const pendingResolutions = new Map();

  async function downloadPhoto(photoId) {
    try {
      // The platform's download bypasses axios and its handling of a 401, so the token must be fresh.
      const headers = { Authorization: `Bearer ${await apiClient.renewToken()}` };
      await photoStorage.downloadPhoto(photoId, getMediaUrl(apiClient, photoId), headers);
    } catch {
      return null;
    }
    return photoStorage.getPhotoUri(photoId);
  }

  async function findPhotoUri(photoId) {
    const localUri = await photoStorage.getPhotoUri(photoId);
    return localUri === null && apiClient ? downloadPhoto(photoId) : localUri;
  }

  return function resolvePhotoUri(photoId) {
    if (!pendingResolutions.has(photoId)) {
      const resolution = findPhotoUri(photoId).finally(() => pendingResolutions.delete(photoId));
      pendingResolutions.set(photoId, resolution);
    }
    return pendingResolutions.get(photoId);
  };
}
