import { calculateStoredPhotoSize, PHOTO_DOWNLOAD_TIMEOUT_MS, PHOTO_JPEG_QUALITY } from '@domain/photoFiles';

async function createResizedJpeg(sourceUri) {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const { width, height } = calculateStoredPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
}

function getCacheKey(photoId) {
  return `/photos/${photoId}`;
}

/** Keeps the photos of one workspace in Cache Storage, which holds binary data without encoding it as text. */
export function createBrowserPhotoStorage(databaseName) {
  const objectUrlsByPhotoId = new Map();

  async function readBlob(photoId) {
    const response = await caches.match(getCacheKey(photoId), { cacheName: databaseName });
    return response ? response.blob() : null;
  }

  async function writeBlob(photoId, blob) {
    const cache = await caches.open(databaseName);
    await cache.put(getCacheKey(photoId), new Response(blob));
  }

  function revokeObjectUrl(photoId) {
    URL.revokeObjectURL(objectUrlsByPhotoId.get(photoId));
    objectUrlsByPhotoId.delete(photoId);
  }

  return {
    async savePhoto(photoId, sourceUri) {
      await writeBlob(photoId, await createResizedJpeg(sourceUri));
    },

    async getPhotoUri(photoId) {
      const blob = await readBlob(photoId);
      if (blob && !objectUrlsByPhotoId.has(photoId)) {
        objectUrlsByPhotoId.set(photoId, URL.createObjectURL(blob));
      }
      return objectUrlsByPhotoId.get(photoId) ?? null;
    },

    async createUploadPart(photoId) {
      const blob = await readBlob(photoId);
      if (!blob) {
        throw new Error(`no stored file for photoId=${photoId}`);
      }
      return new File([blob], `${photoId}.jpg`, { type: blob.type });
    },

    async downloadPhoto(photoId, url, headers) {
      const response = await fetch(url, { headers, signal: AbortSignal.timeout(PHOTO_DOWNLOAD_TIMEOUT_MS) });
      if (!response.ok) {
        throw new Error(`download of photoId=${photoId} failed with status=${response.status}`);
      }
      await writeBlob(photoId, await response.blob());
    },

    async deletePhoto(photoId) {
      revokeObjectUrl(photoId);
      const cache = await caches.open(databaseName);
      await cache.delete(getCacheKey(photoId));
    },

    async clear() {
      [...objectUrlsByPhotoId.keys()].forEach(revokeObjectUrl);
      await caches.delete(databaseName);
    },
  };
}
