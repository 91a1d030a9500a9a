import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@hooks/useSession';

import { EmailStep } from './steps/EmailStep';
import { NewCompanyStep } from './steps/NewCompanyStep';
import { useCodeRequest } from './steps/useCodeRequest';
import { VerifyEmailStep } from './steps/VerifyEmailStep';
import { useCompleteLogin } from './useCompleteLogin';

export function RegisterScreen({ route }) {
  const { t, i18n } = useTranslation('auth');
  const { authApi } = useSession();
  const completeLogin = useCompleteLogin();
  const codeRequest = useCodeRequest(authApi.requestRegistrationCode, route.params?.email);
  const [verification, setVerification] = useState(null);
  const stepProps = { title: t('register.title'), stepCount: 3 };

  async function verifyCode(submission) {
    const { hasAccount } = await authApi.verifyRegistrationCode(submission);
    setVerification({ submission, hasAccount });
  }

  async function registerCompany(attributes) {
    const registration = { ...verification.submission, ...attributes, language: i18n.language };
    await completeLogin(await authApi.registerCompany(registration));
  }

  if (!codeRequest.isSent) {
    return (
      <EmailStep
        {...stepProps}
        codeRequest={codeRequest}
        icon={faSeedling}
        heading={t('register.heading')}
        message={t('register.message')}
      />
    );
  }
  if (verification === null) {
    return <VerifyEmailStep {...stepProps} codeRequest={codeRequest} onSubmit={verifyCode} />;
  }
  return (
    <NewCompanyStep {...stepProps} stepNumber={3} hasAccount={verification.hasAccount} onSubmit={registerCompany} />
  );
}
