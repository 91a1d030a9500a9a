import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { translateError } from '@i18n/errorMessages';

const SHORT_TOAST_MS = 2500;
const LONG_TOAST_MS = 7000;

/** Confirms an action. `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  Toast.show({
    type: 'success',
    text1: message,
    props: { action },
    visibilityTime: action ? LONG_TOAST_MS : SHORT_TOAST_MS,
  });
}

/** Returns runAction(action), which awaits action, shows its failure to the user and resolves to its success. */
export function useAction() {
  const { t } = useTranslation();

  return useCallback(
    async (action) => {
      try {
        await action();
        return true;
      } catch (error) {
        Toast.show({ type: 'error', text1: translateError(t, error), visibilityTime: LONG_TOAST_MS });
        return false;
      }
    },
    [t],
  );
}
