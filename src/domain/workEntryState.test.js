import { buildWorkEntry } from '@tests/support/factories';

import { getWorkEntryState } from './workEntryState';

test.each([
  [{ status: 'draft' }, ['pending'], 'draft'],
  [{ status: 'draft', reviewNote: 'Check the area' }, [], 'returned'],
  [{ status: 'submitted' }, ['pending'], 'pending'],
  [{ status: 'submitted', reviewNote: 'Check the area' }, [], 'received'],
  [{ status: 'accepted' }, [], 'accepted'],
  [{ status: 'draft' }, ['failed', 'pending'], 'failed'],
  [{ status: 'submitted' }, ['conflict'], 'conflict'],
])('an entry with %j and sync items %j is %s', (attributes, itemStatuses, expected) => {
  const syncItems = itemStatuses.map((status) => ({ status }));

  expect(getWorkEntryState(buildWorkEntry(attributes), syncItems)).toBe(expected);
});
