import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faFileInvoice } from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { useConfirmation } from '@context/ConfirmationContext';
import { useFormatters } from '@context/FormattersContext';
import { getOrderWorkEntriesWithStatus } from '@domain/orderRules';
import { calculateInvoiceAmount } from '@domain/orderTotals';
import { useAction } from '@hooks/useAction';
import { useDoubleTapGuard } from '@hooks/useDoubleTapGuard';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecords } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createOrderRepository } from '@repositories/orderRepository';

/** An order's step to nextStatus, or the review that must precede invoicing. */
export function OrderStepButton({ order, nextStatus, ...buttonProps }) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatters();
  const records = useRecords();
  const isOwner = useIsOwner();
  const orderRepository = useRepository(createOrderRepository);
  const runAction = useAction();
  const runOnce = useDoubleTapGuard();
  const requestConfirmation = useConfirmation();
  const openScreen = useOpenScreen();
  const submittedWorkEntries = getOrderWorkEntriesWithStatus(records, order.id, 'submitted');
  const label = t(`steps.${nextStatus}`);

  const startOrder = () => runAction(() => orderRepository.startOrder(order.id));
  const openReview = () => openScreen('ReviewDetail', { workEntryId: submittedWorkEntries[0].id });

  async function markOrderDone() {
    // A worker cannot step an order back, so a stray tap must not finish it.
    if (
      isOwner ||
      (await requestConfirmation({ title: t('finish.title'), message: t('finish.message'), confirmLabel: label }))
    ) {
      await runAction(() => orderRepository.markOrderDone(order.id));
    }
  }

  async function markOrderInvoiced() {
    const amount = calculateInvoiceAmount(records, order);
    const draftCount = getOrderWorkEntriesWithStatus(records, order.id, 'draft').length;
    const isConfirmed = await requestConfirmation({
      title: t('invoice.title', { amount: formatMoney(amount) }),
      message: draftCount > 0 ? t('invoice.drafts', { count: draftCount }) : t('invoice.message'),
      confirmLabel: label,
    });
    if (isConfirmed) {
      await runAction(() => orderRepository.markOrdersInvoiced([{ orderId: order.id, amount }]));
    }
  }

  if (nextStatus === 'in_progress') {
    return <Button {...buttonProps} label={label} icon={faFlag} onPress={() => runOnce(startOrder)} />;
  }
  if (nextStatus === 'done') {
    return <Button {...buttonProps} label={label} icon={faCheck} onPress={() => runOnce(markOrderDone)} />;
  }
  if (submittedWorkEntries.length > 0) {
    return (
      <Button
        {...buttonProps}
        label={t('steps.reviewFirst', { count: submittedWorkEntries.length })}
        icon={faInbox}
        onPress={() => runOnce(openReview)}
      />
    );
  }
  return <Button {...buttonProps} label={label} icon={faFileInvoice} onPress={() => runOnce(markOrderInvoiced)} />;
}
