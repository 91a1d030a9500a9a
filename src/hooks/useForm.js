import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError, translateValidationMessage } from '@i18n/errorMessages';

/**
 * Formik with translated errors. Spread `getInputProps(name)` into an input. onSubmit receives the values and the
 * initialValues of the first render. If it throws, the values stay and `errorMessage` says why.
 */
export function useForm({ initialValues, schema, onSubmit }) {
  const { t } = useTranslation();
  const [baseValues] = useState(initialValues);
  const formik = useFormik({
    initialValues: baseValues,
    validationSchema: schema,
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(values, baseValues);
      } catch (error) {
        setStatus(translateError(t, error));
      }
    },
  });

  function getInputProps(name) {
    const { value, error, touched } = formik.getFieldMeta(name);
    const isErrorVisible = Boolean(error) && (touched || formik.submitCount > 0);
    return {
      value,
      error: isErrorVisible ? translateValidationMessage(t, error) : undefined,
      onChange: (nextValue) => formik.setFieldValue(name, nextValue),
      onBlur: () => formik.setFieldTouched(name),
    };
  }

  const hasInvalidInputs = formik.submitCount > 0 && !formik.isValid;
  return { ...formik, getInputProps, errorMessage: hasInvalidInputs ? t('validation:checkInputs') : formik.status };
}
