import { buildAcceptedEntry, buildReviewRecords, buildSubmittedEntry } from '@tests/support/reviewWorkspace';

import {
  findNextWorkEntry,
  selectReopenableWorkEntries,
  selectSubmittedWorkEntries,
  selectWorkEntriesWithoutWarnings,
} from './reviewInbox';

const olderEntry = buildSubmittedEntry({ updatedAt: '2026-07-13T16:00:00Z' });
const newerEntry = buildSubmittedEntry({ updatedAt: '2026-07-14T09:00:00Z', areaHa: '0' });
const acceptedEntry = buildAcceptedEntry();
const workEntries = [olderEntry, acceptedEntry, newerEntry];
const records = buildReviewRecords({ workEntries });

describe('selectSubmittedWorkEntries', () => {
  test('sorts the newest entry first', () => {
    expect(selectSubmittedWorkEntries(records)).toEqual([newerEntry, olderEntry]);
  });

  test.each(['orders', 'customers', 'taskTemplates'])('skips an entry whose parent in %s has not arrived', (table) => {
    expect(selectSubmittedWorkEntries(buildReviewRecords({ workEntries, [table]: [] }))).toEqual([]);
  });
});

test('selectWorkEntriesWithoutWarnings leaves out an entry with a warning', () => {
  expect(selectWorkEntriesWithoutWarnings(records)).toEqual([olderEntry]);
});

describe('selectReopenableWorkEntries', () => {
  test('returns the accepted entries', () => {
    expect(selectReopenableWorkEntries(records)).toEqual([acceptedEntry]);
  });

  test('leaves out the entries of an invoiced order', () => {
    expect(selectReopenableWorkEntries(buildReviewRecords({ workEntries, orderStatus: 'invoiced' }))).toEqual([]);
  });
});

describe('findNextWorkEntry', () => {
  test('returns the following entry', () => {
    expect(findNextWorkEntry(records, newerEntry.id)).toBe(olderEntry);
  });

  test('wraps around after the last entry', () => {
    expect(findNextWorkEntry(records, olderEntry.id)).toBe(newerEntry);
  });

  test('returns undefined for the only entry', () => {
    expect(findNextWorkEntry(buildReviewRecords({ workEntries: [olderEntry] }), olderEntry.id)).toBeUndefined();
  });
});
