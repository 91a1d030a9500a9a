import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { FieldThumbnail } from '@components/atoms/FieldThumbnail';
import { Pill } from '@components/atoms/Pill';
import { Row } from '@components/atoms/Row';
import { AmountRow } from '@components/molecules/AmountRow';
import { useFormatters } from '@context/FormattersContext';
import { convertToCalendarDate } from '@domain/calendarDates';
import { calculateRevenue } from '@domain/pricing';
import { getWarningsByWorkEntryId } from '@domain/reviewInbox';
import { useNow } from '@hooks/useNow';
import { getOrderDetails } from '@hooks/useOrderDetails';
import { joinDetails } from '@i18n/joinDetails';
import { spacing } from '@themes/layout';

import { useAuthorName } from '../shared/useAuthorName';

export function ReviewRow({ records, workEntry, isSelected, onPress }) {
  const { t } = useTranslation('review');
  const { formatMoney, formatRelativeDate, formatTimeAgo } = useFormatters();
  const now = useNow();
  const getAuthorName = useAuthorName();
  const { customer, taskTemplate } = getOrderDetails(records, workEntry.orderId);
  const [warning, ...otherWarnings] = getWarningsByWorkEntryId(records).get(workEntry.id) ?? [];
  const isRecent = workEntry.status === 'submitted' && workEntry.date === convertToCalendarDate(now);
  const timeText = isRecent ? formatTimeAgo(workEntry.updatedAt, now) : formatRelativeDate(workEntry.date);

  return (
    <AmountRow
      title={customer.name}
      amountText={formatMoney(calculateRevenue(records, [workEntry]))}
      leading={
        <FieldThumbnail
          boundary={records.fields.get(workEntry.fieldIds[0])?.boundary}
          fallbackIcon={faClipboardList}
          tone={isSelected ? 'surface' : 'primary'}
        />
      }
      isSelected={isSelected}
      onPress={onPress}
    >
      <AppText variant="secondary" numberOfLines={2}>
        {joinDetails([taskTemplate.name, getAuthorName(workEntry), timeText])}
      </AppText>
      {warning && (
        <Row gap="xs" isWrapping style={{ marginTop: spacing.xs }}>
          <Pill label={t(`warnings.${warning.type}.label`)} icon={faTriangleExclamation} tone="warning" />
          {otherWarnings.length > 0 && <Pill label={`+${otherWarnings.length}`} tone="warning" />}
        </Row>
      )}
    </AmountRow>
  );
}
