import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { FieldThumbnail } from '@components/atoms/FieldThumbnail';
import { Pill } from '@components/atoms/Pill';
import { StatusRow } from '@components/molecules/StatusRow';
import { useFormatters } from '@context/FormattersContext';
import { useRecords } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';
import { getWaitingReason } from '@sync/dependencies';

import { describeRecord } from './describeRecord';

export function PendingItemRow({ syncItem, syncItems }) {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormatters();
  const records = useRecords();
  const { title, typeLabel, thumbnailProps } = describeRecord(t, records, syncItem);
  const waitingReason = getWaitingReason(syncItems, syncItem);
  const attemptsKey = syncItem.lastError?.code === 'network_error' ? 'attempts.offline' : 'attempts.server';

  return (
    <StatusRow
      title={title}
      subtitle={joinDetails([typeLabel, syncItem.op === 'delete' && t('deletion'), formatDateTime(syncItem.changedAt)])}
      leading={<FieldThumbnail {...thumbnailProps} />}
      pill={<Pill label={t('record:states.pending')} tone="warning" />}
    >
      {waitingReason && (
        <AppText variant="caption" color="warning">
          {t('waiting.parent_unconfirmed', describeRecord(t, records, waitingReason.blockingItem))}
        </AppText>
      )}
      {syncItem.attempts > 0 && (
        <AppText variant="caption" color="warning">
          {t(attemptsKey, { count: syncItem.attempts })}
        </AppText>
      )}
    </StatusRow>
  );
}
