import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Column } from '@components/atoms/Column';
import { FieldThumbnail } from '@components/atoms/FieldThumbnail';
import { IconButton } from '@components/atoms/IconButton';
import { Pill } from '@components/atoms/Pill';
import { Row } from '@components/atoms/Row';
import { useFormatters } from '@context/FormattersContext';
import { useTheme } from '@context/ThemeContext';
import { calculateFieldDistance } from '@domain/distances';
import { findUnfinishedOrders } from '@domain/fieldUsage';
import { useIsOwner } from '@hooks/useMembership';
import { useToday } from '@hooks/useNow';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useTable } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

import { FieldCustomerCard } from './FieldCustomerCard';
import { NewRecordButton } from './NewRecordButton';

const MIN_REGULAR_WIDTH = 370;

/** Returns the work that is due on a field in a few words, or null. */
function useOrderSummary(orders) {
  const { t } = useTranslation('map');
  const { formatDate } = useFormatters();
  const taskTemplates = useTable('taskTemplates');
  const today = useToday();
  if (orders.length !== 1) {
    return orders.length > 1 ? t('card.orderCount', { count: orders.length }) : null;
  }

  const [order] = orders;
  const task = taskTemplates.get(order.taskTemplateId)?.name;
  if (order.status === 'in_progress') {
    return t('card.orderInProgress', { task });
  }
  if (!order.plannedDate) {
    return t('card.orderOpen', { task });
  }
  return t(order.plannedDate === today ? 'card.orderToday' : 'card.orderPlanned', {
    task,
    date: formatDate(order.plannedDate),
  });
}

export function FieldCard({ field, position, isCurrent, dismissButton }) {
  const { t } = useTranslation('map');
  const { formatArea, formatDistance } = useFormatters();
  const isOwner = useIsOwner();
  const openScreen = useOpenScreen();
  const orders = findUnfinishedOrders(useTable('orders'), field);
  const orderSummary = useOrderSummary(orders);
  const { isLargeText } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH;
  const hasEditLabel = !isCompact || isLargeText;
  const currentLabel = t(isCompact ? 'nearby.here' : 'legend.current');
  const editProps = {
    icon: faPen,
    variant: 'plain',
    size: 'medium',
    onPress: () => openScreen('FieldEdit', { fieldId: field.id }),
  };

  return (
    <Column testID="field-card" gap="xs">
      <Column gap="md">
        <Row gap="md">
          <FieldThumbnail boundary={field.boundary} />
          <Column flex={1}>
            <Row justify="space-between">
              <AppText role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                {field.name}
              </AppText>
              {position && (
                <Pill
                  icon={faLocationArrow}
                  label={isCurrent ? currentLabel : formatDistance(calculateFieldDistance(position, field))}
                  tone={isCurrent ? 'info' : 'neutral'}
                  style={{ flexShrink: 0 }}
                />
              )}
            </Row>
            <AppText variant="secondary" numberOfLines={2}>
              {joinDetails([formatArea(field.areaHa), orderSummary])}
            </AppText>
          </Column>
        </Row>
        <FieldCustomerCard customerId={field.customerId} hasChevron={!isCompact} />
        <NewRecordButton field={field} orders={orders} />
      </Column>
      <Row isWrapping gap="none" justify="space-evenly">
        {dismissButton}
        {isOwner && !hasEditLabel && <IconButton label={t('field.editTitle')} {...editProps} />}
        {isOwner && hasEditLabel && (
          <Button label={t('actions.edit')} aria-label={t('field.editTitle')} {...editProps} />
        )}
      </Row>
    </Column>
  );
}
