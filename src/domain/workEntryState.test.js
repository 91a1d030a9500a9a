import { buildWorkEntry } from '@tests/support/factories';

import { getWorkEntryState } from './workEntryState';

test.each([
  [{ status: 'draft' }, 'pending', 'draft'],
  [{ status: 'draft', reviewNote: 'Check the area' }, null, 'returned'],
  [{ status: 'submitted' }, 'pending', 'pending'],
  [{ status: 'submitted', reviewNote: 'Check the area' }, null, 'received'],
  [{ status: 'accepted' }, null, 'accepted'],
  [{ status: 'draft' }, 'failed', 'failed'],
  [{ status: 'submitted' }, 'conflict', 'conflict'],
])('an entry with %j and syncState %s is %s', (attributes, syncState, expected) => {
  expect(getWorkEntryState(buildWorkEntry(attributes), syncState)).toBe(expected);
});
