import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@context/ConfirmationContext';
import { useFormatters } from '@context/FormattersContext';
import { listCopies } from '@domain/taskTemplates';
import { useTable } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createTaskTemplateRepository } from '@repositories/taskTemplateRepository';

/** Returns a function that updates a task template. When its price changes, it offers that price to its copies. */
export function useUpdateTaskTemplate() {
  const { t } = useTranslation('masterData');
  const { formatRate } = useFormatters();
  const taskTemplates = useTable('taskTemplates');
  const { updateTaskTemplate } = useRepository(createTaskTemplateRepository);
  const requestConfirmation = useConfirmation();

  function confirmRepricing(baseRecord, pricePerUnit) {
    const copyNames = listCopies(taskTemplates, baseRecord.id).map(({ name }) => name);
    if (copyNames.length === 0 || new Big(pricePerUnit).eq(baseRecord.pricePerUnit)) {
      return false;
    }
    return requestConfirmation({
      title: t('taskTemplates.reprice.title', { count: copyNames.length }),
      message: t('taskTemplates.reprice.message', {
        names: copyNames.join(', '),
        rate: formatRate(pricePerUnit, baseRecord.unitBasis),
      }),
      confirmLabel: t('taskTemplates.reprice.confirm'),
      cancelLabel: t('taskTemplates.reprice.cancel'),
    });
  }

  return async (baseRecord, values) => {
    const shouldRepriceCopies = await confirmRepricing(baseRecord, values.pricePerUnit ?? 0);
    await updateTaskTemplate(baseRecord, values, { shouldRepriceCopies });
  };
}
