import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPasswordInput } from '@components/molecules/NewPasswordInput';
import { passwordResetSchema } from '@domain/schemas/accountSchemas';
import { useForm } from '@hooks/useForm';

import { CodeInput } from './CodeInput';
import { CodeStep } from './CodeStep';

export function ResetPasswordStep({ codeRequest, onSubmit, ...stepProps }) {
  const { t } = useTranslation('auth');
  const passwordInputRef = useRef(null);
  const form = useForm({
    initialValues: { email: codeRequest.email, code: '', newPassword: '' },
    schema: passwordResetSchema,
    onSubmit,
  });

  return (
    <CodeStep form={form} codeRequest={codeRequest} submitLabel={t('reset.submit')} {...stepProps}>
      <CodeInput
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current.focus()}
        {...form.getInputProps('code')}
      />
      <NewPasswordInput
        ref={passwordInputRef}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...form.getInputProps('newPassword')}
      />
    </CodeStep>
  );
}
