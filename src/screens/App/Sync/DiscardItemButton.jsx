import { faQuestion } from '@fortawesome/free-solid-svg-icons/faQuestion';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { PickerSheet } from '@components/organisms/PickerSheet';
import { useFormatters } from '@context/FormattersContext';
import { useAction } from '@hooks/useAction';
import { useRecords } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { createSyncQueueRepository } from '@repositories/syncQueueRepository';
import { listChildItems } from '@sync/dependencies';

import { describeRecord } from './describeRecord';
import { useDiscardQuestion } from './useDiscardQuestion';

function NewParentPicker({ syncItem: { table, recordId }, ...pickerProps }) {
  const { t } = useTranslation('sync');
  const { formatDate } = useFormatters();
  const records = useRecords();
  const options = [...records[table].values()]
    .filter((record) => record.id !== recordId && record.status !== 'invoiced')
    .map(({ id, plannedDate, town }) => ({
      id,
      title: describeRecord(t, records, { table, recordId: id }).title,
      subtitle: plannedDate ? formatDate(plannedDate) : town,
    }));

  return (
    <PickerSheet
      title={t('discardItem.chooseParent')}
      options={options}
      emptyState={
        <EmptyState icon={faQuestion} title={t('discardItem.noParents')} message={t('discardItem.noParentsMessage')} />
      }
      {...pickerProps}
    />
  );
}

/** Discards a failed item. If other changes depend on it, the user first says where they go. */
export function DiscardItemButton({ syncItem }) {
  const { t } = useTranslation();
  const childCount = useSyncStatus(({ syncItems }) => listChildItems(syncItems, syncItem).length);
  const { discardItem } = useRepository(createSyncQueueRepository);
  const confirmDiscard = useDiscardQuestion();
  const runAction = useAction();
  const [isChoosingParent, setIsChoosingParent] = useState(false);

  async function handlePress() {
    const answer = await confirmDiscard(childCount);
    if (answer === 'alternative') {
      setIsChoosingParent(true);
    } else if (answer) {
      await runAction(() => discardItem(syncItem.id, { shouldDiscard: childCount > 0 }));
    }
  }

  return (
    <>
      <Button
        label={t('discard.confirm')}
        icon={faTrash}
        variant="danger"
        size="medium"
        flex={1}
        onPress={handlePress}
      />
      {isChoosingParent && (
        <NewParentPicker
          syncItem={syncItem}
          onChange={(newParentId) => runAction(() => discardItem(syncItem.id, { newParentId }))}
          onClose={() => setIsChoosingParent(false)}
        />
      )}
    </>
  );
}
