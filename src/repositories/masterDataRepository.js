import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { MASTER_DATA_SCHEMAS } from '@domain/schemas/masterDataSchemas';

import { buildUpsert } from './changes';
import { createOwnerWrite } from './ownerWrite';

/** Recorded quantities depend on a product's kind and unit. */
const FIXED_ATTRIBUTE_NAMES = ['kind', 'unit'];

/** Writes the tables staff, machines and products. Their records are deactivated, never deleted. */
export function createMasterDataRepository({ replica, createId, getMembership }) {
  const writeAsOwner = createOwnerWrite({ replica, getMembership });

  return {
    createRecord: (table, attributes) =>
      writeAsOwner(() => [buildUpsert(table, createId(), parseAttributes(MASTER_DATA_SCHEMAS[table], attributes))]),

    updateRecord: (table, baseRecord, attributes) =>
      writeAsOwner(() => {
        const schema = MASTER_DATA_SCHEMAS[table].omit(FIXED_ATTRIBUTE_NAMES);
        const payload = parseAttributes(schema, { ...baseRecord, ...attributes });
        return [buildUpsert(table, baseRecord.id, payload, baseRecord)];
      }),
  };
}
