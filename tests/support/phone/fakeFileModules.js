import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

import { phone } from './phoneState';

const CAMERA_IMAGE_SIZE = { width: 4032, height: 3024 };

/** Writes to the in-memory file system that expo-file-system ships for Jest, and returns the file's URI. */
function writeCacheFile(text) {
  const file = new File(Paths.cache, randomUUID());
  file.write(text);
  return file.uri;
}

function buildPickerResult(uris) {
  return uris.length > 0 ? { canceled: false, assets: uris.map((uri) => ({ uri })) } : { canceled: true, assets: null };
}

export const fakeImagePicker = {
  requestCameraPermissionsAsync: async () => ({
    status: phone.cameraPermission,
    granted: phone.cameraPermission === 'granted',
  }),
  launchCameraAsync: async () => buildPickerResult(phone.pickedPhotoUris.slice(0, 1)),
  launchImageLibraryAsync: async () => buildPickerResult(phone.pickedPhotoUris),
  async getPendingResultAsync() {
    const uris = phone.pendingPhotoUris;
    phone.pendingPhotoUris = [];
    return uris.length > 0 ? buildPickerResult(uris) : null;
  },
};

/** A saved image is a JSON file that holds its size and format. */
function createImageContext(size) {
  return {
    resize: createImageContext,
    release() {},
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async ({ format }) => ({ ...size, uri: writeCacheFile(JSON.stringify({ ...size, format })) }),
    }),
  };
}

export const fakeImageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => createImageContext(CAMERA_IMAGE_SIZE) },
};

export const fakeDocumentPicker = {
  async getDocumentAsync() {
    if (!phone.pickedDocument) {
      return buildPickerResult([]);
    }
    const { fileName, text } = phone.pickedDocument;
    return { canceled: false, assets: [{ name: fileName, uri: writeCacheFile(text) }] };
  },
};

export const fakeSharing = {
  async shareAsync(uri, { mimeType }) {
    const file = new File(uri);
    // Buffer keeps a byte order mark, which file.text() would strip.
    phone.sharedFiles.push({ fileName: file.name, mimeType, text: Buffer.from(await file.bytes()).toString() });
  },
};
