import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { isUnfinished } from '@domain/orderRules';
import { useDoubleTapGuard } from '@hooks/useDoubleTapGuard';
import { useIsOwner } from '@hooks/useMembership';
import { useStartWork } from '@hooks/useStartWork';

import { OrderStepButton } from './OrderStepButton';

/** An owner's main action is the order's next step. A worker's is to start the timers. */
export function OrderFooter({ order, nextStatus }) {
  const { t } = useTranslation('orders');
  const isOwner = useIsOwner();
  const startWork = useStartWork();
  const runOnce = useDoubleTapGuard();

  if (isOwner || !isUnfinished(order)) {
    return <OrderStepButton order={order} nextStatus={nextStatus} />;
  }
  return (
    <>
      <OrderStepButton order={order} nextStatus={nextStatus} variant="tonal" size="medium" />
      <Button label={t('startWork')} icon={faPlay} onPress={() => runOnce(() => startWork({ orderId: order.id }))} />
    </>
  );
}
