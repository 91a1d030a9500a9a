import { useTranslation } from 'react-i18next';

import { EmptyRow } from '@components/molecules/EmptyRow';
import { Section } from '@components/molecules/Section';
import { usePosition } from '@hooks/usePosition';

import { PlannedOrderRow } from './PlannedOrderRow';

export function PlannedOrdersSection({ orders, runOnce }) {
  const { t } = useTranslation('record');
  const { position } = usePosition({ isEnabled: orders.length > 0 });

  return (
    <Section title={t('home.planned')}>
      {orders.length === 0 && <EmptyRow message={t('home.nothingPlanned')} />}
      {orders.map((order) => (
        <PlannedOrderRow key={order.id} order={order} position={position} runOnce={runOnce} />
      ))}
    </Section>
  );
}
