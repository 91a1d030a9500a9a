const MAX_PHOTO_EDGE_PIXELS = 1600;

export const PHOTO_JPEG_QUALITY = 0.8;
export const PHOTO_DOWNLOAD_TIMEOUT_MS = 60_000;

/** Returns the size at which a photo is stored. The aspect ratio is kept, and a small photo is not enlarged. */
export function calculateStoredPhotoSize({ width, height }) {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
