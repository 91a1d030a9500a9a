import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { InputFrame } from '@components/molecules/InputFrame';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { Sheet } from '@components/organisms/Sheet';
import { useFormatters } from '@context/FormattersContext';
import { getCompatibleUnits } from '@domain/quantities';
import { showToast, useAction } from '@hooks/useAction';
import { useRepository } from '@hooks/useRepository';
import { createWorkEntryRepository } from '@repositories/workEntryRepository';

/** Changes the unit of a quantity line, or removes the line. */
export function QuantityOptionsSheet({ workEntry, line, name, onRemoved, onClose }) {
  const { t } = useTranslation('record');
  const { formatUnit } = useFormatters();
  const { removeQuantityLine, saveQuantityLine } = useRepository(createWorkEntryRepository);
  const runAction = useAction();
  const units = getCompatibleUnits(line.unit);

  function saveLine(quantityLine) {
    return runAction(() => saveQuantityLine(workEntry.id, quantityLine));
  }

  async function removeLine() {
    onClose();
    if (await runAction(() => removeQuantityLine(workEntry.id, line.id))) {
      onRemoved();
      showToast(t('entry.lineRemoved', { name }), { label: t('actions.undo'), onPress: () => saveLine(line) });
    }
  }

  return (
    <Sheet title={name} action={{ label: t('actions.done'), onPress: onClose }} onClose={onClose}>
      <InputFrame label={t('quantities.unit')} hint={units.length > 1 && t('quantities.unitHint')}>
        <SegmentedControl
          label={t('quantities.unit')}
          options={units.map((unit) => ({ value: unit, label: formatUnit(unit) }))}
          value={line.unit}
          onChange={(unit) => saveLine({ ...line, unit })}
        />
      </InputFrame>
      <Button
        label={t('actions.remove')}
        icon={faTrash}
        variant="danger"
        isDisabled={!workEntry.quantityLines.includes(line)}
        onPress={removeLine}
      />
    </Sheet>
  );
}
