import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@components/atoms/Avatar';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { Section } from '@components/molecules/Section';
import { useFormatters } from '@context/FormattersContext';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { joinDetails } from '@i18n/joinDetails';

export function OrderAttributesSection({ order, customer, taskTemplate }) {
  const { t } = useTranslation('orders');
  const { formatFullDate } = useFormatters();
  const openScreen = useOpenScreen();
  const isOwner = useIsOwner();
  const editAction = {
    label: t('actions.edit'),
    accessibilityLabel: t('detail.editOrder'),
    onPress: () => openScreen('OrderEdit', { orderId: order.id }),
  };

  return (
    <Section title={t('detail.details')} action={isOwner ? editAction : undefined}>
      <ListRow
        title={customer.name}
        subtitle={joinDetails([customer.contactName, customer.town])}
        leading={<Avatar name={customer.name} />}
        onPress={() => openScreen('CustomerDetail', { customerId: customer.id })}
      />
      <ListRow
        title={taskTemplate.name}
        subtitle={
          order.plannedDate ? t('detail.plannedFor', { date: formatFullDate(order.plannedDate) }) : t('detail.noDate')
        }
        leading={<IconTile icon={faCalendar} tone="neutral" isRound />}
      />
    </Section>
  );
}
