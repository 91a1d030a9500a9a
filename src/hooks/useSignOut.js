import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@context/ConfirmationContext';

import { useAction } from './useAction';
import { useSession } from './useSession';

/** Returns the handler of a sign-out button. It asks first, and warns about unsent work. */
export function useSignOut() {
  const { t } = useTranslation('auth');
  const { session, countUnsentChanges, signOut } = useSession();
  const requestConfirmation = useConfirmation();
  const runAction = useAction();

  function buildQuestion(count) {
    if (count === 0) {
      return { title: t('signOut.title'), message: t('signOut.message'), confirmLabel: t('signOut.action') };
    }
    return {
      title: t('signOut.unsentTitle', { count }),
      message: t('signOut.unsentMessage'),
      confirmLabel: t('signOut.unsentConfirm'),
      isDestructive: true,
    };
  }

  return () =>
    runAction(async () => {
      if (await requestConfirmation(buildQuestion(await countUnsentChanges()))) {
        await signOut(session);
      }
    });
}
