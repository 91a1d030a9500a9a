import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { NewPasswordInput } from '@components/molecules/NewPasswordInput';
import { Notice } from '@components/molecules/Notice';
import { SecretInput } from '@components/molecules/SecretInput';
import { passwordChangeSchema } from '@domain/schemas/accountSchemas';
import { useAccountApi } from '@hooks/useAccountApi';
import { showToast } from '@hooks/useAction';
import { useForm } from '@hooks/useForm';
import { useSession } from '@hooks/useSession';

import { useCloseScreen } from './useCloseScreen';
import { ConnectionNotice } from '../shared/ConnectionNotice';
import { FormScreen } from '../shared/FormScreen';

export function ChangePasswordScreen() {
  const { t } = useTranslation('auth');
  const { session } = useSession();
  const { changePassword } = useAccountApi();
  const newPasswordInputRef = useRef(null);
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

  return (
    <FormScreen title={t('more:links.ChangePassword')} subtitle={session.email} form={form}>
      <ConnectionNotice />
      <Card isPadded>
        <SecretInput
          label={t('password.current')}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordInputRef.current.focus()}
          {...form.getInputProps('currentPassword')}
        />
        <NewPasswordInput
          ref={newPasswordInputRef}
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
          {...form.getInputProps('newPassword')}
        />
      </Card>
      <Notice tone="neutral" message={t('password.otherDevices')} />
    </FormScreen>
  );
}
