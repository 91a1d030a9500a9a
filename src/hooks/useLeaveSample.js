import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@context/ConfirmationContext';

import { useAction } from './useAction';
import { useSession } from './useSession';

/** Returns the handler of a "Leave sample" button. */
export function useLeaveSample() {
  const { t } = useTranslation();
  const { leaveSample } = useSession();
  const requestConfirmation = useConfirmation();
  const runAction = useAction();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sample.leaveTitle'),
      message: t('sample.leaveMessage'),
      confirmLabel: t('sample.leave'),
    });
    if (isConfirmed) {
      await runAction(leaveSample);
    }
  };
}
