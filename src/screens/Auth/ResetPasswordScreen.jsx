import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useTranslation } from 'react-i18next';

import { showToast, useAction } from '@hooks/useAction';
import { useSession } from '@hooks/useSession';

import { EmailStep } from './steps/EmailStep';
import { ResetPasswordStep } from './steps/ResetPasswordStep';
import { useCodeRequest } from './steps/useCodeRequest';
import { useCompleteLogin } from './useCompleteLogin';

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { authApi } = useSession();
  const completeLogin = useCompleteLogin();
  const runAction = useAction();
  const codeRequest = useCodeRequest(authApi.requestResetCode, route.params?.email);
  const stepProps = { title: t('reset.title'), stepCount: 2, codeRequest };

  async function resetPassword({ email, code, newPassword }) {
    await authApi.resetPassword({ email, code, newPassword });
    showToast(t('password.changed'));
    const isSignedIn = await runAction(() => authApi.logIn({ email, password: newPassword }).then(completeLogin));
    // The code is used, so submitting this form again could not succeed.
    if (!isSignedIn) {
      navigation.goBack();
    }
  }

  if (!codeRequest.isSent) {
    return <EmailStep {...stepProps} icon={faKey} heading={t('reset.heading')} message={t('reset.message')} />;
  }
  return <ResetPasswordStep {...stepProps} onSubmit={resetPassword} />;
}
