import { useRepository } from '@hooks/useRepository';
import { createSyncQueueRepository } from '@repositories/syncQueueRepository';

/** Returns the current conflict of syncItem, or null if it has none or is undefined. */
export function useConflict(syncItem) {
  // getConflict reads the confirmed record, which can change while syncItem stays the same.
  'use no memo';
  const { getConflict } = useRepository(createSyncQueueRepository);
  return syncItem ? getConflict(syncItem) : null;
}
