import { isCustomerInUse } from '@domain/customerUsage';
import { checkOwner } from '@domain/permissions';
import { getFieldsByCustomerId } from '@domain/recordIndexes';
import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { customerSchema } from '@domain/schemas/customerSchema';

import { getExistingRecord } from './existingRecord';

function buildUpsert(recordId, payload, baseRecord) {
  return { table: 'customers', recordId, op: 'upsert', payload, baseRecord };
}

function buildDelete(table, recordId) {
  return { table, recordId, op: 'delete', payload: {} };
}

export function createCustomerRepository({ replica, createId, getMembership, isSampleMode = false }) {
  function changeCustomer(customerId, buildChanges) {
    return replica.write((records) => {
      checkOwner(getMembership());
      getExistingRecord(records, 'customers', customerId);
      return buildChanges(records);
    });
  }

  /** Creates all customers or, if one is invalid, none. Resolves to their ids. */
  async function createCustomers(attributesList) {
    const customerIds = attributesList.map(() => createId());
    await replica.write(() => {
      checkOwner(getMembership());
      return customerIds.map((id, index) => buildUpsert(id, parseAttributes(customerSchema, attributesList[index])));
    });
    return customerIds;
  }

  async function createCustomer(attributes) {
    const [customerId] = await createCustomers([attributes]);
    return customerId;
  }

  /** Saves what differs between attributes and baseRecord, the record that the form was opened with. */
  function updateCustomer(baseRecord, attributes) {
    return changeCustomer(baseRecord.id, () => [
      buildUpsert(baseRecord.id, parseAttributes(customerSchema, { ...baseRecord, ...attributes }), baseRecord),
    ]);
  }

  function archiveCustomer(customerId) {
    return changeCustomer(customerId, () => [buildUpsert(customerId, { archived: true })]);
  }

  function restoreCustomer(customerId) {
    return changeCustomer(customerId, () => [buildUpsert(customerId, { archived: false })]);
  }

  /**
   * Deletes the customer with its fields, or archives it if it is in use. The server deletes the fields that it holds,
   * because it must keep them if another device has created an order meanwhile.
   */
  function deleteCustomer(customerId) {
    return changeCustomer(customerId, (records) => {
      if (isCustomerInUse(records, customerId)) {
        return [buildUpsert(customerId, { archived: true })];
      }
      const fields = getFieldsByCustomerId(records.fields).get(customerId) ?? [];
      const localFields = fields.filter((field) => isSampleMode || field.version === 0);
      return [...localFields.map((field) => buildDelete('fields', field.id)), buildDelete('customers', customerId)];
    });
  }

  return { createCustomer, createCustomers, updateCustomer, archiveCustomer, restoreCustomer, deleteCustomer };
}
