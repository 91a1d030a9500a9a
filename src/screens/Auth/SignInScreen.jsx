import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { EmailInput } from '@components/molecules/EmailInput';
import { Notice } from '@components/molecules/Notice';
import { SecretInput } from '@components/molecules/SecretInput';
import { signInSchema } from '@domain/schemas/accountSchemas';
import { useEnterKeyProps } from '@hooks/useEnterKeyProps';
import { useForm } from '@hooks/useForm';
import { useSession } from '@hooks/useSession';

import { NewUserSection } from './NewUserSection';
import { useCompleteLogin } from './useCompleteLogin';
import { ConnectionNotice } from '../App/shared/ConnectionNotice';
import { FormScreen } from '../App/shared/FormScreen';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { authApi, session } = useSession();
  const completeLogin = useCompleteLogin();
  const form = useForm({
    initialValues: { email: session.email ?? '', password: '' },
    schema: signInSchema,
    onSubmit: async ({ email, password }) => completeLogin(await authApi.logIn({ email: email.trim(), password })),
  });
  const { firstInputProps, lastInputProps } = useEnterKeyProps(form.submitForm);

  function openRouteWithEmail(routeName) {
    navigation.navigate(routeName, { email: form.values.email });
  }

  return (
    <FormScreen
      title={t('signIn.title')}
      form={form}
      submitLabel={t('signIn.title')}
      hasDiscardGuard={false}
      secondaryContent={<NewUserSection onOpenRoute={openRouteWithEmail} />}
    >
      <ConnectionNotice />
      {session.kind === 'expired' ? (
        <Notice tone="warning" message={t('errors:session_expired')} />
      ) : (
        <AppText color="onSurfaceVariant">{t('signIn.intro')}</AppText>
      )}
      <EmailInput
        label={t('signIn.email')}
        autoComplete="username"
        {...firstInputProps}
        {...form.getInputProps('email')}
      />
      <SecretInput
        label={t('signIn.password')}
        autoComplete="current-password"
        {...lastInputProps}
        {...form.getInputProps('password')}
      />
      <Button
        label={t('reset.link')}
        variant="text"
        size="medium"
        onPress={() => openRouteWithEmail('ResetPassword')}
      />
    </FormScreen>
  );
}
