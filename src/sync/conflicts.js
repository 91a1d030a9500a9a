import { isConflicting } from './merge';
import { applyPatch, createPatch, isEmptyPatch, mergePatch } from './patches';
import { convertToPayload } from './recordAttributes';
import { isCreate, isLockedByAcceptance } from './syncItems';

/**
 * @typedef {import('./merge').Difference} Difference
 * @typedef {import('./merge').Resolution} Resolution
 *
 * @typedef {object} Conflict
 * @property {'both_edited' | 'they_deleted' | 'i_deleted' | 'acceptance_outdated' | 'lost_to_acceptance'} type
 * @property {import('./syncItems').SyncItem} syncItem
 * @property {object} myRecord The record with my change; for a delete or an accept, as I saw it.
 * @property {object} theirRecord
 * @property {Difference[]} differences What the decision is about. Only both_edited takes a side for each.
 * @property {Difference[]} mergedDifferences What only one side changed, which merges automatically.
 * @property {boolean} canKeepMine
 */

function getConflictType(syncItem, theirRecord) {
  if (syncItem.kind === 'accept') {
    return 'acceptance_outdated';
  }
  if (isLockedByAcceptance(syncItem, theirRecord)) {
    return 'lost_to_acceptance';
  }
  if (syncItem.kind === 'delete') {
    return 'i_deleted';
  }
  return theirRecord.deletedAt ? 'they_deleted' : 'both_edited';
}

function compareDecision({ table, baseValues }, theirRecord) {
  const { differences } = mergePatch(theirRecord, { table, payload: {}, baseValues });
  return { myRecord: { ...theirRecord, ...baseValues }, differences, mergedDifferences: [] };
}

function compareEdit(syncItem, theirRecord, type) {
  const baseValues = { ...syncItem.contextValues, ...syncItem.baseValues };
  const { differences } = mergePatch(theirRecord, { ...syncItem, baseValues });
  const myRecord = applyPatch(theirRecord, syncItem);
  if (type !== 'both_edited') {
    const myDifferences = differences.filter(({ changedBy }) => changedBy !== 'theirs');
    return { myRecord, differences: myDifferences, mergedDifferences: [] };
  }
  const mergedDifferences = differences.filter((difference) => !isConflicting(difference));
  return { myRecord, differences: differences.filter(isConflicting), mergedDifferences };
}

/**
 * Describes an item that is in conflict, or that failed because its entry was accepted. Returns null for any other.
 *
 * @param {import('./syncItems').SyncItem} syncItem
 * @param {object | undefined} theirRecord The confirmed record.
 * @returns {Conflict | null}
 */
export function describeConflict(syncItem, theirRecord) {
  const type = theirRecord && getConflictType(syncItem, theirRecord);
  const hasLostToAcceptance = syncItem.status === 'failed' && type === 'lost_to_acceptance';
  if (!theirRecord || (syncItem.status !== 'conflict' && !hasLostToAcceptance)) {
    return null;
  }
  const isDecision = syncItem.kind === 'accept' || syncItem.kind === 'delete';
  const comparison = isDecision ? compareDecision(syncItem, theirRecord) : compareEdit(syncItem, theirRecord, type);
  const isAcceptable = theirRecord.status === 'submitted' && !theirRecord.deletedAt;
  const canKeepMine = type === 'acceptance_outdated' ? isAcceptable : type !== 'lost_to_acceptance';
  return { type, syncItem, theirRecord, ...comparison, canKeepMine };
}

/**
 * Returns the conflict's item with resolution applied, or null if nothing is left to send. Its base is the record that
 * the user compared with, so a change that arrived since then conflicts again.
 *
 * @param {Conflict} conflict
 * @param {Resolution} resolution
 */
export function applyResolution({ type, syncItem, theirRecord }, resolution) {
  if (type !== 'both_edited' && resolution === 'theirs') {
    return null;
  }
  if (type === 'i_deleted' || type === 'acceptance_outdated') {
    return { ...syncItem, baseValues: convertToPayload(theirRecord) };
  }
  const patch = createPatch(syncItem.table, theirRecord, mergePatch(theirRecord, syncItem, resolution).values);
  if (type === 'both_edited' && isEmptyPatch(patch)) {
    return null;
  }
  const kind = isCreate(syncItem) ? 'update' : syncItem.kind;
  return { ...syncItem, ...patch, kind, baseVersion: theirRecord.version };
}
