import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { NewPasswordInput } from '@components/molecules/NewPasswordInput';
import { Notice } from '@components/molecules/Notice';
import { SecretInput } from '@components/molecules/SecretInput';
import { passwordChangeSchema } from '@domain/schemas/accountSchemas';
import { useAccountApi } from '@hooks/useAccountApi';
import { showToast } from '@hooks/useAction';
import { useEnterKeyProps } from '@hooks/useEnterKeyProps';
import { useForm } from '@hooks/useForm';
import { useSession } from '@hooks/useSession';

import { useCloseScreen } from './useCloseScreen';
import { ConnectionNotice } from '../shared/ConnectionNotice';
import { FormScreen } from '../shared/FormScreen';

export function ChangePasswordScreen() {
  const { t } = useTranslation('auth');
  const { session } = useSession();
  const { changePassword } = useAccountApi();
  const closeScreen = useCloseScreen();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: passwordChangeSchema,
    async onSubmit(values) {
      await changePassword(values);
      showToast(t('password.changed'));
      closeScreen();
    },
  });
  const { firstInputProps, lastInputProps } = useEnterKeyProps(form.submitForm);

  return (
    <FormScreen title={t('more:links.ChangePassword')} subtitle={session.email} form={form}>
      <ConnectionNotice />
      <Card isPadded>
        <SecretInput
          label={t('password.current')}
          autoComplete="current-password"
          {...firstInputProps}
          {...form.getInputProps('currentPassword')}
        />
        <NewPasswordInput {...lastInputProps} {...form.getInputProps('newPassword')} />
      </Card>
      <Notice tone="neutral" message={t('password.otherDevices')} />
    </FormScreen>
  );
}
