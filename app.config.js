const { version } = require('./package.json');

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.windrow';
const HEADER_COLOR = '#17452C';
const ACCENT_COLOR = '#F5B301';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Windrow uses your location to show the field you are in and the fields nearby, and to record an outline as you walk it.',
    NSCameraUsageDescription: 'Windrow uses the camera to add photos to your work entries.',
    NSPhotoLibraryUsageDescription: 'Windrow adds the photos you choose to your work entries.',
  },
  de: {
    NSLocationWhenInUseUsageDescription:
      'Windrow nutzt deinen Standort, um deinen aktuellen Schlag und Schläge in der Nähe zu zeigen und um Umrisse beim Ablaufen aufzuzeichnen.',
    NSCameraUsageDescription: 'Windrow nutzt die Kamera, um Fotos zu deinen Einträgen hinzuzufügen.',
    NSPhotoLibraryUsageDescription: 'Windrow fügt die Fotos, die du auswählst, zu deinen Einträgen hinzu.',
  },
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Windrow',
  slug: 'windrow',
  scheme: 'windrow',
  version,
  icon: './assets/icon.png',
  primaryColor: HEADER_COLOR,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS.en },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy customer data to a third party, and a restored sync queue would be stale.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it to open the camera below Android 10.
    blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-background-task',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false, motionUsagePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: HEADER_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    hasGoogleMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};
