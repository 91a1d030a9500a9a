import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { SelectionMark } from '@components/atoms/SelectionMark';
import { Notice } from '@components/molecules/Notice';
import { Sheet } from '@components/organisms/Sheet';
import { useFormatters } from '@context/FormattersContext';
import { toggleItem } from '@domain/collections';
import { sumInvoiceAmounts } from '@domain/reports/billingReport';
import { showToast, useAction } from '@hooks/useAction';
import { useRepository } from '@hooks/useRepository';
import { createOrderRepository } from '@repositories/orderRepository';

import { InvoiceRow } from './InvoiceRow';

const isReady = (invoice) => invoice.billingState === 'ready';
const isAwaitingReview = (invoice) => invoice.billingState === 'awaitingReview';

/** Finished orders are preselected. Closing one that may still receive work is a choice that the owner must make. */
export function MarkInvoicedSheet({ row: { customer, invoices }, onClose }) {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormatters();
  const orderRepository = useRepository(createOrderRepository);
  const runAction = useAction();
  const [selectedInvoices, setSelectedInvoices] = useState(invoices.filter(isReady));

  async function markOrdersInvoiced() {
    onClose();
    if (await runAction(() => orderRepository.markOrdersInvoiced(selectedInvoices))) {
      showToast(t('markInvoiced.done', { count: selectedInvoices.length }));
    }
  }

  return (
    <Sheet title={customer.name} action={{ label: t('actions.cancel'), onPress: onClose }} onClose={onClose}>
      <AppText color="onSurfaceVariant">{t('markInvoiced.message')}</AppText>
      <Card>
        {invoices.map((invoice) => (
          <InvoiceRow
            key={invoice.orderId}
            invoice={invoice}
            role="checkbox"
            aria-checked={selectedInvoices.includes(invoice)}
            isDisabled={isAwaitingReview(invoice)}
            leading={<SelectionMark isChecked={selectedInvoices.includes(invoice)} />}
            onPress={() => setSelectedInvoices(toggleItem(selectedInvoices, invoice))}
          />
        ))}
      </Card>
      {invoices.some(isAwaitingReview) && <Notice message={t('markInvoiced.awaitingReview')} />}
      {!selectedInvoices.every(isReady) && <Notice tone="warning" message={t('markInvoiced.unfinished')} />}
      <Button
        label={t('markInvoiced.confirm', { amount: formatMoney(sumInvoiceAmounts(selectedInvoices)) })}
        isDisabled={selectedInvoices.length === 0}
        onPress={markOrdersInvoiced}
      />
    </Sheet>
  );
}
