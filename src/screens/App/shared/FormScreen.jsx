import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { sizes } from '@themes/layout';

/** A Screen for the result of useForm: a submit button, the form's error, and a question before input is discarded. */
export function FormScreen({ form, submitLabel, hasDiscardGuard = true, ...screenProps }) {
  const { t } = useTranslation();
  useDiscardGuard(hasDiscardGuard && form.dirty && !form.isSubmitting);

  return (
    <Screen
      maxWidth={sizes.formWidth}
      footer={
        <>
          {Boolean(form.errorMessage) && <Notice tone="error" message={form.errorMessage} />}
          <Button label={submitLabel ?? t('actions.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
      {...screenProps}
    />
  );
}
