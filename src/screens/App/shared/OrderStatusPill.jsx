import { useTranslation } from 'react-i18next';

import { Pill } from '@components/atoms/Pill';

import { STATUS_TONES } from './statusTones';

export function OrderStatusPill({ status, size }) {
  const { t } = useTranslation('orders');
  return <Pill label={t(`status.${status}`)} tone={STATUS_TONES[status]} size={size} />;
}
