import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '@domain/schemas/accountSchemas';

import { SecretInput } from './SecretInput';

export function NewPasswordInput(inputProps) {
  const { t } = useTranslation('auth');

  return (
    <SecretInput
      label={t('password.new')}
      hint={t('password.hint', { minLength: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...inputProps}
    />
  );
}
