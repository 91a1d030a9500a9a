import Big from 'big.js';

import { listCharges } from './charges';

/** Returns today's `{ billingRates, costRates }` of everything that a work entry is priced by. */
export function getCurrentRates(workEntry, lookups) {
  const billingRates = {};
  const costRates = {};
  for (const { category, record } of listCharges(workEntry, lookups)) {
    if (category === 'task') {
      billingRates[record.id] = record.pricePerUnit;
    } else if (category === 'consumable') {
      billingRates[record.id] = record.salePrice;
      costRates[record.id] = record.purchasePrice;
    } else {
      billingRates[record.id] = record.billPerHour;
      costRates[record.id] = record.costPerHour;
    }
  }
  return { billingRates, costRates };
}

/** Returns the `{ billingRates, costRates }` that accepting writes: those already frozen, plus the missing ones. */
export function freezeRates(workEntry, lookups) {
  const { billingRates, costRates } = getCurrentRates(workEntry, lookups);
  return {
    billingRates: { ...billingRates, ...workEntry.billingRates },
    costRates: { ...costRates, ...workEntry.costRates },
  };
}

/** Returns whether a frozen rate of a work entry differs from the current one. */
export function hasOutdatedRates(workEntry, lookups) {
  return Object.entries(getCurrentRates(workEntry, lookups)).some(([attribute, currentRates]) =>
    Object.entries(workEntry[attribute] ?? {}).some(([id, rate]) => !new Big(rate).eq(currentRates[id] ?? rate)),
  );
}
