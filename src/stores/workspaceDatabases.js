import { countUnsentRecords } from '@domain/syncStates';
import { openWorkspaceStorage } from '@services/storage/workspaceStorage';

export const SAMPLE_DATABASE_NAME = 'windrow-sample';

/** Each user has a database per company, so a shared phone never sends one user's work as another's. */
export function getDatabaseName({ userId, companyId }) {
  return `windrow-${userId}-${companyId}`;
}

export async function wipeDatabase(platform, databaseName) {
  await platform.createStorage(databaseName).clear();
  await platform.createPhotoStorage(databaseName).clear();
}

/** Returns the number of records with unsent changes in a database that no replica has open. */
export async function countStoredUnsentRecords(platform, databaseName) {
  const workspaceStorage = await openWorkspaceStorage(platform.createStorage(databaseName));
  return countUnsentRecords(workspaceStorage.getSyncItems());
}

export async function wipeDatabaseIfSynced(platform, databaseName) {
  if ((await countStoredUnsentRecords(platform, databaseName)) === 0) {
    await wipeDatabase(platform, databaseName);
  }
}
