import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';

import { FieldThumbnail } from '@components/atoms/FieldThumbnail';
import { Icon } from '@components/atoms/Icon';
import { ListRow } from '@components/molecules/ListRow';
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
    <ListRow
      title={title}
      subtitle={joinDetails([title !== typeLabel && typeLabel, formatDateTime(delivery.deliveredAt)])}
      leading={<FieldThumbnail {...thumbnailProps} />}
      trailing={workEntry ? <WorkEntryStatusPill workEntry={workEntry} /> : <Icon icon={faCheck} color="primary" />}
    />
  );
}
