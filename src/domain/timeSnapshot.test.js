import { buildTimeLine, buildWorkEntry } from '@tests/support/factories';

import { indexById } from './collections';
import { getTimeSnapshot } from './timeSnapshot';

test('stays the same Map after a change to notes', () => {
  const workEntry = buildWorkEntry({ timeLines: [buildTimeLine()] });
  const snapshot = getTimeSnapshot(indexById([workEntry]));

  expect(getTimeSnapshot(indexById([{ ...workEntry, notes: 'Wet corner' }]))).toBe(snapshot);
});

test.each([
  ['timeLines', [buildTimeLine()]],
  ['orderId', 'otherOrder'],
  ['id', 'otherEntry'],
])('is the new Map after a change to %s', (attribute, value) => {
  const workEntry = buildWorkEntry();
  getTimeSnapshot(indexById([workEntry]));
  const changedWorkEntries = indexById([{ ...workEntry, [attribute]: value }]);

  expect(getTimeSnapshot(changedWorkEntries)).toBe(changedWorkEntries);
});
