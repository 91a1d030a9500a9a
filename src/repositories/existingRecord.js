import { AppError } from '@domain/AppError';

/** Returns the record of table with recordId, or throws not_found: another device may have deleted it. */
export function getExistingRecord(records, table, recordId) {
  const record = records[table].get(recordId);
  if (!record) {
    throw new AppError('not_found', `table=${table} has no record with id=${recordId}`);
  }
  return record;
}
