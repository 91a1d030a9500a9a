import { array, object, string } from 'yup';

import { noteSchema } from './attributeSchemas';

/** The attributes of an order that a user enters. Its status changes only by a step. */
export const orderSchema = object({
  customerId: string().required('orders:validation.customerRequired'),
  taskTemplateId: string().required('orders:validation.taskRequired'),
  fieldIds: array(string().required()).default([]),
  plannedDate: string().nullable().default(null),
  notes: noteSchema.default(null),
});
