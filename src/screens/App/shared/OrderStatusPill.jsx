import { useTranslation } from 'react-i18next';

import { Pill } from '@components/atoms/Pill';

const STATUS_TONES = { open: 'info', in_progress: 'warning', done: 'primary', invoiced: 'neutral' };

export function OrderStatusPill({ status, size }) {
  const { t } = useTranslation('orders');
  return <Pill label={t(`status.${status}`)} tone={STATUS_TONES[status]} size={size} />;
}
