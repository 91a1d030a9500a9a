import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@context/ConfirmationContext';
import { useFormatters } from '@context/FormattersContext';
import { hasOpenTimer } from '@domain/timers';
import { getStartDate } from '@domain/workEntryRules';
import { useAction } from '@hooks/useAction';
import { useRepository } from '@hooks/useRepository';
import { createWorkEntryRepository } from '@repositories/workEntryRepository';

/** Returns changeDate(date), which offers to move the entry's times along, because hours are booked on their day. */
export function useChangeDate(workEntry) {
  const { t } = useTranslation('record');
  const { formatDate } = useFormatters();
  const { moveToDate, updateWorkEntry } = useRepository(createWorkEntryRepository);
  const requestConfirmation = useConfirmation();
  const runAction = useAction();

  return async (date) => {
    const setDateOnly = () => updateWorkEntry(workEntry.id, { date });
    const startDate = getStartDate(workEntry.timeLines, date);
    if (startDate === date || hasOpenTimer(workEntry)) {
      await runAction(setDateOnly);
      return;
    }
    const answer = await requestConfirmation({
      title: t('moveTimes.title'),
      message: t('moveTimes.message', { date: formatDate(startDate) }),
      confirmLabel: t('moveTimes.confirm'),
      alternativeLabel: t('moveTimes.dateOnly'),
    });
    if (answer) {
      await runAction(answer === 'alternative' ? setDateOnly : () => moveToDate(workEntry.id, date));
    }
  };
}
