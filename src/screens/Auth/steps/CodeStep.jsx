import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { showToast, useAction } from '@hooks/useAction';

import { StepScreen } from './StepScreen';

/** The step after EmailStep. Its children are the form's inputs. */
export function CodeStep({ codeRequest, children, ...stepProps }) {
  const { t } = useTranslation('auth');
  const runAction = useAction();
  const [isResending, setIsResending] = useState(false);
  const { email, sendCode, editEmail } = codeRequest;

  async function resendCode() {
    setIsResending(true);
    if (await runAction(() => sendCode(email))) {
      showToast(t('code.resent'));
    }
    setIsResending(false);
  }

  return (
    <StepScreen
      stepNumber={2}
      icon={faEnvelope}
      heading={t('code.heading')}
      message={t('code.message', { email })}
      onBack={editEmail}
      {...stepProps}
    >
      {children}
      <Button label={t('code.resend')} variant="text" size="medium" isLoading={isResending} onPress={resendCode} />
    </StepScreen>
  );
}
