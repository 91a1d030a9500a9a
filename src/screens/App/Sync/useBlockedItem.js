import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getSyncItemsByRecordId } from '@domain/syncStates';
import { useSyncStatus } from '@hooks/useSyncStatus';

/** Returns the failed or conflicting sync item of a record. Once there is none, the screen closes. */
export function useBlockedItem(recordId) {
  const navigation = useNavigation();
  const syncItem = useSyncStatus(({ syncItems }) =>
    getSyncItemsByRecordId(syncItems)
      .get(recordId)
      ?.find(({ status }) => status !== 'pending'),
  );
  const isResolved = !syncItem;

  useFocusEffect(
    useCallback(() => {
      if (isResolved) {
        navigation.goBack();
      }
    }, [isResolved, navigation]),
  );

  return syncItem;
}
