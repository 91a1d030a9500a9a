import { randomUUID as mockRandomUuid } from 'node:crypto';

import { phone as mockPhone } from './phoneState';

jest.mock('expo-secure-store', () => jest.requireActual('./fakeStorageModules').fakeSecureStore);
jest.mock('expo-location', () => jest.requireActual('./fakeSensorModules').fakeLocation);
jest.mock('expo-network', () => jest.requireActual('./fakeSensorModules').fakeNetwork);
jest.mock('expo-image-picker', () => jest.requireActual('./fakeFileModules').fakeImagePicker);
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakeFileModules').fakeImageManipulator);
jest.mock('expo-document-picker', () => jest.requireActual('./fakeFileModules').fakeDocumentPicker);
jest.mock('expo-sharing', () => jest.requireActual('./fakeFileModules').fakeSharing);

jest.mock('expo-crypto', () => ({ randomUUID: () => mockRandomUuid() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: mockPhone.languageTag }] }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-constants', () => ({
  get expoConfig() {
    const hasKey = mockPhone.hasGoogleMapsKey;
    return { hostUri: 'metro.example:8081', extra: { hasGoogleMapsKey: { android: hasKey, ios: hasKey } } };
  },
}));

jest.mock('expo-linking', () => ({
  openURL: async (url) => mockPhone.openedUrls.push(url),
  openSettings: async () => mockPhone.openedUrls.push('app-settings:'),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: async () => mockPhone.playedHaptics.push('impact'),
  notificationAsync: async (feedbackType) => mockPhone.playedHaptics.push(feedbackType),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockPhone.keepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag) => mockPhone.keepAwakeTags.delete(tag),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (taskName) => mockPhone.backgroundTaskNames.add(taskName),
  unregisterTaskAsync: async (taskName) => mockPhone.backgroundTaskNames.delete(taskName),
}));
