import Big from 'big.js';

import { formatDecimalInput } from '@domain/decimals';
import { DECIMAL_LIMITS } from '@domain/limits';

const MINUS_SIGN = '\u2212';

function getSign(amount, isSigned) {
  if (amount.lt(0)) {
    return MINUS_SIGN;
  }
  return isSigned && amount.gt(0) ? '+' : '';
}

/** Each formatter takes a Big, a decimal string or a number, and rounds half up. */
export function createNumberFormatters({ locale, currency, t }) {
  const numberFormats = new Map();

  function formatDecimal(decimal, options) {
    const key = JSON.stringify(options);
    if (!numberFormats.has(key)) {
      numberFormats.set(key, new Intl.NumberFormat(locale, options));
    }
    return numberFormats.get(key).format(new Big(decimal).round(options.maximumFractionDigits).toNumber());
  }

  function formatNumber(decimal, maximumFractionDigits = 0, minimumFractionDigits = 0) {
    return formatDecimal(decimal, { maximumFractionDigits, minimumFractionDigits });
  }

  function formatCurrency(decimal, maximumFractionDigits, minimumFractionDigits) {
    return formatDecimal(decimal, { style: 'currency', currency, maximumFractionDigits, minimumFractionDigits });
  }

  function formatMoney(decimal, { isSigned = false, decimalPlaces = 2 } = {}) {
    const amount = new Big(decimal).round(decimalPlaces);
    return getSign(amount, isSigned) + formatCurrency(amount.abs(), decimalPlaces, decimalPlaces);
  }

  function formatPrice(rate) {
    return formatCurrency(rate, DECIMAL_LIMITS.rate.decimalPlaces, 2);
  }

  function formatRate(rate, unit) {
    return t('formats.rate', { amount: formatPrice(rate), unit: t(`units.${unit}`, { count: 1 }) });
  }

  function formatUnit(unit, quantity = 2) {
    return t(`units.${unit}`, { count: Number(quantity) });
  }

  function formatQuantity(quantity, unit) {
    const number = formatNumber(quantity, DECIMAL_LIMITS.quantity.decimalPlaces);
    return `${number}\u00a0${formatUnit(unit, quantity)}`;
  }

  function formatDuration(totalMinutes) {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = String(totalMinutes % 60);
    return hours === 0
      ? t('formats.minutes', { minutes })
      : t('formats.hoursAndMinutes', { hours: formatNumber(hours), minutes: minutes.padStart(2, '0') });
  }

  function formatDistance(meters) {
    const roundedMeters = Math.round(meters / 10) * 10;
    return roundedMeters < 1000
      ? `${roundedMeters}\u00a0m`
      : `${formatNumber(meters / 1000, meters < 100_000 ? 1 : 0)}\u00a0km`;
  }

  return {
    formatNumber,
    formatMoney,
    formatPrice,
    formatRate,
    formatUnit,
    formatQuantity,
    formatDuration,
    formatDistance,
    formatArea: (areaHa) => `${formatNumber(areaHa, 2, 2)}\u00a0ha`,
    formatPercent: (percent) => `${formatNumber(percent).replace('-', MINUS_SIGN)}\u00a0%`,
    formatDecimalInput: (decimal) => (decimal ? formatDecimalInput(decimal, locale) : ''),
  };
}
