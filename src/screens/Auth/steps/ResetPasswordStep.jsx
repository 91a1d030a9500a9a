import { useTranslation } from 'react-i18next';

import { NewPasswordInput } from '@components/molecules/NewPasswordInput';
import { passwordResetSchema } from '@domain/schemas/accountSchemas';
import { useEnterKeyProps } from '@hooks/useEnterKeyProps';
import { useForm } from '@hooks/useForm';

import { CodeInput } from './CodeInput';
import { CodeStep } from './CodeStep';

export function ResetPasswordStep({ codeRequest, onSubmit, ...stepProps }) {
  const { t } = useTranslation('auth');
  const form = useForm({
    initialValues: { email: codeRequest.email, code: '', newPassword: '' },
    schema: passwordResetSchema,
    onSubmit,
  });
  const { firstInputProps, lastInputProps } = useEnterKeyProps(form.submitForm);

  return (
    <CodeStep form={form} codeRequest={codeRequest} submitLabel={t('reset.submit')} {...stepProps}>
      <CodeInput {...firstInputProps} {...form.getInputProps('code')} />
      <NewPasswordInput {...lastInputProps} {...form.getInputProps('newPassword')} />
    </CodeStep>
  );
}
