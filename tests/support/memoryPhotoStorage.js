/** A PNG of one pixel. The server identifies a photo's format by its content. */
const PHOTO_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNgYGAAAAAEAAH2FzhVAAAAAElFTkSuQmCC',
  'base64',
);

/** Returns an in-memory fake of the platform's photo storage. */
export function createMemoryPhotoStorage() {
  const photoIds = new Set();

  async function addPhoto(photoId) {
    photoIds.add(photoId);
  }

  return {
    savePhoto: addPhoto,
    downloadPhoto: addPhoto,
    getPhotoUri: async (photoId) => (photoIds.has(photoId) ? `file:///photos/${photoId}.jpg` : null),
    createUploadPart: async () => new Blob([PHOTO_BYTES], { type: 'image/png' }),
    async deletePhoto(photoId) {
      photoIds.delete(photoId);
    },
    clear: async () => photoIds.clear(),
  };
}
