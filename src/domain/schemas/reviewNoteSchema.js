import { object } from 'yup';

import { noteSchema } from './attributeSchemas';

export const reviewNoteSchema = object({
  reviewNote: noteSchema.required('review:validation.noteRequired'),
});
