import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@components/atoms/Chip';
import { ChipBar } from '@components/molecules/ChipBar';
import { countOrdersByStatus } from '@domain/orderList';
import { ORDER_STATUSES } from '@domain/orderRules';
import { useRecord } from '@hooks/useRecords';

import { CustomerPicker } from '../shared/CustomerPicker';

/** `orders` are those of the filter's customer, in every status. */
export function OrderFilterBar({ orders, filter, onChange }) {
  const { t } = useTranslation('orders');
  const customer = useRecord('customers', filter.customerId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const countsByStatus = useMemo(() => countOrdersByStatus(orders), [orders]);
  const customerName = customer?.name ?? t('customer');
  const setCustomerId = (customerId) => onChange({ ...filter, customerId });
  const setOrderStatus = (orderStatus) => onChange({ ...filter, orderStatus });

  return (
    <>
      <ChipBar selectedKey={filter.orderStatus}>
        {filter.customerId === null ? (
          <Chip label={t('customer')} trailingIcon={faChevronDown} onPress={() => setIsPickerOpen(true)} />
        ) : (
          <Chip
            isSelected
            label={customerName}
            aria-label={t('list.removeCustomer', { name: customerName })}
            trailingIcon={faXmark}
            onPress={() => setCustomerId(null)}
          />
        )}
        <Chip label={t('list.all')} isSelected={filter.orderStatus === null} onPress={() => setOrderStatus(null)} />
        {ORDER_STATUSES.map((orderStatus) => (
          <Chip
            key={orderStatus}
            label={t(`status.${orderStatus}`)}
            aria-label={`${t(`status.${orderStatus}`)}: ${countsByStatus[orderStatus]}`}
            count={countsByStatus[orderStatus]}
            isSelected={filter.orderStatus === orderStatus}
            onPress={() => setOrderStatus(orderStatus)}
          />
        ))}
      </ChipBar>
      {isPickerOpen && (
        <CustomerPicker
          shouldIncludeArchived
          title={t('customer')}
          value={null}
          onChange={setCustomerId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
