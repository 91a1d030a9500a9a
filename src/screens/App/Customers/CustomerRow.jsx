import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Avatar } from '@components/atoms/Avatar';
import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { calculateCustomerDistance } from '@domain/customerDistances';
import { getCustomerStatusById } from '@domain/customerStatus';
import { listCustomerTaskTemplates } from '@domain/customerTaskTemplates';
import { getFieldsByCustomerId } from '@domain/recordIndexes';
import { joinDetails } from '@i18n/joinDetails';

import { TaskTemplatePills } from './TaskTemplatePills';
import { STATUS_TONES } from '../shared/statusTones';

/** Below this width, or its equivalent with larger text, a row leaves out details instead of truncating them. */
const FULL_DETAIL_MIN_WIDTH = 360;

export function CustomerRow({ customer, records, position, highlightedTemplateIds, ...rowProps }) {
  const { t } = useTranslation('customers');
  const { formatDistance } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const hasFullDetail = width / fontScale >= FULL_DETAIL_MIN_WIDTH;
  const customerStatus = getCustomerStatusById(records.customers, records.orders).get(customer.id);
  const fieldCount = getFieldsByCustomerId(records.fields).get(customer.id)?.length ?? 0;
  const distanceMeters = position && calculateCustomerDistance(position, customer, records.fields);
  const isHere = distanceMeters === 0;
  const distanceColor = isHere ? 'info' : 'onSurfaceVariant';

  return (
    <ListRow
      title={customer.name}
      leading={<Avatar name={customer.name} tone={STATUS_TONES[customerStatus]} />}
      hasChevron={false}
      {...rowProps}
    >
      <Row justify="space-between">
        <AppText variant="secondary" numberOfLines={1}>
          {joinDetails([customer.town, hasFullDetail && t('list.fieldCount', { count: fieldCount })])}
        </AppText>
        {distanceMeters !== null && (
          <Row gap="xs">
            <Icon icon={faLocationArrow} color={distanceColor} size={12} />
            <AppText variant="label" color={distanceColor}>
              {isHere ? t('list.here') : formatDistance(distanceMeters)}
            </AppText>
          </Row>
        )}
      </Row>
      <TaskTemplatePills
        taskTemplates={listCustomerTaskTemplates(records, customer.id)}
        highlightedIds={highlightedTemplateIds}
        maxPillCount={hasFullDetail ? 2 : 1}
      />
    </ListRow>
  );
}
