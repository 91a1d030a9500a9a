import { codeSubmissionSchema } from '@domain/schemas/accountSchemas';
import { useForm } from '@hooks/useForm';

import { CodeInput } from './CodeInput';
import { CodeStep } from './CodeStep';

export function VerifyEmailStep({ codeRequest, onSubmit, ...stepProps }) {
  const form = useForm({
    initialValues: { email: codeRequest.email, code: '' },
    schema: codeSubmissionSchema,
    onSubmit,
  });

  return (
    <CodeStep form={form} codeRequest={codeRequest} {...stepProps}>
      <CodeInput enterKeyHint="go" onSubmitEditing={form.submitForm} {...form.getInputProps('code')} />
    </CodeStep>
  );
}
