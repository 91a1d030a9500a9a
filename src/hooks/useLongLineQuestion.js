import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@context/ConfirmationContext';
import { useFormatters } from '@context/FormattersContext';
import { isLongerThanDay } from '@domain/timeLines';

/** Returns confirmLongLine(timeLine), which resolves to true if the user confirms an unusually long line. */
export function useLongLineQuestion() {
  const { t } = useTranslation('record');
  const { formatDateTime } = useFormatters();
  const requestConfirmation = useConfirmation();

  return ({ startAt, endAt }) =>
    requestConfirmation({
      title: t(isLongerThanDay({ startAt, endAt }) ? 'longLine.title' : 'longLine.overnightTitle'),
      message: t('longLine.message', { start: formatDateTime(startAt), end: formatDateTime(endAt) }),
      confirmLabel: t('longLine.confirm'),
      cancelLabel: t('longLine.correct'),
    });
}
