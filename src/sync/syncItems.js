import { applyPatch } from './patches';
import { buildCreatedRecord } from './recordAttributes';

/**
 * @typedef {'create' | 'update' | 'delete' | 'accept' | 'reopen' | 'orderStep' | 'invoice' | 'upload' | 'recreate'
 *   | 'reupload'} Kind
 * An orderStep only moves an order forward. A recreate or reupload sends again what a restored server lost.
 *
 * @typedef {object} SyncItem
 * @property {string} id The idempotency key of the push. It changes whenever the item's content does.
 * @property {number} [sequence] The position in the queue, assigned when the item is first stored.
 * @property {Kind} kind
 * @property {string} table A synced table, or `media` for a photo.
 * @property {string} recordId
 * @property {'upsert' | 'delete'} op
 * @property {object} payload
 * @property {object} baseValues What the user saw before the change; the whole record for a delete or an accept.
 * @property {object} contextValues The other short values that the user saw. Only the conflict view reads them.
 * @property {string} [seenAmount] For an invoice, the accepted revenue of the order that the owner saw.
 * @property {number} baseVersion Set just before the first send.
 * @property {string} changedAt
 * @property {string | null} sentAt Once it is set, the server may have applied the item, so its content is final.
 * @property {'pending' | 'failed' | 'conflict'} status
 * @property {number} attempts
 * @property {import('@services/api/schema').components['schemas']['ErrorBody'] | null} lastError
 */

export const MEDIA_TABLE = 'media';

/** @returns {SyncItem} */
export function createSyncItem(attributes, { createId, getNow }) {
  return {
    id: createId(),
    op: attributes.kind === 'delete' ? 'delete' : 'upsert',
    payload: {},
    baseValues: {},
    contextValues: {},
    baseVersion: 0,
    changedAt: getNow().toISOString(),
    sentAt: null,
    status: 'pending',
    attempts: 0,
    lastError: null,
    ...attributes,
  };
}

/** Returns syncItem as a new, unsent item. Only for an item that the server is known not to hold. */
export function renewSyncItem(syncItem, createId) {
  return { ...syncItem, id: createId(), sentAt: null, status: 'pending', lastError: null };
}

/** Returns syncItem with one more attempt, which ended in error and leaves it in the given status. */
export function addFailedAttempt(syncItem, { code, message }, status) {
  return { ...syncItem, status, attempts: syncItem.attempts + 1, lastError: { code, message } };
}

export function isCreate({ kind }) {
  return kind === 'create' || kind === 'recreate';
}

export function isUpload({ table }) {
  return table === MEDIA_TABLE;
}

/** Returns whether syncItem would change a work entry that is read-only because it is accepted. */
export function isLockedByAcceptance(syncItem, record) {
  return syncItem.table === 'workEntries' && record?.status === 'accepted' && syncItem.kind !== 'reopen';
}

function applySyncItem(record, syncItem, identity) {
  if (isCreate(syncItem)) {
    // The record exists already if the reply to the create was lost and a pull delivered it.
    return record ?? buildCreatedRecord(syncItem, identity);
  }
  // Nobody has reviewed the values that such a decision would now apply to.
  const isBlockedDecision = ['accept', 'invoice'].includes(syncItem.kind) && syncItem.status !== 'pending';
  if (!record || isBlockedDecision || isLockedByAcceptance(syncItem, record)) {
    return record;
  }
  const deletedAt = syncItem.op === 'delete' ? syncItem.changedAt : null;
  return { ...applyPatch(record, syncItem), updatedAt: syncItem.changedAt, deletedAt };
}

/** Returns confirmedRecord with its queued items applied. Either record can be undefined or have a deletedAt. */
export function applySyncItems(confirmedRecord, syncItems, identity) {
  return syncItems.reduce((record, syncItem) => applySyncItem(record, syncItem, identity), confirmedRecord);
}
