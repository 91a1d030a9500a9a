import { convertQuantity, sumMatchingProduction } from './quantities';
import { calculateBillableMinutes, calculateMinutes, isOpen } from './timeLines';

/**
 * @typedef {object} Charge One priced item of a work entry, before multiplication.
 * @property {'task' | 'staff' | 'machine' | 'consumable'} category
 * @property {object} record The task template, staff, machine or product.
 * @property {object | null} line The time line or quantity line; null for the task.
 * @property {number | string | import('big.js').Big} quantity A number if unit is minute.
 * @property {string} unit minute, ha or a product unit. The rates of unit minute are per hour.
 * @property {string} billingRate
 * @property {string | null} costRate Null where the server hides costs.
 */

/** The rate of a task's cost, and of time that is not billed. */
export const NO_RATE = '0';

export function getBilledUnits({ areaHa, timeLines, quantityLines }, unitBasis) {
  switch (unitBasis) {
    case 'ha':
      return { quantity: areaHa, unit: 'ha' };
    case 'hour':
      return { quantity: calculateBillableMinutes(timeLines), unit: 'minute' };
    default:
      return { quantity: sumMatchingProduction(quantityLines, unitBasis), unit: unitBasis === 'tonne' ? 't' : 'piece' };
  }
}

function buildTaskCharge(workEntry, taskTemplate) {
  return {
    category: 'task',
    record: taskTemplate,
    line: null,
    ...getBilledUnits(workEntry, taskTemplate.unitBasis),
    billingRate: workEntry.billingRates?.[taskTemplate.id] ?? taskTemplate.pricePerUnit,
    costRate: NO_RATE,
  };
}

function buildTimeCharge(workEntry, timeLine, resource, isBilled) {
  return {
    category: timeLine.kind,
    record: resource,
    line: timeLine,
    quantity: calculateMinutes(timeLine),
    unit: 'minute',
    billingRate: isBilled ? (workEntry.billingRates?.[resource.id] ?? resource.billPerHour) : NO_RATE,
    costRate: workEntry.costRates?.[resource.id] ?? resource.costPerHour,
  };
}

function buildConsumableCharge(workEntry, quantityLine, product) {
  return {
    category: 'consumable',
    record: product,
    line: quantityLine,
    quantity: convertQuantity(quantityLine, product.unit),
    unit: product.unit,
    billingRate: workEntry.billingRates?.[product.id] ?? product.salePrice,
    costRate: workEntry.costRates?.[product.id] ?? product.purchasePrice,
  };
}

/**
 * Lists what a work entry is priced by. A frozen rate wins over the current one. Open timers and lines whose record
 * has not been pulled yet are skipped.
 *
 * @returns {Charge[]}
 */
export function listCharges(workEntry, { taskTemplate, staffById, machinesById, productsById }) {
  const charges = taskTemplate ? [buildTaskCharge(workEntry, taskTemplate)] : [];
  for (const timeLine of workEntry.timeLines) {
    const resource = (timeLine.kind === 'staff' ? staffById : machinesById).get(timeLine.resourceId);
    if (resource && !isOpen(timeLine)) {
      charges.push(buildTimeCharge(workEntry, timeLine, resource, taskTemplate?.unitBasis === 'hour'));
    }
  }
  for (const quantityLine of workEntry.quantityLines) {
    const product = productsById.get(quantityLine.productId);
    if (product && quantityLine.kind === 'consumable') {
      charges.push(buildConsumableCharge(workEntry, quantityLine, product));
    }
  }
  return charges;
}
