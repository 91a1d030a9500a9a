import { isCustomerInUse } from '@domain/customerUsage';
import { getFieldsByCustomerId } from '@domain/recordIndexes';
import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { customerSchema } from '@domain/schemas/customerSchema';

import { buildDelete, buildUpsert } from './changes';
import { getExistingRecord } from './existingRecord';
import { createOwnerWrite } from './ownerWrite';

export function createCustomerRepository({ replica, createId, getMembership, isSampleMode = false }) {
  const writeAsOwner = createOwnerWrite({ replica, getMembership });

  function changeCustomer(customerId, buildChanges) {
    return writeAsOwner((records) => {
      getExistingRecord(records, 'customers', customerId);
      return buildChanges(records);
    });
  }

  /** Creates all customers or, if one is invalid, none. Resolves to their ids. */
  async function createCustomers(attributesList) {
    const customerIds = attributesList.map(() => createId());
    await writeAsOwner(() =>
      customerIds.map((id, index) =>
        buildUpsert('customers', id, parseAttributes(customerSchema, attributesList[index])),
      ),
    );
    return customerIds;
  }

  async function createCustomer(attributes) {
    const [customerId] = await createCustomers([attributes]);
    return customerId;
  }

  /** Saves what differs between attributes and baseRecord, the record that the form was opened with. */
  function updateCustomer(baseRecord, attributes) {
    return changeCustomer(baseRecord.id, () => [
      buildUpsert(
        'customers',
        baseRecord.id,
        parseAttributes(customerSchema, { ...baseRecord, ...attributes }),
        baseRecord,
      ),
    ]);
  }

  function archiveCustomer(customerId) {
    return changeCustomer(customerId, () => [buildUpsert('customers', customerId, { archived: true })]);
  }

  function restoreCustomer(customerId) {
    return changeCustomer(customerId, () => [buildUpsert('customers', customerId, { archived: false })]);
  }

  /**
   * Deletes the customer with its fields, or archives it if it is in use. The server deletes the fields that it holds,
   * because it must keep them if another device has created an order meanwhile.
   */
  function deleteCustomer(customerId) {
    return changeCustomer(customerId, (records) => {
      if (isCustomerInUse(records, customerId)) {
        return [buildUpsert('customers', customerId, { archived: true })];
      }
      const fields = getFieldsByCustomerId(records.fields).get(customerId) ?? [];
      const localFields = fields.filter((field) => isSampleMode || field.version === 0);
      return [...localFields.map((field) => buildDelete('fields', field.id)), buildDelete('customers', customerId)];
    });
  }

  return { createCustomer, createCustomers, updateCustomer, archiveCustomer, restoreCustomer, deleteCustomer };
}
