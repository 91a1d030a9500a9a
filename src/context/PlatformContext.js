import { createContext, use } from 'react';

/**
 * @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus
 * @typedef {{ status: PermissionStatus, canAskAgain: boolean }} Permission
 * @typedef {{ lat: number, lng: number, accuracyMeters: number }} PositionFix
 * @typedef {() => void} Unsubscribe
 * @typedef {unknown} FormDataPart The value that `formData.append('file', part)` takes on this platform.
 *
 * @typedef {object} Platform Everything that differs between the phone, the office client and the dev preview.
 * @property {string} apiUrl
 * @property {import('axios').AxiosAdapter} [httpAdapter] Replaces the default adapter of axios.
 * @property {(url: string) => WebSocket} createWebSocket
 * @property {(databaseName: string) => import('@react-native-async-storage/async-storage').AsyncStorage} createStorage
 * @property {{
 *   getItem: (key: string) => Promise<string | null>,
 *   setItem: (key: string, value: string) => Promise<void>,
 *   removeItem: (key: string) => Promise<void>,
 * }} secureStorage
 * @property {(databaseName: string) => {
 *   savePhoto: (photoId: string, sourceUri: string) => Promise<void>,
 *   getPhotoUri: (photoId: string) => Promise<string | null>,
 *   createUploadPart: (photoId: string) => Promise<FormDataPart>,
 *   downloadPhoto: (photoId: string, url: string, headers: object) => Promise<void>,
 *   deletePhoto: (photoId: string) => Promise<void>,
 *   clear: () => Promise<void>,
 * }} createPhotoStorage The durable photo files of one workspace. savePhoto stores a resized JPEG.
 * @property {() => string} createId
 * @property {() => string[]} getLanguageTags The user's BCP 47 tags, most preferred first.
 * @property {import('react').ComponentType} MapView Takes the props of TileFreeMap.
 * @property {import('react').ComponentType<{
 *   mode: 'date' | 'time',
 *   title: string,
 *   value: Date,
 *   onConfirm: (value: Date) => void,
 *   onDismiss: () => void,
 * }>} DateTimePicker Is open while it is mounted.
 * @property {{
 *   getPermission: () => Promise<Permission>,
 *   requestPermission: () => Promise<Permission>,
 *   openSettings?: () => Promise<void>,
 *   watchPosition: (
 *     options: { isHighAccuracy: boolean },
 *     onPosition: (fix: PositionFix) => void,
 *     onError: (error: Error) => void,
 *   ) => Unsubscribe,
 * }} location
 * @property {{
 *   getIsConnected: () => Promise<boolean>,
 *   subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe,
 * }} connectivity
 * @property {(listener: () => void) => Unsubscribe} subscribeToForeground
 * @property {{
 *   takePhoto?: () => Promise<string[]>,
 *   pickPhotos: () => Promise<string[]>,
 *   getPendingPhotos: () => Promise<string[]>,
 * }} photoPicker Each resolves to temporary URIs, none if cancelled. takePhoto rejects with code camera_denied.
 * @property {(
 *   extensions: string[],
 * ) => Promise<{ fileName: string, byteCount: number, uploadPart: FormDataPart } | null>} pickDocument
 * @property {{
 *   shareText: (text: string) => Promise<void>,
 *   shareFile: (file: { fileName: string, mimeType: string, text: string }) => Promise<void>,
 * }} sharing
 * @property {(url: string) => Promise<void>} openUrl
 * @property {{ playImpact: () => void, playSuccess: () => void }} haptics
 * @property {() => Unsubscribe} keepScreenAwake
 * @property {{ register: () => Promise<void>, unregister: () => Promise<void> }} [backgroundTask]
 * @property {{ subscribeToEscape: (listener: () => void) => Unsubscribe }} [hardwareKeyboard] Escape calls only the
 *   latest listener.
 * @property {() => void} [hideSplashScreen]
 */

export const PlatformContext = createContext(null);

/** @returns {Platform} */
export function usePlatform() {
  return use(PlatformContext);
}
