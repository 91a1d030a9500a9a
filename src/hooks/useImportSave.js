import { useState } from 'react';

import { usePlatform } from '@context/PlatformContext';
import { createInChunks } from '@repositories/createInChunks';
import { createCustomerRepository } from '@repositories/customerRepository';
import { createFieldRepository } from '@repositories/fieldRepository';

import { useRepository } from './useRepository';

/**
 * Saves the selected rows of an import. `save` is null before that, and then
 * `{ status: 'saving' | 'saved' | 'failed', rowGroups, savedCount, recordIds?, error? }`.
 */
export function useImportSave(kind) {
  const { haptics } = usePlatform();
  const { createCustomers } = useRepository(createCustomerRepository);
  const { createFields } = useRepository(createFieldRepository);
  const [save, setSave] = useState(null);

  function updateSave(changes) {
    setSave((currentSave) => ({ ...currentSave, ...changes }));
  }

  async function saveRows(rowGroups) {
    const attributesList = rowGroups.selected.map((row) => row.attributes);
    const createRecords = kind === 'customers' ? createCustomers : createFields;
    setSave({ status: 'saving', rowGroups, savedCount: 0 });
    try {
      const recordIds = await createInChunks(attributesList, createRecords, (savedCount) => updateSave({ savedCount }));
      updateSave({ status: 'saved', recordIds });
      haptics.playSuccess();
    } catch (error) {
      updateSave({ status: 'failed', error });
    }
  }

  return { save, saveRows };
}
