import { buildTimeLine } from '@tests/support/factories';
import { baler, workerStaff } from '@tests/support/recordingWorkspace';
import {
  buildAcceptedEntry,
  buildBalerLine,
  buildStaffLine,
  buildReviewRecords,
  buildSubmittedEntry,
} from '@tests/support/reviewWorkspace';

import { buildHoursReport } from './hoursReport';

const JULY = { startDate: '2026-07-01', endDate: '2026-07-31' };

function buildReport(workEntries, kind = 'staff') {
  return buildHoursReport(buildReviewRecords({ workEntries }), JULY, 'en', kind);
}

test('sums the submitted and accepted time of a person per day', () => {
  const { rows } = buildReport([
    buildAcceptedEntry({ timeLines: [buildStaffLine('08:00', '10:00'), buildBalerLine('08:00', '10:00')] }),
    buildSubmittedEntry({ timeLines: [buildStaffLine('13:00', '13:30')] }),
  ]);

  expect(rows).toMatchObject([{ resource: workerStaff, minutes: 150, days: [{ date: '2026-07-14', minutes: 150 }] }]);
});

test('reports machines for kind=machine', () => {
  const timeLines = [buildStaffLine('08:00', '10:00'), buildBalerLine('08:30', '10:00')];

  expect(buildReport([buildAcceptedEntry({ timeLines })], 'machine').rows).toMatchObject([
    { resource: baler, minutes: 90 },
  ]);
});

test('reports the time of drafts separately', () => {
  const draft = buildSubmittedEntry({ status: 'draft', timeLines: [buildStaffLine('08:00', '09:00')] });

  expect(buildReport([draft])).toEqual({ kind: 'staff', rows: [], minutes: 0, draftMinutes: 60 });
});

test.each([
  ['2026-06-30T21:30:00Z', '2026-06-30T22:30:00Z', 0],
  ['2026-06-30T22:30:00Z', '2026-06-30T23:30:00Z', 60],
  ['2026-07-31T21:30:00Z', '2026-07-31T22:30:00Z', 60],
  ['2026-07-31T22:30:00Z', '2026-07-31T23:30:00Z', 0],
])('a line from %s to %s adds %i minutes to July in local time', (startAt, endAt, expectedMinutes) => {
  const timeLines = [buildTimeLine({ resourceId: workerStaff.id, startAt, endAt })];

  expect(buildReport([buildAcceptedEntry({ timeLines })]).minutes).toBe(expectedMinutes);
});
