import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@context/ConfirmationContext';
import { useFormatters } from '@context/FormattersContext';

/** Returns confirmLongLine(timeLine), which resolves to true if the user confirms a line of more than 24 hours. */
export function useLongLineQuestion() {
  const { t } = useTranslation('record');
  const { formatDateTime } = useFormatters();
  const requestConfirmation = useConfirmation();

  return ({ startAt, endAt }) =>
    requestConfirmation({
      title: t('longLine.title'),
      message: t('longLine.message', { start: formatDateTime(startAt), end: formatDateTime(endAt) }),
      confirmLabel: t('longLine.confirm'),
      cancelLabel: t('longLine.correct'),
    });
}
