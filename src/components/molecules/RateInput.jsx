import { useFormatters } from '@context/FormattersContext';

import { DecimalInput } from './DecimalInput';

/** Edits an amount of the company's currency per unit. */
export function RateInput({ unit, ...inputProps }) {
  const { currency, formatUnit } = useFormatters();

  return <DecimalInput placeholder="0" suffix={`${currency} / ${formatUnit(unit, 1)}`} {...inputProps} />;
}
