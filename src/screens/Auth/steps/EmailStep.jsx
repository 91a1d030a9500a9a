import { useTranslation } from 'react-i18next';

import { EmailInput } from '@components/molecules/EmailInput';
import { codeRequestSchema } from '@domain/schemas/accountSchemas';
import { useForm } from '@hooks/useForm';

import { StepScreen } from './StepScreen';

/** Asks for the address that a code is mailed to. codeRequest is the result of useCodeRequest. */
export function EmailStep({ codeRequest, ...stepProps }) {
  const { t } = useTranslation('auth');
  const form = useForm({
    initialValues: { email: codeRequest.email },
    schema: codeRequestSchema,
    onSubmit: ({ email }) => codeRequest.sendCode(email.trim()),
  });

  return (
    <StepScreen form={form} stepNumber={1} submitLabel={t('code.send')} {...stepProps}>
      <EmailInput
        label={t('signIn.email')}
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...form.getInputProps('email')}
      />
    </StepScreen>
  );
}
