import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@context/ConfirmationContext';
import { usePlatform } from '@context/PlatformContext';
import { isOpen } from '@domain/timeLines';
import { showToast, useAction } from '@hooks/useAction';
import { useRepository } from '@hooks/useRepository';
import { createWorkEntryRepository } from '@repositories/workEntryRepository';

import { useTimerControls } from '../useTimerControls';

/** Returns the function that submits workEntry, after offering to stop its timers, and resolves to its success. */
export function useSubmitWorkEntry(workEntry) {
  const { t } = useTranslation('record');
  const { haptics } = usePlatform();
  const { submitWorkEntry } = useRepository(createWorkEntryRepository);
  const { stopTimers } = useTimerControls(workEntry.id);
  const requestConfirmation = useConfirmation();
  const runAction = useAction();

  async function offerToStop(openLines) {
    const isConfirmed = await requestConfirmation({
      title: t('stopTimers.title'),
      message: t('stopTimers.message'),
      confirmLabel: t('stopTimers.confirm'),
    });
    return isConfirmed && stopTimers(openLines);
  }

  return async () => {
    const openLines = workEntry.timeLines.filter(isOpen);
    if (openLines.length > 0 && !(await offerToStop(openLines))) {
      return false;
    }
    return runAction(async () => {
      await submitWorkEntry(workEntry.id);
      haptics.playSuccess();
      showToast(t('entry.submitted'));
    });
  };
}
