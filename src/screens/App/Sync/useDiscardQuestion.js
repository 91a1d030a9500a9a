import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@context/ConfirmationContext';

/**
 * Returns a function that asks before an unsent change is discarded. If childCount other changes depend on it, it can
 * also resolve to "alternative": the user wants to move them.
 */
export function useDiscardQuestion() {
  const { t } = useTranslation('sync');
  const requestConfirmation = useConfirmation();

  return (childCount = 0) =>
    requestConfirmation({
      title: t('discardItem.title'),
      message: t('discardItem.message'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
      ...(childCount > 0 && {
        message: t('discardItem.children', { count: childCount }),
        confirmLabel: t('discardItem.discardAll'),
        alternativeLabel: t('discardItem.moveChildren'),
      }),
    });
}
