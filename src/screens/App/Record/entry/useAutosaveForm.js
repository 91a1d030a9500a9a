import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useAction } from '@hooks/useAction';
import { translateValidationMessage } from '@i18n/errorMessages';

const SAVE_STATES_BY_PRIORITY = ['invalid', 'failed', 'saving'];

/**
 * @typedef {object} AutosaveInput
 * @property {import('yup').Schema} schema
 * @property {unknown} savedValue
 * @property {(value: unknown) => Promise<void>} saveValue
 * @property {boolean} [revertsWhenInvalid] Stores the value from before the edit again while the input is invalid.
 */

/**
 * A form that saves every valid change at once. Formik holds an input's value only from its first change until it is
 * saved and blurred. Otherwise the input shows savedValue, so a pulled change appears and is never written back.
 *
 * @param {Record<string, AutosaveInput>} inputs
 */
export function useAutosaveForm(inputs) {
  const { t } = useTranslation();
  const runAction = useAction();
  const latestSaves = useRef({});
  const valuesBeforeEdit = useRef({});
  const [saveStates, setSaveStates] = useState({});
  const inputNames = Object.keys(inputs);
  const { values, errors, setFieldValue } = useFormik({
    initialValues: {},
    validationSchema: object(Object.fromEntries(inputNames.map((name) => [name, inputs[name].schema]))),
  });

  async function saveInput(name, value) {
    const { schema, saveValue, revertsWhenInvalid } = inputs[name];
    const isValid = schema.isValidSync(value);
    if (!isValid && !revertsWhenInvalid) {
      return false;
    }
    setSaveStates((states) => ({ ...states, [name]: 'saving' }));
    const isSaved = await runAction(() => saveValue(isValid ? value : valuesBeforeEdit.current[name]));
    setSaveStates((states) => ({ ...states, [name]: isSaved ? 'saved' : 'failed' }));
    return isValid && isSaved;
  }

  function changeInput(name, value) {
    if (!(name in values)) {
      valuesBeforeEdit.current[name] = inputs[name].savedValue;
    }
    setFieldValue(name, value);
    latestSaves.current[name] = saveInput(name, value);
  }

  async function releaseInput(name) {
    const latestSave = latestSaves.current[name];
    if ((await latestSave) && latestSaves.current[name] === latestSave) {
      setFieldValue(name, undefined);
    }
  }

  /** Saves the inputs that are still being edited or failed to save, and resolves to whether all are stored. */
  async function saveEditedInputs() {
    const editedNames = inputNames.filter((name) => name in values);
    const results = await Promise.all(editedNames.map((name) => saveInput(name, values[name])));
    return results.every(Boolean);
  }

  function getInputProps(name) {
    return {
      value: name in values ? values[name] : inputs[name].savedValue,
      error: errors[name] && translateValidationMessage(t, errors[name]),
      onChange: (value) => changeInput(name, value),
      onBlur: () => releaseInput(name),
    };
  }

  /** Changes an input from a button, which no blur follows. */
  function setInput(name, value) {
    changeInput(name, value);
    return releaseInput(name);
  }

  function discardInput(name) {
    setFieldValue(name, undefined);
    setSaveStates((states) => ({ ...states, [name]: 'saved' }));
  }

  const inputStates = inputNames.map((name) => (errors[name] ? 'invalid' : saveStates[name]));
  const saveState = SAVE_STATES_BY_PRIORITY.find((state) => inputStates.includes(state)) ?? 'saved';
  return {
    saveState,
    hasUnsavedInput: saveState === 'invalid' || saveState === 'failed',
    getInputProps,
    setInput,
    discardInput,
    saveEditedInputs,
  };
}
