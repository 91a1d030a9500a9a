import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@context/ConfirmationContext';

/** Asks before the screen is left while hasUnsavedChanges is true. */
export function useDiscardGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
