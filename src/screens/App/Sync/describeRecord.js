import { faAddressBook } from '@fortawesome/free-solid-svg-icons/faAddressBook';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faDrawPolygon } from '@fortawesome/free-solid-svg-icons/faDrawPolygon';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';

import { findByIds } from '@domain/collections';
import { getOrderDetails } from '@hooks/useOrderDetails';
import { joinDetails } from '@i18n/joinDetails';
import { isUpload } from '@sync/syncItems';

import { MASTER_DATA_ICONS } from '../MasterData/masterDataIcons';

const TABLE_ICONS = {
  ...MASTER_DATA_ICONS,
  companies: faBuilding,
  taskTemplates: faListCheck,
  customers: faAddressBook,
  fields: faDrawPolygon,
  orders: faClipboardList,
  workEntries: faStopwatch,
  media: faImage,
};

function getRecordName(records, record) {
  if (record.orderId) {
    return getOrderDetails(records, record.orderId).title;
  }
  const parents = [records.taskTemplates.get(record.taskTemplateId), records.customers.get(record.customerId)];
  return record.name ?? joinDetails(parents.map((parent) => parent?.name));
}

/**
 * Names the record of a sync item, or of `{ table, recordId }`, as the user knows it. A photo is named after its work
 * entry, and a deleted record from the values in its sync item.
 */
export function describeRecord(t, records, syncItem) {
  const { table, recordId, payload, baseValues, contextValues } = syncItem;
  const record = isUpload(syncItem) ? records.workEntries.get(payload?.workEntryId) : records[table].get(recordId);
  const values = record ?? { ...contextValues, ...baseValues, ...payload };
  const [field = values] = findByIds(records.fields, values.fieldIds ?? []);
  const typeLabel = t(`sync:tables.${table}`);

  return {
    title: getRecordName(records, values) || typeLabel,
    typeLabel,
    thumbnailProps: { boundary: isUpload(syncItem) ? null : field.boundary, fallbackIcon: TABLE_ICONS[table] },
  };
}
