import { compareStrings, findByIds } from './collections';
import { isSectionVisible } from './detailLevels';
import { getCompany } from './tables';
import { isOpen } from './timeLines';
import { findAuthor } from './workEntryRules';

function findActive(recordsById, ids = []) {
  return findByIds(recordsById, ids).filter((record) => record.active);
}

function findTaskTemplate(records, { orderId }) {
  return records.taskTemplates.get(records.orders.get(orderId)?.taskTemplateId);
}

/** Lists the `{ kind, resourceId }` of the author's staff record and of the task's default machines. */
export function listDefaultResources(records, workEntry) {
  const author = findAuthor(records, workEntry);
  const hasMachines = isSectionVisible(getCompany(records).detailLevel, 'machines');
  const machineIds = hasMachines ? findTaskTemplate(records, workEntry)?.defaultMachineIds : [];
  return [
    ...findActive(records.staff, [author?.staffId]).map(({ id }) => ({ kind: 'staff', resourceId: id })),
    ...findActive(records.machines, machineIds).map(({ id }) => ({ kind: 'machine', resourceId: id })),
  ];
}

/**
 * Lists who starts when work on an entry begins or continues: the people and machines that it already has time for, or
 * else the default ones. Level basic starts no machine.
 */
export function listStartableResources(records, workEntry) {
  if (workEntry.timeLines.length === 0) {
    return listDefaultResources(records, workEntry);
  }
  const hasMachines = isSectionVisible(getCompany(records).detailLevel, 'machines');
  return listDistinctResources(workEntry.timeLines).filter(({ kind }) => kind === 'staff' || hasMachines);
}

/** Returns the `{ kind, resourceId }` of each person and machine of timeLines once, in order of appearance. */
function listDistinctResources(timeLines) {
  return [...new Map(timeLines.map(({ kind, resourceId }) => [resourceId, { kind, resourceId }])).values()];
}

/**
 * Lists the `{ kind, resourceId, timeLines }` that the entry shows, staff first: each resource that has lines, and each
 * of prefilledResources. Level basic hides a machine's lines, except an open timer.
 */
export function listTimeRows(workEntry, prefilledResources, detailLevel) {
  const visibleLines = workEntry.timeLines
    .filter((line) => line.kind === 'staff' || isOpen(line) || isSectionVisible(detailLevel, 'machines'))
    .sort((first, second) => compareStrings(first.startAt, second.startAt));
  const rows = listDistinctResources([...prefilledResources, ...visibleLines]).map((resource) => ({
    ...resource,
    timeLines: visibleLines.filter((line) => line.resourceId === resource.resourceId),
  }));
  return ['staff', 'machine'].flatMap((kind) => rows.filter((row) => row.kind === kind));
}

export function buildEmptyQuantityLine(id, product) {
  return { id, kind: product.kind, productId: product.id, quantity: '0', unit: product.unit };
}

/**
 * Lists the quantity lines of one kind as the entry shows them: one per default product, then the others. A default
 * product without a line gets an unsaved one. Its id is the product's, so it keeps its index and input once saved.
 */
export function listQuantityRows(records, workEntry, kind) {
  const taskTemplate = findTaskTemplate(records, workEntry);
  const productIds = kind === 'consumable' ? taskTemplate?.defaultConsumableIds : taskTemplate?.defaultProductionIds;
  const savedLines = workEntry.quantityLines.filter((line) => line.kind === kind);
  const defaultLines = findActive(records.products, productIds).map(
    (product) =>
      savedLines.find((line) => line.productId === product.id) ?? buildEmptyQuantityLine(product.id, product),
  );
  return [...new Set([...defaultLines, ...savedLines])];
}
