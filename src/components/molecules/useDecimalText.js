import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@context/FormattersContext';
import { getAmbiguousReadings, parseDecimalInput } from '@domain/decimals';

/** The value of an input whose text is not a number. Every decimal schema rejects it. */
const REFUSED_DECIMAL = 'NaN';

/**
 * Converts between a decimal value and the text of its input. onChange receives a decimal string, null for empty text,
 * or REFUSED_DECIMAL. The text stays as typed ("3,0") until `value` changes to a different number.
 */
export function useDecimalText(value, onChange) {
  const { t } = useTranslation('validation');
  const { locale, formatDecimalInput } = useFormatters();
  const [typedText, setTypedText] = useState('');

  function parseText(text) {
    return text.trim() === '' ? null : (parseDecimalInput(text, locale) ?? REFUSED_DECIMAL);
  }

  function formatValue(decimal) {
    return decimal === REFUSED_DECIMAL ? typedText : formatDecimalInput(decimal);
  }

  function changeText(text) {
    setTypedText(text);
    onChange(parseText(text));
  }

  const isTypedValue = formatValue(parseText(typedText)) === formatValue(value);
  const readings = value === REFUSED_DECIMAL ? getAmbiguousReadings(typedText, locale) : null;

  return {
    text: isTypedValue ? typedText : formatValue(value),
    ambiguityError: readings ? t('ambiguousDecimal', readings) : undefined,
    changeText,
  };
}
