import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Holds the address of a flow, and whether requestCode has mailed a code to it. */
export function useCodeRequest(requestCode, initialEmail = '') {
  const { i18n } = useTranslation();
  const [state, setState] = useState({ email: initialEmail, isSent: false });

  async function sendCode(email) {
    await requestCode({ email, language: i18n.language });
    setState({ email, isSent: true });
  }

  return { ...state, sendCode, editEmail: () => setState({ ...state, isSent: false }) };
}
