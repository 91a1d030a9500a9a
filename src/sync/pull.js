import { TABLES } from '@domain/tables';
import { pullPage } from '@services/api/syncApi';

import { requeueLostWork } from './lostWork';

/** A reset downloads into a new generation of records. The screens keep the current one until the last page. */
function applyPage(page, { syncState, getConfirmedRecords }) {
  if (page.cursor === syncState.cursor && !page.reset) {
    return {};
  }
  const pullGeneration = syncState.pullGeneration + (page.reset ? 1 : 0);
  const confirmedRecords = {};
  for (const table of TABLES) {
    const recordsById = getConfirmedRecords(table, pullGeneration);
    const isNewer = (record) => record.version > (recordsById.get(record.id)?.version ?? 0);
    confirmedRecords[table] = (page.changes[table] ?? []).filter(isNewer);
  }
  return { confirmedRecords, syncState: { cursor: page.cursor, pullGeneration }, isPulledPage: true };
}

function completePull(context) {
  const { generation, pullGeneration, isDownloaded } = context.syncState;
  if (isDownloaded && generation === pullGeneration) {
    return { isPullComplete: true };
  }
  return {
    ...(generation !== pullGeneration && requeueLostWork(context)),
    syncState: { generation: pullGeneration, isDownloaded: true },
    isPullComplete: true,
  };
}

/** Stores every page since the stored cursor, then updates the screens. */
export async function pullChanges({ replica, runTransaction, apiClient, signal }, onProgress) {
  let pulledRecordCount = 0;
  let hasMore = true;
  while (hasMore) {
    const page = await pullPage(apiClient, replica.getSyncState().cursor, signal);
    await runTransaction((context) => applyPage(page, context));
    pulledRecordCount += Object.values(page.changes).flat().length;
    onProgress(pulledRecordCount);
    hasMore = page.hasMore;
  }
  await runTransaction(completePull);
}
