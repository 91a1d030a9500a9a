import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailInput } from '@components/molecules/EmailInput';
import { codeSubmissionSchema } from '@domain/schemas/accountSchemas';
import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { useForm } from '@hooks/useForm';

import { CodeInput } from './CodeInput';
import { StepScreen } from './StepScreen';

export function InvitationCodeStep({ initialEmail = '', onSubmit, ...stepProps }) {
  const { t } = useTranslation('auth');
  const codeInputRef = useRef(null);
  const form = useForm({
    initialValues: { email: initialEmail, code: '' },
    schema: codeSubmissionSchema,
    onSubmit: (values) => onSubmit(parseAttributes(codeSubmissionSchema, values)),
  });

  return (
    <StepScreen form={form} icon={faEnvelope} heading={t('join.heading')} message={t('join.message')} {...stepProps}>
      <EmailInput
        label={t('signIn.email')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => codeInputRef.current.focus()}
        {...form.getInputProps('email')}
      />
      <CodeInput
        ref={codeInputRef}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...form.getInputProps('code')}
      />
    </StepScreen>
  );
}
