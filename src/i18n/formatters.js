import { createDateFormatters } from './dateFormatters';
import { createNumberFormatters } from './numberFormatters';

export function createFormatters({ locale, currency, t, today }) {
  return {
    locale,
    currency,
    today,
    ...createNumberFormatters({ locale, currency, t }),
    ...createDateFormatters({ locale, t, today }),
  };
}
