import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { useConfirmation } from '@context/ConfirmationContext';
import { canDeleteOrder, getPreviousStatus } from '@domain/orderRules';
import { showToast, useAction } from '@hooks/useAction';
import { useDoubleTapGuard } from '@hooks/useDoubleTapGuard';
import { useMembership } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createOrderRepository } from '@repositories/orderRepository';

import { ExportInvoiceButton } from './ExportInvoiceButton';

export function OrderOwnerActions({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const records = useRecords();
  const orderRepository = useRepository(createOrderRepository);
  const runAction = useAction();
  const runOnce = useDoubleTapGuard();
  const requestConfirmation = useConfirmation();
  const previousStatus = getPreviousStatus(order, useMembership());
  const stepBackLabel = previousStatus && t('steps.back', { status: t(`status.${previousStatus}`) });

  async function stepOrderBack() {
    const question = { title: t('undoInvoice.title'), message: t('undoInvoice.message'), confirmLabel: stepBackLabel };
    if (order.status !== 'invoiced' || (await requestConfirmation(question))) {
      await runAction(() => orderRepository.stepOrderBack(order));
    }
  }

  async function deleteOrder() {
    const question = {
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    };
    if ((await requestConfirmation(question)) && (await runAction(() => orderRepository.deleteOrder(order.id)))) {
      navigation.goBack();
      showToast(t('delete.done'));
    }
  }

  return (
    <>
      {order.status === 'invoiced' && <ExportInvoiceButton order={order} />}
      {previousStatus && (
        <Button
          label={stepBackLabel}
          icon={faRotateLeft}
          variant="neutral"
          size="medium"
          onPress={() => runOnce(stepOrderBack)}
        />
      )}
      {canDeleteOrder(records, order) && (
        <Button
          label={t('delete.label')}
          icon={faTrash}
          variant="danger"
          size="medium"
          onPress={() => runOnce(deleteOrder)}
        />
      )}
    </>
  );
}
