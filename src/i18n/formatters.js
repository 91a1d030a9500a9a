import { createDateFormatters } from './dateFormatters';
import { createNumberFormatters } from './numberFormatters';

export function createFormatters({ locale, currency, t }) {
  return {
    locale,
    currency,
    ...createNumberFormatters({ locale, currency, t }),
    ...createDateFormatters({ locale, t }),
  };
}
