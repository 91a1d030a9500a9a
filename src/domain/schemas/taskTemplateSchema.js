import { array, boolean, object, string } from 'yup';

import { nameSchema, noteSchema, rateSchema } from './attributeSchemas';

export const UNIT_BASES = ['ha', 'hour', 'piece', 'tonne'];

export const taskTemplateSchema = object({
  name: nameSchema,
  unitBasis: string().required('validation:choose').oneOf(UNIT_BASES, 'validation:choose'),
  pricePerUnit: rateSchema,
  defaultMachineIds: array(string()),
  defaultConsumableIds: array(string()),
  defaultProductionIds: array(string()),
  notes: noteSchema,
  active: boolean(),
});
