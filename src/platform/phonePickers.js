import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { AppError } from '@domain/AppError';

/** A cancelled, failed or missing pickerResult has no assets. */
function getAssetUris(pickerResult) {
  return pickerResult?.assets?.map((asset) => asset.uri) ?? [];
}

export const phonePhotoPicker = {
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) {
      throw new AppError('camera_denied', `camera permission has status=${permission.status}`);
    }
    return getAssetUris(await launchCameraAsync({ mediaTypes: ['images'] }));
  },

  async pickPhotos() {
    return getAssetUris(await launchImageLibraryAsync({ mediaTypes: ['images'], allowsMultipleSelection: true }));
  },

  /** Android can destroy the app's activity while the camera is open, and keeps the result for the next one. */
  async getPendingPhotos() {
    return getAssetUris(await getPendingResultAsync());
  },
};

/**
 * Offers every file. The system pickers filter by MIME type only, and know none for GeoPackage or GeoJSON, so a filter
 * would hide valid files. The server refuses a file of another kind.
 */
export async function pickPhoneDocument() {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) {
    return null;
  }
  const [{ uri, name, mimeType }] = assets;
  return {
    fileName: name,
    byteCount: new File(uri).size,
    // Android refuses a multipart file without a type.
    uploadPart: { uri, name, type: mimeType ?? 'application/octet-stream' },
  };
}
