import memoize from 'memoize-one';

import { indexById } from '@domain/collections';

import { useRecordsSelector } from './useRecords';

// The table itself is returned where possible, because its spatial index is cached by identity.
const omitOrphanedFields = memoize((fields, customers) => {
  const remainingFields = [...fields.values()].filter((field) => customers.has(field.customerId));
  return remainingFields.length === fields.size ? fields : indexById(remainingFields);
});

/** Returns the fields by id, without those whose customer is deleted or has not been pulled yet. */
export function useMapFields() {
  return useRecordsSelector(({ fields, customers }) => omitOrphanedFields(fields, customers));
}
