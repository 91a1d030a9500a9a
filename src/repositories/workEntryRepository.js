import { AppError } from '@domain/AppError';
import { moveTimeLines } from '@domain/manualTimes';
import { buildEmptyQuantityLine } from '@domain/prefilledLines';
import { getCompatibleUnits, hasQuantity } from '@domain/quantities';
import { hasOpenTimer } from '@domain/timers';
import { replaceFields, replaceTimeLines, upsertLine } from '@domain/workEntryRules';

import { buildDelete } from './changes';
import { buildForwardSteps } from './orderChanges';
import { buildDraftAttributes, buildWorkEntryChange, getEditableWorkEntry } from './workEntryChanges';

function checkUnit({ productId, unit }, products) {
  const productUnit = products.get(productId)?.unit;
  if (!getCompatibleUnits(unit).includes(productUnit)) {
    throw new AppError(
      'record:errors.incompatibleUnit',
      `unit=${unit} does not convert to product unit=${productUnit}`,
    );
  }
}

/** Every edit is applied to the entry as it is at the time of the write, so a change that was pulled survives. */
export function createWorkEntryRepository({ replica, createId, getNow, getMembership }) {
  function writeChanges(workEntryId, buildChanges) {
    return replica.write((records) =>
      buildChanges(getEditableWorkEntry(records, workEntryId, getMembership()), records),
    );
  }

  function writeAttributes(workEntryId, buildAttributes) {
    return writeChanges(workEntryId, (workEntry, records) => [
      buildWorkEntryChange(workEntry, buildAttributes(workEntry, records)),
    ]);
  }

  function saveQuantityLine(workEntryId, quantityLine) {
    return writeAttributes(workEntryId, ({ quantityLines }, { products }) => {
      checkUnit(quantityLine, products);
      return { quantityLines: upsertLine(quantityLines, quantityLine) };
    });
  }

  return {
    /** Creates a draft without time on `{ orderId, fieldId? }`, and resolves to its id. */
    async createWorkEntry(target) {
      const workEntryId = createId();
      await replica.write((records) => [
        buildWorkEntryChange({ id: workEntryId }, buildDraftAttributes(records, target, getNow())),
      ]);
      return workEntryId;
    },

    /** @param {{ areaHa?: string, date?: string, notes?: string | null }} attributes */
    updateWorkEntry: (workEntryId, attributes) => writeAttributes(workEntryId, () => attributes),

    /** Sets the date, and moves the time lines to it. */
    moveToDate: (workEntryId, date) =>
      writeAttributes(workEntryId, ({ timeLines }) => ({ date, timeLines: moveTimeLines(timeLines, date) })),

    setFields: (workEntryId, fieldIds) =>
      writeAttributes(workEntryId, (workEntry, { fields }) => replaceFields(workEntry, fieldIds, fields)),

    /** Adds each of changedLines, or applies its attributes to the line with its id. */
    saveTimeLines: (workEntryId, changedLines) =>
      writeAttributes(workEntryId, (workEntry) => {
        const identifiedLines = changedLines.map((timeLine) => ({ ...timeLine, id: timeLine.id ?? createId() }));
        return replaceTimeLines(workEntry, identifiedLines.reduce(upsertLine, workEntry.timeLines));
      }),

    removeTimeLine: (workEntryId, timeLineId) =>
      writeAttributes(workEntryId, (workEntry) => {
        const timeLines = workEntry.timeLines.filter(({ id }) => id !== timeLineId);
        return replaceTimeLines(workEntry, timeLines);
      }),

    addQuantityLine: (workEntryId, product) =>
      saveQuantityLine(workEntryId, buildEmptyQuantityLine(createId(), product)),

    saveQuantityLine,

    removeQuantityLine: (workEntryId, quantityLineId) =>
      writeAttributes(workEntryId, ({ quantityLines }) => ({
        quantityLines: quantityLines.filter(({ id }) => id !== quantityLineId),
      })),

    /** Submits the entry without its empty quantity lines, and steps an open order to in_progress. */
    submitWorkEntry: (workEntryId) =>
      writeChanges(workEntryId, (workEntry, records) => {
        if (hasOpenTimer(workEntry)) {
          throw new AppError('record:errors.openTimer', `work entry id=${workEntryId} has a time line with endAt=null`);
        }
        const quantityLines = workEntry.quantityLines.filter(hasQuantity);
        // The office may have deleted the order meanwhile; the server restores it when the entry arrives.
        const order = records.orders.get(workEntry.orderId);
        return [
          buildWorkEntryChange(workEntry, { status: 'submitted', quantityLines }),
          ...(order ? buildForwardSteps(order, 'in_progress') : []),
        ];
      }),

    deleteDraft: (workEntryId) =>
      writeChanges(workEntryId, (workEntry) => {
        if (workEntry.status !== 'draft') {
          throw new AppError('record:errors.notDraft', `work entry id=${workEntryId} has status=${workEntry.status}`);
        }
        return [buildDelete('workEntries', workEntryId)];
      }),
  };
}
