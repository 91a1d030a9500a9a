import { useRef } from 'react';

/** Returns the props of a form's two inputs: Enter moves the focus from the first to the last, and then submits. */
export function useEnterKeyProps(submitForm) {
  const lastInputRef = useRef(null);
  return {
    firstInputProps: {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => lastInputRef.current.focus(),
    },
    lastInputProps: { ref: lastInputRef, enterKeyHint: 'go', onSubmitEditing: submitForm },
  };
}
