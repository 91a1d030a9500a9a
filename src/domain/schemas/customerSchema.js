import { number, object } from 'yup';

import { nameSchema, optionalEmailSchema, optionalNameSchema } from './attributeSchemas';

export const customerSchema = object({
  name: nameSchema.required('customers:validation.name'),
  contactName: optionalNameSchema,
  phone: optionalNameSchema,
  email: optionalEmailSchema,
  street: optionalNameSchema,
  postcode: optionalNameSchema,
  town: nameSchema.required('customers:validation.town'),
  lat: number().min(-90).max(90).nullable(),
  lng: number().min(-180).max(180).nullable(),
});
