import { boolean, number, object, string } from 'yup';

import { DETAIL_LEVELS } from '../detailLevels';
import { nameSchema } from './attributeSchemas';

export const companySchema = object({
  name: nameSchema,
  homeLat: number().nullable(),
  homeLng: number().nullable(),
  currency: string()
    .trim()
    .uppercase()
    .required('validation:required')
    .matches(/^[A-Z]{3}$/, 'more:company.invalidCurrency'),
  seasonStartMonth: number().integer().min(1).max(12),
  shareCostsWithWorkers: boolean(),
  detailLevel: string().oneOf(DETAIL_LEVELS),
});
