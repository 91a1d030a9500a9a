import { pickChangedValues, pickValues } from './attributeValues';
import { getMergeUnits, mergeValues } from './merge';
import { convertToPayload } from './recordAttributes';

/**
 * @typedef {object} Patch
 * @property {object} payload The changed attributes. A list is held whole.
 * @property {object} baseValues What the user saw before the change, for each merge unit that payload touches.
 */

/** Returns the Patch that gives baseRecord the attributes in values. */
export function createPatch(table, baseRecord, values) {
  const basePayload = convertToPayload(baseRecord);
  const payload = pickChangedValues(convertToPayload(values), basePayload);
  const attributeNames = [...getMergeUnits(table, Object.keys(payload)).values()].flat();
  return { payload, baseValues: pickValues(basePayload, attributeNames) };
}

export function isEmptyPatch({ payload }) {
  return Object.keys(payload).length === 0;
}

/** Merges a patch, as mine, with record, as theirs. See mergeValues. */
export function mergePatch(record, { table, payload, baseValues }, resolution) {
  const sides = { base: baseValues, mine: { ...baseValues, ...payload }, theirs: convertToPayload(record) };
  return mergeValues(table, sides, resolution);
}

/** Returns record with the changes of syncItem, which win every conflict. */
export function applyPatch(record, syncItem) {
  return { ...record, ...mergePatch(record, syncItem).values };
}

/** Returns record with the base value of each merge unit that the patch changes. See mergeValues for resolution. */
export function revertPatch(record, { table, payload, baseValues }, resolution) {
  const inversePatch = { table, payload: baseValues, baseValues: { ...baseValues, ...payload } };
  return { ...record, ...mergePatch(record, inversePatch, resolution).values };
}
