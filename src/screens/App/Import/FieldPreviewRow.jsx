import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { FieldThumbnail } from '@components/atoms/FieldThumbnail';
import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { SelectionMark } from '@components/atoms/SelectionMark';
import { Touchable } from '@components/atoms/Touchable';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { calculateAreaHa } from '@domain/geometry';
import { useRecord } from '@hooks/useRecords';

import { styles } from './FieldPreviewRow.styles';
import { RowNotice, STATUS_APPEARANCES } from './RowNotice';

/** A tap on the row chooses its customer; the checkbox beside it selects the row. */
export function FieldPreviewRow({ row, isChecked, onToggle, onCustomerPress }) {
  const { t } = useTranslation('imports');
  const { formatArea } = useFormatters();
  const { name, boundary, customerId } = row.attributes;
  // row.attributes.areaHa is an estimate, which can round differently from the area that is stored.
  const areaHa = useMemo(() => boundary && calculateAreaHa(boundary), [boundary]);
  const customer = useRecord('customers', customerId);
  const { tone, icon } = STATUS_APPEARANCES[row.status];
  const isReady = row.status === 'ready';
  const isAssignable = isReady || row.status === 'unassigned';
  const readyTone = isChecked ? 'primary' : 'neutral';

  return (
    <ListRow
      accessible
      leading={<FieldThumbnail boundary={boundary} fallbackIcon={icon} tone={isReady ? readyTone : tone} />}
      title={name}
      titleColor={isChecked || row.status === 'unassigned' ? 'onSurface' : 'onSurfaceVariant'}
      subtitle={boundary && formatArea(areaHa)}
      hasChevron={false}
      actions={
        isReady && (
          <Touchable
            role="checkbox"
            aria-label={name}
            aria-checked={isChecked}
            style={styles.checkbox}
            onPress={onToggle}
          >
            <SelectionMark isChecked={isChecked} />
          </Touchable>
        )
      }
      onPress={isAssignable ? () => onCustomerPress(row) : undefined}
    >
      {row.notice && <RowNotice row={row} />}
      {isAssignable && (
        <Row gap="xs">
          <AppText variant="label" color="primary" numberOfLines={2}>
            {customer?.name ?? t('fields.assignCustomer')}
          </AppText>
          <Icon icon={faChevronDown} color="primary" size={12} />
        </Row>
      )}
    </ListRow>
  );
}
