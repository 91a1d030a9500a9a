import { useCallback } from 'react';

import { getCustomerStatusById } from '@domain/customerStatus';
import { useTable } from '@hooks/useRecords';

export const APPEARANCE_TONES = {
  in_progress: 'warning',
  open: 'info',
  done: 'primary',
  idle: 'neutral',
  archived: 'neutral',
};

/** Returns getFieldAppearance(field): "current" for currentFieldId, else the status of the field's customer. */
export function useFieldAppearance(currentFieldId) {
  const statusByCustomerId = getCustomerStatusById(useTable('customers'), useTable('orders'));

  return useCallback(
    (field) => (field.id === currentFieldId ? 'current' : (statusByCustomerId.get(field.customerId) ?? 'idle')),
    [currentFieldId, statusByCustomerId],
  );
}
