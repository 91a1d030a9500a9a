import { AppError } from '@domain/AppError';
import { freezeRates, getCurrentRates } from '@domain/frozenRates';
import { checkNotInvoiced, hasReachedStatus } from '@domain/orderRules';
import { getPricingLookups } from '@domain/pricing';
import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { reviewNoteSchema } from '@domain/schemas/reviewNoteSchema';
import { hasEqualValues } from '@sync/attributeValues';
import { convertToPayload } from '@sync/recordAttributes';

import { buildUpsert } from './changes';
import { getExistingRecord } from './existingRecord';
import { buildForwardSteps } from './orderChanges';
import { createOwnerWrite } from './ownerWrite';

function buildReviewChange(baseRecord, payload) {
  return buildUpsert('workEntries', baseRecord.id, payload, baseRecord);
}

function getWorkEntryWithStatus(records, workEntryId, expectedStatus) {
  const workEntry = getExistingRecord(records, 'workEntries', workEntryId);
  if (workEntry.status !== expectedStatus) {
    const message = `work entry id=${workEntryId} has status=${workEntry.status}, expected ${expectedStatus}`;
    throw new AppError('review:errors.entryChanged', message);
  }
  return workEntry;
}

function buildAcceptChange(records, reviewedWorkEntry) {
  const workEntry = getWorkEntryWithStatus(records, reviewedWorkEntry.id, 'submitted');
  if (!hasEqualValues(convertToPayload(workEntry), convertToPayload(reviewedWorkEntry))) {
    throw new AppError('review:errors.entryChanged', `work entry id=${workEntry.id} differs from the reviewed one`);
  }
  checkNotInvoiced(getExistingRecord(records, 'orders', workEntry.orderId));
  const rates = freezeRates(workEntry, getPricingLookups(records, workEntry));
  return buildReviewChange(reviewedWorkEntry, { status: 'accepted', reviewNote: null, ...rates });
}

function buildFollowUpOrder(records, workEntry) {
  const order = getExistingRecord(records, 'orders', workEntry.orderId);
  return {
    customerId: order.customerId,
    taskTemplateId: order.taskTemplateId,
    fieldIds: workEntry.fieldIds.filter((fieldId) => records.fields.has(fieldId)),
    plannedDate: workEntry.date,
    status: hasReachedStatus(order, 'done') ? 'done' : 'in_progress',
  };
}

export function createReviewRepository({ replica, createId, getMembership }) {
  const writeAsOwner = createOwnerWrite({ replica, getMembership });

  return {
    /** Accepts all reviewedWorkEntries or none. Each is the record that the owner saw, and must still be current. */
    acceptWorkEntries: (reviewedWorkEntries) =>
      writeAsOwner((records) => reviewedWorkEntries.map((workEntry) => buildAcceptChange(records, workEntry))),

    returnWorkEntry: (workEntryId, reviewNote) =>
      writeAsOwner((records) => {
        const payload = { ...parseAttributes(reviewNoteSchema, { reviewNote }), status: 'draft' };
        return [buildReviewChange(getWorkEntryWithStatus(records, workEntryId, 'submitted'), payload)];
      }),

    /** The work entry keeps its area, and only those fields that belong to the customer of orderId. */
    moveWorkEntry: (workEntryId, orderId) =>
      writeAsOwner((records) => {
        const workEntry = getWorkEntryWithStatus(records, workEntryId, 'submitted');
        const order = getExistingRecord(records, 'orders', orderId);
        checkNotInvoiced(order);
        const fieldIds = workEntry.fieldIds.filter((id) => records.fields.get(id)?.customerId === order.customerId);
        return [buildReviewChange(workEntry, { orderId, fieldIds }), ...buildForwardSteps(order, 'in_progress')];
      }),

    /** The new order has the customer and the task template of the current one. */
    moveWorkEntryToNewOrder: (workEntryId) =>
      writeAsOwner((records) => {
        const workEntry = getWorkEntryWithStatus(records, workEntryId, 'submitted');
        const orderId = createId();
        return [
          buildUpsert('orders', orderId, buildFollowUpOrder(records, workEntry)),
          buildReviewChange(workEntry, { orderId }),
        ];
      }),

    /** The work entry keeps its frozen rates. */
    reopenWorkEntry: (workEntryId) =>
      writeAsOwner((records) => {
        const workEntry = getWorkEntryWithStatus(records, workEntryId, 'accepted');
        checkNotInvoiced(getExistingRecord(records, 'orders', workEntry.orderId));
        return [buildReviewChange(workEntry, { status: 'submitted' })];
      }),

    applyCurrentRates: (workEntryId) =>
      writeAsOwner((records) => {
        const workEntry = getWorkEntryWithStatus(records, workEntryId, 'submitted');
        return [buildReviewChange(workEntry, getCurrentRates(workEntry, getPricingLookups(records, workEntry)))];
      }),
  };
}
