import { buildRecords, buildTaskTemplate } from './factories';
import { baler, buildRecordingWorkspace, buildWorkerEntry, workerStaff, order } from './recordingWorkspace';
import { buildTimeLineBetween } from './timeLineFactories';

// The recording workspace, with its 10 ha order priced at 50 per ha.

export const mowing = buildTaskTemplate({ name: 'Mowing', unitBasis: 'ha', pricePerUnit: '50' });
export const mowingOrder = { ...order, taskTemplateId: mowing.id, status: 'in_progress' };

/** Returns the workspace's record arrays by table. A table in overrides replaces the default one. */
export function buildReviewWorkspace({ orderStatus = mowingOrder.status, ...overrides } = {}) {
  return buildRecordingWorkspace({
    taskTemplates: [mowing],
    orders: [{ ...mowingOrder, status: orderStatus }],
    ...overrides,
  });
}

export function buildReviewRecords(overrides) {
  return buildRecords(buildReviewWorkspace(overrides));
}

/** Builds an entry of 2 ha, worth 100.00, that raises no review warning. */
export function buildSubmittedEntry(overrides) {
  return buildWorkerEntry({ status: 'submitted', areaHa: '2', ...overrides });
}

export function buildAcceptedEntry(overrides) {
  return buildSubmittedEntry({ status: 'accepted', ...overrides });
}

export function buildStaffLine(startTime, endTime) {
  return buildTimeLineBetween(startTime, endTime, { kind: 'staff', resourceId: workerStaff.id });
}

export function buildBalerLine(startTime, endTime) {
  return buildTimeLineBetween(startTime, endTime, { kind: 'machine', resourceId: baler.id });
}
