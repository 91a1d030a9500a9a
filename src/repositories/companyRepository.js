import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { companySchema } from '@domain/schemas/companySchema';

import { createOwnerWrite } from './ownerWrite';

export function createCompanyRepository(context) {
  const writeAsOwner = createOwnerWrite(context);

  return {
    updateCompany: (baseRecord, attributes) =>
      writeAsOwner(() => {
        const payload = parseAttributes(companySchema, { ...baseRecord, ...attributes });
        return [{ table: 'companies', recordId: baseRecord.id, op: 'upsert', payload, baseRecord }];
      }),
  };
}
