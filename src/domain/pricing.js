import Big from 'big.js';
import { minutesInHour } from 'date-fns/constants';

import { listCharges, NO_RATE } from './charges';
import { sumDecimals } from './decimals';
import { isCounted } from './workEntryState';

/** @typedef {{ revenue: Big, cost: Big | null, margin: Big | null }} Totals Unrounded; null where costs are hidden. */

const COST_CATEGORIES = ['staff', 'machine', 'consumable'];

/** A rate has four decimal places and a converted quantity six. */
const PRODUCT_DECIMAL_PLACES = 10;

function sumProducts(quantitiesByRate) {
  return sumDecimals(Array.from(quantitiesByRate, ([rate, quantity]) => new Big(rate).times(quantity)));
}

/**
 * Returns the sum of quantity × rate, or null if a rate is hidden. Quantities are summed per rate and multiplied once.
 * Minutes are summed as integers, and divided by 60 once, at the end.
 */
function sumCharges(charges, rateName) {
  const minutesByRate = new Map();
  const quantitiesByRate = new Map();
  for (const { quantity, unit, [rateName]: rate } of charges) {
    if (rate === null) {
      return null;
    }
    if (rate === NO_RATE) {
      continue;
    }
    if (unit === 'minute') {
      minutesByRate.set(rate, (minutesByRate.get(rate) ?? 0) + quantity);
    } else {
      quantitiesByRate.set(rate, quantitiesByRate.get(rate)?.plus(quantity) ?? new Big(quantity));
    }
  }
  const amount = sumProducts(quantitiesByRate);
  return minutesByRate.size === 0 ? amount : sumProducts(minutesByRate).div(minutesInHour).plus(amount);
}

/**
 * Sums amounts that were each divided by 60. Rounding the sum × 60 recovers its exact value, so the error of the
 * divisions cannot move a total across half a cent.
 */
function sumAmounts(amounts) {
  if (amounts.includes(null)) {
    return null;
  }
  return sumDecimals(amounts).times(minutesInHour).round(PRODUCT_DECIMAL_PLACES).div(minutesInHour);
}

function buildTotals(revenue, cost) {
  return { revenue, cost, margin: cost === null ? null : revenue.minus(cost) };
}

function calculateChargeTotals(charges) {
  return buildTotals(sumCharges(charges, 'billingRate'), sumCharges(charges, 'costRate'));
}

function listCountedCharges(records, workEntries) {
  return workEntries
    .filter(isCounted)
    .flatMap((workEntry) => listCharges(workEntry, getPricingLookups(records, workEntry)));
}

export function getPricingLookups({ orders, taskTemplates, staff, machines, products }, workEntry) {
  return {
    taskTemplate: taskTemplates.get(orders.get(workEntry.orderId)?.taskTemplateId),
    staffById: staff,
    machinesById: machines,
    productsById: products,
  };
}

/** @returns {Totals} */
export function calculateWorkEntryTotals(workEntry, lookups) {
  return calculateChargeTotals(listCharges(workEntry, lookups));
}

/** Returns each charge of a work entry with an id and its own totals, for a line-by-line breakdown. */
export function calculatePriceLines(workEntry, lookups) {
  return listCharges(workEntry, lookups).map((charge) => ({
    id: (charge.line ?? charge.record).id,
    ...charge,
    ...calculateChargeTotals([charge]),
  }));
}

/** Returns the totals of the workEntries that are not drafts. */
export function calculateTotals(records, workEntries) {
  return calculateChargeTotals(listCountedCharges(records, workEntries));
}

/** Returns the revenue of calculateTotals, in about half of its time. */
export function calculateRevenue(records, workEntries) {
  return sumCharges(listCountedCharges(records, workEntries), 'billingRate');
}

/** Returns the cost of the workEntries that are not drafts as `{ staff, machine, consumable }`. */
export function calculateCostsByCategory(records, workEntries) {
  const charges = listCountedCharges(records, workEntries);
  return Object.fromEntries(
    COST_CATEGORIES.map((category) => {
      const categoryCharges = charges.filter((charge) => charge.category === category);
      return [category, sumCharges(categoryCharges, 'costRate')];
    }),
  );
}

/** @param {Totals[]} totalsList */
export function sumTotals(totalsList) {
  return buildTotals(
    sumAmounts(totalsList.map((totals) => totals.revenue)),
    sumAmounts(totalsList.map((totals) => totals.cost)),
  );
}
