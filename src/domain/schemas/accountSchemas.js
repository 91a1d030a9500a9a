import { boolean, object, string } from 'yup';

import { emailSchema, nameSchema } from './attributeSchemas';
import { companySchema } from './companySchema';

export const MIN_PASSWORD_LENGTH = 8;
export const CODE_LENGTH = 8;

const passwordSchema = string().required('validation:required');

const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, {
  key: 'auth:password.tooShort',
  parameters: { minLength: MIN_PASSWORD_LENGTH },
});

const codeSchema = string()
  .transform((code) => code.replace(/[^a-z0-9]/gi, ''))
  .required('validation:required')
  .length(CODE_LENGTH, { key: 'auth:code.wrongLength', parameters: { length: CODE_LENGTH } });

export const signInSchema = object({ email: emailSchema, password: passwordSchema });

export const codeRequestSchema = object({ email: emailSchema });

export const codeSubmissionSchema = object({ email: emailSchema, code: codeSchema });

export const passwordResetSchema = codeSubmissionSchema.shape({ newPassword: newPasswordSchema });

export const passwordChangeSchema = object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export const invitationAcceptanceSchema = object({ password: newPasswordSchema });

export const registrationSchema = object({
  companyName: nameSchema,
  currency: companySchema.fields.currency,
  displayName: nameSchema,
  password: newPasswordSchema,
  shouldCreateStaff: boolean(),
});

export const memberSchema = object({
  displayName: nameSchema,
  role: string().required(),
  staffId: string().nullable(),
});

export const invitationSchema = memberSchema.shape({ email: emailSchema, language: string().required() });
