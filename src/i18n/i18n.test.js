import { AppError } from '@domain/AppError';

import { translateError } from './errorMessages';
import { createI18n, resolveLanguage, resolveLocale } from './i18n';
import { de } from './locales/de';
import { en } from './locales/en';

const { t } = createI18n('en');

/** Returns an object from each dotted key to the names of the parameters in its text. */
function collectParameterNames(texts, keyPrefix = '') {
  const entries = Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, new Set(value.match(/{{\w+}}/g))]]
      : Object.entries(collectParameterNames(value, `${keyPrefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

test('German has the keys and parameters of English', () => {
  expect(collectParameterNames(de)).toEqual(collectParameterNames(en));
});

test.each([
  ['system', ['fr-FR', 'de-CH'], 'de'],
  ['system', ['fr-FR'], 'en'],
  ['en', ['de-DE'], 'en'],
])('languageSetting=%s on a device with %j resolves to %s', (languageSetting, deviceLanguageTags, expected) => {
  expect(resolveLanguage(languageSetting, deviceLanguageTags)).toBe(expected);
});

test("the locale is the device's own variant of the language", () => {
  expect(resolveLocale('de', ['en-US', 'de-AT'])).toBe('de-AT');
});

test("a user's text is not read as translation syntax", () => {
  const name = '$t(appName) {{count}} <b>';

  expect(t('customers:manage.archived', { name, count: 1 })).toBe(`${name} archived`);
});

test('an error is translated by its code', () => {
  const error = new AppError('work_entry_accepted', 'work entry id=1 has status=accepted');

  expect(translateError(t, error)).toBe('The office has already accepted this entry.');
});

test.each([new AppError('unknown_code', 'internal text'), new Error('internal text')])(
  'the message of %p is never shown',
  (error) => {
    expect(translateError(t, error)).toBe('That did not work. Please try again.');
  },
);
