/** @typedef {import('@sync/enqueue').Change} Change */

/**
 * @param {object} [baseRecord] The record that the form was opened with.
 * @returns {Change}
 */
export function buildUpsert(table, recordId, payload, baseRecord) {
  return { table, recordId, op: 'upsert', payload, baseRecord };
}

/** @returns {Change} */
export function buildDelete(table, recordId) {
  return { table, recordId, op: 'delete', payload: {} };
}
