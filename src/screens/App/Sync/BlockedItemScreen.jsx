import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { getSyncItemsByRecordId } from '@domain/syncStates';
import { useRecords } from '@hooks/useRecords';
import { useSyncStatus } from '@hooks/useSyncStatus';

import { ConflictView } from './ConflictView';
import { FailedItemView } from './FailedItemView';
import { useConflict } from './useConflict';

function findBlockedItem(syncItems, recordId) {
  const recordItems = getSyncItemsByRecordId(syncItems).get(recordId) ?? [];
  return recordItems.find((syncItem) => syncItem.status !== 'pending');
}

/** Shows the failed or conflicting sync item of a record, and closes once there is none. */
export function BlockedItemScreen({ route, navigation }) {
  const records = useRecords();
  const syncItem = useSyncStatus(({ syncItems }) => findBlockedItem(syncItems, route.params.recordId));
  const conflict = useConflict(syncItem);
  const isResolved = !syncItem;

  useFocusEffect(
    useCallback(() => {
      if (isResolved) {
        navigation.goBack();
      }
    }, [isResolved, navigation]),
  );

  if (isResolved) {
    return null;
  }
  return conflict ? (
    <ConflictView conflict={conflict} records={records} />
  ) : (
    <FailedItemView syncItem={syncItem} records={records} />
  );
}
