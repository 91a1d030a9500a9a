import { randomUUID } from 'node:crypto';

import { openReplica } from '@sync/replica';

import { buildCompany, buildMembership } from './factories';
import { createMemoryPhotoStorage } from './memoryPhotoStorage';
import { createMemoryStorage } from './memoryStorage';

/**
 * Returns the arguments of a repository factory, around a real replica in which `records` are confirmed. The company
 * and the user's membership are added unless `records` names those tables. setNow moves the clock.
 */
export async function createRepositoryContext({
  records = {},
  membership = buildMembership(),
  now = '2026-07-14T10:00:00Z',
} = {}) {
  let currentInstant = now;
  const getNow = () => new Date(currentInstant);
  const storage = createMemoryStorage();
  const replica = await openReplica({ storage, createId: randomUUID, getNow, identity: membership });
  await replica.seedRecords({ companies: [buildCompany()], memberships: [membership], ...records });
  return {
    replica,
    storage,
    createId: randomUUID,
    getNow,
    getMembership: () => membership,
    photoStorage: createMemoryPhotoStorage(),
    setNow(instant) {
      currentInstant = instant;
    },
  };
}
