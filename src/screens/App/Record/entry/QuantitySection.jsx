import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyRow } from '@components/molecules/EmptyRow';
import { Section } from '@components/molecules/Section';
import { useFormatters } from '@context/FormattersContext';
import { listQuantityRows } from '@domain/prefilledLines';
import { hasQuantity } from '@domain/quantities';
import { useAction } from '@hooks/useAction';
import { useRecords } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createWorkEntryRepository } from '@repositories/workEntryRepository';

import { ProductPicker } from './ProductPicker';
import { QuantityRow } from './QuantityRow';
import { ReadOnlyFigureRow } from './ReadOnlyFigureRow';

/** The quantity lines of one kind: production or consumable. */
export function QuantitySection({ workEntry, kind, form, isEditable }) {
  const { t } = useTranslation('record');
  const { formatQuantity } = useFormatters();
  const records = useRecords();
  const { addQuantityLine } = useRepository(createWorkEntryRepository);
  const runAction = useAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const lines = listQuantityRows(records, workEntry, kind).filter((line) => isEditable || hasQuantity(line));
  const addLabel = t(`quantities.${kind}.add`);

  function renderLine(line) {
    const productName = records.products.get(line.productId)?.name;
    return isEditable ? (
      <QuantityRow key={line.id} workEntry={workEntry} line={line} name={productName} form={form} />
    ) : (
      <ReadOnlyFigureRow key={line.id} title={productName} figure={formatQuantity(line.quantity, line.unit)} />
    );
  }

  if (!isEditable && lines.length === 0) {
    return null;
  }
  return (
    <>
      <Section
        title={t(`quantities.${kind}.title`)}
        action={
          isEditable && { label: t('actions.add'), accessibilityLabel: addLabel, onPress: () => setIsPickerOpen(true) }
        }
      >
        {lines.length === 0 && <EmptyRow message={t(`quantities.${kind}.empty`)} />}
        {lines.map(renderLine)}
      </Section>
      {isPickerOpen && (
        <ProductPicker
          title={addLabel}
          kind={kind}
          onChange={(productId) => runAction(() => addQuantityLine(workEntry.id, records.products.get(productId)))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
