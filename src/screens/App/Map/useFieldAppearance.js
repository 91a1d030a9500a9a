import { useCallback } from 'react';

import { getCustomerStatusById } from '@domain/customerStatus';
import { useTable } from '@hooks/useRecords';

/** Returns getFieldAppearance(field): "current" for currentFieldId, else the status of the field's customer. */
export function useFieldAppearance(currentFieldId) {
  const statusByCustomerId = getCustomerStatusById(useTable('customers'), useTable('orders'));

  return useCallback(
    (field) => (field.id === currentFieldId ? 'current' : (statusByCustomerId.get(field.customerId) ?? 'idle')),
    [currentFieldId, statusByCustomerId],
  );
}
