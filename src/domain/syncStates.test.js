import { getRecordSyncState, getSyncSummary } from './syncStates';

const pendingItem = { recordId: 'first', status: 'pending' };
const conflictingItem = { recordId: 'first', status: 'conflict' };
const syncedStatus = { syncItems: [], lastSyncAt: '2026-07-14T08:00:00Z', lastErrorCode: null };

test('a record has the most urgent status of its items', () => {
  expect(getRecordSyncState([pendingItem, conflictingItem], 'first')).toBe('conflict');
});

test('a record without items has no sync state', () => {
  expect(getRecordSyncState([pendingItem], 'second')).toBeNull();
});

test('a record with two pending items counts once', () => {
  expect(getSyncSummary({ ...syncedStatus, syncItems: [pendingItem, pendingItem] }).count).toBe(1);
});

test.each([
  ['synced', {}],
  ['syncing', { lastSyncAt: null }],
  ['offline', { lastErrorCode: 'network_error' }],
  ['unreachable', { lastErrorCode: 'server_error' }],
  ['pending', { lastErrorCode: 'network_error', syncItems: [pendingItem] }],
  ['attention', { syncItems: [conflictingItem, { ...pendingItem, recordId: 'second' }] }],
])('the summary has state=%s for %j', (state, changes) => {
  expect(getSyncSummary({ ...syncedStatus, ...changes }).state).toBe(state);
});
