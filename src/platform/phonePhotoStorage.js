import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { calculateStoredPhotoSize, PHOTO_DOWNLOAD_TIMEOUT_MS, PHOTO_JPEG_QUALITY } from '@domain/photoFiles';

/** Writes a resized JPEG to the cache directory. Native bitmaps are released at once, since each takes about 50 MB. */
async function createResizedJpeg(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  const sourceImage = await context.renderAsync();
  const resizedImage = await context.resize(calculateStoredPhotoSize(sourceImage)).renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  [context, sourceImage, resizedImage].forEach((sharedObject) => sharedObject.release());
  return new File(uri);
}

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

/** Keeps the photos of one workspace in the document directory, which the system never empties. */
export function createPhonePhotoStorage(databaseName) {
  const directory = new Directory(Paths.document, 'photos', databaseName);

  function getPhotoFile(photoId) {
    return new File(directory, `${photoId}.jpg`);
  }

  async function moveIntoStorage(temporaryFile, photoId) {
    directory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(getPhotoFile(photoId), { overwrite: true });
  }

  return {
    async savePhoto(photoId, sourceUri) {
      await moveIntoStorage(await createResizedJpeg(sourceUri), photoId);
    },

    async getPhotoUri(photoId) {
      const file = getPhotoFile(photoId);
      return file.exists ? file.uri : null;
    },

    async createUploadPart(photoId) {
      const file = getPhotoFile(photoId);
      if (!file.exists) {
        throw new Error(`no stored file for photoId=${photoId}`);
      }
      return { uri: file.uri, name: file.name, type: 'image/jpeg' };
    },

    async downloadPhoto(photoId, url, headers) {
      // On Android an interrupted download leaves a partial file at its destination.
      const temporaryFile = new File(Paths.cache, `${randomUUID()}.jpg`);
      await File.downloadFileAsync(url, temporaryFile, {
        headers,
        signal: AbortSignal.timeout(PHOTO_DOWNLOAD_TIMEOUT_MS),
      });
      await moveIntoStorage(temporaryFile, photoId);
    },

    deletePhoto: async (photoId) => deleteIfExists(getPhotoFile(photoId)),
    clear: async () => deleteIfExists(directory),
  };
}
