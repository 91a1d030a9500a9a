import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecords } from '@hooks/useRecords';

import { describeRecord } from './describeRecord';
import { formatFailureReason } from './failureReason';
import { useConflict } from './useConflict';
import { useDifferenceTexts } from './useDifferenceTexts';

/** A failed or conflicting sync item, with its reason. */
export function BlockedItemRow({ syncItem, laterItemCount }) {
  const { t } = useTranslation('sync');
  const { title } = describeRecord(t, useRecords(), syncItem);
  const { formatLabel } = useDifferenceTexts(syncItem.table);
  const conflict = useConflict(syncItem);
  const openScreen = useOpenScreen();
  const reason = conflict
    ? t(`conflict.${conflict.type}.summary`, { attributes: conflict.differences.map(formatLabel).join(', ') })
    : formatFailureReason(t, syncItem);

  return (
    <ListRow
      title={title}
      subtitle={reason}
      leading={<IconTile icon={conflict ? faCodeCompare : faCircleExclamation} tone="error" />}
      onPress={() => openScreen('BlockedItem', { recordId: syncItem.recordId })}
    >
      {laterItemCount > 0 && (
        <AppText variant="caption" color="warning">
          {t('waiting.laterChanges', { count: laterItemCount })}
        </AppText>
      )}
    </ListRow>
  );
}
