import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { useTranslation } from 'react-i18next';

import { EmailInput } from '@components/molecules/EmailInput';
import { codeSubmissionSchema } from '@domain/schemas/accountSchemas';
import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { useEnterKeyProps } from '@hooks/useEnterKeyProps';
import { useForm } from '@hooks/useForm';

import { CodeInput } from './CodeInput';
import { StepScreen } from './StepScreen';

export function InvitationCodeStep({ initialEmail = '', onSubmit, ...stepProps }) {
  const { t } = useTranslation('auth');
  const form = useForm({
    initialValues: { email: initialEmail, code: '' },
    schema: codeSubmissionSchema,
    onSubmit: (values) => onSubmit(parseAttributes(codeSubmissionSchema, values)),
  });
  const { firstInputProps, lastInputProps } = useEnterKeyProps(form.submitForm);

  return (
    <StepScreen form={form} icon={faEnvelope} heading={t('join.heading')} message={t('join.message')} {...stepProps}>
      <EmailInput
        label={t('signIn.email')}
        autoComplete="username"
        {...firstInputProps}
        {...form.getInputProps('email')}
      />
      <CodeInput {...lastInputProps} {...form.getInputProps('code')} />
    </StepScreen>
  );
}
