import { createInstance } from 'i18next';

import { de } from './locales/de';
import { en } from './locales/en';

export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch' };

const DEFAULT_LOCALES = { en: 'en-GB', de: 'de-DE' };

function getLanguage(languageTag) {
  return languageTag.split('-')[0];
}

/** Returns the language of the texts. languageSetting is a language or "system". */
export function resolveLanguage(languageSetting, deviceLanguageTags) {
  const candidates = [languageSetting, ...deviceLanguageTags.map(getLanguage), 'en'];
  return candidates.find((candidate) => candidate in LANGUAGE_NAMES);
}

/** Returns the locale of numbers and dates: the device's own variant of language, if it has one. */
export function resolveLocale(language, deviceLanguageTags) {
  return deviceLanguageTags.find((tag) => getLanguage(tag) === language) ?? DEFAULT_LOCALES[language];
}

/** Hermes has no Intl.PluralRules. i18next then chooses between "one" and "other", which suits both languages. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en, de },
    defaultNS: 'common',
    fallbackNS: 'common',
    fallbackLng: 'en',
    interpolation: { escapeValue: false },
  });
  return i18n;
}
