import { useTranslation } from 'react-i18next';

import { NewPasswordInput } from '@components/molecules/NewPasswordInput';
import { SecretInput } from '@components/molecules/SecretInput';

/** Asks for the password of an existing account, or for that of a new one. */
export function AccountPasswordInput({ hasAccount, ...inputProps }) {
  const { t } = useTranslation('auth');

  return hasAccount ? (
    <SecretInput
      label={t('password.current')}
      hint={t('password.existingAccount')}
      autoComplete="current-password"
      {...inputProps}
    />
  ) : (
    <NewPasswordInput label={t('password.choose')} {...inputProps} />
  );
}
