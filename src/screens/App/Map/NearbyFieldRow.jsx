import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { FieldThumbnail } from '@components/atoms/FieldThumbnail';
import { Icon } from '@components/atoms/Icon';
import { Pill } from '@components/atoms/Pill';
import { Row } from '@components/atoms/Row';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { useTheme } from '@context/ThemeContext';
import { findUnfinishedOrders } from '@domain/fieldUsage';
import { useRecord, useTable } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

import { useFieldAppearance } from './useFieldAppearance';
import { STATUS_TONES } from '../shared/statusTones';

/** distanceMeters is null while the position is unknown. */
export function NearbyFieldRow({ field, distanceMeters, ...rowProps }) {
  const { t } = useTranslation('map');
  const { formatArea, formatDistance } = useFormatters();
  const getFieldAppearance = useFieldAppearance();
  const customer = useRecord('customers', field.customerId);
  const [order] = findUnfinishedOrders(useTable('orders'), field);
  const taskTemplate = useRecord('taskTemplates', order?.taskTemplateId);
  const { isLargeText } = useTheme();
  const ValueLayout = isLargeText ? Row : Column;

  return (
    <ListRow
      title={field.name}
      subtitle={joinDetails([customer?.name, formatArea(field.areaHa)])}
      leading={<FieldThumbnail boundary={field.boundary} tone={STATUS_TONES[getFieldAppearance(field)]} />}
      value={
        <ValueLayout gap="xs" align={isLargeText ? 'center' : 'flex-end'}>
          {distanceMeters !== null && (
            <Row gap="xs">
              <Icon icon={faLocationArrow} size={12} />
              <AppText variant="secondaryAmount">
                {distanceMeters === 0 ? t('nearby.here') : formatDistance(distanceMeters)}
              </AppText>
            </Row>
          )}
          {taskTemplate && (
            <Pill
              label={taskTemplate.name}
              tone={STATUS_TONES[order.status]}
              style={{ alignSelf: 'auto', maxWidth: 96 }}
            />
          )}
        </ValueLayout>
      }
      {...rowProps}
    />
  );
}
