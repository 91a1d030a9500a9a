import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { companySchema } from '@domain/schemas/companySchema';

import { buildUpsert } from './changes';
import { createOwnerWrite } from './ownerWrite';

export function createCompanyRepository({ replica, getMembership }) {
  const writeAsOwner = createOwnerWrite({ replica, getMembership });

  return {
    updateCompany: (baseRecord, attributes) =>
      writeAsOwner(() => {
        const payload = parseAttributes(companySchema, { ...baseRecord, ...attributes });
        return [buildUpsert('companies', baseRecord.id, payload, baseRecord)];
      }),
  };
}
