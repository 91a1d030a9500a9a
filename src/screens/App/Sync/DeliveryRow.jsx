import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';

import { FieldThumbnail } from '@components/atoms/FieldThumbnail';
import { Pill } from '@components/atoms/Pill';
import { StatusRow } from '@components/molecules/StatusRow';
import { useFormatters } from '@context/FormattersContext';
import { useRecords } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

import { describeRecord } from './describeRecord';
import { WorkEntryStatusPill } from '../shared/WorkEntryStatusPill';

export function DeliveryRow({ delivery }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const records = useRecords();
  const { title, typeLabel, thumbnailProps } = describeRecord(t, records, delivery);
  const workEntry = records.workEntries.get(delivery.recordId);

  return (
    <StatusRow
      title={title}
      subtitle={joinDetails([title !== typeLabel && typeLabel, formatDateTime(delivery.deliveredAt)])}
      leading={<FieldThumbnail {...thumbnailProps} />}
      pill={
        workEntry ? (
          <WorkEntryStatusPill workEntry={workEntry} />
        ) : (
          <Pill label={t('record:states.received')} icon={faCheck} tone="info" />
        )
      }
    />
  );
}
