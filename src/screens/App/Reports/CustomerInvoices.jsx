import { faFileInvoice } from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Avatar } from '@components/atoms/Avatar';
import { Button } from '@components/atoms/Button';
import { Divider } from '@components/atoms/Divider';
import { AmountRow } from '@components/molecules/AmountRow';
import { useFormatters } from '@context/FormattersContext';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { joinDetails } from '@i18n/joinDetails';

import { InvoiceRow } from './InvoiceRow';

/** One row of the billing report: a customer and its orders. */
export function CustomerInvoices({ row: { customer, invoices, amount }, onMarkInvoiced }) {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormatters();
  const openScreen = useOpenScreen();

  return (
    <>
      <AmountRow
        title={customer.name}
        amountText={formatMoney(amount)}
        leading={<Avatar name={customer.name} tone="primary" />}
      >
        <AppText variant="secondary">
          {joinDetails([customer.town, t('billing.orderCount', { count: invoices.length })])}
        </AppText>
      </AmountRow>
      {invoices.map((invoice) => (
        <Fragment key={invoice.orderId}>
          <Divider />
          <InvoiceRow invoice={invoice} onPress={() => openScreen('OrderDetail', { orderId: invoice.orderId })} />
        </Fragment>
      ))}
      <Divider />
      <Button
        label={t('orders:steps.invoiced')}
        aria-label={`${t('orders:steps.invoiced')}: ${customer.name}`}
        icon={faFileInvoice}
        variant="text"
        size="medium"
        onPress={onMarkInvoiced}
      />
    </>
  );
}
