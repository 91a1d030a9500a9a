import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@context/ConfirmationContext';
import { useWorkspace } from '@context/WorkspaceContext';
import { listRunningWork } from '@domain/workEntryRules';

import { useMembership } from './useMembership';
import { getOrderDetails } from './useOrderDetails';
import { useStopQuestion } from './useStopQuestion';

/**
 * Returns confirmWorkSwitch(startedWorkEntryId), which offers to stop the user's other running work. It resolves to the
 * ids of the entries to stop, or to null if the user cancels.
 */
export function useSwitchWorkQuestion() {
  const { t } = useTranslation('record');
  const { replica } = useWorkspace();
  const { userId } = useMembership();
  const requestConfirmation = useConfirmation();
  const confirmStop = useStopQuestion();

  async function confirmStops(workEntries) {
    for (const { id, timeLines } of workEntries) {
      if (!(await confirmStop(id, timeLines))) {
        return false;
      }
    }
    return true;
  }

  return async (startedWorkEntryId) => {
    const records = replica.getRecords();
    const otherWork = listRunningWork(records.workEntries, userId).filter(({ id }) => id !== startedWorkEntryId);
    if (otherWork.length === 0) {
      return [];
    }
    const work = otherWork.map(({ orderId }) => getOrderDetails(records, orderId).title).join(', ');
    const answer = await requestConfirmation({
      title: t('switchWork.title'),
      message: t('switchWork.message', { work }),
      confirmLabel: t('switchWork.confirm'),
      alternativeLabel: t('switchWork.keepBoth'),
    });
    if (answer === 'alternative') {
      return [];
    }
    return answer && (await confirmStops(otherWork)) ? otherWork.map(({ id }) => id) : null;
  };
}
