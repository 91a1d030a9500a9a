import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { assignCustomers, buildFieldRows } from '@domain/imports/fieldRows';
import { groupRows } from '@domain/imports/importRows';
import { useTable } from '@hooks/useRecords';

/** Each stage is memoized on its own, so a tap on a row does not search for duplicates again. */
export function useFieldRowGroups({ sources, customerIdsByRowId, defaultCustomerId, deselectedRowIds }) {
  const { t } = useTranslation('imports');
  const fieldsById = useTable('fields');
  const customersById = useTable('customers');
  const defaultName = t('fields.defaultName');

  const rows = useMemo(() => buildFieldRows(sources, { fieldsById, defaultName }), [sources, fieldsById, defaultName]);
  const assignedRows = useMemo(
    () => assignCustomers(rows, { customersById, customerIdsByRowId, defaultCustomerId }),
    [rows, customersById, customerIdsByRowId, defaultCustomerId],
  );
  return useMemo(() => groupRows(assignedRows, deselectedRowIds), [assignedRows, deselectedRowIds]);
}
