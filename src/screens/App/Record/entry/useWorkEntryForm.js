import { listQuantityRows } from '@domain/prefilledLines';
import { areaSchema, noteSchema, quantitySchema } from '@domain/schemas/attributeSchemas';
import { useRecords } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createWorkEntryRepository } from '@repositories/workEntryRepository';

import { useAutosaveForm } from './useAutosaveForm';

/** An empty decimal input means zero. */
function buildDecimalInput(schema, savedDecimal, saveDecimal) {
  return {
    schema: schema.notRequired(),
    // On the way to a refused "1,250", the keystrokes have stored 1.25, which the user never meant.
    revertsWhenInvalid: true,
    savedValue: Number(savedDecimal) === 0 ? null : savedDecimal,
    saveValue: (decimal) => saveDecimal(decimal ?? '0'),
  };
}

/** The typed inputs of a work entry: areaHa, notes, and the quantity of each line under that line's id. */
export function useWorkEntryForm(workEntry) {
  const records = useRecords();
  const { saveQuantityLine, updateWorkEntry } = useRepository(createWorkEntryRepository);
  const { id } = workEntry;
  const quantityInputs = ['production', 'consumable']
    .flatMap((kind) => listQuantityRows(records, workEntry, kind))
    .map((line) => [
      line.id,
      buildDecimalInput(quantitySchema, line.quantity, (quantity) => saveQuantityLine(id, { ...line, quantity })),
    ]);

  return useAutosaveForm({
    areaHa: buildDecimalInput(areaSchema, workEntry.areaHa, (areaHa) => updateWorkEntry(id, { areaHa })),
    notes: { schema: noteSchema, savedValue: workEntry.notes, saveValue: (notes) => updateWorkEntry(id, { notes }) },
    ...Object.fromEntries(quantityInputs),
  });
}
