import { boolean, object, string } from 'yup';

import { UNITS } from '../quantities';
import { nameSchema, rateSchema } from './attributeSchemas';

export const PRODUCT_KINDS = ['consumable', 'production'];

const staffSchema = object({
  name: nameSchema,
  costPerHour: rateSchema,
  billPerHour: rateSchema,
  active: boolean(),
});

const productSchema = object({
  name: nameSchema,
  kind: string().required('validation:choose').oneOf(PRODUCT_KINDS, 'validation:choose'),
  unit: string().required('validation:choose').oneOf(UNITS, 'validation:choose'),
  purchasePrice: rateSchema,
  salePrice: rateSchema,
  active: boolean(),
});

export const MASTER_DATA_SCHEMAS = {
  staff: staffSchema,
  machines: staffSchema.shape({ type: nameSchema }),
  products: productSchema,
};
