import { AppError } from '@domain/AppError';
import { isFieldInUse } from '@domain/fieldUsage';
import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { buildFieldAttributes, createFieldSchema, getFieldValues } from '@domain/schemas/fieldSchema';

import { buildDelete, buildUpsert } from './changes';
import { getExistingRecord } from './existingRecord';
import { createOwnerWrite } from './ownerWrite';

const GEOMETRY_VALUE_NAMES = ['boundary', 'pinPosition', 'manualAreaHa'];

function buildPayload(records, values, trustedBoundary) {
  const payload = buildFieldAttributes(parseAttributes(createFieldSchema(trustedBoundary), values));
  if (!records.customers.has(payload.customerId)) {
    throw new AppError('map:errors.customerMissing', `customer id=${payload.customerId} does not exist`);
  }
  return payload;
}

function hasGeometryChanged(field, values) {
  const storedValues = getFieldValues(field);
  return GEOMETRY_VALUE_NAMES.some((key) => JSON.stringify(values[key]) !== JSON.stringify(storedValues[key]));
}

/** Each `values` argument holds FieldValues; see fieldSchema.js. */
export function createFieldRepository({ replica, createId, getMembership }) {
  const writeAsOwner = createOwnerWrite({ replica, getMembership });

  async function createField(values) {
    const recordId = createId();
    await writeAsOwner((records) => [buildUpsert('fields', recordId, buildPayload(records, values))]);
    return recordId;
  }

  /** Creates imported fields in one write. The server has validated their boundaries. */
  async function createFields(valuesList) {
    const recordIds = valuesList.map(() => createId());
    await writeAsOwner((records) =>
      valuesList.map((values, index) =>
        buildUpsert('fields', recordIds[index], buildPayload(records, values, values.boundary)),
      ),
    );
    return recordIds;
  }

  /** Saves what differs between values and `field`, the record that the form was opened with. */
  function updateField(field, values) {
    return writeAsOwner((records) => {
      getExistingRecord(records, 'fields', field.id);
      const { name, customerId, ...geometryAttributes } = buildPayload(records, values, field.boundary);
      // Recomputing an unchanged geometry could round differently from the stored one, and would count as an edit.
      const payload = { name, customerId, ...(hasGeometryChanged(field, values) && geometryAttributes) };
      return [buildUpsert('fields', field.id, payload, field)];
    });
  }

  function deleteField(recordId) {
    return writeAsOwner((records) => {
      getExistingRecord(records, 'fields', recordId);
      if (isFieldInUse(records, recordId)) {
        throw new AppError('map:errors.fieldInUse', `field id=${recordId} is referenced by an order or a work entry`);
      }
      return [buildDelete('fields', recordId)];
    });
  }

  return { createField, createFields, updateField, deleteField };
}
