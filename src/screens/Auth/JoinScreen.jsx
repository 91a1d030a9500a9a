import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@hooks/useSession';

import { AcceptInvitationStep } from './steps/AcceptInvitationStep';
import { InvitationCodeStep } from './steps/InvitationCodeStep';
import { useCompleteLogin } from './useCompleteLogin';

export function JoinScreen({ route }) {
  const { t } = useTranslation('auth');
  const { authApi } = useSession();
  const completeLogin = useCompleteLogin();
  const [verification, setVerification] = useState(null);
  const stepProps = { title: t('join.title'), stepCount: 2 };

  async function verifyCode(submission) {
    setVerification({ submission, invitation: await authApi.verifyInvitation(submission) });
  }

  async function joinCompany({ password }) {
    await completeLogin(await authApi.acceptInvitation({ ...verification.submission, password }));
  }

  if (verification === null) {
    return (
      <InvitationCodeStep {...stepProps} stepNumber={1} initialEmail={route.params?.email} onSubmit={verifyCode} />
    );
  }
  return (
    <AcceptInvitationStep {...stepProps} stepNumber={2} invitation={verification.invitation} onSubmit={joinCompany} />
  );
}
