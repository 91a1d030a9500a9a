import { createFormatters } from './formatters';
import { createI18n } from './i18n';

const today = '2026-07-14';
const english = createFormatters({ locale: 'en-GB', currency: 'EUR', today, t: createI18n('en').t });
const german = createFormatters({ locale: 'de-DE', currency: 'EUR', today, t: createI18n('de').t });

function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

test.each([
  ['formatMoney', ['66.875'], '€66.88'],
  ['formatMoney', ['1.005'], '€1.01'],
  ['formatMoney', ['-18.4'], '−€18.40'],
  ['formatMoney', ['-0.001'], '€0.00'],
  ['formatMoney', ['412.6', { isSigned: true }], '+€412.60'],
  ['formatRate', ['1.7590', 'l'], '€1.759 per l'],
  ['formatArea', ['1'], '1.00 ha'],
  ['formatQuantity', ['1.000', 'bale'], '1 bale'],
  ['formatQuantity', ['84', 'bale'], '84 bales'],
  ['formatDuration', [125], '2 h 05 min'],
  ['formatDuration', [5], '5 min'],
  ['formatDistance', [896], '900 m'],
  ['formatDistance', [998], '1 km'],
  ['formatDistance', [4120], '4.1 km'],
  ['formatDate', ['2026-08-01'], '1 Aug'],
  ['formatDate', ['2025-08-01'], '1 Aug 2025'],
  ['formatRelativeDate', ['2026-07-13'], 'Yesterday'],
  ['formatDateTime', ['2026-07-13T22:30:00Z'], 'Today, 00:30'],
  ['formatTimeAgo', ['2026-07-14T08:00:00Z', '2026-07-14T08:03:00Z'], '3 min ago'],
])('%s(%j) is %s in English', (name, values, expected) => {
  expect(normalizeSpaces(english[name](...values))).toBe(expected);
});

test.each([
  ['formatMoney', '1284', '1.284,00 €'],
  ['formatDecimalInput', '1250.500', '1250,5'],
])('%s(%j) is %s in German', (name, value, expected) => {
  expect(normalizeSpaces(german[name](value))).toBe(expected);
});
