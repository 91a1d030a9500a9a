import { useTranslation } from 'react-i18next';

import { AppTextInput } from './AppTextInput';

/** Edits a three-letter currency code. */
export function CurrencyInput(inputProps) {
  const { t } = useTranslation('more');
  return <AppTextInput label={t('company.currency')} autoCapitalize="characters" autoCorrect={false} {...inputProps} />;
}
