import Big from 'big.js';

import { findByIds } from './collections';
import { sumDecimals } from './decimals';
import { DECIMAL_LIMITS } from './limits';
import { isCounted } from './workEntryState';

const AREA_WARNING_RATIO = '1.1';

/** Returns the summed areaHa of fields or work entries, as a Big. */
export function sumAreas(records) {
  return sumDecimals(records.map((record) => record.areaHa));
}

/** Returns by how many percent areaHa exceeds the area of fields, or null up to 110 % and without a field area. */
export function getAreaExcessPercent(areaHa, fields) {
  const fieldsAreaHa = sumAreas(fields);
  if (fieldsAreaHa.eq(0) || fieldsAreaHa.times(AREA_WARNING_RATIO).gte(areaHa)) {
    return null;
  }
  return new Big(areaHa).minus(fieldsAreaHa).times(100).div(fieldsAreaHa).round().toNumber();
}

/** Returns the part of a work entry's area that lies on fieldIds, assuming that it worked its fields evenly. */
function calculateAreaOnFields(workEntry, fieldIds, fieldsById) {
  const fields = findByIds(fieldsById, workEntry.fieldIds);
  const sharedAreaHa = sumAreas(fields.filter((field) => fieldIds.includes(field.id)));
  return sharedAreaHa.eq(0) ? sharedAreaHa : sharedAreaHa.times(workEntry.areaHa).div(sumAreas(fields));
}

/** Returns, as Big values, the area that workEntries other than drafts record on fieldIds, and the area left. */
export function calculateAreaProgress(fieldIds, workEntries, fieldsById) {
  const recordedAreaHa = sumDecimals(
    workEntries.filter(isCounted).map((workEntry) => calculateAreaOnFields(workEntry, fieldIds, fieldsById)),
  ).round(DECIMAL_LIMITS.area.decimalPlaces);
  const differenceHa = sumAreas(findByIds(fieldsById, fieldIds)).minus(recordedAreaHa);
  return { recordedAreaHa, remainingAreaHa: differenceHa.lt(0) ? new Big(0) : differenceHa };
}
