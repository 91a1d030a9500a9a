import { useRecords } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createSyncQueueRepository } from '@repositories/syncQueueRepository';

import { ConflictView } from './ConflictView';
import { useBlockedItem } from './useBlockedItem';

export function ConflictScreen({ route }) {
  const records = useRecords();
  const syncItem = useBlockedItem(route.params.recordId);
  const { getConflict } = useRepository(createSyncQueueRepository);
  const conflict = syncItem && getConflict(syncItem);

  return conflict ? <ConflictView conflict={conflict} records={records} /> : null;
}
