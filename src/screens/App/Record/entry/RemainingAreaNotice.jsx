import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@context/FormattersContext';
import { getOrderWorkEntries } from '@domain/orderRules';
import { calculateAreaProgress } from '@domain/workedArea';
import { useRecords } from '@hooks/useRecords';

/** Shows the area that the order's other entries record on the same fields, and offers what is left. */
export function RemainingAreaNotice({ workEntry, onUseArea }) {
  const { t } = useTranslation('record');
  const { formatArea } = useFormatters();
  const records = useRecords();
  const otherEntries = getOrderWorkEntries(records, workEntry.orderId).filter(({ id }) => id !== workEntry.id);
  const { recordedAreaHa, remainingAreaHa } = calculateAreaProgress(workEntry.fieldIds, otherEntries, records.fields);

  if (recordedAreaHa.eq(0)) {
    return null;
  }
  const action = {
    label: t('area.useRemaining', { area: formatArea(remainingAreaHa) }),
    onPress: () => onUseArea(remainingAreaHa.toFixed()),
  };
  return (
    <Notice
      message={t('area.recorded', { area: formatArea(recordedAreaHa) })}
      action={!remainingAreaHa.eq(workEntry.areaHa) && action}
    />
  );
}
