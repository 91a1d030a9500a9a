import { object, string } from 'yup';

import { emailSchema } from './attributeSchemas';

export const signInSchema = object({
  email: emailSchema,
  password: string().required('validation:required'),
});
